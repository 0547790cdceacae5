import { SECOND } from '@preflight/core/time';
import { decodeSnapshot } from '@preflight/core/verdict';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { config } from '@config';
import { loadDirectory } from '@content/directory';
import { useOnForeground } from '@device/foreground';
import { selectDemo, selectOnline } from '@store/connection';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { airportBriefed } from '@store/places';
import { loadSnapshot, restoreSnapshot } from './load';
import { selectIsLoading, selectSnapshot } from './slice';

const RETRY_AFTER = 30 * SECOND;
const LEAST_PAUSE = SECOND;

/**
 * An airport's snapshot: the cached one at once, then a fresh one. While the screen is in view it
 * is renewed at intervals, on coming to the front, and when the connection changes.
 */
export function useLiveSnapshot(id: string) {
  const dispatch = useAppDispatch();
  const snapshot = useAppSelector((state) => selectSnapshot(state, id));
  const loading = useAppSelector((state) => selectIsLoading(state, id));
  const online = useAppSelector(selectOnline);
  const demo = useAppSelector(selectDemo);
  const focused = useIsFocused();
  const [unknownId, setUnknownId] = useState<string>();

  const reload = useCallback(async () => {
    // The cache first, so that it is drawn without waiting for the directory.
    const cached = await dispatch(restoreSnapshot(id));
    const airport = (await loadDirectory()).find(id) ?? cached?.airport;
    if (!airport) setUnknownId(id);
    // A newer directory may know the airport by another code.
    else if (airport.id !== id) dispatch(airportBriefed(airport.id));
    else await dispatch(loadSnapshot(airport));
  }, [dispatch, id]);

  useEffect(() => {
    if (focused) void reload();
  }, [focused, online, demo, reload]);

  useOnForeground(() => focused && void reload());

  useEffect(() => {
    if (!snapshot || !focused || !online || loading) return undefined;
    const { sources, takenAt } = decodeSnapshot(snapshot);
    const failed = Object.values(sources).some(({ ok }) => !ok);
    // Counted from the asking: replies that waited while the phone slept are already due.
    const dueIn = Math.min(takenAt - Date.now(), 0) + (failed ? RETRY_AFTER : config.reloadAfterMs);
    const timer = setTimeout(reload, Math.max(dueIn, LEAST_PAUSE));
    return () => clearTimeout(timer);
  }, [snapshot, focused, online, loading, reload]);

  return { snapshot, loading, offline: !online, unknown: unknownId === id, reload };
}
