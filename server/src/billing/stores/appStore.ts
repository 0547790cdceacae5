import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { planOfProduct } from '@preflight/core/offers';
import type { Clock } from '../../context';
import { InvalidPurchase, STORE_TIMEOUT_MS, type StoreApi, type StoreStatus } from './api';
import type { AppStoreSettings } from './settings';

/** A wrong key, or production before the app's first release. */
class KeyRefused extends Error {}

/** Apple's client, with an address that is a setting and a time limit, neither of which it has. */
function clientFor(settings: AppStoreSettings, environment: Environment, url: string) {
  type Send = AppStoreServerAPIClient['makeFetchRequest'];
  class Client extends AppStoreServerAPIClient {
    protected override makeFetchRequest(...[path, query, method, , headers]: Parameters<Send>) {
      const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
      const reply = fetch(`${url}${path}?${query}`, { method, headers, signal });
      return reply as unknown as ReturnType<Send>;
    }
  }
  const { APP_STORE_PRIVATE_KEY, APP_STORE_KEY_ID, APP_STORE_ISSUER_ID, STORE_APP_ID } = settings;
  return new Client(
    APP_STORE_PRIVATE_KEY,
    APP_STORE_KEY_ID,
    APP_STORE_ISSUER_ID,
    STORE_APP_ID,
    environment
  );
}

function environmentApi(
  settings: AppStoreSettings,
  environment: Environment,
  url: string,
  clock: Clock
): StoreApi {
  const client = clientFor(settings, environment, url);
  const verifier = new SignedDataVerifier(
    settings.APP_STORE_ROOT_CERTIFICATES,
    settings.APP_STORE_REVOCATION_CHECK,
    environment,
    settings.STORE_APP_ID,
    settings.APP_STORE_APPLE_ID
  );

  async function status(purchaseId: string): Promise<StoreStatus> {
    const { data = [] } = await client.getAllSubscriptionStatuses(purchaseId).catch((error) => {
      if (!(error instanceof APIException)) throw error;
      if (error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) throw new InvalidPurchase();
      if (error.httpStatusCode === 401) throw new KeyRefused('The App Store answered 401.');
      throw new Error(`The App Store answered ${error.httpStatusCode}.`);
    });
    const last = data
      .flatMap(({ lastTransactions = [] }) => lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === purchaseId);
    if (!last?.signedTransactionInfo || !last.signedRenewalInfo) {
      throw new Error('The App Store gave no status for the subscription.');
    }
    const transaction = await verifier.verifyAndDecodeTransaction(last.signedTransactionInfo);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(last.signedRenewalInfo);
    const plan = planOfProduct(transaction.productId);
    const { expiresDate, revocationDate = Infinity, purchaseDate = clock() } = transaction;
    if (!plan || !expiresDate) throw new InvalidPurchase();

    const inGrace = last.status === Status.BILLING_GRACE_PERIOD;
    const end = (inGrace && renewal.gracePeriodExpiresDate) || expiresDate;
    const running = inGrace || last.status === Status.ACTIVE;
    return {
      store: 'app_store',
      purchaseId,
      plan: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL ? 'trial' : plan,
      until: running ? end : Math.min(end, revocationDate, clock()),
      runningSince: renewal.recentSubscriptionStartDate ?? purchaseDate,
      renews:
        renewal.autoRenewStatus === AutoRenewStatus.ON &&
        (running || last.status === Status.BILLING_RETRY),
    };
  }

  // The phone's copy only names the subscription: its state is always Apple's latest.
  async function verify(token: string): Promise<StoreStatus> {
    const transaction = await verifier.verifyAndDecodeTransaction(token).catch((error) => {
      const temporary =
        !(error instanceof VerificationException) ||
        error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
      throw temporary ? error : new InvalidPurchase();
    });
    const { originalTransactionId, productId } = transaction;
    if (!originalTransactionId || !planOfProduct(productId)) throw new InvalidPurchase();
    // Apple signed it, so the buyer has paid, even if Apple's server does not list it yet.
    return status(originalTransactionId).catch((error) => {
      throw error instanceof InvalidPurchase ? new Error('The App Store does not list it.') : error;
    });
  }

  return { verify, status };
}

/** Never the Xcode or local-testing environment, in which Apple's library checks no signature. */
export function appStoreApi(settings: AppStoreSettings, clock: Clock): StoreApi {
  const live = environmentApi(settings, Environment.PRODUCTION, settings.APP_STORE_URL, clock);
  if (!settings.STORE_TEST_PURCHASES) return live;
  const sandbox = environmentApi(
    settings,
    Environment.SANDBOX,
    settings.APP_STORE_SANDBOX_URL,
    clock
  );
  const inEither = (call: keyof StoreApi) => (argument: string) =>
    live[call](argument).catch((error) => {
      if (error instanceof InvalidPurchase) return sandbox[call](argument);
      if (!(error instanceof KeyRefused)) throw error;
      // Production may yet know it, so the sandbox's "not found" must not end a subscription.
      return sandbox[call](argument).catch(() => Promise.reject(error));
    });
  return { verify: inEither('verify'), status: inEither('status') };
}
