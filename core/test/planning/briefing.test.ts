import { describe, expect, it } from 'vitest';
import { briefRoute, collectRouteSnapshot, describeLeg, withCachedRoute } from '../../src/planning';
import { HOUR } from '../../src/time';
import { BASE_UNITS } from '../../src/units';
import { directory, NOW, windsRecord } from './fixtures';
import { brief, failed, FAIR, ground, ok, options, skipped, snapshotOf, tfr } from './routes';

describe('a route in fair weather', () => {
  it('is GO, with the quickest altitude first', () => {
    const { verdict, altitudes, navLog } = brief();
    expect(verdict.goNoGo).toBe('GO');
    expect(altitudes.bestFt).toBe(9000);
    expect(altitudes.options.at(-1)).toMatchObject({ altitudeFt: 17_000, rank: 8 });
    expect(describeLeg(navLog.legs[0], BASE_UNITS)).toMatchObject({
      trueCourse: '351°',
      magneticCourse: '348°',
      groundSpeed: '150 kt',
      time: '28 min',
      fuel: '4.2 gal',
    });
  });

  it('judges each end at its own time', () => {
    const fog = (at) => `${FAIR} FM${at} 00000KT 1/2SM FG OVC001`;
    expect(brief({ forecasts: { KICT: fog('061815') } }).verdict.goNoGo).toBe('GO');
    expect(brief({ forecasts: { KSLN: fog('061815') } }).verdict).toMatchObject({
      goNoGo: 'NO_GO',
      summary: expect.stringMatching(/^KSLN: /),
    });
  });

  it('says which airport has no forecast', () => {
    const unforecast = (forecasts) =>
      brief({ forecasts }).verdict.coverage.notChecked.filter((gap) => /forecast/.test(gap));
    expect([{}, { KSLN: null }].map(unforecast)).toEqual([[], ['the forecast at KSLN']]);
  });

  it('is INCOMPLETE past the end of the TAF, and says when it can be briefed', () => {
    expect(brief({ departAt: NOW + 48 * HOUR }).verdict).toMatchObject({
      goNoGo: 'INCOMPLETE',
      summary:
        'The forecasts do not cover this flight yet. Brief it again from 7 Jan 19:00 local (01:00Z).',
    });
    expect(brief({ departAt: NOW + 22 * HOUR }).verdict.goNoGo).toBe('INCOMPLETE');
  });

  it('takes weather at a waypoint as a caution, and its absence as no gap', () => {
    const via = (forecast) =>
      brief({ via: ['KHUT'], forecasts: { KHUT: forecast } }).verdict.goNoGo;
    expect([via('00000KT 1SM BR OVC004'), via(null)]).toEqual(['CAUTION', 'GO']);
  });
});

describe('a TFR on the route', () => {
  it('rules out the altitudes from its floor to its ceiling', () => {
    const briefing = brief({ tfr: tfr('5000FT-7000FT MSL'), altitudeFt: 7000 });
    expect(Object.keys(skipped(briefing))).toEqual(['5000', '7000']);
    expect(skipped(briefing)[7000]).toBe('Inside TFR 7/0300');
    expect([briefing.verdict.goNoGo, briefing.altitudes.bestFt]).toEqual(['NO_GO', 9000]);
  });

  it('has its AGL limits raised by the terrain', () => {
    expect(Object.keys(skipped(brief({ tfr: tfr('2000FT AGL-6000FT AGL') })))).toEqual([
      '5000',
      '7000',
    ]);
  });

  it('may reach any altitude when its limit is AGL over unknown ground', () => {
    const briefing = brief({ tfr: tfr('SFC-2000FT AGL'), terrain: failed('terrain') });
    expect(skipped(briefing)[17_000]).toBe('May be inside TFR 7/0300');
  });

  it.each([
    ['flown over', tfr('SFC-5000FT'), 'CAUTION'],
    ['passed 3 nm off', tfr('SFC-FL180', { at: '381300N0972200W' }), 'CAUTION'],
    ['starting two hours later', tfr('SFC-FL180', { times: '2701061715-2701070000' }), 'CAUTION'],
    [
      'starting just before it is reached',
      tfr('SFC-FL180', { times: '2701061510-2701070000' }),
      'NO_GO',
    ],
    ['starting tomorrow', tfr('SFC-FL180', { times: '2701071500-2701080000' }), 'GO'],
    ['for drones', tfr('SFC-FL180', { who: 'UAS' }), 'GO'],
    ['that cannot be drawn', tfr('SFC-FL180', { at: 'THE TOWN HALL' }), 'INCOMPLETE'],
  ])('%s', (_case, reply, goNoGo) => {
    expect(brief({ tfr: reply }).verdict.goNoGo).toBe(goNoGo);
  });
});

