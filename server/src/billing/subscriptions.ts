import type { StorePurchase } from '@preflight/core/api';
import { deferGrantedTime, STORE_NAMES } from '@preflight/core/offers';
import { DAY, HOUR, MINUTE, type Instant } from '@preflight/core/time';
import type { Caller } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../db';
import { messageOf } from '../errors';
import { HttpError } from '../http';
import {
  lockOwners,
  markHadPro,
  readLedgers,
  toSubscription,
  writeGranted,
  type SubscriptionRow,
} from './entitlements';
import { storeApi } from './stores';
import { InvalidPurchase, type StoreStatus } from './stores/api';

/** Enough for one person's devices, and too few for a purchase to be passed around. */
const MOST_OWNERS_PER_PURCHASE = 20;
const RETRY_MS = 5 * MINUTE;

/** Daily to notice a refund, at the end of the period, then hourly while a charge is retried. */
function nextCheck({ until, renews }: StoreStatus, now: Instant): Date | null {
  if (until > now) return new Date(Math.min(until, now + DAY));
  return renews ? new Date(now + (now - until < HOUR ? MINUTE : HOUR)) : null;
}

/** When the paid time changed. A renewal may be noticed long after the store charged for it. */
function changedAt(known: SubscriptionRow | undefined, status: StoreStatus, now: Instant) {
  if (!known || status.until <= +known.until) return now;
  const seenEnded = known.check_at === null || +known.check_at > +known.until + RETRY_MS;
  return seenEnded ? now : Math.min(now, Math.max(+known.until, status.runningSince));
}

const forget = (trx: Database, owner_id: string, purchase_id: string) =>
  trx
    .deleteFrom('subscriptions')
    .where((is) => is.and({ owner_id, purchase_id }))
    .execute();

const record = ({ db, clock }: ServerContext, ownerId: string, status: StoreStatus) =>
  db.transaction().execute(async (trx) => {
    const now = clock();
    const { store, purchaseId, plan, renews } = status;
    await lockOwners(trx, [ownerId]);
    const ledgers = await readLedgers(trx, ownerId);
    const known = ledgers.rows.find((row) => row.store === store && row.purchase_id === purchaseId);
    const state = { plan, renews, until: new Date(status.until), check_at: nextCheck(status, now) };
    const row = { owner_id: ownerId, store, purchase_id: purchaseId, ...state };
    await trx
      .insertInto('subscriptions')
      .values(row)
      .onConflict((conflict) =>
        conflict.columns(['owner_id', 'store', 'purchase_id']).doUpdateSet(state)
      )
      .execute();
    if (status.replaces) await forget(trx, ownerId, status.replaces);
    const others = ledgers.rows.filter((it) => it !== known && it.purchase_id !== status.replaces);
    const subscriptions = [...others, row].map(toSubscription);
    await writeGranted(trx, ownerId, (ledger) =>
      deferGrantedTime(ledgers[ledger], subscriptions, changedAt(known, status, now))
    );
    await markHadPro(trx, [ownerId]);
  });

/** Removes an owner's purchase, and moves up the code time that was queued after it. */
const release = ({ db, clock }: ServerContext, ownerId: string, purchaseId: string) =>
  db.transaction().execute(async (trx) => {
    await lockOwners(trx, [ownerId]);
    const ledgers = await readLedgers(trx, ownerId);
    await forget(trx, ownerId, purchaseId);
    const others = ledgers.rows.filter((row) => row.purchase_id !== purchaseId).map(toSubscription);
    await writeGranted(trx, ownerId, (ledger) =>
      deferGrantedTime(ledgers[ledger], others, clock())
    );
  });

/** The newest installs keep a purchase. One that lost it gets it back by presenting it again. */
async function limitSharing(context: ServerContext, caller: Caller, purchaseId: string) {
  const oldest = await context.db
    .selectFrom('subscriptions')
    .innerJoin('owners', 'owners.id', 'owner_id')
    .select('owner_id')
    .where('purchase_id', '=', purchaseId)
    .where('owner_id', '!=', caller.ownerId)
    .orderBy('created_at', 'desc')
    .offset(MOST_OWNERS_PER_PURCHASE - 1)
    .execute();
  for (const { owner_id } of oldest) await release(context, owner_id, purchaseId);
}

async function retryLater(
  { db, clock, log }: ServerContext,
  ownerId: string,
  purchaseId: string,
  error: unknown
) {
  log.warn(`A store could not be asked about a subscription: ${messageOf(error)}`);
  await db
    .updateTable('subscriptions')
    .set({ check_at: new Date(clock() + RETRY_MS) })
    .where('owner_id', '=', ownerId)
    .where('purchase_id', '=', purchaseId)
    .execute();
}

/** Saves before acknowledging: Play refunds an unacknowledged purchase, so none is paid and lost. */
async function accept(context: ServerContext, ownerId: string, status: StoreStatus) {
  await record(context, ownerId, status);
  await status
    .acknowledge?.()
    .catch((error) => retryLater(context, ownerId, status.purchaseId, error));
}

/** Verifies a purchase that the app reports, and gives it to the caller. */
export async function claimPurchase(
  context: ServerContext,
  caller: Caller,
  { store, token }: StorePurchase
): Promise<void> {
  const name = STORE_NAMES[store];
  const status = await storeApi(context, store)
    .then((api) => api.verify(token))
    .catch((error) => {
      if (error instanceof InvalidPurchase) {
        throw new HttpError(422, 'invalid_purchase', `This purchase was not confirmed by ${name}.`);
      }
      context.log.warn(`A purchase could not be verified: ${messageOf(error)}`);
      const message = `The purchase could not be checked with ${name} just now. It will be checked again.`;
      throw new HttpError(503, 'store_unavailable', message);
    });
  await accept(context, caller.ownerId, status);
  await markHadPro(context.db, [caller.installId]);
  await limitSharing(context, caller, status.purchaseId);
}

/** While a store cannot be reached, its last answer stands. */
async function recheck(
  context: ServerContext,
  { owner_id: ownerId, store, purchase_id: purchaseId, plan, until }: SubscriptionRow
): Promise<void> {
  try {
    await accept(context, ownerId, await (await storeApi(context, store)).status(purchaseId));
  } catch (error) {
    if (!(error instanceof InvalidPurchase)) return retryLater(context, ownerId, purchaseId, error);
    const ended = Math.min(+until, context.clock());
    const gone = { store, purchaseId, plan, until: ended, runningSince: ended, renews: false };
    await record(context, ownerId, gone);
  }
}

/** Comes before Pro is read, added to or moved: a renewal may have happened unseen. */
export async function recheckDue(context: ServerContext, ownerId: string): Promise<void> {
  const due = await context.db
    .selectFrom('subscriptions')
    .selectAll()
    .where('owner_id', '=', ownerId)
    .where('check_at', '<=', new Date(context.clock()))
    .execute();
  await Promise.all(due.map((row) => recheck(context, row)));
}
