import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { DAY, HOUR, MINUTE, type Instant } from '@preflight/core/time';
import { isMassLoss, type Changes } from '../mirror';
import { UpstreamError } from '../upstream';
import { NOTAM_SERVICE, readAixm } from './aixm';
import type { NmsClient } from './client';
import { HUBS } from './hubs';
import { LOOK_BACK, type NotamMemo, type NotamPoll } from './memo';
import { isOver, mergeNotices, type Notice } from './notices';

const LINK_LIFE = 5 * MINUTE;
/** How old a bulk file is taken to be if it does not say. */
const ASSUMED_AGE = 6 * HOUR;
/** The changes tell of each withdrawal, so a true file lacks next to none that are in force. */
const LACKED_AT_MOST = 0.03;
const HUBS_LACKED_AT_MOST = 1;

export const liveLink = ({ bulkLink, bulkGrantedAt = 0 }: Partial<NotamMemo>, now: Instant) =>
  Math.abs(now - bulkGrantedAt) < LINK_LIFE ? bulkLink : undefined;

const belongsInFile = ({ text, cancels, changedAt = 0, end }: Notice, madeAt: Instant) =>
  Boolean(text) && !cancels && changedAt <= madeAt && (end ?? Infinity) >= madeAt;

/**
 * What stays of the notices that a file lacks. One file may lack some in error, so it takes two,
 * and a file that lacks many does not count.
 */
function outlasting(lacked: Notice[], madeAt: Instant, lacksMany: boolean): Notice[] {
  return lacked.flatMap((notice) => {
    const age = madeAt - (notice.changedAt ?? 0);
    if (notice.withdrawn) return age < DAY ? notice : [];
    if (age < 0 || (lacksMany && belongsInFile(notice, madeAt))) return notice;
    return notice.missed || isOver(notice, madeAt) ? [] : { ...notice, missed: true };
  });
}

/** With no earlier copy to compare, a file that lacks airports shows it at the busiest. */
function requireHubs(keys: string[]): void {
  const codes = new Set(keys.flatMap((key) => key.split(' ')));
  const lacked = HUBS.filter((icao) => !codes.has(icao) && !codes.has(icao.slice(1)));
  if (lacked.length <= HUBS_LACKED_AT_MOST) return;
  throw new UpstreamError(
    `${NOTAM_SERVICE} sent a list with entries missing: it had none for ${lacked.length} of the ${HUBS.length} busiest airports, which is believed only with FLOOR_NOTAM at 1.`
  );
}

/** Reads every notice that the FAA holds, and merges them with the mirror's. */
export async function loadBulkFile(client: NmsClient, poll: NotamPoll, isNational: boolean) {
  const { now, signal, entries, save } = poll;
  await save({ memo: { bulkAskedAt: now } });
  let link = liveLink(poll.memo(), now);
  if (!link) {
    link = await client.requestBulkLink(signal);
    await save({ memo: { bulkGrantedAt: now, bulkLink: link } });
  }

  // Each notice becomes JSON at once. Its fields are slices that would keep the whole file alive.
  const byKey = new Map<string, string[]>();
  const distinct = new Set<string>();
  const madeAt =
    (await readAixm(client.streamBulkFile(link, signal), ({ key, notice }) => {
      if (!key) return;
      const json = JSON.stringify(notice);
      if (notice.text) distinct.add(json);
      const notices = byKey.get(key);
      if (notices) notices.push(json);
      else byKey.set(Buffer.from(key).toString(), [json]);
    })) ?? now - ASSUMED_AGE;
  poll.requireWhole(distinct);
  const sentCount = distinct.size;
  distinct.clear();
  const { completeTo = 0, newestChangeAt = madeAt, fileMadeAt = 0 } = poll.memo();
  if (madeAt < Math.max(completeTo - LOOK_BACK, fileMadeAt <= now ? fileMadeAt : 0)) {
    throw new UpstreamError(`${NOTAM_SERVICE} sent an old copy of the full list.`);
  }

  // After a longer gap, what was withdrawn in it is known only by its absence from the file.
  const hasGap = madeAt - completeTo > LOOK_BACK;
  if (hasGap && isNational) requireHubs([...byKey.keys()]);
  const lists: Changes = new Map();
  const lackedAt = new Map<string, Notice[]>();
  for (const key of new Set([...byKey.keys(), ...entries.keys()])) {
    const sent: Notice[] = JSON.parse(`[${byKey.get(key)?.join() ?? ''}]`);
    const ids = new Set(sent.map(({ nmsId }) => nmsId));
    const held = hasGap ? [] : entries.get(key);
    const listed = held.filter(({ nmsId }) => ids.has(nmsId));
    const lacked = held.filter(({ nmsId }) => !ids.has(nmsId));
    lists.set(key, JSON.stringify(mergeNotices(listed, sent)));
    if (lacked.length > 0) lackedAt.set(key, lacked);
    byKey.delete(key);
    if (lists.size % 200 === 0) await letRequestsRun();
  }
  const lost = [...lackedAt.values()].flat().filter((one) => belongsInFile(one, madeAt)).length;
  const lacksMany = isMassLoss(lost) && lost > sentCount * LACKED_AT_MOST;
  for (const [index, [key, lacked]] of [...lackedAt].entries()) {
    const kept = outlasting(lacked, madeAt, lacksMany);
    lists.set(key, JSON.stringify([...JSON.parse(lists.get(key)!), ...kept]));
    if (index % 200 === 0) await letRequestsRun();
  }
  await save({
    changes: entries.replacedBy(lists),
    memo: {
      bulkLink: null,
      bulkFailure: null,
      fileMadeAt: madeAt,
      completeTo: Math.max(completeTo, madeAt),
      newestChangeAt: hasGap ? madeAt : Math.min(newestChangeAt, madeAt),
    },
  });
}
