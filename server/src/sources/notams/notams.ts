import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { HOUR, MINUTE, toIso } from '@preflight/core/time';
import { messageOf } from '../../errors';
import type { MirrorContext, Poll, Source } from '../mirror';
import type { SourceSettings } from '../settings';
import { unreadable, UpstreamError } from '../upstream';
import { NOTAM_SERVICE, readAixm, type Notice } from './aixm';
import { liveLink, loadBulk, type NotamMemo } from './bulkLoad';
import { createNmsClient, type NmsClient } from './client';

/** The FAA allows one data pull in three minutes, and looks back a day at most. */
const PULL_INTERVAL = 3 * MINUTE;
const LOOK_BACK = 24 * HOUR - 5 * MINUTE;
/** A change can be listed some minutes after the time that it bears. */
const OVERLAP = 10 * MINUTE;

async function applyChanges(client: NmsClient, poll: Poll<Notice, NotamMemo>): Promise<void> {
  const { now, signal, entries, save } = poll;
  const { completeTo = 0 } = poll.memo();
  if (now - completeTo > LOOK_BACK) {
    throw new UpstreamError(`${NOTAM_SERVICE} sent a full list that is over a day old.`);
  }

  const since = Math.max(completeTo - OVERLAP, now - LOOK_BACK);
  const messages = await client.changesSince(since, signal);

  const lists = new Map<string, Notice[]>();
  let events = 0;
  for (const [index, message] of messages.entries()) {
    await readAixm([Buffer.from(message)], ({ key, notice, withdrawn }) => {
      const held = lists.get(key) ?? entries.get(key);
      const others = held.filter(({ nmsId }) => nmsId !== notice.nmsId);
      lists.set(key, withdrawn ? others : [...others, notice]);
      events++;
    });
    if (index % 50 === 0) await letRequestsRun();
  }
  if (messages.length > 0 && events === 0) throw unreadable(NOTAM_SERVICE);
  const changes = new Map([...lists].map(([key, notices]) => [key, JSON.stringify(notices)]));
  await save({ changes, memo: { completeTo: now } });
}

/** Every NOTAM that the FAA holds: a bulk load each day, and the changes in between. */
export function notamSource(
  settings: SourceSettings,
  { clock, log }: MirrorContext
): Source<Notice, NotamMemo> {
  const client = createNmsClient(settings, clock);
  const hasCredentials = settings.NMS_CLIENT_ID && settings.NMS_CLIENT_SECRET;

  return {
    name: 'notam',
    service: NOTAM_SERVICE,
    intervalMs: PULL_INTERVAL,
    retryMs: PULL_INTERVAL,
    maxAgeMs: 15 * MINUTE,
    unavailable: hasCredentials
      ? undefined
      : 'This server has no FAA credentials (NMS_CLIENT_ID and NMS_CLIENT_SECRET), so it cannot read NOTAMs.',

    async poll(poll) {
      const { now } = poll;
      const { completeTo = 0, bulkAskedAt = 0, bulkGrantedAt = 0 } = poll.memo();
      const nextBulkAt = bulkGrantedAt + settings.NMS_BULK_INTERVAL_HOURS * HOUR;

      if (now - completeTo > LOOK_BACK) {
        if (now < nextBulkAt && !liveLink(poll.memo(), now)) {
          const when = toIso(nextBulkAt).slice(0, 16).replace('T', ' ');
          throw new UpstreamError(
            `The full NOTAM list did not load, and the FAA allows the next try at ${when}Z.`
          );
        }
        await loadBulk(client, poll);
      } else if (now >= nextBulkAt && now - bulkAskedAt >= HOUR) {
        // This load only clears out ended notices, so the changes go on without it.
        await loadBulk(client, poll).catch((error) =>
          log.warn({ source: 'notam' }, messageOf(error))
        );
      }
      await applyChanges(client, poll);
    },
  };
}
