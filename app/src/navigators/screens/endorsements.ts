import { Credits } from '@screens/Credits';
import type { ScreensOf } from '../routing';

export type EndorsementsParams = {
  Endorsements: undefined;
};

export const endorsementsScreens: ScreensOf<EndorsementsParams> = {
  Endorsements: () => Credits,
};
