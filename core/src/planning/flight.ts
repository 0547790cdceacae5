import { readAirspace } from '../airspace';
import type { Stretch } from '../geo';
import { tfrFromRecord, type Tfr } from '../tfrs';
import { fromIso, type Instant, type TimeSpan } from '../time';
import type { Wording } from '../units';
import type { BriefingRequest } from '../verdict';
import { crossAirspace, findCrossings, type CrossedAirspace, type Crossing } from './crossings';
import { measureLegs, type RouteLeg } from './legs';
import { flyRoute, timeAt, type NavLog } from './navLog';
import { readProfile, type TerrainProfile } from './profile';
import type { RouteSnapshot } from './snapshot';
import { readWinds, type WindForecast } from './winds';

/** The rate of climb until the pilot gives one, and of every descent. */
export const DEFAULT_CLIMB_FPM = 500;

/** What follows from a snapshot alone. It stays the same object while the clock and altitude change. */
export interface Course {
  legs: RouteLeg[];
  winds: WindForecast;
  profile: TerrainProfile;
  /** Those near the route, and the general notices. */
  tfrs: Tfr[];
  crossings: Crossing[];
  airspace: CrossedAirspace[];
}

/** The flight over a stretch of its route. */
export interface Passage extends Stretch, TimeSpan {
  /** Above sea level: the lowest that the climb or descent is there, and the cruise. */
  lowestFt: number;
  highestFt: number;
}

/** What every rule for a route is given. */
export interface RouteFlight {
  snapshot: RouteSnapshot;
  request: BriefingRequest;
  wording: Wording;
  course: Course;
  altitudeFt: number;
  log: NavLog;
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
  const legs = measureLegs(snapshot.points, winds, fromIso(snapshot.takenAt));
  const profile = readProfile(legs, snapshot.terrain.data);
  const tfrs = snapshot.tfr.data.map(tfrFromRecord);
  const areas = readAirspace(snapshot.airspace, fromIso(snapshot.takenAt));
  const airspace = crossAirspace(areas, legs, profile);
  return { winds, legs, profile, airspace, tfrs, crossings: findCrossings(tfrs, legs, profile) };
}

/** Keyed on a part of the snapshot that a change of altitude leaves alone. */
const courses = new WeakMap<RouteSnapshot['airports'], Course>();

export function courseOf(snapshot: RouteSnapshot): Course {
  const course = courses.get(snapshot.airports) ?? measure(snapshot);
  courses.set(snapshot.airports, course);
  return course;
}

/** A departure time that has passed is taken as now. */
export function planFlight(
  snapshot: RouteSnapshot,
  request: BriefingRequest,
  altitudeFt = snapshot.route.altitudeFt
): RouteFlight {
  const { route, aircraft, airports } = snapshot;
  const course = courseOf(snapshot);
  const departAt: Instant = Math.max(fromIso(route.departAt), request.now);
  const log = flyRoute(course.legs, course.winds, {
    departAt,
    altitudeFt,
    tasKt: route.tasKt,
    fuelBurnGph: aircraft.fuelBurnGph,
  });
  const ahead = { fromNm: 0, toNm: log.distanceNm };
  const elevationOf = (id: string) =>
    airports.find(({ airport }) => airport.id === id)?.airport.elevationFt ?? 0;
  const fields = [
    { atNm: 0, ft: elevationOf(course.legs[0]!.from.id) },
    { atNm: log.distanceNm, ft: elevationOf(course.legs[course.legs.length - 1]!.to.id) },
  ];
  const ftPerNm = (DEFAULT_CLIMB_FPM * 60) / route.tasKt;

  const over: RouteFlight['over'] = (where) => {
    const stretch = typeof where === 'number' ? { fromNm: where, toNm: where } : where;
    if (stretch.toNm < ahead.fromNm) return undefined;
    const [fromNm, toNm] = [Math.max(stretch.fromNm, ahead.fromNm), stretch.toNm];
    const slopes = fields.map(
      ({ atNm, ft }) => ft + ftPerNm * Math.max(0, fromNm - atNm, atNm - toNm)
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
  return { snapshot, request, wording, course, altitudeFt, log, ahead, over };
}
