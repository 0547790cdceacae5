import { z } from 'zod';
import { notamRecordSchema, replyOf } from './briefing';
import { heightRecordSchema, ringSchema } from './tfr';

export const AIRSPACE_KINDS = [
  'prohibited',
  'restricted',
  'moa',
  'alert',
  'warning',
  'danger',
  'other',
] as const;

/** One outline of a special-use area. An area may have several, each with its own heights. */
export const airspaceRecordSchema = z.object({
  /** "R-2601A", "LA VETA LOW MOA". */
  name: z.string(),
  /** The place that it is charted under: "WHITE SANDS MISSILE RANGE". */
  place: z.string().optional(),
  kind: z.enum(AIRSPACE_KINDS),
  polygon: ringSchema.min(3),
  holes: z.array(ringSchema).optional(),
  floor: heightRecordSchema.optional(),
  ceiling: heightRecordSchema.optional(),
  /** As published: "0700 - 2200, MON - FRI; OTHER TIMES BY NOTAM". */
  hours: z.string().optional(),
  /** Of the local standard time that `hours` is in. */
  utcOffsetHours: z.number().optional(),
  daylightTime: z.boolean().optional(),
  /** Whom to ask whether it is active. */
  agency: z.string().optional(),
  /** The centres' NOTAMs that activate it, now or later. */
  activations: z.array(notamRecordSchema).optional(),
});

/** `GET /airspace?route=39.86,-104.67;38.81,-104.7`: the special-use areas near a route. */
export const airspaceReplySchema = replyOf(z.array(airspaceRecordSchema)).extend({
  /** The NOTAM source was working, so an area with no `activations` has none. */
  activationsRead: z.boolean().optional(),
});

export type AirspaceRecord = z.infer<typeof airspaceRecordSchema>;
export type AirspaceReply = z.infer<typeof airspaceReplySchema>;
