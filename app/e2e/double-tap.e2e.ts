import { expect, test } from './support';

/** Two separate taps on one spot, as a thumb makes them. */
async function tapTwice({ page }, target) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.mouse.click(x + width / 2 + 6, y + height / 2 - 4, { delay: 60 });
}

test('a double tap skips no step of setup', async ({ install }) => {
  const phone = await install({ settings: { setupDone: false } });
  await phone.open();
  for (const name of ['I understand', 'Continue', 'Not now'])
    await tapTwice(phone, phone.button(name));
  await phone.button('Open my briefing').click({ trial: true });
  await expect(phone.field('Offer code')).toBeVisible();
});

test('a double tap buys once, and a stepper counts every tap', async ({ install }) => {
  const phone = await install();
  let bought = 0;
  phone.page.on('request', (request) => (bought += Number(request.url().endsWith('-purchase'))));
  await phone.open();
  await phone.openFromMore('Subscription');
  await phone.page.getByRole('radio', { name: 'Annual plan' }).click();
  await tapTwice(phone, phone.button(/^Subscribe$/));
  await expect(phone.id('pro-status')).toContainText('Annual plan');
  expect(bought).toBe(1);

  await phone.openFromMore('Settings');
  await phone.button('Smaller text').dblclick();
  await expect(phone.text('80%')).toBeVisible();
});

test('a quick tap on the next choice counts', async ({ install }) => {
  const phone = await install();
  await phone.open();
  await phone.openFromMore('Subscription');
  const [monthly, annual] = ['Monthly plan', 'Annual plan'].map((name) =>
    phone.page.getByRole('radio', { name })
  );
  await annual.click({ trial: true });
  const [upper, lower] = [await monthly.boundingBox(), await annual.boundingBox()];
  await phone.page.mouse.click(upper.x + 60, upper.y + upper.height - 3);
  await phone.page.mouse.click(lower.x + 60, lower.y + 3);
  await expect(annual).toBeChecked();
});
