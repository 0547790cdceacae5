import {
  collectRouteSnapshot,
  routeSnapshotSchema,
  withCachedRoute,
  type RoutePlan,
  type RouteSnapshot,
} from '@preflight/core/planning';
import { loadDirectory } from '@content/directory';
import { callAsInstall } from '@network/install';
import { refreshEntitlement } from '@store/billing/actions';
import { readCache, writeCache } from '@store/connection/actions';
import type { AppThunk } from '@store/index';
import { lastRouteChanged, selectLastRoute } from '.';

const FILE = 'last-route';

const setLastRoute =
  (snapshot: RouteSnapshot): AppThunk =>
  (dispatch) => {
    dispatch(lastRouteChanged(snapshot));
    void dispatch(writeCache(FILE, snapshot));
  };

/** The last route briefing built, read back from its file if need be. */
export const restoreLastRoute =
  (): AppThunk<Promise<RouteSnapshot | undefined>> => async (dispatch, getState) => {
    if (!selectLastRoute(getState())) {
      const cached = await dispatch(readCache(FILE, routeSnapshotSchema));
      if (cached && !selectLastRoute(getState())) dispatch(lastRouteChanged(cached));
    }
    return selectLastRoute(getState());
  };

/** Never rejects: whatever fails is a failed source in the snapshot. */
export const fetchRouteSnapshot = async (plan: RoutePlan): Promise<RouteSnapshot> =>
  collectRouteSnapshot(
    plan,
    await loadDirectory(),
    (path, query, reply) => callAsInstall({ path, query, reply }),
    Date.now
  );

export const buildRoute =
  (plan: RoutePlan): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const fresh = await fetchRouteSnapshot(plan);
    // Both Pro sources failing is how a lapsed subscription shows.
    if (!fresh.winds.status.ok && !fresh.terrain.status.ok) void dispatch(refreshEntitlement());
    dispatch(setLastRoute(withCachedRoute(fresh, await dispatch(restoreLastRoute()))));
  };

export const refreshLastRoute = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const before = selectLastRoute(getState());
  if (!before) return;
  const fresh = await fetchRouteSnapshot(before);
  // Meanwhile the pilot may have chosen another altitude, or built another route.
  const current = selectLastRoute(getState());
  if (current && current.route.id !== before.route.id) return;
  dispatch(setLastRoute(withCachedRoute({ ...fresh, route: (current ?? before).route }, current)));
};

export const planAtAltitude =
  (altitudeFt: number): AppThunk =>
  (dispatch, getState) => {
    const last = selectLastRoute(getState());
    if (last) dispatch(setLastRoute({ ...last, route: { ...last.route, altitudeFt } }));
  };
