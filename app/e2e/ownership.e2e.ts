import { createCampaign } from '../../server/src/billing/offers/campaigns';
import { exportCodes } from '../../server/src/billing/offers/reports';
import { installToken, PASSWORD, proToken, signUp } from '../../server/test/support/callers';
import { historyOf } from '../../server/test/support/history';
import { expect, test } from './support';
import { deleteAccount, fill, saveAndList, signInAs, signOut, signUpAs } from './support/accounts';
import { proAccount, redeem } from './support/billing';

const rows = (phone) => phone.id('saved-briefing');
const savedIn = async (stack, session) => (await historyOf(stack, session).changes()).body.saved;
const entitlementOf = async (stack, { token }) =>
  (await stack.call('GET', '/billing/entitlement', { token })).body;

async function enterCode(phone, code) {
  await phone.openFromMore('Subscription');
  await redeem(phone, code);
}

test('a borrowed phone keeps its Pro and briefings, until its owner moves them', async ({
  stack,
  install,
}) => {
  const [friend, owner] = [await signUp(stack, await proToken(stack)), await signUp(stack)];
  const phone = await install();
  await phone.open();
  await saveAndList(phone);
  await enterCode(phone, 'TEST-MONTHLY');
  await expect(phone.id('code-granted')).toBeVisible();

  await signInAs(phone, friend.account.email);
  await expect(phone.id('move-question')).toContainText(/1 saved briefing.*cannot be added/);
  await phone.button('Leave on this phone').click();
  await phone.openFromMore('History');
  await expect(phone.text(/1 briefing is in no account/)).toBeVisible();
  await phone.setOffline(true);
  await signOut(phone);
  await expect(phone.id('tab-lock')).toBeHidden();
  await phone.setOffline(false);
  expect(await savedIn(stack, friend)).toEqual([]);
  expect((await entitlementOf(stack, friend)).expiresAt).toBe(friend.entitlement.expiresAt);

  await signInAs(phone, owner.account.email);
  await expect(phone.id('move-question')).toContainText(/Pro until.*1 saved briefing/);
  await expect(phone.id('tab-lock')).toBeVisible();
  await enterCode(phone, 'TEST-MONTHLY');
  await expect(phone.id('code-refused')).toContainText('This phone has Pro from this code');
  await expect(phone.id('pro-status')).toContainText('This phone has Pro until');
  await expect(phone.button('Start free trial')).toBeHidden();
  await phone.button('Move to my account').click();
  await expect(phone.id('move-question')).toBeHidden();
  await expect.poll(() => savedIn(stack, owner)).toHaveLength(1);
});

test('on a shared tablet, each student gets their own code, and a pending one waits for its owner', async ({
  stack,
  install,
}) => {
  const { db } = stack.context;
  const benefit = { unit: 'days', count: 10 };
  await createCampaign(db, { name: 'school', benefit, codes: { labels: ['Ann', 'Bo'] } });
  const { value: codes } = await exportCodes(db, 'school').next();
  const [ann, bo] = [await signUp(stack), await signUp(stack)];
  const tablet = await install();
  await tablet.open();

  await signInAs(tablet, ann.account.email);
  await tablet.setOffline(true);
  await enterCode(tablet, `Here you go ${codes[0].code}`);
  await expect(tablet.id('code-pending')).toContainText(codes[0].code);
  await signOut(tablet);
  await tablet.setOffline(false);
  await tablet.restart();

  await signInAs(tablet, bo.account.email);
  await tablet.openFromMore('Subscription');
  await expect(tablet.text(/1 more code on this phone waits/)).toBeVisible();
  await expect(tablet.field('Offer code')).toHaveValue('');
  await redeem(tablet, codes[1].code);
  await expect(tablet.id('code-granted')).toContainText('10 days');
  await signOut(tablet);
  expect((await entitlementOf(stack, ann)).active).toBe(false);

  await signInAs(tablet, ann.account.email);
  await expect(tablet.id('toast')).toContainText(`${codes[0].code}: You have been given 10 days`);
  for (const student of [ann, bo]) expect((await entitlementOf(stack, student)).active).toBe(true);
});

