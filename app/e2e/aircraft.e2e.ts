import { expect, test } from './support';
import { proInstall } from './support/billing';
import { fillIn, TRAINER } from './support/records';

test('an aircraft is added, loaded, edited and deleted', async ({ install }) => {
  const phone = await install();
  await phone.open();
  await phone.tab('Aircraft').click();
  await expect(phone.text('No aircraft yet')).toBeVisible();

  await phone.button('Add aircraft').click();
  await fillIn(phone, {
    'Tail number': 'n200pf',
    'Empty weight': '1,495',
    'Empty arm': '101,4',
    'Max gross weight': '2 200',
    'Cruise TAS': '110',
    'Usable fuel': '40',
    'Fuel arm': '96',
    'Fuel burn': '8',
  });
  await phone.button('Add station').click();
  await fillIn(phone, { Name: 'Seats', Arm: '64' }, 'Station 1');
  const corners = [
    ['90', '1400'],
    ['102', '1400'],
    ['90', '2200'],
    ['102', '2200'],
  ];
  for (const [index, [Arm, Weight]] of corners.entries()) {
    await fillIn(phone, { Arm, Weight }, `Corner ${index + 1}`);
  }
  await phone.button('Save').click();
  await expect(phone.text('The outline crosses itself.')).toBeVisible();
  await phone.button('Move Corner 4 up').click();
  await expect(phone.text('The outline crosses itself.')).toBeHidden();
  await phone.button('Save').click();

  await phone.button('N200PF').click();
  await fillIn(phone, { Seats: '380', Fuel: '30' });
  await phone.button('Edit aircraft').click();
  await fillIn(phone, { Name: 'Front seats' }, 'Station 1');
  await phone.button('Save').click();

  await phone.restart();
  await phone.tab('Aircraft').click();
  await phone.button('N200PF').click();
  await expect(phone.field('Front seats')).toHaveValue('380');
  await expect(phone.id('balance-verdict')).toHaveText('Within limits2,055 lb at 94.01 in');

  await phone.button('Edit aircraft').click();
  await phone.button('Delete aircraft').click();
  await phone.id('confirm').click();
  await expect(phone.text('No aircraft yet')).toBeVisible();
});

test('a load that is refused comes back as typed, not as its first digits', async ({ install }) => {
  const phone = await install({ stored: { aircraft: { list: [TRAINER] } } });
  await phone.open();
  await phone.tab('Aircraft').click();
  await phone.button('N100PF').click();
  await phone.field('Baggage').pressSequentially('150');
  await fillIn(phone, { 'Front seats': '340' });

  await phone.restart();
  await phone.tab('Aircraft').click();
  await phone.button('N100PF').click();
  await expect(phone.field('Baggage')).toHaveValue('150');
  await expect(phone.field('Front seats')).toHaveValue('340');
  await expect(phone.id('balance-verdict')).not.toContainText('Within limits');
  await fillIn(phone, { Baggage: '100' });
  await expect(phone.id('balance-verdict')).toContainText('Within limits2,140 lb');
});

test('a what-if is a copy of the loading, shown beside it', async ({ install, stack }) => {
  const phone = await install({
    stored: { aircraft: { list: [TRAINER] }, ...(await proInstall(stack)) },
  });
  await phone.open();
  await phone.tab('Aircraft').click();
  await phone.button('N100PF').click();
  await fillIn(phone, { 'Front seats': '340', 'Rear seats': '300', Fuel: '53' });
  await phone.button('Duplicate as what-if').click();

  await fillIn(phone, { Name: 'W' });
  await phone.field('Name').press('Backspace');
  await expect(phone.page.getByRole('heading', { name: 'What-if 1' })).toBeVisible();
  await fillIn(phone, { Name: 'Less fuel', Fuel: '35' });
  await expect(phone.id('side-by-side')).toContainText('Weight2,658 lb2,550 lb');
  await expect(phone.id('side-by-side')).toContainText('Out of limitsWithin limits');

  await phone.button('Back').click();
  await expect(phone.field('Fuel')).toHaveValue('53');
  await phone.button(/Less fuel.*Within limits/).click();
  await phone.button('Delete what-if').click();
  await phone.id('confirm').click();
  await expect(phone.button('Duplicate as what-if')).toBeVisible();
  await expect(phone.button(/Less fuel/)).toBeHidden();
});

test('without Pro a saved what-if stays readable, and a new one opens Subscribe', async ({
  install,
}) => {
  const saved = {
    id: 'solo',
    aircraftId: TRAINER.id,
    name: 'Solo',
    weights: { front: 170 },
    fuelGal: 20,
  };
  const phone = await install({ stored: { aircraft: { list: [TRAINER], scenarios: [saved] } } });
  await phone.open();
  await phone.tab('Aircraft').click();
  await phone.button('N100PF').click();
  await phone.button(/Solo/).click();
  await expect(phone.id('side-by-side')).toContainText('Weight1,700 lb1,990 lb');
  await expect(phone.field('Fuel')).toBeHidden();

  await phone.button('Back').click();
  await phone.button('Duplicate as what-if').click();
  await expect(phone.field('Offer code')).toBeVisible();
});

test('stations share a limit, the landing shows beside takeoff, and kilograms change nothing stored', async ({
  install,
}) => {
  const phone = await install({
    stored: { aircraft: { list: [TRAINER, { ...TRAINER, id: 'other', tail: 'N2' }] } },
  });
  await phone.open();
  await phone.tab('Aircraft').click();
  await phone.button('N100PF').click();
  await phone.button('Edit aircraft').click();
  await fillIn(phone, { 'Tail number': 'n2', 'Empty weight': '1400' });
  await expect(phone.text('Another of your aircraft has this tail number.')).toBeVisible();
  await expect(phone.text('does not reach down to the empty weight')).toBeVisible();
  await fillIn(phone, { 'Tail number': 'N100PF', 'Empty weight': '1700' });
  await phone.button('Add shared limit').click();
  for (const name of ['Rear seats', 'Baggage'])
    await phone.page.getByRole('switch', { name }).click();
  await fillIn(phone, { 'Limit together': '200' });
  await phone.button('Save').click();

  await fillIn(phone, {
    'Front seats': '340',
    'Rear seats': '150',
    Baggage: '60',
    Fuel: '40',
    'Fuel to be burned': '30',
  });
  await expect(
    phone.text('Rear seats and Baggage together are 10 lb over the 200 lb maximum.')
  ).toBeVisible();
  await expect(phone.id('balance-figures')).toContainText('Weight2,490 lb2,310 lb');

  await phone.openFromMore('Settings');
  for (const unit of ['kg', 'L'])
    await phone.page.getByRole('radio', { name: unit, exact: true }).click();
  await phone.tab('Aircraft').click();
  await expect(phone.field('Front seats')).toHaveValue('154.22');
  await expect(phone.id('balance-figures')).toContainText('Weight1,129.45 kg1,047.8 kg');
});

test('a double tap removes one station', async ({ install }) => {
  const phone = await install({ stored: { aircraft: { list: [TRAINER] } } });
  await phone.open();
  await phone.tab('Aircraft').click();
  await phone.button('N100PF').click();
  await phone.button('Edit aircraft').click();
  await phone.button('Remove Station 1').dblclick({ delay: 60 });
  await phone.button('Save').click();
  await expect(phone.field('Rear seats')).toBeVisible();
  await expect(phone.field('Front seats')).toHaveCount(0);
});
