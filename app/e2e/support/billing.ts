import { installToken, proToken, signIn, signUp } from '../../../server/test/support/callers';

async function storedFor(stack, session, account = null) {
  const token = session.signedIn?.token ?? session.installToken;
  const { body: entitlement } = await stack.call('GET', '/billing/entitlement', { token });
  return { session: { live: session }, billing: { entitlement }, account: { account } };
}

/** The stored rows of an install that has a month of Pro: `install({ stored: await proInstall(stack) })`. */
export const proInstall = async (stack) =>
  storedFor(stack, { installToken: await proToken(stack) });

/** The same, signed in to a new Pro account, or to the one with this email address. */
export async function proAccount(stack, email?: string) {
  const own = await (email ? installToken(stack) : proToken(stack));
  const { token, account } = await (email ? signIn(stack, email, own) : signUp(stack, own));
  return storedFor(stack, { installToken: own, signedIn: { token, account } }, account);
}

export async function redeem(phone, code: string) {
  await phone.field('Offer code').fill(code);
  await phone.button(/^Redeem$/).click();
}
