import { HOUR, MINUTE, toIso } from '@preflight/core/time';
import { describe } from 'vitest';
import { dayHour, dayTime } from '../../server/test/support';
import { expect, test } from './support';
import { fitTray, setWeather } from './support/alerts';
import { proInstall, redeem } from './support/billing';
import { TRAINER } from './support/records';
import { proPilot } from './support/route';

const LOW = '18005KT 10SM OVC008';
const toggle = (phone) => phone.page.getByRole('switch', { name: 'Minimums alerts' });
const checked = (phone) => expect(phone.text(/\d\d:\d\dZ, just now/)).toBeVisible();
const widget = (phone) =>
  phone.page.evaluate(() => JSON.parse(sessionStorage.getItem('widget') || 'null'));

test('a pilot turns alerts on, is told once, and taps through to the briefing', async ({
  stack,
  install,
}) => {
  await setWeather(stack, 'KDEN', LOW);
  const places = { briefed: 'KCOS', recents: [], favourites: [] };
  const phone = await install({ stored: { ...(await proInstall(stack)), places } });
  const tray = await fitTray(phone, 'granted');
  await phone.page.clock.install();
  await phone.open();
  await phone.openFromMore('Settings');
  await expect(toggle(phone)).not.toBeChecked();
  expect(tray.posted).toEqual([]);

  await toggle(phone).click();
  await checked(phone);
  await expect
    .poll(() => tray.posted)
    .toEqual([
      {
        title: 'KDEN: NO-GO',
        body: 'Ceiling 800 ft now, below your 3,000 ft minimum.\nDefault minimums apply.',
      },
    ]);
  await tray.tap('KDEN');
  await expect(phone.id('briefed-airport')).toHaveText('KDEN');
  await expect(phone.id('verdict')).toHaveText('NO-GO');

  await phone.restart();
  await phone.openFromMore('Settings');
  await checked(phone);
  await setWeather(stack, 'KDEN', '27035KT 10SM OVC008');
  await phone.page.clock.fastForward(31 * MINUTE);
  await expect(phone.id('held-alert')).toContainText(/KDEN: NO-GO.*Wind 35 kt/s);
  stack.standin.fail('metar');
  await stack.refresh();
  await phone.page.clock.fastForward(31 * MINUTE);
  await expect(phone.id('alerts-failed')).toContainText('METAR unavailable');
  expect(tray.posted).toHaveLength(1);
});

test('a saved route is judged at its own time, and its alert opens it', async ({
  stack,
  install,
}) => {
  const now = Date.now();
  const validity = `${dayHour(now)}/${dayHour(now + 23 * HOUR)}`;
  const change = `FM${dayTime(now + 7 * HOUR)} 18005KT P6SM OVC006`;
  const fine = `${dayTime(now)}Z ${validity} 18005KT P6SM SKC`;
  stack.standin.weather.setTaf('KDEN', `TAF KDEN ${fine}`);
  stack.standin.weather.setTaf('KCOS', `TAF KCOS ${fine} ${change}`);
  await stack.refresh();
  const route = (id, hours) => ({
    id,
    points: ['KDEN', 'KCOS'],
    aircraftId: TRAINER.id,
    departAt: toIso(now + hours * HOUR),
    altitudeFt: 13000,
    tasKt: 110,
  });
  const routes = { saved: [route('past', -1), route('early', 1), route('late', 8)] };
  const phone = await install({ stored: { ...(await proPilot(stack)), routes } });
  const tray = await fitTray(phone, 'granted');
  await phone.open();
  await phone.openFromMore('Settings');
  await toggle(phone).click();
  await checked(phone);

  const departing = toIso(now + 8 * HOUR).slice(11, 16);
  await expect
    .poll(() => tray.posted)
    .toEqual([
      {
        title: expect.stringMatching(`^KDEN – KCOS, departing .*${departing}Z\\): NO-GO`),
        body: expect.stringMatching(
          /^KCOS: Ceiling 600 ft.*\nAlso: TFR\..*\nDefault minimums apply\.$/
        ),
      },
    ]);
  await tray.tap('KCOS');
  await expect(phone.id('verdict-summary')).toContainText('KCOS: Ceiling 600 ft');
  await expect(phone.id('nav-total')).toBeVisible();
});

test('a new home airport is checked at once, and a check that failed offline on reconnecting', async ({
  stack,
  install,
}) => {
  await setWeather(stack, 'KCOS', LOW);
  const phone = await install({ stored: await proInstall(stack) });
  const tray = await fitTray(phone, 'granted');
  await phone.open();
  await phone.openFromMore('Settings');
  await toggle(phone).click();
  await checked(phone);

  await phone.setOffline(true);
  await phone.button('Home airport').click();
  await phone.field('Search airports').fill('KCOS');
  await phone.field('Search airports').press('Enter');
  await expect(phone.id('alerts-failed')).toBeVisible();
  await phone.setOffline(false);
  await expect.poll(() => tray.posted).toMatchObject([{ title: 'KCOS: NO-GO' }]);
  await expect(phone.id('alerts-failed')).toHaveCount(0);
});

test('alerts need Pro, and stay off when permission is refused', async ({ stack, install }) => {
  await setWeather(stack, 'KDEN', LOW);
  const phone = await install();
  const tray = await fitTray(phone, 'denied');
  await phone.open();
  await phone.openFromMore('Settings');
  await toggle(phone).click();
  await expect(phone.text('Minimums alerts are part of Pro.')).toBeVisible();
  await redeem(phone, 'TEST-MONTHLY');
  await phone.button('Continue').click();
  await expect(phone.id('alerts-refused')).toContainText('notifications are not allowed');
  expect(tray.posted).toEqual([]);
});

test('the widget follows the home airport and the units, for a free pilot', async ({
  stack,
  install,
}) => {
  await setWeather(stack, 'KDEN', LOW);
  const phone = await install({
    stored: { places: { briefed: 'KCOS', recents: [], favourites: [] } },
  });
  await phone.open();
  await expect
    .poll(() => widget(phone))
    .toMatchObject({ station: 'KDEN', category: 'IFR', summary: expect.stringContaining('5 kt') });

  await phone.openFromMore('Settings');
  await phone.choice('mph').click();
  await expect.poll(async () => (await widget(phone)).summary).toContain('6 mph');

  // This field has no METAR of its own, and its briefing borrows one.
  await phone.button('Home airport').click();
  await phone.field('Search airports').fill('18V');
  await phone.field('Search airports').press('Enter');
  await expect.poll(() => phone.page.evaluate(() => localStorage.briefing)).toContain('18V');
  await expect
    .poll(() => widget(phone))
    .toMatchObject({ station: 'KDEN', summary: expect.stringMatching(/^15 nm from 18V/) });
});

describe('on a demo backend', () => {
  test.override({ stackOptions: { mode: 'demo' } });

  test('alerts and the widget say so', async ({ install }) => {
    const phone = await install({ settings: { homeIcao: 'KGXY' } });
    const tray = await fitTray(phone, 'granted');
    await phone.open();
    await phone.openFromMore('Settings');
    await toggle(phone).click();
    await redeem(phone, 'TEST-MONTHLY');
    await phone.button('Continue').click();
    await checked(phone);
    const labelled = expect.stringMatching(/^Demo data, not for flight\. \w/);
    await expect.poll(() => tray.posted).toEqual([{ title: 'DEMO · KGXY: NO-GO', body: labelled }]);
    await expect.poll(() => widget(phone)).toMatchObject({ station: 'KGXY', summary: labelled });
  });
});
