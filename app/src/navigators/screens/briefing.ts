import { Credits } from '@screens/Credits';
import type { ScreensOf } from '../routing';

export type BriefingParams = {
  Brief: undefined;
  DecodeText: undefined;
};

export const briefingScreens: ScreensOf<BriefingParams> = {
  Brief: () => Credits,
  DecodeText: () => Credits,
};
