import { HistoryList } from '@screens/HistoryList';
import { PastBriefing } from '@screens/PastBriefing';
import type { ScreensOf } from '../routing';

export type HistoryParams = {
  History: undefined;
  SavedBriefing: { id: string };
};

export const historyScreens: ScreensOf<HistoryParams> = {
  History: () => HistoryList,
  SavedBriefing: () => PastBriefing,
};
