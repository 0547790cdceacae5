import { EARTH_RADIUS_NM, type Point } from './point';
import { angleBetween, weightedSum, fromVector, nearestOnArc, toVector } from './vector';

/** The shorter great-circle way between two points. */
export interface Leg {
  from: Point;
  to: Point;
}

export const legsOf = <Stop extends Point>(path: readonly Stop[]): { from: Stop; to: Stop }[] =>
  path.slice(1).map((to, index) => ({ from: path[index]!, to }));

/** The point a fraction (0 to 1) of the way along a leg. */
export function pointAlong({ from, to }: Leg, fraction: number): Point {
  const [a, b] = [toVector(from), toVector(to)];
  const angle = angleBetween(a, b);
  if (angle < 1e-12) return { lat: from.lat, lon: from.lon };
  return fromVector(
    weightedSum(a, Math.sin((1 - fraction) * angle), b, Math.sin(fraction * angle))
  );
}

/** Evenly spaced points from one end of a leg to the other, at most `stepNm` apart. */
export function pointsAlong(leg: Leg, stepNm: number): Point[] {
  const lengthNm = angleBetween(toVector(leg.from), toVector(leg.to)) * EARTH_RADIUS_NM;
  const steps = Math.max(1, Math.ceil(lengthNm / stepNm));
  return Array.from({ length: steps + 1 }, (_, step) => pointAlong(leg, step / steps));
}

export function distanceToLegNm(point: Point, { from, to }: Leg): number {
  const place = toVector(point);
  return angleBetween(place, nearestOnArc(place, toVector(from), toVector(to))) * EARTH_RADIUS_NM;
}
