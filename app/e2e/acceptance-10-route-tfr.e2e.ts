import { expect, test } from './support';
import { TRAINER } from './support/records';
import { buildRoute, proPilot } from './support/route';

// The demo has made-up terrain.
test.override({ stackOptions: { mode: 'demo' } });

async function routeThroughTfr({ stack, install }, aircraft) {
  stack.standin.tfrs.set({ lat: 39.33, lon: -104.69, radiusNm: 5, ceilingFt: 13_000 });
  await stack.refresh();
  const phone = await install({
    stored: { ...(await proPilot(stack)), aircraft: { list: [aircraft] } },
  });
  await phone.open();
  await phone.tab('Route').click();
  await buildRoute(phone);
  await expect(phone.id(/^map-tfr-/)).toHaveCount(1);
  await expect(phone.id('verdict')).toHaveText('NO-GO');
  await expect(phone.id('verdict-summary')).toContainText(
    'At 13,000 ft the route enters an active TFR'
  );
  for (const feet of [3000, 5000, 7000, 9000, 11_000, 13_000]) {
    await expect(phone.id(`altitude-${feet}`)).toContainText(/Skipped.*Inside TFR/);
  }
  return phone;
}

test('a TFR on the route is drawn, and its altitudes are not ranked', async ({
  stack,
  install,
}) => {
  const phone = await routeThroughTfr({ stack, install }, TRAINER);
  await expect(phone.id(/^altitude-/).filter({ hasText: 'Skipped' })).toHaveCount(8);
  await expect(phone.text(/^No altitude in the table is left.*rate of climb/)).toBeVisible();
});

test('an aircraft that climbs fast enough may pass over it', async ({ stack, install }) => {
  const phone = await routeThroughTfr({ stack, install }, { ...TRAINER, climbFpm: 1500 });
  await expect(phone.id(/^altitude-1[57]000/).filter({ hasText: 'gal' })).toHaveCount(2);
  await expect(phone.id(/^altitude-/).first()).toContainText('Best');

  await phone.id('altitude-15000').getByRole('button').first().click();
  await expect(phone.id('verdict')).toHaveText('CAUTION');
  await expect(phone.id('disclaimer')).toBeVisible();
});
