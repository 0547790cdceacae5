import type { Grant, ProTime } from '@preflight/core/offers';
import type { Selectable } from 'kysely';
import { sessionEnded } from '../accounts/sessions';
import { inTransaction, type ServerContext } from '../context';
import type { Database, Tables } from '../db';

export type SubscriptionRow = Selectable<Tables['subscriptions']>;

/** All the Pro that one install or account owns. */
export interface Holding extends ProTime {
  purchases: SubscriptionRow[];
}

const toGrant = (row: Selectable<Tables['grants']>): Grant => ({
  id: row.id,
  plan: row.plan,
  source: row.source,
  runsFrom: row.runs_from.getTime(),
  lengthMs: row.length_ms,
  campaign: row.campaign,
  codeKey: row.code_key,
  exchanged: row.store_code !== null,
  newSubscribersOnly: row.new_subscribers_only,
});

/** Locks owners, so that changes to their Pro run one at a time. Sorting avoids deadlocks. */
export async function lockOwners(trx: Database, ids: string[]): Promise<void> {
  const owners = await trx
    .selectFrom('owners')
    .select('id')
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (owners.length < new Set(ids).size) throw sessionEnded();
}

export async function markHadPro(trx: Database, ownerId: string): Promise<void> {
  await trx.updateTable('owners').set({ had_pro: true }).where('id', '=', ownerId).execute();
}

export async function readHolding(
  { db, testBilling }: ServerContext,
  ownerId: string
): Promise<Holding> {
  const owner = await db
    .selectFrom('owners')
    .select('had_pro')
    .where('id', '=', ownerId)
    .executeTakeFirst();
  const [grants, purchases] = [
    await db.selectFrom('grants').selectAll().where('owner_id', '=', ownerId).execute(),
    await db.selectFrom('subscriptions').selectAll().where('owner_id', '=', ownerId).execute(),
  ];
  return {
    newSubscriber: !owner?.had_pro,
    grants: grants.filter(({ is_test }) => testBilling || !is_test).map(toGrant),
    subscriptions: purchases.map((row) => ({ ...row, until: row.until.getTime() })),
    purchases,
  };
}

/** A transaction in which nothing else changes this owner's Pro. */
export const withHolding = <Result>(
  context: ServerContext,
  ownerId: string,
  work: (inside: ServerContext, held: Holding) => Promise<Result>
) =>
  inTransaction(context, async (inside) => {
    await lockOwners(inside.db, [ownerId]);
    return work(inside, await readHolding(inside, ownerId));
  });

export const writePurchase = (trx: Database, row: SubscriptionRow) =>
  trx
    .insertInto('subscriptions')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['owner_id', 'store', 'purchase_id']).doUpdateSet(row)
    )
    .execute();

export const purchaseIn = ({ purchases }: Holding, purchaseId: string) =>
  purchases.find((row) => row.purchase_id === purchaseId);

/** Saves the grants' times, and makes `ownerId` their owner. */
export async function writeGrants(trx: Database, ownerId: string, grants: Grant[]): Promise<void> {
  for (const { id, runsFrom, lengthMs } of grants) {
    await trx
      .updateTable('grants')
      .set({ owner_id: ownerId, runs_from: new Date(runsFrom), length_ms: lengthMs })
      .where('id', '=', id)
      .execute();
  }
}
