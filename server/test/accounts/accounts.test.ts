import { MINUTE } from '@preflight/core/time';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { requireAccount } from '../../src/accounts';
import { startStack } from '../support';
import { installToken, PASSWORD, proToken, signIn, signUp } from '../support/callers';

let stack;
let now = Date.UTC(2027, 2, 1);

beforeAll(async () => {
  stack = await startStack({ clock: () => now, env: { TRUSTED_PROXIES: '127.0.0.1' } });
});
afterAll(() => stack.close());

const auth = (verb, body, token) => stack.call('POST', `/auth/${verb}`, { body, token });
const entitlement = (token) => stack.call('GET', '/billing/entitlement', { token });
const guard = (token) =>
  requireAccount(stack.context, { headers: { authorization: `Bearer ${token}` } });

it("carries an install's Pro to the account and its other phones, until sign-out", async () => {
  const phone = await proToken(stack);
  const { account, token } = await signUp(stack, phone);
  const tablet = await signIn(stack, ` ${account.email.toUpperCase()} `);
  expect(tablet).toMatchObject({ account, entitlement: { active: true } });
  await expect(guard(token)).resolves.toMatchObject({ accountId: account.id });
  await expect(guard(phone)).rejects.toMatchObject({ code: 'sign_in_required' });

  await auth('sign-out', undefined, token);
  expect((await entitlement(token)).status).toBe(401);
  expect((await entitlement(phone)).body.active).toBe(false);
  expect((await entitlement(tablet.token)).body.active).toBe(true);
});

it('stores no token, password or recovery code as given', async () => {
  const { token, recoveryCode } = await signUp(stack);
  const rows = (table) => stack.context.db.selectFrom(table).selectAll().execute();
  const stored = JSON.stringify([await rows('accounts'), await rows('sessions')]);
  expect(stored).toContain('scrypt$');
  for (const secret of [token, PASSWORD, recoveryCode]) expect(stored).not.toContain(secret);
});

it('refuses a taken address, a bad address and a short password', async () => {
  const { email } = (await signUp(stack)).account;
  expect((await auth('sign-up', { email, password: PASSWORD })).body.code).toBe('email_taken');
  const { message } = (await auth('sign-up', { email: 'pilot', password: 'short' })).body;
  expect(message).toMatch(/Enter an email address.*at least 10 characters/);
});

it('answers a wrong password and an unknown address alike, ten times at most', async () => {
  const { email } = (await signUp(stack)).account;
  const stranger = await auth('sign-in', { email: 'nobody@example.com', password: 'wrong' });
  const tries = await Promise.all(
    Array.from({ length: 12 }, () => auth('sign-in', { email, password: 'wrong' }))
  );
  expect(tries.filter(({ body }) => body.message === stranger.body.message)).toHaveLength(10);
  expect((await signIn(stack, email)).code).toBe('too_many_tries');
  now += 15 * MINUTE;
  expect((await signIn(stack, email)).account.email).toBe(email);
});

it('counts only wrong tries against an address, and none that it refused', async () => {
  const [careless, { account }] = [(await signUp(stack)).account, await signUp(stack)];
  const headers = { 'x-forwarded-for': '192.0.2.7' };
  const sixty = (email, password) =>
    Promise.all(
      Array.from({ length: 60 }, () =>
        stack.call('POST', '/auth/sign-in', { headers, body: { email, password } })
      )
    ).then((replies) => replies.map(({ status }) => status));
  expect((await sixty(careless.email, 'wrong')).filter((status) => status === 401)).toHaveLength(
    10
  );
  expect(new Set(await sixty(account.email, PASSWORD))).toEqual(new Set([200]));
});

it('finishes a sign-up or a recovery whose reply was lost, on that install alone', async () => {
  const phone = await proToken(stack);
  const { email } = (await signUp(stack, phone)).account;
  const again = (password, token) => auth('sign-up', { email, password }, token);
  expect((await again(PASSWORD, await installToken(stack))).body.code).toBe('email_taken');
  expect((await again('not the same one', phone)).body.code).toBe('email_taken');
  const { body: first } = await again(PASSWORD, phone);
  expect(first.entitlement.active).toBe(true);

  const recovery = { email, password: 'a new long password', recoveryCode: first.recoveryCode };
  await auth('recover', recovery, phone);
  expect((await auth('recover', recovery, await installToken(stack))).status).toBe(401);
  const { body: second } = await auth('recover', recovery, phone);
  expect((await entitlement(second.token)).body.active).toBe(true);
  expect((await auth('recover', recovery, phone)).status).toBe(401);
  expect((await auth('recover', { ...recovery, recoveryCode: second.recoveryCode })).status).toBe(
    200
  );
});

