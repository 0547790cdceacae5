import { wrapDegrees } from '../geo';
import { HOUR, MINUTE, type Instant } from '../time';
import { legAt } from './course';
import type { RouteLeg } from './legs';
import type { Stop } from './route';
import { solveTriangle, type WindTriangle } from './triangle';
import { blendWinds, windAt, type ForecastWind, type WindForecast } from './winds';

interface Flight {
  departAt: Instant;
  altitudeFt: number;
  tasKt: number;
  fuelBurnGph: number;
  stops?: Stop[];
  /** Of each take-off and landing that the pilot has given, in turn. */
  times?: Instant[];
  now?: Instant;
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
  /** In still air when there is a `problem`. */
  used: TimeAndFuel;
  /** By the legs before this one. */
  usedBefore: TimeAndFuel;
  /** Whole minutes, rounded so that the legs add up to the total. */
  startAt: Instant;
  endAt: Instant;
  /** The flight lands at the end of this leg, and goes on. */
  stop?: Stop;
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
    parts
      .flatMap((part) => part.published)
      .map((wind) => [`${wind.site} ${wind.levelFt} ${wind.fromDeg} ${wind.kt}`, wind])
  );
  return {
    ...blendWinds(parts.map((part) => [part, 1 / parts.length])),
    published: [...published.values()],
  };
}

export const addUp = (...parts: TimeAndFuel[]): TimeAndFuel => ({
  hours: parts.reduce((sum, { hours }) => sum + hours, 0),
  fuelGal: parts.reduce((sum, { fuelGal }) => sum + fuelGal, 0),
});

export const wholeMinutes = ({ hours }: TimeAndFuel): number => Math.round(hours * 60);

/** A take-off that the pilot has not given is still to come, so it is never before now. */
function takeOffAt({ departAt, times = [], now = departAt }: Flight, flown: NavLeg[]): Instant {
  const given = 2 * flown.filter(({ stop }) => stop).length;
  const before = flown[flown.length - 1];
  const planned = before?.stop
    ? (times[given - 1] ?? Math.max(before.endAt, now)) + before.stop.groundMinutes * MINUTE
    : departAt;
  return Math.floor((times[given] ?? Math.max(planned, now)) / MINUTE) * MINUTE;
}

/** The leg that follows those `flown`. */
export function flyLeg(
  leg: RouteLeg,
  winds: WindForecast,
  flight: Flight,
  flown: NavLeg[]
): NavLeg {
  const before = flown[flown.length - 1];
  const startAt = before && !before.stop ? before.endAt : takeOffAt(flight, flown);
  const wind = legWind(leg, winds, flight, startAt);
  const triangle = wind && solveTriangle(leg.trueCourseDeg, flight.tasKt, wind);
  const hours = leg.distanceNm / (triangle?.groundSpeedKt ?? flight.tasKt);
  const used = { hours, fuelGal: hours * flight.fuelBurnGph };
  const usedBefore = before ? addUp(before.usedBefore, before.used) : addUp();
  const minutes = wholeMinutes(addUp(usedBefore, used)) - wholeMinutes(usedBefore);
  const timed = { ...leg, wind, used, usedBefore, startAt, endAt: startAt + minutes * MINUTE };
  if (!triangle) return { ...timed, problem: wind ? 'wind-too-strong' : 'no-wind' };
  const magneticHeadingDeg = wrapDegrees(triangle.trueHeadingDeg - leg.variationDeg);
  return { ...timed, flown: { ...triangle, magneticHeadingDeg, ...used } };
}

/** Cruise from end to end: no taxi, climb or reserve. */
export function flyRoute(routeLegs: RouteLeg[], winds: WindForecast, flight: Flight): NavLog {
  const legs: NavLeg[] = [];
  for (const leg of routeLegs) {
    const stop = flight.stops?.find(({ index }) => index === legs.length + 1);
    legs.push({ ...flyLeg(leg, winds, flight, legs), stop });
  }
  return {
    legs,
    distanceNm: legs.reduce((sum, leg) => sum + leg.distanceNm, 0),
    total: legs.every((leg) => leg.flown) ? addUp(...legs.map(({ used }) => used)) : undefined,
  };
}

/** The legs from each take-off to its landing. */
export function hopsOf({ legs }: NavLog): NavLeg[][] {
  const hops: NavLeg[][] = [[]];
  for (const leg of legs) {
    hops[hops.length - 1]!.push(leg);
    if (leg.stop) hops.push([]);
  }
  return hops;
}

/** The hours in the air before the flight is so many miles from its departure. */
export function hoursTo({ legs }: NavLog, nm: number): number {
  const { leg, share } = legAt(legs, nm);
  return leg.usedBefore.hours + share * leg.used.hours;
}

/** When the flight is so many miles from its departure. At a stop, when it lands. */
export function timeAt({ legs }: NavLog, nm: number): Instant {
  const { leg, share } = legAt(legs, nm);
  return Math.round(leg.startAt + share * (leg.endAt - leg.startAt));
}
