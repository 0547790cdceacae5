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
import type { AppThunk, RootState } from '@store/index';
import { selectSavedRoutes } from '@store/planning';
import { fetchRoute } from '@store/planning/actions';
import { planOf } from '@store/planning/savedRoute';
import { selectHomeId } from '@store/settings';
import { loadHome } from './home';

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
  async (dispatch, getState) => {
    const plan = await dispatch(planOf(route));
    if (!plan) return i18n.t('alerts:routeUnchecked', { route: routeTitle(route) });
    const snapshot = await dispatch(fetchRoute(plan));
    return routeChecks(brief(snapshot, selectBriefingRequest(getState(), Date.now())));
  };

interface WatchResults {
  watched: string[];
  checks: StationCheck[];
  failures: string[];
}

const upcomingRoutes = (state: RootState) =>
  selectSavedRoutes(state).filter((route) => isUpcoming(route, Date.now()));

/** The names of all that a check would now brief. */
export const watchesOf = (state: RootState): string[] => [
  homeWatch(selectHomeId(state)),
  ...upcomingRoutes(state).map(routeWatch),
];

/** Briefs the home airport and each saved upcoming route. */
export const briefWatched = (): AppThunk<Promise<WatchResults>> => async (dispatch, getState) => {
  const home = selectHomeId(getState());
  const routes = upcomingRoutes(getState());
  const watched = watchesOf(getState());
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
  return { watched, checks, failures: [...new Set(failures)] };
};
