import { expect, it } from 'vitest';
import { flightFields, flightForm, logTotals, newestFirst } from '../../src/logbook';
import { flown, TODAY } from './flights';

const submit = (typed) =>
  flightForm(TODAY).safeParse({ ...flightFields(flown('2026-12-05')), ...typed });

it.each([
  '2026-12-25',
  '2026/12/25',
  '20261225',
  '12/25/2026',
  '25.12.2026',
  '25 Dec 2026',
  '25-Dec-26',
  '25DEC26',
  'December 25th, 2026',
  'Friday, December 25, 2026',
  '2026-12-25T00:00:00Z',
  '12/25/26 12:00 AM',
])('reads the date %s', (date) => expect(submit({ date }).data.date).toBe('2026-12-25'));

it.each([
  ['1,5', 1.5],
  ['1:30', 1.5],
  ['1+20', 1.33],
  ['0:45:00', 0.75],
  ['01:31:40', 1.53],
  [' .8 ', 0.8],
])('reads %s as %d hours', (totalHr, hours) =>
  expect(submit({ totalHr }).data.totalHr).toBe(hours)
);

it.each([
  ['date', '05/12/2026', 'could be 12 May 2026 or 5 Dec 2026'],
  ['date', '2026-02-30', 'cannot be read as a date'],
  ['date', '2027-01-08', 'in the future'],
  ['date', '', 'Enter the date'],
  ['totalHr', '', 'Enter a number'],
  ['totalHr', '1,250', '24 or less'],
  ['totalHr', '1:75', 'not a number'],
  ['nightHr', '1.3', 'more than the total'],
  ['dayLandings', '1.5', 'whole number'],
])('refuses %s "%s"', (field, typed, message) => {
  expect(submit({ [field]: typed }).error.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(message) },
  ]);
});

it('offers no date in the future as a reading', () => {
  expect(submit({ date: '05.01.2027' }).data.date).toBe('2027-01-05');
});

it('takes totals carried forward', () => {
  const typed = { totalHr: '1,250', dayLandings: '480', carriedForward: true };
  expect(submit(typed).data).toMatchObject({ totalHr: 1250, dayLandings: 480 });
});

it('totals without rounding error', () => {
  const log = Array.from({ length: 1000 }, () =>
    flown(TODAY, { totalHr: 0.1, dayLandings: 1, nightTouchAndGoes: 2 })
  );
  expect(logTotals(log)).toMatchObject({ flights: 1000, totalHr: 100, landings: 3000 });
});

it('lists the latest flight first, also within a day', () => {
  const log = [flown('2026-12-05'), flown('2026-11-01'), flown('2026-12-05')];
  expect(newestFirst(log)).toEqual([log[2], log[0], log[1]]);
});
