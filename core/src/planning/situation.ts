import { encountersOn, isCloudy, type Encounter, type Way } from '../verdict';
import { clockAt, type RouteFlight } from './flight';
import { groundUnder } from './profile';
import { stationsOnTheWay, type StationOnTheWay } from './stations';
import { judgeVisits, type RouteEnd } from './visits';

/** A flight with all that it meets. Every rule for a route is given this. */
export interface RouteSituation extends RouteFlight {
  visits: RouteEnd[];
  /** Those on the route itself that are still ahead. Each tells its own reasons in full. */
  visitsAhead: RouteEnd[];
  stations: StationOnTheWay[];
  /** The advisories and pilot reports, by place, time of passing and height. */
  encounters: Encounter[];
}

function wayOf(flight: RouteFlight, stations: StationOnTheWay[]): Way {
  const { course, request, wording, altitudeFt } = flight;
  return {
    isRoute: true,
    legs: course.legs,
    steps: course.steps,
    over(stretch) {
      const passage = flight.over(stretch);
      if (!passage) return undefined;
      // With no terrain data, only the climb and the descent are known to be near the ground.
      const guessFt = passage.lowestFt < altitudeFt ? passage.lowestFt : 0;
      return { ...passage, groundFt: groundUnder(course.profile, passage)?.highestFt ?? guessFt };
    },
    mayBeInCloud: () =>
      stations.some(({ samples, elevationFt = 0 }) =>
        samples.some((sample) => isCloudy(sample, altitudeFt - elevationFt))
      ),
    minimums: request.minimums,
    wording,
    now: request.now,
    clockAt: (nm) => clockAt(flight, nm),
  };
}

export function routeSituation(flight: RouteFlight): RouteSituation {
  const visits = judgeVisits(flight);
  const onRoute = visits.filter(({ role }) => role !== 'alternate');
  const visitsAhead = onRoute.filter(({ behind }) => !behind);
  const stations = stationsOnTheWay(flight, onRoute);
  const encounters = encountersOn(flight.course.advisories, wayOf(flight, stations));
  return { ...flight, visits, visitsAhead, stations, encounters };
}
