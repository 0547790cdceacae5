import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { brief } from '../../src/briefing';
import { documentOf, shareText } from '../../src/export';
import { readSaved, toSaved } from '../../src/history';
import { speechOf } from '../../src/narration';
import { HOUR, MINUTE } from '../../src/time';
import { BASE_UNITS } from '../../src/units';
import { daylightText, defaultMinimumsIn } from '../../src/verdict';
import { area, repliesOf, square } from '../advisories/cases';
import {
  HUB,
  judgeSnapshot,
  metar,
  notam,
  NOW,
  realAirport,
  requestOf,
  snapshotOf,
  STRIP,
  taf,
  tfr,
  verdictOf,
} from './cases';

// At the strip the clock is 15:00Z, twilight ends at 19:01 local (01:01Z) and begins again at 06:24 local (12:24Z).
const hoursOn = (hours) => NOW + hours * HOUR;
const keyed = ({ reasons }, key) => reasons.find((reason) => reason.key === `KTST:${key}`);

describe('night', () => {
  const cloudy = { taf: taf('', '27006KT P6SM BKN040') };
  const minimums = { night: { minCeilingFt: 5000 } };

  test('is noted, and a GO says so', () => {
    expect(verdictOf({}).reasons).toEqual([]);
    const dusk = verdictOf({}, { at: hoursOn(9) });
    expect(dusk).toMatchObject({
      goNoGo: 'GO',
      summary: expect.stringMatching(/, partly at night\.$/),
    });
    expect(keyed(dusk, 'night').text).toMatch(/^Night from 19:0\d local \(01:0\dZ\)\.$/);
    expect(verdictOf({}, { at: hoursOn(15) }).summary).toMatch(/Z\), at night\.$/);
  });

  test('its minimums count from the end of twilight, and not by day', () => {
    expect(verdictOf(cloudy, { minimums, at: hoursOn(7) }).goNoGo).toBe('GO');
    const verdict = verdictOf(cloudy, { minimums, at: hoursOn(9) });
    expect(verdict.summary).toMatch(
      /^Ceiling 4,000 ft from 19:0\d local \(01:0\dZ\), below your 5,000 ft night minimum\.$/
    );
    expect(verdict.deciding).toMatchObject({ level: 'NO_GO', limit: 5000 });
    expect(verdict.margins[0]).toMatchObject({
      standing: 'breach',
      limitText: 'min 5,000 ft at night',
    });
  });

  test('low cloud that lifts before dark meets them, and they never ease a day limit', () => {
    const lifting = { taf: taf('FM110030 27006KT P6SM SKC', '27006KT P6SM BKN040') };
    expect(verdictOf(lifting, { minimums, at: hoursOn(9) }).goNoGo).toBe('GO');
    const eased = { minCeilingFt: 4500, night: { minCeilingFt: 1000 } };
    expect(verdictOf(cloudy, { minimums: eased, at: hoursOn(15) }).goNoGo).toBe('NO_GO');
  });

  test('currency that has lapsed by then is a note, and only at night', () => {
    const noted = (nightCurrencyEnds, at) =>
      keyed(
        brief(snapshotOf(), { ...requestOf({ at }), nightCurrencyEnds }).verdict,
        'nightCurrency'
      )?.level;
    expect(noted(hoursOn(12), hoursOn(15))).toBe('NOTE');
    expect([noted(0, NOW), noted(hoursOn(40), hoursOn(15)), noted(undefined, hoursOn(15))]).toEqual(
      [undefined, undefined, undefined]
    );
  });

  test('the light is told near the poles too', () => {
    const at = (code, time) => daylightText(realAirport(code), Date.parse(time));
    expect(at('PABR', '2027-06-21T12:00Z')).toMatch(/^Midnight sun/);
    expect(at('PABR', '2027-12-21T12:00Z')).toMatch(
      /^Polar night: twilight begins .*, twilight ends/
    );
    expect(at('ENSB', '2027-12-21T12:00Z')).toBe('Polar night: no twilight in the next 24 hours');
  });
});

