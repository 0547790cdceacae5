import { advisoriesIn, type Advisories } from '../../advisories';
import {
  encounterReasons,
  encountersAt,
  encountersOn,
  gravityOf,
  isCloudy,
  mergeSigns,
  requestAt,
  type Encounter,
  type Reason,
  type Way,
} from '../../verdict';
import type { Course, RouteFlight } from '../flight';
import { groundUnder } from '../profile';
import { stationsOnTheWay } from '../stations';
import { visitsAhead } from '../visits';

const decoded = new WeakMap<Course, Advisories>();
const judged = new WeakMap<RouteFlight, Encounter[]>();

function wayOf(flight: RouteFlight): Way {
  const { course, request, wording, altitudeFt } = flight;
  return {
    isRoute: true,
    legs: course.legs,
    over(stretch) {
      const passage = flight.over(stretch);
      if (!passage) return undefined;
      // With no terrain data, only the climb and the descent are known to be near the ground.
      const known = groundUnder(course.profile, passage)?.highestFt;
      return {
        ...passage,
        groundFt: known ?? (passage.lowestFt < altitudeFt ? passage.lowestFt : 0),
      };
    },
    mayBeInCloud: () =>
      stationsOnTheWay(flight).some(({ samples, elevationFt = 0 }) =>
        samples.some(({ conditions }) => isCloudy(conditions, altitudeFt - elevationFt))
      ),
    minimums: request.minimums,
    wording,
    now: request.now,
  };
}

/** The advisories and pilot reports on a route, by place, time of passing and height. */
export function routeEncounters(flight: RouteFlight): Encounter[] {
  const { course, snapshot } = flight;
  if (!decoded.has(course)) decoded.set(course, advisoriesIn(snapshot));
  if (!judged.has(flight)) judged.set(flight, encountersOn(decoded.get(course)!, wayOf(flight)));
  return judged.get(flight)!;
}

/** Leaves out what an airport that the flight lands at already tells as gravely. */
export function advisoryReasons(flight: RouteFlight): Reason[] {
  const found = routeEncounters(flight);
  const told = (found.length > 0 ? visitsAhead(flight) : []).flatMap(({ briefing, at }) =>
    encountersAt(requestAt(briefing, { ...flight.request, at }))
  );
  const fresh = found.filter(
    (one) =>
      !told.some(
        (other) => other.report.raw === one.report.raw && gravityOf(other) <= gravityOf(one)
      )
  );
  return mergeSigns(encounterReasons(fresh)).map((reason) => ({
    ...reason,
    key: `route:${reason.key}`,
  }));
}
