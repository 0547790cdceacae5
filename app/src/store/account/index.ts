import { accountSchema, type Account } from '@preflight/core/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@store/index';
import { persisted } from '@store/storage/persisted';

// A copy, for screens, of who the session in the keychain is signed in as.
const initialState: { account: Account | null } = { account: null };

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged(state, { payload }: PayloadAction<Account | null>) {
      state.account = payload;
    },
  },
});

export const { accountChanged } = slice.actions;

export const reducer = persisted(slice.reducer, {
  name: 'account',
  schema: z.object({ account: accountSchema.nullable() }),
});

export const selectAccount = (state: RootState) => state.account.account;
