import type { Airport } from '@preflight/core/airports';
import {
  airportSnapshotSchema,
  collectSnapshots,
  sourceStates,
  withCachedData,
  type AirportSnapshot,
} from '@preflight/core/sources';
import { callBackend } from '@network/backend';
import { readCache, writeCache } from '@store/connection/actions';
import type { AppThunk } from '@store/index';
import { selectFavourites } from '@store/places';
import { selectHomeId } from '@store/settings';
import { files } from '@store/storage';
import {
  cacheChanged,
  selectSnapshot,
  snapshotsReceived,
  snapshotsRequested,
  snapshotsRestored,
} from '.';

const MAX_CACHED_AIRPORTS = 30;

const fileOf = (id: string) => `briefing-${id}`;

/** Brings these airports' cached snapshots into the store, where there are any. */
export const restoreSnapshots =
  (ids: string[]): AppThunk<Promise<(AirportSnapshot | undefined)[]>> =>
  async (dispatch, getState) => {
    const missing = ids.filter((id) => !selectSnapshot(getState(), id));
    const read = await Promise.all(
      missing.map((id) => dispatch(readCache(fileOf(id), airportSnapshotSchema)))
    );
    const cached = read.filter((snapshot) => snapshot !== undefined);
    if (cached.length > 0) dispatch(snapshotsRestored(cached));
    return ids.map((id) => selectSnapshot(getState(), id));
  };

/** The home airport and the favourites are never dropped. */
const cacheSnapshots =
  (snapshots: AirportSnapshot[]): AppThunk<Promise<unknown>> =>
  (dispatch, getState) => {
    const state = getState();
    const ids = [
      ...new Set([...snapshots.map(({ airport }) => airport.id), ...state.briefing.cachedIds]),
    ];
    const kept = [selectHomeId(state), ...selectFavourites(state)];
    const dropped = ids.filter((id) => !kept.includes(id)).slice(MAX_CACHED_AIRPORTS);
    dispatch(cacheChanged(ids.filter((id) => !dropped.includes(id))));
    return Promise.all([
      ...snapshots.map((snapshot) => dispatch(writeCache(fileOf(snapshot.airport.id), snapshot))),
      ...dropped.map((id) => files.save(fileOf(id), undefined)),
    ]);
  };

const hasData = (snapshot: AirportSnapshot) =>
  sourceStates(snapshot).some(({ status }) => status?.fetchedAt ?? status?.ok);

const fetchSnapshots =
  (airports: Airport[]): AppThunk<Promise<AirportSnapshot[]>> =>
  async (dispatch) => {
    const ids = airports.map(({ id }) => id);
    dispatch(snapshotsRequested(ids));
    const fresh = await collectSnapshots(
      airports,
      (path, query, reply) => callBackend({ path, query, reply }),
      Date.now
    );
    const cached = await dispatch(restoreSnapshots(ids));
    const snapshots = fresh.map((snapshot, index) => withCachedData(snapshot, cached[index]));
    dispatch(snapshotsReceived(snapshots));
    // A failure is cached too, or the next launch would open on the GO from before it.
    await dispatch(cacheSnapshots(snapshots.filter(hasData)));
    return snapshots;
  };

const inFlight = new Map<string, Promise<AirportSnapshot>>();

/**
 * Asks the backend for these airports' reports and notices, and caches them. It never rejects: a
 * source that fails is marked as failed, and keeps its cached data with that data's age.
 */
export const loadSnapshots =
  (airports: Airport[]): AppThunk<Promise<AirportSnapshot[]>> =>
  (dispatch) => {
    const due = airports.filter(({ id }) => !inFlight.has(id));
    if (due.length > 0) {
      const loading = dispatch(fetchSnapshots(due)).finally(() =>
        due.forEach(({ id }) => inFlight.delete(id))
      );
      due.forEach(({ id }, index) =>
        inFlight.set(
          id,
          loading.then((snapshots) => snapshots[index]!)
        )
      );
    }
    return Promise.all(airports.map(({ id }) => inFlight.get(id)!));
  };
