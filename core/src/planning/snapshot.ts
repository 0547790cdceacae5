import { z } from 'zod';
import type { AirportDirectory } from '../airports';
import { routePointSchema } from '../api';
import {
  airportSnapshotSchema,
  collectReplies,
  collectSnapshots,
  replyFields,
  sourceReader,
  withCachedData,
  withCachedReplies,
  type Fetcher,
} from '../sources';
import { toIso, type Instant } from '../time';
import { formatCoordinates } from './coordinates';
import { endsOf, routeSchema, stopsOf, type Route } from './route';

const routePlanSchema = z.object({
  route: routeSchema,
  /** Where each of the route's points is. The first and last are airports. */
  points: z.array(routePointSchema).min(2),
  alternate: routePointSchema.optional(),
  aircraft: z.object({
    tail: z.string(),
    /** 0 when it is not known. */
    fuelBurnGph: z.number(),
    fuelCapacityGal: z.number().optional(),
    serviceCeilingFt: z.number().optional(),
    climbFpm: z.number().optional(),
  }),
});

export const ROUTE_SNAPSHOT_VERSION = 1;

/** All that a route briefing is worked out from, as plain JSON. */
export const routeSnapshotSchema = routePlanSchema
  .extend({
    version: z.int().min(1).max(ROUTE_SNAPSHOT_VERSION),
    takenAt: z.iso.datetime({ offset: true }),
    /** Of each airport that the flight uses, once. Version 1.0 also stored those flown over. */
    airports: z.array(airportSnapshotSchema),
    ...replyFields('route'),
  })
  // Every release has stored these, so a snapshot without one is damaged.
  .required({ tfr: true, winds: true, terrain: true });

export type RoutePlan = z.infer<typeof routePlanSchema>;
export type RouteSnapshot = z.infer<typeof routeSnapshotSchema>;

const pathOf = ({ points }: RoutePlan) => points.map(formatCoordinates).join(';');

export type RouteAircraft = RoutePlan['aircraft'] & { tasKt: number };

/** A route with its aircraft as it is now, and no more of that than it needs: a briefing is shared. */
export const flownBy = (route: Route, aircraft: RouteAircraft) => ({
  route: route.aircraftSpeed ? { ...route, tasKt: aircraft.tasKt } : route,
  aircraft: routePlanSchema.shape.aircraft.parse(aircraft),
});

/** The ids of the airports that the flight leaves from or may land at. */
const airportsUsed = (plan: RoutePlan): string[] => [
  ...endsOf(plan.points.map(({ id }) => id)),
  ...stopsOf(plan).map(({ index }) => plan.points[index]!.id),
  ...(plan.alternate ? [plan.alternate.id] : []),
];

/** Reads every source for the route and its airports, and never rejects. */
export async function collectRouteSnapshot(
  plan: RoutePlan,
  directory: AirportDirectory,
  fetcher: Fetcher,
  clock: () => Instant
): Promise<RouteSnapshot> {
  const { route, points, alternate, aircraft } = plan;
  const takenAt = toIso(clock());
  const group = [...new Set(airportsUsed(plan))].flatMap((id) => directory.find(id) ?? []);
  const read = sourceReader(fetcher);
  const [replies, airports] = await Promise.all([
    collectReplies('route', (source) => read(source, source.route, { path: pathOf(plan) })),
    collectSnapshots(group, fetcher, clock),
  ]);
  const version = ROUTE_SNAPSHOT_VERSION;
  return {
    version,
    route,
    points,
    alternate,
    aircraft,
    takenAt,
    airports,
    ...replies,
  } as RouteSnapshot;
}

/** The cached copy counts only for the same path. */
export function withCachedRoute(fresh: RouteSnapshot, cached?: RouteSnapshot): RouteSnapshot {
  if (!cached || pathOf(cached) !== pathOf(fresh)) return fresh;
  return {
    ...withCachedReplies('route', fresh, cached),
    airports: fresh.airports.map((one) =>
      withCachedData(
        one,
        cached.airports.find(({ airport }) => airport.id === one.airport.id)
      )
    ),
  };
}
