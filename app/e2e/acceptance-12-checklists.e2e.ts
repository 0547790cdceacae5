import { expect, test } from './support';
import { fillIn, group } from './support/records';

test('a checklist is created, reordered, run and deleted, and each change survives a restart', async ({
  install,
}) => {
  const phone = await install();
  const items = phone.page.getByRole('checkbox');
  const restart = async () => {
    await phone.restart();
    await phone.openFromMore('Checklists');
  };
  await phone.open();
  await phone.openFromMore('Checklists');
  await expect(phone.text('No checklists yet')).toBeVisible();

  await phone.button('Add checklist').click();
  await phone.button('Save').click();
  await expect(phone.text('Add an item, or remove this phase.')).toBeVisible();
  await fillIn(phone, { 'Checklist name': 'Trainer', 'Phase name': 'Takeoff', 'Item 1': 'Flaps' });
  await expect(phone.text('Check the marked fields.')).toBeHidden();
  await phone.button('Add phase').click();
  await fillIn(phone, { 'Phase name': 'Preflight', 'Item 1': 'Oil' }, 'Phase 2');
  await group(phone, 'Phase 2').getByRole('button', { name: 'Add item' }).click();
  await fillIn(phone, { 'Item 2': 'Fuel' }, 'Phase 2');
  await phone.button('Save').click();
  await phone.button('Trainer').click();
  await expect(items).toHaveText(['Flaps', 'Oil', 'Fuel']);
  await items.filter({ hasText: 'Fuel' }).click();

  await phone.button('Edit checklist').click();
  await group(phone, 'Phase 2').getByRole('button', { name: 'Move Item 2 up' }).click();
  await phone.button('Move Phase 2 up').click();
  await phone.button('Save').click();
  await expect(items).toHaveText(['Fuel', 'Oil', 'Flaps']);
  await items.filter({ hasText: 'Oil' }).click();

  await restart();
  await phone.button(/Trainer.*2 of 3 checked/).click();
  await expect(items).toHaveText(['Fuel', 'Oil', 'Flaps']);
  await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveText(['Fuel', 'Oil']);
  await phone.button('Reset').click();
  await phone.id('confirm').click();
  await expect(phone.text('0 of 3 checked')).toBeVisible();

  await phone.button('Edit checklist').click();
  await phone.button('Delete checklist').click();
  await phone.id('confirm').click();
  await expect(phone.text('No checklists yet')).toBeVisible();
  await restart();
  await expect(phone.text('No checklists yet')).toBeVisible();
});
