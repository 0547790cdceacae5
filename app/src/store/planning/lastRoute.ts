import {
  collectRouteSnapshot,
  routeSnapshotSchema,
  withCachedRoute,
  type RoutePlan,
  type RouteSnapshot,
} from '@preflight/core/planning';
import { z } from 'zod';
import { loadDirectory } from '@content/directory';
import { callAsInstall } from '@network/install';
import { refreshEntitlement } from '@store/billing/refresh';
import { selectDemo } from '@store/connection';
import type { AppThunk } from '@store/index';
import { fileShelf } from '@store/persistence/shelves';
import { lastRouteChanged, selectLastRoute } from './index';

const FILE = 'last-route';
const fileSchema = z.object({ demo: z.boolean(), snapshot: routeSnapshotSchema });

const keep =
  (snapshot: RouteSnapshot): AppThunk =>
  (dispatch, getState) => {
    dispatch(lastRouteChanged(snapshot));
    void fileShelf.save(FILE, { demo: selectDemo(getState()), snapshot });
  };

/** The last route briefing built, read back from its file if need be. */
export const restoreLastRoute =
  (): AppThunk<Promise<RouteSnapshot | undefined>> => async (dispatch, getState) => {
    const stored = selectLastRoute(getState())
      ? undefined
      : await fileShelf.load(FILE, fileSchema.parse);
    if (stored?.demo === selectDemo(getState()) && !selectLastRoute(getState())) {
      dispatch(lastRouteChanged(stored.snapshot));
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
    dispatch(keep(withCachedRoute(fresh, await dispatch(restoreLastRoute()))));
  };

export const refreshLastRoute = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const before = selectLastRoute(getState());
  if (!before) return;
  const fresh = await fetchRouteSnapshot(before);
  // Meanwhile the pilot may have chosen another altitude, or built another route.
  const current = selectLastRoute(getState());
  if (current && current.route.id !== before.route.id) return;
  dispatch(keep(withCachedRoute({ ...fresh, route: (current ?? before).route }, current)));
};

export const planAtAltitude =
  (altitudeFt: number): AppThunk =>
  (dispatch, getState) => {
    const last = selectLastRoute(getState());
    if (last) dispatch(keep({ ...last, route: { ...last.route, altitudeFt } }));
  };