describe('a field with no TAF, at a later time', () => {
  const judged = (forecast, hours) => {
    const snapshot = snapshotOf({ taf: undefined });
    const report = snapshotOf({ taf: forecast }).taf.data;
    snapshot.taf.substitutes = [
      { forAirport: 'KTST', stationIcao: 'KNBR', stationName: 'Neighbour', distanceNm: 12, report },
    ];
    return judgeSnapshot(snapshot, { at: hoursOn(hours) });
  };

  test.each([
    ['fine', taf(), 6, 'CAUTION', 'judged by KNBR (12 nm) alone'],
    ['low', taf('TEMPO 1021/1023 OVC005'), 6, 'NO_GO', 'Ceiling 500 ft at KNBR'],
    ['too short', taf(), 20, 'INCOMPLETE', 'The KNBR TAF ends at'],
    ['garbled', taf('FM102000 27006KT P6SM OVC0X5'), 6, 'INCOMPLETE', ''],
    ['fine, while the METAR still speaks', taf(), 1, 'GO', 'if the present weather holds'],
  ])('with the nearest one %s', (_, forecast, hours, goNoGo, words) => {
    expect(judged(forecast, hours)).toMatchObject({
      goNoGo,
      summary: expect.stringContaining(words),
    });
  });
});

describe('the timeline', () => {
  const outlook = (given, options) => verdictOf(given, options).outlook;
  const marks = (found) =>
    found
      .hours()
      .slice(0, 6)
      .map((hour) => hour.judged().mark)
      .join(' ');

  test('marks closures and TFRs, and the next time is clear of them', () => {
    const found = outlook({
      notams: [notam('AD AP CLSD', '2703101400-2703101700'), notam('TWY A CLSD')],
      tfrs: [tfr({ times: '2703101800-2703102000' }), tfr({ northNm: 20 })],
    });
    expect(marks(found)).toBe('NO_GO NO_GO CAUTION NO_GO NO_GO GO');
    expect(found.nextWithin().text).toBe(
      'The forecast next meets your minimums with no closure or TFR at 14:00 local (20:00Z).'
    );
  });

  const withStorms = (snapshot, times) => ({
    ...snapshot,
    ...repliesOf(
      { sigmet: [area('CONVECTIVE SIGMET 1C AREA TS', square(STRIP), NOW, times)] },
      NOW
    ),
  });

  test('marks a SIGMET, and the next time is after it', () => {
    const found = judgeSnapshot(withStorms(snapshotOf(), { to: 115 })).outlook;
    expect(marks(found)).toBe('NO_GO NO_GO CAUTION GO GO GO');
    expect(found.nextWithin().text).toContain(
      'with no storm or other hazard at 11:55 local (17:55Z)'
    );
  });

  test('marks a METAR for as long as it counts, and the hours just before a breach', () => {
    const found = outlook({
      metar: metar('27006KT 10SM OVC005'),
      taf: taf('FM102000 27006KT P6SM OVC005'),
    });
    expect(marks(found)).toBe('NO_GO NO_GO GO soon soon NO_GO');
    expect(found.nextWithin().text).toMatch(
      /^The forecast alone meets your minimums until 14:00 local \(20:00Z\)/
    );
  });

  test('marks each hour with its verdict, and never offers a time that is NO-GO', () => {
    const weather = fc.constantFrom(
      '27006KT 10SM CLR',
      '27006KT 10SM BKN040',
      '27006KT 2SM BR OVC005',
      '18020KT 10SM CLR',
      '27006KT 10SM TSRA BKN060CB'
    );
    const hour = fc.integer({ min: 15, max: 22 });
    const flight = fc.record({
      weather: fc.tuple(weather, weather, weather),
      hours: fc.tuple(hour, hour, hour),
      stormMinutes: fc.integer({ min: -200, max: 300 }),
      minutesOn: fc.integer({ min: 0, max: 19 }),
      // At 15° east, night falls within the first hours.
      lon: fc.constantFrom(STRIP.lon, 15),
      maxDensityAltitudeFt: fc.constantFrom(undefined, 1000),
    });
    const offersNoNoGo = (drawn) => {
      const [observed, first, second] = drawn.weather;
      const [changes, closes, barred] = drawn.hours;
      const snapshot = withStorms(
        snapshotOf({
          airport: { ...STRIP, lon: drawn.lon },
          metar: metar(observed),
          taf: taf(`FM10${changes}30 ${second}`, first),
          notams: closes % 2 ? [notam('AD AP CLSD', `270310${closes}00-270310${closes}40`)] : [],
          tfrs: barred % 2 ? [tfr({ times: `270310${barred}00-270310${barred}20` })] : [],
        }),
        { from: drawn.stormMinutes, to: drawn.stormMinutes + 55 }
      );
      const { maxDensityAltitudeFt, minutesOn } = drawn;
      const options = {
        now: NOW + minutesOn * MINUTE,
        minimums: { maxDensityAltitudeFt, night: { minCeilingFt: 5000 } },
      };
      const { outlook: found } = judgeSnapshot(snapshot, options);
      const chosen = (at) => judgeSnapshot(snapshot, { ...options, at }).goNoGo;
      const hours = found.hours();
      expect(hours.map((hour) => hour.judged().mark.replace('soon', 'NO_GO'))).toEqual(
        hours.map(({ from }) => chosen(from))
      );
      const { from } = found.nextWithin();
      if (from > options.now) expect(chosen(from)).not.toBe('NO_GO');
    };
    fc.assert(fc.property(flight, offersNoNoGo), { seed: 16, numRuns: 150 });
  });

  test('keeps its earlier hours when a later one is chosen, and holds the night to its minimums', () => {
    const found = outlook(
      { taf: taf('', '27006KT P6SM BKN040', '1012/1118') },
      { at: hoursOn(12), minimums: { night: { minCeilingFt: 5000 } } }
    );
    const hours = found.hours();
    expect(hours[0].from).toBe(NOW);
    expect(hours.map((hour) => hour.judged().mark === 'NO_GO')).toEqual(
      hours.map(({ night }) => night)
    );
    const dawn = hours.flatMap(({ sun }) => sun).find(({ kind }) => kind === 'dawn').at;
    expect(found.nextWithin().from).toBe(Math.ceil(dawn / MINUTE) * MINUTE);
  });
});

