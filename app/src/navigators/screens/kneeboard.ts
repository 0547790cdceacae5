import { Credits } from '@screens/Credits';
import type { ScreensOf } from '../routing';

export type KneeboardParams = {
  Kneeboard: undefined;
};

export const kneeboardScreens: ScreensOf<KneeboardParams> = {
  Kneeboard: () => Credits,
};
