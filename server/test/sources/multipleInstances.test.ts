import { MINUTE } from '@preflight/core/time';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  startStandin,
  createPostgresDatabase,
  hasPostgres,
  startStack,
  stoppedClock,
} from '../support';

describe.runIf(hasPostgres())('two instances on one PostgreSQL server', () => {
  const clock = stoppedClock();
  let database, standin, stacks;

  const tickAll = () => Promise.all(stacks.map((stack) => stack.sources.tick()));
  const calls = () =>
    ['metar', 'taf', 'stations', 'notam-bulk', 'notam', 'tfr'].map(standin.requests);

  beforeAll(async () => {
    [database, standin] = await Promise.all([createPostgresDatabase(), startStandin({ clock })]);
    const env = { DATABASE_URL: database.url, LOG_LEVEL: 'silent' };
    stacks = await Promise.all([1, 2].map(() => startStack({ clock, standin, env })));
    await tickAll();
  });
  afterAll(async () => {
    await Promise.all(stacks.map((stack) => stack.close()));
    await Promise.all([standin.close(), database.drop()]);
  });

  test('start together, call each upstream once, and give the same replies', async () => {
    expect(calls()).toEqual([1, 1, 1, 1, 0, 1]);
    for (const path of [
      '/metar?ids=KDEN&hours=24',
      '/taf?ids=KBDU',
      '/notams?loc=KGJT',
      '/tfrs?route=KEGE',
    ]) {
      const first = await stacks[0].get(path);
      expect(first.status.ok).toBe(true);
      expect(await stacks[1].get(path)).toEqual(first);
    }
    expect(standin.requests('metar-history')).toBe(1);
  });

  test('poll no more often than one would, and both see each change', async () => {
    standin.notams.set('KDEN', 'AD AP CLSD');
    for (let minute = 0; minute < 6; minute++) {
      clock.advance(MINUTE);
      await tickAll();
    }
    await tickAll();
    expect(calls()).toEqual([7, 3, 1, 1, 2, 2]);
    for (const stack of stacks) {
      expect((await stack.get('/notams?loc=KDEN')).data).toMatchObject([{ type: 'CLOSURE' }]);
    }
  });

  test('one carries on when the other stops and its own connections are cut', async () => {
    await stacks.pop().close();
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(stacks[0].context.db);
    clock.advance(30 * MINUTE);
    await expect
      .poll(async () => (await stacks[0].get('/health')).ok, { timeout: 30_000 })
      .toBe(true);
  });
});
