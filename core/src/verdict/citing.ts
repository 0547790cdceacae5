import { periodTitle, type ForecastPeriod, type Span } from '../reports';
import { formatLocalAndZulu, HOUR, type Instant } from '../time';
import { formatDistance, withCapital, type Wording } from '../units';
import type { Sample } from './samples';
import { prevails } from './timeline';
import type { AirportRequest } from './types';

export const REPORT_NAMES = { metar: 'METAR', taf: 'TAF', guidance: 'model guidance' };

/** "TAF", or "KAPA TAF" for another station's. */
export const reportName = ({ report, neighbour }: Pick<Sample, 'report' | 'neighbour'>): string =>
  (neighbour ? `${neighbour.stationIcao} ` : '') + REPORT_NAMES[report.kind];

/** A time this close needs no date, even across midnight. */
const UNDATED_WITHIN = 12 * HOUR;

/** A time in a reason: "07:00 local (14:00Z)". */
export const timeText = (at: Instant, { wording, now }: Pick<AirportRequest, 'wording' | 'now'>) =>
  formatLocalAndZulu(at, wording.timeZone, Math.abs(at - now) < UNDATED_WITHIN ? at : now);

function periodTiming(period: ForecastPeriod, from: Instant, request: AirportRequest) {
  if (period.at !== undefined) {
    const wet = period.probability ? ` if it rains or snows (${period.probability}% chance)` : '';
    return `around ${timeText(period.at, request)}${wet}, by ${REPORT_NAMES.guidance}`;
  }
  const start = from > request.window.from ? `from ${timeText(from, request)}` : undefined;
  if (prevails(period)) return start ?? 'in the forecast';
  const during = `${start ? `${start} to` : 'until'} ${timeText(period.to, request)}`;
  return period.probability ? `(${period.probability}% chance) ${during}` : `at times ${during}`;
}

/** "now", "at KAPA in the forecast" or "at times until…": how a sentence says when and where. */
export function timingOf(sample: Sample, request: AirportRequest, from = sample.from): string {
  const { period, neighbour, conclusive } = sample;
  const place = neighbour && `at ${neighbour.stationIcao}`;
  if (period) return [place, periodTiming(period, from, request)].filter(Boolean).join(' ');
  return place ?? (conclusive ? 'now' : 'in an old report');
}

/** "METAR · 04:53 local (11:53Z)" or "TAF · From 07:00…": the report, and the period in it. */
export function originOf(
  { report, period, neighbour }: Pick<Sample, 'report' | 'period' | 'neighbour'>,
  wording: Wording,
  now: Instant
): string {
  const trend = report.kind === 'metar' && period ? ' trend' : '';
  const away = neighbour ? `, ${formatDistance(neighbour.distanceNm)} away` : '';
  const name = withCapital(reportName({ report, neighbour })) + trend + away;
  if (period) return `${name} · ${periodTitle(period, wording, now, 'local')}`;
  const time = report.kind === 'metar' ? report.observedAt : report.issuedAt;
  if (time === undefined) return name;
  return `${name} · ${formatLocalAndZulu(time, wording.timeZone, now)}`;
}

/** Where a reason was read: the report, the period in it, and the group. */
export const citing = (
  read: Parameters<typeof originOf>[0],
  { wording, now }: Pick<AirportRequest, 'wording' | 'now'>,
  span?: Span
) => ({
  source: read.report.kind,
  origin: originOf(read, wording, now),
  evidence: { kind: 'report' as const, report: read.report, span },
});
