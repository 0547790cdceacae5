import { DAY } from '@preflight/core/time';
import { describe } from 'vitest';
import { createCampaign } from '../../server/src/billing/offers/campaigns';
import { reportUse } from '../../server/src/billing/offers/reports';
import { installToken } from '../../server/test/support/callers';
import { expect, test } from './support';
import { proInstall, redeem } from './support/billing';
import { TRAINER } from './support/records';

let daysAhead = 0;

const PLACES = {
  Setup: { settings: null, reach: (phone) => phone.beginSetup() },
  Subscribe: { settings: {}, reach: (phone) => phone.openFromMore('Subscription') },
};

const offer = (stack, name, terms = {}) =>
  createCampaign(stack.context.db, {
    name,
    benefit: { unit: 'days', count: 10 },
    codes: { shared: name, cap: 1 },
    ...terms,
  });
const usesOf = async (stack, name) => (await reportUse(stack.context.db, name, Date.now())).uses;

describe.each(Object.keys(PLACES))('from %s', (place) => {
  test.override({ stackOptions: { clock: () => Date.now() + daysAhead * DAY } });

  async function arrive(install, path?) {
    const phone = await install({ settings: PLACES[place].settings });
    await phone.open(path);
    if (!path || place === 'Setup') await PLACES[place].reach(phone);
    return phone;
  }

  test('every refusal gives its reason and keeps the text, and a good code grants Pro', async ({
    stack,
    install,
  }) => {
    const phone = await arrive(install);
    const expectRefusal = async (code, reason) => {
      await redeem(phone, code);
      await expect(phone.id('code-refused')).toContainText(reason);
      await expect(phone.id('code-refused')).toBeInViewport({ ratio: 1 });
      await expect(phone.field('Offer code')).toHaveValue(code);
    };
    const token = await installToken(stack);
    await stack.call('POST', '/offers/redeem', { token, body: { code: 'TEST-ONCE' } });
    await offer(stack, 'APPLE', { store: 'app_store' });
    await offer(stack, 'PAIR');

    await redeem(phone, 'https://example.com');
    await expect(phone.text('That link has no offer code in it')).toBeVisible();
    await expectRefusal('nope', "We don't recognize this code");
    await expectRefusal('test future', 'Try again from 1 Jan 2100');
    await expectRefusal('test-expired', 'This code expired at 31 Dec 2019');
    await expectRefusal('Test-Once', 'This code has already been used');
    await expectRefusal('TEST-WITHDRAWN', 'This code was withdrawn');
    await expectRefusal('apple', 'Redeem it in Preflight on an iPhone');

    let sent = 0;
    phone.page.on('request', (request) => (sent += Number(request.url().endsWith('/redeem'))));
    await phone.field('Offer code').fill(' test \u2013 trial ');
    await phone.button(/^Redeem$/).dblclick();
    await expect(phone.id('code-granted')).toContainText(
      /7 days of Pro\. Pro runs until \d+ \w+ \d{4}\. Then .* nothing is charged/
    );
    await expect(phone.field('Offer code')).toHaveValue('');
    expect(sent).toBe(1);
    await redeem(phone, 'Thanks for flying with us! Your code is “PAIR”. Enjoy.');
    await expect(phone.id('code-granted')).toContainText('added to the time you had');

    await expectRefusal('TEST-NEW', 'for new subscribers only');
    for (const guess of ['GUESS1', 'GUESS2', 'GUESS3']) await expectRefusal(guess, guess);
    await expectRefusal('TEST-ANNUAL', 'Too many codes were tried. Try again in 15 min.');

    if (place === 'Setup') await phone.finishSetup();
    await expect(phone.tab('Route')).toBeVisible();
    await expect(phone.id('tab-lock')).toBeHidden();
  });

  test('a code entered offline is finished at reconnect, and lapses on time', async ({
    stack,
    install,
  }) => {
    await offer(stack, 'LATER');
    await offer(stack, 'DROPPED');
    const phone = await arrive(install);
    await phone.setOffline(true);
    await redeem(phone, 'dropped');
    await phone.button('Discard code').click();
    await redeem(phone, 'later');
    await expect(phone.id('code-pending')).toContainText('LATER');
    await phone.setOffline(false);
    await expect(phone.id('code-granted')).toContainText('10 days of Pro');
    await expect(phone.id('code-pending')).toBeHidden();
    expect([await usesOf(stack, 'LATER'), await usesOf(stack, 'DROPPED')]).toEqual([1, 0]);
    if (place === 'Setup') await phone.finishSetup();

    await phone.setOffline(true);
    await phone.page.clock.install({ time: Date.now() + 9 * DAY });
    await phone.restart();
    await phone.openFromMore('Subscription');
    await expect(phone.id('pro-status')).toContainText('Pro is on');
    await phone.page.clock.fastForward(DAY);
    await expect(phone.id('pro-status')).toContainText(/Pro is off.*Your Pro ended on/);
    await expect(phone.id('tab-lock')).toBeVisible();

    daysAhead += 11;
    await phone.setOffline(false);
    await redeem(phone, 'later');
    await expect(phone.id('code-refused')).toContainText('its time has run out');
    daysAhead = 0;
  });

  test('a link fills the code in, and a lost reply is finished at the next launch', async ({
    stack,
    install,
  }) => {
    await offer(stack, 'LINKED');
    const phone = await arrive(install, '/?code=linked');
    await expect(phone.field('Offer code')).toHaveValue('linked');
    expect(await usesOf(stack, 'LINKED')).toBe(0);

    await phone.page.route('**/offers/redeem', (route) => route.fetch().then(() => route.abort()));
    await phone.button(/^Redeem$/).click();
    await expect(phone.id('code-pending')).toBeVisible();
    if (place === 'Setup') await phone.finishSetup();
    await expect(phone.id('tab-lock')).toBeVisible();

    await phone.untilSaved();
    await phone.page.unroute('**/offers/redeem');
    await phone.open();
    await expect(phone.id('toast')).toContainText(/LINKED.*10 days of Pro/);
    await expect(phone.id('tab-lock')).toBeHidden();
    expect(await usesOf(stack, 'LINKED')).toBe(1);
  });
});

