import { getTimes } from 'suncalc';
import type { Point } from '../../geo';
import { DAY, HOUR, MINUTE, type Instant, type TimeSpan } from '../../time';
import type { DayRange, Schedule, ScheduleRule, TimeOfDay } from '../types';

/** How far an open-ended span is followed. */
export const SCHEDULE_HORIZON = 400 * DAY;
/** "1500-SS" on a day when the sun sets a little before 1500 is empty, not nearly a day long. */
const SEASONAL_SHIFT = 3 * HOUR;

export function coversDay(ranges: DayRange[], day: Instant): boolean {
  const date = new Date(day);
  return ranges.some(({ by, first, last }) => {
    const value = by === 'date' ? day : by === 'weekday' ? date.getUTCDay() : date.getUTCDate();
    return first <= last ? first <= value && value <= last : value >= first || value <= last;
  });
}

export const usesSunTimes = ({ rules }: Schedule): boolean =>
  rules.some(({ windows }) =>
    windows.some(({ from, to }) => from.anchor !== 'midnight' || to.anchor !== 'midnight')
  );

function instantOf({ anchor, minutes }: TimeOfDay, day: Instant, place?: Point): Instant {
  if (anchor === 'midnight' || !place) return day + minutes * MINUTE;
  const localNoon = day + (12 - place.lon / 15) * HOUR;
  const sun = getTimes(new Date(localNoon), place.lat, place.lon);
  const halfDay = sun.alwaysUp ? 12 * HOUR : 0;
  const event = sun[anchor]?.getTime() ?? localNoon + (anchor === 'sunrise' ? -halfDay : halfDay);
  return (Math.round(event / MINUTE) + minutes) * MINUTE;
}

function spanOn(day: Instant, window: ScheduleRule['windows'][number], place?: Point): TimeSpan {
  const from = instantOf(window.from, day, place);
  const endOn = (daysLater: number) => instantOf(window.to, day + daysLater * DAY, place);
  if (window.daysLater !== undefined) return { from, to: endOn(window.daysLater) };
  const anchors = `${window.from.anchor}-${window.to.anchor}`;
  if (anchors === 'sunset-sunrise') return { from, to: endOn(1) };
  const to = endOn(0);
  const isSeasonal = window.from.anchor !== window.to.anchor && from - to < SEASONAL_SHIFT;
  if (to > from || isSeasonal || anchors === 'sunrise-sunset') return { from, to };
  const nextDay = endOn(1);
  return { from, to: nextDay > from || from - nextDay < SEASONAL_SHIFT ? nextDay : endOn(2) };
}

/** In order, with those that touch or overlap made one. */
export function mergeSpans(spans: TimeSpan[]): TimeSpan[] {
  const result: TimeSpan[] = [];
  for (const span of spans.sort((a, b) => a.from - b.from)) {
    const last = result.at(-1);
    if (last && span.from <= last.to) last.to = Math.max(last.to, span.to);
    else result.push({ ...span });
  }
  return result;
}

/**
 * The parts of `span` that the schedule covers, in order. A schedule that was not read, or that
 * follows the sun at an unknown place, covers all of it.
 */
export function scheduleSpans(schedule: Schedule, span: TimeSpan, place?: Point): TimeSpan[] {
  if (!(span.from < span.to)) return [];
  const cannotTell = schedule.problem || (!place && usesSunTimes(schedule));
  if (cannotTell || !Number.isFinite(span.from)) return [{ ...span }];
  const end = Math.min(span.to, span.from + SCHEDULE_HORIZON);
  const spans: TimeSpan[] = [];
  for (const { days, except, windows } of schedule.rules) {
    const lookBackDays = Math.max(...windows.map(({ daysLater = 0 }) => daysLater)) + 2;
    for (
      let day = (Math.floor(span.from / DAY) - lookBackDays) * DAY;
      day < end + DAY;
      day += DAY
    ) {
      if ((days.length > 0 && !coversDay(days, day)) || coversDay(except, day)) continue;
      for (const window of windows) {
        const { from, to } = spanOn(day, window, place);
        const clipped = { from: Math.max(from, span.from), to: Math.min(to, end) };
        if (clipped.from < clipped.to) spans.push(clipped);
      }
    }
  }
  return mergeSpans(spans);
}
