import { entitlementOf } from '@preflight/core/offers';
import type { FastifyRequest } from 'fastify';
import { requireCaller, type Caller } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { HttpError } from '../http';
import { readHolding } from './holdings';
import { recheckDue } from './subscriptions';

/** The guard for every Pro call. */
export async function requirePro(context: ServerContext, request: FastifyRequest): Promise<Caller> {
  const caller = await requireCaller(context, request);
  await recheckDue(context, caller.ownerId);
  const { active } = entitlementOf(await readHolding(context, caller.ownerId), context.clock());
  if (!active) throw new HttpError(402, 'pro_required', 'This needs Preflight Pro.');
  return caller;
}
