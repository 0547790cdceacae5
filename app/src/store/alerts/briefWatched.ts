import {
  homeFinding,
  homeWatch,
  isUpcoming,
  routeFindings,
  routeWatch,
  type Finding,
} from '@preflight/core/alerts';
import { briefRoute, routeTitle, type Route } from '@preflight/core/planning';
import { decodeSnapshot, judge } from '@preflight/core/verdict';
import { i18n } from '@i18n';
import { selectOnline } from '@store/connection';
import type { AppThunk, RootState } from '@store/index';
import { selectSavedRoutes } from '@store/planning';
import { fetchRouteSnapshot } from '@store/planning/actions';
import { selectHomeId, selectMinimums, selectUnits } from '@store/settings';
import { loadHome } from './home';
import { planOf } from './savedRoute';

/** The findings of one watch, or why it has none. */
type Outcome = Finding[] | string;

const judgeOptions = (state: RootState) => ({
  minimums: selectMinimums(state),
  wording: { units: selectUnits(state), now: Date.now() },
  offline: !selectOnline(state),
});

const briefHome =
  (home: string): AppThunk<Promise<Outcome>> =>
  async (dispatch, getState) => {
    const snapshot = await dispatch(loadHome());
    if (!snapshot) return i18n.t('alerts:homeUnknown', { home });
    return [homeFinding(home, judge(decodeSnapshot(snapshot), judgeOptions(getState())))];
  };

const briefSavedRoute =
  (route: Route): AppThunk<Promise<Outcome>> =>
  async (_dispatch, getState) => {
    const plan = await planOf(route, getState());
    if (!plan) return i18n.t('alerts:routeUnchecked', { route: routeTitle(route) });
    const briefed = briefRoute(await fetchRouteSnapshot(plan), judgeOptions(getState()));
    return routeFindings(route, briefed, Date.now());
  };

interface WatchResults {
  watched: string[];
  findings: Finding[];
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
  const findings = outcomes.flatMap((outcome) => (typeof outcome === 'string' ? [] : outcome));
  const failures = [
    ...findings.flatMap(({ verdict }) =>
      // Alerts do not watch the terrain, which stays where it was.
      verdict.warnings.filter(({ about }) => about !== 'terrain').map(({ title }) => title)
    ),
    ...outcomes.filter((outcome) => typeof outcome === 'string'),
  ];
  const watched = [homeWatch(home), ...routes.map(routeWatch)];
  return { watched, findings, failures: [...new Set(failures)] };
};
