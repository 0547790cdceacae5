import { mergeGrantedTime } from '@preflight/core/offers';
import type { Instant } from '@preflight/core/time';
import type { Database } from '../db';
import { lockOwners, markHadPro, readLedgers, writeGranted } from './entitlements';

interface Move {
  from: string;
  to: string;
}

/** Time from campaigns that both owners redeemed: one person gets each offer once. */
async function takenTwiceMs(trx: Database, { from, to }: Move, now: Instant): Promise<number> {
  const twice = await trx
    .selectFrom('redemptions')
    .select(['starts_at', 'ends_at'])
    .where('owner_id', '=', from)
    .where('ends_at', '>', new Date(now))
    .where(
      'campaign',
      'in',
      trx.selectFrom('redemptions').select('campaign').where('owner_id', '=', to)
    )
    .execute();
  return twice.reduce(
    (sum, { starts_at, ends_at }) => sum + ends_at.getTime() - Math.max(starts_at.getTime(), now),
    0
  );
}

/** Moves granted time, subscriptions and redemptions between an install and an account. */
export async function transferPro(trx: Database, move: Move, now: Instant): Promise<void> {
  const { from, to } = move;
  const { newSubscriber } = await lockOwners(trx, [from, to]);
  if (newSubscriber) return;
  const [leaving, staying] = [await readLedgers(trx, from), await readLedgers(trx, to)];
  if (!leaving.withTests.granted && leaving.rows.length === 0) return;

  const twice = await takenTwiceMs(trx, move, now);
  await writeGranted(trx, to, (ledger) =>
    mergeGrantedTime(leaving[ledger], staying[ledger], twice, now)
  );
  if (leaving.rows.length > 0) {
    await trx
      .insertInto('subscriptions')
      .values(leaving.rows.map((row) => ({ ...row, owner_id: to })))
      .onConflict((conflict) =>
        conflict
          .columns(['owner_id', 'store', 'purchase_id'])
          .doUpdateSet(({ ref }) => ({
            plan: ref('excluded.plan'),
            until: ref('excluded.until'),
            renews: ref('excluded.renews'),
            check_at: ref('excluded.check_at'),
          }))
          .whereRef('excluded.until', '>', 'subscriptions.until')
      )
      .execute();
  }
  await trx.deleteFrom('granted_time').where('owner_id', '=', from).execute();
  await trx.deleteFrom('subscriptions').where('owner_id', '=', from).execute();
  await trx.updateTable('redemptions').set({ owner_id: to }).where('owner_id', '=', from).execute();
  await markHadPro(trx, [to]);
}
