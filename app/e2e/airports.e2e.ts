import { expect, test } from './support';

test('the directory finds an airport, shows its details and remembers a favourite', async ({
  install,
}) => {
  const phone = await install();
  await phone.open();
  await phone.openFromMore('Airport directory');
  await phone.field('Search airports').fill('no such field');
  await expect(phone.text('No airport matches')).toBeVisible();

  await phone.field('Search airports').fill('  palo ALTO ');
  await phone.button('Add KPAO to favorites').click();
  await phone.button(/^KPAO/).click();
  await expect(phone.text('Runway 13/31')).toBeVisible();
  await expect(phone.text('142° / 322°')).toBeVisible();
  await expect(phone.text('118.6').first()).toBeVisible();

  await phone.button('Open briefing').click();
  await expect(phone.tab('Brief')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.text('KPAO').first()).toBeVisible();

  await phone.restart();
  await phone.openFromMore('Airport directory');
  await expect(phone.button('Remove KPAO from favorites')).toHaveCount(2);
});

test('Nearby lists stations by distance with their category, and names a failed source', async ({
  install,
  stack,
}) => {
  const phone = await install({ position: { latitude: 39.91, longitude: -105.12 } });
  await phone.open();
  await phone.openFromMore('Nearby');
  const stations = phone.id(/^station-/);
  await expect(stations.first()).toContainText(/KBJC.*MVFR/s);
  const distances = (await stations.allInnerTexts()).map((text) =>
    Number(/([\d.]+) nm/.exec(text)[1])
  );
  expect(distances.length).toBeGreaterThan(3);
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  expect(distances.at(-1)).toBeLessThanOrEqual(50);

  stack.standin.fail('metar');
  await stack.refresh();
  await phone.button('Use my location').click();
  await expect(phone.text('METAR source unavailable')).toBeVisible();
});

test('offline, Nearby lists stations from the directory, without categories', async ({
  install,
}) => {
  const phone = await install({ position: { latitude: 39.91, longitude: -105.12 } });
  await phone.open();
  await phone.setOffline(true);
  await phone.openFromMore('Nearby');
  await expect(phone.id(/^station-/).first()).toContainText('KBJC');
  await expect(phone.id(/^station-/).filter({ hasText: /VFR|UNKNOWN/ })).toHaveCount(0);
});

test('without location, Nearby asks for an airport', async ({ install }) => {
  const phone = await install();
  await phone.open();
  await phone.openFromMore('Nearby');
  await expect(phone.text('Location is off')).toBeVisible();
  await phone.button('Around airport').click();
  await phone.field('Search airports').fill('cos');
  await phone.field('Search airports').press('Enter');
  await expect(phone.id(/^station-/).first()).toContainText('KCOS');
});
