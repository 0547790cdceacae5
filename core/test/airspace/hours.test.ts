import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, it } from 'vitest';
import { activityByHours, readHours } from '../../src/airspace/hours';
import { DAY, MINUTE } from '../../src/time';

const COLORADO = { lat: 38.5, lon: -104.8, utcOffsetHours: -7, daylightTime: true };
const seeded = { seed: 5107, numRuns: 500 };

function activityAt(text, at, place: object = COLORADO) {
  const hours = readHours(text);
  const from = new Date(at).getTime();
  return hours ? activityByHours(hours, { from, to: from + 1 }, place) : 'unread';
}

// 6 January and 7 July 2027 are Wednesdays.
it.each([
  ['CONTINUOUS', '2027-01-09T03:00Z', 'active'],
  ['0800 - 2200, DAILY', '2027-01-06T14:59Z', 'inactive'],
  ['0800 - 2200, DAILY', '2027-01-06T15:00Z', 'active'],
  ['0800 - 2200, DAILY', '2027-07-07T14:00Z', 'active'],
  ['INTERMITTENT, 0600 - 2400, MON - FRI', '2027-01-09T06:30Z', 'active'],
  ['INTERMITTENT, 0600 - 2400, MON - FRI', '2027-01-09T14:00Z', 'inactive'],
  ['0700 - 2200 local, Mon - Fri; other times by NOTAM.', '2027-01-06T20:00Z', 'active'],
  ['0700-2200 MON-FRI, OTHER TIMES BY NOTAM', '2027-01-09T20:00Z', 'inactive'],
  ['0800 - 1600, MON - FRI% 1000 - 1400, SAT', '2027-01-09T18:00Z', 'active'],
  ['0800-1600 MON-FRI AND 1000-1400 SAT', '2027-01-09T16:00Z', 'inactive'],
  ['2200 - 0200, FRI', '2027-01-09T08:00Z', 'active'],
  ['1400 - 2200Z, MON - FRI', '2027-01-06T14:30Z', 'active'],
  ['SUNRISE - SUNSET, MON - FRI', '2027-01-06T14:00Z', 'inactive'],
  ['SUNRISE - SUNSET, MON - FRI', '2027-01-06T23:30Z', 'active'],
  ['0600 - SUNSET, DAILY', '2027-01-06T13:30Z', 'active'],
  ['0600 MON - 1800 FRI', '2027-01-07T09:00Z', 'active'],
  ['CONTINUOUS, MON - FRI', '2027-01-10T09:00Z', 'inactive'],
  ['INTERMITTENT BY NOTAM 24 HOURS IN ADVANCE', '2027-01-06T20:00Z', 'inactive'],
])('"%s" at %s is %s', (text, at, activity) => expect(activityAt(text, at)).toBe(activity));

it.each([
  undefined,
  '',
  'INTERMITTENT',
  'INTERMITTENT; OTHER TIMES BY NOTAM',
  'CONTINUOUS, EXCEPT WHEN THE RANGE IS COLD',
  '0700 - 2200, MON - FRI, EXCEPT HOLIDAYS',
  '0700 - 2200, MON - FRI BY NOTAM',
  '0800 - 1700, 1 MAY - 30 SEP',
  '0800 - 2500, DAILY',
])('does not guess at "%s"', (text) => expect(readHours(text)).toBeUndefined());

it('cannot tell where the clock of the area is not published', () => {
  const at = (time, place) => activityAt('0800-1700', time, { ...COLORADO, ...place });
  expect(at('2027-01-06T03:00Z', { utcOffsetHours: undefined })).toBe('mayBeActive');
  expect(at('2027-07-07T14:30Z', { daylightTime: undefined })).toBe('mayBeActive');
  expect(at('2027-07-07T15:30Z', { daylightTime: undefined })).toBe('active');
});

const DAYS = ['SUN', 'MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'];
const ZONES = [
  ['America/New_York', -5, true],
  ['America/Los_Angeles', -8, true],
  ['America/Anchorage', -9, true],
  ['America/Phoenix', -7, false],
  ['Pacific/Honolulu', -10, false],
  ['Pacific/Guam', 10, false],
] as const;
const clockText = (hour) => `${String(hour).padStart(2, '0')}00`;

it('agrees with the wall clock in every zone, all year and however it is spaced', () => {
  const hour = fc.integer({ min: 0, max: 23 });
  const day = fc.integer({ min: 0, max: 6 });
  const minute = fc.integer({ min: 0, max: (365 * DAY) / MINUTE });
  const spelling = fc.tuple(fc.constantFrom('-', ' - '), fc.constantFrom(' ', ', ', ',  '));
  const inputs = fc.tuple(hour, hour, day, day, minute, fc.constantFrom(...ZONES), spelling);
  fc.assert(
    fc.property(inputs, ([opens, closes, first, last, minutes, zone, [dash, comma]]) => {
      fc.pre(opens !== closes);
      const [name, utcOffsetHours, daylightTime] = zone;
      const at = Date.UTC(2027, 0, 1) + minutes * MINUTE;
      const local = moment.tz(at, name);
      const within = (value, from, to, cycle) =>
        (value - from + cycle) % cycle <= (to - from + cycle) % cycle;
      const startDay = (local.day() + (local.hour() < opens ? 6 : 0)) % 7;
      const inUse =
        within(local.hour(), opens, (closes + 23) % 24, 24) && within(startDay, first, last, 7);
      const text = `${clockText(opens)}${dash}${clockText(closes)}${comma}${DAYS[first]}${dash}${DAYS[last]}`;
      expect(activityAt(text, at, { ...COLORADO, utcOffsetHours, daylightTime })).toBe(
        inUse ? 'active' : 'inactive'
      );
    }),
    seeded
  );
});

it('never throws, and reads nothing that holds a word it does not know', () => {
  const word = fc.constantFrom(
    ...['0700', '2400', '9999', '-', ',', ';', '%', 'MON', 'FRI', 'DAILY', 'SUNRISE', 'SS', 'AND'],
    ...['CONTINUOUS', 'INTERMITTENT', 'OTHER TIMES', 'BY NOTAM', '6 HOURS IN ADVANCE', 'EXCEPT']
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 9 }), fc.nat(9), (words, at) => {
      activityAt(words.join(' '), '2027-01-06T15:00Z');
      words.splice(at, 0, 'SEASONAL');
      expect(readHours(words.join(' '))).toBeUndefined();
    }),
    seeded
  );
});
