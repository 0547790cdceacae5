import { HOUR, MINUTE } from '@preflight/core/time';
import { dayHour, dayTime } from '../../server/test/support';
import release from '../__tests__/samples/phone-1.0.json';
import { expect, test } from './support';
import { fillIn } from './support/records';
import { buildRoute, proPilot } from './support/route';

test.override({ stackOptions: { mode: 'demo' } });

async function openRouteTab({ stack, install }, { stored, ...options } = {}) {
  stack.standin.tfrs.set();
  await stack.refresh();
  const phone = await install({ stored: { ...(await proPilot(stack)), ...stored }, ...options });
  await phone.page.clock.install();
  await phone.open();
  await phone.tab('Route').click();
  return phone;
}

const back = (phone) => phone.button(/^Back$/).click();
const openSaved = (phone, text) =>
  phone.id('saved-route').filter({ hasText: text }).getByRole('button').first().click();

async function openNavLog(phone) {
  await phone.openFromMore('Kneeboard');
  await phone.choice('Nav log').click();
  return phone.page.getByTestId('kneeboard');
}

test('fuel is planned with a stop and an alternate, and follows the aircraft', async ({
  stack,
  install,
}) => {
  const phone = await openRouteTab({ stack, install });
  await phone.button('Add waypoint').click();
  await phone.choice('Stop').click();
  await buildRoute(phone);
  await expect(phone.text('Enter the airport of this stop.')).toBeVisible();
  await buildRoute(phone, {
    'Airport, navaid, fix or position': '39,-104',
    To: 'KDEN',
    'Alternate (optional)': 'kden',
    'On board': '60',
  });
  for (const problem of ['not a known airport code', 'is the destination', 'tanks hold 53 gal'])
    await expect(phone.text(problem)).toBeVisible();

  await fillIn(phone, { 'Airport, navaid, fix or position': 'kcos', 'On board': '16' });
  await buildRoute(phone, { To: 'KDEN', 'Alternate (optional)': 'bjc' });
  await expect(phone.id('verdict')).toHaveText('NO-GO');
  await expect(phone.id('fuel-landing')).toHaveText([/^KCOS: /, /^KDEN: .*NO-GO/, /^KBJC: /]);

  await back(phone);
  await phone.choice('Refuel').click();
  await phone.button('Build briefing').click();
  await expect(phone.id('fuel-landing').nth(1)).toHaveText(/^KDEN: 5 h.*full tanks, 53 gal$/);

  // A second tap must not take the route away again.
  await phone.button('Save route').dblclick();
  await phone.button('Remove from saved routes').click();
  await phone.button('Cancel').click();

  await phone.tab('Aircraft').click();
  await phone.button('N100PF').click();
  await phone.button('Edit aircraft').click();
  await phone.button('Delete aircraft').click();
  await expect(phone.text('A saved route uses it')).toBeVisible();
  await phone.button('Cancel').click();
  await fillIn(phone, { 'Fuel burn': '18', 'Cruise TAS': '95' });
  await phone.button(/^Save$/).click();
  await phone.tab('Route').click();
  await expect(phone.id('fuel-landing').nth(1)).toHaveText(/^KDEN: [12] h/);
  await expect(phone.text(/Cruise only, at 95 kt/)).toBeVisible();
});

test('each saved route keeps its briefing, and the kneeboard keeps its own', async ({
  stack,
  install,
}) => {
  const phone = await openRouteTab({ stack, install });
  await phone.button('Add waypoint').click();
  await buildRoute(phone, { 'Airport, navaid, fix or position': 'demoo', To: 'KPUB' });
  await phone.button('Save route').click();
  await back(phone);
  await buildRoute(phone, { 'Airport, navaid, fix or position': '' });
  await phone.button('Save route').click();

  await phone.setOffline(true);
  await phone.restart();
  await phone.tab('Route').click();
  await openSaved(phone, 'KPUB');
  await expect(phone.id('nav-total')).toContainText('gal');
  await expect(phone.id('nav-leg')).toContainText(['DEMOO', 'KPUB']);

  await phone.restart();
  const board = await openNavLog(phone);
  await expect(board.getByTestId('nav-leg')).toHaveText([/KDEN to KCOS.*gal/]);
  await phone.button('Close the kneeboard').click();
  await phone.tab('Route').click();
  await phone.id('last-route').getByRole('button').click();
  await phone.button('Put on the kneeboard').click();
  await openNavLog(phone);
  await expect(board.getByTestId('nav-leg')).toContainText(['DEMOO', 'KPUB']);
});

test('the kneeboard keeps the times of a flight under way, with a leg in view at 200%', async ({
  stack,
  install,
}) => {
  const now = Date.now();
  const low = `${dayTime(now)}Z ${dayHour(now)}/${dayHour(now + 23 * HOUR)} 18005KT 1SM BR OVC003`;
  const lifting = `FM${dayTime(now + 50 * MINUTE)} 18005KT P6SM SKC`;
  stack.standin.weather.setTaf('KCOS', `TAF KCOS ${low} ${lifting}`);
  const phone = await openRouteTab({ stack, install }, { settings: { textScale: 2 } });
  await buildRoute(phone);
  await expect(phone.id('verdict')).toHaveText('NO-GO');
  const board = await openNavLog(phone);
  await phone.button('Taking off now from KDEN').click();
  await phone.page.clock.fastForward(25 * MINUTE);
  await phone.button('Close the kneeboard').click();

  await phone.tab('Route').click();
  await expect(phone.id('verdict')).not.toHaveText(/^NO-GO/);
  await back(phone);
  await buildRoute(phone, { To: 'KPUB' });
  await phone.button('Keep the flight').click();

  await openNavLog(phone);
  await expect(phone.id('kneeboard-verdict')).toHaveText('NO-GO');
  await expect(board.getByText(/KCOS: Ceiling 300 ft/)).toBeInViewport({ ratio: 1 });
  await expect(board.getByText('Now: KDEN to KCOS').last()).toBeInViewport({ ratio: 1 });
  await expect(phone.id('kneeboard-age')).toContainText(/Left KDEN 16:1\dZ/);
  await phone.button('Undo takeoff').click();
  await expect(phone.id('kneeboard-verdict')).not.toHaveText(/^NO-GO/);
});

test('a route saved by the first release opens as saved, in metres and litres too', async ({
  stack,
  install,
}) => {
  const { routes, aircraft, settings } = release.databases.preflight;
  const phone = await openRouteTab(
    { stack, install },
    {
      stored: { routes, aircraft },
      settings: { units: { ...settings.units, height: 'm', fuel: 'L' } },
    }
  );
  await openSaved(phone, 'KCOS');
  await expect(phone.id('fuel-landing')).toContainText(/KCOS: .* L\).*full tanks/);
  await expect(phone.button('Remove from saved routes')).toBeVisible();
  await back(phone);
  await phone.button('Build briefing').click();
  await expect(phone.button('Remove from saved routes')).toBeVisible();
});
