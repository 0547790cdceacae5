import type { AdvisoryRecord } from '@preflight/core/api';
import { fromIso, HOUR, MINUTE, SECOND, toIso, type Instant } from '@preflight/core/time';
import { z } from 'zod';
import type { MirrorContext, Source } from '../mirror';
import { fetchUpstream, UpstreamError, WEATHER_SERVICE, weatherUrl } from '../upstream';
import { ALL, lastIssue, LEAST_SHARE, maybe, outlines, rowsIn, time } from './rows';

const FORECAST_HOURS = [0, 3, 6, 9, 12];
/** A time between two snapshots is covered by both. */
const SNAPSHOT_STEP = 3 * HOUR;

const word = maybe(z.union([z.string(), z.number().transform(String)]));

const rowSchema = z.object({
  validTime: maybe(time),
  product: word,
  tag: word,
  hazard: word,
  severity: word,
  due_to: word,
  base: word,
  top: word,
  level: word,
  fzlbase: word,
  geom: word,
  coords: outlines,
});

/** Heights are in hundreds of feet. */
const feetOf = (level = '') =>
  level === 'SFC' ? 0 : /^\d+$/.test(level) ? Number(level) * 100 : undefined;

function recordOf(row: z.infer<typeof rowSchema>, validTime: Instant): AdvisoryRecord {
  const { product, tag, hazard, severity, base, top, level, fzlbase } = row;
  const heights = level ?? [base, top].filter(Boolean).join('/');
  // The feed drops the first letter of "SUSTAINED".
  const cause = row.due_to?.replace(/^USTAINED/, 'SUSTAINED');
  const valid = `VALID ${toIso(validTime).slice(0, 16)}Z`;
  const words = ['G-AIRMET', product, tag, valid, severity, hazard, heights];
  return {
    raw: [...words, cause && `DUE TO ${cause}`].filter(Boolean).join(' '),
    hazard,
    validFrom: toIso(validTime - SNAPSHOT_STEP),
    validTo: toIso(validTime + SNAPSHOT_STEP),
    baseFt: feetOf(level ?? (base === 'FZL' ? fzlbase : base)),
    topFt: feetOf(level ?? top),
    outlines: row.coords,
    line: row.geom === 'LINE' || undefined,
  };
}

export const gairmetSource = ({ env }: MirrorContext): Source<AdvisoryRecord> => ({
  name: 'gairmet',
  service: WEATHER_SERVICE,
  intervalMs: 5 * MINUTE,
  retryMs: 30 * SECOND,
  maxAgeMs: 30 * MINUTE,
  size: { floor: 10, keeps: 0.4 },
  // A set is dated by its last snapshot, which lies this far ahead of its issue.
  issuedAt: ({ validFrom }) => fromIso(validFrom) + SNAPSHOT_STEP - FORECAST_HOURS.at(-1)! * HOUR,

  async poll({ now, signal, entries, requireWhole, saveAll }) {
    const sent: AdvisoryRecord[] = [];
    for (const hour of FORECAST_HOURS) {
      const url = `${weatherUrl(env)}/api/data/gairmet?format=json&fore=${hour}`;
      const body = await fetchUpstream(url, { signal, whenNone: '[]' });
      const rows = rowsIn(body, rowSchema);
      // The rows of a snapshot share its time.
      const snapshotAt = rows.find(({ validTime }) => validTime)?.validTime ?? 0;
      sent.push(...rows.map((row) => recordOf(row, row.validTime ?? snapshotAt)));
    }
    // Some part of the country always has one, if only for the freezing level.
    const covers = (at: Instant) =>
      sent.some(({ validFrom, validTo }) => fromIso(validFrom) <= at && at <= fromIso(validTo));
    if (!covers(now)) throw new UpstreamError(`${WEATHER_SERVICE} has no current G-AIRMETs.`);
    requireWhole(new Set(sent.map((record) => JSON.stringify(record))));
    // A new forecast may be much shorter than the last, but an amended one is not.
    const held = entries.get(ALL);
    const isSameForecast = lastIssue(held, Infinity) === lastIssue(sent, Infinity);
    const lacksSome = isSameForecast && sent.length < held.length * LEAST_SHARE;
    await saveAll([[ALL, lacksSome ? [...held, ...sent] : sent]]);
    if (!covers(now + SNAPSHOT_STEP)) {
      throw new UpstreamError(`${WEATHER_SERVICE} has no G-AIRMETs for the next 3 hours.`);
    }
  },
});
