import {
  recoveryCodeReplySchema,
  signedInReplySchema,
  type Credentials,
  type Recovery,
} from '@preflight/core/api';
import { z } from 'zod';
import { BackendError, callBackend } from '@network/backend';
import { callAsInstall } from '@network/install';
import { currentSession, setSignedIn } from '@network/session';
import { entitlementReceived } from '@store/billing';
import { refreshEntitlement } from '@store/billing/actions';
import { releaseHistory } from '@store/history/actions';
import type { AppThunk } from '@store/index';
import { accountChanged } from '.';

export type AuthMethod = 'sign-in' | 'sign-up' | 'recover';

/** Gives the new recovery code, where the method makes one. */
export const authenticate =
  (method: AuthMethod, body: Credentials | Recovery): AppThunk<Promise<string | undefined>> =>
  async (dispatch) => {
    const { token, account, entitlement, recoveryCode } = await callAsInstall({
      method: 'POST',
      path: `/auth/${method}`,
      body,
      reply: signedInReplySchema,
    });
    await setSignedIn({ token, account });
    dispatch(accountChanged(account));
    dispatch(entitlementReceived(entitlement));
    return recoveryCode;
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

/** False if the session had ended: an earlier try may have done it, with only the reply lost. */
export const deleteAccount =
  (password: string): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const path = '/auth/delete-account';
    const deleted = await callAsInstall({
      method: 'POST',
      path,
      body: { password },
      reply: z.unknown(),
    }).then(
      () => true,
      (error) => {
        if (error instanceof BackendError && error.refusal?.code === 'sign_in_required')
          return false;
        throw error;
      }
    );
    await dispatch(releaseHistory());
    await dispatch(leaveAccount());
    return deleted;
  };

export const fetchNewRecoveryCode = (password: string): Promise<string> =>
  callAsInstall({
    method: 'POST',
    path: '/auth/recovery-code',
    body: { password },
    reply: recoveryCodeReplySchema,
  }).then(({ recoveryCode }) => recoveryCode);
