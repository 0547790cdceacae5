import {
  airportPoint,
  flownBy,
  namesToLookUp,
  resolvePoints,
  type Route,
  type RoutePlan,
} from '@preflight/core/planning';
import uuid from 'react-native-uuid';
import { loadDirectory } from '@content/directory';
import { lookUpWaypoints } from '@network/planning';
import { selectAircraft } from '@store/aircraft';
import type { AppThunk } from '@store/index';
import { buildRoute, readSavedBriefing } from './actions';

/** Undefined when its aircraft has been deleted, or a place cannot be found. */
export const planOf =
  (route: Route): AppThunk<Promise<RoutePlan | undefined>> =>
  async (dispatch, getState) => {
    const aircraft = selectAircraft(getState(), route.aircraftId);
    const directory = await loadDirectory();
    const lookedUp = await lookUpWaypoints(namesToLookUp(route.points)).catch(
      async () => (await dispatch(readSavedBriefing(route)))?.points
    );
    const found = lookedUp && resolvePoints(route.points, directory, lookedUp, route.stops);
    const alternate = route.alternate ? directory.find(route.alternate) : undefined;
    if (!aircraft || !found || 'problems' in found || (route.alternate && !alternate)) {
      return undefined;
    }
    return {
      ...flownBy(route, aircraft),
      points: found.points,
      alternate: alternate && airportPoint(alternate),
    };
  };

/** Briefs it for the Route tab, and says whether it could. */
export const openSavedRoute =
  (route: Route): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const plan = await dispatch(planOf(route));
    // Under an id of its own, so that an earlier briefing of it on the kneeboard is left alone.
    if (plan) await dispatch(buildRoute({ ...plan, route: { ...plan.route, id: uuid.v4() } }));
    return !!plan;
  };
