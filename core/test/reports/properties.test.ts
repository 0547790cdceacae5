import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  decodeMetar,
  decodeTaf,
  describeMetar,
  describePeriod,
  describeTaf,
  flightCategory,
  hourlyCategories,
  MAX_REPORT_CHARS,
  speakMetar,
  speakTaf,
  splitReports,
} from '../../src/reports';
import { metar, NOW, taf, textAt, WORDING } from './support';

const check = (property, numRuns = 1500) => fc.assert(property, { seed: 20_270_106, numRuns });

const padded = (max, width) => fc.nat(max).map((value) => String(value).padStart(width, '0'));
const joined = (...parts) => fc.tuple(...parts).map((texts) => texts.join(''));

const wind = joined(padded(35, 2), fc.constant('0'), padded(30, 2), fc.constantFrom('KT', 'G45KT'));
const visibility = fc.constantFrom('10SM', 'P6SM', '2SM', '1/2SM', '9999', '4000', '0800');
const layer = joined(fc.constantFrom('FEW', 'SCT', 'BKN', 'OVC', 'VV'), padded(45, 3));
const weather = fc
  .tuple(wind, visibility, fc.subarray(['-RA']), fc.array(layer, { minLength: 1, maxLength: 3 }))
  .map((groups) => groups.flat());
const change = fc.constantFrom(
  'FM061400',
  'TEMPO 0613/0616',
  'BECMG 0615/0617',
  'PROB30 0612/0614'
);

/** One character of the text is struck out by a mark that no report holds, or is lost. */
const damage = fc.tuple(fc.nat(), fc.constantFrom('#', '?', '')).map(([seed, mark]) => (text) => {
  const index = seed % text.length;
  return text.slice(0, index) + mark + text.slice(index + 1);
});

const RANKS = { UNKNOWN: -1, LIFR: 0, IFR: 1, MVFR: 2, VFR: 3 };

describe('a damaged report', () => {
  const valuesOf = ({ wind, visibility }) => [wind?.directionDeg, wind?.speedKt, visibility?.sm];

  function expectNothingNew(damaged, whole) {
    valuesOf(damaged).forEach((value, i) =>
      expect([undefined, valuesOf(whole)[i]]).toContain(value)
    );
    const bases = [undefined, ...whole.sky.layers.map(({ baseFt }) => baseFt)];
    expect(bases).toContain(damaged.sky?.ceilingFt);
  }

  it('yields no new value when a group is deleted', () =>
    check(
      fc.property(weather, fc.nat(), (groups, seed) => {
        const left = groups.filter((_, i) => i !== seed % groups.length);
        const read = (list) => metar(`${list.join(' ')} 12/08 A3001`).conditions;
        expectNothingNew(read(left), read(groups));
      })
    ));

  it('yields no new value, and no better category, when a character is garbled', () =>
    check(
      fc.property(weather, fc.nat(), (groups, seed) => {
        const text = groups.join(' ');
        const index = seed % text.length;
        const whole = metar(`${text} 12/08 A3001`).conditions;
        const { conditions } = metar(
          `${text.slice(0, index)}#${text.slice(index + 1)} 12/08 A3001`
        );
        expectNothingNew(conditions, whole);
        expect(RANKS[flightCategory(conditions).category]).toBeLessThanOrEqual(
          RANKS[flightCategory(whole).category]
        );
      })
    ));

  it('never has a better hour in a TAF', () =>
    check(
      fc.property(weather, change, weather, damage, (opening, heading, later, damaged) => {
        const text = [...opening, heading, ...later].join(' ');
        const report = taf(damaged(text));
        // A loss such as 1/2SM to 12SM leaves a valid report, which no reader can see through.
        fc.pre(report.unread.length + report.repaired.length > 0 || /[#?]/.test(report.raw));
        const whole = hourlyCategories(taf(text));
        hourlyCategories(report).forEach(({ category }, hour) =>
          expect(RANKS[category]).toBeLessThanOrEqual(RANKS[whole[hour].category])
        );
      }),
      3000
    ));
});

describe('any text', () => {
  const word = fc.oneof(
    wind,
    visibility,
    layer,
    change,
    fc.constantFrom(
      ...'RMK TEMPO PROB30 FM1200 TL1300 NIL CNL // M 1 VIS CIG LTG TS OHD NE MOV WND AMD BLU'.split(
        ' '
      )
    ),
    fc.stringMatching(/^[A-Z0-9/+-]{1,9}$/),
    fc.string({ unit: 'binary', maxLength: 4 })
  );
  const text = fc
    .tuple(
      fc.constantFrom('', 'KDEN 061153Z', 'TAF KDEN 061120Z 0612/0712'),
      fc.array(word, { maxLength: 30 })
    )
    .map((words) => words.flat().join(' '));

  it('is decoded and worded, with every unread group where its span says', () =>
    check(
      fc.property(text, (input) => {
        const [observation, forecast] = [decodeMetar(input, NOW), decodeTaf(input, NOW)];
        for (const report of [observation, forecast]) {
          for (const group of [...report.unread, ...report.repaired]) {
            expect(textAt(report, group.span)).toBe(group.text);
          }
        }
        const lines = [
          ...describeMetar(observation, WORDING, NOW, 0),
          ...describeTaf(forecast, WORDING, NOW),
          ...forecast.periods.flatMap((period) => describePeriod(forecast, period, WORDING, NOW)),
        ];
        const speech = speakMetar(observation, WORDING, NOW) + speakTaf(forecast, WORDING, NOW);
        expect(JSON.stringify(lines) + speech).not.toMatch(/undefined|NaN|Infinity/);
      })
    ));

  // A pattern that backtracked without bound would never finish these.
  it.each(['A', '1', '/', 'RA', 'RAB05', 'SC1', ' N', '-N', ' 1', ' AND', ' TEMPO', ' TS N', ' '])(
    'survives %j repeated to the size limit',
    (unit) => {
      for (const start of [
        'KDEN 061153Z ',
        'KDEN 061153Z RMK LTG',
        'KDEN 061153Z RMK ',
        'KDEN 0612/0712 ',
      ]) {
        const input = `${(start + unit.repeat(MAX_REPORT_CHARS)).slice(0, MAX_REPORT_CHARS - 1)}#`;
        const report = start.includes('/') ? decodeTaf(input, NOW) : decodeMetar(input, NOW);
        expect(report.unread.pop().text).toMatch(/#$/);
      }
      expect(splitReports(`${unit.repeat(200_000)}#`)).toHaveLength(1);
    }
  );
});
