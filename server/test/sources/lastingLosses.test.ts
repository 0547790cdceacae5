import { gzipSync } from 'node:zlib';
import { DAY, HOUR, MINUTE } from '@preflight/core/time';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { briefingCalls } from '../../src/briefing/calls';
import { openDatabase } from '../../src/db';
import { startSources } from '../../src/sources';
import { bulkFile, bulkMessage } from '../../src/standin/notams/aixm';
import { madeUpNotices } from '../../src/standin/notams/madeUp';
import { sampleFields, startStandin, stoppedClock } from '../support';
import { blankDatabase } from '../support/blankDatabase';

// A list that turns short and stays so is in the end believed. What it lacks must still stand.

const FAR = Array.from({ length: 60 }, (_, index) => ({
  lat: 44,
  lon: -120 + index / 2,
  radiusNm: 3,
}));
let clock, standin, db, sources;

const start = () =>
  (sources = startSources({ db, env: standin.env, clock, demo: false, log: { warn() {} } }));
const ask = (path, query) => briefingCalls(sources, clock)[path].answer(query);

async function restartAfter(ms) {
  await sources.stop();
  clock.advance(ms);
  await start().tick();
}

beforeEach(async () => {
  clock = stoppedClock();
  standin = await startStandin({ clock });
  db = await openDatabase({}, blankDatabase());
});
afterEach(async () => {
  await sources.stop();
  await Promise.all([db.destroy(), standin.close()]);
});

test.each([16, 50])('a TFR stands while the list stays at %i of 62', async (length) => {
  standin.tfrs.set(...FAR, { lat: 39.65, lon: -106.9, radiusNm: 7 });
  await start().tick();
  const atEagle = () => ask('/tfrs', { route: ['KEGE'] }).data.map(({ id }) => id);
  standin.rewrite('tfr', (body) => JSON.stringify(JSON.parse(body).slice(0, length)));
  for (const ms of [5 * MINUTE, 3 * HOUR, HOUR]) await restartAfter(ms);
  expect([sources.mirrors.tfr.status().ok, atEagle()]).toEqual([
    true,
    expect.arrayContaining(['7/4161']),
  ]);

  standin.tfrs.set(...FAR);
  await restartAfter(5 * MINUTE);
  expect(atEagle()).not.toContain('7/4161');
});

test('a closure stands while each daily file lacks a part of the notices', async () => {
  standin.notams.set('KTEX', 'AD AP CLSD');
  await start().tick();
  for (let day = 0; day < 3; day++) {
    await restartAfter(12 * HOUR);
    const others = [...madeUpNotices(sampleFields(), clock())].filter(([id]) => id !== 'KTEX');
    const sent = others.filter((_, index) => index % 8 > 0).map(([, one]) => bulkMessage(one));
    standin.notams.setBulkFile(gzipSync([...bulkFile(sent, clock() + 12 * HOUR)].join('')));
    await restartAfter(12 * HOUR);
    expect(sources.mirrors.notam.memo().fileMadeAt).toBe(clock());
  }
  expect(ask('/notams', { loc: 'KTEX' }).data).toMatchObject([{ type: 'CLOSURE' }]);
});

test('special-use areas that leave together stand for a week', async () => {
  const areas = [...FAR, ...FAR].map((far, index) => ({ ...far, NAME: `R-${9000 + index}` }));
  standin.airspace.set(...areas);
  await start().tick();
  standin.airspace.set(...areas.slice(8));
  const held = [];
  for (const ms of [DAY, 6 * DAY, DAY]) {
    await restartAfter(ms);
    held.push(sources.mirrors.airspace.entries.has('R-9000'));
  }
  expect(held).toEqual([true, true, false]);
});
