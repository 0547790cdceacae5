import { GUIDANCE_GOOD_FOR } from '../api';
import {
  ALL_TIME,
  possibleConditions,
  worstCategory,
  type CategoryReading,
  type Conditions,
  type Forecast,
  type ForecastPeriod,
  type Metar,
} from '../reports';
import { HOUR, MINUTE, spansOverlap, type Instant, type TimeSpan } from '../time';

export const WINDOW_LENGTH = 3 * HOUR;
export const MAX_OBSERVATION_AGE = 90 * MINUTE;

/** One state of the weather at a station: an observation, or a forecast period. */
export interface TimelineEntry extends TimeSpan {
  report: Metar | Forecast;
  conditions: Conditions;
  /** Absent for an observation. */
  period?: ForecastPeriod;
}

/** All that one station has reported and forecast. It does not depend on the clock. */
export interface Timeline {
  /** The latest observation. */
  metar?: Metar;
  /** By rank: each decides only where those before it do not reach. */
  forecasts: Forecast[];
  /** The METAR's trends, then each forecast's periods. */
  ahead: TimelineEntry[];
}

export const isStale = ({ observedAt }: Metar, now: Instant): boolean =>
  observedAt === undefined || now - observedAt > MAX_OBSERVATION_AGE;

export const hasContent = (report: Metar | Forecast): boolean =>
  !report.missing && !report.refusal && (report.kind === 'metar' || !report.cancelled);

export const currentMetar = ({ metar }: Timeline, now: Instant): Metar | undefined =>
  metar && hasContent(metar) && !isStale(metar, now) ? metar : undefined;

export const forecastsInForce = ({ forecasts }: Timeline, now: Instant): Forecast[] =>
  forecasts.filter(
    ({ kind, issuedAt = now }) => kind === 'taf' || now - issuedAt <= GUIDANCE_GOOD_FOR
  );

/** Whether forecasts together cover a span. The METAR bridges the time before one that starts soon. */
function cover(forecasts: Forecast[], span: TimeSpan, now: Instant): boolean {
  let reach = span.from;
  const spans = forecasts.filter(hasContent).flatMap(({ validity }) => validity ?? []);
  for (const { from, to } of spans.sort((a, b) => a.from - b.from))
    if (from <= Math.max(reach, now + MAX_OBSERVATION_AGE)) reach = Math.max(reach, to);
  return reach >= span.to;
}

export const forecastsReach = (timeline: Timeline, span: TimeSpan, now: Instant): boolean =>
  cover(forecastsInForce(timeline, now), span, now);

/** A trend states only what changes. The rest is the observation's, which has its own entry. */
export const isTrend = ({ report, period }: TimelineEntry): boolean =>
  report.kind === 'metar' && period !== undefined;

/** It holds throughout its time, unlike a TEMPO, INTER or PROB. */
export const prevails = ({ change }: ForecastPeriod) => ['BASE', 'FM', 'BECMG'].includes(change);

export function timelineOf(metar: Metar | undefined, given: (Forecast | undefined)[]): Timeline {
  const forecasts = given.filter((forecast) => forecast !== undefined);
  const trends = (metar && hasContent(metar) ? metar.trends : []).map((period) => {
    const { from, to, stated } = period;
    return { from, to, period, report: metar!, conditions: stated };
  });
  const periods = forecasts
    .filter(hasContent)
    .flatMap((report) =>
      possibleConditions(report, ALL_TIME).map((state) => ({ ...state, report }))
    );
  return { metar, forecasts, ahead: [...trends, ...periods] };
}

/** An observation says little about a later flight, unless there is no forecast to say more. */
export const observationReaches = ({ forecasts }: Timeline, at: Instant, now: Instant): boolean =>
  at - now <= (forecasts.length > 0 ? MAX_OBSERVATION_AGE : WINDOW_LENGTH);

/** An entry as it bears on one flight. */
export interface Weighed extends TimelineEntry {
  /** It can rule the flight out. Otherwise it can only warn, as a stale report or a second opinion does. */
  conclusive: boolean;
}

/** A station's weather for a span of time, observed first. The flight gets there `at`. */
export function weatherDuring(
  timeline: Timeline,
  span: TimeSpan,
  now: Instant,
  at = span.from
): Weighed[] {
  const { metar, ahead } = timeline;
  const inForce = forecastsInForce(timeline, now);
  const forecast = ahead.flatMap((entry): Weighed | [] => {
    const { report, period, from, to } = entry;
    if (!spansOverlap(entry, span)) return [];
    if (report.kind === 'metar') return { ...entry, conclusive: true };
    const rank = inForce.indexOf(report);
    if (rank < 0) return [];
    const during = { from: Math.max(from, span.from), to: Math.min(to, span.to) };
    // A forecaster's TEMPO or PROB counts in full. A model's chance only warns.
    const isFirm = report.kind === 'taf' || prevails(period!);
    return { ...entry, conclusive: isFirm && !cover(inForce.slice(0, rank), during, now) };
  });
  if (!metar || !hasContent(metar) || !observationReaches(timeline, at, now)) return forecast;
  const { conditions } = metar;
  return [{ ...span, report: metar, conditions, conclusive: !isStale(metar, now) }, ...forecast];
}

export const worstCategoryOf = (entries: TimelineEntry[]): CategoryReading =>
  worstCategory(
    entries.map(({ report, conditions }) => {
      const observed = report.kind === 'metar' ? report.conditions : conditions;
      const { sky = observed.sky, visibility = observed.visibility } = conditions;
      return { sky, visibility };
    })
  );
