import { DAY, HOUR, MINUTE, type Instant } from '../time';
import { parseDigits, upTo } from './digits';

const LAST_DAY = 31;
const LAST_HOUR = 24;
const DAYS = `(?!00)(?:${upTo(LAST_DAY)})`;
const HOURS = upTo(LAST_HOUR);
const MINUTES = '[0-5]\\d';

// Reports give the day of the month and no more. Each of these patterns makes one capture.
export const DD = `(${DAYS})`;
export const HH = `(${HOURS})`;
export const MM = `(${MINUTES})`;
export const DDHH = `((?:${DAYS})(?:${HOURS}))`;
export const DDHHMM = `((?:${DAYS})(?:${HOURS})${MINUTES})`;
/** A remark's minutes, with or without their hour. It makes no capture. */
export const REMARK_TIME = `(?:${upTo(23)})?${MINUTES}`;

const SHORTEST_MONTH = 28;

type Digits = string | undefined;

const midnightBefore = (at: Instant) => Math.floor(at / DAY) * DAY;
const sinceMidnight = (hour: Digits, minute: Digits) =>
  parseDigits(hour) * HOUR + (minute === undefined ? 0 : parseDigits(minute) * MINUTE);

// A Date is slow to make, and a batch of reports asks about the same few days again and again.
const daysOfMonth = new Map<Instant, number>();
const REMEMBERED_DAYS = 1000;

function dayOfMonthAt(midnight: Instant): number {
  let dayOfMonth = daysOfMonth.get(midnight);
  if (dayOfMonth === undefined) {
    if (daysOfMonth.size >= REMEMBERED_DAYS) daysOfMonth.clear();
    daysOfMonth.set(midnight, (dayOfMonth = new Date(midnight).getUTCDate()));
  }
  return dayOfMonth;
}

/** Midnight on the latest date, up to `limit`, that has this day of the month. */
function latestDate(dayOfMonth: number, limit: Instant): Instant {
  let midnight = midnightBefore(limit);
  for (;;) {
    const daysPast = dayOfMonthAt(midnight) - dayOfMonth;
    if (!(daysPast < 0)) return midnight - daysPast * DAY;
    midnight -= (daysPast + dayOfMonth) * DAY;
  }
}

/** The latest DDHHMM that is no more than half a day ahead, which allows for a wrong clock. */
export function pastTime(now: Instant, stamp: string): Instant {
  const digits = parseDigits(stamp);
  const hhmm = digits % 10_000;
  const minute = digits % 100;
  const clock = ((hhmm - minute) / 100) * HOUR + minute * MINUTE;
  return latestDate((digits - hhmm) / 10_000, now + DAY / 2 - clock) + clock;
}

/** Midnight on a date within two weeks of `near`, either way. */
function dateNear(near: Instant, dayOfMonth: number): Instant {
  const midnight = midnightBefore(near);
  const daysAhead = dayOfMonth - dayOfMonthAt(midnight);
  const sameMonth = daysAhead <= 0 ? daysAhead > -7 : daysAhead < 7 && dayOfMonth <= SHORTEST_MONTH;
  return sameMonth ? midnight + daysAhead * DAY : latestDate(dayOfMonth, near + 14 * DAY);
}

/** A time within two weeks of `near`, either way. */
export const timeNear = (near: Instant, day: Digits, hour: Digits, minute?: Digits): Instant =>
  dateNear(near, parseDigits(day)) + sinceMidnight(hour, minute);

/** The same for the value of a DDHH, if it is one. */
export function dayHourNear(near: Instant, digits: number): Instant | undefined {
  const hour = digits % 100;
  const day = (digits - hour) / 100;
  return day >= 1 && day <= LAST_DAY && hour <= LAST_HOUR
    ? dateNear(near, day) + hour * HOUR
    : undefined;
}

/** A time of day within twelve hours of `near`, either way. */
export function clockNear(near: Instant, hour: Digits, minute: Digits): Instant {
  const sameDay = midnightBefore(near) + sinceMidnight(hour, minute);
  return sameDay + Math.round((near - sameDay) / DAY) * DAY;
}

/** A remark's HHMM, or its minutes within the hour before the report. With neither, the report's time. */
export function remarkTime(reportAt: Instant, digits: Digits): Instant {
  if (digits?.length === 4) return clockNear(reportAt, digits.slice(0, 2), digits.slice(2));
  if (digits?.length !== 2) return reportAt;
  const sameHour = Math.floor(reportAt / HOUR) * HOUR + parseDigits(digits) * MINUTE;
  return sameHour > reportAt ? sameHour - HOUR : sameHour;
}

/** An archive's full date in front of a report: Ogimet's 202701061051, or 2027/01/06 10:51. */
export const ARCHIVE_STAMP = '(?:20\\d{10}|\\d{4}/\\d\\d/\\d\\d \\d\\d:\\d\\d) ';

/** The time that gives a report its month and year: Ogimet's stamp, or else `now`. */
export function referenceTime(report: string, now: Instant): Instant {
  const stamp = report[0] === '2' ? /^(\d{4})(\d\d)(\d\d)(\d\d)\d\d /.exec(report) : null;
  if (!stamp) return now;
  const [year = 0, month = 1, day, hour] = stamp.slice(1).map(Number);
  return Date.UTC(year, month - 1, day, hour);
}
