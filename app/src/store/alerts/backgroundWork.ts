import { MINUTE } from '@preflight/core/time';
import { refreshEntitlement } from '@store/billing/actions';
import { launchStore } from '@store/launch';
import { selectAlerts } from '.';
import { checkIfDue } from './actions';
import { updateWidget, refreshHome } from './home';

/** The system's timing is loose, and a wake that is skipped costs another half hour. */
const EARLY_WAKE = 10 * MINUTE;

/** What is done each time the system wakes the app, with or without a screen. */
export async function workInBackground(): Promise<void> {
  const { store, flush } = await launchStore();
  const { dispatch, getState } = store;
  try {
    // Pro may have been renewed, or refunded, since the app was last open.
    if (selectAlerts(getState()).alertsOn) await dispatch(refreshEntitlement());
    await dispatch(checkIfDue(EARLY_WAKE));
  } finally {
    await flush();
  }
  await dispatch(refreshHome());
  await dispatch(updateWidget());
  await flush();
}
