import { AirportBrief } from '@screens/AirportBrief';
import { PasteDecoder } from '@screens/PasteDecoder';
import type { ScreensOf } from '../routing';

export type BriefingParams = {
  Brief: undefined;
  DecodeText: undefined;
};

export const briefingScreens: ScreensOf<BriefingParams> = {
  Brief: () => AirportBrief,
  DecodeText: () => PasteDecoder,
};
