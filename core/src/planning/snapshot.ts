import { z } from 'zod';
import type { AirportDirectory } from '../airports';
import { routePointSchema } from '../api';
import {
  airportSnapshotSchema,
  collectReplies,
  collectSnapshots,
  replyFields,
  sourceReader,
  versioned,
  withCachedData,
  withCachedReplies,
  type Fetcher,
  type Upgrade,
} from '../sources';
import { toIso, type Instant } from '../time';
import { formatCoordinates } from './coordinates';
import { endsOf, routeSchema } from './route';

const routePlanSchema = z.object({
  route: routeSchema,
  /** Where each of the route's points is. The first and last are airports. */
  points: z.array(routePointSchema).min(2),
  aircraft: z.object({
    tail: z.string(),
    fuelBurnGph: z.number(),
    fuelCapacityGal: z.number().optional(),
  }),
});

const UPGRADES: Upgrade[] = [];

/** All that a route briefing is worked out from, as plain JSON. */
export const { version: ROUTE_SNAPSHOT_VERSION, schema: routeSnapshotSchema } = versioned(
  UPGRADES,
  routePlanSchema
    .extend({
      version: z.number(),
      takenAt: z.iso.datetime({ offset: true }),
      /** Of each airport among the points, once. */
      airports: z.array(airportSnapshotSchema),
      ...replyFields('route'),
    })
    // Every release has stored these, so a snapshot without one is damaged.
    .required({ tfr: true, winds: true, terrain: true })
);

export type RoutePlan = z.infer<typeof routePlanSchema>;
export type RouteSnapshot = z.infer<typeof routeSnapshotSchema>;

const pathOf = ({ points }: RoutePlan) => points.map(formatCoordinates).join(';');

/** Reads every source for the route and its airports, and never rejects. */
export async function collectRouteSnapshot(
  plan: RoutePlan,
  directory: AirportDirectory,
  fetcher: Fetcher,
  clock: () => Instant
): Promise<RouteSnapshot> {
  const { route, points, aircraft } = plan;
  const takenAt = toIso(clock());
  const ends = endsOf(points.map(({ id }) => id));
  const ids = new Set(points.filter(({ kind }) => kind === 'airport').map(({ id }) => id));
  const group = [...ids].flatMap((id) => directory.find(id) ?? []);
  const overflown = group.filter(({ id }) => !ends.includes(id));
  const read = sourceReader(fetcher);
  const [replies, airports] = await Promise.all([
    collectReplies('route', (source) => read(source, source.route, { path: pathOf(plan) })),
    collectSnapshots(group, fetcher, clock, overflown),
  ]);
  const version = ROUTE_SNAPSHOT_VERSION;
  return { version, route, points, aircraft, takenAt, airports, ...replies } as RouteSnapshot;
}

/** The cached copy counts only for the same path. */
export function withCachedRoute(fresh: RouteSnapshot, cached?: RouteSnapshot): RouteSnapshot {
  if (!cached || pathOf(cached) !== pathOf(fresh)) return fresh;
  return {
    ...withCachedReplies('route', fresh, cached),
    airports: fresh.airports.map((one, index) => withCachedData(one, cached.airports[index])),
  };
}
