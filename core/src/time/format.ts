import moment from 'moment-timezone';
import { DAY, HOUR, MINUTE, type Instant } from './instant';

export const MONTH_NAMES = moment.localeData('en').months();
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "14:00", with the date in front unless it is the same day as `today`. */
function clockText(at: Instant, today: Instant): string {
  const date = new Date(at);
  const clock = `${twoDigits(date.getUTCHours())}:${twoDigits(date.getUTCMinutes())}`;
  if (Math.floor(at / DAY) === Math.floor(today / DAY)) return clock;
  const day = `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]!.slice(0, 3)}`;
  const year = date.getUTCFullYear();
  return year === new Date(today).getUTCFullYear() ? `${day} ${clock}` : `${day} ${year} ${clock}`;
}

/** "14:00Z"; given `now`, a time on another day reads "7 Jan 14:00Z". */
export const formatZulu = (at: Instant, now: Instant = at): string => `${clockText(at, now)}Z`;

/** "07:00" in an IANA zone, dated like `formatZulu`. Undefined when the zone is unknown. */
export function localClock(at: Instant, timeZone?: string, now = at): string | undefined {
  const zone = timeZone ? moment.tz.zone(timeZone) : null;
  if (!zone) return undefined;
  const shifted = (instant: Instant) => instant - zone.utcOffset(instant) * MINUTE;
  return clockText(shifted(at), shifted(now));
}

/** "07:00 local". */
export function formatLocal(at: Instant, timeZone?: string, now = at): string | undefined {
  const clock = localClock(at, timeZone, now);
  return clock && `${clock} local`;
}

/** "14:00Z (07:00 local)", or Zulu alone when the zone is unknown. */
export function formatZuluAndLocal(at: Instant, timeZone?: string, now = at): string {
  const local = formatLocal(at, timeZone, now);
  return local ? `${formatZulu(at, now)} (${local})` : formatZulu(at, now);
}

/** "07:00 local (14:00Z)", as a reason gives a time. Zulu alone when the zone is unknown. */
export function formatLocalAndZulu(at: Instant, timeZone?: string, now = at): string {
  const local = formatLocal(at, timeZone, now);
  return local ? `${local} (${formatZulu(at)})` : formatZulu(at, now);
}

/** "12 min", "2 h 5 min" or "3 days", rounded down. */
export function formatDuration(ms: number): string {
  if (ms >= 2 * DAY) return `${Math.floor(ms / DAY)} days`;
  const hours = Math.floor(ms / HOUR);
  const minutes = Math.floor((ms % HOUR) / MINUTE);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "just now" or "12 min ago". */
export const formatAge = (at: Instant, now: Instant): string =>
  now - at < MINUTE ? 'just now' : `${formatDuration(now - at)} ago`;
