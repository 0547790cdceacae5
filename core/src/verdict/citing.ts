import { periodTitle, type ForecastPeriod, type Span } from '../reports';
import { formatZulu, formatZuluAndLocal, type Instant } from '../time';
import { formatDistance, type Wording } from '../units';
import type { Sample } from './samples';
import { prevails } from './timeline';
import type { AirportRequest } from './types';

export const REPORT_NAMES = { metar: 'METAR', taf: 'TAF' };

function periodTiming(period: ForecastPeriod, from: Instant, { window, now }: AirportRequest) {
  const zulu = (at: Instant) => formatZulu(at, now);
  const start = from > window.from ? `from ${zulu(from)}` : undefined;
  if (prevails(period)) return start ?? 'in the forecast';
  const during = start ? `${start} to ${zulu(period.to)}` : `until ${zulu(period.to)}`;
  return period.probability ? `(${period.probability}% chance) ${during}` : `at times ${during}`;
}

/** "now", "from 14:00Z" or "at times until 16:00Z at KAPA": how a sentence says when and where. */
export function timingOf(sample: Sample, request: AirportRequest, from = sample.from): string {
  const { period, neighbour, conclusive } = sample;
  const place = neighbour && `at ${neighbour.stationIcao}`;
  if (period) return [place, periodTiming(period, from, request)].filter(Boolean).join(' ');
  return place ?? (conclusive ? 'now' : 'in an old report');
}

/** "METAR 11:53Z (04:53 local)" or "TAF, From 14:00Z…": the report, and the period in it. */
export function originOf(
  { report, period, neighbour }: Pick<Sample, 'report' | 'period' | 'neighbour'>,
  wording: Wording,
  now: Instant
): string {
  const kind = REPORT_NAMES[report.kind] + (report.kind === 'metar' && period ? ' trend' : '');
  const name = neighbour
    ? `${neighbour.stationIcao} ${kind}, ${formatDistance(neighbour.distanceNm)} away`
    : kind;
  if (period) return `${name} · ${periodTitle(period, wording, now)}`;
  const time = report.kind === 'metar' ? report.observedAt : report.issuedAt;
  if (time === undefined) return name;
  return `${name} · ${formatZuluAndLocal(time, wording.timeZone, now)}`;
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
