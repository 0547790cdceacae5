import { PASSWORD } from '../../../server/test/support/callers';
import { expect } from '.';

export async function fill(phone, fields, action) {
  for (const [label, text] of Object.entries(fields)) {
    await phone.page.getByLabel(label, { exact: true }).last().fill(text);
  }
  await phone.button(new RegExp(`^${action}$`)).click();
}

const openAccount = (phone) => phone.openFromMore(/^Account/);

export async function signInAs(phone, email: string) {
  await openAccount(phone);
  await fill(phone, { 'Email address': email, Password: PASSWORD }, 'Sign in');
  await expect(phone.text(`Signed in as ${email}`)).toBeVisible();
}

export async function signUpAs(phone, email: string) {
  await openAccount(phone);
  await phone.choice('I am new').click();
  await fill(phone, { 'Email address': email, 'New password': PASSWORD }, 'Create account');
}

export async function signOut(phone) {
  await openAccount(phone);
  await phone.button('Sign out').click();
  await expect(phone.button('Forgot your password?')).toBeVisible();
}

export async function deleteAccount(phone, password = PASSWORD) {
  await openAccount(phone);
  await phone.button('Delete account').click();
  await fill(phone, { Password: password }, 'Delete for good');
}

export async function saveAndList(phone) {
  await phone.button(/^Save to history/).click();
  await expect(phone.text('Saved to history')).toBeVisible();
  await phone.openFromMore('History');
}
