import moment from 'moment';
import { addTo, calendarDate, type CalendarDate } from './calendar';

const DATE_ORDERS = ['MDY', 'DMY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a text means in each order that can read it. */
export type DatesByOrder = Partial<Record<DateOrder, CalendarDate>>;

const MONTH_NAMES = moment.months().map((name) => name.toLowerCase());
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_OF_DAY = /[t\s,]\s*\d\d?:\d\d[\d:.]*\s*([ap]m)?\s*(z|utc|[+-]\d\d:?\d\d)?$/;
const LONGEST_DATE = 60;

function fullYear(digits: string): number {
  if (/^\d\d$/.test(digits)) return Number(digits) + (Number(digits) < 50 ? 2000 : 1900);
  return /^\d{4}$/.test(digits) ? Number(digits) : NaN;
}

function monthNumber(part: string): number {
  if (/^\d\d?$/.test(part)) return Number(part);
  return part.length < 3 ? NaN : MONTH_NAMES.findIndex((name) => name.startsWith(part)) + 1;
}

function partsOf(text: string): string[] {
  const bare = text
    .trim()
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1 $2 $3');
  return bare.match(/\d+|[a-z]+/g) ?? [];
}

function readInOrder(parts: string[], order: DateOrder): CalendarDate | undefined {
  const part = (letter: string) => parts[order.indexOf(letter)] ?? '';
  if (!/^\d\d?$/.test(part('D'))) return undefined;
  return calendarDate(fullYear(part('Y')), monthNumber(part('M')), Number(part('D')));
}

export function readDate(text: string): DatesByOrder {
  const parts = text.length > LONGEST_DATE ? [] : partsOf(text);
  if (parts.length !== 3) return {};
  const readings: DatesByOrder = {};
  const orders = DATE_ORDERS.filter((order) => fullYear(parts[order.indexOf('Y')] ?? '') > 0);
  for (const order of orders) readings[order] = readInOrder(parts, order);

  // A leading four-digit year or a month's name fixes the order, whatever the other dates use.
  const namesMonth = parts.some((part) => /^[a-z]/.test(part));
  if (!namesMonth && parts[0]?.length !== 4) return readings;
  const date = readings.DMY ?? readings.MDY ?? readings.YMD;
  return { MDY: date, DMY: date, YMD: date };
}

export const possibleDates = (readings: DatesByOrder): CalendarDate[] => [
  ...new Set(DATE_ORDERS.flatMap((order) => readings[order] ?? [])),
];

/** A flight logged by its Zulu date can be a day ahead of the phone. */
export const latestDate = (today: CalendarDate) => addTo(today, 1, 'days');

export interface DateOrderQuestion {
  /** A date from the file. */
  sample: string;
  choices: { order: DateOrder; date: CalendarDate }[];
}

/** The one order in which a file's dates make sense, or else what to ask the pilot. */
export function findDateOrder(
  dates: Map<string, DatesByOrder>,
  today: CalendarDate
): DateOrder | DateOrderQuestion {
  const readable = [...dates].filter(([, readings]) => possibleDates(readings).length > 0);
  const latest = latestDate(today);
  const isPast = (date?: CalendarDate): date is CalendarDate => !!date && date <= latest;
  const readCount = (order: DateOrder) => readable.filter(([, readings]) => readings[order]).length;
  const pastCount = (order: DateOrder) =>
    readable.filter(([, readings]) => isPast(readings[order])).length;
  const fitting = DATE_ORDERS.filter((order) => readCount(order) === readable.length);
  // If the file mixes orders, ask the pilot. Rows that do not fit the answer are reported.
  const candidates = fitting.length > 0 ? fitting : DATE_ORDERS;

  let question: DateOrderQuestion | undefined;
  for (const [sample, readings] of readable) {
    const choices = candidates.flatMap((order) => {
      const date = readings[order];
      return isPast(date) ? [{ order, date }] : [];
    });
    const isAmbiguous = choices.some(({ date }) => date !== choices[0]?.date);
    if (isAmbiguous && choices.length > (question?.choices.length ?? 0)) {
      question = { sample, choices };
    }
  }
  return question ?? candidates.reduce((a, b) => (pastCount(b) > pastCount(a) ? b : a));
}