describe('terrain', () => {
  const ridge = ground((mile) => [1200, mile === 40 ? 8001 : 1500]);

  it('rules out altitudes under its peak plus 1,000 ft', () => {
    const briefing = brief({ terrain: ridge });
    expect(skipped(briefing)[9000]).toBe('Below terrain plus 1,000 ft (9,001 ft)');
    expect([briefing.verdict.goNoGo, briefing.altitudes.bestFt]).toEqual(['CAUTION', 11_000]);
    expect(brief({ terrain: ridge, altitudeFt: 8000 }).verdict.goNoGo).toBe('NO_GO');
  });

  it('counts in the climb and the descent, but not beside an airport', () => {
    const aircraft = { tail: 'N100PF', fuelBurnGph: 9, climbFpm: 500 };
    const hillAt = (nm, ft) =>
      brief({ aircraft, terrain: ground((mile) => [1200, mile === nm ? ft : 1500]) }).verdict;
    expect(hillAt(10, 4000)).toMatchObject({
      goNoGo: 'CAUTION',
      summary:
        'Terrain of 4,000 ft, 11 nm from departure, where a climb at 500 ft a minute is at 3,400 ft. Climb before going on course.',
    });
    expect(hillAt(58, 4000).summary).toMatch(/a descent .* Stay high until you are past it/);
    const clear = [hillAt(10, 3000), hillAt(3, 4000), hillAt(66, 4000), hillAt(34, 7000)];
    expect(clear.map(({ goNoGo }) => goNoGo)).toEqual(['GO', 'GO', 'GO', 'GO']);
  });

  it('with a gap leaves the clearance unchecked', () => {
    const { verdict, altitudes } = brief({
      terrain: ground((mile) => (mile === 40 ? null : [1200, 1500])),
    });
    expect([verdict.goNoGo, altitudes.bestFt]).toEqual(['INCOMPLETE', undefined]);
  });
});

it('flies across the 180th meridian the short way, and finds a TFR that lies on it', () => {
  const { navLog, crossings } = brief({
    ends: ['PADK', 'PASY'],
    tfr: tfr('SFC-FL180', { at: '521300N1795900E' }),
  });
  expect(navLog.distanceNm).toBeCloseTo(343, -1);
  expect(navLog.legs[0].trueCourseDeg).toBeCloseTo(278, -1);
  expect(crossings).toMatchObject([{ beside: false, fromNm: expect.closeTo(120, -1) }]);
});

it('says that a wind is too strong to fly', () => {
  const { verdict, navLog } = brief({
    tasKt: 40,
    winds: ok('winds', [windsRecord(['AAA 3610 3620+04 3660-03'])]),
  });
  expect(verdict).toMatchObject({
    goNoGo: 'NO_GO',
    summary: expect.stringContaining('too strong'),
  });
  expect(describeLeg(navLog.legs[0], BASE_UNITS)).toMatchObject({ groundSpeed: '—', fuel: '—' });
});

it.each(['tfr', 'winds', 'terrain'])(
  'with %s failed is INCOMPLETE, even on cached data',
  (source) => {
    const fresh = snapshotOf({ [source]: failed(source) });
    const { verdict, altitudes } = briefRoute(fresh, options);
    expect(verdict).toMatchObject({ goNoGo: 'INCOMPLETE', warnings: [{ about: source }] });
    expect(altitudes.bestFt).toBeUndefined();

    const cached = withCachedRoute(fresh, snapshotOf());
    expect(cached[source].data).toEqual(snapshotOf()[source].data);
    expect(briefRoute(cached, options).verdict.goNoGo).toBe('INCOMPLETE');
  }
);

it.each([
  [false, 'backend'],
  [true, 'offline'],
])('tells once that nothing answered (offline: %s)', async (offline, about) => {
  const refuse = () => Promise.reject(new Error('No answer.'));
  const snapshot = await collectRouteSnapshot(snapshotOf(), directory, refuse, () => NOW);
  const { verdict } = briefRoute(snapshot, { ...options, offline });
  expect(verdict).toMatchObject({ goNoGo: 'INCOMPLETE', warnings: [{ about }] });
  expect(verdict.reasons.filter(({ topic }) => topic === 'source')).toHaveLength(1);
});
