import clipping from 'polygon-clipping';
import {
  bearingDeg,
  destination,
  distanceNm,
  legsOf,
  pointsAlong,
  unwrapLongitude,
  wrapDegrees,
  type Point,
  type Ring,
  type Shape,
} from '../geo';
import type { Circle } from './types';

/** How far a polygon may stand outside the curve that it draws. It never stands inside. */
const TOLERANCE_NM = 0.02;
const MAX_EDGE_NM = 20;
const MAX_SPLITS = 500;

/** To about a metre. */
const rounded = (degrees: number) => Math.round(degrees * 1e5) / 1e5;
const toRing = (corners: Point[]): Ring =>
  corners.map(({ lat, lon }) => [rounded(lat), rounded(lon)]);

const sidesFor = (radiusNm: number) =>
  Math.max(36, 4 * Math.ceil(Math.PI / Math.acos(radiusNm / (radiusNm + TOLERANCE_NM)) / 4));

export function circleOutline(circle: Circle): Ring {
  const sides = sidesFor(circle.radiusNm);
  const toCornerNm = circle.radiusNm / Math.cos(Math.PI / sides);
  return toRing(
    Array.from({ length: sides }, (_, side) =>
      destination(circle, (360 * side) / sides, toCornerNm)
    )
  );
}

/** The corners between the two ends of an arc. Ends that coincide make a whole turn. */
export function arcCorners(from: Point, to: Point, circle: Circle, clockwise: boolean): Point[] {
  const turn = clockwise ? 1 : -1;
  const start = bearingDeg(circle, from);
  const sweep = wrapDegrees(turn * (bearingDeg(circle, to) - start)) || 360;
  const steps = Math.ceil((sweep / 360) * sidesFor(circle.radiusNm));
  return Array.from({ length: steps - 1 }, (_, step) =>
    destination(circle, start + (turn * sweep * (step + 1)) / steps, circle.radiusNm)
  );
}

/** Long edges are split, so that a flat map draws them as the great circles they are. */
export function cornerOutline(corners: Point[]): Ring {
  const edges = legsOf([...corners, ...corners.slice(0, 1)]).filter(
    ({ from, to }) => from.lat !== to.lat || from.lon !== to.lon
  );
  const perimeterNm = edges.reduce((sum, { from, to }) => sum + distanceNm(from, to), 0);
  const stepNm = Math.max(MAX_EDGE_NM, perimeterNm / MAX_SPLITS);
  return toRing(edges.flatMap((edge) => pointsAlong(edge, stepNm).slice(0, -1)));
}

/** What is left of an outline without the cut-outs: perhaps with holes, perhaps in pieces. */
export function subtract(outline: Ring, cutOuts: Ring[]): Shape[] {
  const about = (ring: Ring, meridian: number): Ring =>
    ring.map(([lat, lon]) => [rounded(lat), rounded(unwrapLongitude(lon, meridian))]);
  const flat = (ring: Ring) => [about(ring, outline[0]?.[1] ?? 0)];
  try {
    const pieces = clipping.difference(flat(outline), ...cutOuts.map(flat)).map((rings) => {
      const [polygon = [], ...holes] = rings.map((ring) => about(ring.slice(1), 0));
      return holes.length > 0 ? { polygon, holes } : { polygon };
    });
    return pieces.length > 0 ? pieces : [{ polygon: outline }];
  } catch {
    // The library gives up on some degenerate rings. Keeping the cut-outs errs on the safe side.
    return [{ polygon: outline }];
  }
}
