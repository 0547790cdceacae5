import {
  homeCheck,
  homeWatch,
  isUpcoming,
  routeChecks,
  routeWatch,
  type StationCheck,
} from '@preflight/core/alerts';
import { brief } from '@preflight/core/briefing';
import { routeTitle, type Route } from '@preflight/core/planning';
import { i18n } from '@i18n';
import { selectBriefingRequest } from '@store/briefing';
import type { AppThunk } from '@store/index';
import { selectSavedRoutes } from '@store/planning';
import { fetchRouteSnapshot } from '@store/planning/actions';
import { selectHomeId } from '@store/settings';
import { loadHome } from './home';
import { planOf } from './savedRoute';

/** The checks of one watch, or why it has none. */
type Outcome = StationCheck[] | string;

const briefHome =
  (home: string): AppThunk<Promise<Outcome>> =>
  async (dispatch, getState) => {
    const snapshot = await dispatch(loadHome());
    if (!snapshot) return i18n.t('alerts:homeUnknown', { home });
    return [homeCheck(brief(snapshot, selectBriefingRequest(getState(), Date.now())))];
  };

const briefSavedRoute =
  (route: Route): AppThunk<Promise<Outcome>> =>
  async (_dispatch, getState) => {
    const plan = await planOf(route, getState());
    if (!plan) return i18n.t('alerts:routeUnchecked', { route: routeTitle(route) });
    const snapshot = await fetchRouteSnapshot(plan);
    return routeChecks(brief(snapshot, selectBriefingRequest(getState(), Date.now())));
  };

interface WatchResults {
  watched: string[];
  checks: StationCheck[];
  failures: string[];
}

/** Briefs the home airport and each saved upcoming route. */
export const briefWatched = (): AppThunk<Promise<WatchResults>> => async (dispatch, getState) => {
  const home = selectHomeId(getState());
  const routes = selectSavedRoutes(getState()).filter((route) => isUpcoming(route, Date.now()));
  const outcomes = await Promise.all([
    dispatch(briefHome(home)),
    ...routes.map((route) => dispatch(briefSavedRoute(route))),
  ]);
  const checks = outcomes.flatMap((outcome) => (typeof outcome === 'string' ? [] : outcome));
  const failures = [
    ...checks.flatMap(({ verdict }) =>
      // Alerts do not watch the terrain, which stays where it was.
      verdict.warnings.filter(({ about }) => about !== 'terrain').map(({ title }) => title)
    ),
    ...outcomes.filter((outcome) => typeof outcome === 'string'),
  ];
  const watched = [homeWatch(home), ...routes.map(routeWatch)];
  return { watched, checks, failures: [...new Set(failures)] };
};
