import { localBilling } from '@network/billing/local';
import type { BillingService } from '@network/billing/service';
import { buildSettings, isReleaseBuild } from './buildSettings';

/** A release build always sells through its store. A debug build does with `BILLING=store`. */
export const billingService = (): BillingService =>
  isReleaseBuild || buildSettings.BILLING === 'store'
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- other builds never load the store's library
      require('./store/storeBilling').storeBilling
    : localBilling;
