import { DAY, MINUTE, toIso } from '@preflight/core/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { requirePro } from '../../src/billing';
import { createCampaign, withdraw } from '../../src/billing/offers/campaigns';
import { exportCodes, reportUse } from '../../src/billing/offers/reports';
import { startStack } from '../support';
import { installToken, PASSWORD, signIn, signUp } from '../support/callers';

let stack;
let now = Date.UTC(2027, 2, 1);
const month = { unit: 'months', count: 1 };
const tenDays = { unit: 'days', count: 10 };

beforeAll(async () => {
  stack = await startStack({ clock: () => now, env: { TRUSTED_PROXIES: '127.0.0.1' } });
});
afterAll(() => stack.close());
beforeEach(() => void (now += DAY));

const install = () => installToken(stack);
const redeem = async (token, code, { headers = {}, ...rest } = {}) =>
  (await stack.call('POST', '/offers/redeem', { token, headers, body: { code, ...rest } })).body;
const entitlement = async (token) =>
  (await stack.call('GET', '/billing/entitlement', { token })).body;
const movePro = async (token) => (await stack.call('POST', '/auth/move-pro', { token })).body;
const guard = (token) =>
  requirePro(stack.context, { headers: { authorization: `Bearer ${token}` } });
const shared = (name, terms = {}) =>
  createCampaign(stack.context.db, { name, benefit: tenDays, codes: { shared: name }, ...terms });

describe('a good code', () => {
  it('opens the Pro guard until the moment it lapses', async () => {
    const token = await install();
    await expect(guard(token)).rejects.toMatchObject({ statusCode: 402 });
    await expect(guard('made-up')).rejects.toMatchObject({ statusCode: 401 });
    expect(await redeem(token, ' test\u2013trial ')).toMatchObject({
      outcome: 'granted',
      message: 'You have been given 7 days of Pro.',
      entitlement: { active: true, plan: 'trial', expiresAt: toIso(now + 7 * DAY) },
    });
    now += 7 * DAY - 1;
    await expect(guard(token)).resolves.toMatchObject({ accountId: null });
    now += 1;
    await expect(guard(token)).rejects.toMatchObject({ code: 'pro_required' });
    expect(await redeem(token, 'TEST-TRIAL')).toMatchObject({ reason: 'already_redeemed' });
  });

  it('gives its owner the same grant again, even once withdrawn', async () => {
    await shared('AGAIN');
    const token = await install();
    const first = await redeem(token, 'again');
    now += DAY;
    await withdraw(stack.context.db, 'again');
    expect(await redeem(token, 'again')).toMatchObject({
      repeated: true,
      grant: first.grant,
      entitlement: { expiresAt: first.entitlement.expiresAt },
    });
  });

  it('adds a second code after the first, when both arrive at once', async () => {
    await shared('SECOND');
    const token = await install();
    const codes = ['TEST-TRIAL', 'SECOND', 'TEST-TRIAL', 'SECOND'];
    await Promise.all(codes.map((code) => redeem(token, code)));
    expect((await entitlement(token)).expiresAt).toBe(toIso(now + 17 * DAY));
  });

  it('is one to a person within a batch, and the second stays unspent', async () => {
    const { db } = stack.context;
    await createCampaign(db, { name: 'class', benefit: month, codes: { batch: 2 } });
    const { value: codes } = await exportCodes(db, 'class').next();
    const token = await install();
    expect(await redeem(token, codes[0].code)).toMatchObject({ outcome: 'granted' });
    expect(await redeem(token, codes[1].code)).toMatchObject({ reason: 'already_redeemed' });
    expect(await redeem(await install(), codes[0].code)).toMatchObject({ reason: 'used_up' });
    expect(await redeem(await install(), codes[1].link)).toMatchObject({ outcome: 'granted' });
  });

  it('works from its start to just before its end', async () => {
    await shared('WINDOW', { startsAt: now + 1, endsAt: now + 2 });
    const outcomes = [];
    for (let step = 0; step < 3; step++, now++) {
      const { reason, outcome } = await redeem(await install(), 'WINDOW');
      outcomes.push(reason ?? outcome);
    }
    expect(outcomes).toEqual(['not_started', 'granted', 'expired']);
  });
});

