import type { PlanId, Store } from '../api/billing';

type PaidPlanId = Exclude<PlanId, 'trial'>;

/** The subscriptions' product ids, the same in both stores. */
export const PRODUCT_IDS: Record<PaidPlanId, string> = {
  monthly: 'app.preflight.briefing.pro.monthly',
  annual: 'app.preflight.briefing.pro.annual',
};

export const planOfProduct = (productId: string | undefined): PaidPlanId | undefined =>
  (['monthly', 'annual'] as const).find((plan) => PRODUCT_IDS[plan] === productId);

/** Opens a store with one of its offer codes filled in. */
export const storeRedeemLink = (store: Store, code: string, appleId = ''): string =>
  store === 'play'
    ? `https://play.google.com/redeem?code=${code}`
    : `https://apps.apple.com/redeem?ctx=offercodes&id=${appleId}&code=${code}`;
