import { gzipSync } from 'node:zlib';
import { HOUR, MINUTE, SECOND } from '@preflight/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { bulkFile, bulkMessage } from '../../src/standin/notams/aixm';
import { madeUpNotices } from '../../src/standin/notams/madeUp';
import { startStack, startStandin, stoppedClock } from '../support';
import { sampleFields } from '../support/standin';
import { FEED_FAULTS } from './feedFaults';

async function coldStart(prepare, env = {}) {
  const clock = stoppedClock();
  const standin = await startStandin({ clock });
  prepare(standin, clock);
  const stack = await startStack({ clock, standin, env: { LOG_LEVEL: 'silent', ...env } });
  onTestFinished(() => stack.close().finally(standin.close));
  const after = (ms) => (clock.advance(ms), stack.sources.tick());
  return { stack, standin, after, notams: () => stack.get('/notams?loc=KTEX') };
}

test("with the real floors, none of the stand-in's short lists passes as a first load", async () => {
  const sized = ['metar', 'taf', 'stations', 'notam', 'tfr', 'sigmet', 'airspace'];
  const env = Object.fromEntries(sized.map((name) => [`FLOOR_${name.toUpperCase()}`, '']));
  const { sources } = await (await coldStart(() => {}, env)).stack.get('/health');
  for (const name of sized) {
    expect(sources[name].errorMessage).toMatch(
      new RegExp(`entries missing: it had \\d+, .* FLOOR_${name.toUpperCase()} setting asks for`)
    );
  }
});

test('the wait for the next NOTAM file still names the floor that refused the last', async () => {
  const { after, notams } = await coldStart(() => {}, { FLOOR_NOTAM: '' });
  await after(10 * MINUTE);
  expect((await notams()).status.errorMessage).toMatch(/next try at .* FLOOR_NOTAM .* 15000/);
});

test('a first bulk file of one notice is refused, and a whole one is taken while its link lasts', async () => {
  const { standin, after, notams } = await coldStart(({ notams }, clock) => {
    const [[, notice]] = madeUpNotices([], clock());
    notams.setBulkFile(gzipSync([...bulkFile([bulkMessage(notice)], clock())].join('')));
  });
  for (let retry = 0; retry < 7; retry++) await after(30 * SECOND);
  expect(await notams()).toMatchObject({ data: [], status: { ok: false } });
  standin.notams.setBulkFile(undefined);
  await after(30 * SECOND);
  expect(await notams()).toMatchObject({ data: [{ type: 'CLOSURE' }, {}], status: { ok: true } });
  expect(standin.requests('notam-bulk')).toBe(1);
});

function lackingAirports({ notams }, clock) {
  const sent = [...madeUpNotices(sampleFields(), clock())]
    .filter(([id]) => id < 'KM')
    .map(([, notice]) => bulkMessage(notice));
  notams.setBulkFile(gzipSync([...bulkFile(sent, clock())].join('')));
}

test('a first bulk file that is long enough, but lacks airports, is refused', async () => {
  const { standin, after, notams } = await coldStart(lackingAirports);
  expect((await notams()).status).toMatchObject({
    ok: false,
    errorMessage: expect.stringContaining('none for 14 of the 30 busiest airports'),
  });
  standin.notams.setBulkFile(undefined);
  await after(30 * SECOND);
  expect(await notams()).toMatchObject({ data: [{ type: 'CLOSURE' }, {}], status: { ok: true } });
});

test("an operator's own small upstream need not list the busiest airports", async () => {
  const { notams } = await coldStart(lackingAirports, { FLOOR_NOTAM: '1' });
  expect((await notams()).status.ok).toBe(true);
});

test('a change feed that is empty from the start fails, and one that gives no status is read', async () => {
  const { standin, after, notams } = await coldStart((standin) =>
    standin.rewrite('notam', FEED_FAULTS.empty())
  );
  await after(3 * MINUTE);
  expect((await notams()).status.errorMessage).toContain('stopped listing');
  standin.rewrite('notam', (body) => JSON.stringify({ data: JSON.parse(body).data }));
  await after(3 * MINUTE);
  expect((await notams()).status.ok).toBe(true);
});

test('a list that stays short for two hours is believed', async () => {
  const { stack, standin, after } = await coldStart(() => {}, { FLOOR_METAR: '1' });
  const isOk = async () => (await stack.get('/health')).sources.metar.ok;
  standin.rewrite('metar', FEED_FAULTS['short by two fifths']({ mark: /KCOS/ }));
  const seen = [];
  for (const ms of [MINUTE, HOUR, HOUR]) seen.push(await after(ms).then(isOk));
  expect(seen).toEqual([false, false, true]);
});
