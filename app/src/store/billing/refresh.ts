import { currentSession } from '@network/session';
import { billingService } from '@platform/billing';
import { accountChanged, selectAccount } from '@store/account';
import type { AppThunk } from '@store/index';
import { entitlementReceived, selectEntitlement } from '.';

/** The backend may have ended the session, and a keychain can outlive or lose the app's data. */
const followSession = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const account = (await currentSession())?.signedIn?.account ?? null;
  if (account?.id !== selectAccount(getState())?.id) dispatch(accountChanged(account));
};

const ask = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const known = () => [selectEntitlement(getState()), selectAccount(getState())];
  const before = known();
  const entitlement = await billingService().entitlement();
  // A slow reply must not undo a grant or a sign-in that overtook it.
  if (known().some((value, index) => value !== before[index])) return dispatch(ask());
  await dispatch(followSession());
  dispatch(entitlementReceived(entitlement));
};

/** Asks the backend who has Pro. Without an answer, the cached entitlement stands until it lapses. */
export const refreshEntitlement = (): AppThunk<Promise<void>> => (dispatch) =>
  dispatch(ask()).catch(() => undefined);
