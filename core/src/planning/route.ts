import { z } from 'zod';
import type { RoutePoint } from '../api';
import { distanceNm } from '../geo';

export const DEFAULT_STOP_MINUTES = 30;
/** An altitude that was typed in whole metres comes back up to this far off. */
const SAME_ALTITUDE_FT = 2;

const stopSchema = z.object({
  /** Of an airport among the route's waypoints, in `points`. */
  index: z.number().int(),
  groundMinutes: z.number(),
  refuel: z.boolean(),
  /** On board after refuelling. Full tanks when absent. */
  fuelGal: z.number().optional(),
});

/** A planned flight, as it is saved. */
export const routeSchema = z.object({
  id: z.string(),
  /** From departure to destination: airport ids, navaid and fix names, or "lat,lon". */
  points: z.array(z.string()).min(2),
  aircraftId: z.string(),
  departAt: z.iso.datetime({ offset: true }),
  altitudeFt: z.number(),
  tasKt: z.number(),
  /** The pilot typed no speed, so it is the aircraft's, also after that changes. */
  aircraftSpeed: z.boolean().optional(),
  stops: z.array(stopSchema).optional(),
  /** An airport id. */
  alternate: z.string().optional(),
  /** On board at the departure. Full tanks when absent. */
  fuelGal: z.number().optional(),
  /** For each taxi and climb. */
  allowanceGal: z.number().optional(),
  reserveMinutes: z.number().optional(),
});

export type Route = z.infer<typeof routeSchema>;
export type Stop = z.infer<typeof stopSchema>;

/** "KDEN – HGO – KCOS". */
export const routeTitle = ({ points }: Pick<Route, 'points'>): string => points.join(' – ');

/** The first and the last, or the only one. */
export const endsOf = (points: string[]): string[] =>
  points.filter((_, index) => index === 0 || index === points.length - 1);

/** The landings on the way. A round trip with none marked lands at its farthest airport. */
export function stopsOf({ route, points }: { route: Route; points: RoutePoint[] }): Stop[] {
  const [home, last] = [points[0]!, points[points.length - 1]!];
  const airports = points
    .map((point, index) => ({ ...point, index }))
    .slice(1, -1)
    .filter(({ kind }) => kind === 'airport');
  const marked = route.stops?.filter((stop) => airports.some(({ index }) => index === stop.index));
  if (marked?.length || home.id !== last.id) return marked ?? [];
  return airports
    .sort((a, b) => distanceNm(home, b) - distanceNm(home, a))
    .slice(0, 1)
    .map(({ index }) => ({ index, groundMinutes: DEFAULT_STOP_MINUTES, refuel: false }));
}

/** Two routes over the same places, landing at the same ones, are briefed from the same data. */
export const isSameWay = (a: Route, b: Route): boolean => wayText(a) === wayText(b);

const wayText = ({ points, alternate, stops = [] }: Route) =>
  JSON.stringify([points, alternate, stops.map(({ index }) => index)]);

const planText = ({ stops = [], ...route }: Route) =>
  JSON.stringify([
    [route.aircraftId, route.departAt, route.aircraftSpeed || route.tasKt],
    [route.fuelGal, route.allowanceGal, route.reserveMinutes],
    stops.map(({ groundMinutes, refuel, fuelGal }) => [groundMinutes, refuel, fuelGal]),
  ]);

export const isSamePlan = (a: Route, b: Route): boolean =>
  isSameWay(a, b) &&
  planText(a) === planText(b) &&
  Math.abs(a.altitudeFt - b.altitudeFt) <= SAME_ALTITUDE_FT;
