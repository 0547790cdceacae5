import { z } from 'zod';
import type { Airport } from '../airports';
import { toIso, type Instant } from '../time';
import { collectReplies, sourceReader, withCachedReplies, type Fetcher } from './collect';
import { replyFields } from './list';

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

export const AIRPORT_SNAPSHOT_VERSION = 1;

/** All that a briefing is worked out from, as plain JSON. The cache and the history store this. */
export const airportSnapshotSchema = z
  .object({
    version: z.int().min(1).max(AIRPORT_SNAPSHOT_VERSION),
    airport: airportSchema,
    /** When the sources were last asked, by the clock of the device that asked. */
    takenAt: z.iso.datetime({ offset: true }),
    ...replyFields('airport'),
  })
  // Every release has stored these, so a snapshot without one is damaged.
  .required({ metar: true, taf: true, notam: true, tfr: true });

export type AirportSnapshot = z.infer<typeof airportSnapshotSchema>;

/** Reads every source for each airport, and never rejects. */
export function collectSnapshots(
  group: Airport[],
  fetcher: Fetcher,
  clock: () => Instant
): Promise<AirportSnapshot[]> {
  // Read first: a phone may sleep with the calls under way, and the replies are then that old.
  const takenAt = toIso(clock());
  const read = sourceReader(fetcher);
  return Promise.all(
    group.map(async (airport) => {
      const replies = await collectReplies('airport', (source) =>
        read(source, source.airport, { airport, group })
      );
      return { version: AIRPORT_SNAPSHOT_VERSION, airport, takenAt, ...replies } as AirportSnapshot;
    })
  );
}

export const collectSnapshot = async (airport: Airport, fetcher: Fetcher, clock: () => Instant) =>
  (await collectSnapshots([airport], fetcher, clock))[0]!;

export const withCachedData = (
  fresh: AirportSnapshot,
  cached?: AirportSnapshot
): AirportSnapshot =>
  cached?.airport.id === fresh.airport.id ? withCachedReplies('airport', fresh, cached) : fresh;
