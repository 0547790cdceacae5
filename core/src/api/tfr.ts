import { z } from 'zod';

export const TFR_KINDS = [
  'security',
  'vip',
  'hazard',
  'space',
  'air-show',
  'gathering',
  'stadium',
  'other',
] as const;

/** `procedure` is a standing area that pilots may enter by following its rules: the DC SFRA. */
export const BARRED = ['everyone', 'drones', 'procedure'] as const;

/**
 * - `drawn`: `areas` is all of it.
 * - `undrawn`: it describes an area that could not be drawn, so `areas` is empty or incomplete.
 * - `general`: a text-only notice with no area of its own, such as the nationwide stadium rule.
 */
export const TFR_EXTENTS = ['drawn', 'undrawn', 'general'] as const;

/** Above ground, above sea level, or a flight level. */
export const DATUMS = ['AGL', 'MSL', 'FL'] as const;

const isoTime = z.iso.datetime({ offset: true });
export const ringSchema = z.array(
  z.tuple([z.number().min(-90).max(90), z.number().min(-360).max(360)])
);
export const heightRecordSchema = z.object({
  /** Null when unlimited. */
  ft: z.number().nullable(),
  datum: z.enum(DATUMS),
});

const areaRecordSchema = z.object({
  /** Absent on a circle, and on the first area, whose outline is the record's own `polygon`. */
  polygon: ringSchema.optional(),
  holes: z.array(ringSchema).optional(),
  circle: z
    .object({ lat: z.number(), lon: z.number(), radiusNm: z.number().positive().max(5000) })
    .optional(),
  floor: heightRecordSchema.optional(),
  ceiling: heightRecordSchema.optional(),
  /** An absent end is open. */
  periods: z.array(z.object({ from: isoTime.optional(), to: isoTime.optional() })).min(1),
  schedule: z.string().optional(),
  barred: z.enum(BARRED).optional(),
  estimatedEnd: z.boolean().optional(),
});

/** The first seven fields are enough: they make one area, in feet MSL, that bars everyone. */
export const tfrRecordSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Of the first area, as [lat, lon]. Empty for a text-only notice. */
  polygon: ringSchema,
  floorFt: z.number().nullish(),
  ceilingFt: z.number().nullish(),
  activeFrom: isoTime.nullish(),
  activeTo: isoTime.nullish(),
  region: z.string().optional(),
  kind: z.enum(TFR_KINDS).optional(),
  reason: z.string().optional(),
  barred: z.enum(BARRED).optional(),
  extent: z.enum(TFR_EXTENTS).optional(),
  areas: z.array(areaRecordSchema).optional(),
  text: z.string().optional(),
});

export type TfrAreaRecord = z.infer<typeof areaRecordSchema>;
export type TfrRecord = z.infer<typeof tfrRecordSchema>;
