import { expect, test } from './support';
import { buildRoute, proPilot } from './support/route';

// The demo has made-up terrain.
test.override({ stackOptions: { mode: 'demo' } });

test('special-use airspace is judged, drawn, listed and skipped', async ({ stack, install }) => {
  const phone = await install({ stored: await proPilot(stack) });
  await phone.open();
  await phone.tab('Route').click();
  await buildRoute(phone, { From: 'KLHX', To: 'KTAD', 'Cruise altitude': '9000' });

  await expect(phone.id('verdict')).toHaveText('NO-GO');
  await expect(phone.id('verdict-summary')).toContainText('At 9,000 ft the route enters R-9901');
  await expect(phone.id('map-airspace-R-9901')).toBeVisible();
  await expect(phone.id('profile-airspace-R-9901')).toBeVisible();
  await expect(phone.id('altitude-9000')).toContainText(/Skipped.*Inside R-9901/);
  await expect(phone.id('airspace')).toHaveText([
    /Restricted area R-9901.*Active at all times/,
    /Military operations area JUNCO.*Active by its published hours/,
  ]);

  await phone.button(/^Beside the route/).click();
  await expect(phone.id('airspace').filter({ hasText: 'R-9902' })).toContainText('Not active');
});
