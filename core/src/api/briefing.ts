import { z } from 'zod';
import { tfrRecordSchema } from './tfr';

// Records are what travels and what is stored. Each carries its raw text, which the phone decodes
// again, so a stored briefing outlives any change to the decoders.

const isoTime = z.iso.datetime({ offset: true });
const category = z.enum(['VFR', 'MVFR', 'IFR', 'LIFR', 'UNKNOWN']);

export const sourceNameSchema = z.enum([
  'metar',
  'taf',
  'notam',
  'tfr',
  'sigmet',
  'cwa',
  'gairmet',
  'pirep',
  'neighbours',
  'guidance',
  'stadium',
  'airspace',
  'winds',
  'terrain',
  'imagery',
]);

export const sourceStatusSchema = z.object({
  source: sourceNameSchema,
  ok: z.boolean(),
  /** The last good read of the upstream service. */
  fetchedAt: isoTime.nullish(),
  errorMessage: z.string().nullish(),
  /** The source works, and the failure concerns only the place that was asked about. */
  hereOnly: z.boolean().optional(),
  /** The operator has switched the source off, so it was not checked. */
  off: z.boolean().optional(),
});

const conditions = {
  windDirDeg: z.union([z.number(), z.literal('VRB')]).nullish(),
  windKt: z.number().nullish(),
  gustKt: z.number().nullish(),
  visibilitySm: z.number().nullish(),
  ceilingFt: z.number().nullish(),
};

export const metarRecordSchema = z.object({
  stationIcao: z.string(),
  raw: z.string(),
  observedAt: isoTime.nullish(),
  ...conditions,
  tempC: z.number().nullish(),
  dewpointC: z.number().nullish(),
  altimeterInHg: z.number().nullish(),
  category,
});

export const tafPeriodRecordSchema = z.object({
  stationIcao: z.string(),
  from: isoTime,
  to: isoTime,
  /** Absent on the opening period. */
  changeType: z.enum(['FM', 'TEMPO', 'BECMG', 'PROB', 'INTER']).nullish(),
  probability: z.number().nullish(),
  ...conditions,
  category,
  /** The whole TAF and its issue time, on the opening period. */
  raw: z.string().nullish(),
  issuedAt: isoTime.nullish(),
});

export const notamRecordSchema = z.object({
  id: z.string(),
  location: z.string(),
  type: z.enum(['CLOSURE', 'RESTRICTION', 'RUNWAY', 'NAVAID', 'AIRSPACE', 'OBSTACLE', 'OTHER']),
  /** The notice as published. */
  text: z.string(),
  effectiveFrom: isoTime,
  /** Absent when permanent. */
  effectiveTo: isoTime.nullish(),
  estimatedEnd: z.boolean().nullish(),
  /** The FAA's schedule field, where it has one. */
  schedule: z.string().nullish(),
  /** The notice gives no start that can be read, and `effectiveFrom` is when it was decoded. */
  undated: z.boolean().nullish(),
});

/** A nearby station's report, offered for an airport that has none of its own. */
const substituteOf = <Report extends z.ZodType>(report: Report) =>
  z.object({
    forAirport: z.string(),
    stationIcao: z.string(),
    stationName: z.string(),
    distanceNm: z.number(),
    report,
  });

export const replyOf = <Data extends z.ZodType>(data: Data) =>
  z.object({ data, status: sourceStatusSchema });

/** The station of each airport that the weather service knows by another id: 1V6 is K1V6. */
const stationIds = z.record(z.string(), z.string()).optional();

/** `GET /metar?ids=KDEN,KAPA&hours=24`: newest first. Without `hours`, each station's latest. */
export const metarReplySchema = replyOf(z.array(metarRecordSchema)).extend({
  stationIds,
  /** The airports asked for that have had no METAR in the last 24 hours. */
  notIssued: z.array(z.string()).optional(),
  /** For an airport with no report, or only a stale one. */
  substitutes: z.array(substituteOf(metarRecordSchema)).optional(),
});

/** `GET /taf?ids=KDEN`: the periods of each station's current TAF, in order. */
export const tafReplySchema = replyOf(z.array(tafPeriodRecordSchema)).extend({
  stationIds,
  /** The airports asked for that have had no TAF in the last 36 hours. */
  notIssued: z.array(z.string()).optional(),
  substitutes: z.array(substituteOf(z.array(tafPeriodRecordSchema))).optional(),
});

/** `GET /notams?loc=KDEN`: current and upcoming notices, in digest order. */
export const notamReplySchema = replyOf(z.array(notamRecordSchema)).extend({
  /** It also holds the centres' notices whose areas reach the airport. */
  centresRead: z.boolean().optional(),
});

/** `GET /tfrs?route=KDEN` or `?route=KDEN;39.1,-104.5;KCOS`. */
export const tfrReplySchema = replyOf(z.array(tfrRecordSchema)).extend({
  /** The airports asked for that are outside the U.S. If they all are, the status is not `ok`. */
  notCovered: z.array(z.string()).optional(),
  /** False when no other country is near the airport or the route. */
  nearAbroad: z.boolean().optional(),
});

/** `GET /airports?ids=KDEN,KAPA`: each airport's four replies, as if it had been asked for alone. */
export const airportsReplySchema = z.record(
  z.string(),
  z.object({
    metar: metarReplySchema,
    taf: tafReplySchema,
    notam: notamReplySchema,
    tfr: tfrReplySchema,
  })
);

/** `GET /nearby?lat=39.86&lon=-104.67`: reporting stations within 50 nm, nearest first. */
export const nearbyReplySchema = replyOf(
  z.array(
    z.object({
      stationIcao: z.string(),
      name: z.string(),
      /** Its entry in the airport directory, if it has one. */
      airportId: z.string().optional(),
      distanceNm: z.number(),
      bearingDeg: z.number(),
      metar: metarRecordSchema.optional(),
    })
  )
);

/** The body of every reply that is not a success. */
export const errorReplySchema = z.object({ code: z.string(), message: z.string() });

export type SourceName = z.infer<typeof sourceNameSchema>;
export type SourceStatus = z.infer<typeof sourceStatusSchema>;
export type MetarRecord = z.infer<typeof metarRecordSchema>;
export type TafPeriodRecord = z.infer<typeof tafPeriodRecordSchema>;
export type NotamRecord = z.infer<typeof notamRecordSchema>;
export type MetarReply = z.infer<typeof metarReplySchema>;
export type TafReply = z.infer<typeof tafReplySchema>;
export type NotamReply = z.infer<typeof notamReplySchema>;
export type TfrReply = z.infer<typeof tfrReplySchema>;
export type NearbyReply = z.infer<typeof nearbyReplySchema>;