it('lets the newest recovery code set a password once, and signs other phones out', async () => {
  const { account, token, recoveryCode: first } = await signUp(stack);
  const { recoveryCode } = (await auth('recovery-code', { password: PASSWORD }, token)).body;
  const next = { email: account.email, password: 'a new long password' };
  const recover = (code) => auth('recover', { ...next, recoveryCode: code });

  expect((await recover(first)).status).toBe(401);
  const { body } = await recover(recoveryCode.toLowerCase().replaceAll('-', ' '));
  expect(body).toMatchObject({ account, recoveryCode: expect.not.stringMatching(recoveryCode) });
  expect((await recover(recoveryCode)).status).toBe(401);
  expect((await entitlement(token)).status).toBe(401);
  expect((await signIn(stack, account.email)).code).toBe('wrong_credentials');
  expect((await auth('sign-in', next)).status).toBe(200);
});

it.each([
  ['with dashes and spaces mixed', (code) => code.replace('-', ' ').replace(/-(\w+)$/, '\n$1')],
  ['from a note', (code) => `Preflight N123AB, recovery code: ${code}`],
])('takes a recovery code %s', async (_how, written) => {
  const { account, recoveryCode } = await signUp(stack);
  const body = { email: account.email, password: PASSWORD, recoveryCode: written(recoveryCode) };
  expect((await auth('recover', body)).status).toBe(200);
});

it('deletes an account with its password, and leaves its Pro on that phone', async () => {
  const { account } = await signUp(stack, await proToken(stack));
  const phone = await installToken(stack);
  const { token } = await signIn(stack, account.email, phone);
  expect((await auth('delete-account', { password: 'wrong' }, token)).status).toBe(401);
  expect((await auth('delete-account', { password: PASSWORD }, token)).status).toBe(200);
  expect((await entitlement(token)).status).toBe(401);
  expect((await signIn(stack, account.email)).code).toBe('wrong_credentials');
  expect((await entitlement(phone)).body.active).toBe(true);
  const ids = [account.id, (await signUp(stack)).account.id];
  expect((await auth('gone', { ids }, phone)).body.ids).toEqual([account.id]);
});

it('deletes an account from its web page, with its password', async () => {
  const phone = await proToken(stack);
  const { account, token } = await signUp(stack, phone);
  const submit = (fields) =>
    fetch(`${stack.url}/delete-account`, { method: 'POST', body: new URLSearchParams(fields) });
  const form = await (await fetch(`${stack.url}/delete-account`)).text();
  expect(form).toContain('Pro time from offer codes ends with the account');
  expect((await submit({ email: '"><b>', password: PASSWORD })).status).toBe(400);
  const wrong = await submit({ email: account.email, password: 'wrong' });
  expect(await wrong.text()).toMatch(new RegExp(`do not match[^]*value="${account.email}"`));
  expect((await entitlement(token)).body.active).toBe(true);

  const done = await submit({ email: account.email, password: PASSWORD });
  expect(await done.text()).toContain('Your account is deleted');
  expect((await auth('gone', { ids: [account.id] }, phone)).body.ids).toEqual([account.id]);
});

it("counts a wrong password on that page against the account's limit", async () => {
  const { email } = (await signUp(stack)).account;
  const submit = (password) =>
    fetch(`${stack.url}/delete-account`, {
      method: 'POST',
      body: new URLSearchParams({ email, password }),
    });
  await Promise.all(Array.from({ length: 10 }, () => submit('wrong')));
  const refused = await submit(PASSWORD);
  expect(refused.status).toBe(429);
  expect(await refused.text()).toContain('Nothing was deleted. Too many tries.');
});

it('gives a token to a call that is labelled JSON and has no body', async () => {
  const headers = { 'content-type': 'application/json' };
  const reply = await fetch(`${stack.url}/auth/anonymous`, { method: 'POST', headers });
  expect((await entitlement((await reply.json()).token)).status).toBe(200);
});
