import type { SourceName } from '../api';
import type { AirportResult, RouteResult } from '../briefing';
import { reasonsAt, routeTitle, type Route } from '../planning';
import { sourcesFor } from '../sources';
import { fromIso } from '../time';
import { minimumsTitle, timeText, type Reason, type Verdict } from '../verdict';

/** What one check found at the home airport, or at one station of a saved route, or on its way. */
export interface StationCheck {
  watch: string;
  /** For the way between a route's airports, the route's title. */
  station: string;
  /** What a tap opens, unless it can open the route. */
  airportId: string;
  routeId?: string;
  /** "KDEN", or "KDEN – KCOS, departing 07:00 local (14:00Z)". */
  subject: string;
  /** That of the briefing which a tap opens. */
  verdict: Verdict;
  /** "Student solo minimums". */
  judgedBy: string;
  breaches: Reason[];
  /** The sources that failed or left a gap, and so cannot show that a breach is over. */
  uncertainSources: SourceName[];
}

export const homeWatch = (airportId: string): string => `home ${airportId}`;

/** A route moved to another time is another flight. */
export const routeWatch = ({ id, departAt }: Route): string => `route ${id} ${departAt}`;

function breachesIn(reasons: Reason[]): Pick<StationCheck, 'breaches' | 'uncertainSources'> {
  const gaps = reasons.filter(({ level, topic }) => level === 'INCOMPLETE' && topic !== 'minimums');
  const everySource = [...sourcesFor('airport'), ...sourcesFor('route')].map(({ name }) => name);
  return {
    breaches: reasons.filter(({ level }) => level === 'NO_GO'),
    uncertainSources: gaps.flatMap(({ source }) => source ?? everySource),
  };
}

export const homeCheck = ({
  briefing: { airport },
  verdict,
  request,
}: AirportResult): StationCheck => ({
  watch: homeWatch(airport.id),
  station: airport.id,
  airportId: airport.id,
  subject: airport.id,
  judgedBy: minimumsTitle(request),
  verdict,
  ...breachesIn(verdict.reasons),
});

/** Each end and stop at its own time, and the way between them as a station of its own. */
export function routeChecks({
  snapshot: { route },
  briefing,
  request,
}: RouteResult): StationCheck[] {
  const { verdict, visits, departure } = briefing;
  const { id: start, timeZone } = departure.briefing.airport;
  const clock = { wording: { units: request.units, timeZone }, now: request.now };
  const check = (station: string, airportId: string, reasons: Reason[]): StationCheck => ({
    watch: routeWatch(route),
    station,
    airportId,
    routeId: route.id,
    subject: `${routeTitle(route)}, departing ${timeText(fromIso(route.departAt), clock)}`,
    judgedBy: minimumsTitle(request),
    verdict,
    ...breachesIn(reasons),
  });

  const ends = visits.filter(({ role }) => role !== 'alternate');
  const atEnds = [...new Set(ends.map((end) => end.briefing.airport.id))].map((id) =>
    check(id, id, ends.filter((end) => end.briefing.airport.id === id).flatMap(reasonsAt))
  );
  // The terrain stays where it was. A failed source is told once, but concerns the way too.
  const onTheWay = verdict.reasons.filter(
    ({ place, source, topic }) => source !== 'terrain' && (!place || topic === 'source')
  );
  return [...atEnds, check(routeTitle(route), start, onTheWay)];
}
