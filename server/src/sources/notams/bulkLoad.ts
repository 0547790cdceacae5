import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { HOUR, MINUTE, type Instant } from '@preflight/core/time';
import type { Changes } from '../mirror';
import { requireMost, UpstreamError } from '../upstream';
import { NOTAM_SERVICE, readAixm } from './aixm';
import type { NmsClient } from './client';
import { LOOK_BACK, type NotamMemo, type NotamPoll } from './memo';

/** Every location's notices, as they stood at `madeAt`. */
export interface FullList {
  lists: Changes;
  madeAt: Instant;
}

const LINK_LIFE = 5 * MINUTE;
/** How old a bulk file is taken to be if it does not say. */
const ASSUMED_AGE = 6 * HOUR;

export const liveLink = ({ bulkLink, bulkGrantedAt = 0 }: Partial<NotamMemo>, now: Instant) =>
  now - bulkGrantedAt < LINK_LIFE ? bulkLink : undefined;

export async function readFullList(client: NmsClient, poll: NotamPoll): Promise<FullList> {
  const { now, signal, entries, save } = poll;
  await save({ memo: { bulkAskedAt: now } });
  let link = liveLink(poll.memo(), now);
  if (!link) {
    link = await client.requestBulkLink(signal);
    await save({ memo: { bulkGrantedAt: now, bulkLink: link } });
  }

  // Each notice becomes JSON at once. Its fields are slices that would keep the whole file alive.
  const byKey = new Map<string, string[]>();
  const madeAt =
    (await readAixm(client.streamBulkFile(link, signal), ({ key, notice, withdrawn }) => {
      if (withdrawn) return;
      const notices = byKey.get(key);
      if (notices) notices.push(JSON.stringify(notice));
      else byKey.set(Buffer.from(key).toString(), [JSON.stringify(notice)]);
    })) ?? now - ASSUMED_AGE;
  requireMost(byKey.size, entries.size, NOTAM_SERVICE);
  if (now - madeAt > LOOK_BACK) {
    throw new UpstreamError(`${NOTAM_SERVICE} sent a full list that is over a day old.`);
  }

  const lists: Changes = new Map();
  for (const [key, notices] of byKey) {
    lists.set(key, `[${notices.join()}]`);
    byKey.delete(key);
    if (lists.size % 200 === 0) await letRequestsRun();
  }
  return { lists, madeAt: Math.min(madeAt, now) };
}
