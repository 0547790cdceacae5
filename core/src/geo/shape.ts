import { isPointInPolygon } from 'geolib';
import { distanceToLegNm, pointAlong, type Leg } from './leg';
import { bearingDeg, EARTH_RADIUS_NM, unwrapLongitude, type Point } from './point';
import {
  angleBetween,
  weightedSum,
  cross,
  dot,
  fromVector,
  nearestOnArc,
  poleOf,
  toVector,
  type Vector,
} from './vector';

/** An outline. The last corner joins the first, whether or not it repeats it. */
export type Ring = [lat: number, lon: number][];

export interface Shape {
  polygon: Ring;
  holes?: Ring[];
}

export interface Proximity {
  inside: boolean;
  /** To the nearest edge; 0 when inside. */
  distanceNm: number;
  /** True, towards the nearest edge. */
  bearingDeg: number;
}

/** A part of a leg, in miles from the leg's start. */
export interface Stretch {
  fromNm: number;
  toNm: number;
}

interface ShapeGeometry {
  edges: [Vector, Vector][];
  centre: Point;
  radiusNm: number;
}

const ON_EDGE_NM = 0.001;
const geometryCache = new WeakMap<Shape, ShapeGeometry>();

export const cornersOf = (ring: Ring): Point[] => ring.map(([lat, lon]) => ({ lat, lon }));

function geometryOf(shape: Shape): ShapeGeometry {
  const known = geometryCache.get(shape);
  if (known) return known;
  const rings = [shape.polygon, ...(shape.holes ?? [])].map((ring) =>
    cornersOf(ring).map(toVector)
  );
  const corners = rings.flat();
  const middle = corners.reduce((sum, corner) => weightedSum(sum, 1, corner, 1), [0, 0, 0]);
  const radius = corners.reduce((most, corner) => Math.max(most, angleBetween(middle, corner)), 0);
  const result: ShapeGeometry = {
    edges: rings.flatMap((ring) =>
      ring.map((corner, index): [Vector, Vector] => [corner, ring[(index + 1) % ring.length]!])
    ),
    centre: fromVector(middle),
    radiusNm: radius * EARTH_RADIUS_NM,
  };
  geometryCache.set(shape, result);
  return result;
}

/** Whether a leg stays outside a circle drawn around the whole shape: a quick way to rule it out. */
function isClearOf(shape: Shape, leg: Leg, marginNm: number): boolean {
  const { centre, radiusNm } = geometryOf(shape);
  return distanceToLegNm(centre, leg) > radiusNm + marginNm + ON_EDGE_NM;
}

function contains(shape: Shape, point: Point): boolean {
  if (isClearOf(shape, { from: point, to: point }, 0)) return false;
  // On one side of the 180th meridian, for a shape that lies across it.
  const { lon: middle } = geometryOf(shape).centre;
  const beside = ({ lat, lon }: Point) => ({ lat, lon: unwrapLongitude(lon, middle) });
  const within = (ring: Ring) => isPointInPolygon(beside(point), cornersOf(ring).map(beside));
  return within(shape.polygon) && !shape.holes?.some(within);
}

export function proximityTo(shape: Shape, point: Point): Proximity {
  const place = toVector(point);
  let nearest = { angle: Infinity, spot: place };
  for (const [a, b] of geometryOf(shape).edges) {
    const spot = nearestOnArc(place, a, b);
    const angle = angleBetween(place, spot);
    if (angle < nearest.angle) nearest = { angle, spot };
  }
  const edgeNm = nearest.angle * EARTH_RADIUS_NM;
  const inside = edgeNm < ON_EDGE_NM || contains(shape, point);
  return {
    inside,
    distanceNm: inside ? 0 : edgeNm,
    bearingDeg: bearingDeg(point, fromVector(nearest.spot)),
  };
}

/** Where a leg enters and leaves a shape, in order. */
export function stretchesInside(shape: Shape, leg: Leg): Stretch[] {
  if (isClearOf(shape, leg, 0)) return [];
  const [start, end] = [toVector(leg.from), toVector(leg.to)];
  const pole = poleOf(start, end);
  if (!pole) return contains(shape, leg.from) ? [{ fromNm: 0, toNm: 0 }] : [];

  const length = angleBetween(start, end);
  const cuts = [0, length];
  for (const [a, b] of geometryOf(shape).edges) {
    const [sideA, sideB] = [dot(a, pole), dot(b, pole)];
    if (sideA > 0 === sideB > 0) continue;
    const spot = weightedSum(a, Math.abs(sideB), b, Math.abs(sideA));
    const along = Math.atan2(dot(cross(start, spot), pole), dot(start, spot));
    if (along > 0 && along < length) cuts.push(along);
  }
  cuts.sort((a, b) => a - b);

  const stretches: Stretch[] = [];
  cuts.slice(1).forEach((to, index) => {
    const from = cuts[index]!;
    if (to === from || !contains(shape, pointAlong(leg, (from + to) / 2 / length))) return;
    const [fromNm, toNm] = [from * EARTH_RADIUS_NM, to * EARTH_RADIUS_NM];
    const last = stretches[stretches.length - 1];
    if (last?.toNm === fromNm) last.toNm = toNm;
    else stretches.push({ fromNm, toNm });
  });
  return stretches;
}

/** Whether any part of a leg is inside a shape or within `marginNm` of it. */
export function passesWithin(shape: Shape, leg: Leg, marginNm: number): boolean {
  if (isClearOf(shape, leg, marginNm)) return false;
  return (
    [leg.from, leg.to].some((end) => proximityTo(shape, end).distanceNm <= marginNm) ||
    cornersOf([shape.polygon, ...(shape.holes ?? [])].flat()).some(
      (corner) => distanceToLegNm(corner, leg) <= marginNm
    ) ||
    stretchesInside(shape, leg).length > 0
  );
}
