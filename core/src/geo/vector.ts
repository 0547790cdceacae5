import { toDegrees, toRadians, type Point } from './point';

// Points as vectors from the earth's centre, so the 180th meridian needs no special case.

export type Vector = readonly [x: number, y: number, z: number];

export function toVector({ lat, lon }: Point): Vector {
  const cosLat = Math.cos(toRadians(lat));
  return [
    cosLat * Math.cos(toRadians(lon)),
    cosLat * Math.sin(toRadians(lon)),
    Math.sin(toRadians(lat)),
  ];
}

export const fromVector = ([x, y, z]: Vector): Point => ({
  lat: toDegrees(Math.atan2(z, Math.hypot(x, y))),
  lon: toDegrees(Math.atan2(y, x)),
});

export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const weightedSum = (a: Vector, weightA: number, b: Vector, weightB: number): Vector => [
  a[0] * weightA + b[0] * weightB,
  a[1] * weightA + b[1] * weightB,
  a[2] * weightA + b[2] * weightB,
];

const length = (a: Vector) => Math.sqrt(dot(a, a));

export const angleBetween = (a: Vector, b: Vector): number =>
  Math.atan2(length(cross(a, b)), dot(a, b));

/** The pole of the great circle from `a` to `b`. Undefined when they coincide or are opposite. */
export function poleOf(a: Vector, b: Vector): Vector | undefined {
  const pole = cross(a, b);
  const size = length(pole);
  return size < 1e-12 ? undefined : [pole[0] / size, pole[1] / size, pole[2] / size];
}

export function nearestOnArc(place: Vector, a: Vector, b: Vector): Vector {
  const pole = poleOf(a, b);
  if (pole) {
    const foot = weightedSum(place, 1, pole, -dot(place, pole));
    if (dot(cross(a, foot), pole) > 0 && dot(cross(foot, b), pole) > 0) return foot;
  }
  return dot(place, a) >= dot(place, b) ? a : b;
}
