import { endsOf, type RouteSnapshot } from '@preflight/core/planning';
import { fromIso, MINUTE } from '@preflight/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { config } from '@config';
import { selectOnline } from '@store/connection';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { useRefresh } from '@store/useRefresh';
import { selectLastRoute } from '.';
import { refreshLastRoute, restoreLastRoute } from './actions';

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
export function useLiveRoute() {
  const dispatch = useAppDispatch();
  const snapshot = useLastRoute();
  const online = useAppSelector(selectOnline);
  const focused = useIsFocused();
  const { refresh, refreshing } = useRefresh(() => dispatch(refreshLastRoute()), {
    enabled: !!snapshot && focused && online,
    everyMs: snapshot && hasFailure(snapshot) ? MINUTE : config.reloadAfterMs,
    askedAt: snapshot && fromIso(snapshot.takenAt),
    onlyWhenDue: true,
  });
  return { snapshot, offline: !online, loading: refreshing, reload: refresh };
}
