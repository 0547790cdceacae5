import { expect, test } from './support';
import { redeem } from './support/billing';

test('Route opens Subscribe, an invalid code leaves Pro off, and a good one leads on', async ({
  install,
}) => {
  const phone = await install();
  await phone.open();
  await phone.tab('Route').click();
  await expect(phone.page.getByRole('heading', { name: 'Subscribe' })).toBeVisible();

  await redeem(phone, 'NOT-A-CODE');
  await expect(phone.id('code-refused')).toContainText("We don't recognize this code");
  await expect(phone.id('pro-status')).toContainText('Pro is off');
  await expect(phone.id('tab-lock')).toBeVisible();

  await redeem(phone, 'TEST-MONTHLY');
  await expect(phone.id('code-granted')).toContainText('1 month of Pro');
  await phone.button('Continue').click();
  await expect(phone.id('pro-status')).toBeHidden();
  await expect(phone.id('tab-lock')).toBeHidden();
  await expect(phone.tab('Route')).toHaveAttribute('aria-selected', 'true');
});
