import { routeTitle, type Route, type RouteBriefing } from '../planning';
import { formatZulu, fromIso, type Instant } from '../time';
import { BRIEFING_SOURCES, type BriefingSource, type Reason, type Verdict } from '../verdict';

/** What one check found at one station, for the home airport or for one saved route. */
export interface Finding {
  watch: string;
  station: string;
  routeId?: string;
  /** "KDEN", or "KDEN – KCOS, departing 14:00Z". */
  subject: string;
  /** That of the briefing which a tap opens. */
  verdict: Pick<Verdict, 'goNoGo' | 'incomplete' | 'warnings'>;
  breaches: Reason[];
  /** The sources that failed or left a gap, and so cannot show that a breach is over. */
  doubted: BriefingSource[];
}

export const homeWatch = (airportId: string): string => `home ${airportId}`;

/** A route moved to another time is another flight. */
export const routeWatch = ({ id, departAt }: Route): string => `route ${id} ${departAt}`;

function sift(reasons: Reason[]): Pick<Finding, 'breaches' | 'doubted'> {
  const gaps = reasons.filter(({ level }) => level === 'INCOMPLETE');
  return {
    breaches: reasons.filter(({ level }) => level === 'NO_GO'),
    doubted: BRIEFING_SOURCES.filter((name) => gaps.some(({ source = name }) => source === name)),
  };
}

export const homeFinding = (station: string, verdict: Verdict): Finding => ({
  watch: homeWatch(station),
  station,
  subject: station,
  verdict,
  ...sift(verdict.reasons),
});

/** Each end at its own time. A TFR along the way counts against the departure. */
export function routeFindings(route: Route, briefed: RouteBriefing, now: Instant): Finding[] {
  const { verdict, departure, destination } = briefed;
  const subject = `${routeTitle(route)}, departing ${formatZulu(fromIso(route.departAt), now)}`;
  const enRoute = verdict.reasons
    .filter(({ key }) => key.startsWith('route:tfr:') || key === 'route:source:tfr')
    .map((reason): Reason => ({ ...reason, source: 'tfr' }));
  const stations = new Set([departure, destination].map(({ briefing }) => briefing.airport.id));

  return [...stations].map((station, index) => {
    const atStation = [departure, destination]
      .filter(({ briefing }) => briefing.airport.id === station)
      .flatMap((end) => end.verdict.reasons)
      .map((reason) => ({ ...reason, text: `${station}: ${reason.text}` }));
    const reasons = index === 0 ? [...atStation, ...enRoute] : atStation;
    const watch = routeWatch(route);
    return { watch, station, routeId: route.id, subject, verdict, ...sift(reasons) };
  });
}
