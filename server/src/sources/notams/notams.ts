import { HOUR, MINUTE, SECOND, toIso } from '@preflight/core/time';
import { messageOf } from '../../errors';
import { readSettings } from '../../settings';
import { sizeFor, type MirrorContext, type Source } from '../mirror';
import { UpstreamError } from '../upstream';
import { NOTAM_SERVICE } from './aixm';
import { liveLink, loadBulkFile } from './bulkLoad';
import { applyChanges } from './changes';
import { createNmsClient, nmsSettingsSchema } from './client';
import { LOOK_BACK, type NotamMemo } from './memo';
import type { Notice } from './notices';

/** The FAA allows one pull in three minutes, so a poll makes one: the bulk file or the changes. */
const PULL_INTERVAL = 3 * MINUTE;
/** Fetching a granted file again is no new pull, and its link soon lapses. */
const DOWNLOAD_RETRY = 30 * SECOND;
const MAX_AGE = 15 * MINUTE;
const SIZE = { floor: 15_000, keeps: 0.8 };

/** Every NOTAM that the FAA holds: a bulk load each day, and the changes in between. */
export function notamSource({ env, clock, log }: MirrorContext): Source<Notice, NotamMemo> {
  const settings = readSettings(nmsSettingsSchema, env);
  const client = createNmsClient(settings, clock);
  const hasCredentials = settings.NMS_CLIENT_ID && settings.NMS_CLIENT_SECRET;
  // A floor of 1 is how an operator says that the upstream is a small one of their own.
  const isNational = sizeFor('notam', SIZE, env).floor > 1;

  return {
    name: 'notam',
    service: NOTAM_SERVICE,
    intervalMs: PULL_INTERVAL,
    retryMs: (memo, now) => (liveLink(memo, now + DOWNLOAD_RETRY) ? DOWNLOAD_RETRY : PULL_INTERVAL),
    maxAgeMs: MAX_AGE,
    size: SIZE,
    unavailable: hasCredentials
      ? undefined
      : 'This server has no FAA credentials (NMS_CLIENT_ID and NMS_CLIENT_SECRET), so it cannot read NOTAMs.',

    async poll(poll) {
      const { now } = poll;
      const { completeTo = 0, fileMadeAt = 0, bulkAskedAt = 0, bulkGrantedAt = 0 } = poll.memo();
      // A grant that a fast clock dated is dated again by the FAA's own.
      const grantedAt = bulkGrantedAt <= now + HOUR ? bulkGrantedAt : fileMadeAt;
      const nextBulkAt = grantedAt + settings.NMS_BULK_INTERVAL_HOURS * HOUR;
      const needsBulk = now - completeTo > LOOK_BACK;
      const mayAsk = now >= nextBulkAt && (needsBulk || Math.abs(now - bulkAskedAt) >= HOUR);

      if (!mayAsk && !liveLink(poll.memo(), now)) {
        if (!needsBulk) return applyChanges(client, poll);
        const when = toIso(nextBulkAt).slice(0, 16).replace('T', ' ');
        const wait = `The full NOTAM list did not load, and the FAA allows the next try at ${when}Z.`;
        throw new UpstreamError(`${wait} ${poll.memo().bulkFailure ?? ''}`.trim());
      }
      await loadBulkFile(client, poll, isNational).catch(async (error) => {
        if (error instanceof UpstreamError)
          await poll.save({ memo: { bulkFailure: error.message } });
        if (needsBulk || poll.signal.aborted) throw error;
        // The mirror is whole without this load, and the changes go on.
        log.warn({ source: 'notam' }, messageOf(error));
      });
      const goodTo = Math.min(poll.memo().completeTo ?? 0, now);
      if (now - goodTo <= MAX_AGE) return goodTo;
      throw new UpstreamError(
        'The latest changes to the NOTAMs have not been read yet. Try again shortly.'
      );
    },
  };
}
