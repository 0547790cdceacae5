import { mergeSpans, readSchedule, scheduleSpans, type Schedule } from '../notams';
import { DAY, HOUR, spansOverlap, type TimeSpan } from '../time';
import type { Height, Tfr, TfrArea } from './types';

/** From a notice's first start to its last end. */
export const tfrSpan = (tfr: Tfr): TimeSpan => ({
  from: tfr.activeFrom ?? -Infinity,
  to: tfr.activeTo ?? Infinity,
});

const overlapOf = (a: TimeSpan, b: TimeSpan): TimeSpan[] =>
  spansOverlap(a, b) ? [{ from: Math.max(a.from, b.from), to: Math.min(a.to, b.to) }] : [];

function scheduleOf(area: TfrArea, period: TimeSpan): Schedule | undefined {
  const schedule = area.schedule ? readSchedule(area.schedule, period) : undefined;
  return schedule?.problem ? undefined : schedule;
}

/** Such an area counts as in effect for the whole of its periods. */
export const scheduleUnread = (area: TfrArea): boolean =>
  Boolean(area.schedule) && area.periods.some((period) => !scheduleOf(area, period));

function windowsOf(schedule: Schedule, area: TfrArea, span: TimeSpan): TimeSpan[] {
  const [lat = 0, lon = 0] = area.polygon[0] ?? [];
  const around = { from: span.from - 2 * DAY, to: span.to + 2 * DAY };
  const windows = scheduleSpans(schedule, around, { lat, lon });
  if (!schedule.rules.some(({ days }) => days.some(({ by }) => by === 'weekday'))) return windows;

  // The FAA does not say whether its weekdays are UTC or local. Where they differ, both count.
  return windows.flatMap((window) => {
    const localDay = Math.floor((window.from + (lon / 15) * HOUR) / DAY);
    const shift = (Math.floor(window.from / DAY) - localDay) * DAY;
    return [window, { from: window.from + shift, to: window.to + shift }];
  });
}

/** When an area is in effect within a finite span of time, in order. */
export const activeSpans = (area: TfrArea, span: TimeSpan): TimeSpan[] =>
  mergeSpans(
    area.periods.flatMap((period) =>
      overlapOf(period, span).flatMap((part) => {
        const schedule = scheduleOf(area, period);
        if (!schedule) return [part];
        return windowsOf(schedule, area, part).flatMap((window) => overlapOf(window, part));
      })
    )
  );

/** Feet above sea level, over ground of the given elevation. */
export const heightMsl = ({ ft, datum }: Height, groundFt: number): number =>
  datum === 'AGL' ? ft + groundFt : ft;

export const startsAtSurface = ({ floor }: TfrArea, elevationFt: number): boolean =>
  !floor || floor.ft === 0 || heightMsl(floor, elevationFt) <= elevationFt;
