import { expect, test } from 'vitest';
import { decodeMetar, describeMetar } from '../../src/reports';
import { BASE_UNITS } from '../../src/units';
import { hours, NOW, taf } from './support';

const observed = (station, visibility) =>
  decodeMetar(`${station} 061153Z 18006KT ${visibility} SCT050 10/02 A3001`, NOW);

test.each([
  ['KDEN', '0400', 0.25],
  ['KDEN', '1600', 1],
  ['PAFA', '2800', 1.75],
  ['PGUM', '4800', 3],
  ['PHNL', '6000', 4],
  ['TJSJ', '8000', 5],
  ['KDEN', '9000', 6],
  ['KDEN', '9999', 7],
  ['KDEN', '9000/4000', 2.5],
  ['KDEN', '7000', 4.3496],
  ['EGLL', '4800', 2.9826],
  ['PLCH', '8000', 4.971],
])('at %s, %s is %s sm', (station, coded, sm) =>
  expect(observed(station, coded).conditions.visibility.sm).toBeCloseTo(sm, 4)
);

test('a change group follows the table too', () =>
  expect(hours(taf('18006KT 9999 SCT050 TEMPO 0612/0614 4800 BR')).slice(1, 3)).toEqual([
    'MVFR',
    'VFR',
  ]));

test.each([
  ['sm', '3 sm (4,800 m)'],
  ['km', '4,800 m'],
])('in %s, the meters are shown as they were reported', (visibility, text) =>
  expect(
    describeMetar(observed('KDEN', '4800'), { units: { ...BASE_UNITS, visibility } }, NOW)
  ).toContainEqual(expect.objectContaining({ label: 'Visibility', text }))
);
