import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  decodeGuidance,
  describePeriod,
  hourlyCategories,
  periodsHolding,
  summarizeConditions,
} from '../../src/reports';
import { BASE_UNITS } from '../../src/units';

const BLOCK = [
  ' KTST   GFS LAMP GUIDANCE   3/10/2027  2130 UTC',
  ' UTC  22 23 00 01',
  ' TMP  41 -2-11999',
  ' DPT  30 -3-20 20',
  ' WDR  27 00 99 36',
  ' WSP  12 00 99 21',
  ' WGS  22 NG999999',
  ' PPO   0  5100 30',
  ' LC1   N  N  N  M',
  ' POZ  80  0 20  0',
  ' CIG   8  4  1',
  ' CCG   5  4  1  2',
  ' VIS   7  5  4  6',
  ' CVS   7  5  4  3',
  ' OBV   N  N BR  N',
].join('\n');

const hoursOf = (text) =>
  decodeGuidance(text).periods.map(({ stated }) =>
    summarizeConditions(stated, { units: BASE_UNITS })
  );

test('a cell belongs to the hour of its column', () => {
  const guidance = decodeGuidance(BLOCK);
  for (const period of guidance.periods.slice(0, 3))
    expect(periodsHolding(guidance, period.stated.sky.span)).toEqual([period]);
});

test('an hour in words inherits nothing, and gives its chances', () => {
  const guidance = decodeGuidance(BLOCK);
  const lines = describePeriod(guidance, guidance.periods[1], { units: BASE_UNITS }, 0);
  expect(lines.map(({ label, text }) => `${label} ${text}`)).toEqual([
    'Wind Calm',
    'Visibility 3 to 5 sm',
    'Ceiling 1,000 to 1,900 ft',
    'Chance of Fog',
  ]);
});

test('reads cells by position, gives bands as bands, and leaves a missing cell out', () => {
  expect(hoursOf(BLOCK)).toEqual([
    'Wind from 270° at 12 kt, gusting to 22 kt; visibility more than 6 sm; no ceiling',
    'Wind calm; visibility 3 to 5 sm; ceiling 1,000 to 1,900 ft; chance of fog',
    'Visibility 2 to under 3 sm; ceiling under 200 ft; chance of lightning; chance of freezing precipitation; chance of fog',
    'Wind from 360° at 21 kt; visibility 6 sm; chance of lightning',
    'Visibility 1 to under 2 sm',
  ]);
  const guidance = decodeGuidance(BLOCK);
  expect(guidance.periods.map(({ at }) => new Date(at).toISOString().slice(8, 13))).toEqual([
    '10T22',
    '10T23',
    '11T00',
    '11T01',
    '11T01',
  ]);
  expect(guidance.periods[3].lacks.gust).toBe(true);
  expect(hourlyCategories(guidance).map(({ category }) => category)).toEqual([
    'VFR',
    'MVFR',
    'LIFR',
    'LIFR',
    'UNKNOWN',
  ]);
});

test('reads the same when pasted without its margin, in lower case or from Windows', () => {
  const pasted = BLOCK.replace(/^ /gm, '').replace(/\n/g, '\r\n').toLowerCase();
  expect(hoursOf(pasted)).toEqual(hoursOf(BLOCK));
});

test.each([
  ['its spacing is lost', BLOCK.replace(/ +/g, ' ').replace('UTC 22', 'UTC 22 ')],
  ['its hours are not those of its run', BLOCK.replace('2130', '1830')],
  ['it holds two stations', `${BLOCK}\n${BLOCK}`],
  ['it is something else', 'KTST 101453Z 27006KT 10SM CLR'],
])('is refused when %s', (_, text) => {
  expect(decodeGuidance(text)).toMatchObject({ refusal: { reason: 'notAReport' }, periods: [] });
});

test('a cut or a garbled character loses values and never changes one', () => {
  const whole = decodeGuidance(BLOCK).periods.filter(({ change }) => change === 'FM');
  const values = ({ stated: { sky, visibility, wind } }) => [
    sky && (sky.ceilingFt ?? 'none'),
    visibility?.sm,
    wind?.speedKt,
  ];
  const place = fc.nat({ max: BLOCK.length });
  const onlyLoses = (cut, garbled) => {
    const text = (BLOCK.slice(0, garbled) + BLOCK.slice(garbled).replace(/./, '#')).slice(0, cut);
    const hours = decodeGuidance(text).periods.filter(({ change }) => change === 'FM');
    hours.forEach((hour, index) =>
      values(hour).forEach((value, at) =>
        expect([undefined, values(whole[index])[at]]).toContain(value)
      )
    );
  };
  fc.assert(fc.property(place, place, onlyLoses), { seed: 25, numRuns: 1000 });
});
