import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeLeg, describeTotal, vfrText } from '../../src/planning';
import { MINUTE } from '../../src/time';
import { BASE_UNITS } from '../../src/units';
import { area, repliesOf, square } from '../advisories/cases';
import { NOW, windsRecord } from './fixtures';
import { brief, FAIR, ok, skipped, tfr } from './routes';

const fogFrom = (at) => `${FAIR} FM${at} 00000KT 1/2SM FG OVC001`;
const MIDWAY = { lat: 38.22, lon: -97.54 };
const sigmet = (raw, place) => repliesOf({ sigmet: [area(raw, square(place), NOW)] }, NOW);
const THERE_AND_BACK = { ends: ['KICT', 'KICT'], via: ['KSLN'] };

describe('a stop', () => {
  const notams = { KSLN: ['!SLN 01/001 SLN AD AP CLSD 2701060000-2701070000'] };

  it('is judged as an airport, and a round trip has one unasked', () => {
    expect(brief({ ...THERE_AND_BACK, notams }).verdict).toMatchObject({
      goNoGo: 'NO_GO',
      summary: expect.stringMatching(/KSLN.* closed/),
    });
    expect(brief({ ends: ['KICT', 'KHUT'], via: ['KSLN'], notams }).verdict.goNoGo).toBe('GO');
  });

  it('delays the rest of the flight, and is judged again on leaving if it is long', () => {
    const staying = (groundMinutes) =>
      brief({
        ...THERE_AND_BACK,
        route: { stops: [{ index: 1, groundMinutes, refuel: false }] },
        forecasts: { KSLN: fogFrom('061930') },
      });
    expect(staying(20).destination.at).toBe(NOW + (28 + 20 + 46) * MINUTE);
    expect([staying(20).verdict.goNoGo, staying(240).verdict.goNoGo]).toEqual(['GO', 'NO_GO']);
  });
});

it('is CAUTION when the alternate is below minimums', () => {
  const { verdict } = brief({
    route: { alternate: 'KHUT' },
    forecasts: { KHUT: fogFrom('061600') },
  });
  expect(verdict).toMatchObject({
    goNoGo: 'CAUTION',
    summary: expect.stringMatching(/^Alternate KHUT: /),
  });
});

it('gives a time in the zone of the nearest airport', () => {
  const late = (at) => tfr('SFC-FL180', { at, times: '2701061900-2701070000' });
  const startIn = (at) =>
    brief({
      ends: ['KGCK', 'KLAA'],
      departAt: NOW + 60 * MINUTE,
      tfr: late(at),
    }).verdict.reasons.find(({ topic }) => topic === 'tfr').text;
  expect(['375700N1010000W', '380300N1022500W'].map(startIn)).toEqual([
    'A TFR on the route starts at 13:00 local (19:00Z), after you pass.',
    'A TFR on the route starts at 12:00 local (19:00Z), after you pass.',
  ]);
});

