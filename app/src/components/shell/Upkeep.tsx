import { useBillingUpkeep } from '@store/billing/useBillingUpkeep';

/** The work that goes on whichever screen is open. It starts once navigation is ready. */
export const Upkeep = () => {
  useBillingUpkeep();
  return null;
};
