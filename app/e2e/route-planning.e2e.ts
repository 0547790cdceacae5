import { MINUTE } from '@preflight/core/time';
import { expect, test } from './support';
import { fillIn } from './support/records';
import { buildRoute, proPilot } from './support/route';

test.override({ stackOptions: { mode: 'demo' } });

test('the departure is read back in both zones, and an edit replaces its saved route', async ({
  stack,
  install,
}) => {
  const phone = await install({ stored: await proPilot(stack) });
  const back = () => phone.button(/^Back$/).click();
  await phone.open();
  await phone.tab('Route').click();
  await expect(phone.id('departure-read-back')).toHaveText('Leaving now');
  await fillIn(phone, { 'Departure time': '1430z', Date: 'tomorrow' });
  await expect(phone.id('departure-read-back')).toHaveText(/14:30Z \(.*0[78]:30 local\)/);
  await buildRoute(phone, { 'Departure time': '1430' });
  await expect(phone.id('verdict-hero')).toContainText(/Leaving .*2[01]:30Z \(.*14:30 local\)/);
  await expect(phone.text('Judged by default minimums')).toBeVisible();
  await phone.button('Save route').click();

  await back();
  await buildRoute(phone, { 'Departure time': '', Date: '' });
  await phone.button('Save route').click();
  await phone.id('replace-route').getByRole('button').click();
  await phone.button('VFR 11,500 ft').click();
  await phone.button('Save route').click();
  await phone.button('Save as a new route').click();
  await back();
  await expect(phone.id('saved-route')).toHaveText([/now · 13,000 ft/, /now · 11,500 ft/]);
  await expect(phone.field('Cruise altitude')).toHaveValue('11500');

  await phone.id('saved-route').getByRole('button').first().click();
  await expect(phone.button('Remove from saved routes')).toBeVisible();
});

test('a route left on screen stops being GO, and never calls old data fresh', async ({
  stack,
  install,
}) => {
  stack.standin.tfrs.set();
  await stack.refresh();
  const phone = await install({ stored: await proPilot(stack) });
  await phone.page.clock.install();
  await phone.open();
  await phone.tab('Route').click();
  await buildRoute(phone);
  await expect(phone.id('verdict')).toHaveText('GO');
  await expect(phone.id('route-flight')).toContainText(/N100PF · 63 nm · .* gal.*just now/);

  // The phone believes that it is online, but no request is answered.
  await phone.page.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? undefined : route.fallback()
  );
  await phone.page.clock.fastForward(110 * MINUTE);
  await expect(phone.id('verdict')).toHaveText('INCOMPLETE');
  await expect(phone.id(/^warning-/)).toHaveText([/^No source reached.*1 h \d+ min ago/]);
  await expect(phone.id('route-flight')).not.toContainText(/just now|ago/);
  await expect(phone.id('route-flight')).toContainText('gal');

  await phone.openFromMore('Kneeboard');
  await phone.choice('Nav log').click();
  await expect(phone.id('kneeboard-verdict')).toHaveText('INCOMPLETE');
  await expect(phone.page.getByTestId('kneeboard').getByTestId('warning-backend')).toContainText(
    'No source reached'
  );
  await expect(phone.id('kneeboard-age')).toHaveText('KDEN – KCOS at 13,000 ft · Leaving now');
});
