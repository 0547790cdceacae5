import { describe, expect, it } from 'vitest';
import { currencyOf } from '../../src/currency';
import { flown, TODAY } from '../logbook/flights';

const judged = (authority, ...log) =>
  Object.fromEntries(
    currencyOf(log, authority, TODAY).statuses.map((status) => [status.kind, status])
  );
const current = (through) => ({ state: 'current', through });
const lapsed = (through, advice = '') => ({
  state: 'notCurrent',
  through,
  advice: expect.stringContaining(advice),
});
const nightStop = (date, nightLandings = 1) => flown(date, { nightLandings });
const tasks = (date) => flown(date, { approaches: 6, holds: true });
const check = (date) => flown(date, { instrumentCheck: true });

describe('FAA landings', () => {
  it('counts the 90th day and not the 91st', () => {
    expect(judged('FAA', nightStop('2026-10-08', 3))).toMatchObject({
      day: current(TODAY),
      night: current(TODAY),
    });
    expect(judged('FAA', nightStop('2026-10-07', 3))).toMatchObject({
      day: lapsed('2027-01-05'),
      night: lapsed('2027-01-05'),
    });
  });

  it('dates currency from the third most recent landing', () => {
    const log = ['2026-12-05', '2026-10-20', '2026-11-01'].map((date) => nightStop(date));
    expect(judged('FAA', ...log).night).toMatchObject(current('2027-01-18'));
    expect(judged('FAA', ...log, nightStop('2027-01-02')).night).toMatchObject(
      current('2027-01-30')
    );
  });

  it('counts night touch-and-goes for day only', () => {
    expect(
      judged('FAA', flown('2026-12-05', { nightTouchAndGoes: 3, nightLandings: 2 }))
    ).toMatchObject({
      day: current('2027-03-05'),
      night: lapsed(undefined, 'Needs 1 more full-stop night landing.'),
    });
    expect(judged('FAA', flown('2026-12-05', { nightTouchAndGoes: 3 })).day).toMatchObject(
      current('2027-03-05')
    );
  });

  it('leaves out a flight dated after today', () => {
    expect(judged('FAA', nightStop('2027-01-07', 3)).day.state).toBe('notCurrent');
  });
});

describe('FAA instrument', () => {
  it.each([
    ['tasks in July', [tasks('2026-07-01')], current('2027-01-31')],
    ['tasks in June', [tasks('2026-06-30')], lapsed('2026-12-31', 'runs through 30 Jun 2027')],
    [
      'a spent grace period',
      [tasks('2025-12-15')],
      lapsed('2026-06-30', 'ended 31 Dec 2026. Needs an instrument proficiency check'),
    ],
    [
      'a hold before the approaches',
      [flown('2026-08-03', { holds: true }), flown('2026-12-10', { approaches: 6 })],
      current('2027-02-28'),
    ],
    [
      'no hold',
      [flown('2026-12-10', { approaches: 7 })],
      { state: 'notCurrent', advice: 'Needs a hold.' },
    ],
    [
      'tasks on the last day of grace',
      [tasks('2025-12-15'), tasks('2026-12-31')],
      current('2027-06-30'),
    ],
    [
      'tasks after the grace period',
      [tasks('2025-12-15'), tasks('2027-01-01')],
      lapsed('2026-06-30', 'proficiency check'),
    ],
    [
      'a check after the grace period',
      [tasks('2024-01-15'), check('2026-09-10')],
      current('2027-03-31'),
    ],
  ])('judges %s', (_, log, expected) => expect(judged('FAA', ...log).ifr).toMatchObject(expected));
});

it('runs each FAA rule through a leap day and no further', () => {
  const log = [
    flown('2027-12-01', { nightLandings: 3 }),
    flown('2027-08-31', { approaches: 6, holds: true }),
    flown('2026-02-28', { flightReview: true }),
  ];
  const statesOn = (day) => currencyOf(log, 'FAA', day).statuses.map(({ state }) => state);
  expect(statesOn('2028-02-29')).toEqual(Array(4).fill('current'));
  expect(statesOn('2028-03-01')).toEqual(Array(4).fill('notCurrent'));
});

it('keeps an FAA flight review for 24 calendar months', () => {
  expect(judged('FAA', flown('2025-01-15', { flightReview: true })).review).toMatchObject(
    current('2027-01-31')
  );
});

it('asks EASA pilots for three landings, one of them at night', () => {
  expect(
    judged('EASA', flown('2026-12-05', { dayLandings: 2, nightTouchAndGoes: 1 }))
  ).toMatchObject({
    day: current('2027-03-05'),
    night: current('2027-03-05'),
  });
  expect(judged('EASA', nightStop('2026-12-05')).night).toMatchObject(
    lapsed(undefined, '2 more landings')
  );
});

describe('Transport Canada', () => {
  it('asks for five landings in six months', () => {
    expect(judged('TC', flown('2026-12-05', { dayLandings: 4 })).day.state).toBe('notCurrent');
    expect(judged('TC', nightStop('2026-07-06', 5))).toMatchObject({
      day: current(TODAY),
      night: current(TODAY),
    });
  });

  it.each([
    ['a check in June', [check('2026-06-15')], lapsed('2026-12-31', '6 more approaches')],
    [
      'a check in July',
      [check('2026-07-15')],
      { ...current('2027-01-31'), advice: '6 approaches are needed from 1 Feb 2027.' },
    ],
    [
      'approaches since the check',
      [check('2026-01-15'), tasks('2026-12-05')],
      current('2027-06-05'),
    ],
    [
      'an old check',
      [check('2024-12-15'), tasks('2026-12-05')],
      lapsed('2026-12-15', 'proficiency check'),
    ],
    ['no check', [tasks('2026-12-05')], { state: 'notCurrent' }],
  ])('judges %s', (_, log, expected) => expect(judged('TC', ...log).ifr).toMatchObject(expected));
});

it.each(['CAANZ', 'CASA'])('does not count night landings for day under %s', (authority) => {
  expect(judged(authority, nightStop('2026-12-05', 3))).toMatchObject({
    day: { state: 'notCurrent' },
    night: current('2027-03-05'),
  });
});

it.each(['EASA', 'CASA', 'CAANZ'])('does not track instrument currency under %s', (authority) => {
  expect(judged(authority, tasks('2026-12-05')).ifr).toEqual({ kind: 'ifr', state: 'notTracked' });
});

it('says why an older flight turns instrument currency into a need for a check', () => {
  expect(judged('FAA', tasks('2026-12-05')).ifr).toMatchObject(current('2027-06-30'));
  const withOlder = judged('FAA', tasks('2024-03-01'), tasks('2026-12-05')).ifr;
  expect(withOlder).toMatchObject(lapsed('2024-09-30', 'Approaches flown since then do not count'));
});

it('counts a flight dated tomorrow from its date, and says so', () => {
  const log = [nightStop('2027-01-07', 3)];
  expect(currencyOf(log, 'FAA', TODAY).notYetCounted).toBe(1);
  expect(judged('FAA', ...log).night.state).toBe('notCurrent');
  expect(currencyOf(log, 'FAA', '2027-01-07').notYetCounted).toBe(0);
});
