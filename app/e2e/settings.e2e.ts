import { expect, test } from './support';

test('setup needs a home airport, and keeps the choices made', async ({ install }) => {
  const phone = await install({ settings: null });
  await phone.open();
  await expect(phone.text('does not replace an official briefing')).toBeVisible();
  await phone.button('I understand').click();
  await phone.choice('Transport Canada').click();
  await phone.button('Continue').click();
  await expect(phone.text('Choose your home airport')).toBeVisible();

  await phone.button('Back').click();
  await phone.beginSetup('CYYZ');
  await phone.finishSetup();
  await phone.restart();
  await phone.openFromMore('Settings');
  await expect(phone.choice('Transport Canada')).toBeChecked();
  await expect(phone.button('Home airport: CYYZ')).toBeVisible();
});

test("minimums are checked, typed in the pilot's units, and never lost without a question", async ({
  install,
}) => {
  const phone = await install();
  await phone.open();
  await phone.openFromMore('Personal minimums');
  await phone.field('Lowest ceiling').fill('1,500');
  await phone.field('Lowest visibility').fill('three');
  await phone.button('Save').click();
  await expect(phone.text('"three" is not a number')).toBeVisible();

  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await phone.field('Lowest visibility').fill('2,5');
  await phone.field('Strongest gust').fill('10');
  await phone.button('Save').click();
  await expect(phone.text('cannot be below your steady wind limit')).toBeVisible();
  await phone.field('Strongest gust').fill('28');
  await phone.button('Save').click();

  await phone.openFromMore('Settings');
  await phone.choice('m').first().click();
  await phone.openFromMore('Personal minimums');
  await expect(phone.field('Lowest ceiling')).toHaveValue('457');
  await phone.button('Save').click();

  await phone.restart();
  const stored = await phone.page.evaluate(
    () => JSON.parse(localStorage.settings).minimumSets[0].minimums
  );
  expect(stored).toMatchObject({ minCeilingFt: 1500, minVisibilitySm: 2.5, maxGustKt: 28 });
});

test('the text scale runs from 80 to 200% and reaches other screens', async ({ install }) => {
  const phone = await install({ settings: { textScale: 0.8 } });
  await phone.open();
  await phone.openFromMore('Settings');
  await expect(phone.button('Smaller text')).toBeDisabled();
  for (let step = 0; step < 12; step++) await phone.button('Larger text').click();
  await expect(phone.button('Larger text')).toBeDisabled();
  await phone.button('Back').click();
  await expect(phone.text('Checklists')).toHaveCSS('font-size', '32px');
});

test('unreadable saved data is set aside and the pilot is told', async ({ install }) => {
  const phone = await install({ stored: { places: { favourites: 'KASE' } } });
  await phone.open();
  await expect(phone.text('could not be read')).toBeVisible();
  const kept = await phone.page.evaluate(() =>
    Object.entries(localStorage).find(([name]) => name.startsWith('places.unreadable'))
  );
  expect(kept[1]).toContain('KASE');
});
