import type { Airport, AirportDirectory } from '../airports';
import type { RoutePoint } from '../api';
import { distanceNm, distanceToLegNm, legsOf, type Leg, type Point } from '../geo';
import { formatDistance } from '../units';
import { formatCoordinates, readCoordinates } from './coordinates';

export const MAX_WAYPOINTS = 8;
export const MAX_ROUTE_NM = 6000;
/** Navaid names repeat around the world. One this far off the direct line is not the one meant. */
const OFF_ROUTE_NM = 400;
const SAME_PLACE_NM = 0.1;

/** About the typed point at `index`. */
interface PointProblem {
  index: number;
  message: string;
}

const codeOf = (typed: string) => typed.trim().toUpperCase();
export const airportPoint = ({ id, name, lat, lon }: Airport): RoutePoint => ({
  id,
  kind: 'airport',
  name,
  lat,
  lon,
});

export const routeLengthNm = (points: Point[]): number =>
  legsOf(points).reduce((sum, { from, to }) => sum + distanceNm(from, to), 0);

/** The waypoints that may be navaids (2 or 3 letters) or fixes (5), which only the backend knows. */
export const namesToLookUp = (typed: string[]): string[] => [
  ...new Set(
    typed
      .slice(1, -1)
      .map(codeOf)
      .filter((code) => /^(?:[A-Z]{2,3}|[A-Z]{5})$/.test(code))
  ),
];

function findWaypoint(code: string, candidates: RoutePoint[], direct?: Leg): RoutePoint | string {
  const near = candidates.filter(
    (point) => !direct || distanceToLegNm(point, direct) <= OFF_ROUTE_NM
  );
  const likely = near.length > 0 ? near : candidates;
  // As in a flight plan, "PUB" is the navaid and "KPUB" the airport.
  const navaids = near.filter((point) => point.kind !== 'airport');
  const [first, ...others] = navaids.length > 0 ? navaids : likely;
  if (!first) return `"${code}" is not a known airport, navaid, fix or position.`;
  if (others.every((other) => distanceNm(first, other) < 1)) return first;
  const choices = [first, ...others].map(
    (point) => `${point.name ?? point.kind} at ${formatCoordinates(point)}`
  );
  return `"${code}" could be ${choices.join(' or ')}. Type the position of the one you mean.`;
}

/** Turns what was typed, from departure to destination, into places. Each stop is an airport. */
export function resolvePoints(
  typed: string[],
  directory: AirportDirectory,
  lookedUp: RoutePoint[],
  stops: { index: number }[] = []
): { points: RoutePoint[] } | { problems: PointProblem[] } {
  const codes = typed.map(codeOf);
  const airports = codes.map((code) => directory.find(code));
  const [from, to] = [airports[0], airports[airports.length - 1]];

  const found = codes.map((code, index): RoutePoint | string => {
    const airport = airports[index];
    if (index === 0 || index === codes.length - 1 || stops.some((stop) => stop.index === index)) {
      return airport ? airportPoint(airport) : `"${code}" is not a known airport code.`;
    }
    const position = readCoordinates(code);
    if (position) return { id: formatCoordinates(position), kind: 'coordinates', ...position };
    const candidates = lookedUp.filter(({ id }) => id === code);
    if (airport) candidates.push(airportPoint(airport));
    return findWaypoint(code, candidates, from && to && { from, to });
  });

  const problems = found.flatMap((point, index) => {
    const previous = found[index - 1];
    if (typeof point === 'string') return [{ index, message: point }];
    return typeof previous === 'object' && distanceNm(previous, point) < SAME_PLACE_NM
      ? [{ index, message: `${point.id} is the same place as the point before it.` }]
      : [];
  });
  if (problems.length > 0) return { problems };

  const points = found.filter((point) => typeof point !== 'string');
  const lengthNm = routeLengthNm(points);
  if (lengthNm <= MAX_ROUTE_NM) return { points };
  const message = `This route is ${formatDistance(lengthNm)} long. The limit is ${formatDistance(MAX_ROUTE_NM)}.`;
  return { problems: [{ index: points.length - 1, message }] };
}
