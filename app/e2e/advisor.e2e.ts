import { expect, test } from './support';

test('the instructor answers a question, and removes and adds facts with a tap', async ({
  install,
}) => {
  const phone = await install();
  await phone.open();
  await phone.openFromMore('Endorsements');
  const understood = phone.id('understood');
  await phone.field('Scenario').fill('Student will solo to another airport tomorrow night');
  await phone.button('Find endorsements').click();

  await expect(understood).toContainText('How far away is the other airport?');
  await expect(phone.id('advised-A.9')).toContainText('Only if');
  await phone.button('Cross-country').click();
  await expect(understood).toContainText('A.5, A.9, A.10');
  await expect(understood).not.toContainText('How far away');

  await phone.button('Remove: Night').click();
  await expect(phone.id('advised-A.5')).toHaveCount(0);
  await phone.button('Add a fact').click();
  await phone.field('Search the facts').fill('period');
  await phone.button('Solo period running out').click();
  await expect(understood).toContainText('A.7, A.9, A.10');

  await phone.field('Scenario').fill('Student is ready for a night solo');
  await expect(phone.id('advised-A.5')).toContainText('Sign now');
  await expect(phone.id('advised-A.9')).toHaveCount(0);

  await phone.field('Scenario').fill('Student is ready for a night solo if the wind drops');
  await expect(phone.id('unplaced')).toContainText('if the wind drops');
  await expect(phone.id('advised-A.5')).toContainText('Likely');
  await expect(phone.text('Sign now')).toHaveCount(0);
  await phone.button('The facts are right').click();
  await expect(phone.id('advised-A.5')).toContainText('Sign now');
});
