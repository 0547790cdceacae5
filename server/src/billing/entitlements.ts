import type { Benefit, Entitlement } from '@preflight/core/api';
import {
  benefitEnd,
  entitlementOf,
  nextGrantStart,
  paidUntil,
  planOf,
} from '@preflight/core/offers';
import type { Instant } from '@preflight/core/time';
import type { FastifyRequest } from 'fastify';
import { requireCaller, type Caller } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { HttpError } from '../http';
import { markHadPro, readHolding, type Holding } from './holdings';
import { proToMove } from './movePro';
import { recheckDue } from './subscriptions';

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

/** The guard for every Pro call. */
export async function requirePro(context: ServerContext, request: FastifyRequest): Promise<Caller> {
  const caller = await requireCaller(context, request);
  await recheckDue(context, caller.ownerId);
  const { active } = entitlementOf(await readHolding(context, caller.ownerId), context.clock());
  if (!active) throw new HttpError(402, 'pro_required', 'This needs Preflight Pro.');
  return caller;
}

interface Gift {
  benefit: Benefit;
  timeZone?: string;
  isTest: boolean;
  newSubscribersOnly: boolean;
  /** The code's, and so left out for a local purchase. */
  key?: string;
  campaign?: string;
}

/** The columns of a new grant that do not depend on its time. */
export const grantRow = (gift: Gift, now: Instant, caller?: Caller) => ({
  owner_id: caller?.ownerId,
  install_id: caller?.installId,
  plan: planOf(gift.benefit),
  source: gift.key ? ('code' as const) : ('local' as const),
  new_subscribers_only: gift.newSubscribersOnly,
  is_test: gift.isTest,
  granted_at: new Date(now),
  campaign: gift.campaign,
  code_key: gift.key,
});

/** Adds time after all that the caller holds. `context.db` is a transaction that has locked them. */
export async function addTime(context: ServerContext, caller: Caller, held: Holding, gift: Gift) {
  const now = context.clock();
  const from = nextGrantStart(held, now);
  const to = benefitEnd(from, gift.benefit, gift.timeZone);
  const time = { runs_from: new Date(paidUntil(held.subscriptions, now)), length_ms: to - from };
  const row = { ...grantRow(gift, now, caller), ...time };
  await markHadPro(context.db, caller.ownerId);
  await context.db.insertInto('grants').values(row).execute();
  return { from, to };
}
