import type { Benefit, Entitlement } from '@preflight/core/api';
import {
  benefitEnd,
  entitlementOf,
  nextGrantStart,
  planOf,
  type GrantedTime,
  type ProTime,
  type Subscription,
} from '@preflight/core/offers';
import type { Instant, TimeSpan } from '@preflight/core/time';
import type { Selectable } from 'kysely';
import { sessionEnded, type Caller } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { Database, Tables } from '../db';

export type SubscriptionRow = Selectable<Tables['subscriptions']>;

/** An owner's Pro time, counted with and without test grants. */
type Ledgers = Record<'withTests' | 'real', ProTime> & { rows: SubscriptionRow[] };

export const toSubscription = ({ store, plan, until, renews }: SubscriptionRow): Subscription => ({
  store,
  plan,
  renews,
  until: until.getTime(),
});

const ownersNamed = (db: Database, ids: string[]) =>
  db.selectFrom('owners').select(['id', 'had_pro']).where('id', 'in', ids);

const allNew = (owners: { had_pro: boolean }[]) => owners.every(({ had_pro }) => !had_pro);

/** Every change to Pro starts here, so an owner's run one at a time. Sorted against deadlock. */
export async function lockOwners(trx: Database, ids: string[]) {
  const owners = await ownersNamed(trx, ids).orderBy('id').forNoKeyUpdate().execute();
  if (owners.length < new Set(ids).size) throw sessionEnded();
  return { newSubscriber: allNew(owners) };
}

export async function markHadPro(trx: Database, ids: string[]): Promise<void> {
  await trx.updateTable('owners').set({ had_pro: true }).where('id', 'in', ids).execute();
}

export async function readLedgers(db: Database, ownerId: string): Promise<Ledgers> {
  const [granted, rows] = [
    await db.selectFrom('granted_time').selectAll().where('owner_id', '=', ownerId).execute(),
    await db.selectFrom('subscriptions').selectAll().where('owner_id', '=', ownerId).execute(),
  ];
  const subscriptions = rows.map(toSubscription);
  const ledger = (withTests: boolean): ProTime => {
    const row = granted.find(({ with_tests }) => with_tests === withTests);
    return {
      granted: row && { until: row.until.getTime(), plan: row.plan, source: row.source },
      subscriptions,
    };
  };
  return { withTests: ledger(true), real: ledger(false), rows };
}

/** Sets each ledger's granted time to what `next` gives for it, where it gives any. */
export async function writeGranted(
  trx: Database,
  ownerId: string,
  next: (ledger: 'withTests' | 'real') => GrantedTime | undefined
): Promise<void> {
  const rows = (['withTests', 'real'] as const).flatMap((ledger) => {
    const granted = next(ledger);
    const key = { owner_id: ownerId, with_tests: ledger === 'withTests' };
    return granted ? [{ ...key, ...granted, until: new Date(granted.until) }] : [];
  });
  if (rows.length === 0) return;
  await trx
    .insertInto('granted_time')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['owner_id', 'with_tests']).doUpdateSet(({ ref }) => ({
        until: ref('excluded.until'),
        plan: ref('excluded.plan'),
        source: ref('excluded.source'),
      }))
    )
    .execute();
}

const ledgerInUse = (context: ServerContext, ledgers: Ledgers): ProTime =>
  context.testBilling ? ledgers.withTests : ledgers.real;

/** As the database has it, without asking a store. */
export async function readEntitlement(
  context: ServerContext,
  caller: Caller
): Promise<Entitlement> {
  const proTime = ledgerInUse(context, await readLedgers(context.db, caller.ownerId));
  const newSubscriber =
    !proTime.granted &&
    allNew(await ownersNamed(context.db, [caller.installId, caller.ownerId]).execute());
  return entitlementOf(proTime, newSubscriber, context.clock());
}

interface Gift {
  benefit: Benefit;
  source: GrantedTime['source'];
  isTest: boolean;
}

/** Adds time after all that the caller holds. `context.db` is a transaction that has locked them. */
export async function addTime(
  context: ServerContext,
  caller: Caller,
  { benefit, source, isTest }: Gift,
  now: Instant
): Promise<{ span: TimeSpan; entitlement: Entitlement }> {
  const ledgers = await readLedgers(context.db, caller.ownerId);
  const extended = (proTime: ProTime): GrantedTime => ({
    until: benefitEnd(nextGrantStart(proTime, now), benefit),
    plan: planOf(benefit),
    source,
  });
  await writeGranted(context.db, caller.ownerId, (ledger) =>
    isTest && ledger === 'real' ? undefined : extended(ledgers[ledger])
  );
  await markHadPro(context.db, [caller.installId, caller.ownerId]);
  const before = ledgerInUse(context, ledgers);
  const granted = extended(before);
  return {
    span: { from: nextGrantStart(before, now), to: granted.until },
    entitlement: entitlementOf({ ...before, granted }, false, now),
  };
}