describe('a shortest runway', () => {
  const minimums = { minRunwayFt: 6000 };
  const atHub = (given) => verdictOf({ airport: HUB, ...given }, { minimums });

  test('is met by a runway of just that length, and unknown with none measured', () => {
    expect(verdictOf({}, { minimums: { minRunwayFt: 5000 } }).goNoGo).toBe('GO');
    expect(verdictOf({}, { minimums })).toMatchObject({
      goNoGo: 'NO_GO',
      summary: 'The longest runway is 5,000 ft, below your 6,000 ft minimum.',
    });
    expect(verdictOf({ airport: { ...STRIP, runways: [] } }, { minimums }).goNoGo).toBe(
      'INCOMPLETE'
    );
  });

  test('follows the closures of the long runway', () => {
    const closed = (text, times) => atHub({ notams: [notam(text, times)] }).goNoGo;
    expect(closed('RWY 09L/27R CLSD')).toBe('NO_GO');
    expect(closed('RWY 09L/27R CLSD', '2703101700-2703120000')).toBe('CAUTION');
    expect(closed('RWY 09L/27R CLSD TO TRANSIENT')).toBe('CAUTION');
    expect(closed('RWY 09R/27L CLSD')).toBe('GO');
  });

  test('takes the crosswind on a runway that is long enough', () => {
    const given = { airport: HUB, metar: metar('18018KT 10SM CLR') };
    expect(verdictOf(given).goNoGo).toBe('GO');
    expect(atHub(given).summary).toMatch(/^Crosswind 18 kt now on runway (09L|27R)/);
    const { runways } = atHub(given).runways;
    expect(runways.filter(({ best }) => best)).toMatchObject([{ runway: { lengthFt: 9000 } }]);
  });
});

