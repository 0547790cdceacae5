import { coverageOf, sourceStates, type Coverage, type SourceState } from '../sources';
import {
  byLevel,
  failedSources,
  firstOfEach,
  problemReason,
  warningOf,
  weighReasons,
  type BriefingRequest,
  type Reason,
  type Verdict,
} from '../verdict';
import { listAirspace } from './airspace';
import { planFlight, restByTheClock } from './flight';
import { planFuel } from './fuel';
import { compareAltitudes } from './optimizer';
import { routeReasons } from './rules';
import { routeSituation, type RouteSituation } from './situation';
import type { RouteSnapshot } from './snapshot';
import { isModeled, type StationOnTheWay } from './stations';
import { reasonsAt, type RouteEnd } from './visits';

export type RouteBriefing = ReturnType<typeof briefRoute>;

/** A storm that lies on the way and next to an airport is told once. */
function subjectOf({ level, topic, text, origin, evidence }: Reason): string {
  return topic === 'hazard' && evidence?.kind === 'report' && evidence.span
    ? `${evidence.span.start} ${evidence.report.raw}`
    : `${level} ${text} ${origin}`;
}

/** Where Brief says "Now only", a route names each airport that no forecast reaches. */
function routeCoverage(visits: RouteEnd[], sources: SourceState[]): Coverage {
  const all = coverageOf([...visits.flatMap(({ briefing }) => briefing.sources), ...sources]);
  const forecasts = visits
    .filter(({ verdict }) => verdict.coverage.nowOnly)
    .map(({ briefing }) => `the forecast at ${briefing.airport.id}`);
  return { ...all, notChecked: [...new Set(forecasts), ...all.notChecked] };
}

/** With whose weather it rests on, where that is not a place's own METAR and TAF. */
function goSummary(visits: RouteEnd[], stations: StationOnTheWay[]): string {
  const judged = visits.flatMap(({ briefing, verdict: { judgedBy } }) =>
    judgedBy ? `${briefing.airport.id} is judged by ${judgedBy}.` : []
  );
  const isGuided = stations.some((one) => !one.isVisited && isModeled(one));
  return [
    'Within your minimums at each airport and on the way, and clear of terrain and of the TFRs listed.',
    ...new Set(judged),
    ...(isGuided ? ['Part of the way is judged by model guidance.'] : []),
  ].join(' ');
}

/** The app has no position, so what a flight under way should have passed still counts, and says so. */
function reasonsOnTheWay(flight: RouteSituation): Reason[] {
  if (flight.progress.state !== 'underWay') return routeReasons(flight);
  const toCome = routeReasons(routeSituation(restByTheClock(flight)));
  const passed = routeReasons(flight)
    .filter((one) => !toCome.some((other) => other.key === one.key && byLevel(other, one) <= 0))
    .map((one) => ({
      ...one,
      passed: true,
      text: `${one.text} By the clock, you have passed this.`,
    }));
  return [...toCome, ...passed];
}

/** The whole route briefing. */
export function briefRoute(snapshot: RouteSnapshot, request: BriefingRequest) {
  const flight = routeSituation(planFlight(snapshot, request));
  const { profile, tfrs, crossings } = flight.course;
  const { log: navLog, visits } = flight;
  const ahead = visits.filter(({ behind }) => !behind);

  const sources = sourceStates(snapshot);
  const atAirports = ahead.flatMap(({ verdict }) => verdict.warnings);
  // When nothing answered, the airports have already said why.
  const isCutOff =
    atAirports.some(({ about }) => about === 'backend' || about === 'offline') &&
    sources.every(({ status }) => !status?.ok);
  const failures = isCutOff ? [] : failedSources(sources, request.now);
  const ofRoute = (reason: Reason) => ({ ...reason, key: `route:${reason.key}` });
  const reasons = [
    ...reasonsOnTheWay(flight).map(ofRoute),
    ...ahead.flatMap(reasonsAt),
    ...failures.map(problemReason).map(ofRoute),
  ].sort(byLevel);
  const verdict: Verdict = {
    ...weighReasons(firstOfEach(reasons, subjectOf), goSummary(ahead, flight.stations)),
    warnings: firstOfEach([...atAirports, ...failures.map(warningOf)], ({ about }) => about),
    coverage: routeCoverage(ahead, sources),
  };

  return {
    verdict,
    /** The route's own. Each end has its airport's. */
    sources,
    departure: visits[0]!,
    destination: visits.find(({ role }) => role === 'destination')!,
    /** Those two with the stops and the alternate, in order. */
    visits,
    progress: flight.progress,
    navLog,
    fuel: planFuel(flight),
    profile,
    tfrs,
    crossings,
    airspace: listAirspace(flight),
    advisories: flight.encounters,
    stations: flight.stations,
    altitudes: compareAltitudes(flight),
  };
}
