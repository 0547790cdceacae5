import { createPrivateKey, sign } from 'node:crypto';
import { planOfProduct } from '@preflight/core/offers';
import { fromIso, MINUTE, SECOND } from '@preflight/core/time';
import axios from 'axios';
import { z } from 'zod';
import type { Clock } from '../../context';
import { InvalidPurchase, STORE_TIMEOUT_MS, type StoreApi, type StoreStatus } from './api';
import type { PlaySettings } from './settings';

const accessSchema = z.object({ access_token: z.string(), expires_in: z.number() });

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
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const http = axios.create({ timeout: STORE_TIMEOUT_MS, maxContentLength: 1_000_000 });

/** OAuth 2.0 for a service account: a signed assertion buys an access token, good for an hour. */
function authorizer(settings: PlaySettings, clock: Clock) {
  const key = createPrivateKey(settings.PLAY_PRIVATE_KEY);
  const encoded = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
  let access = { token: '', renewAt: 0 };

  return async () => {
    if (clock() >= access.renewAt) {
      const iat = Math.floor(clock() / SECOND);
      const claims = `${encoded({ alg: 'RS256', typ: 'JWT' })}.${encoded({
        iss: settings.PLAY_CLIENT_EMAIL,
        scope: 'https://www.googleapis.com/auth/androidpublisher',
        aud: settings.PLAY_TOKEN_URL,
        iat,
        exp: iat + 3600,
      })}`;
      const form = new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion: `${claims}.${sign('sha256', Buffer.from(claims), key).toString('base64url')}`,
      });
      const reply = accessSchema.parse((await http.post(settings.PLAY_TOKEN_URL, form)).data);
      access = { token: reply.access_token, renewAt: clock() + reply.expires_in * SECOND - MINUTE };
    }
    return { headers: { authorization: `Bearer ${access.token}` } };
  };
}

export function playApi(settings: PlaySettings, clock: Clock): StoreApi {
  const authorized = authorizer(settings, clock);
  const purchases = `${settings.PLAY_URL}/androidpublisher/v3/applications/${settings.STORE_APP_ID}/purchases`;

  async function status(token: string): Promise<StoreStatus> {
    // The token becomes part of a path.
    if (!/^[\w-][\w.-]{0,1999}$/.test(token)) throw new InvalidPurchase();
    const reply = await http.get(`${purchases}/subscriptionsv2/tokens/${token}`, {
      ...(await authorized()),
      validateStatus: (code) => code === 200 || UNKNOWN_TOKEN_STATUSES.includes(code),
    });
    if (reply.status !== 200) throw new InvalidPurchase();
    const purchase = purchaseSchema.parse(reply.data);
    // A purchase that is still waiting for payment has no expiry time.
    const item = purchase.lineItems.find((it) => planOfProduct(it.productId) && it.expiryTime);
    const plan = planOfProduct(item?.productId);
    if (!item?.expiryTime || !plan) throw new InvalidPurchase();
    if (purchase.testPurchase && !settings.STORE_TEST_PURCHASES) throw new InvalidPurchase();

    const end = fromIso(item.expiryTime);
    const running = RUNNING.includes(purchase.subscriptionState);
    const acknowledge = async () => {
      const address = `${purchases}/subscriptions/${item.productId}/tokens/${token}:acknowledge`;
      await http.post(address, {}, await authorized());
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
