import { sourceStates } from '@preflight/core/sources';
import { fromIso, SECOND } from '@preflight/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { config } from '@config';
import { loadDirectory } from '@content/directory';
import { selectOnline } from '@store/connection';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { airportRenamed } from '@store/settings';
import { useRefresh } from '@store/useRefresh';
import { selectSnapshot } from '.';
import { loadSnapshots, restoreSnapshots } from './actions';

const RETRY_AFTER = 30 * SECOND;
const FIRST_SCREEN = 6;

/** These airports' snapshots: the cached ones at once, then fresh ones while the screen is in view. */
export function useLiveSnapshots(ids: string[]) {
  const dispatch = useAppDispatch();
  const snapshots = useAppSelector(
    (state) => ids.map((id) => selectSnapshot(state, id)),
    shallowEqual
  );
  const loading = useAppSelector((state) => ids.some((id) => state.briefing.loading[id]));
  const online = useAppSelector(selectOnline);
  const focused = useIsFocused();
  const [unknownIds, setUnknownIds] = useState<string[]>([]);

  async function load() {
    // The cache first, and of a long list its top, so that each is drawn without waiting for the rest.
    const parts = [ids.slice(0, FIRST_SCREEN), ids.slice(FIRST_SCREEN)];
    const cached = (
      await Promise.all(parts.map((part) => dispatch(restoreSnapshots(part))))
    ).flat();
    const directory = await loadDirectory();
    const found = ids.map((id, index) => directory.find(id) ?? cached[index]?.airport);
    if (found.includes(undefined)) setUnknownIds(ids.filter((_, index) => !found[index]));
    // A newer directory may know an airport by another code.
    ids.forEach((from, index) => {
      const to = found[index]?.id ?? from;
      if (to !== from) dispatch(airportRenamed({ from, to }));
    });
    await dispatch(loadSnapshots(found.filter((airport) => airport !== undefined)));
  }

  const present = snapshots.filter((snapshot) => snapshot !== undefined);
  const failed = present.flatMap(sourceStates).some(({ status }) => status?.ok === false);
  const wait = failed ? RETRY_AFTER : config.reloadAfterMs;
  const { refresh } = useRefresh(load, {
    enabled: focused,
    key: ids.join(),
    everyMs: present[0] && online && !loading ? wait : undefined,
    askedAt: present[0] && fromIso(present[0].takenAt),
  });

  return { snapshots, loading, unknownIds, reload: refresh };
}

export function useLiveSnapshot(id: string) {
  const { snapshots, unknownIds, ...rest } = useLiveSnapshots([id]);
  return { ...rest, snapshot: snapshots[0], unknown: unknownIds.includes(id) };
}
