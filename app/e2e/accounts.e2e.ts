import { startStack } from '../../server/test/support';
import { PASSWORD } from '../../server/test/support/callers';
import { expect, test } from './support';
import { fill } from './support/accounts';
import { proAccount, proInstall, redeem } from './support/billing';
import { answerFrom } from './support/circumstances';

const EMAIL = 'pilot@example.com';

test('an account made at setup carries Pro to a second phone, and can be recovered and deleted', async ({
  install,
}) => {
  const first = await install({ settings: null });
  await first.open();
  await first.beginSetup();
  await redeem(first, 'TEST-ANNUAL');
  await expect(first.id('code-granted')).toBeVisible();
  await first.button('Sign in or create an account').click();
  await first.choice('I am new').click();
  await fill(first, { 'Email address': EMAIL, 'New password': 'short' }, 'Create account');
  await expect(first.text('Use at least 10 characters.')).toBeVisible();
  await fill(first, { 'New password': 'a long password' }, 'Create account');
  const recoveryCode = await first.id('recovery-code').innerText();
  await first.button(/^Back$/).click();
  await first.button('Stay and save it').click();
  await first.button('I have saved it').click();
  await first.button(/^Back$/).click();
  await first.button('Move to my account').click();
  await expect(first.button(`Signed in as ${EMAIL}`)).toBeVisible();
  await expect(first.text('Pro is on')).toBeVisible();
  await first.finishSetup();

  const second = await install();
  await second.open();
  await second.openFromMore('Account');
  await fill(second, { 'Email address': EMAIL, Password: 'forgotten' }, 'Sign in');
  await expect(second.text('That email address and password do not match.')).toBeVisible();
  await second.button('Forgot your password?').click();
  await fill(
    second,
    { 'Recovery code': recoveryCode, 'New password': 'another long one' },
    'Set new password'
  );
  await second.button('I have saved it').click();
  await expect(second.id('tab-lock')).toBeHidden();

  await first.restart();
  await expect(first.id('tab-lock')).toBeVisible();
  await expect(first.id('session-ended')).toContainText(`signed out of ${EMAIL}`);
  await first.openFromMore('Account');
  await fill(first, { 'Email address': EMAIL, Password: 'another long one' }, 'Sign in');
  await expect(first.id('tab-lock')).toBeHidden();
  await first.setOffline(true);
  await first.button('Sign out').click();
  await expect(first.id('tab-lock')).toBeVisible();
  await fill(first, { 'Email address': EMAIL, Password: 'another long one' }, 'Sign in');
  await expect(first.text(/could not be reached.*your records work as before/)).toBeVisible();

  await second.button('Delete account').click();
  await fill(second, { Password: 'another long one' }, 'Delete for good');
  await expect(second.button('Forgot your password?')).toBeVisible();
  await expect(second.id('tab-lock')).toBeHidden();
});

test('a spell on the demo backend does not cost an install its Pro', async ({ stack, install }) => {
  const demo = await startStack({ mode: 'demo', standin: stack.standin });
  const phone = await install({ stored: await proInstall(stack) });
  await answerFrom(phone, demo);
  await phone.open();
  await expect(phone.text('Demo data, not for flight').first()).toBeVisible();
  await phone.openFromMore('Subscription');
  await expect(phone.button('Start free trial')).toBeVisible();

  await phone.page.unrouteAll({ behavior: 'wait' });
  await demo.close();
  await phone.restart();
  await phone.openFromMore('Subscription');
  await expect(phone.id('pro-status')).toContainText('Pro is on');
});

test('signing in from Subscribe leads on, and a lost reply to deleting costs no Pro', async ({
  stack,
  install,
}) => {
  const { email } = (await proAccount(stack)).account.account;
  const phone = await install();
  await phone.open();
  await phone.tab('Route').click();
  await phone.button('Sign in').click();
  await fill(phone, { 'Email address': email, Password: PASSWORD }, 'Sign in');
  await expect(phone.text(`Signed in as ${email}`)).toBeVisible();
  await phone.button(/^Back$/).click();
  await expect(phone.page.getByRole('heading', { name: 'Route', exact: true })).toBeVisible();

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await phone.page.route('**/auth/delete-account', loseReply, { times: 1 });
  await phone.openFromMore('Account');
  await phone.button('Delete account').click();
  await fill(phone, { Password: PASSWORD }, 'Delete for good');
  await expect(phone.text('could not be reached')).toBeVisible();
  await phone.button('Delete for good').click();
  await expect(phone.id('toast')).toContainText('Your account is deleted');
  await expect(phone.button('Forgot your password?')).toBeVisible();
  await expect(phone.id('tab-lock')).toBeHidden();
});
