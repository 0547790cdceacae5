import { useAlertChecks, useHomeWidget } from '@store/alerts/hooks';
import { useBillingRefresh, useCodeLinks } from '@store/billing/hooks';
import { useContentUpdates } from '@store/content/hooks';
import { useHistorySync } from '@store/history/hooks';

/** The work that goes on whichever screen is open. It starts once navigation is ready. */
export const BackgroundTasks = () => {
  useCodeLinks();
  useBillingRefresh();
  useContentUpdates();
  useHistorySync();
  useAlertChecks();
  useHomeWidget();
  return null;
};
