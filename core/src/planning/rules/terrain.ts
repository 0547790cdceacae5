import { formatDistance, formatHeight } from '../../units';
import type { Reason } from '../../verdict';
import type { RouteFlight } from '../flight';
import { CLEARANCE_FT, CORRIDOR_NM, profileFrom } from '../profile';
import { routeReason } from './reason';

const terrainAhead = ({ course, ahead }: RouteFlight) => profileFrom(course.profile, ahead.fromNm);

export function terrainGaps(flight: RouteFlight): Reason[] {
  // A source that failed has its own reason.
  if (!flight.snapshot.terrain.status.ok || terrainAhead(flight).complete) return [];
  const text = 'Part of the route has no terrain data, so clearance could not be checked there.';
  return [routeReason('terrain', 'INCOMPLETE', text, { source: 'terrain' })];
}

export function terrainReasons(flight: RouteFlight): Reason[] {
  const { altitudeFt, wording } = flight;
  const { peak } = terrainAhead(flight);
  if (!peak || altitudeFt >= peak.ft + CLEARANCE_FT) return [];
  const height = (ft: number) => formatHeight(ft, wording.units);
  const isBelow = altitudeFt <= peak.ft;
  const clearance = isBelow ? 'does not clear' : `is less than ${height(CLEARANCE_FT)} above`;
  const text = `${height(altitudeFt)} ${clearance} terrain of ${height(peak.ft)}, ${formatDistance(peak.atNm)} from departure.`;
  return [
    routeReason('clearance', isBelow ? 'NO_GO' : 'CAUTION', text, {
      source: 'terrain',
      origin: `Terrain within ${CORRIDOR_NM} nm of the course`,
    }),
  ];
}

export function terrainSkips(flight: RouteFlight): string[] {
  const { peak } = terrainAhead(flight);
  if (!peak || flight.altitudeFt >= peak.ft + CLEARANCE_FT) return [];
  const height = (ft: number) => formatHeight(ft, flight.wording.units);
  return [`Below terrain plus ${height(CLEARANCE_FT)} (${height(peak.ft + CLEARANCE_FT)})`];
}