test('a plan opens the screen that the pilot was going to', async ({ install }) => {
  const phone = await install();
  await phone.open();
  await phone.tab('Route').click();
  await phone.button('Restore purchases').click();
  await expect(phone.text('No running subscription was found')).toBeVisible();
  await phone.button('Start free trial').click();
  await expect(phone.id('pro-status')).toBeHidden();

  await phone.openFromMore('Subscription');
  await expect(phone.id('pro-status')).toContainText(/Pro is on.*Free trial/);
  await phone.page.getByRole('radio', { name: 'Monthly plan' }).click();
  await phone.button(/^Subscribe$/).click();
  await expect(phone.id('pro-status')).toContainText('Monthly plan');
});

test('a locked button does its work after a code, and nothing if the pilot turns back', async ({
  install,
}) => {
  const phone = await install({ stored: { aircraft: { list: [TRAINER] } } });
  await phone.open();
  await phone.tab('Aircraft').click();
  await phone.button(TRAINER.tail).click();
  await phone.button('Duplicate as what-if').click();
  await expect(phone.id('pro-status')).toContainText('What-if loadings are part of Pro');
  await phone.button(/^Back$/).click();
  await expect(phone.id('side-by-side')).toBeHidden();

  await phone.button('Duplicate as what-if').click();
  await redeem(phone, 'TEST-TRIAL');
  await phone.button('Continue').click();
  await expect(phone.id('side-by-side')).toBeVisible();
});

test('Pro runs by the backend’s clock when the phone’s is a year ahead', async ({ install }) => {
  const phone = await install();
  await phone.page.clock.install({ time: Date.now() + 365 * DAY });
  await phone.open();
  await phone.openFromMore('Subscription');
  await redeem(phone, 'TEST-TRIAL');
  await expect(phone.id('pro-status')).toContainText('Pro is on');

  await phone.setOffline(true);
  await phone.restart();
  await phone.openFromMore('Subscription');
  await expect(phone.id('pro-status')).toContainText('Pro is on');
  await phone.page.clock.fastForward(7 * DAY);
  await expect(phone.id('pro-status')).toContainText('Pro is off');
});

test('a code outlasts a refusing backend and a restart with no connection', async ({ install }) => {
  const phone = await install();
  await phone.open();
  await phone.page.route('**/offers/redeem', (route) => route.fulfill({ status: 503 }));
  await phone.tab('Route').click();
  await redeem(phone, 'TEST-MONTHLY');
  await expect(phone.id('code-pending')).toContainText('will keep trying');
  await phone.page.unroute('**/offers/redeem');

  await phone.setOffline(true);
  await phone.restart();
  await phone.tab('Route').click();
  await expect(phone.id('code-pending')).toBeInViewport();
  await phone.setOffline(false);
  await expect(phone.id('code-granted')).toContainText('1 month of Pro');
});

test('a lapse leaves an open kneeboard alone, and locks it afterwards', async ({
  stack,
  install,
}) => {
  const phone = await install({ stored: await proInstall(stack) });
  await phone.page.clock.install();
  await phone.open();
  await phone.openFromMore('Kneeboard');
  await expect(phone.button(/^Close/)).toBeVisible();
  await phone.setOffline(true);
  for (const days of [16, 16]) await phone.page.clock.fastForward(days * DAY);
  await phone.page.waitForFunction(() => localStorage.billing.includes('"active":false'));
  await phone.button(/^Close/).click();
  await phone.openFromMore('Kneeboard');
  await expect(phone.id('pro-status')).toContainText('Your Pro ended on');
});
