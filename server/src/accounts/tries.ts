import { normalizeIP } from '@fastify/rate-limit';
import { MINUTE, type Instant } from '@preflight/core/time';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../db';
import { fingerprint } from './secrets';

// Counted in the database, so that the limits hold across instances and restarts.

export const TRY_WINDOW_MS = 15 * MINUTE;

interface TryLimit {
  key: string;
  most: number;
}

export const tryLimit = (scope: string, subject: string, most: number): TryLimit => ({
  key: fingerprint(`${scope} ${subject}`),
  most,
});

/** An IPv6 network counts as one address. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

const keysOf = (limits: TryLimit[]) => limits.map(({ key }) => key);

type Tally = { key: string; count: number; resets_at: Date };

const waitFor = (tallies: Tally[], limits: TryLimit[], now: Instant): number =>
  Math.max(
    0,
    ...tallies
      .filter(({ key, count }) => limits.some((limit) => limit.key === key && count >= limit.most))
      .map(({ resets_at }) => resets_at.getTime() - now)
  );

/** Milliseconds until another try is allowed, or 0. */
export async function waitBeforeTry(db: Database, limits: TryLimit[], now: Instant) {
  const tallies = await db
    .selectFrom('failed_tries')
    .selectAll()
    .where('key', 'in', keysOf(limits))
    .execute();
  return waitFor(tallies, limits, now);
}

/** Counts a try and returns the wait that applied, in one step, so parallel tries all count. */
export async function countTry(db: Database, limits: TryLimit[], now: Instant) {
  const resets_at = new Date(now + TRY_WINDOW_MS);
  const open = sql`failed_tries.resets_at > ${new Date(now)}`;
  const tallies = await db
    .insertInto('failed_tries')
    .values(limits.map(({ key }) => ({ key, count: 1, resets_at })))
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${open} then failed_tries.count + 1 else 1 end`,
        resets_at: sql`case when ${open} then failed_tries.resets_at else excluded.resets_at end`,
      })
    )
    .returning(['key', 'resets_at', sql<number>`count - 1`.as('count')])
    .execute();
  return waitFor(tallies, limits, now);
}

/** Uncounts a try that succeeded. */
export async function uncountTry(db: Database, limits: TryLimit[]): Promise<void> {
  for (const key of keysOf(limits)) {
    await db
      .updateTable('failed_tries')
      .set({ count: sql`greatest(count - 1, 0)` })
      .where('key', '=', key)
      .execute();
  }
}

export async function forgetOldTries(db: Database, now: Instant): Promise<void> {
  await db.deleteFrom('failed_tries').where('resets_at', '<', new Date(now)).execute();
}
