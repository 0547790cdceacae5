import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { grouped } from '@preflight/core/lists';
import { MINUTE } from '@preflight/core/time';
import type { Changes } from '../mirror';
import { unreadable, UpstreamError } from '../upstream';
import { messageReader, NOTAM_SERVICE, type NoticeEvent } from './aixm';
import type { NmsClient } from './client';
import { LOOK_BACK, type NotamPoll } from './memo';
import { mergeNotices } from './notices';

/** A change can be listed some minutes after the time that it bears. */
const OVERLAP = 10 * MINUTE;
/** Somewhere in the world, a notice changes in every minute. */
const FEED_STALE_AFTER = 30 * MINUTE;

export async function readEvents(messages: string[]): Promise<NoticeEvent[]> {
  const events: NoticeEvent[] = [];
  const read = messageReader((event) => events.push(event));
  for (const [index, message] of messages.entries()) {
    read(message);
    if (index % 50 === 0) await letRequestsRun();
  }
  return events;
}

/** Brings the mirror up to date. */
export async function applyChanges(client: NmsClient, poll: NotamPoll): Promise<void> {
  const { now, signal, entries, save } = poll;
  const { completeTo = 0, newestChangeAt = now } = poll.memo();
  // Going by the FAA's own times loses nothing when its feed runs late or our clock runs fast.
  const since = Math.max(Math.min(completeTo, newestChangeAt, now) - OVERLAP, now - LOOK_BACK);
  const events = await readEvents(await client.changesSince(since, signal));

  const byKey = grouped(events.filter(({ key }) => key).map(({ key, notice }) => [key, notice]));
  const changes: Changes = new Map();
  for (const [key, sent] of byKey) {
    const list = JSON.stringify(mergeNotices(entries.get(key), sent));
    if (list !== entries.json(key)) changes.set(key, list);
  }

  // The pulls overlap, so a reply with no change in it is never true.
  const dated = events.flatMap(({ notice }) => notice.changedAt ?? []);
  const times = dated.length > 0 ? dated : events.map(() => now);
  // A change made while the request was on its way is stamped after `now`.
  const newest = times
    .filter((at) => at <= now + MINUTE)
    .reduce((latest, at) => Math.max(latest, Math.min(at, now)), 0);
  const isFresh = now - newest <= FEED_STALE_AFTER;
  await save({ changes, memo: isFresh ? { completeTo: now, newestChangeAt: newest } : {} });
  if (!isFresh) throw new UpstreamError(`${NOTAM_SERVICE} has stopped listing new notices.`);
  // One that is damaged beyond placing may concern any airport, for as long as it is listed.
  if (events.some(({ key, isDamaged }) => isDamaged && !key)) throw unreadable(NOTAM_SERVICE);
}
