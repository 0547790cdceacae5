import { useAppDispatch } from '@store/hooks';
import { airportBriefed } from '@store/places';
import { useScreens } from './routing';

/** Shows an airport on Brief, from any screen. */
export function useOpenBriefing(): (airportId: string) => void {
  const dispatch = useAppDispatch();
  const screens = useScreens();
  return (airportId) => {
    dispatch(airportBriefed(airportId));
    screens.navigate('BriefTab', { screen: 'Brief', pop: true });
  };
}
