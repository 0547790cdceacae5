import { getPosition, getTimes } from 'suncalc';
import type { Point } from '../geo';
import { DAY, MINUTE, spansOverlap, type Instant, type TimeSpan } from '../time';

/** Of the sun's centre, in degrees. */
const SUNSET_ALTITUDE = -0.833;
const CIVIL_TWILIGHT_ALTITUDE = -6;
/** What suncalc adds to every altitude below the horizon. The two above are geometric. */
const REFRACTION = 0.484;
const HALF_DAY = DAY / 2;

/** When the sun is below `altitude`, to the minute, cut to `span`. */
function spansBelow(altitude: number, { lat, lon }: Point, span: TimeSpan): TimeSpan[] {
  const isBelow = (at: Instant) =>
    getPosition(new Date(at), lat, lon).altitude - REFRACTION < altitude;

  // Between noon and midnight the sun moves one way, so it crosses once or not at all.
  const crossing = (from: Instant, to: Instant, startsBelow: boolean): Instant => {
    const middle = (from + to) / 2;
    if (to - from < MINUTE / 8) return Math.round(middle / MINUTE) * MINUTE;
    return isBelow(middle) === startsBelow
      ? crossing(middle, to, startsBelow)
      : crossing(from, middle, startsBelow);
  };

  const noon = getTimes(new Date(span.from), lat, lon).solarNoon.getTime();
  const first = noon + Math.floor((span.from - noon) / HALF_DAY) * HALF_DAY;
  const spans: TimeSpan[] = [];
  let since = isBelow(first) ? first : undefined;
  for (let from = first; from < span.to; from += HALF_DAY) {
    if (isBelow(from + HALF_DAY) === (since !== undefined)) continue;
    const at = crossing(from, from + HALF_DAY, since !== undefined);
    if (since !== undefined) spans.push({ from: since, to: at });
    since = since === undefined ? at : undefined;
  }
  if (since !== undefined) spans.push({ from: since, to: span.to });
  return spans
    .filter((below) => spansOverlap(below, span))
    .map(({ from, to }) => ({ from: Math.max(from, span.from), to: Math.min(to, span.to) }));
}

/**
 * The parts of `span` between the end of evening civil twilight and the start of morning's: all
 * of it in the polar night, and none under the midnight sun.
 */
export const nightSpans = (place: Point, span: TimeSpan): TimeSpan[] =>
  spansBelow(CIVIL_TWILIGHT_ALTITUDE, place, span);

export const isNight = (place: Point, at: Instant): boolean =>
  nightSpans(place, { from: at, to: at + 1 }).length > 0;

export interface SunEvent {
  /** Dawn is the start of morning civil twilight, and dusk the end of evening's. */
  kind: 'dawn' | 'sunrise' | 'sunset' | 'dusk';
  at: Instant;
}

/** In order of time. Near the poles some do not happen. */
export function sunEvents(place: Point, span: TimeSpan): SunEvent[] {
  const edges = (altitude: number, down: SunEvent['kind'], up: SunEvent['kind']) =>
    spansBelow(altitude, place, span).flatMap(({ from, to }) => [
      { kind: down, at: from },
      { kind: up, at: to },
    ]);
  return [
    ...edges(SUNSET_ALTITUDE, 'sunset', 'sunrise'),
    ...edges(CIVIL_TWILIGHT_ALTITUDE, 'dusk', 'dawn'),
  ]
    .filter(({ at }) => span.from < at && at < span.to)
    .sort((a, b) => a.at - b.at);
}

export const isSunUp = (place: Point, at: Instant): boolean =>
  spansBelow(SUNSET_ALTITUDE, place, { from: at, to: at + 1 }).length === 0;
