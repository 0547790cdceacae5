import { createPrivateKey } from 'node:crypto';
import { planOfProduct } from '@preflight/core/offers';
import { fromIso } from '@preflight/core/time';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import type { Clock } from '../../context';
import {
  fetchUpstream,
  MEGABYTE,
  parseJson,
  statusOf,
  type UpstreamRequest,
} from '../../sources/upstream';
import { InvalidPurchase, STORE_TIMEOUT_MS, type StoreApi, type StoreStatus } from './api';
import type { PlaySettings } from './settings';

const service = 'Google Play';

/** The part of SubscriptionPurchaseV2 that is read. */
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    })
  ),
});

const states = (...names: string[]) => names.map((name) => `SUBSCRIPTION_STATE_${name}`);
/** A cancelled subscription runs to the end of what was paid for. */
const RUNNING = states('ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED');
const MAY_RESUME = states('ON_HOLD', 'PAUSED');
const UNKNOWN_TOKEN_STATUSES: unknown[] = [400, 404, 410];

const send = (url: string, request: UpstreamRequest) =>
  fetchUpstream(url, { ...request, service, timeoutMs: STORE_TIMEOUT_MS, maxBytes: MEGABYTE });

export function playApi(settings: PlaySettings, clock: Clock): StoreApi {
  // The library would find a bad key only at the first purchase.
  createPrivateKey(settings.PLAY_PRIVATE_KEY);
  const account = new JWT({
    email: settings.PLAY_CLIENT_EMAIL,
    key: settings.PLAY_PRIVATE_KEY,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions: {
      // The library has a fixed token address, and its retries would outlast the app's wait.
      retryConfig: { retry: 0 },
      fetchImplementation: async (_url, request) =>
        new Response(await send(settings.PLAY_TOKEN_URL, { method: 'POST', body: request?.body })),
    },
  });
  const authorized = async () => Object.fromEntries(await account.getRequestHeaders());
  const purchases = `${settings.PLAY_URL}/androidpublisher/v3/applications/${settings.STORE_APP_ID}/purchases`;

  async function status(token: string): Promise<StoreStatus> {
    // The token becomes part of a path.
    if (!/^[\w-][\w.-]{0,1999}$/.test(token)) throw new InvalidPurchase();
    const headers = await authorized();
    const body = await send(`${purchases}/subscriptionsv2/tokens/${token}`, { headers }).catch(
      (error) => {
        throw UNKNOWN_TOKEN_STATUSES.includes(statusOf(error)) ? new InvalidPurchase() : error;
      }
    );
    const purchase = parseJson(body, purchaseSchema, service);
    // A purchase that is still waiting for payment has no expiry time.
    const item = purchase.lineItems.find((it) => planOfProduct(it.productId) && it.expiryTime);
    const plan = planOfProduct(item?.productId);
    if (!item?.expiryTime || !plan) throw new InvalidPurchase();
    if (purchase.testPurchase && !settings.STORE_TEST_PURCHASES) throw new InvalidPurchase();

    const end = fromIso(item.expiryTime);
    const running = RUNNING.includes(purchase.subscriptionState);
    const acknowledge = async () => {
      const address = `${purchases}/subscriptions/${item.productId}/tokens/${token}:acknowledge`;
      const headers = { ...(await authorized()), 'content-type': 'application/json' };
      await send(address, { method: 'POST', headers, body: '{}' });
    };
    return {
      store: 'play',
      purchaseId: token,
      plan: item.offerPhase?.freeTrial ? 'trial' : plan,
      until: running ? end : Math.min(end, clock()),
      runningSince: purchase.startTime ? fromIso(purchase.startTime) : clock(),
      renews: running
        ? item.autoRenewingPlan?.autoRenewEnabled === true
        : MAY_RESUME.includes(purchase.subscriptionState),
      replaces: purchase.linkedPurchaseToken,
      ...(running &&
        purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledge }),
    };
  }

  return { verify: status, status };
}
