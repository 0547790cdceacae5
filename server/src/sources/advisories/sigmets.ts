import type { AdvisoryRecord } from '@preflight/core/api';
import { fromIso, MINUTE, SECOND, toIso, type Instant } from '@preflight/core/time';
import { z } from 'zod';
import { isMassLoss, type MirrorContext, type Source } from '../mirror';
import { fetchUpstream, UpstreamError, WEATHER_SERVICE, weatherUrl } from '../upstream';
import { ALL, inForce, maybe, merged, recordOf, rowsIn, textRowSchema } from './rows';

/** Convective SIGMETs last an hour, and the next set comes up to 6 minutes after they end. */
const SET_HOLDS = 10 * MINUTE;
/** An advisory leaves a live list within minutes of its end. */
const LONG_ENDED = 30 * MINUTE;

interface SigmetMemo {
  /** The last time that the list was not an old one. */
  goodAt: Instant;
  /** Storms were last listed, and the set that follows them has not come. */
  isOverdue: boolean;
}

const rowSchema = textRowSchema.extend({ rawSigmet: maybe(z.string()) });

const isOfSet = ({ hazard }: AdvisoryRecord) => hazard?.startsWith('CONV');
const endOf = ({ validTo }: AdvisoryRecord) => fromIso(validTo);
/** The east, the center and the west each have a bulletin of their own. */
const regionOf = ({ raw }: AdvisoryRecord) => /SIGMET\s+\d+([ECW])/.exec(raw)?.[1];

const isOld = (sent: AdvisoryRecord[], now: Instant) =>
  inForce(sent, now).length === 0 ||
  isMassLoss(sent.filter((one) => !isOfSet(one) && endOf(one) < now - LONG_ENDED).length);

/** A region's latest set holds until the next, whether the list has it, an earlier one or none. */
function holdingLatest(list: AdvisoryRecord[], now: Instant): AdvisoryRecord[] {
  const sets = list.filter(isOfSet);
  return list.map((record) => {
    if (!isOfSet(record)) return record;
    const { holdsUntil = record.validTo, ...stated } = record;
    const end = endOf(record);
    if (sets.some((other) => endOf(other) > end && regionOf(other) === regionOf(record)))
      return fromIso(holdsUntil) > end ? stated : record;
    // It is marked ahead of its end, since a phone judges by the last reply that it got.
    return Math.abs(now - end) < SET_HOLDS
      ? { ...stated, holdsUntil: toIso(end + SET_HOLDS) }
      : stated;
  });
}

/** The bulk file, since the API's own reply stops at 400 rows. */
export const sigmetSource = ({ env }: MirrorContext): Source<AdvisoryRecord, SigmetMemo> => ({
  name: 'sigmet',
  service: WEATHER_SERVICE,
  intervalMs: MINUTE,
  retryMs: 30 * SECOND,
  maxAgeMs: 10 * MINUTE,
  size: { floor: 15, keeps: 0.5 },

  async poll({ now, signal, entries, memo, requireWhole, save, saveAll }) {
    const url = `${weatherUrl(env)}/data/cache/sigmets.cache.json.gz`;
    const body = await fetchUpstream(url, { signal, gzipped: true });
    const sent = rowsIn(body, rowSchema).map((row) => recordOf(row, row.rawSigmet ?? '', now));
    requireWhole(new Set(sent.map((record) => JSON.stringify(record))));
    if (isOld(sent, now)) {
      // The service sometimes sends an earlier list between two right ones.
      const { goodAt = 0 } = memo();
      if (now - goodAt <= this.maxAgeMs) return goodAt;
      throw new UpstreamError(`${WEATHER_SERVICE} is sending an old list of SIGMETs.`);
    }
    const list = holdingLatest(merged(entries.get(ALL), sent, now), now);
    // A list with none is how the service says that there are none, but many do not end at once.
    const isDue = sent.some(isOfSet) || isMassLoss(list.filter(isOfSet).length);
    const isOverdue = isDue && !inForce(list, now).some(isOfSet);
    await saveAll([[ALL, list]]);
    await save({ memo: { goodAt: now, isOverdue } });
  },
});
