import { describe, expect, it } from 'vitest';
import { HOUR } from '../../src/time';
import { BASE_UNITS } from '../../src/units';
import { DEFAULT_MINIMUMS } from '../../src/verdict';
import { NOW } from './fixtures';
import { brief, failed } from './routes';

// Worked apart from the code. KICT to KSLN is 69.29 nm on 351.4°, at 120 kt and 9 gal an hour, with
// 1.5 gal for taxi and climb. In a wind of 180° at 30 kt:
//   north, 149.58 kt: 27.79 min, 4.169 gal
//   south,  90.26 kt: 46.06 min, 6.909 gal
//   still air:        34.65 min, 5.197 gal
const aircraft = { tail: 'N100PF', fuelBurnGph: 9, fuelCapacityGal: 40 };
const withFuel = (route, changes?, request?) => brief({ aircraft, route, ...changes }, request);
const minutesLeft = ({ fuel }) => fuel.landings.map(({ leftMinutes }) => leftMinutes);
const about = (...minutes) => minutes.map((value) => expect.closeTo(value, 0));
const THERE_AND_BACK = { ends: ['KICT', 'KICT'], via: ['KSLN'] };

describe('three cases worked out', () => {
  it('by day: 12 − 1.5 − 4.169 = 6.33 gal, or 42.2 min', () => {
    const briefing = withFuel({ fuelGal: 12 });
    expect(minutesLeft(briefing)).toEqual(about(42.2));
    expect(briefing.verdict.deciding).toMatchObject({
      level: 'CAUTION',
      source: 'winds',
      text: 'Fuel on landing at KSLN: 42 min (6.3 gal), under a reserve of 60 min.',
    });
  });

  it('at night, past the winds: 12 − 1.5 − 5.197 = 5.30 gal, or 35.4 min', () => {
    const briefing = withFuel({ fuelGal: 12 }, { departAt: NOW + 11 * HOUR });
    expect(minutesLeft(briefing)).toEqual(about(35.4));
    expect(briefing.verdict.deciding).toMatchObject({
      level: 'NO_GO',
      text: 'Fuel on landing at KSLN: 35 min (5.3 gal) in still air, under the 45 min needed at night.',
    });
  });

  it('with a stop: 20 − 5.669 = 14.33 gal, then 14.33 − 8.409 = 5.92, or 40 − 8.409 = 31.59', () => {
    const stopping = (stop) =>
      withFuel({ fuelGal: 20, stops: [{ index: 1, groundMinutes: 45, ...stop }] }, THERE_AND_BACK);
    expect(minutesLeft(stopping({ refuel: false }))).toEqual(about(95.5, 39.5));
    expect(stopping({ refuel: false }).verdict.goNoGo).toBe('CAUTION');
    expect(minutesLeft(stopping({ refuel: true }))).toEqual(about(95.5, 210.6));
    expect(stopping({ refuel: true }).verdict.goNoGo).toBe('GO');
    expect(minutesLeft(stopping({ refuel: true, fuelGal: 11 }))).toEqual(about(95.5, 17.3));
  });
});

it.each([
  [{ fuelGal: 10.1 }, 'NO_GO'],
  [{ fuelGal: 10.2 }, 'CAUTION'],
  [{ fuelGal: 14.6 }, 'CAUTION'],
  [{ fuelGal: 14.7 }, 'GO'],
  [{ fuelGal: 14.7, allowanceGal: 2 }, 'CAUTION'],
  [{ fuelGal: 14.7, reserveMinutes: 75 }, 'CAUTION'],
  [{ fuelGal: 12, reserveMinutes: 40 }, 'GO'],
  [{ fuelGal: 10.1, reserveMinutes: 0 }, 'NO_GO'],
  [{ fuelGal: 0 }, 'NO_GO'],
  [{}, 'GO'],
])('by day, %o is %s', (route, goNoGo) => {
  expect(withFuel(route).verdict.goNoGo).toBe(goNoGo);
});

it('needs 45 minutes on instruments', () => {
  const minimums = { ...DEFAULT_MINIMUMS, instrument: true };
  expect(withFuel({ fuelGal: 12 }, {}, { minimums }).verdict.summary).toMatch(
    /42 min.*45 min needed on instruments/
  );
});

it('checks in still air where no wind is forecast, and names the wind', () => {
  const { verdict } = withFuel({ fuelGal: 5 }, { altitudeFt: 2600 });
  expect(verdict.reasons.filter(({ source }) => source === 'winds')).toMatchObject([
    { level: 'NO_GO', text: 'Fuel runs out before KSLN: 1.7 gal short in still air.' },
    { level: 'NOTE', text: expect.stringContaining('No wind is forecast at 2,600 ft') },
  ]);
  expect(withFuel({ fuelGal: 5 }, { winds: failed('winds') }).verdict).toMatchObject({
    goNoGo: 'NO_GO',
    incomplete: true,
  });
});

it('tells fuel in litres to a pilot who uses them', () => {
  const units = { ...BASE_UNITS, fuel: 'L' };
  expect(withFuel({ fuelGal: 12 }, {}, { units }).verdict.summary).toContain('42 min (23.9 L)');
});

it('counts no more than the tanks hold', () => {
  expect(withFuel({ fuelGal: 60 }).fuel.landings[0].filledGal).toBe(40);
});

it('counts the way to the alternate', () => {
  const briefing = withFuel({ fuelGal: 16, alternate: 'KICT' });
  expect(minutesLeft(briefing)).toEqual(about(68.9, 22.8));
  expect(briefing.verdict.summary).toMatch(/^Fuel on landing at the alternate, KICT: 22 min/);
});

it.each([{ fuelBurnGph: 0, fuelCapacityGal: 40 }, { fuelBurnGph: 9 }])(
  'says that fuel was not checked with only %o',
  (figures) => {
    const { verdict, fuel } = brief({ aircraft: { tail: '', ...figures } });
    expect([verdict.goNoGo, fuel]).toEqual(['GO', undefined]);
    expect(verdict.reasons).toContainEqual(
      expect.objectContaining({ level: 'NOTE', source: 'winds', key: 'route:fuel' })
    );
  }
);
