import { randomUUID } from 'node:crypto';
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

/** Milliseconds until another try is allowed, or 0. */
export async function waitBeforeTry(db: Database, limits: TryLimit[], now: Instant) {
  const tries = await db
    .selectFrom('tries')
    .select(['key', 'expires_at'])
    .where('key', 'in', keysOf(limits))
    .where('expires_at', '>', new Date(now))
    .orderBy('expires_at', 'desc')
    .execute();
  const waitOf = ({ key, most }: TryLimit) =>
    Number(tries.filter((one) => one.key === key)[most - 1]?.expires_at ?? now) - now;
  return Math.max(...limits.map(waitOf));
}

/** Counts each guess once, however often it is made. `trx` must hold the limits. */
export async function countGuesses(
  trx: Database,
  limits: TryLimit[],
  guesses: string[],
  now: Instant
): Promise<void> {
  if (guesses.length === 0) return;
  const expires_at = new Date(now + TRY_WINDOW_MS);
  const hashes = [...new Set(guesses)].map(fingerprint);
  await trx
    .insertInto('tries')
    .values(limits.flatMap(({ key }) => hashes.map((guess) => ({ key, guess, expires_at }))))
    .onConflict((conflict) =>
      conflict
        .columns(['key', 'guess'])
        .doUpdateSet({ expires_at })
        .where('tries.expires_at', '<=', new Date(now))
    )
    .execute();
}

/** As `waitBeforeTry`, and no other try under these limits is judged until `trx` ends. */
export async function holdLimits(trx: Database, limits: TryLimit[], now: Instant) {
  for (const key of keysOf(limits).sort())
    await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(trx);
  return waitBeforeTry(trx, limits, now);
}

/** Counts a try, unless the limits refuse it. Gives the wait that applied. */
export const countTry = (db: Database, limits: TryLimit[], now: Instant) =>
  db.transaction().execute(async (trx) => {
    const wait = await holdLimits(trx, limits, now);
    // Not even a hash of a wrong password is kept.
    if (wait === 0) await countGuesses(trx, limits, [randomUUID()], now);
    return wait;
  });

export async function forgetOldTries(db: Database, now: Instant): Promise<void> {
  await db.deleteFrom('tries').where('expires_at', '<', new Date(now)).execute();
}
