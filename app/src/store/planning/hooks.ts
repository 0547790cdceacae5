import type { RouteSnapshot } from '@preflight/core/planning';
import { sourceStates } from '@preflight/core/sources';
import { fromIso, MINUTE } from '@preflight/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { config } from '@config';
import { selectOnline } from '@store/connection';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { useRefresh } from '@store/useRefresh';
import { selectShownRoute, type RouteSlot } from '.';
import { refreshRoute, restoreRoutes } from './actions';

/** A route briefing, as it was last fetched. */
export function useShownRoute(slot: RouteSlot): RouteSnapshot | undefined {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(restoreRoutes()), [dispatch]);
  return useAppSelector((state) => selectShownRoute(state, slot));
}

/** Terrain is left out, as a server without it stays so. */
const hasFailure = (snapshot: RouteSnapshot): boolean =>
  [snapshot, ...snapshot.airports]
    .flatMap(sourceStates)
    .some(({ name, status }) => name !== 'terrain' && status?.ok === false);

/** The same, renewed at intervals while the screen is in view. */
export function useLiveRoute(slot: RouteSlot) {
  const dispatch = useAppDispatch();
  const snapshot = useShownRoute(slot);
  const online = useAppSelector(selectOnline);
  const focused = useIsFocused();
  const { refresh, refreshing } = useRefresh(() => dispatch(refreshRoute(slot)), {
    enabled: !!snapshot && focused && online,
    everyMs: snapshot && hasFailure(snapshot) ? MINUTE : config.reloadAfterMs,
    askedAt: snapshot && fromIso(snapshot.takenAt),
    onlyWhenDue: true,
  });
  return { snapshot, loading: refreshing, reload: refresh };
}
