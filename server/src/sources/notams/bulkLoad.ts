import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { HOUR, MINUTE, type Instant } from '@preflight/core/time';
import type { Changes, Poll } from '../mirror';
import { UpstreamError } from '../upstream';
import { NOTAM_SERVICE, readAixm, type Notice } from './aixm';
import type { NmsClient } from './client';

export interface NotamMemo {
  /** Every change up to then is in the mirror. */
  completeTo: Instant;
  /** When a bulk pull was last asked for, and when the FAA last granted one. */
  bulkAskedAt: Instant;
  bulkGrantedAt: Instant;
  /** The link of a granted pull that has not been loaded yet. */
  bulkLink: string | null;
}

const LINK_LIFE = 5 * MINUTE;
/** How old a bulk file is taken to be if it does not say. */
const ASSUMED_AGE = 6 * HOUR;

export const liveLink = ({ bulkLink, bulkGrantedAt = 0 }: Partial<NotamMemo>, now: Instant) =>
  now - bulkGrantedAt < LINK_LIFE ? bulkLink : undefined;

/** Replaces the whole mirror, or leaves it as it was. */
export async function loadBulk(client: NmsClient, poll: Poll<Notice, NotamMemo>): Promise<void> {
  const { now, signal, entries, save } = poll;
  await save({ memo: { bulkAskedAt: now } });
  let link = liveLink(poll.memo(), now);
  if (!link) {
    link = await client.requestBulkLink(signal);
    await save({ memo: { bulkGrantedAt: now, bulkLink: link } });
  }

  // Each notice becomes JSON at once. Its fields are slices that would keep the whole file alive.
  const byKey = new Map<string, string[]>();
  const madeAt = await readAixm(
    client.streamBulkFile(link, signal),
    ({ key, notice, withdrawn }) => {
      if (withdrawn) return;
      const notices = byKey.get(key);
      if (notices) notices.push(JSON.stringify(notice));
      else byKey.set(Buffer.from(key).toString(), [JSON.stringify(notice)]);
    }
  );
  if (byKey.size * 2 <= entries.size) {
    throw new UpstreamError(`${NOTAM_SERVICE} sent a full list with most notices missing.`);
  }

  const lists: Changes = new Map();
  for (const [key, notices] of byKey) {
    lists.set(key, `[${notices.join()}]`);
    byKey.delete(key);
    if (lists.size % 200 === 0) await letRequestsRun();
  }
  await save({
    changes: entries.replacedBy(lists),
    memo: { completeTo: Math.min(madeAt ?? now - ASSUMED_AGE, now), bulkLink: null },
  });
}
