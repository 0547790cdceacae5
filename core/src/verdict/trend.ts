import { flightCategory, type FlightCategory, type Metar } from '../reports';
import { DAY, type Instant, type TimeSpan } from '../time';
import type { AirportBriefing } from './briefing';
import { hasContent, MAX_OBSERVATION_AGE } from './timeline';

export type TrendName = 'ceiling' | 'visibility' | 'wind';

export interface TrendPoint {
  at: Instant;
  category: FlightCategory;
  metar: Metar;
  /** In base units, and absent when not reported. No ceiling is Infinity. */
  ceiling?: number;
  visibility?: number;
  wind?: number;
  gust?: number;
}

export interface Trend {
  span: TimeSpan;
  /** Oldest first. */
  points: TrendPoint[];
}

function pointOf(metar: Metar, at: Instant): TrendPoint {
  const { sky, visibility, wind } = metar.conditions;
  const ceilings = { none: Infinity, known: sky?.ceilingFt, unknown: undefined };
  return {
    at,
    metar,
    category: flightCategory(metar.conditions).category,
    ceiling: sky && ceilings[sky.ceiling],
    visibility: visibility?.sm,
    wind: wind?.speedKt,
    gust: wind?.gustKt,
  };
}

/** The airport's observations in the 24 hours up to `now`. */
export function trendOf({ observations }: AirportBriefing, now: Instant): Trend {
  const points = observations
    .flatMap((metar) =>
      hasContent(metar) && metar.observedAt !== undefined ? [pointOf(metar, metar.observedAt)] : []
    )
    .filter(({ at }) => Math.abs(now - at) <= DAY)
    .reverse();
  const latest = points[points.length - 1]?.at ?? now;
  return { span: { from: now - DAY, to: Math.max(now, latest) }, points };
}

/** The points that a line may join. A missing value, no ceiling, or a silent spell ends a run. */
export function unbrokenRuns({ points }: Trend, name: TrendName): TrendPoint[][] {
  const runs: TrendPoint[][] = [];
  points.forEach((point, index) => {
    if (!Number.isFinite(point[name])) return;
    const before = points[index - 1];
    const continues =
      before && Number.isFinite(before[name]) && point.at - before.at <= MAX_OBSERVATION_AGE;
    if (continues) runs[runs.length - 1]!.push(point);
    else runs.push([point]);
  });
  return runs;
}
