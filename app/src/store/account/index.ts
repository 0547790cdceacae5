import { accountSchema, type Account } from '@preflight/core/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { backendChanged } from '@store/connection';
import type { RootState } from '@store/index';
import { persisted } from '@store/storage/persisted';

const schema = z.object({
  /** A copy, for screens, of who the session in the keychain is signed in as. */
  account: accountSchema.nullable(),
  /** The account that the backend signed this phone out of, until the pilot has read why. */
  ended: accountSchema.extend({ deleted: z.boolean() }).nullable().default(null),
  /** The pilot has chosen to leave what the install owns on the phone. */
  moveDeclined: z.boolean().default(false),
});

const initialState: z.infer<typeof schema> = { account: null, ended: null, moveDeclined: false };

const forgetEnded = (state: typeof initialState) => ({ ...state, ended: null });

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged(_state, { payload }: PayloadAction<Account | null>) {
      return { ...initialState, account: payload };
    },
    moveDeclinedChanged(state, { payload }: PayloadAction<boolean>) {
      state.moveDeclined = payload;
    },
    sessionEnded(state, { payload }: PayloadAction<Account>) {
      state.ended = { ...payload, deleted: false };
    },
    accountGone(state, { payload: id }: PayloadAction<string>) {
      if (state.ended?.id === id) state.ended.deleted = true;
    },
    endSeen: forgetEnded,
  },
  extraReducers: (builder) => builder.addCase(backendChanged, forgetEnded),
});

export const { accountChanged, moveDeclinedChanged, sessionEnded, accountGone, endSeen } =
  slice.actions;

export const reducer = persisted(slice.reducer, { name: 'account', schema });

export const selectAccount = (state: RootState) => state.account.account;
export const selectEnded = (state: RootState) => state.account.ended;
export const selectMoveDeclined = (state: RootState) => state.account.moveDeclined;
