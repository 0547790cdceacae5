import { Credits } from '@screens/Credits';
import type { ScreensOf } from '../routing';

export type RecordsParams = {
  AircraftList: undefined;
  Logbook: undefined;
  Checklists: undefined;
};

export const recordsScreens: ScreensOf<RecordsParams> = {
  AircraftList: () => Credits,
  Logbook: () => Credits,
  Checklists: () => Credits,
};