test('a phone that was signed out elsewhere deletes nothing', async ({ stack, install }) => {
  const [first, second] = [
    await signUp(stack, await proToken(stack)),
    await signUp(stack, await proToken(stack)),
  ];
  const phone = await install();
  await phone.open();
  await signInAs(phone, first.account.email);
  await phone.tab('Brief').click();
  await saveAndList(phone);
  await expect.poll(() => savedIn(stack, first)).toHaveLength(1);
  const body = { ...first.account, recoveryCode: first.recoveryCode, password: PASSWORD };
  await phone.openFromMore(/^Account/);
  await phone.button('Delete account').click();
  await stack.call('POST', '/auth/recover', { body });
  await fill(phone, { Password: 'anything' }, 'Delete for good');
  await expect(phone.id('toast')).toContainText('Nothing was deleted');

  await signInAs(phone, second.account.email);
  await expect(phone.id('move-question')).toBeHidden();
  await phone.openFromMore('History');
  await expect(phone.text('No saved briefings')).toBeVisible();
  expect(await savedIn(stack, second)).toEqual([]);
});

test('after a deletion and a new account, a second phone is told, and shows every briefing', async ({
  stack,
  install,
}) => {
  const stored = await proAccount(stack);
  const { email } = stored.account.account;
  const phone = await install({ stored });
  await phone.open();
  await saveAndList(phone);
  await expect(rows(phone)).not.toContainText('Not synced');
  const tablet = await install({ stored: await proAccount(stack, email) });
  await tablet.page.route('**/history/upload', (route) => route.abort());
  await tablet.open();
  await saveAndList(tablet);
  await expect(rows(tablet)).toHaveCount(2);

  await deleteAccount(phone);
  await expect(phone.id('toast')).toContainText('Your account is deleted');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await phone.page.route('**/auth/sign-up', loseReply, { times: 1 });
  await signUpAs(phone, email);
  await expect(phone.text(/It may have gone through/)).toBeVisible();
  await phone.button('Create account').click();
  await phone.button('I have saved it').click();
  await expect(phone.id('move-question')).toContainText(/Pro until.*1 saved briefing/);
  await expect(phone.id('tab-lock')).toBeVisible();
  await phone.button('Move to my account').click();
  await expect(phone.id('tab-lock')).toBeHidden();

  await tablet.page.unroute('**/history/upload');
  await tablet.restart();
  await expect(tablet.id('session-ended')).toContainText(`${email} was deleted`);
  await signInAs(tablet, email);
  await tablet.openFromMore('History');
  await expect(rows(tablet)).toHaveText([/On this phone only/, /KDEN/]);
  await tablet.button('Choose what to move').click();
  await tablet.button('Move to my account').click();
  const stillStored = stack.context.db.selectFrom('briefings').select('id');
  await expect.poll(() => stillStored.execute()).toHaveLength(2);
});

test('a corrected code outlasts setup and a restart, and a pending one outwaits the limit', async ({
  stack,
  install,
}) => {
  const token = await installToken(stack);
  for (let guess = 0; guess < 10; guess++)
    await stack.call('POST', '/offers/redeem', { token, body: { code: `GUESS${guess}` } });
  const phone = await install({
    settings: null,
    stored: { session: { live: { installToken: token } } },
  });
  await phone.open();
  await phone.beginSetup();
  await phone.setOffline(true);
  await redeem(phone, 'TEST-TRIAL');
  await expect(phone.id('code-pending')).toBeVisible();
  await phone.field('Offer code').fill('TEST-ANNUAL');
  await phone.finishSetup();
  await expect(phone.id('toast')).toContainText('was not redeemed');

  await phone.setOffline(false);
  await phone.restart();
  await phone.openFromMore('Subscription');
  await expect(phone.field('Offer code')).toHaveValue('TEST-ANNUAL');
  await expect(phone.id('code-pending')).toContainText(/Too many codes.*TEST-TRIAL/);
});
