import type { Entitlement } from '@preflight/core/api';
import type { FastifyRequest } from 'fastify';
import { requireCaller, type Caller } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { Refusal } from '../http';
import { readEntitlement, readLedgers } from './holdings';
import { recheckSubscription } from './subscriptions';

/** The caller's entitlement, after asking the stores about any subscription that is due. */
export async function currentEntitlement(
  context: ServerContext,
  caller: Caller
): Promise<Entitlement> {
  const ledgers = await readLedgers(context.db, caller.ownerId);
  const due = ledgers.rows.filter(({ check_at }) => check_at && +check_at <= context.clock());
  await Promise.all(due.map((row) => recheckSubscription(context, caller, row)));
  return readEntitlement(context, caller, due.length > 0 ? undefined : ledgers);
}

/** The guard for every Pro call. */
export async function requirePro(context: ServerContext, request: FastifyRequest): Promise<Caller> {
  const caller = await requireCaller(context, request);
  const { active } = await currentEntitlement(context, caller);
  if (!active) throw new Refusal(402, 'pro_required', 'This needs Preflight Pro.');
  return caller;
}
