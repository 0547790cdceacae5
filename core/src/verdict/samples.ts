import {
  periodTitle,
  possibleConditions,
  type Conditions,
  type ForecastPeriod,
  type Metar,
  type Span,
  type Taf,
} from '../reports';
import {
  formatZulu,
  formatZuluAndLocal,
  HOUR,
  MINUTE,
  spansOverlap,
  type Instant,
  type TimeSpan,
} from '../time';
import { formatDistance, type Wording } from '../units';
import type { Borrowed } from './briefing';
import type { AirportRequest, BriefingRequest } from './types';

export const WINDOW_LENGTH = 3 * HOUR;
export const MAX_OBSERVATION_AGE = 90 * MINUTE;

/** One state of the weather that the verdict looks at: the observation, or a forecast period. */
export interface Sample extends TimeSpan {
  report: Metar | Taf;
  conditions: Conditions;
  /** Absent for an observation. */
  period?: ForecastPeriod;
  /** A stale report can warn but not decide, and so can another station's, but see `standInTaf`. */
  decides: boolean;
  borrowed?: Borrowed<Metar | Taf>;
}

export const isStale = ({ observedAt }: Metar, now: Instant): boolean =>
  observedAt === undefined || now - observedAt > MAX_OBSERVATION_AGE;

export const hasContent = (report: Metar | Taf): boolean =>
  !report.missing && !report.refusal && !(report.kind === 'taf' && report.cancelled);

/** An observation says little about a later flight, unless there is no forecast to say more. */
export function observationApplies({ briefing, window, now }: AirportRequest): boolean {
  return window.from - now <= (briefing.issuesTaf ? MAX_OBSERVATION_AGE : WINDOW_LENGTH);
}

/** The field's own METAR, while it is fresh and bears on the time judged. */
export function currentObservation(request: AirportRequest): Metar | undefined {
  const { metar } = request.briefing;
  const isCurrent = metar && hasContent(metar) && !isStale(metar, request.now);
  return isCurrent && observationApplies(request) ? metar : undefined;
}

/** The time judged is a chosen one, and not now. */
export const isLater = ({ at, now }: BriefingRequest): boolean => at !== undefined && at > now;

/** Once its METAR would be stale, a field that issues no TAF is judged by the nearest one. */
export const standInTaf = ({ briefing, window, now }: AirportRequest): Borrowed<Taf> | undefined =>
  !briefing.issuesTaf && window.from - now > MAX_OBSERVATION_AGE ? briefing.nearestTaf : undefined;

export function forecastSamples(
  taf: Taf,
  span: TimeSpan,
  borrowed?: Borrowed<Taf>,
  decides = !borrowed
): Sample[] {
  if (!hasContent(taf)) return [];
  return possibleConditions(taf, span).map((possible) => ({
    ...possible,
    report: taf,
    decides,
    borrowed,
  }));
}

function metarSamples(request: AirportRequest, metar: Metar, borrowed?: Borrowed<Metar>): Sample[] {
  const { window, now } = request;
  const common = { report: metar, borrowed };
  // What a trend leaves out is the observation's, which has its own sample.
  const trends = metar.trends
    .filter((period) => spansOverlap(period, window))
    .map((period) => {
      const { from, to, stated } = period;
      return { ...common, from, to, period, conditions: stated, decides: !borrowed };
    });
  if (!observationApplies(request)) return trends;
  const decides = !borrowed && !isStale(metar, now);
  return [{ ...common, ...window, conditions: metar.conditions, decides }, ...trends];
}

/** All the weather that falls in the window, observed first. */
export function samplesOf(request: AirportRequest): Sample[] {
  const { briefing, window, now } = request;
  const { metar, nearestMetar, taf, nearestTaf } = briefing;
  const own = metar && hasContent(metar) ? metar : undefined;
  const borrows = nearestMetar && (!own || isStale(own, now));
  return [
    ...(own ? metarSamples(request, own) : []),
    ...(borrows ? metarSamples(request, nearestMetar.report, nearestMetar) : []),
    ...(taf ? forecastSamples(taf, window) : []),
    ...(nearestTaf
      ? forecastSamples(nearestTaf.report, window, nearestTaf, !!standInTaf(request))
      : []),
  ];
}

/** It holds throughout its time, unlike a TEMPO, INTER or PROB. */
export const prevails = ({ change }: ForecastPeriod) => ['BASE', 'FM', 'BECMG'].includes(change);

function periodTiming(period: ForecastPeriod, from: Instant, { window, now }: AirportRequest) {
  const zulu = (at: Instant) => formatZulu(at, now);
  const start = from > window.from ? `from ${zulu(from)}` : undefined;
  if (prevails(period)) return start ?? 'in the forecast';
  const during = start ? `${start} to ${zulu(period.to)}` : `until ${zulu(period.to)}`;
  return period.probability ? `(${period.probability}% chance) ${during}` : `at times ${during}`;
}

/** "now", "from 14:00Z" or "at times until 16:00Z at KAPA": how a sentence says when and where. */
export function timingOf(sample: Sample, request: AirportRequest, from = sample.from): string {
  const { report, period, borrowed, decides } = sample;
  const place = borrowed ? `at ${borrowed.stationIcao}` : undefined;
  if (period) return [place, periodTiming(period, from, request)].filter(Boolean).join(' ');
  return place ?? (decides && report.kind === 'metar' ? 'now' : 'in an old report');
}

/** "METAR 11:53Z (04:53 local)" or "TAF, From 14:00Z…": the report, and the period in it. */
export function originOf(
  { report, period, borrowed }: Pick<Sample, 'report' | 'period' | 'borrowed'>,
  wording: Wording,
  now: Instant
): string {
  const kind = report.kind === 'taf' ? 'TAF' : period ? 'METAR trend' : 'METAR';
  const name = borrowed
    ? `${borrowed.stationIcao} ${kind}, ${formatDistance(borrowed.distanceNm)} away`
    : kind;
  if (period) return `${name} · ${periodTitle(period, wording, now)}`;
  const time = report.kind === 'taf' ? report.issuedAt : report.observedAt;
  if (time === undefined) return name;
  return `${name} · ${formatZuluAndLocal(time, wording.timeZone, now)}`;
}

/** Where a reason was read: the report, the period in it, and the group. */
export const citing = (
  read: Parameters<typeof originOf>[0],
  { wording, now }: AirportRequest,
  span?: Span
) => ({
  source: read.report.kind,
  origin: originOf(read, wording, now),
  evidence: { kind: 'report' as const, report: read.report, span },
});
