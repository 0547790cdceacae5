import type { PlanId, Store } from '@preflight/core/api';
import { SECOND, type Instant } from '@preflight/core/time';

/** Two calls in a row must fit in the 10 seconds that the app waits. */
export const STORE_TIMEOUT_MS = 4 * SECOND;

/** What a store says of one subscription. */
export interface StoreStatus {
  store: Store;
  purchaseId: string;
  plan: PlanId;
  /** Pro runs until then. In the past for one that is expired, on hold or refunded. */
  until: Instant;
  /** The start of the present unbroken run of paid periods. */
  runningSince: Instant;
  /** The store will charge again, or is still trying to. */
  renews: boolean;
  /** The purchase that this one took over from. */
  replaces?: string;
  acknowledge?: () => Promise<void>;
}

export interface StoreApi {
  /** From the token that the phone's store gave the app. */
  verify(token: string): Promise<StoreStatus>;
  status(purchaseId: string): Promise<StoreStatus>;
}

/** The store answered, and this is no subscription of ours. Any other error may be temporary. */
export class InvalidPurchase extends Error {}
