import { mkdtempSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { collectSnapshots } from '@preflight/core/sources';
import { HOUR, SECOND } from '@preflight/core/time';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { directory } from '../../src/directory';
import { madeUpSigmets } from '../../src/standin/advisories/madeUp';
import { startStack, stoppedClock, type Stack } from '../support';

const SOURCES = ['sigmet', 'cwa', 'gairmet', 'pirep'];
const clock = stoppedClock();
let stack: Stack;
beforeAll(async () => void (stack = await startStack({ clock, env: { LOG_LEVEL: 'silent' } })));
afterEach(async () => {
  stack.standin.advisories.set();
  stack.standin.advisories.fallBehind(0);
  await stack.refresh();
});
afterAll(() => stack.close());

const inForce = () => ({ validTimeFrom: clock() / SECOND, validTimeTo: (clock() + HOUR) / SECOND });
const around = ({ lat, lon }) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([north, east]) => ({ lat: lat + north / 4, lon: lon + east / 4 }));
async function areaWith(rows, query) {
  stack.standin.advisories.set(rows);
  await stack.refresh();
  return stack.get(`/area?${query}`);
}
const raws = ({ data }) => data.map(({ raw }) => raw);

test('one call serves several airports, and each record travels once', async () => {
  const { sigmet, cwa, gairmet, pirep } = await stack.get('/area?ids=KPUB,KCOS,KGXY,KASE,KSEA');
  expect(sigmet.data).toMatchObject([{ hazard: 'CONV', near: ['KPUB', 'KCOS'] }]);
  expect(cwa.data).toMatchObject([{ near: ['KGXY'] }]);
  expect(gairmet.data.find(({ hazard }) => hazard === 'TURB-LO').near).toEqual(['KASE']);
  expect(raws(pirep).join()).toContain('ASE UA');
});

test('airports are collected 25 to a call, and each keeps its own part', async () => {
  const group = ['KPUB', 'KSEA'].flatMap((id) =>
    directory
      .within(directory.find(id), 150)
      .slice(0, 23)
      .map(({ airport }) => airport)
  );
  const paths = [];
  const fetcher = (path, query) => {
    paths.push(path);
    return path === '/area'
      ? stack.get(`/area?${new URLSearchParams(query)}`)
      : Promise.reject(new Error('Not asked.'));
  };
  const snapshots = await collectSnapshots(group, fetcher, clock);
  expect(paths.filter((path) => path === '/area')).toHaveLength(2);
  expect(snapshots.every(({ sigmet }) => sigmet.status.ok)).toBe(true);
  expect([snapshots[0], snapshots[44]].map(({ sigmet }) => sigmet.data.length)).toEqual([1, 0]);
});

test('a route gets what lies between its points, and a call needs one kind of place', async () => {
  expect((await stack.get('/area?route=38.2,-106.5;38.2,-101.5')).sigmet.data).toHaveLength(1);
  for (const query of ['', 'ids=KDEN&route=38,-104;39,-104', 'route=KDEN']) {
    expect((await stack.call('GET', `/area?${query}`)).status).toBe(400);
  }
});

test('a route may have 50 points, and one more is refused in plain words', async () => {
  const along = (count) => Array.from({ length: count }, (_, at) => `38.2,${-106 + at / 10}`);
  expect((await stack.get(`/area?route=${along(50).join(';')}`)).sigmet.data).toHaveLength(1);
  const refusal = await stack.get(`/area?route=${along(51).join(';')}`);
  expect(refusal.message).toContain('A route may have at most 50 points');
});

test('a list of rings, longitudes past 180 and a row with no outline each reach their own airports', async () => {
  const [seattle, nadi] = ['KSEA', 'NFFN'].map((id) => directory.find(id));
  const { sigmet } = await areaWith(
    {
      sigmets: [
        {
          ...inForce(),
          rawSigmet: 'RINGS',
          geom: 'AREAS',
          coords: [around({ lat: 0, lon: 0 }), around(seattle)],
        },
        { ...inForce(), rawSigmet: 'FIJI', coords: around({ ...nadi, lon: nadi.lon - 360 }) },
        { ...inForce(), rawSigmet: 'EGTT SIGMET 1 VALID 101400/101800 EGRR- SEV TURB', geom: null },
        {
          ...inForce(),
          rawSigmet: 'CONVECTIVE SIGMET 9W VALID UNTIL 1655Z WA FROM 20N SEA-PDX AREA TS',
        },
      ],
    },
    'ids=KSEA,NFFN,EGLL,KDEN'
  );
  expect(sigmet.status.ok).toBe(true);
  expect(Object.fromEntries(sigmet.data.map(({ raw, near }) => [raw.slice(0, 5), near]))).toEqual({
    RINGS: ['KSEA'],
    FIJI: ['NFFN'],
    'EGTT ': ['EGLL'],
    CONVE: ['KSEA'],
  });
});

test('an empty row in a list fails nothing, but a row that has lost its text does', async () => {
  const { sigmet, cwa } = await areaWith({ sigmets: [{}], cwas: [{}] }, 'ids=KPUB');
  expect([sigmet.status.ok, cwa.status.ok, sigmet.data.length]).toEqual([true, true, 1]);
  const damaged = await areaWith({ sigmets: [{ hazard: 'TS' }] }, 'ids=KPUB');
  expect(damaged.sigmet.status.ok).toBe(false);
});

test('a cancellation removes its CWA, and is not one itself', async () => {
  const row = (rawText) => ({ ...inForce(), rawText, coords: around(directory.find('KSEA')) });
  const [first, second] = [101, 201].map((series) =>
    row(`ZSE CWA ${series} VALID UNTIL 101700 AREA TS`)
  );
  const cwas = [
    first,
    second,
    row('ZSE CWA 102 VALID UNTIL 101700 CANCEL ZSE CWA 101. TS HAVE ENDED'),
  ];
  expect(raws((await areaWith({ cwas }, 'ids=KSEA')).cwa)).toEqual([second.rawText]);
});

test.each([
  [HOUR, ['pirep']],
  [24 * HOUR, ['gairmet', 'pirep']],
])('feeds that are %d ms old replace nothing, and these fail: %s', async (lag, failing) => {
  const before = await stack.get('/area?ids=KPUB,KGXY,KASE');
  stack.standin.advisories.fallBehind(lag);
  await stack.refresh();
  const after = await stack.get('/area?ids=KPUB,KGXY,KASE');
  for (const source of failing) expect(after[source].status.ok).toBe(false);
  for (const source of SOURCES)
    expect(after[source].data).toEqual(expect.arrayContaining(before[source].data));
});

test('a replay fails each source that was not captured, and a list of expired storms is not "none"', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'advisories-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [[storms], [, oceanic]] = [madeUpSigmets(clock() - 3 * HOUR), madeUpSigmets(clock())];
  await writeFile(join(folder, 'sigmets.cache.json'), JSON.stringify([storms, oceanic]));
  await writeFile(join(folder, 'cwa.json'), '');
  const replayed = await startStack({ clock, replay: [folder], env: { LOG_LEVEL: 'silent' } });
  onTestFinished(replayed.close);
  const area = await replayed.get('/area?ids=KPUB,KGXY,KASE');
  expect(SOURCES.filter((source) => area[source].status.ok)).toEqual(['cwa']);
  expect(area.sigmet.status.errorMessage).toMatch(/has not sent this hour's/);
  expect(SOURCES.flatMap((source) => area[source].data)).toEqual([]);
});
