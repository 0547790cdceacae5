import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test } from 'vitest';
import { addCodes } from '../../src/billing/offers/campaigns';
import { exportCodes, listCampaigns } from '../../src/billing/offers/reports';
import { startStack, stoppedClock } from '../support';
import { installToken, PASSWORD, signIn } from '../support/callers';
import { historyOf } from '../support/history';

async function startOn(sample, options) {
  const folder = await mkdtemp(join(tmpdir(), 'preflight-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, 'database'));
  const old = await PGlite.create(join(folder, 'database', 'pg'));
  await old.exec(await readFile(new URL(sample, import.meta.url), 'utf8'));
  // PGlite cannot open a folder from another major version, so such an upgrade must convert it.
  expect((await old.query('show server_version')).rows[0].server_version).toMatch(/^19\./);
  await old.close();

  const clock = stoppedClock('2027-03-10T15:00:30Z');
  const env = { DATA_DIR: folder };
  const stack = await startStack({ clock, database: 'exclusive', env, ...options });
  onTestFinished(stack.close);
  return stack;
}

test('the database of release 1.0 opens whole', async () => {
  const stack = await startOn('database-1.0.sql');

  expect((await stack.get('/metar?ids=KDEN&hours=24')).data).toHaveLength(24);
  expect((await stack.get('/taf?ids=KDEN')).data).toHaveLength(4);
  expect((await stack.get('/notams?loc=KDEN')).data).toHaveLength(5);
  expect((await stack.get('/tfrs?route=KDEN;KCOS')).data).toMatchObject([{ id: '7/4101' }]);
  const stored = ['metar', 'metar-history', 'taf', 'stations', 'notam', 'notam-bulk', 'tfr'];
  expect(stored.filter(stack.standin.requests)).toEqual([]);

  const session = await signIn(stack, 'pilot@example.com');
  expect(session.entitlement).toMatchObject({
    active: true,
    renewal: { store: 'play' },
    expiresAt: '2028-09-10T15:00:00.000Z',
  });
  const history = historyOf(stack, session);
  const ids = (await history.changes()).body.saved.map(({ id }) => id);
  expect((await history.download(ids)).body.briefings).toMatchObject([{ airports: ['KDEN'] }]);

  const attempt = { token: await installToken(stack), body: { code: 'FLY-2027' } };
  expect((await stack.call('POST', '/offers/redeem', attempt)).body.reason).toMatch(/used/);
}, 120_000);

test('the database of release 1.1 keeps its Pro, codes and campaigns', async () => {
  const stack = await startOn('database-1.1.sql', { mode: 'serve', cold: true });
  const { db, clock } = stack.context;
  const post = async (path, token, body) => (await stack.call('POST', path, { token, body })).body;
  const proUntil = async (token) =>
    (await stack.call('GET', '/billing/entitlement', { token })).body.expiresAt;

  const ann = await signIn(stack, 'ann@example.com');
  expect(ann.entitlement.expiresAt).toBe('2027-09-10T15:00:00.000Z');
  expect(await proUntil('JodcvwgQM1IM0khpcZJdqjU4niZGm-GAX1ui6jXprvg')).toMatch('2027-09-10');
  // This install has two grants of one campaign, which 1.1 allowed. It keeps both.
  expect(await proUntil('HkwhY2yGhz3sRp8G5PH4xlfubEZxTPI1Gh1uNuSsmRU')).toMatch('2027-05-09');
  expect(await listCampaigns(db, clock())).toMatchObject([
    { name: 'airshow', uses: 2, left: 2 },
    { name: 'school', codes: 5, uses: 2, left: 2, appStoreCodesLeft: null },
    { name: 'spring-ios', store: 'app_store', codes: 2 },
  ]);

  // Codes that were handed out, or are pending on a phone, work on both kinds of phone.
  await addCodes(db, 'school', { forIphones: [{ code: 'APPLE3333' }] });
  const redeem = async (body) => post('/offers/redeem', await installToken(stack), body);
  expect((await redeem({ code: '4HDR9TX444RW', store: 'play' })).outcome).toBe('granted');
  expect((await redeem({ code: 'FK4TK4DFYEMV', store: 'app_store' })).code).toBe('APPLE3333');
  expect(await post('/auth/delete-account', ann.token, { password: PASSWORD })).toEqual({});
  expect((await exportCodes(db, 'school').next()).value).toMatchObject([
    { label: 'Carla Díaz', withdrawn: true, via: null },
    { label: 'Bo Chen', via: 'app' },
    { label: 'Dev Rao', via: 'app' },
    { label: 'Eve Stone', via: 'app_store' },
    { label: 'Ann Lee', redeemed: '2027-03-10' },
  ]);
}, 120_000);

test('the database of release 1.2 keeps each App Store code with its member', async () => {
  const stack = await startOn('database-1.2.sql', { mode: 'serve', cold: true });
  const exchange = async (token, code) =>
    (await stack.call('POST', '/offers/redeem', { token, body: { code, store: 'app_store' } }))
      .body;

  const iphone = 'uRmY4D93qPyM0yQmoqCB9YVanxIOLhWsI4l9Mcussng';
  expect((await exchange(iphone, 'FK4TK4DFYEMV')).code).toBe('APPLE3333');
  expect((await exchange(await installToken(stack), '4HDR9TX444RW')).code).toBe('APPLE4444');
  expect((await signIn(stack, 'ann@example.com')).entitlement.active).toBe(true);
}, 120_000);
