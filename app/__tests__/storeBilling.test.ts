// The release build's billing, with react-native-iap mocked and the backend's replies scripted.

const MONTHLY = 'app.preflight.briefing.pro.monthly';
const ANNUAL = 'app.preflight.briefing.pro.annual';
const FREE = { active: false, newSubscriber: true };
const bought = { id: '1', productId: MONTHLY, purchaseState: 'purchased', purchaseToken: 'proof' };

jest.mock('react-native-iap', () => {
  const listen = (listeners) => (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  const [updates, errors] = [new Set(), new Set()];
  return {
    ErrorCode: jest.requireActual('../../node_modules/react-native-iap/src/types').ErrorCode,
    emitPurchase: (purchase) => [...updates].forEach((listener) => listener(purchase)),
    emitError: (code) => [...errors].forEach((listener) => listener({ code })),
    purchaseUpdatedListener: listen(updates),
    purchaseErrorListener: listen(errors),
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(),
    isEligibleForIntroOfferIOS: jest.fn(async () => true),
    requestPurchase: jest.fn(async () => null),
    getAvailablePurchases: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => undefined),
    restorePurchases: jest.fn(async () => undefined),
    deepLinkToSubscriptions: jest.fn(async () => undefined),
    openRedeemOfferCode: jest.fn(async () => null),
  };
});
jest.mock('axios', () => ({ request: jest.fn(), isAxiosError: (error) => 'response' in error }));

const appleProduct = (id, displayPrice) => ({
  id,
  displayPrice,
  platform: 'ios',
  subscriptionGroupIdIOS: 'pro',
  subscriptionOffers: [
    { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 1 } },
  ],
});
const phase = (formattedPrice, priceAmountMicros, billingPeriod) => ({
  formattedPrice,
  priceAmountMicros,
  billingPeriod,
  billingCycleCount: 1,
});
const playOffer = (offerTokenAndroid, ...pricingPhaseList) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});
const PRODUCTS = {
  ios: [appleProduct(MONTHLY, '9,99 €'), appleProduct(ANNUAL, '79,99 €')],
  android: [
    {
      id: MONTHLY,
      platform: 'android',
      subscriptionOffers: [
        playOffer('base', phase('£8.99', '8990000', 'P1M')),
        playOffer('trial', phase('Free', '0', 'P2W'), phase('£8.99', '8990000', 'P1M')),
      ],
    },
    {
      id: ANNUAL,
      platform: 'android',
      subscriptionOffers: [playOffer('year', phase('£69.99', '69990000', 'P1Y'))],
    },
  ],
};

/** A fresh release build on one platform. `backend.refusal` makes it refuse every purchase. */
function launch(os, settings = {}) {
  jest.resetModules();
  jest.doMock('../src/platform/buildSettings', () => ({
    isReleaseBuild: true,
    buildSettings: { BACKEND_URL: 'https://127.0.0.1:1', ...settings },
  }));
  const { Platform, Linking } = require('react-native');
  Platform.OS = os;
  Linking.openURL = jest.fn(async () => undefined);
  const iap = require('react-native-iap');
  iap.fetchProducts.mockResolvedValue(PRODUCTS[os]);

  const backend = { entitlement: FREE, calls: [] };
  require('axios').request.mockImplementation(async ({ url, data, headers }) => {
    backend.calls.push({ url, data, bearer: headers.Authorization });
    if (url === '/billing/store-purchase') {
      if (backend.refusal) throw { response: { status: 503, data: backend.refusal } };
      const expiresAt = '2100-01-01T00:00:00.000Z';
      backend.entitlement = { active: true, source: data.store, expiresAt, newSubscriber: false };
    }
    const replies = { '/auth/anonymous': { token: 'install' }, '/offers/redeem': backend.answer };
    return { headers: {}, data: replies[url] ?? backend.entitlement };
  });
  return { iap, backend, Linking, billing: require('../src/platform/billing').billingService() };
}

const UNAVAILABLE = { code: 'store_unavailable', message: 'Not just now.' };

it("shows Apple's prices, and its trial only to a buyer who would get it", async () => {
  const { billing, iap } = launch('ios');
  const trial = { unit: 'days', count: 7 };
  expect(await billing.getPlans()).toEqual([
    { id: 'annual', price: '79,99 €', trial },
    { id: 'monthly', price: '9,99 €', trial },
  ]);
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(false);
  expect((await billing.getPlans())[0]).toEqual({ id: 'annual', price: '79,99 €' });
});

