import { DAY, MINUTE } from '@preflight/core/time';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { addCodes, createCampaign, withdraw } from '../../src/billing/offers/campaigns';
import { exportCodes, reportUse } from '../../src/billing/offers/reports';
import { startStack } from '../support';
import { installToken, signIn, signUp } from '../support/callers';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)';
const ANDROID = 'Mozilla/5.0 (Linux; Android 15)';
const FINGERPRINT = Array(32).fill('AB').join(':');

let stack;
let now = Date.UTC(2027, 2, 1);

beforeAll(async () => {
  const env = {
    APP_STORE_APPLE_ID: '123',
    PRIVACY_URL: 'https://preflight.example/privacy/',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  };
  stack = await startStack({ mode: 'serve', cold: true, clock: () => now, env });
});
afterAll(() => stack.close());

/** Gives its codes. It has `spare` App Store codes, named after it. */
async function campaign(name, codes, spare = 0, terms = {}) {
  const { db } = stack.context;
  await createCampaign(db, { name, benefit: { unit: 'months', count: 3 }, codes, ...terms });
  const forIphones = Array.from({ length: spare }, (_, at) => ({ code: `APPLE${name}${at}` }));
  if (spare) await addCodes(db, name, { forIphones });
  return (await exportCodes(db, name).next()).value.map(({ code }) => code);
}

const report = (name) => reportUse(stack.context.db, name, now);
const install = () => installToken(stack);
const redeem = async (token, code, store = 'app_store') =>
  (await stack.call('POST', '/offers/redeem', { token, body: { code, store } })).body;

async function page(code, agent = ANDROID, method = 'GET') {
  const options = { method, headers: { 'user-agent': agent }, redirect: 'manual' };
  const reply = await fetch(`${stack.url}/r/${code}`, options);
  return { status: reply.status, headers: reply.headers, html: await reply.text() };
}

describe('an iPhone', () => {
  it('always gets the same App Store code, which uses the place once', async () => {
    const [first, second] = await campaign('same', { batch: 2 }, 3);
    const token = await install();
    const given = await redeem(token, first);
    expect(given).toMatchObject({
      outcome: 'store',
      via: 'link',
      code: expect.stringMatching(/^APPLESAME\d$/),
    });
    expect(await redeem(token, first)).toEqual(given);
    expect(await redeem(await install(), first)).toEqual(given);
    expect((await redeem(await install(), first, 'play')).message).toMatch(/exchanged/);
    expect((await redeem(token, second)).reason).toBe('already_redeemed');
    expect((await stack.call('GET', '/billing/entitlement', { token })).body).toEqual({
      active: false,
      newSubscriber: true,
    });

    expect((await redeem(await install(), second, 'play')).outcome).toBe('granted');
    expect((await redeem(await install(), second)).reason).toBe('used_up');
    expect(await report('same')).toMatchObject({ uses: 2, appStoreCodesLeft: 2 });
    await withdraw(stack.context.db, 'same', first);
    expect((await redeem(token, first)).reason).toBe('withdrawn');
  });

  it('is told when they have run out, and keeps its place until there are more', async () => {
    await campaign('short', { shared: 'SHORT' }, 5);
    const tokens = await Promise.all(Array.from({ length: 8 }, install));
    const replies = await Promise.all(tokens.map((token) => redeem(token, 'short')));
    expect(new Set(replies.flatMap(({ code }) => code ?? [])).size).toBe(5);
    expect(replies.filter(({ message }) => /run out/.test(message))).toHaveLength(3);
    expect((await page('SHORT', IPHONE)).html).toMatch('have run out');
    expect(await report('short')).toMatchObject({ uses: 5, appStoreCodesLeft: 0 });

    await addCodes(stack.context.db, 'short', { forIphones: [{ code: 'ONEMORE1' }] });
    const waiting = tokens[replies.findIndex(({ reason }) => reason)];
    expect((await redeem(waiting, 'short')).code).toBe('ONEMORE1');
  });

  it("takes no second place for a shared code by signing up, or on the account's Android", async () => {
    await campaign('club', { shared: 'CLUB' }, 3);
    const phone = await install();
    const given = await redeem(phone, 'club');
    const { account, token } = await signUp(stack, phone, false);
    expect(await redeem(token, 'club')).toEqual(given);
    await stack.call('POST', '/auth/move-pro', { token });
    const android = await signIn(stack, account.email);
    expect(android.entitlement.newSubscriber).toBe(true);
    expect((await redeem(android.token, 'club', 'play')).reason).toBe('already_redeemed');
    expect((await redeem(phone, 'club')).reason).toBe('already_redeemed');
    expect((await report('club')).uses).toBe(1);
  });
});

