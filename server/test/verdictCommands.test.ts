import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { guidanceBlock, rowsFor } from '../src/standin/weather/guidance';
import { startStack } from './support';
import { askJsonLines, runCommand } from './support/command';

const preflight = (args, input = '') => runCommand(args, { input });

const WINDY = {
  now: '2027-03-10T15:00:00Z',
  airport: 'pao',
  metar: 'KPAO 101447Z 05016KT 10SM CLR 12/03 A3002',
};

test('judge --jsonl answers each line in order, and a bad line with an error', async () => {
  const lines = [
    WINDY,
    { ...WINDY, airport: 'NOWHERE9' },
    { ...WINDY, minimums: { maxWindKt: -1 } },
    { ...WINDY, minimums: { maxWindKt: 30, maxCrosswindKt: 25 } },
  ];
  expect(await askJsonLines(['judge'], lines)).toMatchObject([
    {
      goNoGo: 'NO_GO',
      category: 'VFR',
      reasons: expect.arrayContaining([
        expect.objectContaining({ topic: 'crosswind', group: '05016KT' }),
      ]),
    },
    { error: expect.stringContaining('NOWHERE9') },
    { error: expect.stringContaining('maxWindKt') },
    { goNoGo: 'GO' },
  ]);
}, 60_000);

test.each([
  ['judge', { ...WINDY, notam: [] }, 'notam'],
  ['judge', { ...WINDY, TAF: '' }, 'TAF'],
  ['judge', { ...WINDY, minimums: { ceiling: 500 } }, 'ceiling'],
  ['judge', { ...WINDY, minimums: { night: { maxWindKt: 5 } } }, 'maxWindKt'],
  ['decode', { kind: 'metar', raw: WINDY.metar, time: WINDY.now }, 'time'],
  ['advise', { text: 'A student is ready for a first solo.', country: 'NZ' }, 'country'],
])(
  '%s --jsonl refuses a field that it does not know: %#',
  async (verb, line, field) => {
    expect(await askJsonLines([verb], [line])).toEqual([
      { error: expect.stringContaining(`"${field}"`) },
    ]);
  },
  60_000
);

test('judge takes the newer of two METARs, in either order', async () => {
  const reports = ['KPAO 101347Z 31004KT 10SM CLR 12/03 A3002', WINDY.metar];
  const lines = [reports, reports.toReversed()].map((both) => ({
    ...WINDY,
    metar: both.join('\n'),
  }));
  expect(await askJsonLines(['judge'], lines)).toMatchObject([
    { goNoGo: 'NO_GO' },
    { goNoGo: 'NO_GO' },
  ]);
}, 60_000);

test('brief --jsonl replays airports and routes at a past moment, and makes nothing up', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'preflight-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const obsTime = Date.parse('2026-05-02T09:53Z') / 1000;
  const rawOb = 'KAPA 020953Z 17004KT 2SM BR OVC006 08/07 A3020';
  await writeFile(join(folder, 'metar.json'), JSON.stringify([{ icaoId: 'KAPA', obsTime, rawOb }]));
  const rows = rowsFor('17004KT 10SM OVC012');
  await writeFile(
    join(folder, 'lavtxt.ascii'),
    guidanceBlock('KAPA', Date.parse('2026-05-02T09:30Z'), rows)
  );
  const flight = { route: ['KAPA', 'KPUB'], altitudeFt: 9500, tasKt: 120 };

  const [airport, lenient, route, ...refused] = await askJsonLines(
    ['brief', '--now', '2026-05-02T10:00Z', '--replay', folder],
    [
      { airport: 'APA' },
      { airport: 'APA', minimums: { minCeilingFt: 300, minVisibilitySm: 1 } },
      flight,
      { ...flight, altitude: 5500 },
      { ...flight, airport: 'KAPA' },
      { route: flight.route },
    ]
  );
  const failed = ({ reasons }) =>
    reasons.filter(({ topic }) => topic === 'source').map(({ source }) => source);
  expect(airport).toMatchObject({ airport: 'KAPA', goNoGo: 'NO_GO', category: 'IFR' });
  const band = airport.reasons.find(({ source }) => source === 'guidance');
  expect([band.text, band.value]).toEqual([
    expect.stringContaining('1,000 to 1,900 ft'),
    undefined,
  ]);
  expect(lenient.goNoGo).toBe('INCOMPLETE');
  expect(route).toMatchObject({ route: flight.route, goNoGo: 'NO_GO' });
  expect(failed(route)).toEqual(
    expect.arrayContaining(['taf', 'notam', 'tfr', 'winds', 'terrain'])
  );
  expect(failed(route)).not.toContain('metar');
  expect(route.reasons.filter(({ source }) => !source)).toEqual([]);
  expect(refused).toEqual([
    { error: expect.stringContaining('"altitude"') },
    { error: expect.stringContaining('either an airport, or a route') },
    { error: expect.stringContaining('altitude and true airspeed') },
  ]);
}, 120_000);

test('brief prints a route', async () => {
  const flight = ['--altitude', '9,500', '--tas', '120', '--burn', '9'];
  const { stdout } = await preflight(['brief', 'KAPA', 'KPUB', '--demo', ...flight]);
  expect(stdout).toMatch(/KAPA – KPUB[^]*KAPA to KPUB: true course 1\d\d/);
}, 120_000);

test('judge prints a briefing for one object, and refuses other input', async () => {
  expect((await preflight(['judge'], JSON.stringify(WINDY, null, 2))).stdout).toContain('NO-GO');
  expect(await preflight(['judge'], 'KPAO')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('one JSON object'),
  });
}, 60_000);

test('brief asks a backend, and is INCOMPLETE once it is gone', async () => {
  const stack = await startStack();
  let closing;
  const close = () => (closing ??= stack.close());
  onTestFinished(close);
  const brief = async (...flags) =>
    JSON.parse(
      (await preflight(['brief', 'DEN', '--json', '--server', stack.url, ...flags])).stdout
    );

  expect(await brief()).toMatchObject({ airport: 'KDEN', goNoGo: 'GO' });
  expect(await brief('--wind', '5')).toMatchObject({ goNoGo: 'NO_GO' });
  await close();
  const { goNoGo, warnings } = await brief();
  expect([goNoGo, warnings]).toMatchObject(['INCOMPLETE', [{ about: 'backend' }]]);
}, 120_000);

test('brief --demo needs no backend, and says that its data is made up', async () => {
  const { stdout } = await preflight(['brief', 'KFNL', '--demo']);
  expect(stdout).toMatch(/Demo data, not for flight[^]*NO-GO[^]*METAR KFNL/);
}, 120_000);