it("shows Play's prices, and buys the offer that it showed", async () => {
  const { billing, iap } = launch('android');
  expect(await billing.getPlans()).toEqual([
    { id: 'annual', price: '£69.99', amount: 69.99 },
    { id: 'monthly', price: '£8.99', amount: 8.99, trial: { unit: 'days', count: 14 } },
  ]);
  iap.requestPurchase.mockImplementation(async () => iap.emitPurchase(bought));
  expect((await billing.purchase('monthly')).outcome).toBe('purchased');
  expect(iap.requestPurchase.mock.calls[0][0].request.google.subscriptionOffers).toEqual([
    { sku: MONTHLY, offerToken: 'trial' },
  ]);
});

it('calls no charged purchase a failure, and finishes it once the backend has it', async () => {
  const { billing, iap, backend } = launch('ios');
  iap.requestPurchase.mockImplementation(async () => iap.emitPurchase(bought));
  backend.refusal = UNAVAILABLE;
  expect(await billing.purchase('monthly')).toEqual({ outcome: 'waiting' });
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  backend.refusal = undefined;
  iap.getAvailablePurchases.mockResolvedValue([bought]);
  expect((await billing.entitlement()).active).toBe(true);
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: bought });
  expect(backend.calls).toContainEqual({
    url: '/billing/store-purchase',
    data: { store: 'app_store', token: 'proof', unasked: true },
    bearer: 'Bearer install',
  });
});

it.each([
  ['user-cancelled', [], 'cancelled'],
  ['deferred-payment', [], 'waiting'],
  ['pending', [{ ...bought, purchaseState: 'pending' }], 'waiting'],
  ['already-owned', [bought], 'purchased'],
  ['billing-unavailable', [], expect.stringContaining('could not be done through Google Play')],
])('takes the store error %s', async (code, held, expected) => {
  const { billing, iap } = launch('android');
  iap.getAvailablePurchases.mockResolvedValue(held).mockResolvedValueOnce([]);
  iap.requestPurchase.mockImplementation(async () => iap.emitError(code));
  const result = await billing.purchase('monthly').catch((error) => ({ outcome: error.message }));
  expect(result.outcome).toEqual(expected);
});

it('sells a Play subscriber no second plan, and opens the one they have', async () => {
  const { billing, iap } = launch('android');
  iap.getAvailablePurchases.mockResolvedValue([{ ...bought, productId: ANNUAL }]);
  expect((await billing.purchase('monthly')).outcome).toBe('purchased');
  await expect(billing.storefront.continueWithCode('FLY', 'purchase_sheet')).rejects.toThrow(
    'already subscribe'
  );
  expect(iap.requestPurchase).not.toHaveBeenCalled();
  await billing.storefront.manageSubscription();
  expect(iap.deepLinkToSubscriptions.mock.calls[0][0].skuAndroid).toBe(ANNUAL);
});

it.each([
  [false, 1],
  [true, 0],
])('acknowledges on Play unless that is done (%s)', async (isAcknowledgedAndroid, times) => {
  const { billing, iap } = launch('android');
  iap.getAvailablePurchases.mockResolvedValue([{ ...bought, isAcknowledgedAndroid }]);
  await billing.entitlement();
  expect(iap.finishTransaction).toHaveBeenCalledTimes(times);
});

it('never overstates what the annual plan saves', () => {
  const { annualSaving } = require('../src/components/billing/wording');
  const saving = (year) =>
    annualSaving([
      { id: 'annual', amount: year },
      { id: 'monthly', amount: 8.99 },
    ]);
  expect([saving(70.5), saving(120), saving(undefined)]).toEqual([34, 0, 0]);
});

it('finds the purchase when the store never reports it', async () => {
  const { billing, iap } = launch('ios');
  jest.useFakeTimers();
  iap.getAvailablePurchases.mockResolvedValue([bought]);
  const purchase = billing.purchase('monthly');
  await jest.advanceTimersByTimeAsync(120_000);
  jest.useRealTimers();
  expect((await purchase).outcome).toBe('purchased');
});

it('notices a code redeemed outside the app, as an event or on restore', async () => {
  const { billing, iap, backend } = launch('android');
  await new Promise((resolve) => {
    billing.storefront.onPurchase(resolve);
    iap.emitPurchase(bought);
  });
  expect(backend.entitlement.active).toBe(true);

  backend.entitlement = FREE;
  iap.getAvailablePurchases.mockResolvedValue([bought]);
  expect((await billing.restore()).active).toBe(true);
  backend.refusal = UNAVAILABLE;
  await expect(billing.restore()).rejects.toThrow('Not just now.');
});

