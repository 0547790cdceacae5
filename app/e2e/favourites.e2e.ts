import { expect, test } from './support';
import { briefAirport } from './support/briefing';

const TWENTY =
  'KAPA KBJC KCOS KFNL KPUB KALS KASE KCAG KDRO KEGE KGJT KGUC KGXY KLHX KTEX KLMO KBDU KMTJ KRIL KTAD'.split(
    ' '
  );
const withFavourites = (favourites) => ({ stored: { places: { recents: [], favourites } } });

function countCalls({ page }) {
  const calls = [];
  page.on('request', (request) => {
    if (/^\/(metar|taf|notams|tfrs|area|airports)$/.test(new URL(request.url()).pathname))
      calls.push(request.url());
  });
  return calls;
}

test('twenty favourites take no more calls than one briefing, and show offline', async ({
  install,
}) => {
  const phone = await install(withFavourites(TWENTY));
  await phone.open();
  await expect(phone.id('verdict')).toHaveText('GO');
  const calls = countCalls(phone);
  await phone.button('Favorites').click();
  await expect(phone.id('glance-verdict')).toHaveCount(21);
  expect(calls).toHaveLength(2);
  await expect(phone.id('favourite-KDEN')).toContainText(/GOVFRWind.*kt.*min ago$/s);
  await expect(phone.id('favourite-KFNL')).toContainText(/NO-GOIFR.*below your/);
  await expect(phone.id('favourite-KTEX')).toContainText('NO-GO');

  await phone.setOffline(true);
  await phone.restart();
  await phone.button('Favorites').click();
  await expect(phone.id('favourite-KDEN')).toContainText(/INCOMPLETEVFR/);
  await expect(phone.id('glance-verdict').filter({ hasText: /^GO$/ })).toHaveCount(0);
  await phone.id('favourite-KFNL').click();
  await expect(phone.id('briefed-airport')).toHaveText('KFNL');
  await expect(phone.id('verdict')).toHaveText('NO-GO');
});

test('a failure seen at one airport holds for the cached briefing of another', async ({
  install,
  stack,
}) => {
  const phone = await install();
  await phone.open();
  await expect(phone.id('verdict')).toHaveText('GO');
  await phone.page.route('**/notams?*', (route) => route.fulfill({ status: 503 }));
  await briefAirport(phone, 'KCOS');
  await expect(phone.id('warning-notam')).toBeVisible();

  // No reply comes, so only the cache can be on the screen.
  await phone.page.route(`${stack.url}/*?*`, () => {});
  await briefAirport(phone, 'KDEN');
  await expect(phone.id('briefed-airport')).toHaveText('KDEN');
  expect(await phone.id('verdict').textContent()).toBe('INCOMPLETE');
  await expect(phone.id('warning-notam')).toContainText('Last read');
});

test('an unreachable backend is one banner, and no source is blamed', async ({
  install,
  stack,
}) => {
  const phone = await install();
  await phone.open();
  await phone.page.route(`${stack.url}/*?*`, (route) => route.abort());
  await briefAirport(phone, 'KCOS');
  await expect(phone.id(/^warning-/)).toHaveText([/^No source reached/]);
  await expect(phone.id('verdict-hero')).toContainText('Nothing could be checked.');
  await expect(phone.id('trend')).toContainText('was not reached');
});

test('Brief opens on the home airport after a restart, and follows a new home', async ({
  install,
}) => {
  const phone = await install();
  await phone.open();
  await briefAirport(phone, 'KCOS');
  await phone.restart();
  await expect(phone.id('briefed-airport')).toHaveText('KDEN');

  await briefAirport(phone, 'KCOS');
  await phone.openFromMore('Settings');
  await phone.button('Home airport').click();
  await phone.field('Search airports').fill('vail');
  await phone.id('airport-KEGE').getByRole('button').first().click();
  await phone.tab('Brief').click();
  await expect(phone.id('briefed-airport')).toHaveText('KEGE');
});
