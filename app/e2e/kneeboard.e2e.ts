import { MINUTE } from '@preflight/core/time';
import { expect, test } from './support';
import { setWeather } from './support/alerts';
import { proInstall } from './support/billing';
import { buildRoute, proPilot } from './support/route';

const RUN_UP = {
  id: 'run-up',
  name: 'Run-up',
  items: ['Brakes set', 'Magnetos checked'].map((text, order) => ({
    id: text,
    phase: 'Before takeoff',
    text,
    order,
  })),
};

/** Counts the wake locks held, since a headless browser grants none. */
async function countWakeLocks({ page }) {
  await page.addInitScript(() => {
    window.locks = 0;
    navigator.wakeLock.request = async () => {
      window.locks++;
      return { release: async () => window.locks-- };
    };
  });
  return () => page.evaluate(() => window.locks);
}

const boardOf = (phone) => phone.page.getByTestId('kneeboard');
const styleOf = (element, name) =>
  element.evaluate((node, key) => getComputedStyle(node)[key], name);

test('the kneeboard shows the briefing, the nav log and the checklist, and stays awake', async ({
  stack,
  install,
}) => {
  await setWeather(stack, 'KDEN', '18005KT 10SM OVC008');
  const phone = await install({
    settings: { theme: 'light', textScale: 1.2 },
    stored: { ...(await proPilot(stack)), checklists: { list: [RUN_UP] } },
  });
  const locks = await countWakeLocks(phone);
  const board = boardOf(phone);
  await phone.open();
  await phone.openFromMore('Kneeboard');
  await expect(phone.id('kneeboard-verdict')).toHaveText('NO-GO');
  await expect(phone.id('kneeboard-age')).toHaveText('KDEN · checked just now');
  await expect(board.getByTestId('raw-metar')).toContainText('OVC008');
  expect(await styleOf(phone.id('kneeboard-age'), 'fontSize')).toBe('24px');
  expect(await styleOf(phone.id('kneeboard-age'), 'color')).toBe('rgb(255, 255, 255)');
  await expect.poll(locks).toBe(1);

  // Upright, it lies on its side over the whole window, tab bar and all.
  expect(await board.boundingBox()).toEqual({ x: 0, y: 0, width: 390, height: 844 });
  expect(await styleOf(board, 'width')).toBe('844px');
  await phone.page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => styleOf(board, 'transform')).toBe('none');

  await phone.choice('Nav log').click();
  await phone.button('Plan a route').click();
  await expect.poll(locks).toBe(0);
  await buildRoute(phone);
  await expect(phone.id('nav-total')).toBeVisible();
  await phone.openFromMore('Kneeboard');
  await phone.choice('Nav log').click();
  await expect(phone.id('kneeboard-age')).toContainText('KDEN – KCOS at 13,000 ft');
  await expect(board.getByTestId('nav-leg')).toContainText('KCOS');

  await phone.choice('Checklist').click();
  await phone.button('Run-up').click();
  await board.getByRole('checkbox', { name: 'Brakes set' }).click();
  await expect(board).toContainText('1 of 2 checked');
  await phone.button('Reset').click();
  await expect(board).toContainText('Clear all the checks?');
  await phone.button('Reset').click();
  await expect(board).toContainText('0 of 2 checked');

  await phone.button('Close the kneeboard').click();
  await expect(board).toHaveCount(0);
  await expect.poll(locks).toBe(0);
});

test('it names a failed source, reloads by itself, and ages when offline', async ({
  stack,
  install,
}) => {
  stack.standin.fail('notam');
  await stack.refresh();
  const phone = await install({ stored: await proInstall(stack) });
  const board = boardOf(phone);
  await phone.page.clock.install();
  await phone.open();
  await phone.openFromMore('Kneeboard');
  await expect(phone.id('kneeboard-verdict')).toHaveText('INCOMPLETE');
  await expect(board.getByTestId('warning-notam')).toContainText('NOTAM unavailable');

  stack.standin.recover();
  await stack.refresh();
  await phone.page.clock.fastForward(MINUTE);
  await expect(phone.id('kneeboard-verdict')).toHaveText('GO');

  await phone.setOffline(true);
  await phone.page.clock.fastForward(45 * MINUTE);
  await expect(phone.id('kneeboard-verdict')).toHaveText('INCOMPLETE');
  await expect(board.getByTestId('warning-offline')).toContainText(/cached data from 4\d min ago/);

  await phone.choice('Checklist').click();
  await expect(board).toContainText('No checklist yet');
});

test('a field with no TAF shows its model guidance, named as such', async ({ stack, install }) => {
  const phone = await install({ settings: { homeIcao: 'KBDU' }, stored: await proInstall(stack) });
  await phone.open();
  await phone.openFromMore('Kneeboard');
  await expect(phone.id('kneeboard-forecast')).toContainText(/model guidance[^]*Wind/i);
});

test('a free pilot is shown Subscribe', async ({ install }) => {
  const phone = await install();
  await phone.open();
  await phone.openFromMore('Kneeboard');
  await expect(phone.text('The kneeboard is part of Pro.')).toBeVisible();
  await expect(boardOf(phone)).toHaveCount(0);
});
