import moment from 'moment-timezone';
import type { AirspaceRecord } from '../api';
import type { Point } from '../geo';
import { readSchedule, scheduleSpans, type Schedule, type TimeOfDay } from '../notams';
import { HOUR, type Instant, type TimeSpan } from '../time';

/** The busiest first. */
export const ACTIVITIES = ['active', 'mayBeActive', 'inactive'] as const;
export type Activity = (typeof ACTIVITIES)[number];

/** An area's published times of use. */
export interface Hours {
  continuous: boolean;
  schedules: { schedule: Schedule; zulu: boolean }[];
  /** Present when a NOTAM can activate it at other times: how long ahead that must be issued. */
  noticeMs?: number;
}

type LocalTime = Pick<AirspaceRecord, 'utcOffsetHours' | 'daylightTime'>;

const MAX_LENGTH = 500;
/** The FAA's least notice, where an area states none (Order JO 7400.2). */
const USUAL_NOTICE_HOURS = 4;
const ANY_DATE = { from: -Infinity, to: Infinity };

const WEEKDAY = '(?:MON|TUE|WED|THU|FRI|SAT|SUN(?!RISE|SET))[A-Z]*';
const TIME = '(?:\\d{4}|SUNRISE|SUNSET|S[RS]\\b)';
const BY_NOTAM =
  /(?:(?:AND )?OTHER TIMES|^) ?BY NOTAM(?: ISSUED)?(?: AT LEAST)?(?: (\d+) (?:HOURS?|HRS?) IN ADVANCE)?$/;
/** "0600 MON - 1800 FRI". */
const OVER_DAYS = new RegExp(`^(\\d{4}) (${WEEKDAY}) ?- ?(\\d{4}) (${WEEKDAY})$`);
/** Where "0800-1600 MON-FRI AND 1000-1400 SAT" starts again. */
const NEXT_GROUP = new RegExp(`(\\b${WEEKDAY}|DAILY) (?:AND )?(?=${TIME})`, 'g');

function clausesOf(text: string): string[] {
  // The feed breaks a long text with "%".
  return text
    .toUpperCase()
    .split(/[;%]/)
    .map((clause) =>
      clause
        .replace(/\b(?:INTERMITTENT(?:LY)?|LOCAL(?: TIME)?)\b|[,.()]/g, ' ')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(OVER_DAYS, '$2 $1-$4 $3')
    )
    .flatMap((clause) =>
      new RegExp(`^${TIME}`).test(clause) ? clause.replace(NEXT_GROUP, '$1;').split(';') : clause
    );
}

/** Undefined unless all of it is understood. */
export function readHours(text = ''): Hours | undefined {
  if (text.length > MAX_LENGTH) return undefined;
  const hours: Hours = { continuous: false, schedules: [] };
  for (const clause of clausesOf(text.replace(/[\s;.]+$/, ''))) {
    const byNotam = BY_NOTAM.exec(clause);
    if (byNotam) hours.noticeMs = Number(byNotam[1] ?? USUAL_NOTICE_HOURS) * HOUR;
    const times = clause.slice(0, byNotam?.index).trim();
    if (times === 'CONTINUOUS') {
      hours.continuous = true;
    } else if (times || !byNotam) {
      const schedule = readSchedule(times.replace('CONTINUOUS', '0000-2400'), ANY_DATE);
      if (schedule.problem) return undefined;
      hours.schedules.push({ schedule, zulu: /\d ?(?:Z|UTC)\b/.test(times) });
    }
  }
  return hours;
}

/** Every U.S. zone with daylight time changes at the same local hour as New York. */
function isDaylightTime(at: Instant, utcOffsetHours: number): boolean {
  const sameHourInNewYork = at + (utcOffsetHours + 5) * HOUR;
  return moment.tz.zone('America/New_York')?.utcOffset(sameHourInNewYork) === 4 * 60;
}

/** Each offset from UTC that the area's clock may have in a span. None if it is not published. */
function offsetsIn(
  span: TimeSpan,
  { utcOffsetHours: standard, daylightTime }: LocalTime
): number[] {
  if (standard === undefined) return [];
  return [span.from, span.to].flatMap((at) => {
    if (daylightTime === false || !isDaylightTime(at, standard)) return standard;
    return daylightTime ? standard + 1 : [standard, standard + 1];
  });
}

function inUtc(schedule: Schedule, offsetHours: number): Schedule {
  const moved = (time: TimeOfDay): TimeOfDay =>
    time.anchor === 'midnight' ? { ...time, minutes: time.minutes - offsetHours * 60 } : time;
  return {
    ...schedule,
    rules: schedule.rules.map((rule) => ({
      ...rule,
      windows: rule.windows.map((one) => ({ ...one, from: moved(one.from), to: moved(one.to) })),
    })),
  };
}

/** Whether the published hours alone have an area in use at any time in a span. */
export function activityByHours(hours: Hours, span: TimeSpan, place: Point & LocalTime): Activity {
  if (hours.continuous) return 'active';
  const activities = hours.schedules.map(({ schedule, zulu }): Activity => {
    const inUse = [...new Set(zulu ? [0] : offsetsIn(span, place))].map(
      (offset) => scheduleSpans(inUtc(schedule, offset), span, place).length > 0
    );
    if (new Set(inUse).size !== 1) return 'mayBeActive';
    return inUse[0] ? 'active' : 'inactive';
  });
  return ACTIVITIES.find((one) => activities.includes(one)) ?? 'inactive';
}
