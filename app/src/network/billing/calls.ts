import {
  entitlementSchema,
  redeemReplySchema,
  type PlanId,
  type RedeemRequest,
  type StorePurchase,
} from '@preflight/core/api';
import { callAsInstall, postAsInstall } from '../install';
import type { RedeemResult } from './service';

const timeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const fetchEntitlement = () =>
  callAsInstall({ path: '/billing/entitlement', reply: entitlementSchema });

export const postLocalPurchase = (planId: PlanId) =>
  postAsInstall('/billing/local-purchase', { planId, timeZone: timeZone() }, entitlementSchema);

export const postStorePurchase = (purchase: StorePurchase) =>
  postAsInstall('/billing/store-purchase', purchase, entitlementSchema);

/** Only the service's own answer settles a code. After anything else, sending it again is safe. */
export const postCode = (body: RedeemRequest): Promise<RedeemResult> =>
  postAsInstall('/offers/redeem', { ...body, timeZone: timeZone() }, redeemReplySchema).catch(
    ({ message }: Error) => ({ outcome: 'unreachable', message })
  );
