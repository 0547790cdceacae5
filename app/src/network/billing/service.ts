import type {
  Benefit,
  Entitlement,
  PlanId,
  RedeemReply,
  RedeemRequest,
  Store,
} from '@preflight/core/api';

export interface Plan {
  id: PlanId;
  /** In the store's own words. A local plan's is made up, and never charged. */
  price?: string;
  /** The same as a number, for comparing plans. */
  amount?: number;
  /** The free time that this buyer would get first. */
  trial?: Benefit;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'cancelled' }
  /** The store has it, and either it or our backend has yet to confirm it. */
  | { outcome: 'waiting' };

export type RedeemResult = RedeemReply | { outcome: 'unreachable'; message: string };
export type StoreRoute = Extract<RedeemReply, { outcome: 'store' }>['via'];

/** What only a build that sells through a store can do. */
interface Storefront {
  store: Store;
  /** Hands a code to the store, which says nothing back: a grant arrives as a purchase. */
  continueWithCode(code: string, via: StoreRoute): Promise<void>;
  manageSubscription(): Promise<void>;
  /** Tells of each purchase, wherever it was made, once the backend has it. Gives a way to stop. */
  onPurchase(listener: () => void): () => void;
}

/** All but `redeemCode` reject with an error whose message is fit to show. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  redeemCode(
    code: string,
    owner?: Pick<RedeemRequest, 'userId' | 'undecided'>
  ): Promise<RedeemResult>;
  entitlement(): Promise<Entitlement>;
  storefront?: Storefront;
}
