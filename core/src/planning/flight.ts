import { advisoriesIn, type Advisories } from '../advisories';
import { readAirspace } from '../airspace';
import type { Stretch } from '../geo';
import { tfrFromRecord, type Tfr } from '../tfrs';
import { fromIso, HOUR, MINUTE, type Instant, type TimeSpan } from '../time';
import type { Wording } from '../units';
import { stepsOf, type BriefingRequest, type Way } from '../verdict';
import { crossAirspace, findCrossings, type CrossedAirspace, type Crossing } from './crossings';
import { measureLegs, type RouteLeg } from './legs';
import { distanceAt, flyLeg, flyRoute, hoursTo, timeAt, type NavLeg, type NavLog } from './navLog';
import { readProfile, type TerrainProfile } from './profile';
import { stopsOf } from './route';
import type { RouteSnapshot } from './snapshot';
import { stationPasses, type StationPass } from './stations';
import { readWinds, type WindForecast } from './winds';

/** Until the pilot gives a rate. The descent is taken to be as steep as the climb. */
export const DEFAULT_CLIMB_FPM = 500;
/** A flight may be this far behind its plan, so a place is behind it only that long after. */
export const LATE = 15 * MINUTE;
/** So long after it was due, a flight is no longer under way. */
const OVER_AFTER = HOUR;

/** What follows from a snapshot alone. Every altitude that is tried shares it. */
export interface Course {
  legs: RouteLeg[];
  toAlternate?: RouteLeg;
  winds: WindForecast;
  profile: TerrainProfile;
  /** Those near the route, and the general notices. */
  tfrs: Tfr[];
  crossings: Crossing[];
  airspace: CrossedAirspace[];
  advisories: Advisories;
  steps: Way['steps'];
  stations: StationPass[];
}

/** The flight over a stretch of its route. */
export interface Passage extends Stretch, TimeSpan {
  /** Above sea level: the lowest that the climb or descent is there, and the cruise. */
  lowestFt: number;
  highestFt: number;
}

/** A route, flown at one altitude from one time. */
export interface RouteFlight {
  snapshot: RouteSnapshot;
  request: BriefingRequest;
  wording: Wording;
  course: Course;
  altitudeFt: number;
  log: NavLog;
  toAlternate?: NavLeg;
  /** It has left, and keeps its planned times. */
  underWay: boolean;
  climbFpm: number;
  /** The whole route, or what is left of a flight under way. */
  ahead: Stretch;
  /** For a stretch, or one distance from the departure. Undefined when it is all behind. */
  over: (where: Stretch | number) => Passage | undefined;
}

/** Whether the flight may be between two heights above sea level. The limits themselves count. */
export const meetsHeights = (
  { lowestFt, highestFt }: Passage,
  { floorFt, ceilingFt }: { floorFt: number; ceilingFt: number }
): boolean => floorFt <= highestFt && lowestFt <= ceilingFt;

function measure(snapshot: RouteSnapshot): Course {
  const winds = readWinds(snapshot.winds.data);
  const { points, alternate } = snapshot;
  const on = fromIso(snapshot.takenAt);
  const legs = measureLegs(points, winds, on);
  const [toAlternate] = alternate ? measureLegs([...points.slice(-1), alternate], winds, on) : [];
  const profile = readProfile(legs, snapshot.terrain.data);
  const tfrs = [...snapshot.tfr.data, ...(snapshot.stadium?.data ?? [])].map(tfrFromRecord);
  const areas = readAirspace(snapshot.airspace, fromIso(snapshot.takenAt));
  const airspace = crossAirspace(areas, legs, profile);
  return {
    winds,
    legs,
    toAlternate,
    profile,
    airspace,
    tfrs,
    crossings: findCrossings(
      tfrs,
      legs,
      profile,
      snapshot.airports.map(({ airport }) => airport)
    ),
    advisories: advisoriesIn(snapshot),
    steps: stepsOf(legs),
    stations: stationPasses(snapshot, legs),
  };
}

export const elevationOf = ({ airports }: RouteSnapshot, { id }: { id: string }): number =>
  airports.find(({ airport }) => airport.id === id)?.airport.elevationFt ?? 0;

/** A departure time that has passed is taken as now, unless the request says that the flight has left. */
export function planFlight(
  snapshot: RouteSnapshot,
  request: BriefingRequest,
  altitudeFt = snapshot.route.altitudeFt,
  course = measure(snapshot)
): RouteFlight {
  const { route, aircraft } = snapshot;
  const { now } = request;
  const { fuelBurnGph, climbFpm = DEFAULT_CLIMB_FPM } = aircraft;
  const plannedAt = fromIso(route.departAt);
  const stops = stopsOf(snapshot);
  const cruise = { departAt: plannedAt, altitudeFt, tasKt: route.tasKt, fuelBurnGph, stops };
  const leavingAt = (departAt: Instant) =>
    flyRoute(course.legs, course.winds, { ...cruise, departAt });
  const kept = request.underWay && plannedAt < now ? leavingAt(plannedAt) : undefined;
  const underWay = !!kept && now < timeAt(kept, kept.distanceNm) + OVER_AFTER;
  const log = underWay ? kept : leavingAt(Math.max(plannedAt, now));
  const lastLeg = log.legs[log.legs.length - 1]!;
  const toAlternate =
    course.toAlternate && flyLeg(course.toAlternate, course.winds, cruise, lastLeg);
  const ahead = { fromNm: underWay ? distanceAt(log, now - LATE) : 0, toNm: log.distanceNm };

  const landed = log.legs.filter((leg) => leg.stop || leg === lastLeg);
  const fields = [
    { hours: 0, ft: elevationOf(snapshot, log.legs[0]!.from) },
    ...landed.map(({ to, usedBefore, used }) => ({
      hours: usedBefore.hours + used.hours,
      ft: elevationOf(snapshot, to),
    })),
  ];

  const over: RouteFlight['over'] = (where) => {
    const stretch = typeof where === 'number' ? { fromNm: where, toNm: where } : where;
    if (stretch.toNm < ahead.fromNm) return undefined;
    const [fromNm, toNm] = [Math.max(stretch.fromNm, ahead.fromNm), stretch.toNm];
    const [start, end] = [hoursTo(log, fromNm), hoursTo(log, toNm)];
    const slopes = fields.map(
      ({ hours, ft }) => ft + climbFpm * 60 * Math.max(0, start - hours, hours - end)
    );
    return {
      fromNm,
      toNm,
      from: timeAt(log, fromNm),
      to: timeAt(log, toNm),
      lowestFt: Math.min(altitudeFt, ...slopes),
      highestFt: altitudeFt,
    };
  };
  const wording = { units: request.units };
  return {
    snapshot,
    request,
    wording,
    course,
    altitudeFt,
    log,
    toAlternate,
    underWay,
    climbFpm,
    ahead,
    over,
  };
}
