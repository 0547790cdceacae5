import {
  entitlementSchema,
  redeemReplySchema,
  type PlanId,
  type RedeemRequest,
  type StorePurchase,
} from '@preflight/core/api';
import { callAsInstall } from '../install';
import type { RedeemResult } from './service';

const timeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

const post = (path: string, body: object) =>
  callAsInstall({ method: 'POST', path, body, reply: entitlementSchema });

export const fetchEntitlement = () =>
  callAsInstall({ path: '/billing/entitlement', reply: entitlementSchema });

export const postLocalPurchase = (planId: PlanId) =>
  post('/billing/local-purchase', { planId, timeZone: timeZone() });

export const postMovePro = () => post('/auth/move-pro', {});

export const postStorePurchase = (purchase: StorePurchase) =>
  post('/billing/store-purchase', purchase);

/** Only the service's own answer settles a code. After anything else, sending it again is safe. */
export const postCode = (body: RedeemRequest): Promise<RedeemResult> =>
  callAsInstall({
    method: 'POST',
    path: '/offers/redeem',
    body: { ...body, timeZone: timeZone() },
    reply: redeemReplySchema,
  }).catch(({ message }: Error) => ({ outcome: 'unreachable', message }));
