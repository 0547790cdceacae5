import { coverageOf, sourceStates, type SourceState } from '../sources';
import type { Tfr } from '../tfrs';
import { formatZulu, fromIso, MINUTE, type Instant } from '../time';
import {
  decodeSnapshot,
  failedSources,
  firstOfEach,
  judge,
  problemReason,
  warningOf,
  waypointReasons,
  weighReasons,
  type AirportBriefing,
  type AirportVerdict,
  type BriefingRequest,
  type Reason,
  type Verdict,
} from '../verdict';
import { listAirspace, type ListedAirspace } from './airspace';
import type { Crossing } from './crossings';
import { planFlight } from './flight';
import type { NavLog } from './navLog';
import { compareAltitudes, type AltitudeComparison } from './optimizer';
import type { TerrainProfile } from './profile';
import { ROUTE_RULES } from './rules';
import { routeReason } from './rules/reason';
import type { RouteSnapshot } from './snapshot';

/** The departure or the destination, judged for the time that the flight is there. */
export interface RouteEnd {
  briefing: AirportBriefing;
  at: Instant;
  verdict: AirportVerdict;
}

export interface RouteBriefing {
  verdict: Verdict;
  /** The route's own. Each end has its airport's. */
  sources: SourceState[];
  departure: RouteEnd;
  destination: RouteEnd;
  navLog: NavLog;
  profile: TerrainProfile;
  /** Those near the route, and the general notices. */
  tfrs: Tfr[];
  crossings: Crossing[];
  airspace: ListedAirspace[];
  altitudes: AltitudeComparison;
}

const LATE = 15 * MINUTE;

/** Puts the airport's code before each reason, except a failed source, which is the same at all. */
const atAirport = ({ airport }: AirportBriefing, reasons: Reason[]): Reason[] =>
  reasons.map((reason) =>
    reason.topic === 'source' || reason.namesPlace
      ? reason
      : { ...reason, text: `${airport.id}: ${reason.text}` }
  );

/** The whole route briefing. A departure time that has passed is taken as now. */
export function briefRoute(snapshot: RouteSnapshot, request: BriefingRequest): RouteBriefing {
  const { route, airports } = snapshot;
  const { now, offline } = request;
  const flight = planFlight(snapshot, request);
  const { legs, profile, tfrs, crossings } = flight.course;
  const navLog = flight.log;
  const plannedAt = fromIso(route.departAt);
  const departAt = navLog.legs[0]!.startAt;

  const briefings = new Map(airports.map((one) => [one.airport.id, decodeSnapshot(one)]));
  const judgeEnd = (id: string, at: Instant): RouteEnd => {
    const briefing = briefings.get(id)!;
    return { briefing, at, verdict: judge(briefing, { ...request, at }) };
  };
  const lastLeg = navLog.legs[legs.length - 1]!;
  const departure = judgeEnd(legs[0]!.from.id, departAt);
  const destination = judgeEnd(lastLeg.to.id, lastLeg.endAt);
  const overflown = navLog.legs.slice(0, -1).flatMap(({ to, endAt }) => {
    const briefing = to.kind === 'airport' && briefings.get(to.id);
    return briefing
      ? atAirport(briefing, waypointReasons(briefing, { ...request, at: endAt }))
      : [];
  });

  const sources = sourceStates(snapshot);
  const failures = failedSources(sources, now);
  const late = `The departure time of ${formatZulu(plannedAt, now)} has passed, so this is for leaving now.`;
  const weighed = weighReasons(
    firstOfEach(
      [
        ...ROUTE_RULES.flatMap((rule) => rule(flight)),
        ...[departure, destination].flatMap(({ briefing, verdict }) =>
          atAirport(briefing, verdict.reasons)
        ),
        ...failures.map(problemReason).map((reason) => ({ ...reason, key: `route:${reason.key}` })),
        ...overflown,
        ...(departAt - plannedAt > LATE ? [routeReason('late', 'NOTE', late)] : []),
      ],
      ({ level, text, origin }) => `${level} ${text} ${origin}`
    ),
    'Within your minimums at both ends, and clear of terrain and of the TFRs listed.'
  );
  const warnings = [
    ...departure.verdict.warnings,
    ...destination.verdict.warnings,
    ...(offline ? [] : failures.map(warningOf)),
  ];

  return {
    verdict: {
      ...weighed,
      warnings: firstOfEach(warnings, ({ about }) => about),
      coverage: coverageOf([
        ...departure.briefing.sources,
        ...destination.briefing.sources,
        ...sources,
      ]),
    },
    sources,
    departure,
    destination,
    navLog,
    profile,
    tfrs,
    crossings,
    airspace: listAirspace(flight),
    altitudes: compareAltitudes(flight),
  };
}
