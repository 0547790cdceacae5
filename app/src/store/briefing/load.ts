import type { Airport } from '@preflight/core/airports';
import {
  airportSnapshotSchema,
  BRIEFING_SOURCES,
  collectSnapshot,
  withCachedData,
  type AirportSnapshot,
} from '@preflight/core/verdict';
import { z } from 'zod';
import { callBackend } from '@network/backend';
import { selectDemo } from '@store/connection';
import type { AppThunk } from '@store/index';
import { fileShelf } from '@store/persistence/shelves';
import { selectHomeId } from '@store/settings';
import {
  cacheChanged,
  selectSnapshot,
  snapshotReceived,
  snapshotRequested,
  snapshotRestored,
} from './slice';

const MAX_CACHED_AIRPORTS = 30;

const fileSchema = z.object({ demo: z.boolean(), snapshot: airportSnapshotSchema });
const fileOf = (id: string) => `briefing-${id}`;

/** Brings an airport's cached snapshot into the store, if there is one. */
export const restoreSnapshot =
  (id: string): AppThunk<Promise<AirportSnapshot | undefined>> =>
  async (dispatch, getState) => {
    if (!selectSnapshot(getState(), id)) {
      const file = await fileShelf.load(fileOf(id), (stored) => fileSchema.safeParse(stored).data);
      // Demo data must never stand in for live data.
      if (file?.demo === selectDemo(getState())) dispatch(snapshotRestored(file.snapshot));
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
      fileShelf.save(fileOf(id), { demo: selectDemo(state), snapshot }),
      ...dropped.map((other) => fileShelf.save(fileOf(other), undefined)),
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
    const hasData = BRIEFING_SOURCES.some(
      (source) => snapshot[source].status.fetchedAt ?? snapshot[source].status.ok
    );
    if (hasData) await dispatch(cacheSnapshot(snapshot));
    return snapshot;
  };

const underWay = new Map<string, Promise<AirportSnapshot>>();

/**
 * Asks the backend for an airport's reports and notices, and caches them. It never rejects: a
 * source that fails is marked as failed, and keeps its cached data with that data's age.
 */
export const loadSnapshot =
  (airport: Airport): AppThunk<Promise<AirportSnapshot>> =>
  (dispatch) => {
    const { id } = airport;
    const loading =
      underWay.get(id) ?? dispatch(fetchSnapshot(airport)).finally(() => underWay.delete(id));
    underWay.set(id, loading);
    return loading;
  };
