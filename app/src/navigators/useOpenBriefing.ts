import type { Instant } from '@preflight/core/time';
import { restoreSnapshots } from '@store/briefing/actions';
import { useAppDispatch } from '@store/hooks';
import { airportBriefed } from '@store/places';
import { useScreens } from './routing';

/** Shows an airport on Brief, from any screen, for now or for a later time. */
export function useOpenBriefing(): (airportId: string, at?: Instant) => void {
  const dispatch = useAppDispatch();
  const screens = useScreens();
  return (airportId, at) => {
    // The file is read while the screens change.
    dispatch(restoreSnapshots([airportId]));
    dispatch(airportBriefed(airportId));
    const params = at === undefined ? undefined : { airportId, at, chosenAt: Date.now() };
    screens.navigate('BriefTab', { screen: 'Brief', params, pop: true });
  };
}
