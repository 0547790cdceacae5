import type { StorePurchase } from '@preflight/core/api';
import { paidUntil, STORE_NAMES, unspent } from '@preflight/core/offers';
import { DAY, HOUR, MINUTE, type Instant } from '@preflight/core/time';
import type { Caller } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../db';
import { messageOf } from '../errors';
import { HttpError } from '../http';
import {
  markHadPro,
  readHolding,
  purchaseIn,
  withHolding,
  writePurchase,
  writeGrants,
  type Holding,
  type SubscriptionRow,
} from './holdings';
import { storeApi } from './stores';
import { InvalidPurchase, type StoreStatus } from './stores/api';

/** Enough for one person's devices, and too few for a purchase to be passed around. */
const MOST_OWNERS_PER_PURCHASE = 20;
const RETRY_MS = 5 * MINUTE;

/**
 * When to ask the store again: daily, to notice a refund; at the end of the paid period; and after
 * that for as long as the store is retrying the charge.
 */
function nextCheck({ until, renews }: StoreStatus, now: Instant): Date | null {
  if (until > now) return new Date(Math.min(until, now + DAY));
  return renews ? new Date(now + (now - until < HOUR ? MINUTE : HOUR)) : null;
}

/**
 * When the subscription's end date changed. A renewal that is noticed late is dated back, so that
 * code time queued behind the subscription does not count as spent in between.
 */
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

/** Reschedules the code time that was left at `at`, to follow the subscriptions as they are now. */
async function requeue(inside: ServerContext, ownerId: string, before: Holding, at: Instant) {
  const resumeAt = paidUntil((await readHolding(inside, ownerId)).subscriptions, at);
  if (resumeAt === paidUntil(before.subscriptions, at)) return;
  await writeGrants(inside.db, ownerId, unspent(before, at, resumeAt));
}

const record = (context: ServerContext, ownerId: string, status: StoreStatus) =>
  withHolding(context, ownerId, async (inside, held) => {
    const now = context.clock();
    const { store, purchaseId, plan, renews } = status;
    const state = { plan, renews, until: new Date(status.until), check_at: nextCheck(status, now) };
    await writePurchase(inside.db, { owner_id: ownerId, store, purchase_id: purchaseId, ...state });
    if (status.replaces) await forget(inside.db, ownerId, status.replaces);
    await requeue(inside, ownerId, held, changedAt(purchaseIn(held, purchaseId), status, now));
    await markHadPro(inside.db, ownerId);
  });

/** Takes a purchase from its oldest owners once it has too many. They can restore it again. */
async function limitSharing(context: ServerContext, keeperId: string, purchaseId: string) {
  const oldest = await context.db
    .selectFrom('subscriptions')
    .innerJoin('owners', 'owners.id', 'owner_id')
    .select('owner_id')
    .where('purchase_id', '=', purchaseId)
    .where('owner_id', '!=', keeperId)
    .orderBy('created_at', 'desc')
    .offset(MOST_OWNERS_PER_PURCHASE - 1)
    .execute();
  for (const { owner_id } of oldest) {
    await withHolding(context, owner_id, async (inside, held) => {
      await forget(inside.db, owner_id, purchaseId);
      await requeue(inside, owner_id, held, context.clock());
    });
  }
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

/** Saves first: if saving fails, the purchase stays unacknowledged and Play refunds it. */
async function accept(context: ServerContext, ownerId: string, status: StoreStatus) {
  await record(context, ownerId, status);
  await status
    .acknowledge?.()
    .catch((error) => retryLater(context, ownerId, status.purchaseId, error));
}

/** Whether a running purchase belongs only to other owners, as on a borrowed phone. */
async function belongsToOthers({ db, clock }: ServerContext, ownerId: string, purchaseId: string) {
  const holders = await db
    .selectFrom('subscriptions')
    .select(['owner_id', 'until', 'renews'])
    .where('purchase_id', '=', purchaseId)
    .execute();
  if (holders.some(({ owner_id }) => owner_id === ownerId)) return false;
  return holders.some(({ until, renews }) => renews || +until > clock());
}

/** Verifies a purchase that the app reports, and gives it to the caller. */
export async function claimPurchase(
  context: ServerContext,
  { ownerId, accountId }: Caller,
  { store, token, unasked }: StorePurchase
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
  if (unasked && accountId && (await belongsToOthers(context, ownerId, status.purchaseId))) return;
  await accept(context, ownerId, status);
  await limitSharing(context, ownerId, status.purchaseId);
}

/** While a store cannot be reached, its last answer stands. */
async function recheck(context: ServerContext, row: SubscriptionRow): Promise<void> {
  const { owner_id: ownerId, store, purchase_id: purchaseId, plan, until } = row;
  try {
    await accept(context, ownerId, await (await storeApi(context, store)).status(purchaseId));
  } catch (error) {
    if (!(error instanceof InvalidPurchase)) return retryLater(context, ownerId, purchaseId, error);
    const ended = Math.min(+until, context.clock());
    const gone = { store, purchaseId, plan, until: ended, runningSince: ended, renews: false };
    await record(context, ownerId, gone);
  }
}

/** Asks the stores about subscriptions that are due. Call it before Pro is read or changed. */
export async function recheckDue(context: ServerContext, ...ownerIds: string[]): Promise<void> {
  const due = await context.db
    .selectFrom('subscriptions')
    .selectAll()
    .where('owner_id', 'in', ownerIds)
    .where('check_at', '<=', new Date(context.clock()))
    .execute();
  await Promise.all(due.map((row) => recheck(context, row)));
}
