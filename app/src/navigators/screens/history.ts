import { Credits } from '@screens/Credits';
import type { ScreensOf } from '../routing';

export type HistoryParams = {
  History: undefined;
};

export const historyScreens: ScreensOf<HistoryParams> = {
  History: () => Credits,
};
