import {
  advisoryFromRecord,
  bearsUntil,
  decodeAdvisory,
  isConvective,
} from '@preflight/core/advisories';
import type { AdvisoryRecord } from '@preflight/core/api';
import { unwrapLongitude, type Ring } from '@preflight/core/geo';
import { fromIso, HOUR, SECOND, toIso, type Instant } from '@preflight/core/time';
import { z } from 'zod';
import { parseJson, unreadable, WEATHER_SERVICE } from '../upstream';

/** The one key that each source's list is kept under. */
export const ALL = 'all';
const LONGEST_VALIDITY = 6 * HOUR;
/** From one poll to the next, a true list keeps this share of its length. */
export const LEAST_SHARE = 0.75;

/** A field that is of the wrong type counts as absent, so that it does not cost the row. */
export const maybe = <Type extends z.ZodType>(type: Type) => type.optional().catch(undefined);

export const figure = z
  .union([z.number(), z.string().trim().min(1).transform(Number)])
  .pipe(z.number());

/** Epoch seconds, or an ISO time. */
export const time = z
  .union([z.number().transform((seconds) => seconds * SECOND), z.string().transform(fromIso)])
  .pipe(z.number().min(1).max(1e13));

const ring = z
  .array(z.object({ lat: figure.pipe(z.number().min(-90).max(90)), lon: figure }))
  .min(1)
  .transform((points): Ring =>
    points.map(({ lat, lon }) => [lat, Number(unwrapLongitude(lon, 0).toFixed(3))])
  );

/** `coords` is one ring, a list of rings, or absent. */
export const outlines = z.union([ring.transform((one) => [one]), z.array(ring)]).catch([]);

/** The service puts an empty `{}` into some of its lists, which stands for no advisory. */
export function rowsIn<Row>(body: Buffer, schema: z.ZodType<Row>): Row[] {
  const blank = z.strictObject({}).transform(() => undefined);
  const rows = parseJson(body, z.array(z.union([blank, schema])), WEATHER_SERVICE);
  if (rows.length > 0 && !rows.some(Boolean)) throw unreadable(WEATHER_SERVICE);
  return rows.filter((row) => row !== undefined);
}

export const textRowSchema = z.object({
  hazard: maybe(z.string()),
  validTimeFrom: maybe(time),
  validTimeTo: maybe(time),
  base: maybe(figure),
  top: maybe(figure),
  geom: maybe(z.string()),
  coords: outlines,
});

/** A SIGMET or a CWA. A row that says neither what nor until when could be about any place. */
export function recordOf(
  row: z.infer<typeof textRowSchema>,
  raw: string,
  now: Instant
): AdvisoryRecord {
  const { valid } = decodeAdvisory(raw, row.validTimeFrom ?? now);
  const [from, to] = [row.validTimeFrom ?? valid.from, row.validTimeTo ?? valid.to];
  if (to === Infinity && row.coords.length === 0 && !raw) throw unreadable(WEATHER_SERVICE);
  return {
    raw: raw.trim(),
    hazard: row.hazard,
    validFrom: toIso(Number.isFinite(from) ? from : now),
    // With no end, it holds for as long as the service lists it.
    validTo: toIso(Number.isFinite(to) ? to : now + LONGEST_VALIDITY),
    baseFt: row.base,
    topFt: row.top,
    outlines: row.coords,
    line: row.geom === 'LINE' || undefined,
  };
}

export const inForce = (list: AdvisoryRecord[], now: Instant) =>
  list.filter(({ validTo, holdsUntil = validTo }) => fromIso(holdsUntil) > now);

export const lastIssue = (list: AdvisoryRecord[], now: Instant) =>
  Math.max(0, ...list.map(({ validFrom }) => fromIso(validFrom)).filter((at) => at <= now));

/**
 * The list to hold once `sent` has come. An advisory that it lacks stays in force if the list is too
 * short, or older than the advisory. A storm's is kept anyway, for as long as it bears on a flight.
 */
export function merged(held: AdvisoryRecord[], sent: AdvisoryRecord[], now: Instant) {
  const listed = new Set(sent.map(({ raw }) => raw));
  const current = new Set(inForce(held, now).map(({ raw }) => raw));
  const isShort = listed.size < current.size * LEAST_SHARE;
  const madeAt = lastIssue(sent, now);
  const kept = held.flatMap((record) => {
    if (listed.has(record.raw)) return [];
    const advisory = advisoryFromRecord('sigmet', record);
    const { from, to } = advisory.valid;
    const outlasts = isShort || (madeAt < from && from <= now);
    if (!isConvective(advisory.hazard)) return outlasts && to > now ? record : [];
    if (bearsUntil(advisory) <= now) return [];
    const isWithdrawn = !outlasts && to > now && current.has(record.raw);
    return isWithdrawn ? { ...record, holdsUntil: toIso(now) } : record;
  });
  return standing([...kept, ...sent]);
}

/** Drops each cancellation, and the earlier advisory that it names. */
function standing(records: AdvisoryRecord[]): AdvisoryRecord[] {
  const read = records.map((record) => ({
    record,
    ...decodeAdvisory(record.raw, fromIso(record.validFrom)),
  }));
  const cancellations = read.filter(({ cancels }) => cancels);
  return read
    .filter(
      ({ cancels, issuer, series, record }) =>
        !cancels &&
        !cancellations.some(
          (later) =>
            series !== undefined &&
            later.cancels?.series === series &&
            later.issuer === issuer &&
            later.record.validFrom >= record.validFrom
        )
    )
    .map(({ record }) => record);
}
