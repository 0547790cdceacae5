import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { labelOf } from '../../src/verdict';
import { metar, notam, taf, tfr, verdictOf } from './cases';

const cold = (groups, temperatures) => metar(groups).replace('12/03', temperatures);
const CLOSING = notam('AD AP CLSD', '2703101515-2703102000');

describe('the order of reasons', () => {
  test.each([
    ['a storm', { metar: metar('27021KT 10SM VCTS FEW060') }, /^Thunderstorm nearby/],
    [
      'a closure',
      { metar: metar('27021KT 10SM CLR'), notams: [CLOSING] },
      /^The airport is closed/,
    ],
    ['gusts across the runway', { metar: metar('31018G28KT 4SM HZ CLR') }, /^Crosswind 18 kt in/],
    ['a group not understood', { metar: metar('27021KT 10SM QQQ CLR') }, /^"QQQ"/],
  ])('puts %s before a value that is only close', (_, given, summary) => {
    expect(verdictOf(given).goNoGo).toBe('CAUTION');
    expect(verdictOf(given).summary).toMatch(summary);
  });

  test('leads with the value that is furthest beyond its limit', () => {
    expect(verdictOf({ metar: metar('27006KT 1/2SM FG OVC019') })).toMatchObject({
      summary: expect.stringMatching(/^Visibility 1\/2 sm/),
      hazards: ['Low ceiling'],
    });
  });

  test('does not call a stormy forecast fine because the METAR has the storm too', () => {
    const stormy = '27006KT 10SM TSRA BKN060CB';
    const { outlook } = verdictOf({ metar: metar(stormy), taf: taf('', stormy) });
    expect(outlook.nextWithin().text).toContain('no 3-hour stretch');
  });

  test('names the storm and the closure under INCOMPLETE', () => {
    const given = { metar: metar('27021KT 10SM VCTS FEW060'), notams: [CLOSING], failed: ['tfr'] };
    expect(verdictOf(given)).toMatchObject({
      goNoGo: 'INCOMPLETE',
      hazards: ['Thunderstorms', 'Airport closure'],
    });
  });

  test('names every storm, ice, closure and TFR on the card', () => {
    const scene = fc.record({
      weather: fc.constantFrom('10SM CLR', '10SM VCTS FEW060', '2SM FZRA OVC005', '4SM FZFG CLR'),
      wind: fc.constantFrom('27006KT', '27021KT', '18030G40KT'),
      change: fc.constantFrom('', 'TEMPO 1016/1018 TSRA', 'FM101700 27006KT 1SM FZDZ OVC003'),
      notams: fc.subarray([CLOSING, notam('AD AP CLSD TO TRANSIENT'), notam('TWY A CLSD')]),
      tfrs: fc.subarray([tfr(), tfr({ northNm: 6 })], { maxLength: 1 }),
      failed: fc.subarray(['notam', 'tfr']),
    });
    const namesAll = ({ weather, wind, change, ...given }) => {
      const verdict = verdictOf({ ...given, metar: metar(`${wind} ${weather}`), taf: taf(change) });
      const card = [verdict.deciding && labelOf(verdict.deciding), ...verdict.hazards];
      const grave = verdict.reasons.filter(
        ({ level, topic }) => level !== 'NOTE' && ['hazard', 'closure', 'tfr'].includes(topic)
      );
      expect(card).toEqual(expect.arrayContaining(grave.map(labelOf)));
      expect(card.includes('Thunderstorms')).toBe(/TS/.test(weather + change));
      expect(card.includes('TFR')).toBe(given.tfrs.length > 0);
    };
    fc.assert(fc.property(scene, namesAll), { seed: 27, numRuns: 300 });
  });
});

describe('one ceiling in two reports', () => {
  const ceilings = (forecast) =>
    verdictOf({ metar: metar('27006KT 10SM OVC015'), taf: taf('', forecast) }).reasons.filter(
      ({ topic }) => topic === 'ceiling'
    );

  test('is one reason, which names the other source', () => {
    expect(ceilings('27006KT P6SM OVC014')).toMatchObject([
      { source: 'metar', also: [{ source: 'taf' }], origin: expect.stringContaining('also TAF') },
    ]);
  });

  test('is two when the forecast is far worse', () => {
    expect(ceilings('27006KT P6SM OVC003').map(({ value }) => value)).toEqual([1500, 300]);
  });
});

test.each([
  [{ taf: taf('FM101750 27006KT P6SM OVC008') }, 'until 11:50 local (17:50Z).'],
  [{ taf: taf('FM101750 27006KT P6SM OVC008'), notams: [CLOSING] }, 'until 09:15 local (15:15Z).'],
  [{ taf: taf('FM101750 27006KT P6SM OVC008'), failed: ['notam'] }, undefined],
  [{ taf: taf('FM101750 27006KT P6SM OVC008'), metar: metar('27006KT 10SM VCTS CLR') }, undefined],
  [{ metar: metar('27006KT 10SM OVC008') }, undefined],
  [{}, undefined],
])('says how long it stays good, only if it is good until then: %#', (given, until) => {
  expect(verdictOf(given).goodUntil?.text).toBe(until && `Within your minimums ${until}`);
});

describe('ice', () => {
  const instrument = { instrument: true, minCeilingFt: 500, minVisibilitySm: 1 };

  test.each([
    ['OVC017', '01/M02', instrument, 'CAUTION'],
    ['BKN014', '00/M02', instrument, 'CAUTION'],
    ['OVC040', '10/02', instrument, 'CAUTION'],
    ['OVC040', '11/02', instrument, undefined],
    ['OVC040', 'M15/M20', instrument, undefined],
    ['OVC060', '05/M02', instrument, undefined],
    ['OVC017', '01/M02', { ...instrument, knownIce: true }, 'NOTE'],
    ['OVC040', '01/M05', {}, undefined],
  ])('under %s at %s with %o is %s', (sky, temperatures, minimums, level) => {
    const { reasons } = verdictOf(
      { metar: cold(`27006KT 10SM ${sky}`, temperatures) },
      { minimums }
    );
    expect(reasons.find(({ hazard }) => hazard === 'icing')?.level).toBe(level);
  });

  test('freezing fog is named as icing weather', () => {
    const verdict = verdictOf({ metar: cold('00000KT 1/4SM FZFG VV002', 'M03/M03') });
    expect(verdict.hazards).toContain('Icing');
    expect(verdict.reasons.map(({ text }) => text).join()).toContain(
      'Freezing fog (icing weather)'
    );
  });
});

test('an unread group after the window opens, and says what it may be', () => {
  const { deciding } = verdictOf({ taf: taf('FM110600 27006KT 999 SKC') });
  const { report, span } = deciding.evidence;
  expect(report.raw.slice(span.start, span.end)).toBe('999');
  expect(deciding).toMatchObject({
    level: 'CAUTION',
    text: '"999" in the TAF could not be read, and may be the visibility from 11 Mar 00:00 local (06:00Z), after these 3 hours.',
  });
});
