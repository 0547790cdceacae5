import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db';
import { startStandin, startCommand } from '../support';

let standin, env;
beforeAll(async () => {
  standin = await startStandin();
  env = { ...standin.env, DATA_DIR: await mkdtemp(join(tmpdir(), 'preflight-')) };
});
afterAll(async () => {
  await standin.close();
  await rm(env.DATA_DIR, { recursive: true });
});

async function start(verb, settings = env) {
  const command = await startCommand(verb.split(' '), settings);
  onTestFinished(() => command.stop('SIGKILL'));
  return command;
}

test('a server killed in the middle of a write comes back with all that it had', async () => {
  const server = await start('serve --local');
  await expect.poll(async () => (await server.get('/health')).ok, { timeout: 30_000 }).toBe(true);
  const before = await server.get('/notams?loc=KGJT');

  const post = async (to, path, body, token) => {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    return (
      await fetch(to.url + path, { method: 'POST', headers, body: JSON.stringify(body) })
    ).json();
  };
  const redeemOnce = async (to) => {
    const { token } = await post(to, '/auth/anonymous', {});
    return post(to, '/offers/redeem', { code: 'TEST-ONCE' }, token);
  };
  expect((await redeemOnce(server)).entitlement).toMatchObject({ active: true });

  const borrowed = await openDatabase(env);
  const writing = borrowed.transaction().execute(async (trx) => {
    await sql`update source_entries set items = '[]'`.execute(trx);
    await server.stop('SIGKILL');
  });
  await expect(writing).rejects.toThrow('stopped');

  const restarted = await start('serve --local');
  expect((await redeemOnce(restarted)).reason).toMatch(/used/);
  expect(await restarted.get('/notams?loc=KGJT')).toEqual(before);
  expect(standin.requests('notam-bulk')).toBe(1);
  expect(await restarted.stop()).toBe(0);
  expect(server.output() + restarted.output()).not.toMatch(/standin-secret|KGJT/);
}, 120_000);

test('a second server on the same folder is refused, and a command may share it', async () => {
  const db = await openDatabase(env, 'exclusive');
  onTestFinished(() => db.destroy());
  await expect(start('serve')).rejects.toThrow('Another process is using the data folder');

  const shared = await openDatabase(env);
  const { rows } =
    await sql`select ${new Date(0)}::timestamptz as at, count(*) from (select 1) one`.execute(
      shared
    );
  expect(rows).toEqual([{ at: new Date(0), count: 1 }]);
  await expect(sql`select 1 / 0`.execute(shared)).rejects.toMatchObject({ code: '22012' });
  await shared.destroy();
});

test('the demo listens on loopback, ignores real settings, and stops cleanly', async () => {
  const demo = await start('demo', {
    DATABASE_URL: 'not a database',
    WEATHER_URL: 'not an address',
  });
  expect(demo.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect((await demo.get('/metar?ids=KDEN')).data).toMatchObject([{ category: 'VFR' }]);
  expect(await demo.stop('SIGINT')).toBe(0);
});
