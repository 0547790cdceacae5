import {
  collectRouteSnapshot,
  isSameWay,
  routeSnapshotSchema,
  withCachedRoute,
  type Route,
  type RoutePlan,
  type RouteSnapshot,
} from '@preflight/core/planning';
import { sourceStates } from '@preflight/core/sources';
import { loadDirectory } from '@content/directory';
import { callAsInstall } from '@network/install';
import { refreshEntitlement } from '@store/billing/actions';
import { readCache, writeCache } from '@store/connection/actions';
import type { AppThunk } from '@store/index';
import { files } from '@store/storage';
import {
  flightChanged,
  routeDeleted,
  routeSaved,
  routeShown,
  selectSavedRoutes,
  selectShownRoute,
  type RouteSlot,
} from '.';

const SLOTS: RouteSlot[] = ['last', 'kneeboard'];
const slotFile = (slot: RouteSlot) => `${slot}-route`;
const savedFile = (id: string) => `saved-route-${id}`;

const show =
  (slot: RouteSlot, snapshot: RouteSnapshot): AppThunk =>
  (dispatch) => {
    dispatch(routeShown({ slot, snapshot }));
    void dispatch(writeCache(slotFile(slot), snapshot));
  };

/** Changes a briefing wherever it is on show. */
const update =
  (id: string, change: (shown: RouteSnapshot) => RouteSnapshot): AppThunk =>
  (dispatch, getState) => {
    for (const slot of SLOTS) {
      const shown = getState().planning[slot];
      if (shown?.route.id === id) dispatch(show(slot, change(shown)));
    }
  };

/** Reads the briefings on show back from their files, if need be. An empty kneeboard takes the last. */
export const restoreRoutes = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const isEmpty = (slot: RouteSlot) => !getState().planning[slot];
  for (const slot of SLOTS.filter(isEmpty)) {
    const snapshot = await dispatch(readCache(slotFile(slot), routeSnapshotSchema));
    if (snapshot && isEmpty(slot)) dispatch(routeShown({ slot, snapshot }));
  }
  const { last } = getState().planning;
  if (last && isEmpty('kneeboard')) dispatch(routeShown({ slot: 'kneeboard', snapshot: last }));
};

/** The last briefing of a saved route. */
export const readSavedBriefing = ({ id }: Route) => readCache(savedFile(id), routeSnapshotSchema);

/**
 * Never rejects: whatever fails is a failed source, with the newest copy of its data that the phone
 * has. Saved routes that go the same way keep the result.
 */
export const fetchRoute =
  (plan: RoutePlan): AppThunk<Promise<RouteSnapshot>> =>
  async (dispatch, getState) => {
    const fresh = await collectRouteSnapshot(
      plan,
      await loadDirectory(),
      (path, query, reply) => callAsInstall({ path, query, reply }),
      Date.now
    );
    await dispatch(restoreRoutes());
    const alike = selectSavedRoutes(getState()).filter((route) => isSameWay(route, plan.route));
    const copies = [
      ...SLOTS.map((slot) => getState().planning[slot]),
      ...(await Promise.all(alike.map((route) => dispatch(readSavedBriefing(route))))),
    ];
    const snapshot = copies.reduce<RouteSnapshot>(withCachedRoute, fresh);
    await Promise.all(alike.map(({ id }) => dispatch(writeCache(savedFile(id), snapshot))));
    return snapshot;
  };

/** As a planned flight, in place of whatever was there. */
export const putOnKneeboard = (): AppThunk => (dispatch, getState) => {
  const { last } = getState().planning;
  if (!last) return;
  dispatch(flightChanged(undefined));
  dispatch(show('kneeboard', last));
};

/** Briefs a route for the Route tab, and says whether any of its sources could be read. */
export const buildRoute =
  (plan: RoutePlan): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const snapshot = await dispatch(fetchRoute(plan));
    // Both Pro sources failing is how a lapsed subscription shows.
    if (!snapshot.winds.status.ok && !snapshot.terrain.status.ok) {
      void dispatch(refreshEntitlement());
    }
    dispatch(show('last', snapshot));
    // One that was taken from the last briefing has no file of its own yet.
    dispatch(show('kneeboard', getState().planning.kneeboard ?? snapshot));
    return sourceStates(snapshot).some(({ status }) => status?.ok);
  };

export const refreshRoute =
  (slot: RouteSlot): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const before = selectShownRoute(getState(), slot);
    if (!before) return;
    const fresh = await dispatch(fetchRoute(before));
    // Meanwhile the pilot may have chosen another altitude, or built another route.
    dispatch(update(before.route.id, ({ route }) => ({ ...fresh, route })));
  };

export const changeAltitude = (id: string, altitudeFt: number) =>
  update(id, (shown) => ({ ...shown, route: { ...shown.route, altitudeFt } }));

export const saveRoute =
  (snapshot: RouteSnapshot, id: string): AppThunk =>
  (dispatch) => {
    dispatch(routeSaved({ ...snapshot.route, id }));
    void dispatch(writeCache(savedFile(id), snapshot));
  };

export const deleteRoute =
  (id: string): AppThunk =>
  (dispatch) => {
    dispatch(routeDeleted(id));
    void files.trySave(savedFile(id), undefined);
  };
