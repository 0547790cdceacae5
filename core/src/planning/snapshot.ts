import { z } from 'zod';
import type { AirportDirectory } from '../airports';
import {
  routePointSchema,
  terrainReplySchema,
  tfrReplySchema,
  windsReplySchema,
  type SourceName,
  type SourceStatus,
} from '../api';
import { toIso, type Instant } from '../time';
import { airportSnapshotSchema, collectSnapshot, withCachedData, type Ask } from '../verdict';
import { formatCoordinates } from './coordinates';
import { routeSchema } from './route';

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

/** All that a route briefing is worked out from, as plain JSON. */
export const routeSnapshotSchema = routePlanSchema.extend({
  version: z.literal(1),
  takenAt: z.iso.datetime({ offset: true }),
  /** Of each airport among the points, once. */
  airports: z.array(airportSnapshotSchema),
  tfr: tfrReplySchema,
  winds: windsReplySchema,
  terrain: terrainReplySchema,
});

export type RoutePlan = z.infer<typeof routePlanSchema>;
export type RouteSnapshot = z.infer<typeof routeSnapshotSchema>;

const pathOf = ({ points }: RoutePlan) => points.map(formatCoordinates).join(';');

/** Only the present and forecast weather matter at an airport that is flown over. */
const weatherOnly =
  (ask: Ask): Ask =>
  (path, { ids }, schema) =>
    ids ? ask(path, { ids }, schema) : Promise.reject(new Error('Not checked at a waypoint.'));

/** Asks the backend for every source. A call that throws becomes that source's failure. */
export async function collectRouteSnapshot(
  plan: RoutePlan,
  directory: AirportDirectory,
  ask: Ask,
  clock: () => Instant
): Promise<RouteSnapshot> {
  const { route, points, aircraft } = plan;
  const takenAt = toIso(clock());
  const query = { route: pathOf(plan) };
  const failure = (source: SourceName) => (error: Error) => ({
    data: [],
    status: { source, ok: false, errorMessage: error.message },
  });
  const ends = [points[0]?.id, points[points.length - 1]?.id];
  const ids = new Set(points.filter(({ kind }) => kind === 'airport').map(({ id }) => id));

  const [tfr, winds, terrain, ...airports] = await Promise.all([
    ask('/tfrs', query, tfrReplySchema).catch(failure('tfr')),
    ask('/winds', query, windsReplySchema).catch(failure('winds')),
    ask('/terrain', query, terrainReplySchema).catch(failure('terrain')),
    ...[...ids]
      .flatMap((id) => directory.find(id) ?? [])
      .map((airport) =>
        collectSnapshot(airport, ends.includes(airport.id) ? ask : weatherOnly(ask), clock)
      ),
  ]);
  return { version: 1, route, points, aircraft, takenAt, airports, tfr, winds, terrain };
}

/** A source that gave nothing keeps its failure, and gets back its last data for the same path. */
export function withCachedRoute(fresh: RouteSnapshot, cached?: RouteSnapshot): RouteSnapshot {
  if (!cached || pathOf(cached) !== pathOf(fresh)) return fresh;
  const choose = <Reply extends { data: unknown[]; status: SourceStatus }>(
    reply: Reply,
    copy: Reply
  ): Reply =>
    reply.status.ok || reply.data.length > 0
      ? reply
      : { ...copy, status: { ...reply.status, fetchedAt: copy.status.fetchedAt } };
  return {
    ...fresh,
    airports: fresh.airports.map((one, index) => withCachedData(one, cached.airports[index])),
    tfr: choose(fresh.tfr, cached.tfr),
    winds: choose(fresh.winds, cached.winds),
    terrain: choose(fresh.terrain, cached.terrain),
  };
}
