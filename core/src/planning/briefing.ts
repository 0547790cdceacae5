import type { SourceStatus } from '../api';
import { tfrFromRecord, type Tfr } from '../tfrs';
import { formatAge, formatZulu, fromIso, MINUTE, type Instant } from '../time';
import {
  decodeSnapshot,
  judge,
  waypointReasons,
  weighReasons,
  type AirportBriefing,
  type DataWarning,
  type JudgeOptions,
  type Reason,
  type Verdict,
} from '../verdict';
import { findCrossings, type Crossing } from './crossings';
import { measureLegs } from './legs';
import { flyRoute, type NavLog } from './navLog';
import { compareAltitudes, type AltitudeComparison } from './optimizer';
import { readProfile, type TerrainProfile } from './profile';
import {
  isUnplaced,
  fuelReasons,
  routeReason,
  terrainReasons,
  tfrReasons,
  windReasons,
} from './reasons';
import type { RouteSnapshot } from './snapshot';
import { readWinds } from './winds';

/** The departure or the destination, judged for the time that the flight is there. */
export interface RouteEnd {
  briefing: AirportBriefing;
  at: Instant;
  verdict: Verdict;
}

export interface RouteBriefing {
  verdict: Pick<Verdict, 'goNoGo' | 'incomplete' | 'summary' | 'reasons' | 'warnings'>;
  departure: RouteEnd;
  destination: RouteEnd;
  navLog: NavLog;
  profile: TerrainProfile;
  /** Those near the route, and the general notices. */
  tfrs: Tfr[];
  crossings: Crossing[];
  altitudes: AltitudeComparison;
}

const LATE = 15 * MINUTE;

const SOURCES = [
  { name: 'tfr', title: 'TFRs on the route', unchecked: 'flight restrictions along the route' },
  { name: 'winds', title: 'Winds aloft', unchecked: 'times and fuel' },
  { name: 'terrain', title: 'Terrain', unchecked: 'terrain clearance' },
] as const;

function survey(snapshot: RouteSnapshot) {
  const winds = readWinds(snapshot.winds.data);
  const legs = measureLegs(snapshot.points, winds, fromIso(snapshot.takenAt));
  const profile = readProfile(legs, snapshot.terrain.data);
  const tfrs = snapshot.tfr.data.map(tfrFromRecord);
  return { winds, legs, profile, tfrs, crossings: findCrossings(tfrs, legs, profile) };
}

/** Keyed on a part of the snapshot that a change of altitude leaves alone. */
const surveys = new WeakMap<RouteSnapshot['airports'], ReturnType<typeof survey>>();

function failureDetail({ errorMessage, fetchedAt }: SourceStatus, now: Instant): string {
  const age = fetchedAt ? ` Last read ${formatAge(fromIso(fetchedAt), now)}.` : '';
  return (errorMessage ?? 'The source did not answer.') + age;
}

function sourceGaps(snapshot: RouteSnapshot, profile: TerrainProfile, now: Instant) {
  const failed = SOURCES.filter(({ name }) => !snapshot[name].status.ok);
  const reasons = failed.map(({ name, title, unchecked }): Reason => ({
    ...routeReason(
      `source:${name}`,
      'INCOMPLETE',
      `${title} unavailable, so ${unchecked} could not be checked.`
    ),
    topic: 'source',
  }));
  if (snapshot.terrain.status.ok && !profile.complete) {
    const text = 'Part of the route has no terrain data, so clearance could not be checked there.';
    reasons.push(routeReason('terrain', 'INCOMPLETE', text));
  }
  const warnings = failed.map(({ name, title }): DataWarning => ({
    about: name,
    title: `${title} unavailable`,
    detail: failureDetail(snapshot[name].status, now),
  }));
  return { reasons, warnings };
}

/** A failed source reads the same at every airport, so only the rest are named after theirs. */
const atAirport = ({ airport }: AirportBriefing, reasons: Reason[]): Reason[] =>
  reasons.map((reason) =>
    reason.topic === 'source' || reason.text.includes(airport.id)
      ? reason
      : { ...reason, text: `${airport.id}: ${reason.text}` }
  );

const firstOfEach = <Item>(items: Item[], keyOf: (item: Item) => string): Item[] =>
  items.filter((item, index) => items.findIndex((other) => keyOf(other) === keyOf(item)) === index);

/** The whole route briefing. A departure time that has passed is taken as now. */
export function briefRoute(
  snapshot: RouteSnapshot,
  options: Omit<JudgeOptions, 'at'>
): RouteBriefing {
  const { route, aircraft, airports } = snapshot;
  const { wording } = options;
  if (!surveys.has(airports)) surveys.set(airports, survey(snapshot));
  const { winds, legs, profile, tfrs, crossings } = surveys.get(airports)!;

  const plannedAt = fromIso(route.departAt);
  const departAt = Math.max(plannedAt, wording.now);
  const flyAt = (altitudeFt: number) =>
    flyRoute(legs, winds, {
      departAt,
      altitudeFt,
      tasKt: route.tasKt,
      fuelBurnGph: aircraft.fuelBurnGph,
    });
  const navLog = flyAt(route.altitudeFt);
  const flight = { altitudeFt: route.altitudeFt, log: navLog, wording };

  const briefings = new Map(airports.map((one) => [one.airport.id, decodeSnapshot(one)]));
  const judgeEnd = (id: string, at: Instant): RouteEnd => {
    const briefing = briefings.get(id)!;
    return { briefing, at, verdict: judge(briefing, { ...options, at }) };
  };
  const lastLeg = navLog.legs[legs.length - 1]!;
  const departure = judgeEnd(legs[0]!.from.id, departAt);
  const destination = judgeEnd(lastLeg.to.id, lastLeg.endAt);
  const overflown = navLog.legs.slice(0, -1).flatMap(({ to, endAt }) => {
    const briefing = to.kind === 'airport' && briefings.get(to.id);
    return briefing
      ? atAirport(briefing, waypointReasons(briefing, { ...options, at: endAt }))
      : [];
  });

  const gaps = sourceGaps(snapshot, profile, wording.now);
  const late = `The departure time of ${formatZulu(plannedAt, wording.now)} has passed, so this is for leaving now.`;
  const weighed = weighReasons(
    firstOfEach(
      [
        ...tfrReasons(tfrs, crossings, flight),
        ...terrainReasons(profile, flight),
        ...windReasons(flight),
        ...fuelReasons(navLog, aircraft.fuelCapacityGal),
        ...[departure, destination].flatMap(({ briefing, verdict }) =>
          atAirport(briefing, verdict.reasons)
        ),
        ...gaps.reasons,
        ...overflown,
        ...(departAt - plannedAt > LATE ? [routeReason('late', 'NOTE', late)] : []),
      ],
      ({ level, text, origin }) => `${level} ${text} ${origin}`
    )
  );
  const warnings = [
    ...departure.verdict.warnings,
    ...destination.verdict.warnings,
    ...(options.offline ? [] : gaps.warnings),
  ];
  const tfrsKnown = snapshot.tfr.status.ok && !tfrs.some((tfr) => isUnplaced(tfr, navLog));

  return {
    verdict: {
      ...weighed,
      summary:
        weighed.goNoGo === 'GO'
          ? 'Within your minimums at both ends, and clear of terrain and of the TFRs listed.'
          : weighed.reasons[0]!.text,
      warnings: firstOfEach(warnings, ({ about }) => about),
    },
    departure,
    destination,
    navLog,
    profile,
    tfrs,
    crossings,
    altitudes: compareAltitudes(flyAt, { profile, crossings, tfrsKnown }, wording.units),
  };
}
