import type { Benefit, Entitlement } from '@preflight/core/api';
import {
  benefitEnd,
  entitlementOf,
  nextGrantStart,
  paidUntil,
  planOf,
} from '@preflight/core/offers';
import type { Instant, TimeSpan } from '@preflight/core/time';
import type { Caller } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { markHadPro, readHolding, type Holding } from './holdings';
import { proToMove } from './movePro';

/** As the database has it, without asking a store. */
export async function readEntitlement(
  context: ServerContext,
  { ownerId, installId }: Caller
): Promise<Entitlement> {
  const now = context.clock();
  const held = await readHolding(context, ownerId);
  const own = entitlementOf(held, now);
  if (ownerId === installId) return own;
  const install = await readHolding(context, installId);
  const ifSignedOut = entitlementOf(install, now);
  if (!ifSignedOut.active) return own;
  return { ...own, ifSignedOut, onInstall: proToMove(install, held, now) };
}

interface Gift {
  benefit: Benefit;
  timeZone?: string;
  isTest: boolean;
  newSubscribersOnly: boolean;
  /** Left out for a local purchase. */
  code?: { key: string; campaign: string };
}

/** Adds time after all that the caller holds. `context.db` is a transaction that has locked them. */
export async function addTime(
  { db }: ServerContext,
  caller: Caller,
  held: Holding,
  { benefit, timeZone, isTest, newSubscribersOnly, code }: Gift,
  now: Instant
): Promise<TimeSpan> {
  const from = nextGrantStart(held, now);
  const to = benefitEnd(from, benefit, timeZone);
  await markHadPro(db, caller.ownerId);
  await db
    .insertInto('grants')
    .values({
      owner_id: caller.ownerId,
      plan: planOf(benefit),
      source: code ? 'code' : 'local',
      runs_from: new Date(paidUntil(held.subscriptions, now)),
      length_ms: to - from,
      new_subscribers_only: newSubscribersOnly,
      is_test: isTest,
      granted_at: new Date(now),
      campaign: code?.campaign,
      code_key: code?.key,
      install_id: caller.installId,
    })
    .execute();
  return { from, to };
}
