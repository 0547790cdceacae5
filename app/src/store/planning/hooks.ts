import { endsOf, type RouteSnapshot } from '@preflight/core/planning';
import { sourceStates } from '@preflight/core/sources';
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

/** Terrain is left out, as a server without it stays so, and so is what a waypoint is never asked. */
function hasFailure(snapshot: RouteSnapshot): boolean {
  const ends = endsOf(snapshot.route.points);
  const atAirports = snapshot.airports.flatMap((one) =>
    sourceStates(one).filter(({ whenOverflown }) => whenOverflown || ends.includes(one.airport.id))
  );
  return [...sourceStates(snapshot), ...atAirports].some(
    ({ name, status }) => name !== 'terrain' && status?.ok === false
  );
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
  return { snapshot, loading: refreshing, reload: refresh };
}
