import {
  recoveryCodeReplySchema,
  signedInReplySchema,
  type Credentials,
  type Recovery,
} from '@preflight/core/api';
import { z } from 'zod';
import { callBackend } from '@network/backend';
import { callAsInstall } from '@network/install';
import { setSignedIn } from '@network/session';
import { entitlementReceived } from '@store/billing';
import { refreshEntitlement } from '@store/billing/refresh';
import { releaseHistory } from '@store/history/actions';
import type { AppThunk } from '@store/index';
import { accountChanged } from '.';

export type WayIn = 'sign-in' | 'sign-up' | 'recover';

/** Gives the new recovery code, where the way in makes one. */
export const enterAccount =
  (way: WayIn, body: Credentials | Recovery): AppThunk<Promise<string | undefined>> =>
  async (dispatch) => {
    const { token, account, entitlement, recoveryCode } = await callAsInstall({
      method: 'POST',
      path: `/auth/${way}`,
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
  await callBackend(call).catch(() => undefined);
  await dispatch(leaveAccount());
};

export const deleteAccount =
  (password: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const path = '/auth/delete-account';
    await callAsInstall({ method: 'POST', path, body: { password }, reply: z.unknown() });
    await dispatch(releaseHistory());
    await dispatch(leaveAccount());
  };

export const fetchNewRecoveryCode = (password: string): Promise<string> =>
  callAsInstall({
    method: 'POST',
    path: '/auth/recovery-code',
    body: { password },
    reply: recoveryCodeReplySchema,
  }).then(({ recoveryCode }) => recoveryCode);
