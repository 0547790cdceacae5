import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { DAY, MINUTE } from '@preflight/core/time';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  startStandin,
  createPostgresDatabase,
  hasPostgres,
  startStack,
  stoppedClock,
} from '../support';

/** A relay to the database whose connections can go silent without closing, as in a failover. */
async function relayTo(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  let isSilent = false;
  const server = createServer((client) => {
    sockets.push(client.on('error', () => {}));
    if (isSilent) return;
    const database = connect(Number(port || 5432), hostname).on('error', () => {});
    sockets.push(database);
    client.pipe(database).pipe(client);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const dropAll = () => sockets.splice(0).forEach((socket) => socket.destroy());
  onTestFinished(() => (dropAll(), void server.close()));
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    goSilent: () => ((isSilent = true), sockets.forEach((socket) => socket.unpipe())),
    takeNewConnections: () => (isSilent = false),
  };
}

describe.runIf(hasPostgres())('two instances on one PostgreSQL server', () => {
  const clock = stoppedClock();
  let database, standin, stacks;

  const tickAll = () => Promise.all(stacks.map((stack) => stack.sources.tick()));
  const calls = () =>
    ['metar', 'taf', 'stations', 'notam-bulk', 'notam', 'tfr'].map(standin.requests);

  /** A minute passes between checks, since a copy that lost the database tries it that often. */
  function untilHealthy(stack) {
    const health = async () => {
      clock.advance(MINUTE);
      await stack.sources.tick();
      return stack.get('/health');
    };
    return expect.poll(health, { timeout: 30_000 }).toMatchObject({ ok: true });
  }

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
    // A request waits only briefly for history, so the first reply could differ from the next.
    await stacks[0].sources.history.fillGaps(['KDEN']);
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

  test('one whose connections go silent still answers and polls, and rejoins', async () => {
    const relay = await relayTo(database.url);
    const env = { DATABASE_URL: relay.url, DATABASE_TIMEOUT_MS: '1500', LOG_LEVEL: 'silent' };
    const cutOff = await startStack({ clock, standin, env });
    onTestFinished(cutOff.close);
    relay.goSilent();
    expect(await cutOff.call('GET', '/health')).toMatchObject({
      status: 503,
      body: { database: false },
    });
    standin.notams.set('KCOS', 'AD AP CLSD');
    clock.advance(16 * MINUTE);
    await cutOff.sources.tick();
    const closed = { data: [{ type: 'CLOSURE' }], status: { ok: true } };
    expect(await cutOff.get('/notams?loc=KCOS')).toMatchObject(closed);

    relay.takeNewConnections();
    await untilHealthy(cutOff);
    await tickAll();
    for (const stack of [cutOff, ...stacks])
      expect(await stack.get('/notams?loc=KCOS')).toMatchObject(closed);
  });

  test('one carries on when the other stops and its own connections are cut', async () => {
    await stacks.pop().close();
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(stacks[0].context.db);
    clock.advance(30 * MINUTE);
    await untilHealthy(stacks[0]);
  });

  test('one that was refused a write saves again long before its next poll', async () => {
    const [stack] = stacks;
    const change = (statement) => sql.raw(statement).execute(stack.context.db);
    await change('alter table source_states add constraint refuse check (false) not valid');
    clock.advance(DAY);
    await stack.sources.tick();
    expect(await stack.get('/health')).toMatchObject({ ok: false, saving: false });

    await change('alter table source_states drop constraint refuse');
    const stationCalls = standin.requests('stations');
    clock.advance(MINUTE);
    await stack.sources.tick();
    expect(await stack.get('/health')).toMatchObject({ ok: true, saving: true });
    expect(standin.requests('stations')).toBe(stationCalls);
  });
});
