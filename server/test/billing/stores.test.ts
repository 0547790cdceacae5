import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { PRODUCT_IDS } from '@preflight/core/offers';
import { DAY, MINUTE, toIso } from '@preflight/core/time';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { newSigningChain } from '../../src/standin/stores/signingChain';
import { startStandin, startStack } from '../support';
import { installToken, signIn, signUp } from '../support/callers';

let standin, stack, env;
let now = Date.UTC(2027, 2, 1);
const clock = () => now;

beforeAll(async () => {
  standin = await startStandin({ clock });
  const { appStore, play } = standin.stores;
  env = { ...(await appStore.settings(standin.url)), ...play.settings(standin.url) };
  stack = await startStack({ standin, clock, env });
});
afterEach(() => standin.recover());
afterAll(async () => {
  await stack.close();
  await standin.close();
});

const claim = (token, store, purchase, on = stack) =>
  on.call('POST', '/billing/store-purchase', { token, body: { store, token: purchase } });
const entitlement = async (token) =>
  (await stack.call('GET', '/billing/entitlement', { token })).body;

const apple = (id, { status = 1, days = 30, renewal = {}, ...transaction } = {}) =>
  standin.stores.appStore.set(id, {
    status,
    transaction: { productId: PRODUCT_IDS.monthly, expiresDate: now + days * DAY, ...transaction },
    renewal: { autoRenewStatus: 1, ...renewal },
  });

function play({ state = 'ACTIVE', days = 30, token = randomUUID(), ...rest } = {}) {
  const autoRenewingPlan = { autoRenewEnabled: state !== 'CANCELED' };
  const expiryTime = toIso(now + days * DAY);
  standin.stores.play.purchases.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [{ productId: PRODUCT_IDS.annual, expiryTime, autoRenewingPlan }],
    ...rest,
  });
  return token;
}
const acknowledgement = (token) => standin.stores.play.purchases.get(token).acknowledgementState;

describe('the App Store', () => {
  it('gives Pro for a trial, follows its renewal, and ends it on a refund', async () => {
    const token = await installToken(stack);
    const signed = await apple('1', { days: 7, offerDiscountType: 'FREE_TRIAL' });
    expect((await claim(token, 'app_store', signed)).body).toMatchObject({
      active: true,
      plan: 'trial',
      renewal: { store: 'app_store', at: toIso(now + 7 * DAY) },
    });
    now += 7 * DAY;
    await apple('1');
    expect(await entitlement(token)).toMatchObject({ active: true, plan: 'monthly' });
    await apple('1', { status: 5, revocationDate: now + MINUTE });
    now += DAY;
    expect((await entitlement(token)).active).toBe(false);
    expect((await claim(token, 'app_store', signed)).body.active).toBe(false);
  });

  it('keeps Pro in the grace period, and not in billing retry', async () => {
    const token = await installToken(stack);
    const renewal = { gracePeriodExpiresDate: now + 3 * DAY };
    const inGrace = await claim(
      token,
      'app_store',
      await apple('2', { status: 4, days: -1, renewal })
    );
    expect(inGrace.body).toMatchObject({ active: true, expiresAt: toIso(now + 3 * DAY) });
    const retrying = await claim(token, 'app_store', await apple('2', { status: 3, days: -1 }));
    expect(retrying.body.active).toBe(false);
  });

  it('refuses what is not a real purchase of ours', async () => {
    const token = await installToken(stack);
    const real = await apple('3');
    const claims = JSON.parse(Buffer.from(real.split('.')[1], 'base64url').toString());
    for (const signed of [
      'not a transaction',
      (await newSigningChain()).sign(claims),
      await apple('4', { bundleId: 'another.app' }),
      await apple('5', { productId: 'another.product' }),
      await apple('6', { environment: 'Sandbox' }),
      await apple('7', { environment: 'Xcode' }),
    ]) {
      expect((await claim(token, 'app_store', signed)).body.code).toBe('invalid_purchase');
    }
    expect((await entitlement(token)).active).toBe(false);
  });

  it("keeps a code's time behind the subscription, however late a renewal is seen", async () => {
    const token = await installToken(stack);
    const start = now;
    const renewal = { recentSubscriptionStartDate: start };
    await stack.call('POST', '/offers/redeem', { token, body: { code: 'TEST-TRIAL' } });
    const bought = await claim(token, 'app_store', await apple('8', { renewal }));
    expect(bought.body.expiresAt).toBe(toIso(start + 37 * DAY));
    now += 50 * DAY;
    await apple('8', { days: 10, renewal });
    expect((await entitlement(token)).expiresAt).toBe(toIso(start + 67 * DAY));
  });

  /** An account that subscribed 50 days ago, and has renewed since without calling. */
  async function renewedUnseen(id) {
    const renewal = { recentSubscriptionStartDate: now };
    const session = await signUp(stack);
    await claim(session.token, 'app_store', await apple(id, { renewal }));
    now += 50 * DAY;
    await apple(id, { days: 10, renewal });
    return session;
  }

  it("gives a borrowed phone's purchase to an account only when it is restored", async () => {
    const phone = await installToken(stack);
    const body = { store: 'app_store', token: await apple('90') };
    await claim(phone, body.store, body.token);
    const { token } = await signIn(stack, (await signUp(stack)).account.email, phone);
    const found = { token, body: { ...body, unasked: true } };
    expect((await stack.call('POST', '/billing/store-purchase', found)).body.active).toBe(false);
    expect((await claim(token, body.store, body.token)).body.active).toBe(true);
  });

  it('learns of a renewal before it signs a new phone in', async () => {
    const { account } = await renewedUnseen('10');
    const { entitlement } = await signIn(stack, account.email);
    expect(entitlement).toMatchObject({ active: true, expiresAt: toIso(now + 10 * DAY) });
  });

  it("learns of a renewal before it adds a code's time", async () => {
    const { token } = await renewedUnseen('11');
    await stack.call('POST', '/offers/redeem', { token, body: { code: 'TEST-TRIAL' } });
    expect((await entitlement(token)).expiresAt).toBe(toIso(now + 17 * DAY));
  });

  it('waits for a signed purchase that Apple does not list yet', async () => {
    const signed = await apple('12');
    standin.stores.appStore.forget('12');
    const { body } = await claim(await installToken(stack), 'app_store', signed);
    expect(body.code).toBe('store_unavailable');
  });
});

