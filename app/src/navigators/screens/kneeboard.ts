import { Kneeboard } from '@screens/Kneeboard';
import type { ScreensOf } from '../routing';

export type KneeboardParams = {
  Kneeboard: undefined;
};

export const kneeboardScreens: ScreensOf<KneeboardParams> = {
  Kneeboard: () => Kneeboard,
};
