import { z } from 'zod';
import type { Airport } from '../airports/types';
import {
  metarReplySchema,
  notamReplySchema,
  tafReplySchema,
  tfrReplySchema,
  type SourceStatus,
} from '../api/briefing';
import { fromIso, toIso, type Instant } from '../time';

const maybeText = z.string().optional();
const maybeNumber = z.number().optional();
const maybeFlag = z.boolean().optional();

const airportSchema: z.ZodType<Airport> = z.object({
  id: z.string(),
  icao: maybeText,
  iata: maybeText,
  faa: maybeText,
  name: z.string(),
  city: maybeText,
  region: maybeText,
  country: z.string(),
  lat: z.number(),
  lon: z.number(),
  elevationFt: z.number(),
  timeZone: maybeText,
  runways: z.array(
    z.object({
      ident: z.string(),
      lengthFt: maybeNumber,
      widthFt: maybeNumber,
      surface: maybeText,
      headingDeg: maybeNumber,
      ends: z.array(
        z.object({ ident: z.string(), headingDeg: maybeNumber, headingEstimated: maybeFlag })
      ),
      notForLandplanes: maybeFlag,
    })
  ),
  frequencies: z.array(z.object({ use: z.string(), mhz: z.number() })),
});

/** All that a briefing is worked out from, as plain JSON. The cache and the history store this. */
export const airportSnapshotSchema = z.object({
  version: z.literal(1),
  airport: airportSchema,
  /** When the sources were last asked, by the clock of the device that asked. */
  takenAt: z.iso.datetime({ offset: true }),
  metar: metarReplySchema,
  taf: tafReplySchema,
  notam: notamReplySchema,
  tfr: tfrReplySchema,
});

export type AirportSnapshot = z.infer<typeof airportSnapshotSchema>;

export const BRIEFING_SOURCES = ['metar', 'taf', 'notam', 'tfr'] as const;
export type BriefingSource = (typeof BRIEFING_SOURCES)[number];

export const SOURCE_NAMES: Record<BriefingSource, string> = {
  metar: 'METAR',
  taf: 'TAF',
  notam: 'NOTAM',
  tfr: 'TFR',
};

export const failedReply = (source: BriefingSource, errorMessage: string) => ({
  data: [],
  status: { source, ok: false, errorMessage },
});

export type Ask = <Reply>(
  path: string,
  query: Record<string, string>,
  schema: z.ZodType<Reply>
) => Promise<Reply>;

const plainReplySchema = z.looseObject({
  data: z.union([z.array(z.unknown()), z.looseObject({}).transform((one) => [one])]),
  status: z.looseObject({}),
});

/** The path says which source answered, and a lone record need not come in a list. */
const inFullForm = (source: BriefingSource) => (reply: unknown) => {
  const plain = plainReplySchema.safeParse(reply).data;
  return plain && { ...plain, status: { ...plain.status, source } };
};

/** Asks the backend for all four sources. A call that throws becomes that source's failure. */
export async function collectSnapshot(
  airport: Airport,
  ask: Ask,
  clock: () => Instant
): Promise<AirportSnapshot> {
  const from = <Reply>(
    source: BriefingSource,
    path: string,
    query: Record<string, string>,
    schema: z.ZodType<Reply>
  ) =>
    ask(path, query, z.preprocess(inFullForm(source), schema)).catch((error: unknown) =>
      failedReply(source, error instanceof Error ? error.message : String(error))
    );
  const { id } = airport;
  // Read first: a phone may sleep with the calls under way, and the replies are then that old.
  const takenAt = toIso(clock());
  const [metar, taf, notam, tfr] = await Promise.all([
    from('metar', '/metar', { ids: id, hours: '24' }, metarReplySchema),
    from('taf', '/taf', { ids: id }, tafReplySchema),
    from('notam', '/notams', { loc: id }, notamReplySchema),
    from('tfr', '/tfrs', { route: id }, tfrReplySchema),
  ]);
  return { version: 1, airport, takenAt, metar, taf, notam, tfr };
}

/** A source that failed keeps its failure, and gets back the data and the age of its last copy. */
export function withCachedData(fresh: AirportSnapshot, cached?: AirportSnapshot): AirportSnapshot {
  if (cached?.airport.id !== fresh.airport.id) return fresh;
  const choose = <Reply extends { data: unknown[]; status: SourceStatus }>(
    reply: Reply,
    copy: Reply
  ): Reply => {
    const copiedAt = copy.status.fetchedAt ?? (copy.status.ok ? cached.takenAt : undefined);
    if (reply.status.ok || !copiedAt) return reply;
    const { fetchedAt } = reply.status;
    const isNewer = reply.data.length > 0 && fetchedAt && fromIso(fetchedAt) >= fromIso(copiedAt);
    return isNewer ? reply : { ...copy, status: { ...reply.status, fetchedAt: copiedAt } };
  };
  return {
    ...fresh,
    metar: choose(fresh.metar, cached.metar),
    taf: choose(fresh.taf, cached.taf),
    notam: choose(fresh.notam, cached.notam),
    tfr: choose(fresh.tfr, cached.tfr),
  };
}
