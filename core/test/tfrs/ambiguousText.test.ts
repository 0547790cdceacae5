import { expect, test } from 'vitest';
import { scheduleUnread } from '../../src/tfrs';
import { CENTRE, notice, read } from './notices';

const RING = `3NM RADIUS OF ${CENTRE}`;
const PERIOD = 'EFFECTIVE 2701061100 UTC UNTIL 2701091500 UTC';
const bare = (text) =>
  read(`!FDC 7/0101 ZDV CO..TEMPORARY FLIGHT RESTRICTIONS. ${text} 2701040000-2701200000`);

test.each([
  'PURSUANT TO 14 CFR SECTION 91.137(A)(2) FOR FIRE FIGHTING',
  'NO PILOTS MAY OPERATE AN ACFT IN THIS AREA',
  'ALL ACFT FLT OPS PROHIBITED',
  'ALL OTHER FLT OPS ARE NOT AUTHORIZED',
  'VFR AND UAS OPS ARE PROHIBITED',
])('a ban on drones does not hide "%s"', (ban) => {
  const tfr = bare(`UAS OPS ARE PROHIBITED WI AN AREA DEFINED AS ${RING} SFC-3000FT. ${ban}.`);
  expect(tfr.barred).toBe('everyone');
});

test('windows go on after their local times', () => {
  const hours = 'MON-FRI 1100-1500 (0400-0800 LOCAL), SAT 2000-2300 (1300-1600 LOCAL)';
  const [area] = read(notice(`${RING} SFC-3000FT ${PERIOD} ${hours}`)).areas;
  expect(area.schedule).toBe('MON-FRI 1100-1500, SAT 2000-2300');
});

test('hours in local time are not taken for UTC', () => {
  const [area] = read(notice(`${RING} SFC-3000FT ${PERIOD} DLY 0800-1700 LOCAL`)).areas;
  expect(scheduleUnread(area)).toBe(true);
});

test('times that stand before their areas are not given to the wrong one', () => {
  const area = `WI AN AREA DEFINED AS ${RING} SFC-3000FT.`;
  const tfr = bare(`${PERIOD} ${area} EFFECTIVE 2701101100 UTC UNTIL 2701101500 UTC ${area}`);
  const whole = [{ from: Date.parse('2027-01-04T00:00Z'), to: Date.parse('2027-01-20T00:00Z') }];
  expect(tfr.areas.map(({ periods }) => periods)).toEqual([whole, whole]);
});

test.each([
  ['AT AND BELOW 5000 FEET MSL', { ft: 5000, datum: 'MSL' }],
  ['UP TO BUT NOT INCLUDING 18000 FT MSL', { ft: 18000, datum: 'MSL' }],
  ['SFC-3000FT (AGL)', { ft: 3000, datum: 'AGL' }],
  ['SURFACE UP TO AND INCLUDING 3,000 FEET ABOVE GROUND LEVEL', { ft: 3000, datum: 'AGL' }],
  ['. ACFT AT 3000FT-5000FT MUST CTC ATC', undefined],
])('the ceiling of "%s"', (heights, ceiling) =>
  expect(read(notice(`${RING} ${heights}`)).areas[0].ceiling).toEqual(ceiling)
);

test('a second circle around a radial fix is not lost', () => {
  const tfr = read(notice(`${RING} SFC-3000FT AND 5NM RADIUS OF DEN045008.2 SFC-9000FT`));
  expect([tfr.extent, tfr.areas.length]).toEqual(['undrawn', 1]);
});

test('the denominator of a fraction is no radius', () => {
  const tfr = read(notice(`1/2NM RADIUS OF ${CENTRE} SFC-3000FT`));
  expect([tfr.extent, tfr.areas]).toEqual(['undrawn', []]);
});
