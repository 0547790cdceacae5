import type { AdvisoryRecord } from '@preflight/core/api';
import { MINUTE, SECOND, type Instant } from '@preflight/core/time';
import { z } from 'zod';
import type { MirrorContext, Source } from '../mirror';
import { fetchUpstream, UpstreamError, WEATHER_SERVICE, weatherUrl } from '../upstream';
import {
  ALL,
  inForce,
  lastIssue,
  maybe,
  outlasting,
  recordOf,
  rowsIn,
  standing,
  textRowSchema,
} from './rows';

/** Convective SIGMETs are issued together, once an hour. */
const SUPERSEDED_AFTER = 55 * MINUTE;

const rowSchema = textRowSchema.extend({ rawSigmet: maybe(z.string()) });

const convectiveOf = (list: AdvisoryRecord[]) =>
  list.filter(({ hazard }) => hazard?.startsWith('CONV'));

/** The service sometimes sends an earlier hour's list, which would read as "no SIGMETs". */
export function isOld(sent: AdvisoryRecord[], held: AdvisoryRecord[], now: Instant): boolean {
  const convective = convectiveOf(sent);
  const heldIssue = lastIssue(inForce(convectiveOf(held), now), now);
  if (inForce(sent, now).length === 0) return true;
  if (convective.length === 0) return now - heldIssue < SUPERSEDED_AFTER;
  // The next hour's come out some minutes before they start.
  return (
    inForce(convective, now).length === 0 ||
    heldIssue - lastIssue(convective, Infinity) >= SUPERSEDED_AFTER
  );
}

/** The bulk file, since the API's own reply stops at 400 rows. */
export const sigmetSource = ({ env }: MirrorContext): Source<AdvisoryRecord> => ({
  name: 'sigmet',
  service: WEATHER_SERVICE,
  intervalMs: MINUTE,
  retryMs: 30 * SECOND,
  maxAgeMs: 10 * MINUTE,
  size: { floor: 15, keeps: 0.5 },

  async poll({ now, signal, entries, requireWhole, saveAll }) {
    const url = `${weatherUrl(env)}/data/cache/sigmets.cache.json.gz`;
    const body = await fetchUpstream(url, { signal, gzipped: true });
    const sent = rowsIn(body, rowSchema).map((row) => recordOf(row, row.rawSigmet ?? '', now));
    const held = entries.get(ALL);
    if (isOld(sent, held, now)) {
      throw new UpstreamError(`${WEATHER_SERVICE} is sending an old or empty list of SIGMETs.`);
    }
    requireWhole(new Set(sent.map((record) => JSON.stringify(record))));
    await saveAll([[ALL, standing([...outlasting(held, sent, now), ...sent])]]);
  },
});
