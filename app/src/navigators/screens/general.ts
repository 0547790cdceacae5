import { AirportDetails } from '@screens/AirportDetails';
import { AirportFinder } from '@screens/AirportFinder';
import { Credits } from '@screens/Credits';
import { FirstRun } from '@screens/FirstRun';
import { MinimumsForm } from '@screens/MinimumsForm';
import { MoreMenu } from '@screens/MoreMenu';
import { NearbyStations } from '@screens/NearbyStations';
import { Preferences } from '@screens/Preferences';
import type { ScreensOf } from '../routing';

export type GeneralParams = {
  Setup: undefined;
  More: undefined;
  /** Choosing a match opens its briefing or, for the directory, its details. */
  Search: { opens: 'briefing' | 'details' };
  Nearby: undefined;
  Airport: { id: string };
  Minimums: undefined;
  Settings: undefined;
  Credits: undefined;
};

export const generalScreens: ScreensOf<GeneralParams> = {
  Setup: () => FirstRun,
  More: () => MoreMenu,
  Search: () => AirportFinder,
  Nearby: () => NearbyStations,
  Airport: () => AirportDetails,
  Minimums: () => MinimumsForm,
  Settings: () => Preferences,
  Credits: () => Credits,
};
