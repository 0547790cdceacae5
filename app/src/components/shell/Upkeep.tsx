import { useAlertsUpkeep } from '@store/alerts/useAlertsUpkeep';
import { useBillingUpkeep } from '@store/billing/useBillingUpkeep';
import { useContentUpkeep } from '@store/content/useContentUpkeep';
import { useHistoryUpkeep } from '@store/history/useHistoryUpkeep';

/** The work that goes on whichever screen is open. It starts once navigation is ready. */
export const Upkeep = () => {
  useBillingUpkeep();
  useContentUpkeep();
  useHistoryUpkeep();
  useAlertsUpkeep();
  return null;
};
