import { namesToLookUp, resolvePoints, type Route, type RoutePlan } from '@preflight/core/planning';
import { loadDirectory } from '@content/directory';
import { lookUpWaypoints } from '@network/planning';
import { selectAircraft } from '@store/aircraft';
import type { RootState } from '@store/index';

/** Undefined when its aircraft has been deleted, or a point cannot be found. */
export async function planOf(route: Route, state: RootState): Promise<RoutePlan | undefined> {
  const aircraft = selectAircraft(state, route.aircraftId);
  const lookedUp = await lookUpWaypoints(namesToLookUp(route.points)).catch(() => undefined);
  if (!aircraft || !lookedUp) return undefined;
  const resolved = resolvePoints(route.points, await loadDirectory(), lookedUp);
  if ('problems' in resolved) return undefined;
  const { tail, fuelBurnGph, fuelCapacityGal } = aircraft;
  return { route, points: resolved.points, aircraft: { tail, fuelBurnGph, fuelCapacityGal } };
}