test.each([
  [
    'TEMPO 1017/1019 BKN019',
    true,
    /^An IFR arrival from 10:00 local \(16:00Z\) needs an alternate.*ceiling below 2,000 ft/,
  ],
  [
    'FM101530 27006KT 2SM BR SKC',
    true,
    /^An IFR arrival at 09:00 local \(15:00Z\) needs an alternate.*visibility below 3 sm/,
  ],
  ['FM101600 27006KT 3SM BR OVC020', true, /^none/],
  ['FM101900 27006KT P6SM OVC010', true, /^none/],
  ['TEMPO 1017/1019 BKN019', false, /^none/],
])('an alternate, with %s and instrument flight %s', (change, instrument, text) => {
  const verdict = verdictOf({ taf: taf(change) }, { minimums: { instrument } });
  expect(keyed(verdict, 'alternate')?.text ?? 'none').toMatch(text);
});

describe('minimums', () => {
  test('a mistyped one gives no GO, and is named', () => {
    const verdict = verdictOf(
      { metar: metar('27006KT 10SM OVC008') },
      { minimums: { minCeilingFt: 3 } }
    );
    expect(verdict).toMatchObject({
      goNoGo: 'INCOMPLETE',
      summary: expect.stringContaining('ceiling minimum of 3 ft looks mistyped'),
    });
  });

  test.each([
    [{ maxWindKt: 100, maxGustKt: 60 }, 'wind limit of 100 kt looks mistyped'],
    [{ maxGustKt: 99 }, 'gust limit of 99 kt looks mistyped'],
    [{ maxCrosswindKt: 51 }, 'crosswind limit of 51 kt looks mistyped'],
    [{ maxWindKt: 60, maxGustKt: 70, maxCrosswindKt: 50 }, 'Within your minimums'],
  ])('with %o the summary has "%s"', (minimums, words) => {
    expect(verdictOf({}, { minimums }).summary).toContain(words);
  });

  test.each([9, 10])('10SM is not close to %d sm', (minVisibilitySm) => {
    expect(verdictOf({}, { minimums: { minVisibilitySm } }).goNoGo).toBe('GO');
  });

  test("the defaults are round in the pilot's units", () => {
    const units = { ...BASE_UNITS, height: 'm', visibility: 'km' };
    const { goNoGo, margins } = verdictOf(
      { metar: metar('27006KT 8000 NSC') },
      { units, minimums: defaultMinimumsIn(units) }
    );
    expect([goNoGo, margins[0].limitText, margins[1].limitText]).toEqual([
      'CAUTION',
      'min 900 m',
      'min 8 km',
    ]);
  });
});

test('the card, the voice and the saved briefing keep the time and the name of the set', () => {
  const snapshot = snapshotOf({ notams: [notam('TWY A CLSD', '2703101900-2703120000')] });
  const result = brief(snapshot, {
    ...requestOf({ at: hoursOn(6) }),
    minimumsName: 'Student solo',
  });
  const document = documentOf(result);
  for (const text of [shareText(document), speechOf(document).join(' ')]) {
    expect(text).toMatch(/planned for/i);
    expect(text).toContain('Student solo minimums');
  }
  expect(document.sections.find(({ topic }) => topic === 'notams').lines[1].aside).toMatch(
    /^In force then/
  );
  const { summary, content } = toSaved(result, NOW);
  expect(readSaved(JSON.parse(JSON.stringify({ ...summary, ...content }))).request).toMatchObject({
    at: hoursOn(6),
    minimumsName: 'Student solo',
  });
});
