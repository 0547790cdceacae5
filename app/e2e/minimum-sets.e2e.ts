import { expect, test } from './support';
import { fitTray, setWeather } from './support/alerts';
import { proInstall } from './support/billing';
import { denverTaf, MINIMUMS } from './support/briefing';
import { fillIn } from './support/records';

const toggle = (phone, name) => phone.page.getByRole('switch', { name });

test("the first release's minimums become a set, and another is added, used and deleted", async ({
  stack,
  install,
}) => {
  stack.standin.weather.setTaf('KDEN', denverTaf().replace('FEW200', 'OVC009'));
  await setWeather(stack, 'KDEN', '18005KT 10SM OVC009');
  const phone = await install({
    stored: await proInstall(stack),
    settings: { minimums: MINIMUMS },
  });
  const tray = await fitTray(phone, 'granted');
  await phone.open();
  await expect(phone.id('minimums-in-use')).toContainText('Personal minimums');
  await expect(phone.id('verdict')).toHaveText('NO-GO');

  await phone.button('Edit minimums').click();
  await phone.button('Add a set').click();
  await expect(phone.field('Name of this set')).toHaveValue('');
  await fillIn(phone, { 'Name of this set': 'personal', 'Lowest ceiling': '500' });
  await toggle(phone, 'For instrument flight').click();
  await expect(toggle(phone, 'Approved for flight in icing')).not.toBeChecked();
  await phone.button('Save').click();
  await expect(phone.text('Another set has this name.')).toBeVisible();
  await phone.field('Name of this set').fill('IFR');
  await phone.button('Save').click();
  await expect(phone.choice('IFR')).toBeChecked();
  await expect(phone.id('margin-ceiling')).toContainText('min 500 ft');
  await expect(phone.id('verdict')).not.toHaveText('NO-GO');
  await expect(phone.text("needs an alternate under the FAA's rule")).toBeVisible();

  await phone.restart();
  await phone.button(/^Share$/).click();
  await expect(phone.id('share-card')).toContainText('IFR minimums');
  await phone.button(/^Close$/).click();
  await phone.choice('Personal').click();
  await expect(phone.id('verdict')).toHaveText('NO-GO');

  await phone.openFromMore('Settings');
  await expect(phone.id('alert-settings')).toContainText('Personal minimums');
  await toggle(phone, 'Minimums alerts').click();
  await expect.poll(() => tray.posted[0]?.body).toMatch(/\nPersonal minimums apply\.$/);

  await phone.tab('Brief').click();
  await phone.button('Edit minimums').click();
  await phone.button('Delete this set').click();
  await expect(phone.text('will be judged by IFR')).toBeVisible();
  await phone.id('confirm').click();
  await expect(phone.id('minimums-in-use')).toContainText('IFR minimums');
});

test('a mistyped minimum gives no GO until it is corrected, and 3.000 is read as meant', async ({
  stack,
  install,
}) => {
  await setWeather(stack, 'KDEN', '18005KT 10SM OVC008');
  const phone = await install({ settings: { minimums: { ...MINIMUMS, minCeilingFt: 3 } } });
  await phone.open();
  await expect(phone.id('verdict')).toHaveText('INCOMPLETE');
  await expect(phone.id('verdict-summary')).toContainText('looks mistyped');

  await phone.button('Edit minimums').click();
  await phone.field('Lowest ceiling').fill('3,50');
  await phone.button('Save').click();
  await expect(phone.text('This reads as 3.5. Must be 100 or more.')).toBeVisible();
  await fillIn(phone, { 'Strongest steady wind': '100' });
  await expect(phone.text('Must be 60 or less.')).toBeVisible();
  await phone.field('Strongest steady wind').fill('25');
  await fillIn(phone, { 'Lowest ceiling': '3.000', 'Night ceiling': '2.000' });
  await expect(phone.text('cannot be lower than by day')).toBeVisible();
  await phone.field('Night ceiling').fill('');
  await phone.button('Save').click();
  await expect(phone.id('verdict-summary')).toHaveText(
    'Ceiling 800 ft now, below your 3,000 ft minimum.'
  );
});

test('a first set is added beside the defaults, with cloud in feet and runways in metres', async ({
  install,
}) => {
  const phone = await install();
  await phone.open();
  await phone.openFromMore('Settings');
  await phone.page
    .getByRole('radiogroup', { name: 'Runway length' })
    .getByRole('radio', { name: 'm' })
    .click();
  await phone.tab('Brief').click();
  await phone.button('Edit minimums').click();
  await phone.button('Add a set').click();
  await fillIn(phone, { 'Name of this set': 'Student solo', 'Shortest runway': '5.000' });
  await phone.button('Save').click();
  await expect(phone.id('verdict-summary')).toHaveText(
    'The longest runway is 4,877 m, below your 5,000 m minimum.'
  );
  await expect(phone.id('margin-ceiling')).toContainText('min 3,000 ft');
  await expect(phone.id('runways')).toContainText('Too short');
  await phone.choice('Default').click();
  await expect(phone.id('verdict')).toHaveText('GO');
});