describe('a refusal', () => {
  it.each([
    ['NO-SUCH-CODE', 'unknown', /don't recognize/],
    ['', 'unknown', /Enter your offer code/],
    ["'; drop table owners\0", 'unknown', /don't recognize/],
    ['\0', 'unknown', /letters and digits/],
    ['Use TEST-TRIAL or TEST-ANNUAL', 'unknown', /more than one code/],
    ['TEST-FUTURE', 'not_started', /from 1 Jan 2100/],
    ['TEST-EXPIRED', 'expired', /expired at 31 Dec 2019 23:59Z/],
    ['TEST-WITHDRAWN', 'withdrawn', /withdrawn/],
  ])('of %j is %s, and Pro stays off', async (code, reason, message) => {
    const token = await install();
    const refused = { outcome: 'refused', reason, message: expect.stringMatching(message) };
    expect(await redeem(token, code)).toEqual(refused);
    expect(await entitlement(token)).toEqual({ active: false, newSubscriber: true });
  });

  it('keeps an offer for new subscribers from a past one', async () => {
    const token = await install();
    await redeem(token, 'TEST-TRIAL');
    now += 30 * DAY;
    expect(await redeem(token, 'TEST-NEW')).toMatchObject({ reason: 'not_eligible' });
    expect(await redeem(await install(), 'TEST-NEW')).toMatchObject({ outcome: 'granted' });
  });

  it('stops an install after ten, however fast they come, for 15 minutes', async () => {
    const token = await install();
    await redeem(token, 'TEST-TRIAL');
    const replies = await Promise.all(
      Array.from({ length: 30 }, (_, n) => redeem(token, `GUESS${n}`))
    );
    expect(replies.filter(({ reason }) => reason === 'unknown')).toHaveLength(10);
    expect((await redeem(token, 'TEST-ANNUAL')).message).toMatch(/Too many.*15 min/);
    expect(await redeem(token, 'TEST-TRIAL')).toMatchObject({ repeated: true });
    now += 15 * MINUTE;
    expect(await redeem(token, 'TEST-ANNUAL')).toMatchObject({ outcome: 'granted' });
  });

  it('stops a network that guesses from many installs, and no other', async () => {
    const from = (address) => ({ headers: { 'x-forwarded-for': address } });
    for (let host = 1; host <= 10; host++) {
      const token = await install();
      for (let guess = 0; guess < 10; guess++)
        await redeem(token, `X${host}X${guess}`, from(`2001:db8::${host}`));
    }
    const token = await install();
    expect((await redeem(token, 'TEST-TRIAL', from('2001:db8::ff'))).reason).toBe('too_many_tries');
    expect((await redeem(token, 'TEST-TRIAL', from('192.0.2.1'))).outcome).toBe('granted');
  });
});

describe('a classroom behind one address', () => {
  const school = { headers: { 'x-forwarded-for': '192.0.2.7' } };

  it('is not locked out by one misprint, tried twice by each of 50', async () => {
    const tokens = await Promise.all(Array.from({ length: 50 }, install));
    const all = (code) => Promise.all(tokens.map((token) => redeem(token, code, school)));
    await all('TEST-TRAIL');
    await all('test trail');
    expect(new Set((await all('TEST-TRIAL')).map(({ outcome }) => outcome))).toEqual(
      new Set(['granted'])
    );
  });

  it('is not locked out by the other words in the messages that its codes came in', async () => {
    const { db } = stack.context;
    await createCampaign(db, { name: 'messages', benefit: tenDays, codes: { batch: 40 } });
    const { value: codes } = await exportCodes(db, 'messages').next();
    for (const [at, { code }] of codes.entries()) {
      const text = `Hi N${at}1AB, N${at}2AB and N${at}3AB: here you go ${code}`;
      expect((await redeem(await install(), text, school)).outcome).toBe('granted');
    }
  });

  it('gets no more guesses by pasting several at once, or beside a real code', async () => {
    const token = await install();
    const reasons = [];
    for (let round = 0; round < 4; round++) {
      const guesses = [1, 2, 3].map((number) => `GUESS-${round}${number}`);
      reasons.push((await redeem(token, `${guesses.join(', ')}, TEST-TRIAL`, school)).reason);
    }
    expect(reasons).toEqual([undefined, undefined, undefined, undefined]);
    expect((await redeem(token, 'TEST-ANNUAL', school)).reason).toBe('too_many_tries');
  });
});

it.each([
  'Get 30 days of Preflight Pro with TEST-TRIAL',
  'Promo test trial',
  'Hi N123AB, here you go: TEST-TRIAL (for KBJC-based pilots)',
  'TEST-TRIAL,preflight://redeem?code=TEST-TRIAL,0,1,false,Ann Lee,',
])('finds the code in %j', async (text) => {
  expect(await redeem(await install(), text)).toMatchObject({
    outcome: 'granted',
    code: 'TEST-TRIAL',
  });
});

it("counts a month by the pilot's calendar", async () => {
  now = Date.parse('2028-03-30T20:00-06:00');
  const { grant } = await redeem(await install(), 'TEST-MONTHLY', { timeZone: 'America/Denver' });
  expect(grant.endsAt).toBe(toIso(Date.parse('2028-04-30T20:00-06:00')));
});

describe('a release build', () => {
  it('takes no test code, and on iPhone none of our own', async () => {
    await shared('OURS');
    const token = await install();
    expect((await redeem(token, 'TEST-ANNUAL', { store: 'play' })).reason).toBe('unknown');
    expect((await redeem(token, 'OURS', { store: 'app_store' })).reason).toBe('wrong_store');
    expect((await redeem(token, 'OURS', { store: 'play' })).outcome).toBe('granted');
  });

  it("checks a store's code before handing it over, and grants nothing", async () => {
    await shared('APPLE', { store: 'app_store' });
    await shared('APPLEOLD', { store: 'app_store', endsAt: now });
    await shared('VANITY', { store: 'play' });
    await shared('onetime', { store: 'play', codes: { listed: [{ code: 'ONETIME1' }] } });
    const token = await install();
    const on = (store, code) => redeem(token, code, { store });
    expect(await on('app_store', 'apple')).toMatchObject({ outcome: 'store', via: 'link' });
    expect(await on('play', 'onetime1')).toMatchObject({ outcome: 'store', via: 'link' });
    expect((await on('play', '0net1me-l')).code).toBe('ONETIME1');
    expect(await on('play', 'vanity')).toMatchObject({ outcome: 'store', via: 'purchase_sheet' });
    expect(await on('app_store', 'appleold')).toMatchObject({ reason: 'expired' });
    expect(await on('play', 'apple')).toMatchObject({ reason: 'wrong_store' });
    expect((await entitlement(token)).active).toBe(false);
  });
});

describe('signing in', () => {
  it("adds the install's time to the account's when asked, and the install cannot redeem again", async () => {
    await shared('CARRY');
    const { account, token: signedIn } = await signUp(stack);
    await redeem(signedIn, 'TEST-TRIAL');
    const phone = await install();
    await redeem(phone, 'CARRY');
    const second = await signIn(stack, account.email, phone, true);
    expect(second.entitlement.expiresAt).toBe(toIso(now + 17 * DAY));
    expect(await redeem(second.token, 'CARRY')).toMatchObject({ repeated: true });
    expect(await entitlement(phone)).toEqual({ active: false, newSubscriber: false });
    expect(await redeem(phone, 'CARRY')).toMatchObject({ reason: 'already_redeemed' });
  });

  it('moves nothing unasked, and says what there is to move', async () => {
    const phone = await install();
    const { entitlement: own } = await redeem(phone, 'TEST-TRIAL');
    const friend = await signIn(stack, (await signUp(stack)).account.email, phone);
    expect(friend.entitlement).toEqual({
      active: false,
      newSubscriber: true,
      ifSignedOut: own,
      onInstall: { expiresAt: own.expiresAt, movable: 'all' },
    });
    expect(await entitlement(phone)).toEqual(own);
    expect((await movePro(friend.token)).expiresAt).toBe(own.expiresAt);
    expect((await entitlement(phone)).active).toBe(false);
  });

  it('leaves on the install an offer that the account has had, or is not new enough for', async () => {
    await shared('EXTRA');
    const { account, token } = await signUp(stack);
    await redeem(token, 'TEST-TRIAL');
    await shared('WELCOME', { newSubscribersOnly: true });
    const phone = await install();
    for (const code of ['WELCOME', 'EXTRA', 'TEST-TRIAL']) await redeem(phone, code);
    now += 2 * DAY;
    const session = await signIn(stack, account.email, phone);
    expect(session.entitlement.onInstall.movable).toBe('part');
    expect(await movePro(session.token)).toMatchObject({
      expiresAt: toIso(now + (5 + 10) * DAY),
      onInstall: { expiresAt: toIso(now + (8 + 7) * DAY), movable: 'none' },
    });
  });

  it('gives each student on a shared tablet their own code, signed in or not yet', async () => {
    const { db } = stack.context;
    await createCampaign(db, { name: 'tablet', benefit: tenDays, codes: { batch: 3 } });
    const { value: codes } = await exportCodes(db, 'tablet').next();
    const tablet = await install();
    for (const { code } of codes.slice(0, 2)) {
      expect((await redeem(tablet, code)).outcome).toBe('granted');
      expect((await signUp(stack, tablet)).entitlement.expiresAt).toBe(toIso(now + 10 * DAY));
    }
    const { token } = await signUp(stack, tablet);
    expect((await redeem(token, codes[2].code)).outcome).toBe('granted');
    expect((await redeem(token, 'TEST-NEW')).reason).toBe('not_eligible');
    expect((await redeem((await signUp(stack, tablet)).token, 'TEST-NEW')).outcome).toBe('granted');
  });

  it('gives a shared code to each student on a tablet, but not to a new account once it has run out', async () => {
    await shared('ENCORE');
    const [tablet, classmate] = [await install(), await signUp(stack)];
    const asNewAccount = async () => redeem((await signUp(stack, tablet)).token, 'ENCORE');
    expect((await asNewAccount()).outcome).toBe('granted');
    expect((await redeem(tablet, 'ENCORE')).reason).toBe('already_redeemed');
    expect((await asNewAccount()).outcome).toBe('granted');
    now += 10 * DAY;
    expect((await asNewAccount()).reason).toBe('already_redeemed');
    const { token } = await signIn(stack, classmate.account.email, tablet);
    expect((await redeem(token, 'ENCORE')).outcome).toBe('granted');
  });

  it("gives a new account nothing of the tablet's, and then its own code", async () => {
    const { db } = stack.context;
    await createCampaign(db, { name: 'pupils', benefit: tenDays, codes: { batch: 2 } });
    const { value: codes } = await exportCodes(db, 'pupils').next();
    const tablet = await install();
    await redeem(tablet, codes[0].code);
    const body = { email: 'second@example.com', password: PASSWORD };
    const { body: student } = await stack.call('POST', '/auth/sign-up', { token: tablet, body });
    expect(student.entitlement).toMatchObject({ active: false, onInstall: { movable: 'all' } });
    expect((await redeem(student.token, codes[1].code, { undecided: true })).repeated).toBe(false);
    expect((await entitlement(tablet)).expiresAt).toBe(toIso(now + 10 * DAY));
  });

  it("does not count the install's code again until the pilot says that it is another's", async () => {
    await shared('TWICE');
    const phone = await install();
    await redeem(phone, 'TWICE');
    const { token } = await signUp(stack, phone, false);
    expect((await redeem(token, 'TWICE', { undecided: true })).message).toMatch(/move it/);
    expect((await reportUse(stack.context.db, 'twice', now)).uses).toBe(1);
    expect((await redeem(token, 'TWICE')).outcome).toBe('granted');
  });

  it('gathers no second grant of a campaign from deleted accounts, and keeps the rest', async () => {
    await shared('GATHER');
    await shared('FRESH', { newSubscribersOnly: true });
    const tablet = await install();
    await redeem(tablet, 'GATHER');
    const { token } = await signUp(stack, tablet, false);
    for (const code of ['FRESH', 'GATHER']) await redeem(token, code);
    await stack.call('POST', '/auth/delete-account', { token, body: { password: PASSWORD } });
    expect((await entitlement(tablet)).expiresAt).toBe(toIso(now + 20 * DAY));
    expect((await reportUse(stack.context.db, 'gather', now)).days).toMatchObject([{ uses: 2 }]);
  });

  it("does not spend one owner's code for another", async () => {
    const phone = await install();
    const { account, token } = await signUp(stack, phone);
    expect((await redeem(phone, 'TEST-TRIAL', { userId: account.id })).code).toBe('other_account');
    expect((await redeem(token, 'TEST-TRIAL', { userId: null })).code).toBe('other_account');
  });
});

it('sells the trial once, then monthly and annual time, in local billing', async () => {
  const token = await install();
  const buy = (planId) =>
    stack.call('POST', '/billing/local-purchase', { token, body: { planId } });
  expect((await buy('trial')).body).toMatchObject({ active: true, plan: 'trial', source: 'local' });
  expect((await buy('trial')).status).toBe(409);
  expect((await buy('monthly')).body.plan).toBe('monthly');
  const { expiresAt } = (await buy('annual')).body;
  expect(Date.parse(expiresAt) - now).toBeGreaterThanOrEqual(400 * DAY);
});
