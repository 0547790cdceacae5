import { restoreSnapshots } from '@store/briefing/actions';
import { useAppDispatch } from '@store/hooks';
import { airportBriefed } from '@store/places';
import { useScreens } from './routing';

/** Shows an airport on Brief, from any screen. */
export function useOpenBriefing(): (airportId: string) => void {
  const dispatch = useAppDispatch();
  const screens = useScreens();
  return (airportId) => {
    // The file is read while the screens change.
    dispatch(restoreSnapshots([airportId]));
    dispatch(airportBriefed(airportId));
    screens.navigate('BriefTab', { screen: 'Brief', pop: true });
  };
}
