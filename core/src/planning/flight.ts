import { advisoriesIn } from '../advisories';
import { readAirspace } from '../airspace';
import { distanceNm, type Stretch } from '../geo';
import { tfrFromRecord } from '../tfrs';
import { fromIso, MINUTE, type TimeSpan } from '../time';
import { formatHeight, type Wording } from '../units';
import { stepsOf, type BriefingRequest } from '../verdict';
import { positionAt } from './course';
import { crossAirspace, findCrossings } from './crossings';
import { measureLegs } from './legs';
import { flyLeg, flyRoute, hoursTo, timeAt, type NavLeg, type NavLog } from './navLog';
import { readProfile } from './profile';
import { progressOf, type Progress } from './progress';
import { stopsOf } from './route';
import type { RouteSnapshot } from './snapshot';
import { stationPasses } from './stations';
import { readWinds } from './winds';

/** Until the pilot gives a rate. The descent is taken to be as steep as the climb. */
const DEFAULT_CLIMB_FPM = 500;
/** A flight may be this far behind its plan. */
export const LATE = 15 * MINUTE;
/** So that the way on from a stop does not touch what ends there. */
const PAST_STOP_NM = 0.01;

/** The flight over a stretch of its route. */
interface Passage extends Stretch, TimeSpan {
  /** Above sea level: the lowest that the climb or descent is there, and the cruise. */
  lowestFt: number;
  highestFt: number;
}

/** A route, flown at one altitude from one time. */
export interface RouteFlight {
  snapshot: RouteSnapshot;
  request: BriefingRequest;
  wording: Wording;
  /** In the pilot's unit. */
  height: (ft: number) => string;
  course: ReturnType<typeof measure>;
  altitudeFt: number;
  log: NavLog;
  toAlternate?: NavLeg;
  progress: Progress;
  climbFpm: number;
  /** The whole route, or what is left after the last landing. */
  ahead: Stretch;
  /** For a stretch, or one distance from the departure. Undefined when it is all behind. */
  over: (where: Stretch | number) => Passage | undefined;
}

/** Whether the flight may be between two heights above sea level. The limits themselves count. */
export const meetsHeights = (
  { lowestFt, highestFt }: Passage,
  { floorFt, ceilingFt }: { floorFt: number; ceilingFt: number }
): boolean => floorFt <= highestFt && lowestFt <= ceilingFt;

/** What follows from a snapshot alone. Every altitude that is tried shares it. */
function measure(snapshot: RouteSnapshot) {
  const winds = readWinds(snapshot.winds.data);
  const { points, alternate } = snapshot;
  const on = fromIso(snapshot.takenAt);
  const legs = measureLegs(points, winds, on);
  const toAlternate = alternate && measureLegs([...points.slice(-1), alternate], winds, on)[0];
  const profile = readProfile(legs, snapshot.terrain.data);
  const tfrs = [...snapshot.tfr.data, ...(snapshot.stadium?.data ?? [])].map(tfrFromRecord);
  const fields = snapshot.airports.map(({ airport }) => airport);
  return {
    winds,
    legs,
    toAlternate,
    profile,
    airspace: crossAirspace(readAirspace(snapshot.airspace, on), legs, profile),
    tfrs,
    crossings: findCrossings(tfrs, legs, profile, fields),
    advisories: advisoriesIn(snapshot),
    steps: stepsOf(legs),
    stations: stationPasses(snapshot, legs),
  };
}

export const elevationOf = ({ airports }: RouteSnapshot, { id }: { id: string }): number =>
  airports.find(({ airport }) => airport.id === id)?.airport.elevationFt ?? 0;

/** For a time so many miles along: it is local to the nearest of the flight's airports. */
export function clockAt({ snapshot, course, request: { units, now } }: RouteFlight, nm: number) {
  const place = positionAt(course.legs, nm);
  const [nearest] = snapshot.airports
    .map(({ airport }) => airport)
    .sort((a, b) => distanceNm(a, place) - distanceNm(b, place));
  return { wording: { units, timeZone: nearest?.timeZone }, now };
}

/** The flight from so many miles along. What it has yet to pass, it passes now at the earliest. */
function flightFrom(flight: Omit<RouteFlight, 'ahead' | 'over'>, startNm: number): RouteFlight {
  const { snapshot, request, log, altitudeFt, climbFpm } = flight;
  const landed = log.legs.filter((leg, index) => leg.stop || index === log.legs.length - 1);
  const fields = [
    { hours: 0, ft: elevationOf(snapshot, log.legs[0]!.from) },
    ...landed.map(({ to, usedBefore, used }) => ({
      hours: usedBefore.hours + used.hours,
      ft: elevationOf(snapshot, to),
    })),
  ];

  const over: RouteFlight['over'] = (where) => {
    const stretch = typeof where === 'number' ? { fromNm: where, toNm: where } : where;
    if (stretch.toNm < startNm) return undefined;
    const [fromNm, toNm] = [Math.max(stretch.fromNm, startNm), stretch.toNm];
    const [start, end] = [hoursTo(log, fromNm), hoursTo(log, toNm)];
    const slopes = fields.map(
      ({ hours, ft }) => ft + climbFpm * 60 * Math.max(0, start - hours, hours - end)
    );
    return {
      fromNm,
      toNm,
      from: Math.max(timeAt(log, fromNm), request.now),
      to: Math.max(timeAt(log, toNm), request.now),
      lowestFt: Math.min(altitudeFt, ...slopes),
      highestFt: altitudeFt,
    };
  };
  return { ...flight, ahead: { fromNm: startNm, toNm: log.distanceNm }, over };
}

/** What is left of a flight under way if it keeps to its plan. It ends no sooner than the next landing. */
export function restByTheClock(flight: RouteFlight): RouteFlight {
  const { log, progress, request, ahead } = flight;
  const at = request.now - LATE;
  const { legs } = log;
  const leg = legs.slice(progress.firstLeg).find(({ endAt, stop }) => at < endAt || stop);
  const { startNm, distanceNm: legNm, startAt, endAt } = leg ?? legs[legs.length - 1]!;
  const share = at >= endAt ? 1 : Math.max(0, (at - startAt) / (endAt - startAt));
  return flightFrom(flight, Math.max(ahead.fromNm, startNm + share * legNm));
}

export function planFlight(
  snapshot: RouteSnapshot,
  request: BriefingRequest,
  altitudeFt = snapshot.route.altitudeFt,
  course = measure(snapshot)
): RouteFlight {
  const { route, aircraft } = snapshot;
  const { now, units, flightTimes: times = [] } = request;
  const { fuelBurnGph, climbFpm = DEFAULT_CLIMB_FPM } = aircraft;
  const departAt = fromIso(route.departAt);
  const stops = stopsOf(snapshot);
  const cruise = { departAt, altitudeFt, tasKt: route.tasKt, fuelBurnGph, stops, times, now };
  const log = flyRoute(course.legs, course.winds, cruise);
  const toAlternate =
    course.toAlternate && flyLeg(course.toAlternate, course.winds, cruise, log.legs);
  const progress = progressOf(log, times, now);
  const { startNm } = log.legs[progress.firstLeg]!;
  const words = { wording: { units }, height: (ft: number) => formatHeight(ft, units) };
  const flight = { snapshot, request, course, altitudeFt, log, toAlternate, progress, climbFpm };
  return flightFrom({ ...flight, ...words }, startNm > 0 ? startNm + PAST_STOP_NM : 0);
}
