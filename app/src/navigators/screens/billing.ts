import { Credits } from '@screens/Credits';
import type { ScreensOf } from '../routing';

export type BillingParams = {
  Subscribe: undefined;
  Account: undefined;
};

export const billingScreens: ScreensOf<BillingParams> = {
  Subscribe: () => Credits,
  Account: () => Credits,
};
