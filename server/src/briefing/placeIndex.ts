import {
  legsOf,
  pointsAlong,
  toRadians,
  unwrapLongitude,
  type Leg,
  type Point,
  type Ring,
} from '@preflight/core/geo';
import { grouped } from '@preflight/core/lists';
import { directory } from '../directory';

/** A degree of latitude is never shorter than this. */
const NM_PER_DEGREE = 59.5;

/** An airport is a leg of no length. */
export const legsAlong = (path: Point[]): Leg[] =>
  legsOf(path.length === 1 ? [...path, ...path] : path);

/** The airports around each of the points that lie `stepNm` apart along the legs, nearest first. */
export const airportsAlong = (legs: Leg[], stepNm: number, radiusNm = stepNm) =>
  legs
    .flatMap((leg) => pointsAlong(leg, stepNm))
    .map((point) => directory.within(point, radiusNm).map(({ airport }) => airport));

/** A quick test for an airport, which rules out most records by their latitudes alone. */
export function latitudeTest(corners: Ring, marginNm: number) {
  const latitudes = corners.map(([lat]) => lat);
  // The extra degree is for a long edge, which bows towards the pole.
  const reach = marginNm / NM_PER_DEGREE + 1;
  const [south, north] = [Math.min(...latitudes) - reach, Math.max(...latitudes) + reach];
  return (path: Point[]) =>
    path.length > 1 || latitudes.length === 0 || (south <= path[0]!.lat && path[0]!.lat <= north);
}

/** Gives a quick search that finds everything within a radius, and a little more. */
export function indexPlaces<Item extends Point>(items: Item[]) {
  const byLatitude = grouped(items.map((item) => [Math.floor(item.lat), item]));
  return (centre: Point, radiusNm: number): Item[] => {
    const high = radiusNm / NM_PER_DEGREE;
    const wide = high / Math.cos(toRadians(Math.min(90, Math.abs(centre.lat) + high)));
    const found: Item[] = [];
    for (let band = Math.floor(centre.lat - high); band <= centre.lat + high; band++) {
      for (const item of byLatitude.get(band) ?? []) {
        if (Math.abs(item.lat - centre.lat) > high) continue;
        if (Math.abs(unwrapLongitude(item.lon, centre.lon) - centre.lon) <= wide) found.push(item);
      }
    }
    return found;
  };
}