describe('Google Play', () => {
  it.each([
    ['ACTIVE', true],
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
  ])('in state %s, Pro is %s', async (state, active) => {
    const { body } = await claim(await installToken(stack), 'play', play({ state }));
    expect(body.active).toBe(active);
  });

  it('acknowledges a purchase, later if that fails at first', async () => {
    const [token, purchase] = [await installToken(stack), play()];
    standin.fail('play-acknowledge');
    expect((await claim(token, 'play', purchase)).body.active).toBe(true);
    expect(acknowledgement(purchase)).toMatch(/PENDING/);
    standin.recover();
    now += 5 * MINUTE;
    await entitlement(token);
    expect(acknowledgement(purchase)).toMatch(/_ACKNOWLEDGED/);
  });

  it('refuses an unknown, unpaid or test purchase', async () => {
    const token = await installToken(stack);
    const unpaid = play({ state: 'PENDING', lineItems: [{ productId: PRODUCT_IDS.annual }] });
    for (const purchase of ['unknown', '..', 'a/b', unpaid, play({ testPurchase: {} })]) {
      expect((await claim(token, 'play', purchase)).status).toBe(422);
    }
  });

  it('calls no purchase invalid when Google refuses our own key', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const PLAY_PRIVATE_KEY = privateKey.export({ type: 'pkcs8', format: 'pem' });
    const other = await startStack({ standin, clock, env: { ...env, PLAY_PRIVATE_KEY } });
    const { body } = await claim(await installToken(other), 'play', play(), other);
    await other.close();
    expect(body.code).toBe('store_unavailable');
  });

  it('drops the purchase that a new one replaces', async () => {
    const [token, first] = [await installToken(stack), play({ days: 300 })];
    await claim(token, 'play', first);
    const { body } = await claim(token, 'play', play({ linkedPurchaseToken: first }));
    expect(body.expiresAt).toBe(toIso(now + 30 * DAY));
  });

  it('carries a purchase to the account, and serves 20 installs at most', async () => {
    const purchase = play();
    const tokens = [];
    for (let count = 0; count < 22; count++, now++) {
      tokens.push(await installToken(stack));
      await claim(tokens[count], 'play', purchase);
      const body = { code: 'TEST-TRIAL' };
      if (count === 1) await stack.call('POST', '/offers/redeem', { token: tokens[1], body });
    }
    expect((await entitlement(tokens[0])).active).toBe(false);
    expect((await entitlement(tokens[1])).expiresAt).toBe(toIso(now - 1 + 7 * DAY));
    expect((await signUp(stack, tokens[2])).entitlement).toMatchObject({
      active: true,
      source: 'play',
    });
  });
});

it.each(['down', 'malformed', 'cut-short', 'error-in-200'])(
  'keeps the last answer while a store is %s, and calls no purchase invalid',
  async (fault) => {
    for (const [store, upstream, purchase] of [
      ['play', 'play', play()],
      ['app_store', 'app-store', await apple(fault)],
    ]) {
      const token = await installToken(stack);
      await claim(token, store, purchase);
      standin.fail(upstream, fault);
      now += 2 * DAY;
      expect((await entitlement(token)).active).toBe(true);
      expect((await claim(token, store, purchase)).body.code).toBe('store_unavailable');
    }
  }
);

it('takes test purchases only where the operator allows them', async () => {
  const review = await startStack({
    standin,
    clock,
    env: { ...env, STORE_TEST_PURCHASES: 'true' },
  });
  const sandbox = await apple('9', { environment: 'Sandbox' });
  const replies = [
    await claim(await installToken(review), 'app_store', sandbox, review),
    await claim(await installToken(review), 'play', play({ testPurchase: {} }), review),
  ];
  await review.close();
  expect(replies.map(({ body }) => body.active)).toEqual([true, true]);
});

it('asks the sandbox while production refuses an unreleased app, and ends nothing on its word', async () => {
  const review = await startStack({
    standin,
    clock,
    env: { ...env, STORE_TEST_PURCHASES: 'true' },
  });
  const [sandbox, live] = [await apple('19', { environment: 'Sandbox' }), await apple('20', {})];
  const buyer = await installToken(review);
  await claim(buyer, 'app_store', live, review);
  standin.stores.appStore.setReleased(false);
  const tester = await installToken(review);
  await claim(tester, 'app_store', sandbox, review);
  now += 40 * DAY;
  await apple('19', { environment: 'Sandbox' });
  const renewed = await review.call('GET', '/billing/entitlement', { token: tester });
  const again = await claim(buyer, 'app_store', live, review);
  standin.stores.appStore.setReleased(true);
  await review.close();
  expect([renewed.body.active, again.body.code]).toEqual([true, 'store_unavailable']);
});
