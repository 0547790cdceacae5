import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { MINUTE } from '@preflight/core/time';
import { NO_ITEMS } from '../mirror';
import { unreadable, UpstreamError } from '../upstream';
import { NOTAM_SERVICE, readAixm, type Notice, type NoticeEvent } from './aixm';
import type { FullList } from './bulkLoad';
import type { NmsClient } from './client';
import { LOOK_BACK, type NotamPoll } from './memo';

/** A change can be listed some minutes after the time that it bears. */
const OVERLAP = 10 * MINUTE;
/** Somewhere in the world, a notice changes in every minute. */
const FEED_STALE_AFTER = 30 * MINUTE;

async function readEvents(messages: string[]): Promise<NoticeEvent[]> {
  const events: NoticeEvent[] = [];
  for (const [index, message] of messages.entries()) {
    await readAixm([Buffer.from(message)], (event) => events.push(event));
    if (index % 50 === 0) await letRequestsRun();
  }
  if (messages.length > 0 && events.length === 0) throw unreadable(NOTAM_SERVICE);
  return events;
}

/**
 * Brings the mirror up to date. A full list is older than the mirror that it replaces, so it is
 * stored only together with the changes made since.
 */
export async function applyChanges(client: NmsClient, poll: NotamPoll, full?: FullList) {
  const { now, signal, entries, save } = poll;
  const { completeTo = 0, newestChangeAt } = poll.memo();
  // Going by the FAA's own times loses nothing when its feed runs late or our clock runs fast.
  const from = Math.min(full?.madeAt ?? completeTo, newestChangeAt ?? now);
  const since = Math.max(from - OVERLAP, now - LOOK_BACK);
  const events = await readEvents(await client.changesSince(since, signal));

  const held = (key: string): Notice[] =>
    full ? JSON.parse(full.lists.get(key) ?? NO_ITEMS) : entries.get(key);
  const lists = new Map<string, Notice[]>();
  // The order of a reply is not promised, and a withdrawal is final.
  const inOrder = events.sort((a, b) => Number(a.withdrawn) - Number(b.withdrawn));
  for (const { key, notice, withdrawn } of inOrder) {
    const others = (lists.get(key) ?? held(key)).filter(({ nmsId }) => nmsId !== notice.nmsId);
    lists.set(key, withdrawn ? others : [...others, notice]);
  }
  const changes = full?.lists ?? new Map<string, string>();
  for (const [key, notices] of lists) changes.set(key, JSON.stringify(notices));

  const newest = events.reduce(
    (latest, { changedAt = 0 }) => (changedAt <= now ? Math.max(latest, changedAt) : latest),
    newestChangeAt ?? 0
  );
  await save({
    changes: full ? entries.replacedBy(changes) : changes,
    memo: { completeTo: now, newestChangeAt: newest || undefined },
  });
  if (newest > 0 && now - newest > FEED_STALE_AFTER) {
    throw new UpstreamError(`${NOTAM_SERVICE} has stopped listing new notices.`);
  }
}