it("keeps the backend's answer while the store is out, and connects again", async () => {
  const { billing, iap } = launch('android');
  iap.initConnection.mockRejectedValueOnce(new Error('init-connection'));
  expect(await billing.entitlement()).toEqual(FREE);
  expect(await billing.getPlans()).toHaveLength(2);
});

it("uses Apple's own sheet when the build has no app id for a link", async () => {
  const { billing, iap } = launch('ios');
  await billing.storefront.continueWithCode('FLY2027', 'link');
  expect(iap.openRedeemOfferCode).toHaveBeenCalled();
});

it("signs out without ending the install's session, once the account's has gone", async () => {
  const { billing, backend } = launch('android');
  await billing.entitlement();
  const { store } = await require('../src/store').openStore();
  await store.dispatch(require('../src/store/account/actions').signOut());
  expect(backend.calls.map(({ url }) => url)).not.toContain('/auth/sign-out');
});

describe('the code field in a release build', () => {
  // On a first run, compiling the components would otherwise fall to one test.
  jest.isolateModules(() => require('../src/components/billing/RedeemCode'));

  async function redeem(os, answer) {
    const launched = launch(os, { APP_STORE_APPLE_ID: '42' });
    launched.backend.answer = answer;
    const { createElement } = require('react');
    const { render, fireEvent, act } = require('@testing-library/react-native/pure');
    const { NavigationContext } = require('@react-navigation/native');
    const { Provider } = require('react-redux');
    const { ThemeHost } = require('../src/components/shell/ThemeHost');
    const { RedeemCode } = require('../src/components/billing/RedeemCode');
    const { store } = await require('../src/store').openStore();
    const value = { isFocused: () => true, addListener: () => () => {} };
    const field = createElement(NavigationContext, { value }, createElement(RedeemCode));
    const view = render(createElement(Provider, { store }, createElement(ThemeHost, {}, field)));
    const press = (name) => act(async () => fireEvent.press(view.getByRole('button', { name })));
    fireEvent.changeText(view.getByLabelText('Offer code'), 'fly-2027');
    await press('Redeem');
    const { refreshEntitlement } = require('../src/store/billing/actions');
    const refresh = () => act(() => store.dispatch(refreshEntitlement()));
    return { ...launched, press, refresh, store, view };
  }

  function spoken() {
    const { announceForAccessibility: say, announceForAccessibilityWithOptions: queue } =
      require('react-native').AccessibilityInfo;
    return [...say.mock.calls, ...queue.mock.calls].map(([text]) => text);
  }

  it('hands a registered code to the App Store, says so aloud, and shows the Pro that follows', async () => {
    const answer = {
      outcome: 'store',
      via: 'link',
      code: 'FLY2O27',
      message: 'Finish in the App Store.',
    };
    const { backend, Linking, store, refresh, view } = await redeem('ios', answer);
    expect(backend.calls.at(-1).data).toEqual({
      code: 'FLY2027',
      store: 'app_store',
      userId: null,
      timeZone: expect.any(String),
    });
    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://apps.apple.com/redeem?ctx=offercodes&id=42&code=FLY2O27'
    );
    expect(spoken()).toEqual([expect.stringContaining('Finish in the App Store.')]);
    expect(store.getState().billing).toMatchObject({ entitlement: null, pending: [] });

    require('react-native-iap').getAvailablePurchases.mockResolvedValue([bought]);
    await refresh();
    expect(view.getByText('Pro is on')).toBeTruthy();
    expect(view.queryByText('Continue in the store')).toBeNull();
    expect(view.getByLabelText('Offer code').props.value).toBe('');
  });

  it("lets an iPhone try the App Store's twin of one of our codes", async () => {
    const answer = { outcome: 'refused', reason: 'wrong_store', message: 'Not on iPhone.' };
    const { Linking, press } = await redeem('ios', answer);
    expect(spoken()).toEqual([expect.stringContaining('Not on iPhone.')]);
    await press('Try it in the App Store');
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/code=FLY2027$/));
  });

  it('offers both of Play’s ways for a code that the backend does not know', async () => {
    const answer = { outcome: 'refused', reason: 'unknown', message: 'Not ours.' };
    const { Linking, iap, press } = await redeem('android', answer);
    expect(Linking.openURL).not.toHaveBeenCalled();
    await press('Try it in Google Play');
    expect(Linking.openURL).toHaveBeenCalledWith('https://play.google.com/redeem?code=FLY2027');
    iap.requestPurchase.mockImplementation(async () => iap.emitError('user-cancelled'));
    await press('Open Play checkout');
    expect(iap.requestPurchase).toHaveBeenCalled();
  });
});
