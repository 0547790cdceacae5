import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TEXT_SOURCES } from '../../src/sources';
import { MINUTE } from '../../src/time';
import { UNIT_CHOICES } from '../../src/units';
import { HUB, metar, notam, NOW, STRIP, taf, verdictOf } from './cases';

const RUN = { seed: 20270310, numRuns: 200 };
const upTo = (max, min = 0) => fc.integer({ min, max });
const pad = (value, digits) => String(value).padStart(digits, '0');

const weather = fc.record({
  direction: upTo(36, 1),
  wind: upTo(20, 1),
  gustAbove: upTo(8),
  metres: upTo(99, 40),
  hundreds: upTo(120, 10),
});
const worsening = fc.record({ wind: upTo(8), metres: upTo(30), hundreds: upTo(9) });
const minimums = fc.record({
  minCeilingFt: upTo(3000, 100),
  minVisibilitySm: upTo(4),
  maxWindKt: upTo(40, 12),
  maxGustKt: upTo(45, 15),
  maxCrosswindKt: upTo(30, 8),
});
const scene = fc.record({
  airport: fc.constantFrom(STRIP, HUB, { ...STRIP, runways: [] }),
  observed: weather,
  forecast: weather,
  change: fc.constantFrom('FM101600', 'TEMPO 1016/1019', 'BECMG 1016/1018', 'PROB30 1017/1020'),
  notices: fc.subarray(['RWY 18/36 CLSD', 'RWY 09L/27R CLSD TO LDG', 'TWY B CLSD']),
  minimums,
});

const groupsOf = ({ direction, wind, gustAbove, metres, hundreds }) => [
  `${pad(direction, 2)}0${pad(wind, 2)}${gustAbove ? `G${pad(wind + gustAbove, 2)}` : ''}KT`,
  `${pad(metres, 2)}00`,
  `BKN${pad(hundreds, 3)}`,
];
const worse = (one, by) => ({
  ...one,
  wind: one.wind + by.wind,
  metres: one.metres - by.metres,
  hundreds: one.hundreds - by.hundreds,
});

const judgeScene = (one, given = {}, options = {}) =>
  verdictOf(
    {
      airport: one.airport,
      metar: metar(groupsOf(one.observed).join(' ')),
      taf: taf(`${one.change} ${groupsOf(one.forecast).join(' ')}`),
      notams: one.notices.map((message) => notam(message)),
      ...given,
    },
    { minimums: one.minimums, ...options }
  );

test('the scenes reach every verdict', () => {
  const verdicts = fc.sample(scene, RUN).map((one) => judgeScene(one).goNoGo);
  expect(new Set(verdicts).size).toBe(4);
});

test('never GO with a failed, stale or unknown input', () => {
  const without = (one, index) => groupsOf(one).toSpliced(index, 1).join(' ');
  const faults = [
    ...TEXT_SOURCES.map((source) => (one) => judgeScene(one, { failed: [source] })),
    (one) => judgeScene(one, {}, { offline: true }),
    (one) => judgeScene(one, {}, { now: NOW + 21 * MINUTE }),
    (one) => judgeScene(one, { metar: metar(groupsOf(one.observed).join(' '), '101329Z') }),
    ...[0, 1, 2].flatMap((index) => [
      (one) => judgeScene(one, { metar: metar(without(one.observed, index)) }),
      (one) => judgeScene(one, { taf: taf('', without(one.forecast, index)) }),
    ]),
  ];
  fc.assert(
    fc.property(scene, fc.constantFrom(...faults), (one, fault) => {
      const { goNoGo, incomplete } = fault(one);
      expect(['NO_GO', 'INCOMPLETE']).toContain(goNoGo);
      expect(incomplete).toBe(true);
    }),
    RUN
  );
});

function expectNoBetter(before, after) {
  if (before.goNoGo !== 'GO') expect(after.goNoGo).not.toBe('GO');
  if (before.goNoGo === 'NO_GO') expect(after.goNoGo).toBe('NO_GO');
}

test('worse weather never improves a verdict', () => {
  fc.assert(
    fc.property(scene, worsening, worsening, (one, now, later) => {
      const changed = {
        ...one,
        observed: worse(one.observed, now),
        forecast: worse(one.forecast, later),
      };
      expectNoBetter(judgeScene(one), judgeScene(changed));
    }),
    RUN
  );
});

test('stricter minimums never improve a verdict', () => {
  fc.assert(
    fc.property(scene, minimums, (one, other) => {
      const stricter = Object.fromEntries(
        Object.entries(one.minimums).map(([name, value]) => [
          name,
          (name.startsWith('min') ? Math.max : Math.min)(value, other[name]),
        ])
      );
      expectNoBetter(judgeScene(one), judgeScene({ ...one, minimums: stricter }));
    }),
    RUN
  );
});

test('units change no verdict, and no breach reads as equal to its limit', () => {
  const units = fc.record(
    Object.fromEntries(
      Object.entries(UNIT_CHOICES).map(([name, all]) => [name, fc.constantFrom(...all)])
    )
  );
  fc.assert(
    fc.property(scene, units, (one, chosen) => {
      const { goNoGo, margins, reasons } = judgeScene(one, {}, { units: chosen });
      expect(goNoGo).toBe(judgeScene(one).goNoGo);
      expect(reasons.map(({ text }) => text).join()).not.toMatch(/NaN|undefined|Infinity/);
      for (const { valueText, limitText } of margins.filter(
        ({ standing }) => standing === 'breach'
      )) {
        expect(limitText.slice(4)).not.toBe(valueText);
      }
    }),
    RUN
  );
});
