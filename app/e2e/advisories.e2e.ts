import { expect, test } from './support';
import { briefAirport } from './support/briefing';
import { buildRoute, proPilot } from './support/route';

// The demo has made-up terrain.
test.override({ stackOptions: { mode: 'demo' } });

test('a storm advisory is drawn and listed, and opens in plain English and raw', async ({
  install,
}) => {
  const phone = await install();
  await phone.open();
  await expect(phone.id('advisories-note')).toHaveText(
    /^No SIGMETs, CWAs, AIRMETs or pilot reports/
  );
  await expect(phone.id('neighbour').first()).toContainText(/K[A-Z]{3}.* nm .*VFR/);

  await briefAirport(phone, 'KPUB');
  const row = phone.id('advisory').first();
  await expect(row).toContainText(/thunderstorms over the airport.*NO-GO.*SIGMET 14W/);
  await expect(phone.page.getByTestId('area-red')).toHaveCount(1);
  await row.click();
  await expect(phone.text('Moving east-southeast at 10 kt')).toBeVisible();
  await expect(phone.id('advisory-raw')).toContainText('AREA TS MOV FROM 29010KT');
});

test('a failed SIGMET source has a banner, is INCOMPLETE, and never reads as none', async ({
  stack,
  install,
}) => {
  stack.standin.fail('sigmet');
  await stack.refresh();
  const phone = await install();
  await phone.open();
  await expect(phone.id('warning-sigmet')).toContainText(/SIGMET unavailable.*503/);
  await expect(phone.id('verdict')).toHaveText('INCOMPLETE');
  await expect(phone.id('advisories-note')).toHaveText(
    'No CWAs, AIRMETs or pilot reports here for this time. Unavailable: SIGMETs.'
  );
});

test('a route through storms is NO-GO, with the area on its profile', async ({
  stack,
  install,
}) => {
  const phone = await install({ stored: await proPilot(stack) });
  await phone.open();
  await phone.tab('Route').click();
  await buildRoute(phone, { To: 'KTAD', 'Cruise altitude': '15500' });
  await expect(phone.id('route-advisories')).toContainText(/thunderstorms on the route.*NO-GO/);
  await expect(phone.page.getByTestId(/^profile-advisory-Convective/)).toHaveCount(1);
});
