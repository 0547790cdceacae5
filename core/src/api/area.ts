import { z } from 'zod';
import { HOUR } from '../time';
import { airspaceRecordSchema, airspaceReplySchema } from './airspace';
import { replyOf } from './briefing';
import { tfrRecordSchema } from './tfr';

/** The most airports that one call may ask about. */
export const MAX_IDS = 25;

/** The rows of a station's LAMP guidance that are sent, under its heading. */
export const GUIDANCE_ROWS =
  'UTC TMP DPT WDR WSP WGS PPO LP1 LC1 POZ TYP CLD CIG CCG VIS CVS OBV'.split(' ');
/** From the time of its run. */
export const GUIDANCE_GOOD_FOR = 6 * HOUR;

const isoTime = z.iso.datetime({ offset: true });

/** A SIGMET, a CWA or one snapshot of a G-AIRMET. Where its text speaks, the text counts. */
const advisoryRecordSchema = z.object({
  /** A G-AIRMET has no text, so this lists the feed's values. */
  raw: z.string(),
  /** The feed's code: CONV, TURB, MT_OBSC. */
  hazard: z.string().optional(),
  validFrom: isoTime,
  validTo: isoTime,
  /** When a storm advisory stops being in force, if it left the feed early or its successor is late. */
  holdsUntil: isoTime.optional(),
  /** Above sea level. A base of 0 is the surface. */
  baseFt: z.number().optional(),
  topFt: z.number().optional(),
  /** Lists of [lat, lon]. Empty when the feed gives no outline. */
  outlines: z.array(z.array(z.tuple([z.number(), z.number()])).min(1)),
  /** The outlines are lines, and enclose nothing. */
  line: z.boolean().optional(),
});

const pirepRecordSchema = z.object({
  raw: z.string(),
  observedAt: isoTime,
  lat: z.number(),
  lon: z.number(),
  urgent: z.boolean().optional(),
});

const reportSchema = z.object({ raw: z.string(), at: isoTime });

const siteSchema = z.object({
  stationIcao: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  elevationFt: z.number().optional(),
});

/** A station's latest METAR. It has its forecasts along a route, or where an airport needs them. */
const stationRecordSchema = siteSchema.extend({
  metar: reportSchema.optional(),
  taf: reportSchema.optional(),
  guidance: reportSchema.optional(),
});

/** An airport's own block of a LAMP bulletin, with the time of the run. */
const guidanceRecordSchema = siteSchema.extend(reportSchema.shape);

export const stationsReplySchema = replyOf(z.array(stationRecordSchema));
export const guidanceReplySchema = replyOf(z.array(guidanceRecordSchema));
export const stadiumReplySchema = replyOf(z.array(tfrRecordSchema));
export const advisoryReplySchema = replyOf(z.array(advisoryRecordSchema));
export const pirepReplySchema = replyOf(z.array(pirepRecordSchema));

/** A record travels once, and `near` lists the airports asked for that it concerns. */
const areaPartOf = <Shape extends z.ZodRawShape>(record: z.ZodObject<Shape>) =>
  replyOf(z.array(record.extend({ near: z.array(z.string()).optional() }))).extend({
    /** The airports asked for that a failure with `hereOnly` does not concern. */
    unaffected: z.array(z.string()).optional(),
  });

/** `GET /area?ids=KDEN,KAPA` or `?route=39.86,-104.67;38.81,-104.7`: a part for each source. */
export const areaReplySchema = z.object({
  sigmet: areaPartOf(advisoryRecordSchema),
  cwa: areaPartOf(advisoryRecordSchema),
  gairmet: areaPartOf(advisoryRecordSchema),
  pirep: areaPartOf(pirepRecordSchema),
  neighbours: areaPartOf(stationRecordSchema),
  stadium: areaPartOf(tfrRecordSchema),
  // These two are for airports only.
  guidance: areaPartOf(guidanceRecordSchema).optional(),
  airspace: areaPartOf(airspaceRecordSchema)
    .extend({ activationsRead: airspaceReplySchema.shape.activationsRead })
    .optional(),
});

export type AdvisoryRecord = z.infer<typeof advisoryRecordSchema>;
export type PirepRecord = z.infer<typeof pirepRecordSchema>;
export type StationRecord = z.infer<typeof stationRecordSchema>;
export type GuidanceRecord = z.infer<typeof guidanceRecordSchema>;
export type AreaReply = z.infer<typeof areaReplySchema>;
