import { expect, onTestFinished, test } from 'vitest';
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
  expect([goNoGo, warnings.length]).toEqual(['INCOMPLETE', 4]);
}, 120_000);

test('brief --demo needs no backend, and says that its data is made up', async () => {
  const { stdout } = await preflight(['brief', 'KFNL', '--demo']);
  expect(stdout).toMatch(/Demo data, not for flight[^]*NO-GO[^]*METAR KFNL/);
}, 120_000);
