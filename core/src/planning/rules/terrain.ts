import { formatDistance, formatNumber } from '../../units';
import { firstOfEach, type Reason } from '../../verdict';
import type { RouteFlight } from '../flight';
import { hopsOf } from '../navLog';
import { CLEARANCE_FT, CORRIDOR_NM, profileFrom } from '../profile';
import { routeReason } from './reason';

/** This near an airport, the flight is in the pattern or on an approach. */
const NEAR_FIELD_NM = 5;
/** A summit can stand this far above its cell. */
const SUMMIT_FT = 300;

const READ_FROM = {
  source: 'terrain',
  origin: `Terrain within ${CORRIDOR_NM} nm of the course`,
} as const;

const terrainAhead = ({ course, ahead }: RouteFlight) => profileFrom(course.profile, ahead.fromNm);

export function terrainGaps(flight: RouteFlight): Reason[] {
  // A source that failed has its own reason.
  if (!flight.snapshot.terrain.status.ok || terrainAhead(flight).complete) return [];
  const text = 'Part of the route has no terrain data, so clearance could not be checked there.';
  return [routeReason('terrain', 'INCOMPLETE', text, { source: 'terrain' })];
}

export function terrainReasons(flight: RouteFlight): Reason[] {
  const { altitudeFt, height } = flight;
  const { peak } = terrainAhead(flight);
  if (!peak || altitudeFt >= peak.ft + CLEARANCE_FT) return [];
  const isBelow = altitudeFt <= peak.ft;
  const clearance = isBelow ? 'does not clear' : `is less than ${height(CLEARANCE_FT)} above`;
  const text = `${height(altitudeFt)} ${clearance} terrain of ${height(peak.ft)}, ${formatDistance(peak.atNm)} from departure.`;
  return [routeReason('clearance', isBelow ? 'NO_GO' : 'CAUTION', text, READ_FROM)];
}

/** Ground that the cruise clears, but a straight climb or descent does not. */
export function slopeReasons(flight: RouteFlight): Reason[] {
  const { altitudeFt, log, climbFpm, over, height } = flight;
  const fields = [...hopsOf(log).map(([first]) => first!.startNm), log.distanceNm];
  const tooLow = terrainAhead(flight).steps.flatMap(({ ground, fromNm, toNm }) => {
    const atNm = (fromNm + toNm) / 2;
    if (!ground || fields.some((nm) => Math.abs(nm - atNm) < NEAR_FIELD_NM)) return [];
    const flownFt = over(atNm)?.lowestFt ?? altitudeFt;
    const shortFt = ground.highestFt + SUMMIT_FT - flownFt;
    if (shortFt <= 0 || flownFt === altitudeFt || ground.highestFt >= altitudeFt) return [];
    const part = over(toNm)!.lowestFt > flownFt ? 'climb' : 'descent';
    return { part, atNm, flownFt, shortFt, groundFt: ground.highestFt } as const;
  });
  tooLow.sort((a, b) => b.shortFt - a.shortFt);
  return firstOfEach(tooLow, ({ part }) => part).map(({ part, atNm, flownFt, groundFt }) => {
    const text =
      `Terrain of ${height(groundFt)}, ${formatDistance(atNm)} from departure, where a ${part} at ` +
      `${formatNumber(climbFpm)} ft a minute is at ${height(Math.round(flownFt / 100) * 100)}. ` +
      (part === 'climb' ? 'Climb before going on course.' : 'Stay high until you are past it.');
    return routeReason(`clearance:${part}`, 'CAUTION', text, READ_FROM);
  });
}

export function terrainSkips(flight: RouteFlight): string[] {
  const { altitudeFt, height } = flight;
  const leastFt = (terrainAhead(flight).peak?.ft ?? -Infinity) + CLEARANCE_FT;
  return altitudeFt < leastFt
    ? [`Below terrain plus ${height(CLEARANCE_FT)} (${height(leastFt)})`]
    : [];
}
