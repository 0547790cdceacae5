import { HOUR, MINUTE, toIso } from '@preflight/core/time';
import { messageOf } from '../../errors';
import { readSettings } from '../../settings';
import type { MirrorContext, Source } from '../mirror';
import { UpstreamError } from '../upstream';
import { NOTAM_SERVICE, type Notice } from './aixm';
import { liveLink, readFullList, type FullList } from './bulkLoad';
import { applyChanges } from './changes';
import { createNmsClient, nmsSettingsSchema } from './client';
import { LOOK_BACK, type NotamMemo } from './memo';

/** The FAA allows one data pull in three minutes. */
const PULL_INTERVAL = 3 * MINUTE;

/** Every NOTAM that the FAA holds: a bulk load each day, and the changes in between. */
export function notamSource({ env, clock, log }: MirrorContext): Source<Notice, NotamMemo> {
  const settings = readSettings(nmsSettingsSchema, env);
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
      const { now, entries, save } = poll;
      const { completeTo = 0, bulkAskedAt = 0, bulkGrantedAt = 0 } = poll.memo();
      const nextBulkAt = bulkGrantedAt + settings.NMS_BULK_INTERVAL_HOURS * HOUR;

      let full: FullList | undefined;
      if (now - completeTo > LOOK_BACK) {
        if (now < nextBulkAt && !liveLink(poll.memo(), now)) {
          const when = toIso(nextBulkAt).slice(0, 16).replace('T', ' ');
          throw new UpstreamError(
            `The full NOTAM list did not load, and the FAA allows the next try at ${when}Z.`
          );
        }
        // Saved at once, so the day's one download is kept even if reading the changes fails.
        const { lists, madeAt } = await readFullList(client, poll);
        await save({
          changes: entries.replacedBy(lists),
          memo: { completeTo: madeAt, bulkLink: null },
        });
      } else if (now >= nextBulkAt && now - bulkAskedAt >= HOUR) {
        // This load only clears out ended notices, so the changes go on without it.
        full = await readFullList(client, poll).catch(
          (error) => void log.warn({ source: 'notam' }, messageOf(error))
        );
      }
      await applyChanges(client, poll, full);
    },
  };
}
