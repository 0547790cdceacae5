import { computeDestinationPoint, getDistance, getGreatCircleBearing } from 'geolib';

/** Degrees; north and east are positive. */
export interface Point {
  lat: number;
  lon: number;
}

/** The mean radius. geolib uses the equator's, which makes every distance 0.1% longer. */
export const EARTH_RADIUS_NM = 3440.065;
const GEOLIB_RADIUS_METRES = 6_378_137;
const MILLIMETRE = 0.001;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** A direction from 0 up to 360. */
export const wrapDegrees = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** The longitude that names the same meridian within 180° of `near`. */
export const unwrapLongitude = (lon: number, near: number): number =>
  lon - 360 * Math.round((lon - near) / 360);

export const distanceNm = (from: Point, to: Point): number =>
  (getDistance(from, to, MILLIMETRE) / GEOLIB_RADIUS_METRES) * EARTH_RADIUS_NM;

/** The true course at `from` of the great circle to `to`. */
export const bearingDeg = (from: Point, to: Point): number => getGreatCircleBearing(from, to);

export function destination(from: Point, courseDeg: number, nm: number): Point {
  const reached = computeDestinationPoint(from, nm, courseDeg, EARTH_RADIUS_NM);
  return { lat: reached.latitude, lon: reached.longitude };
}
