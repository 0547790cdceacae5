import moment from 'moment-timezone';
import { possibleDates, readDate } from '../logbook';
import { DAY, HOUR, MINUTE, type Instant } from '../time';

const FURTHEST_DAYS = 30;
/** A date and time that have only just passed are still taken. */
const GRACE = HOUR;
const CLOCK = /^(\d{1,2})(?:[:.h ]?(\d\d))? ?(?:([ap])\.?m?\.?)? ?(z|zulu|utc|l|local)?$/;
const NAMED_DAYS = ['today', 'tomorrow'];
const DAY_IN_TIME = /,? ?(today|tomorrow)(?:,? ?at\b)?,? ?/;

export type Departure = { at: Instant } | { field: 'date' | 'time'; message: string };

function readClock(text: string) {
  const [, hours, minutes = '00', half, zone] = CLOCK.exec(text) ?? [];
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  if (!(Number(hours) <= (half ? 12 : 23)) || Number(minutes) > 59) return undefined;
  return { time: `${String(hour).padStart(2, '0')}:${minutes}`, zulu: /^[zu]/.test(zone ?? '') };
}

/**
 * A typed date and time, local to `timeZone` unless it ends in Z. No time means now, and no date
 * the next time that the clock shows it. "Today" or "tomorrow" may stand beside the time.
 */
export function readDeparture(
  typed: { date: string; time: string },
  timeZone: string | undefined,
  now: Instant
): Departure {
  const [typedDate = '', typedTime = ''] = [typed.date, typed.time].map((text) =>
    text.trim().toLowerCase().replace(/\s+/g, ' ')
  );
  const date = typedDate || (DAY_IN_TIME.exec(typedTime)?.[1] ?? '');
  const time = typedDate ? typedTime : typedTime.replace(DAY_IN_TIME, '');
  if (time === '' || time === 'now') {
    return date === '' || date === 'today'
      ? { at: now }
      : { field: 'time', message: 'Enter a time for that date.' };
  }
  const clock = readClock(time);
  if (!clock) return { field: 'time', message: 'Type a time like 14:30, 2:30 pm or 2130Z.' };
  const zone = clock.zulu ? 'UTC' : timeZone;
  if (!zone || !moment.tz.zone(zone)) {
    return {
      field: 'time',
      message: "This airport's time zone is unknown. Type Zulu, like 2130Z.",
    };
  }

  const dayAhead = (days: number) => moment.tz(now, zone).add(days, 'days').format('YYYY-MM-DD');
  const named = NAMED_DAYS.indexOf(date);
  const year = moment.tz(now, zone).year();
  const withYear = (one: number) => possibleDates(readDate(`${date} ${one}`));
  const days =
    date === '' || named >= 0
      ? [-1, 0, 1, 2].map(dayAhead)
      : [...possibleDates(readDate(date)), ...withYear(year), ...withYear(year + 1)];
  // "Tomorrow" is the pilot's tomorrow, even when the time is Zulu and Greenwich is there already.
  const home = timeZone && moment.tz.zone(timeZone) ? timeZone : zone;
  const isOnNamedDay = (instant: Instant) =>
    named < 0 || moment.tz(now, home).add(named, 'days').isSame(instant, 'day');
  if (days.length === 0) return { field: 'date', message: `Type a date like ${dayAhead(1)}.` };

  const earliest = now - (date === '' ? MINUTE : GRACE);
  const [at, other] = days
    .map((day) => moment.tz(`${day} ${clock.time}`, zone).valueOf())
    .filter(isOnNamedDay)
    .filter((instant) => instant > earliest && instant <= now + FURTHEST_DAYS * DAY);
  if (at === undefined) {
    return { field: 'date', message: `Depart between now and ${FURTHEST_DAYS} days from now.` };
  }
  return other !== undefined && date !== '' && named < 0
    ? { field: 'date', message: `That could be either of two dates. Type it like ${dayAhead(1)}.` }
    : { at };
}
