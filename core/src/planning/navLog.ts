import { wrapDegrees } from '../geo';
import { HOUR, type Instant } from '../time';
import { legAt } from './course';
import type { RouteLeg } from './legs';
import { solveTriangle, type WindTriangle } from './triangle';
import { blendWinds, windAt, type ForecastWind, type WindForecast } from './winds';

export interface Flight {
  departAt: Instant;
  altitudeFt: number;
  tasKt: number;
  fuelBurnGph: number;
}

export interface TimeAndFuel {
  hours: number;
  fuelGal: number;
}

type LegProblem = 'no-wind' | 'wind-too-strong';

export interface NavLeg extends RouteLeg {
  wind?: ForecastWind;
  /** Absent when there is a `problem`. */
  flown?: WindTriangle & TimeAndFuel & { magneticHeadingDeg: number };
  problem?: LegProblem;
  /** For choosing forecasts and restrictions. A leg with a problem is timed as in still air. */
  startAt: Instant;
  endAt: Instant;
}

export interface NavLog {
  legs: NavLeg[];
  distanceNm: number;
  /** Absent unless every leg can be worked out. */
  total?: TimeAndFuel;
}

/** The mean of the winds along a leg, each for the time that it is reached. */
function legWind(leg: RouteLeg, winds: WindForecast, flight: Flight, startAt: Instant) {
  const parts: ForecastWind[] = [];
  let at = startAt;
  for (const site of leg.windSites) {
    const wind = site ? windAt(winds, site, flight.altitudeFt, at) : undefined;
    if (!wind) return undefined;
    parts.push(wind);
    const speedKt = solveTriangle(leg.trueCourseDeg, flight.tasKt, wind)?.groundSpeedKt;
    at += (leg.distanceNm / leg.windSites.length / (speedKt ?? flight.tasKt)) * HOUR;
  }
  const published = new Map(
    parts.flatMap((part) => part.published).map((wind) => [JSON.stringify(wind), wind])
  );
  return {
    ...blendWinds(parts.map((part) => [part, 1 / parts.length])),
    published: [...published.values()],
  };
}

function flyLeg(leg: RouteLeg, winds: WindForecast, flight: Flight, startAt: Instant): NavLeg {
  const wind = legWind(leg, winds, flight, startAt);
  const triangle = wind && solveTriangle(leg.trueCourseDeg, flight.tasKt, wind);
  const hours = leg.distanceNm / (triangle?.groundSpeedKt ?? flight.tasKt);
  const timed = { ...leg, wind, startAt, endAt: Math.round(startAt + hours * HOUR) };
  if (!triangle) return { ...timed, problem: wind ? 'wind-too-strong' : 'no-wind' };
  const magneticHeadingDeg = wrapDegrees(triangle.trueHeadingDeg - leg.variationDeg);
  const fuelGal = hours * flight.fuelBurnGph;
  return { ...timed, flown: { ...triangle, magneticHeadingDeg, hours, fuelGal } };
}

/** Cruise from end to end: no taxi, climb or reserve. */
export function flyRoute(routeLegs: RouteLeg[], winds: WindForecast, flight: Flight): NavLog {
  const legs: NavLeg[] = [];
  for (const leg of routeLegs) {
    legs.push(flyLeg(leg, winds, flight, legs[legs.length - 1]?.endAt ?? flight.departAt));
  }
  const hours = legs.reduce((sum, leg) => sum + (leg.flown?.hours ?? 0), 0);
  return {
    legs,
    distanceNm: legs.reduce((sum, leg) => sum + leg.distanceNm, 0),
    total: legs.every((leg) => leg.flown)
      ? { hours, fuelGal: hours * flight.fuelBurnGph }
      : undefined,
  };
}

/** When the flight is so many miles from its departure. */
export function timeAt({ legs }: NavLog, nm: number): Instant {
  const { leg, share } = legAt(legs, nm);
  return Math.round(leg.startAt + share * (leg.endAt - leg.startAt));
}
