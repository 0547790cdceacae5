import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY } from '@preflight/core/time';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createCampaign } from '../../src/billing/offers/campaigns';
import { reportUse } from '../../src/billing/offers/reports';
import { createPostgresDatabase, hasPostgres, startStack } from '../support';

async function post(url, path, token, body = {}) {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
  return (await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) })).json();
}
const install = async (url) => (await post(url, '/auth/anonymous', 'none')).token;
const redeem = (url, token, code) => post(url, '/offers/redeem', token, { code });

async function startInstance(env) {
  const child = fork(join(import.meta.dirname, 'instance.ts'), {
    execArgv: ['--liftoff-only', '--import', 'tsx'],
    env: { PATH: process.env.PATH, ...env },
  });
  const exited = once(child, 'exit');
  const [url] = await once(child, 'message');
  return { url, exited, stop: () => (child.connected && child.disconnect(), exited) };
}

const DATABASES = {
  async PGlite() {
    const folder = await mkdtemp(join(tmpdir(), 'preflight-'));
    return { env: { DATA_DIR: folder }, drop: () => rm(folder, { recursive: true }) };
  },
  async PostgreSQL() {
    const { url, drop } = await createPostgresDatabase();
    return { env: { DATABASE_URL: url }, drop };
  },
};

describe.each(hasPostgres() ? ['PGlite', 'PostgreSQL'] : ['PGlite'])('on %s', (kind) => {
  let database, stack;
  const start = async () =>
    (stack = await startStack({ database: 'exclusive', env: database.env }));
  const offer = (name, cap) =>
    createCampaign(stack.context.db, {
      name,
      benefit: { unit: 'days', count: 10 },
      codes: { shared: name, cap },
    });

  async function expectUses(name, count) {
    const { uses, days } = await reportUse(stack.context.db, name, Date.now());
    expect([uses, days.reduce((sum, day) => sum + day.uses, 0)]).toEqual([count, count]);
  }

  async function expectOneGrant(name, token, repeated) {
    const reply = await redeem(stack.url, token, name);
    expect(reply).toMatchObject({ outcome: 'granted', repeated });
    expect(Math.round((Date.parse(reply.entitlement.expiresAt) - Date.now()) / DAY)).toBe(10);
    if (!repeated) expect(reply.grant.startsAt).toBe(reply.entitlement.asOf);
    await expectUses(name, 1);
  }

  beforeAll(async () => {
    database = await DATABASES[kind]();
    await start();
  });
  afterAll(async () => {
    await stack.close();
    await database.drop();
  });

  it('200 installs racing for a code capped at 10 get exactly 10 grants', async () => {
    await offer('RACE', 10);
    const second = kind === 'PostgreSQL' ? await startInstance(database.env) : undefined;
    const urls = Array.from({ length: 200 }, (_, n) => (n % 2 && second?.url) || stack.url);
    const tokens = await Promise.all(urls.map(install));
    const replies = await Promise.all(tokens.map((token, n) => redeem(urls[n], token, 'RACE')));

    await offer('TWICE', 10);
    const eager = await install(stack.url);
    await Promise.all(urls.slice(0, 20).map((url) => redeem(url, eager, 'TWICE')));
    await second?.stop();

    expect(replies.filter(({ outcome }) => outcome === 'granted')).toHaveLength(10);
    expect(replies.filter(({ reason }) => reason === 'used_up')).toHaveLength(190);
    const held = await Promise.all(
      tokens.map((token) => stack.call('GET', '/billing/entitlement', { token }))
    );
    expect(held.map(({ body }) => body.active)).toEqual(replies.map((reply) => 'grant' in reply));
    await expectUses('RACE', 10);
    await expectOneGrant('TWICE', eager, true);
  });

  it('a reply lost after the commit ends with one grant and one use', async () => {
    await offer('LOST', 1);
    const token = await install(stack.url);
    stack.app.server.prependOnceListener('request', (request, reply) => {
      reply.end = () => request.socket.destroy();
    });
    await expect(redeem(stack.url, token, 'LOST')).rejects.toThrow();
    await expectOneGrant('LOST', token, true);
  });

  it.each([
    ['before commit', 'BEFORE', 0],
    ['after commit', 'AFTER', 1],
  ])('a server killed %s ends with one grant and one use', async (DIE, name, usesAtDeath) => {
    await offer(name, 1);
    const token = await install(stack.url);
    await stack.close();
    const doomed = await startInstance({ ...database.env, DIE });
    await expect(redeem(doomed.url, token, name)).rejects.toThrow();
    expect(await doomed.exited).toEqual([null, 'SIGKILL']);
    await start();
    await expectUses(name, usesAtDeath);
    await expectOneGrant(name, token, usesAtDeath === 1);
  });

  it('production defaults honour no test code, local purchase or earlier test grant', async () => {
    await offer('REAL');
    const [tester, customer] = [await install(stack.url), await install(stack.url)];
    await redeem(stack.url, tester, 'TEST-ANNUAL');
    await redeem(stack.url, customer, 'TEST-ANNUAL');
    await redeem(stack.url, customer, 'REAL');
    await stack.close();
    stack = await startStack({ mode: 'serve', database: 'exclusive', env: database.env });

    expect((await redeem(stack.url, tester, 'TEST-MONTHLY')).reason).toBe('unknown');
    const purchase = await post(stack.url, '/billing/local-purchase', tester, { planId: 'annual' });
    expect(purchase.code).toBe('no_test_billing');
    const { body } = await stack.call('GET', '/billing/entitlement', { token: tester });
    expect(body.active).toBe(false);
    await expectOneGrant('REAL', customer, true);
  });
});
