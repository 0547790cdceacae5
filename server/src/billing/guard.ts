import type { Entitlement } from '@preflight/core/api';
import type { FastifyRequest } from 'fastify';
import { requireCaller, type Caller } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { HttpError } from '../http';
import { readEntitlement } from './entitlements';
import { recheckDue } from './subscriptions';

/** The caller's entitlement, after asking the stores about any subscription that is due. */
export async function currentEntitlement(
  context: ServerContext,
  caller: Caller
): Promise<Entitlement> {
  await recheckDue(context, caller.ownerId);
  return readEntitlement(context, caller);
}

/** The guard for every Pro call. */
export async function requirePro(context: ServerContext, request: FastifyRequest): Promise<Caller> {
  const caller = await requireCaller(context, request);
  const { active } = await currentEntitlement(context, caller);
  if (!active) throw new HttpError(402, 'pro_required', 'This needs Preflight Pro.');
  return caller;
}
