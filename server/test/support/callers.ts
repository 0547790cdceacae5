import { randomUUID } from 'node:crypto';
import type { Stack } from './stack';

export const PASSWORD = 'cleared for takeoff';

/** The token of a new install that has no Pro. */
export const installToken = async (stack: Stack): Promise<string> =>
  (await stack.call('POST', '/auth/anonymous')).body.token;

/** The token of a new install that has a month of Pro. */
export async function proToken(stack: Stack): Promise<string> {
  const token = await installToken(stack);
  await stack.call('POST', '/offers/redeem', { token, body: { code: 'TEST-MONTHLY' } });
  return token;
}

/** A new account: `{token, account, entitlement, recoveryCode}`. By default it takes the install's Pro. */
export async function signUp(stack: Stack, token?: string, movePro = true) {
  const body = { email: `${randomUUID()}@example.com`, password: PASSWORD, movePro };
  return (await stack.call('POST', '/auth/sign-up', { token, body })).body;
}

/** The same account on another install. */
export async function signIn(stack: Stack, email: string, token?: string, movePro?: boolean) {
  const body = { email, password: PASSWORD, movePro };
  return (await stack.call('POST', '/auth/sign-in', { token, body })).body;
}
