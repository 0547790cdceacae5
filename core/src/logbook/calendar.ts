import moment from 'moment';
import type { Instant } from '../time';

/** A day with no time or zone, as "2027-01-06". Such strings sort by date. */
export type CalendarDate = string;

const ISO_DATE = 'YYYY-MM-DD';

/** The date on the device's own calendar. */
export const calendarDateOf = (at: Instant): CalendarDate => moment(at).format(ISO_DATE);

export function calendarDate(year: number, month: number, day: number): CalendarDate | undefined {
  const date = moment.utc([year, month - 1, day]);
  return date.isValid() ? date.toISOString().slice(0, ISO_DATE.length) : undefined;
}

export const addTo = (date: CalendarDate, amount: number, unit: 'days' | 'months'): CalendarDate =>
  moment.utc(date).add(amount, unit).format(ISO_DATE);

/** Months since the year 0, so that calendar months can be added and compared. */
export const monthOf = (date: CalendarDate): number =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

export const lastDayOf = (month: number): CalendarDate =>
  moment
    .utc([Math.floor(month / 12), month % 12])
    .endOf('month')
    .format(ISO_DATE);

/** "6 Jan 2027", which reads the same in every country. */
export const formatDate = (date: CalendarDate): string => moment.utc(date).format('D MMM YYYY');
