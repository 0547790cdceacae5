import { briefRoute, type RouteBriefing, type RouteSnapshot } from '../planning';
import { withKnownFailures, type AirportSnapshot } from '../sources';
import type { Wording } from '../units';
import {
  decodeSnapshot,
  judge,
  type AirportBriefing,
  type AirportVerdict,
  type BriefingRequest,
  type Verdict,
} from '../verdict';

interface Result<Kind, Snapshot, Briefing, Answer extends Verdict> {
  kind: Kind;
  request: BriefingRequest;
  snapshot: Snapshot;
  /** The snapshot, decoded. */
  briefing: Briefing;
  verdict: Answer;
  /** With the time zone of the airport. A route has none. */
  wording: Wording;
}

export type AirportResult = Result<'AIRPORT', AirportSnapshot, AirportBriefing, AirportVerdict>;
export type RouteResult = Result<'ROUTE', RouteSnapshot, RouteBriefing, Verdict>;
export type BriefingResult = AirportResult | RouteResult;
export type Snapshot = BriefingResult['snapshot'];
type ResultOf<Given extends Snapshot> = Given extends RouteSnapshot ? RouteResult : AirportResult;

/** The one result that every screen, export and alert presents. */
export function brief<Given extends Snapshot>(
  snapshot: Given,
  request: BriefingRequest
): ResultOf<Given>;
export function brief(given: Snapshot, request: BriefingRequest): BriefingResult {
  const { units } = request;
  const snapshot = withKnownFailures(given, request.failures);
  if ('route' in snapshot) {
    const briefing = briefRoute(snapshot, request);
    return {
      kind: 'ROUTE',
      request,
      snapshot,
      briefing,
      verdict: briefing.verdict,
      wording: { units },
    };
  }
  const briefing = decodeSnapshot(snapshot);
  const wording = { units, timeZone: briefing.airport.timeZone };
  return {
    kind: 'AIRPORT',
    request,
    snapshot,
    briefing,
    verdict: judge(briefing, request),
    wording,
  };
}
