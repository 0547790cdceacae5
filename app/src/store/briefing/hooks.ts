import { SECOND } from '@preflight/core/time';
import { decodeSnapshot } from '@preflight/core/verdict';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { config } from '@config';
import { loadDirectory } from '@content/directory';
import { selectOnline } from '@store/connection';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { airportBriefed } from '@store/places';
import { useRefresh } from '@store/useRefresh';
import { selectIsLoading, selectSnapshot } from '.';
import { loadSnapshot, restoreSnapshot } from './actions';

const RETRY_AFTER = 30 * SECOND;

/** An airport's snapshot: the cached one at once, then fresh ones while the screen is in view. */
export function useLiveSnapshot(id: string) {
  const dispatch = useAppDispatch();
  const snapshot = useAppSelector((state) => selectSnapshot(state, id));
  const loading = useAppSelector((state) => selectIsLoading(state, id));
  const online = useAppSelector(selectOnline);
  const focused = useIsFocused();
  const [unknownId, setUnknownId] = useState<string>();

  async function load() {
    // The cache first, so that it is drawn without waiting for the directory.
    const cached = await dispatch(restoreSnapshot(id));
    const airport = (await loadDirectory()).find(id) ?? cached?.airport;
    if (!airport) setUnknownId(id);
    // A newer directory may know the airport by another code.
    else if (airport.id !== id) dispatch(airportBriefed(airport.id));
    else await dispatch(loadSnapshot(airport));
  }

  const decoded = snapshot && decodeSnapshot(snapshot);
  const failed = decoded?.sources.some(({ status }) => status?.ok === false);
  const wait = failed ? RETRY_AFTER : config.reloadAfterMs;
  const { refresh } = useRefresh(load, {
    enabled: focused,
    key: id,
    everyMs: snapshot && online && !loading ? wait : undefined,
    askedAt: decoded?.takenAt,
  });

  return { snapshot, loading, unknown: unknownId === id, reload: refresh };
}
