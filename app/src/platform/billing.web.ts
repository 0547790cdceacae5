import { localBilling } from '@network/billing/local';
import type { BillingService } from '@network/billing/service';

export const billingService = (): BillingService => localBilling;
