import type { Entitlement, PlanId, Store } from '@preflight/core/api';
import { planOfProduct, PRODUCT_IDS, STORE_NAMES, storeRedeemLink } from '@preflight/core/offers';
import { MINUTE } from '@preflight/core/time';
import { Linking, Platform } from 'react-native';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  openRedeemOfferCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'react-native-iap';
import { i18n } from '@i18n';
import { BackendError } from '@network/backend';
import { fetchEntitlement, postCode, postStorePurchase } from '@network/billing/calls';
import type { BillingService, PurchaseResult, StoreRoute } from '@network/billing/service';
import { buildSettings } from '../buildSettings';
import { fetchListings, type Listing } from './products';

const store: Store = Platform.OS === 'ios' ? 'app_store' : 'play';

/** The stores are known to say nothing at times. A later purchase is still noticed on foreground. */
const LONGEST_SILENCE_MS = 2 * MINUTE;
const MAY_YET_COMPLETE = [ErrorCode.DeferredPayment, ErrorCode.Pending];
const OWNED = [ErrorCode.AlreadyOwned, ErrorCode.DuplicatePurchase];

const storeFailure = () =>
  new Error(i18n.t('billing:plans.storeFailed', { store: STORE_NAMES[store] }));

let connection: Promise<boolean> | undefined;

/** The library's errors are written for developers, so the pilot gets one plain message. */
async function inStore<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    if (await (connection ??= initConnection())) return await work();
  } catch {
    // Connecting again is also the cure for a billing service that dropped.
  }
  connection = undefined;
  throw storeFailure();
}

/** Finishes a purchase only once the backend has it, so that the store repeats one it missed. */
async function deliver(purchase: Purchase, unasked?: true): Promise<Entitlement | undefined> {
  const { purchaseToken: token, purchaseState, productId } = purchase;
  if (!token || purchaseState !== 'purchased' || !planOfProduct(productId)) return undefined;
  const entitlement = await postStorePurchase({ store, token, unasked });
  // Play refunds what nobody acknowledges, so the app does too, in case the backend could not.
  const acknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (!acknowledged) await finishTransaction({ purchase }).catch(() => undefined);
  return entitlement;
}

const heldSubscription = async (): Promise<Purchase | undefined> =>
  (await inStore(() => getAvailablePurchases())).find(({ productId }) => planOfProduct(productId));

/** Gives the backend every purchase that the store holds, also those made outside the app. */
async function reconcile(unasked?: true): Promise<void> {
  const purchases = await inStore(() => getAvailablePurchases());
  const failures: unknown[] = [];
  for (const purchase of purchases)
    await deliver(purchase, unasked).catch((error) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

/** Opens the store's sheet, whose outcome comes as an event. */
function showPurchaseSheet({ sku, offerToken }: Listing) {
  return new Promise<Purchase | ErrorCode | undefined>((resolve) => {
    const end = (outcome?: Purchase | ErrorCode) => {
      clearTimeout(silence);
      listeners.forEach((listener) => listener.remove());
      resolve(outcome);
    };
    const fail = (error: { code?: ErrorCode }) => end(error.code ?? ErrorCode.Unknown);
    const silence = setTimeout(end, LONGEST_SILENCE_MS);
    const listeners = [
      purchaseUpdatedListener((purchase) => purchase.productId === sku && end(purchase)),
      purchaseErrorListener(fail),
    ];
    const subscriptionOffers = offerToken ? [{ sku, offerToken }] : undefined;
    const request = { apple: { sku }, google: { skus: [sku], subscriptionOffers } };
    requestPurchase({ type: 'subs', request }).catch(fail);
  });
}

async function purchase(planId: PlanId): Promise<PurchaseResult> {
  const listing = (await inStore(fetchListings)).find(({ plan }) => plan.id === planId);
  if (!listing) throw storeFailure();
  // Play would sell the other plan as well, and charge for both.
  const owned = store === 'play' && (await heldSubscription());
  const outcome = owned ? ErrorCode.AlreadyOwned : await showPurchaseSheet(listing);
  if (outcome === ErrorCode.UserCancelled) return { outcome: 'cancelled' };
  if (typeof outcome === 'string' && ![...MAY_YET_COMPLETE, ...OWNED].includes(outcome)) {
    throw storeFailure();
  }
  // From here the buyer may have been charged, so only the store's own denial is a failure.
  const confirming =
    typeof outcome === 'object' ? deliver(outcome) : reconcile().then(fetchEntitlement);
  const entitlement = await confirming.catch((error) => {
    if (error instanceof BackendError && error.refusal?.code === 'invalid_purchase') throw error;
    return undefined;
  });
  return entitlement?.active && entitlement.source === store
    ? { outcome: 'purchased', entitlement }
    : { outcome: 'waiting' };
}

async function continueWithCode(code: string, via: StoreRoute): Promise<void> {
  if (via === 'purchase_sheet') {
    if (await heldSubscription()) throw new Error(i18n.t('billing:code.notForSubscribers'));
    return void (await purchase('monthly'));
  }
  const appleId = buildSettings.APP_STORE_APPLE_ID;
  // Apple's own sheet cannot be given the code, so the pilot types it there again.
  if (store === 'app_store' && !appleId) return void (await inStore(() => openRedeemOfferCode()));
  const link = storeRedeemLink(store, code, appleId);
  await Linking.openURL(link).catch(() => Promise.reject(storeFailure()));
}

export const storeBilling: BillingService = {
  async getPlans() {
    const listings = await inStore(fetchListings);
    if (listings.length === 0) throw storeFailure();
    return listings.map(({ plan }) => plan);
  },
  purchase,
  async restore() {
    await inStore(() => restorePurchases());
    await reconcile();
    return fetchEntitlement();
  },
  redeemCode: (code, owner) => postCode({ code, ...owner, store }),
  // Pro from a code or an account does not depend on the store answering.
  entitlement: () => reconcile(true).then(fetchEntitlement, fetchEntitlement),
  storefront: {
    store,
    continueWithCode,
    async manageSubscription() {
      const skuAndroid = (await heldSubscription())?.productId ?? PRODUCT_IDS.monthly;
      await inStore(() =>
        deepLinkToSubscriptions({ skuAndroid, packageNameAndroid: 'app.preflight.briefing' })
      );
    },
    onPurchase(listener) {
      const updates = purchaseUpdatedListener(
        (update) => void deliver(update, true).then(listener, listener)
      );
      return () => updates.remove();
    },
  },
};
