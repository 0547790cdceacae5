import type { Airport } from '@preflight/core/airports';
import {
  airportSnapshotSchema,
  collectSnapshot,
  sourceStates,
  withCachedData,
  type AirportSnapshot,
} from '@preflight/core/sources';
import { callBackend } from '@network/backend';
import { readCache, writeCache } from '@store/connection/actions';
import type { AppThunk } from '@store/index';
import { selectHomeId } from '@store/settings';
import { files } from '@store/storage';
import {
  cacheChanged,
  selectSnapshot,
  snapshotReceived,
  snapshotRequested,
  snapshotRestored,
} from '.';

const MAX_CACHED_AIRPORTS = 30;

const fileOf = (id: string) => `briefing-${id}`;

/** Brings an airport's cached snapshot into the store, if there is one. */
export const restoreSnapshot =
  (id: string): AppThunk<Promise<AirportSnapshot | undefined>> =>
  async (dispatch, getState) => {
    if (!selectSnapshot(getState(), id)) {
      const cached = await dispatch(readCache(fileOf(id), airportSnapshotSchema));
      if (cached) dispatch(snapshotRestored(cached));
    }
    return selectSnapshot(getState(), id);
  };

const cacheSnapshot =
  (snapshot: AirportSnapshot): AppThunk<Promise<unknown>> =>
  (dispatch, getState) => {
    const state = getState();
    const { id } = snapshot.airport;
    const ids = [id, ...state.briefing.cachedIds.filter((other) => other !== id)];
    const dropped = ids.slice(MAX_CACHED_AIRPORTS).filter((other) => other !== selectHomeId(state));
    dispatch(cacheChanged(ids.filter((other) => !dropped.includes(other))));
    return Promise.all([
      dispatch(writeCache(fileOf(id), snapshot)),
      ...dropped.map((other) => files.save(fileOf(other), undefined)),
    ]);
  };

const fetchSnapshot =
  (airport: Airport): AppThunk<Promise<AirportSnapshot>> =>
  async (dispatch) => {
    dispatch(snapshotRequested(airport.id));
    const fresh = await collectSnapshot(
      airport,
      (path, query, reply) => callBackend({ path, query, reply }),
      Date.now
    );
    const snapshot = withCachedData(fresh, await dispatch(restoreSnapshot(airport.id)));
    dispatch(snapshotReceived(snapshot));
    // A failure is cached too, or the next launch would open on the GO from before it.
    const hasData = sourceStates(snapshot).some(({ status }) => status?.fetchedAt ?? status?.ok);
    if (hasData) await dispatch(cacheSnapshot(snapshot));
    return snapshot;
  };

const inFlight = new Map<string, Promise<AirportSnapshot>>();

/**
 * Asks the backend for an airport's reports and notices, and caches them. It never rejects: a
 * source that fails is marked as failed, and keeps its cached data with that data's age.
 */
export const loadSnapshot =
  (airport: Airport): AppThunk<Promise<AirportSnapshot>> =>
  (dispatch) => {
    const { id } = airport;
    const loading =
      inFlight.get(id) ?? dispatch(fetchSnapshot(airport)).finally(() => inFlight.delete(id));
    inFlight.set(id, loading);
    return loading;
  };
