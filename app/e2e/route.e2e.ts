import { describe } from 'vitest';
import { expect, test } from './support';
import { fillIn } from './support/records';
import { buildRoute, chooseLayer, proPilot } from './support/route';

async function openRouteTab({ stack, install }) {
  const phone = await install({ stored: await proPilot(stack) });
  await phone.open();
  await phone.tab('Route').click();
  return phone;
}

describe('on made-up terrain', () => {
  test.override({ stackOptions: { mode: 'demo' } });

  test('a route is corrected, briefed, saved and read again offline', async ({
    stack,
    install,
  }) => {
    stack.standin.tfrs.set();
    await stack.refresh();
    const phone = await openRouteTab({ stack, install });
    const waypoint = (text) => fillIn(phone, { 'Airport, navaid, fix or position': text });
    await phone.button('Add waypoint').click();
    await waypoint('twn');
    await buildRoute(phone, { To: 'ZZZZ' });
    await expect(phone.text(/"TWN" could be Twin North VOR at .* or Twin South NDB/)).toBeVisible();
    await expect(phone.text('"ZZZZ" is not a known airport code.')).toBeVisible();

    await waypoint('demoo');
    await buildRoute(phone);
    await expect(phone.id('verdict')).toHaveText('GO');
    await expect(phone.id('nav-leg')).toContainText([
      /KDEN to DEMOO.*gal.*Wind from/,
      /DEMOO to KCOS/,
    ]);
    await expect(phone.id('terrain-profile')).toBeVisible();
    await chooseLayer(phone, 'Satellite');
    await expect(phone.text(/Satellite at .*Z, .*(ago|now)/)).toBeVisible();
    await expect(phone.id('map-tile').first()).toBeVisible();
    await phone.button('Save route').click();

    await phone.setOffline(true);
    await phone.restart();
    await phone.tab('Route').click();
    await phone.id('last-route').getByRole('button').click();
    await expect(phone.id('warning-offline')).toBeVisible();
    await expect(phone.id('verdict')).toHaveText('INCOMPLETE');
    await expect(phone.id('nav-total')).toContainText('gal');

    await phone.setOffline(false);
    await phone.button(/^Back$/).click();
    await phone.id('saved-route').getByRole('button').first().click();
    await expect(phone.id('verdict')).toHaveText('GO');
    await phone.button(/^Back$/).click();
    await phone.button(/^Delete KDEN/).click();
    await phone.id('confirm').click();
    await expect(phone.id('saved-route')).toHaveCount(0);
  });

  test('without winds there are no times, and nothing is ranked', async ({ stack, install }) => {
    stack.standin.fail('winds');
    const phone = await openRouteTab({ stack, install });
    await buildRoute(phone);
    await expect(phone.id(/^warning-/)).toContainText(['Winds aloft unavailable']);
    await expect(phone.id('verdict')).toHaveText('INCOMPLETE');
    await expect(phone.id('nav-total')).toContainText(/Time—Fuel—/);
    await expect(phone.id('altitude-15000')).toContainText('No wind forecast');
  });

  test('without tiles the route and TFRs still draw; without TFRs no altitude is best', async ({
    stack,
    install,
  }) => {
    stack.standin.fail('imagery');
    const phone = await openRouteTab({ stack, install });
    await buildRoute(phone);
    await chooseLayer(phone, 'Radar');
    await expect(phone.text('Radar unavailable')).toBeVisible();
    await expect(phone.id('map-route')).toBeVisible();
    await expect(phone.id('map-tfr-7/4101')).toBeVisible();
    await expect(phone.id(/^(map-tile|warning-)/)).toHaveCount(0);

    stack.standin.fail('tfr');
    await stack.refresh();
    await phone.button(/^Back$/).click();
    await buildRoute(phone);
    await expect(phone.id('warning-tfr')).toBeVisible();
    await expect(phone.id('verdict')).toHaveText('INCOMPLETE');
    await expect(phone.text('TFRs cannot all be checked')).toBeVisible();
  });
});

describe('on a server with no terrain', () => {
  test.override({ stackOptions: { env: { TERRAIN_DIR: 'no-such-folder' } } });

  test('no profile is drawn and no altitude is best', async ({ stack, install }) => {
    const phone = await openRouteTab({ stack, install });
    await buildRoute(phone);
    await expect(phone.id(/^warning-/)).toContainText(['This server has no terrain data.']);
    await expect(phone.id('verdict')).toHaveText('INCOMPLETE');
    await expect(phone.text('Terrain clearance cannot be checked')).toBeVisible();
    await expect(phone.id('terrain-profile')).toHaveCount(0);
    await expect(phone.text('Best', { exact: true })).toHaveCount(0);
  });
});

test('saved routes can be read without Pro, and opening one asks for it', async ({ install }) => {
  const route = {
    id: 'r',
    points: ['KDEN', 'KCOS'],
    aircraftId: 'a',
    departAt: '2027-01-06T12:00:00Z',
    altitudeFt: 9500,
    tasKt: 115,
  };
  const phone = await install({ stored: { routes: { saved: [route] } } });
  await phone.open();
  await phone.tab('Route').click();
  await expect(phone.id('saved-route')).toContainText(/KDEN – KCOS.*9,500 ft/);
  await phone.id('saved-route').getByRole('button').first().click();
  await expect(phone.field('Offer code')).toBeVisible();
});
