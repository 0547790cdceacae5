import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { areaReplySchema } from '@preflight/core/api';
import { collectSnapshots, coverageOf, sourceStates } from '@preflight/core/sources';
import { HOUR, MINUTE, toIso } from '@preflight/core/time';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { withFetcher } from '../../src/briefing/inProcess';
import { directory } from '../../src/directory';
import { runBefore } from '../../src/sources/weather/guidance';
import { guidanceBlock, rowsFor } from '../../src/standin/weather/guidance';
import { startStack, stoppedClock } from '../support';

const clock = stoppedClock('2027-03-10T23:45:00Z');
const QUIET = { LOG_LEVEL: 'silent' };
let stack;
beforeAll(async () => void (stack = await startStack({ clock, env: QUIET })));
afterEach(async () => {
  stack.standin.recover();
  stack.standin.weather.fallBehind(0);
  await pass(HOUR);
});
afterAll(() => stack.close());

async function pass(ms) {
  clock.advance(ms);
  await stack.sources.tick();
}
const snapshotsOf = (ids, from = stack) =>
  collectSnapshots(
    ids.map((id) => directory.find(id)),
    (path, query) => from.get(`${path}?${new URLSearchParams(query)}`),
    clock
  );
const guidanceAt = async (id) => (await snapshotsOf([id]))[0].guidance;

test('an airport gets its own block, under its station', async () => {
  const { data, status } = await guidanceAt('1V6');
  expect(status).toMatchObject({ ok: true, fetchedAt: '2027-03-10T23:30:00.000Z' });
  expect(data).toMatchObject([
    { stationIcao: 'K1V6', elevationFt: expect.closeTo(5440, -2), at: status.fetchedAt },
  ]);
  expect(data[0].raw).toMatch(
    /^ K1V6 +GFS LAMP GUIDANCE {2}03\/10\/2027 {2}2330 UTC\n UTC {2}00 01/
  );
  expect((await guidanceAt('18V')).data).toEqual([]);
  expect(areaReplySchema.safeParse(await stack.get('/area?ids=1V6,18V')).error).toBeUndefined();
});

test('a bulletin is downloaded once, and the last one serves until the next appears', async () => {
  const [calls, { fetchedAt }] = [
    stack.standin.requests('guidance'),
    (await guidanceAt('KBDU')).status,
  ];
  await pass(30 * MINUTE);
  expect(stack.standin.requests('guidance')).toBe(calls);
  await pass(17 * MINUTE);
  expect(stack.sources.mirrors.guidance.status()).toMatchObject({ ok: true, fetchedAt });
  await pass(13 * MINUTE);
  expect((await guidanceAt('KBDU')).data[0].at).toBe(toIso(runBefore(clock())));
});

test.each([
  ['down', () => stack.standin.fail('guidance'), /503/],
  ['not renewed', () => stack.standin.weather.fallBehind(24 * HOUR), /no bulletin/],
  ['cut off', () => stack.standin.rewrite('guidance', (all) => all.slice(0, -130)), /not be read/],
  [
    'short',
    () => stack.standin.rewrite('guidance', (all) => all.replace(/ K[A-T][^]*?\n {81}\n/g, '')),
    /entries missing/,
  ],
  [
    'an old one under a new name',
    () => stack.standin.rewrite('guidance', (all) => all.replaceAll('/2027', '/2026')),
    /old bulletin/,
  ],
])(
  'a bulletin that is %s fails briefings only once the last is 6 hours old',
  async (_, begin, why) => {
    const before = await guidanceAt('KBDU');
    begin();
    await pass(HOUR);
    expect(await guidanceAt('KBDU')).toEqual(before);
    await pass(5 * HOUR);
    expect(stack.sources.mirrors.guidance.status()).toMatchObject({
      ok: false,
      errorMessage: expect.stringMatching(why),
    });
    const [{ guidance, neighbours }] = await snapshotsOf(['18V']);
    expect(guidance.status.ok).toBe(false);
    expect(neighbours.data.filter((one) => one.guidance)).toEqual([]);
  }
);

test.each([
  ['damaged', (all) => all.replace(/( KBDU[^]*? CIG) {2}/, '$1 <?')],
  ['left out', (all) => all.replace(/ KBDU[^]*?\n {81}\n/, '')],
])('a block that is %s fails only the briefings that need it', async (_, rewrite) => {
  stack.standin.rewrite('guidance', rewrite);
  await pass(HOUR);
  expect((await guidanceAt('KBDU')).status.ok).toBe(true);
  await pass(6 * HOUR);
  const [boulder, springs] = await snapshotsOf(['KBDU', 'KCOS']);
  expect(boulder.guidance).toMatchObject({ data: [], status: { ok: false, hereOnly: true } });
  expect(springs.guidance).toMatchObject({ data: [{}], status: { ok: true } });
});

test('a bulletin that is cut anywhere gives a whole block, or fails', async () => {
  const [{ raw }] = (await guidanceAt('KBDU')).data;
  const rowsOf = (text) => text.split('\n').map((row) => row.slice(0, 4));
  for (const length of fc.sample(fc.nat(1800), { seed: 3, numRuns: 15 })) {
    const last = (all) =>
      all.replace(/( KBDU[^]*?\n {81}\n)([^]*)/, (_, own, rest) => rest + own.slice(0, length));
    stack.standin.rewrite('guidance', last);
    await pass(HOUR);
    const { data, status } = await guidanceAt('KBDU');
    if (status.ok) expect(rowsOf(data[0].raw)).toEqual(rowsOf(raw));
  }
});

test('switched off, guidance and stadium times are not called, and are not checked', async () => {
  const env = { ...QUIET, GUIDANCE_URL: 'off', STADIUM_URL: 'OFF' };
  const other = await startStack({ clock, env });
  onTestFinished(() => other.close());
  const states = sourceStates((await snapshotsOf(['KBDU'], other))[0]);
  expect(coverageOf(states).notChecked).toEqual([
    'model guidance',
    'stadium restrictions',
    'area-wide NOTAMs with no outline',
  ]);
  expect(states.filter(({ status }) => status?.ok === false)).toEqual([]);
  expect(['guidance', 'stadium'].map(other.standin.requests)).toEqual([0, 0]);
  expect((await other.get('/health')).ok).toBe(true);
});

test.each(['lmp.t1030z.lavtxt.ascii', 'lavtxt.ascii.gz'])('a replay reads %s', async (name) => {
  const folder = await mkdtemp(join(tmpdir(), 'preflight-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const rows = { ...rowsFor('18005KT 2SM BR OVC007'), P06: '' };
  const text = guidanceBlock('KLXV', Date.parse('2026-05-02T10:30Z'), rows).replaceAll(
    '\n',
    '\r\n'
  );
  await writeFile(join(folder, name), name.endsWith('.gz') ? gzipSync(text) : text);
  const replayed = (now) =>
    withFetcher({ env: {}, replay: [folder], clock: stoppedClock(now) }, async (fetcher) => {
      return (await fetcher('/area', { ids: 'KLXV' }, areaReplySchema)).guidance;
    });

  const { data, status } = await replayed('2026-05-02T13:05:00Z');
  expect(status.ok).toBe(true);
  expect(data[0].raw).toContain('\n CIG   3  3');
  expect(data[0].raw).not.toContain('P06');
  expect(await replayed('2026-05-02T16:31:00Z')).toMatchObject({ data: [], status: { ok: false } });
});
