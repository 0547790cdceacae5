import { describe, expect, test } from 'vitest';
import {
  activeSpans,
  decodeNotam,
  notamStatus,
  readSchedule,
  scheduleSpans,
} from '../../src/notams';
import { at, DENVER, domestic, icao, NOW } from './notices';

const stamp = (instant) => new Date(instant).toISOString().slice(5, 16).replace('T', ' ');
function spans(text, from = '01-04T00:00', to = '01-07T00:00', place = DENVER) {
  const validity = { from: at(from), to: at(to) };
  const schedule = readSchedule(text, validity);
  expect(schedule.problem).toBeUndefined();
  return scheduleSpans(schedule, validity, place).map(
    (span) => `${stamp(span.from)}>${stamp(span.to)}`
  );
}

describe('days and hours', () => {
  test.each([
    ['MON WED 0600-0700', ['01-04 06:00>01-04 07:00', '01-06 06:00>01-06 07:00']],
    ['every tuesday 06:00 - 07:00', ['01-05 06:00>01-05 07:00']],
    ['SAT-MON 2200-0200', ['01-04 00:00>01-04 02:00', '01-04 22:00>01-05 02:00']],
    ['TUE 0600-0700, 0900-1000', ['01-05 06:00>01-05 07:00', '01-05 09:00>01-05 10:00']],
    ['DLY 0600-0700 EXC MON WED', ['01-05 06:00>01-05 07:00']],
    ['MON-FRI 0600-0700 EXC JAN 04 05', ['01-06 06:00>01-06 07:00']],
    ['MON-FRI 0600-0700, SAT H24 EXC JAN 04 05', ['01-06 06:00>01-06 07:00']],
    ['MON TUE 0000-2359', ['01-04 00:00>01-06 00:00']],
    ['MON 0700 - WED 0800', ['01-04 07:00>01-06 08:00']],
    ['04 0700-06 0800', ['01-04 07:00>01-06 08:00']],
    ['05 JAN 1200-1300', ['01-05 12:00>01-05 13:00']],
    ['2027 JAN 05 1200/1300', ['01-05 12:00>01-05 13:00']],
    ['DEC 20-JAN 04 1200-1300', ['01-04 12:00>01-04 13:00']],
  ])('%s', (text, expected) => expect(spans(text)).toEqual(expected));

  test('days with no month run on into the next', () => {
    expect(spans('30 02 H24', '01-30T00:00', '02-03T00:00')).toEqual([
      '01-30 00:00>01-31 00:00',
      '02-02 00:00>02-03 00:00',
    ]);
  });

  test('days with no month that stop far short of the end are taken to recur', () => {
    expect(spans('06 H24', '01-01T00:00', '03-01T00:00')).toHaveLength(2);
  });
});

describe('the sun', () => {
  test("Denver's night runs from sunset to the next sunrise", () => {
    expect(spans('TUE SS-SR')).toEqual(['01-05 23:48>01-06 14:20']);
    expect(spans('TUE SR MINUS30-SS PLUS30')).toEqual(['01-05 13:50>01-06 00:18']);
  });

  test('the polar night has no day', () => {
    const svalbard = { lat: 78.2, lon: 15.5 };
    expect(spans('SR-SS', undefined, undefined, svalbard)).toEqual([]);
    expect(spans('SS-SR', undefined, undefined, svalbard)).toEqual(['01-04 00:00>01-07 00:00']);
  });

  test('with no place the notice is possibly in force', () => {
    const notam = domestic('RWY 08/26 CLSD DLY SS-SR');
    expect(notamStatus(notam, NOW)).toMatchObject({ state: 'possiblyInForce' });
    expect(notamStatus(notam, NOW, DENVER)).toEqual({ state: 'inForce', until: at('01-06T14:20') });
  });
});

describe('status', () => {
  const nightly = domestic('AD AP CLSD DLY 0400-1000');

  test('follows the schedule within the validity', () => {
    expect(notamStatus(nightly, at('01-06T04:00'))).toEqual({
      state: 'inForce',
      until: at('01-06T10:00'),
    });
    expect(notamStatus(nightly, at('01-06T10:00'))).toMatchObject({
      state: 'upcoming',
      from: at('01-07T04:00'),
    });
    expect(notamStatus(nightly, at('01-07T10:00'))).toEqual({ state: 'expired' });
  });

  test.each([
    ['MON-FRI 0800-1700 EXC HOL', 'public holidays'],
    ['0800-1700 LOCAL', 'local time'],
    ['DLY 0800-2700', 'not a time'],
    ['H24 EXC MON 0800-1000', 'hours of its own'],
    ['SEE TEXT', 'in the text'],
    ['BY ARRANGEMENT', '"BY"'],
  ])('"%s" is possibly in force, and says why', (days, why) => {
    const notam = icao('AD CLSD', { days });
    expect(notamStatus(notam, NOW)).toEqual({
      state: 'possiblyInForce',
      reason: expect.stringContaining(why),
    });
    expect(activeSpans(notam, { from: NOW, to: NOW + 1 })).toHaveLength(1);
  });

  test('an estimated end expires a U.S. notice, but not a foreign one', () => {
    const later = at('02-01T00:00');
    expect(
      notamStatus(domestic('AD AP CLSD', { times: '2701060000-2701080000EST' }), later).state
    ).toBe('expired');
    expect(notamStatus(icao('AD CLSD', { to: '2701080000 EST' }), later).state).toBe(
      'possiblyInForce'
    );
  });

  test("the FAA's schedule wins, unless it lacks the hours", () => {
    const textOf = (schedule) => decodeNotam(nightly.text, NOW, { schedule }).schedule.text;
    expect(textOf('Daily:0500-1000~DLY 0500-1000')).toBe('DLY 0500-1000');
    expect(textOf('Daily:~DLY')).toBe('DLY 0400-1000');
  });

  test('opening hours in free text are not a schedule', () => {
    expect(icao('AD HR OF SER MON-FRI 0800-1700').schedule).toBeUndefined();
    expect(icao('RWY 08/26 CLSD. TWY A CLSD DLY 0400-1000').schedule).toBeUndefined();
  });
});
