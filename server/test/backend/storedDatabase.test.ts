import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test } from 'vitest';
import { startStack, stoppedClock } from '../support';
import { installToken, signIn } from '../support/callers';
import { historyOf } from '../support/history';

test('the database of release 1.0 opens whole', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'preflight-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, 'database'));
  const old = await PGlite.create(join(folder, 'database', 'pg'));
  await old.exec(await readFile(new URL('database-1.0.sql', import.meta.url), 'utf8'));
  // PGlite cannot open a folder from another major version, so such an upgrade must convert it.
  expect((await old.query('show server_version')).rows[0].server_version).toMatch(/^19\./);
  await old.close();

  const clock = stoppedClock('2027-03-10T15:00:30Z');
  const stack = await startStack({ clock, database: 'exclusive', env: { DATA_DIR: folder } });
  onTestFinished(stack.close);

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
