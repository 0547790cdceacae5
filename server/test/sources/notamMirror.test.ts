import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { DAY, HOUR, MINUTE } from '@preflight/core/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Standin } from '../../src/standin';
import { bulkFile, bulkMessage } from '../../src/standin/notams/aixm';
import { madeUpNotices } from '../../src/standin/notams/madeUp';
import { sampleFields, startStandin, startStack, stoppedClock, type Stack } from '../support';

// One story, in order: the FAA's limits are about what came before.

const clock = stoppedClock();
let folder: string;
let standin: Standin;
let stack: Stack;
let bulkAt: number;

const start = async (env = {}) =>
  (stack = await startStack({
    clock,
    standin,
    database: 'exclusive',
    env: { DATA_DIR: folder, LOG_LEVEL: 'silent', ...env },
  }));
const pulls = () => ({ bulk: standin.requests('notam-bulk'), data: standin.requests('notam') });
const notams = () => stack.get('/notams?loc=KTEX');
async function after(ms) {
  clock.advance(ms);
  await stack.sources.tick();
}

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'preflight-'));
  standin = await startStandin({ clock });
});
afterAll(async () => {
  await stack.close();
  await standin.close();
  await rm(folder, { recursive: true });
});

test('wrong credentials are named as the cause', async () => {
  await start({ NMS_CLIENT_SECRET: 'wrong' });
  expect((await notams()).status.errorMessage).toContain('refused this server');
  await stack.close();
});

test('a bulk file that is cut short loads nothing, and its link is used again', async () => {
  standin.fail('notam-file', 'truncated');
  clock.advance(3 * MINUTE);
  await start();
  expect(await notams()).toMatchObject({ data: [], status: { ok: false } });
  standin.recover();
  await after(MINUTE / 2);
  expect((await notams()).status.ok).toBe(true);
  expect(pulls()).toEqual({ bulk: 1, data: 0 });
  await after(3 * MINUTE);
  expect(pulls()).toEqual({ bulk: 1, data: 1 });
});

test('a restart serves the mirror and makes no call before it is due', async () => {
  const before = { calls: standin.requests(), reply: await notams() };
  await stack.close();
  await start();
  expect(await notams()).toEqual(before.reply);
  expect(standin.requests()).toBe(before.calls);
  await after(3 * MINUTE - 1);
  expect(pulls()).toEqual({ bulk: 1, data: 1 });
  await after(1);
  expect(pulls()).toEqual({ bulk: 1, data: 2 });
});

test('changes made during an outage are caught up on', async () => {
  standin.fail('notam');
  standin.notams.set('KTEX', 'RWY 09/27 CLSD');
  await after(5 * HOUR);
  standin.recover();
  await after(3 * MINUTE);
  expect((await notams()).data).toMatchObject([
    { text: expect.stringContaining('RWY 09/27 CLSD') },
  ]);
  expect(pulls().bulk).toBe(1);
});

test('a feed that runs late is a failure, and none of its changes is missed', async () => {
  standin.notams.fallBehind(40 * MINUTE);
  standin.notams.set('KASE', 'AD AP CLSD');
  for (let poll = 0; poll < 3; poll++) await after(12 * MINUTE);
  expect((await notams()).status.errorMessage).toContain('stopped listing');
  standin.notams.fallBehind(0);
  await after(3 * MINUTE);
  expect((await stack.get('/notams?loc=KASE')).data).toMatchObject([{ type: 'CLOSURE' }]);
});

test('a token that lapses early is replaced', async () => {
  standin.notams.revokeTokens();
  await after(3 * MINUTE);
  expect((await notams()).status.ok).toBe(true);
});

test("the next day's bulk load is refused if it is empty, and the changes go on", async () => {
  standin.notams.setBulkFile(gzipSync([...bulkFile([], clock())].join('')));
  await after(20 * HOUR);
  expect(pulls().bulk).toBe(2);
  await after(5 * MINUTE);
  expect(await notams()).toMatchObject({ data: [{ type: 'CLOSURE' }], status: { ok: true } });
});

test('past a day without changes the mirror fails, until the FAA allows a new load', async () => {
  await after(DAY + MINUTE);
  expect(pulls().bulk).toBe(3);
  await after(HOUR);
  expect(pulls().bulk).toBe(3);
  expect((await notams()).status).toMatchObject({
    ok: false,
    errorMessage: expect.stringContaining('next try at'),
  });
  standin.notams.setBulkFile(undefined);
  await after(23 * HOUR);
  bulkAt = clock();
  expect((await notams()).status.ok).toBe(true);
});

function serveOthersAsOf(madeAt) {
  const others = [...madeUpNotices(sampleFields(), madeAt)]
    .filter(([id]) => id !== 'KASE' && id !== 'KTEX')
    .map(([, notice]) => bulkMessage(notice));
  standin.notams.setBulkFile(gzipSync([...bulkFile(others, madeAt)].join('')));
}

/** Runs on to one poll before the next daily load, with the changes read. */
async function nearlyADay() {
  await after(12 * HOUR);
  await after(bulkAt + DAY - 3 * MINUTE - clock());
}

async function dailyLoad() {
  const before = pulls();
  await after(3 * MINUTE);
  expect(pulls()).toEqual({ ...before, bulk: before.bulk + 1 });
  bulkAt = clock();
}

test.each([
  ['is over a day old', 25 * HOUR],
  ['was made before it', 2 * HOUR],
  ['lacks its airport', 0],
])('a daily load that %s never takes a closure back', async (_, ageMs) => {
  standin.notams.set('KTEX', 'AD AP CLSD');
  await nearlyADay();
  serveOthersAsOf(clock() - ageMs);
  await dailyLoad();
  expect(await notams()).toMatchObject({ data: [{ type: 'CLOSURE' }], status: { ok: true } });
});

test('a second daily load that lacks a notice clears it, and keeps the changes since it was made', async () => {
  standin.notams.set('KASE', 'RWY 15/33 CLSD');
  await nearlyADay();
  serveOthersAsOf(clock() - HOUR);
  await dailyLoad();
  expect(await notams()).toMatchObject({ data: [], status: { ok: true } });
  expect((await stack.get('/notams?loc=KASE')).data).toMatchObject([{ type: 'CLOSURE' }]);
});

test('the daily file carries the mirror through a change feed that is down for 25 hours', async () => {
  standin.notams.setBulkFile(undefined);
  standin.fail('notam');
  await nearlyADay();
  await dailyLoad();
  await after(HOUR);
  expect((await notams()).status.ok).toBe(false);
  standin.recover();
  await after(3 * MINUTE);
  expect((await notams()).status.ok).toBe(true);
});
