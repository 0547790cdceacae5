import { describe, expect, it } from 'vitest';
import { readCoordinates, readDeparture, resolvePoints } from '../../src/planning';
import { directory, NOW } from './fixtures';

describe('a position', () => {
  it.each([
    '39.5,-104.25',
    ' 39.5  −104.25 ',
    '39.5n 104.25w',
    '3930N10415W',
    '393000N/1041500W',
    `N39°30' W104°15'`,
    `39° 30′ 00″ N, 104° 15′ 00″ W`,
    'N3930.0 W10415.0',
    '39-30-00.00N 104-15-00.00W',
    '39:30:00N; 104:15:00W',
    '(39.5, -104.25)',
  ])('reads %s', (typed) => {
    expect(readCoordinates(typed)).toEqual({ lat: 39.5, lon: -104.25 });
  });

  it.each([
    '95,-104',
    '39.5',
    '3970N10415W',
    '39,5 -104,25',
    '393N10415W',
    '39.5 30N 104W',
    'KDEN',
  ])('refuses %s', (typed) => {
    expect(readCoordinates(typed)).toBeUndefined();
  });
});

describe('the points of a route', () => {
  const navaid = (id, lat, lon, name = id) => ({ id, kind: 'navaid', name, lat, lon });
  const via = (typed, lookedUp = []) =>
    resolvePoints(['kden', typed, ' cos '], directory, lookedUp);

  it('take three letters as a navaid before an airport, and pass over a far namesake', () => {
    const lookedUp = [navaid('PUB', 38.29, -104.43), navaid('PUB', -20, 30)];
    expect(via('pub', lookedUp).points.map(({ id, kind }) => `${id} ${kind}`)).toEqual([
      'KDEN airport',
      'PUB navaid',
      'KCOS airport',
    ]);
    expect(via('pub').points[1].id).toBe('KPUB');
  });

  it.each([
    ['ZZZZZ', [], '"ZZZZZ" is not a known'],
    [
      'TWN',
      [navaid('TWN', 40, -103, 'North'), navaid('TWN', 38, -103, 'South')],
      'North at 40,-103 or South at 38,-103',
    ],
    ['KDEN', [], 'KDEN is the same place'],
  ])('name %s when it cannot be used', (typed, lookedUp, message) => {
    expect(via(typed, lookedUp).problems).toEqual([
      { index: 1, message: expect.stringContaining(message) },
    ]);
  });

  it('may not add up to more than the limit', () => {
    expect(via('YSSY').problems[0].message).toContain('The limit is 6,000 nm');
  });
});

describe('a departure, typed at 08:00 in Denver', () => {
  const read = (time, date = '') => readDeparture({ time, date }, 'America/Denver', NOW);

  it.each([
    ['', '', '2027-01-06T15:00Z'],
    ['14:30', '', '2027-01-06T21:30Z'],
    ['2:30 PM', 'Today', '2027-01-06T21:30Z'],
    ['2130z', '', '2027-01-06T21:30Z'],
    ['745', '', '2027-01-07T14:45Z'],
    ['745', 'today', '2027-01-06T14:45Z'],
    ['8:00', '', '2027-01-06T15:00Z'],
    ['tomorrow 09:00', '', '2027-01-07T16:00Z'],
    ['09:00 Tomorrow', '', '2027-01-07T16:00Z'],
    ['Tomorrow, at 9 am', '', '2027-01-07T16:00Z'],
    ['1600z, tomorrow', '', '2027-01-07T16:00Z'],
    ['today 14:30', '', '2027-01-06T21:30Z'],
    ['6am', '', '2027-01-07T13:00Z'],
    ['0900', 'tomorrow', '2027-01-07T16:00Z'],
    ['0100 Z', '1/9/27', '2027-01-09T01:00Z'],
    ['0900', 'Jan 7', '2027-01-07T16:00Z'],
    ['0900', 'Thu 7th January', '2027-01-07T16:00Z'],
    ['0900', '1/13', '2027-01-13T16:00Z'],
    ['0900', '13.1.', '2027-01-13T16:00Z'],
  ])('reads "%s" "%s"', (time, date, iso) => {
    expect(read(time, date)).toEqual({ at: Date.parse(iso) });
  });

  it('takes a date with no year as the next one, and asks if it could be two', () => {
    const at = (date, now) => readDeparture({ time: '1400Z', date }, 'UTC', Date.parse(now));
    expect(at('Jan 2', '2026-12-28')).toEqual({ at: Date.parse('2027-01-02T14:00Z') });
    expect(at('6/7', '2027-06-07T14:30Z')).toMatchObject({ field: 'date' });
  });

  it("takes today and tomorrow as the pilot's own days, also with a Zulu time", () => {
    const evening = Date.parse('2027-01-07T01:00Z');
    const typed = { time: '1400Z', date: 'tomorrow' };
    expect(readDeparture(typed, 'America/Denver', evening)).toEqual({
      at: Date.parse('2027-01-07T14:00Z'),
    });
    expect(read('0200Z', 'today')).toEqual({ at: Date.parse('2027-01-07T02:00Z') });
  });

  it.each([
    ['25:00', '', 'time'],
    ['', '2027-01-09', 'time'],
    ['tomorrow', '', 'time'],
    ['tomorrow 09:00', 'today', 'time'],
    ['0900', 'soon', 'date'],
    ['0900', '2027-01-01', 'date'],
  ])('refuses "%s" "%s"', (time, date, field) => {
    expect(read(time, date)).toMatchObject({ field });
  });
});
