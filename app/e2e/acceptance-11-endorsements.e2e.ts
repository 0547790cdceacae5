import { expect, test } from './support';

test('a first solo cross-country is answered under Solo and XC, with library text', async ({
  install,
}) => {
  const phone = await install();
  await phone.open();
  await phone.setOffline(true);
  await phone.openFromMore('Endorsements');
  const scenario = phone.field('Scenario');

  await scenario.fill('solo');
  await phone.button('Find endorsements').click();
  await expect(phone.text('Describe the scenario in at least 10 characters.')).toBeVisible();

  await scenario.fill("My student's first solo cross-country is on Saturday, no night");
  await expect(phone.id('understood')).toContainText('Cross-country');
  await expect(phone.id('understood')).toContainText('Ruled out: Night');
  const solo = phone.id('stage-SOLO').getByTestId('advised-A.6');
  await expect(solo).toContainText('Must already hold');
  await expect(solo).toContainText('permission to fly alone in one make and model');
  const crossCountry = phone.id('stage-XC');
  await expect(crossCountry.getByText('Sign now')).toHaveCount(2);
  await expect(crossCountry.getByTestId('advised-A.9')).toContainText(
    'does not release any one trip'
  );
  await expect(crossCountry.getByTestId('advised-A.10')).toContainText('That flight only');

  await scenario.fill('Where is a good place for lunch?');
  await expect(phone.text('No endorsements matched; browse the library')).toBeVisible();
  await phone.button('Browse the library').click();
  await expect(phone.id(/^endorsement-/)).toHaveCount(96);
  await phone.field('Search the library').fill('taildragger');
  await expect(phone.id(/^endorsement-/)).toHaveCount(1);
  await phone.button(/Tailwheel airplane/).click();
  await expect(phone.text(/wheel landings/)).toBeVisible();
  await phone.button('Close').click();

  await phone.choice('Advisor').click();
  await expect(scenario).toHaveValue('Where is a good place for lunch?');
});

test('another authority gets its own sign-offs and no FAA numbers', async ({ install }) => {
  const phone = await install({ settings: { authority: 'TC' } });
  await phone.open();
  await phone.openFromMore('Endorsements');
  await phone.field('Scenario').fill('student first solo cross-country');
  await phone.button('Find endorsements').click();

  await expect(phone.id('stage-SOLO')).toContainText('CAR 401.69');
  await expect(phone.text(/No separate sign-off for a solo cross-country/)).toBeVisible();
  await expect(phone.text(/\bA\.\d/)).toHaveCount(0);
});