describe("a code's page", () => {
  it('gives the offer, the right store and the code, and spends nothing', async () => {
    const terms = { title: '<script>Sky & Co', endsAt: now + 10 * DAY, newSubscribersOnly: true };
    const [code] = await campaign('page', { labels: ['Ann Lee'] }, 1, terms);
    const { headers, html } = await page(`${code.toLowerCase()}🎉`);
    expect(html).toMatch(/3 months of Preflight Pro[^]*&#60;script&#62;Sky &#38; Co/);
    expect(html).toContain('For new subscribers. Redeem by 10 Mar 2027, 23:59Z.');
    expect(html).toContain(`<code>${code}</code>`);
    expect(html.match(/(?<=href=")(?!data:)[^"]+/g)).toEqual([
      'https://play.google.com/store/apps/details?id=app.preflight.briefing',
      `preflight://redeem?code=${code}`,
    ]);
    expect(html).not.toContain('Ann Lee');
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
    });
    expect((await page(code, 'Link preview')).html).toMatch(/app\/id123[^]*play\.google/);
    expect((await page(code, IPHONE)).html).not.toMatch(/APPLEPAGE|play\.google/);
    expect(await report('page')).toMatchObject({ uses: 0, appStoreCodesLeft: 1 });
  });

  it('hands an iPhone over at a tap, with the code that the app then gets too', async () => {
    const [code] = await campaign('tap', { batch: 1 }, 2);
    const taps = await Promise.all([1, 2].map(() => page(code, IPHONE, 'POST')));
    const given = await redeem(await install(), code);
    const link = `https://apps.apple.com/redeem?ctx=offercodes&id=123&code=${given.code}`;
    expect(taps.map(({ headers }) => headers.get('location'))).toEqual([link, link]);
    expect((await page(code, IPHONE)).html).toContain('Redeem in the App Store');
    expect((await page(code)).html).toContain('already been used');
    expect(await report('tap')).toMatchObject({ uses: 1, appStoreCodesLeft: 1 });
  });

  it('leaves a shared code to the app, so that taps cannot use up its App Store codes', async () => {
    await campaign('open', { shared: 'OPEN' }, 1);
    expect((await page('OPEN', IPHONE, 'POST')).html).toContain('apps.apple.com/app/id123');
    expect((await report('open')).uses).toBe(0);
  });

  it('counts wrong codes as guesses, and logs none', async () => {
    await campaign('guessed', { shared: 'GUESSED' });
    const logs = ['info', 'warn', 'error'].map((level) => vi.spyOn(stack.app.log, level));
    for (let guess = 0; guess < 100; guess++) expect((await page(`NO${guess}X`)).status).toBe(404);
    expect((await page('GUESSED')).status).toBe(429);
    expect((await redeem(await install(), 'GUESSED', 'play')).reason).toBe('too_many_tries');
    expect(logs.flatMap(({ mock }) => mock.calls)).toEqual([]);
    now += 15 * MINUTE;
    expect((await page('GUESSED')).status).toBe(200);
  });
});

it('spends nothing on a page that has no App Store id to hand over with', async () => {
  const bare = await startStack({ mode: 'serve', cold: true });
  onTestFinished(() => bare.close());
  const { db } = bare.context;
  const codes = { shared: 'ONCE', cap: 1 };
  await createCampaign(db, { name: 'bare', benefit: { unit: 'days', count: 7 }, codes });
  await addCodes(db, 'bare', { forIphones: [{ code: 'APPLE111' }] });
  const reply = await fetch(`${bare.url}/r/ONCE`, {
    method: 'POST',
    headers: { 'user-agent': IPHONE },
    redirect: 'manual',
  });
  expect(await reply.text()).toContain('search the App Store');
  expect(await reportUse(db, 'bare', now)).toMatchObject({ uses: 0, appStoreCodesLeft: 1 });
});

it('serves the two files that tie the links to the app', async () => {
  expect(await stack.get('/.well-known/apple-app-site-association')).toEqual({
    applinks: {
      details: [{ appIDs: ['ABCDE12345.app.preflight.briefing'], components: [{ '/': '/r/*' }] }],
    },
  });
  expect(await stack.get('/.well-known/assetlinks.json')).toMatchObject([
    { target: { package_name: 'app.preflight.briefing', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

it("leads from /privacy to the operator's policy, or says that there is none", async () => {
  const reply = await fetch(`${stack.url}/privacy`, { redirect: 'manual' });
  expect(reply.status).toBe(302);
  expect(reply.headers.get('location')).toBe('https://preflight.example/privacy/');

  const unset = await startStack({ cold: true });
  const missing = await fetch(`${unset.url}/privacy`);
  expect([missing.status, await missing.text()]).toEqual([
    404,
    expect.stringMatching(/no privacy/),
  ]);
  await unset.close();
});
