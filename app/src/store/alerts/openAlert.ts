import { navigationRef } from '@navigators/routing';
import type { PushTarget } from '@platform/pushService';
import { selectIsPro } from '@store/billing';
import type { AppThunk } from '@store/index';
import { airportBriefed } from '@store/places';
import { selectSavedRoutes } from '@store/planning';
import { openSavedRoute } from '@store/planning/savedRoute';

/** Opens the briefing that an alert is about. For a route that cannot be built, its station. */
export const openAlert =
  ({ station, routeId }: PushTarget): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const state = getState();
    const route = selectSavedRoutes(state).find(({ id }) => id === routeId);
    if (route && selectIsPro(state) && (await dispatch(openSavedRoute(route)))) {
      navigationRef.navigate('RouteTab', { screen: 'RouteBrief', initial: false, pop: true });
    } else {
      dispatch(airportBriefed(station));
      navigationRef.navigate('BriefTab', { screen: 'Brief', pop: true });
    }
  };
