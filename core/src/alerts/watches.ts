import type { SourceName } from '../api';
import type { AirportResult, RouteResult } from '../briefing';
import { routeTitle, type Route } from '../planning';
import { sourcesFor } from '../sources';
import { formatZulu, fromIso } from '../time';
import { minimumsTitle, type Reason, type Verdict } from '../verdict';

/** What one check found at one station, for the home airport or for one saved route. */
export interface StationCheck {
  watch: string;
  station: string;
  routeId?: string;
  /** "KDEN", or "KDEN – KCOS, departing 14:00Z". */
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
  subject: airport.id,
  judgedBy: minimumsTitle(request),
  verdict,
  ...breachesIn(verdict.reasons),
});

/** Each end and stop at its own time. What is met on the way counts against the departure. */
export function routeChecks({
  snapshot: { route },
  briefing,
  request,
}: RouteResult): StationCheck[] {
  const { verdict, visits } = briefing;
  const subject = `${routeTitle(route)}, departing ${formatZulu(fromIso(route.departAt), request.now)}`;
  // The terrain stays where it was.
  const enRoute = verdict.reasons.filter(
    ({ place, source }) =>
      source !== 'terrain' && !visits.some((visit) => visit.briefing.airport.id === place)
  );
  const ends = visits.filter(({ role }) => role !== 'alternate');
  const atEnds = ends.flatMap((end) => end.verdict.reasons);
  const stations = new Set(ends.map((end) => end.briefing.airport.id));

  return [...stations].map((station, index) => {
    const atStation = atEnds
      .filter(({ place }) => place === station)
      .map((reason) => ({ ...reason, text: `${station}: ${reason.text}` }));
    const reasons = index === 0 ? [...atStation, ...enRoute] : atStation;
    const watch = routeWatch(route);
    return {
      watch,
      station,
      routeId: route.id,
      subject,
      judgedBy: minimumsTitle(request),
      verdict,
      ...breachesIn(reasons),
    };
  });
}
