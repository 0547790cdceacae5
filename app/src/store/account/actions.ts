import {
  entitlementSchema,
  recoveryCodeReplySchema,
  signedInReplySchema,
  type Credentials,
  type Recovery,
} from '@preflight/core/api';
import { z } from 'zod';
import { BackendError, callBackend } from '@network/backend';
import { postAsInstall } from '@network/install';
import { currentSession, setSignedIn } from '@network/session';
import { codesMoved, entitlementReceived, INSTALL, selectEntitlement } from '@store/billing';
import { refreshEntitlement, sendPendingCodes } from '@store/billing/actions';
import { claimHistory } from '@store/history/actions';
import type { AppThunk } from '@store/index';
import { accountChanged, selectAccount } from '.';
import { followSession, goneAccounts, releaseAccount } from './followSession';

export type AuthMethod = 'sign-in' | 'sign-up' | 'recover';

/** Gives the new recovery code, where the method makes one. Nothing changes owner. */
export const authenticate =
  (method: AuthMethod, body: Credentials | Recovery): AppThunk<Promise<string | undefined>> =>
  async (dispatch) => {
    const reply = await postAsInstall(`/auth/${method}`, body, signedInReplySchema);
    const { token, account, entitlement, recoveryCode } = reply;
    await setSignedIn({ token, account });
    dispatch(accountChanged(account));
    dispatch(entitlementReceived(entitlement));
    return recoveryCode;
  };

/** The pilot says that what the install owns is theirs. */
export const moveToAccount = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const userId = selectAccount(getState())?.id;
  const pro = selectEntitlement(getState())?.onInstall;
  const entitlement = pro && (await postAsInstall('/auth/move-pro', {}, entitlementSchema));
  if (!userId || userId !== selectAccount(getState())?.id) return;
  if (entitlement) dispatch(entitlementReceived(entitlement));
  dispatch(codesMoved({ from: INSTALL, to: userId }));
  await dispatch(claimHistory(userId));
  void dispatch(sendPendingCodes());
};

const leaveAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  await setSignedIn(undefined);
  dispatch(accountChanged(null));
  dispatch(refreshEntitlement());
};

/** Works offline too: the phone forgets the token whether or not the backend hears of it. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch) => {
  const call = { method: 'POST', path: '/auth/sign-out', body: {}, reply: z.unknown() } as const;
  // With the account's session already gone, the call would end the install's, and lose its Pro.
  if ((await currentSession())?.signedIn) await callBackend(call).catch(() => undefined);
  await dispatch(leaveAccount());
};

/**
 * Gives whether the account is deleted. With the session ended, it is only if an earlier try or
 * another phone did it.
 */
export const deleteAccount =
  (password: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const userId = selectAccount(getState())?.id;
    if (!userId) return false;
    try {
      await postAsInstall('/auth/delete-account', { password }, z.unknown());
    } catch (error) {
      const signedOut = error instanceof BackendError && error.refusal?.code === 'sign_in_required';
      if (!signedOut) throw error;
      if ((await goneAccounts([userId])).length === 0) {
        await dispatch(followSession());
        return false;
      }
    }
    await dispatch(leaveAccount());
    await dispatch(releaseAccount(userId));
    void dispatch(sendPendingCodes());
    return true;
  };

export const fetchNewRecoveryCode = async (password: string): Promise<string> =>
  (await postAsInstall('/auth/recovery-code', { password }, recoveryCodeReplySchema)).recoveryCode;
