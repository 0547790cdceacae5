import type { ProFeature } from '@components/billing/proFeatures';
import { AccountPage } from '@screens/AccountPage';
import { Subscribe } from '@screens/Subscribe';
import type { ScreensOf } from '../routing';

export type BillingParams = {
  /** `feature` is the locked one that the pilot was going to; `codeFirst` follows a code's link. */
  Subscribe: { feature?: ProFeature; codeFirst?: boolean } | undefined;
  Account: undefined;
};

export const billingScreens: ScreensOf<BillingParams> = {
  Subscribe: () => Subscribe,
  Account: () => AccountPage,
};
