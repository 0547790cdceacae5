import { DAY, HOUR, MINUTE, type Instant } from '../time';
import { valueOf } from './digits';

// Reports give the day of the month and no more. These patterns each capture their two digits.
export const DD = '(0[1-9]|[12]\\d|3[01])';
export const HH = '([01]\\d|2[0-4])';
export const MM = '([0-5]\\d)';

type Digits = string | undefined;

const midnightBefore = (at: Instant) => Math.floor(at / DAY) * DAY;
const sinceMidnight = (hour: Digits, minute: Digits) =>
  valueOf(hour) * HOUR + (minute === undefined ? 0 : valueOf(minute) * MINUTE);

// Nearly every time in a batch of reports is placed from the same day, and a Date is slow to make.
let lastAsked = { midnight: NaN, dayOfMonth: NaN };

function dayOfMonthAt(midnight: Instant): number {
  if (lastAsked.midnight !== midnight) {
    lastAsked = { midnight, dayOfMonth: new Date(midnight).getUTCDate() };
  }
  return lastAsked.dayOfMonth;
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

/** The latest such time that is no more than half a day ahead, which allows for a wrong clock. */
export function pastTime(now: Instant, day: Digits, hour: Digits, minute?: Digits): Instant {
  const clock = sinceMidnight(hour, minute);
  return latestDate(valueOf(day), now + DAY / 2 - clock) + clock;
}

/** A time within two weeks of `near`, either way. */
export const timeNear = (near: Instant, day: Digits, hour: Digits, minute?: Digits): Instant =>
  latestDate(valueOf(day), near + 14 * DAY) + sinceMidnight(hour, minute);

/** A time of day within twelve hours of `near`, either way. */
export function clockNear(near: Instant, hour: Digits, minute: Digits): Instant {
  const sameDay = midnightBefore(near) + sinceMidnight(hour, minute);
  return sameDay + Math.round((near - sameDay) / DAY) * DAY;
}
