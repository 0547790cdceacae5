import { legsOf, toRadians, unwrapLongitude, type Leg, type Point } from '@preflight/core/geo';

/** A degree of latitude is never shorter than this. */
const NM_PER_DEGREE = 59.5;

/** An airport is a leg of no length. */
export const legsAlong = (path: Point[]): Leg[] =>
  legsOf(path.length === 1 ? [...path, ...path] : path);

/** A quick test for an airport, which rules out most records by their latitudes alone. */
export function latitudeTest(latitudes: number[], marginNm: number) {
  // The extra degree is for a long edge, which bows towards the pole.
  const reach = marginNm / NM_PER_DEGREE + 1;
  const [south, north] = [Math.min(...latitudes) - reach, Math.max(...latitudes) + reach];
  return (path: Point[]) =>
    path.length > 1 || latitudes.length === 0 || (south <= path[0]!.lat && path[0]!.lat <= north);
}

/** Gives a quick search that finds everything within a radius, and a little more. */
export function indexPlaces<Item>(items: Item[], positionOf: (item: Item) => Point | undefined) {
  const byLatitude = new Map<number, (Point & { item: Item })[]>();
  for (const item of items) {
    const position = positionOf(item);
    if (!position) continue;
    const { lat, lon } = position;
    const band = byLatitude.get(Math.floor(lat)) ?? [];
    byLatitude.set(Math.floor(lat), band);
    band.push({ lat, lon, item });
  }

  return (centre: Point, radiusNm: number): Item[] => {
    const high = radiusNm / NM_PER_DEGREE;
    const wide = high / Math.cos(toRadians(Math.min(90, Math.abs(centre.lat) + high)));
    const found: Item[] = [];
    for (let band = Math.floor(centre.lat - high); band <= centre.lat + high; band++) {
      for (const { lat, lon, item } of byLatitude.get(band) ?? []) {
        if (Math.abs(lat - centre.lat) > high) continue;
        if (Math.abs(unwrapLongitude(lon, centre.lon) - centre.lon) <= wide) found.push(item);
      }
    }
    return found;
  };
}