describe('altitudes', () => {
  const aircraft = { tail: 'N100PF', fuelBurnGph: 9 };
  const offers = ({ altitudes }, ft) =>
    altitudes.options
      .find(({ altitudeFt }) => altitudeFt === ft)
      .vfr.map((offer) => vfrText(offer, BASE_UNITS));

  it('are not ranked when out of reach by halfway, or above the ceiling', () => {
    // 14 minutes at 500 ft a minute, from 1,333 ft.
    expect(brief({ aircraft }).altitudes.bestFt).toBe(7000);
    expect(skipped(brief({ aircraft }))[9000]).toBe('Not reached by halfway at 500 ft a minute');
    const low = brief({ aircraft: { ...aircraft, climbFpm: 1500, serviceCeilingFt: 8000 } });
    expect(skipped(low)[9000]).toBe("Above the aircraft's ceiling (8,000 ft)");
    expect(low.verdict.goNoGo).toBe('NO_GO');
  });

  it('have no best that is NO-GO for what another avoids', () => {
    const icing = brief(sigmet('SEV ICE FL080/120', MIDWAY));
    expect(icing.altitudes.bestFt).toBe(7000);
    expect(skipped(icing)[9000]).toMatch(/^NO-GO: SIGMET/);
    expect(offers(icing, 9000)).toEqual([]);

    // At 60 kt only the best tailwind arrives before the fog has lifted.
    const forecasts = { KSLN: `00000KT 1SM BR OVC003 FM061548 ${FAIR}` };
    const early = brief({ tasKt: 60, forecasts });
    expect(skipped(early)[9000]).toMatch(/^NO-GO: KSLN: Ceiling/);
    const best = brief({ tasKt: 60, forecasts, altitudeFt: early.altitudes.bestFt });
    expect(best.verdict.goNoGo).not.toBe('NO_GO');
  });

  it('keep their order by cruise, but the best allows for the climb', () => {
    // 5 kt more at 9,000 ft saves a minute, and 4 more minutes of climb cost more.
    const winds = ok('winds', [windsRecord(['AAA 1805 1820+04 1825-03 3620-09 3620-25'])]);
    const ranking = (climbFpm) => {
      const { bestFt, options } = brief({ winds, aircraft: { ...aircraft, climbFpm } }).altitudes;
      return [options[0].altitudeFt, bestFt];
    };
    expect([ranking(3000), ranking(600)]).toEqual([
      [9000, 9000],
      [9000, 7000],
    ]);
  });

  it('are all ranked when what is NO-GO is so at each', () => {
    const { verdict, altitudes } = brief({ forecasts: { KSLN: fogFrom('061500') } });
    expect([verdict.goNoGo, skipped({ altitudes })]).toEqual(['NO_GO', {}]);
  });

  it('have the VFR altitude of the course beside them, if it can be flown', () => {
    expect(offers(brief(), 9000)).toEqual(['VFR 8,500 ft']);
    expect(offers(brief({ ends: ['KSLN', 'KICT'] }), 9000)).toEqual(['VFR 9,500 ft']);
    expect(offers(brief(THERE_AND_BACK), 5000)).toEqual(['VFR 4,500 ft west', 'VFR 5,500 ft east']);
    const barred = brief({ tfr: tfr('SFC-8700FT MSL') });
    expect([offers(barred, 9000), offers(barred, 7000)]).toEqual([['VFR 10,500 ft'], []]);
  });

  it('mark oxygen above 12,500 ft', () => {
    const marked = brief().altitudes.options.filter(({ oxygen }) => oxygen);
    expect(Object.fromEntries(marked.map((one) => [one.altitudeFt, one.oxygen]))).toEqual({
      13_000: 'Oxygen needed after 30 min',
      15_000: 'Oxygen needed',
      17_000: 'Oxygen needed',
    });
  });

  it('do not pass over a TFR that begins 2 nm from the departure', () => {
    const { verdict, altitudes } = brief({ tfr: tfr('SFC-5000FT MSL', { at: '374600N0972720W' }) });
    expect(verdict.reasons).toContainEqual(
      expect.objectContaining({ level: 'NO_GO', text: expect.stringMatching(/^The climb/) })
    );
    expect(altitudes.bestFt).toBeUndefined();
  });
});

it('shows legs that add up to the total, and to the time of arrival', () => {
  const tenths = (text) => Math.round(parseFloat(text) * 10);
  const minutes = (text) =>
    60 * Number(/(\d+) h/.exec(text)?.[1] ?? 0) + Number(/(\d+) min/.exec(text)?.[1] ?? 0);
  const via = ['KHUT', 'KEWK', 'KMPR', 'KEQA'];
  fc.assert(
    fc.property(fc.integer({ min: 60, max: 200 }), fc.nat(MINUTE), (tasKt, delay) => {
      const { navLog, departure, destination } = brief({ via, tasKt, departAt: NOW + delay });
      const legs = navLog.legs.map((leg) => describeLeg(leg, BASE_UNITS));
      const total = describeTotal(navLog, BASE_UNITS);
      const sum = (name, read) => legs.reduce((all, leg) => all + read(leg[name]), 0);
      expect(sum('distance', tenths)).toBe(tenths(total.distance));
      expect(sum('fuel', tenths)).toBe(tenths(total.fuel));
      expect(sum('time', minutes)).toBe(minutes(total.time));
      expect(destination.at - departure.at).toBe(minutes(total.time) * MINUTE);
    }),
    { seed: 17, numRuns: 20 }
  );
});
