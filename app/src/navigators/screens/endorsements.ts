import { EndorsementDesk } from '@screens/EndorsementDesk';
import type { ScreensOf } from '../routing';

export type EndorsementsParams = {
  Endorsements: undefined;
};

export const endorsementsScreens: ScreensOf<EndorsementsParams> = {
  Endorsements: () => EndorsementDesk,
};
