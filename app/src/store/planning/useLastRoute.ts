import { endsOf, type RouteSnapshot } from '@preflight/core/planning';
import { fromIso, MINUTE, type Instant } from '@preflight/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { config } from '@config';
import { selectOnline } from '@store/connection';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectLastRoute } from './index';
import { refreshLastRoute, restoreLastRoute } from './lastRoute';

/** The last route briefing built, as it was last fetched. */
export function useLastRoute(): RouteSnapshot | undefined {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(restoreLastRoute()), [dispatch]);
  return useAppSelector(selectLastRoute);
}

/** Terrain is left out, as a server without it stays so. A waypoint's notices are never asked for. */
function hasFailure({ route, tfr, winds, airports }: RouteSnapshot): boolean {
  const replies = airports.flatMap(({ airport, metar, taf, notam }) =>
    endsOf(route.points).includes(airport.id) ? [metar, taf, notam] : [metar, taf]
  );
  return [tfr, winds, ...replies].some(({ status }) => !status.ok);
}

/** The same, renewed at intervals while the screen is in view. */
export function useLiveRoute(now: Instant) {
  const dispatch = useAppDispatch();
  const snapshot = useLastRoute();
  const online = useAppSelector(selectOnline);
  const focused = useIsFocused();
  const [loading, setLoading] = useState(false);

  const reload = useCallback(async () => {
    setLoading(true);
    await dispatch(refreshLastRoute());
    setLoading(false);
  }, [dispatch]);

  const due =
    snapshot &&
    now - fromIso(snapshot.takenAt) >= (hasFailure(snapshot) ? MINUTE : config.reloadAfterMs);
  useEffect(() => {
    if (due && focused && online) void reload();
  }, [due, focused, online, reload]);

  return { snapshot, offline: !online, loading, reload };
}
