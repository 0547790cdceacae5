import { MINUTE, SECOND } from '@preflight/core/time';
import { sql } from 'kysely';
import type { MirrorContext } from '../sources/mirror';
import { LONGEST_PAUSE, UpstreamError } from '../sources/upstream';

const ROW = 'weather-look-ups';
/** At most 30 in any minute, of the 100 that the weather service allows for everything. */
const SPACING_MS = 3 * SECOND;
const BURST = 10;

/** Runs a call that a pilot's typing caused, within a rate limit that all instances share. */
export async function withinLookupLimit<Result>(
  { db, clock }: Pick<MirrorContext, 'db' | 'clock'>,
  call: () => Promise<Result>
): Promise<Result> {
  if (!db) return call();
  // A leaky bucket: each call moves the row's time on, and too far ahead of now means full.
  const now = clock();
  // A later time than any pause sets came from a clock that has since been corrected.
  const emptyAt = sql<Date>`case
    when source_states.next_poll_at between ${new Date(now)} and ${new Date(now + 2 * LONGEST_PAUSE)}
    then source_states.next_poll_at else ${new Date(now)} end`;
  const allowed = await db
    .insertInto('source_states')
    .values({ source: ROW, next_poll_at: new Date(now + SPACING_MS) })
    .onConflict((conflict) =>
      conflict
        .column('source')
        .doUpdateSet({ next_poll_at: sql`${emptyAt} + ${SPACING_MS} * interval '1 millisecond'` })
        .where(emptyAt, '<=', new Date(now + (BURST - 1) * SPACING_MS))
    )
    .returning('source')
    .executeTakeFirst();
  if (!allowed) throw new UpstreamError('Too many waypoints are being looked up. Try again later.');
  try {
    return await call();
  } catch (error) {
    // Calling on after a 429 can get the server blocked, and its METARs with it.
    if (error instanceof UpstreamError && error.detail.status === 429) {
      const resumeAt = now + (error.detail.retryAfterMs ?? MINUTE) + (BURST - 1) * SPACING_MS;
      await db
        .updateTable('source_states')
        .set({ next_poll_at: new Date(resumeAt) })
        .where('source', '=', ROW)
        .execute();
    }
    throw error;
  }
}
