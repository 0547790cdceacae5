import { MINUTE } from '@preflight/core/time';
import { expect, test } from './support';
import { fitTray, setWeather } from './support/alerts';
import { fillIn } from './support/records';
import { buildRoute, proPilot } from './support/route';
test('shots', async ({ stack, install }) => {
  await setWeather(stack, 'KDEN', '18005KT 10SM OVC008');
  const phone = await install({
    stored: {
      ...(await proPilot(stack)),
      alerts: {
        alertsOn: true,
        ledger: { told: [], pushedAt: { KDEN: new Date(Date.now() - 1800000).toISOString() } },
      },
    },
  });
  await fitTray(phone, 'granted');
  await phone.page.addInitScript(() => {
    localStorage.permission = 'granted';
  });
  const shot = async (n) => {
    await phone.page.waitForTimeout(500);
    await phone.page.screenshot({ path: `/tmp/wt/shots/route-${n}.png` });
  };
  await phone.page.clock.install();
  await phone.open();
  await phone.tab('Route').click();
  await expect(phone.id('held-alert')).toBeVisible();
  await shot('form');
  for (const [i, id] of ['KAPA', '39.55,-104.86', 'KCOS'].entries()) {
    await phone.button('Add waypoint').click();
    await phone.page.getByPlaceholder('Airport, navaid, fix or position').nth(i).fill(id);
  }
  await phone.choice('Refuel').nth(2).click();
  await buildRoute(phone, { To: 'KPUB', 'Cruise altitude': '9500' });
  await expect(phone.id('nav-total')).toBeVisible();
  await shot('brief');
  await phone.id('map-route').scrollIntoViewIfNeeded();
  await shot('map');
  await phone.button('Share').click();
  const fs0 = await import('node:fs');
  fs0.writeFileSync(
    '/tmp/wt/route-scratch/card.txt',
    JSON.stringify(await phone.id('share-card').boundingBox()) +
      (await phone.id('share-card').innerText())
  );
  await phone.button(/^Close$/).click();
  await phone.button('AI brief').click();
  await expect(phone.id('narrative')).toBeVisible();
  fs0.writeFileSync('/tmp/wt/route-scratch/ai.txt', await phone.id('narrative').innerText());
  await shot('ai');
  await phone.button(/^Close$/).click();
  await phone.text(/^Arrive /).click();
  await expect(phone.id('briefed-airport')).toHaveText('KPUB');
  await shot('dest');
  await phone.openFromMore('Kneeboard');
  await phone.page.setViewportSize({ width: 844, height: 390 });
  await phone.page.waitForTimeout(1500);
  await phone.choice('Nav log').click();
  await shot('k1');
  await phone.button(/^Taking off/).click();
  await phone.page.clock.fastForward(15 * MINUTE);
  await shot('k2');
  await phone.button('Close the kneeboard').click();
  await phone.page.setViewportSize({ width: 390, height: 844 });
  await phone.page.waitForTimeout(1500);
  await phone.tab('Route').click();
  await phone.page.waitForTimeout(1000);
  await phone.button(/^Back$/).click();
  await phone.button('Build briefing').click();
  await expect(phone.button('Keep the flight')).toBeVisible();
  await shot('map');
  await phone.button('Keep the flight').click();
  await phone.openFromMore('Kneeboard');
  await phone.page.setViewportSize({ width: 844, height: 390 });
  await phone.page.waitForTimeout(1500);
  await phone.choice('Nav log').click();
  await phone.button(/^Landed at/).click();
  await shot('k3');
  await phone.button(/^Taking off/).click();
  await phone.button(/^Landed at/).click();
  await shot('k4');
  const fs = await import('node:fs');
  const img = (n, w) =>
    `<img width=${w} src="data:image/png;base64,${fs.readFileSync(`/tmp/wt/shots/route-${n}.png`).toString('base64')}">`;
  const page = await phone.page.context().newPage();
  await page.setViewportSize({ width: 2000, height: 1680 });
  await page.setContent(
    ['form', 'brief', 'map', 'ai', 'dest'].map((n) => img(n, 390)).join(' ') +
      ['k1', 'k2', 'k3', 'k4'].map((n) => img(n, 844)).join(' ')
  );
  await page.screenshot({ path: '/tmp/wt/shots/route-all.png', scale: 'css' });
}, 180000);
