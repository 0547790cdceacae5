import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountChanged, selectAccount } from '@store/account';
import { selectDemo } from '@store/connection';
import type { RootState } from '@store/index';
import type { Catalog } from './catalog';

export type SyncState = { is: 'idle' | 'running' | 'full' } | { is: 'failed'; message: string };

interface HistoryState {
  /** Read from its file after the first screen has drawn: see `files.ts`. */
  catalog?: Catalog;
  sync: SyncState;
}

const initialState: HistoryState = { sync: { is: 'idle' } };

const slice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    catalogChanged(state, { payload }: PayloadAction<Catalog>) {
      state.catalog = payload;
    },
    syncChanged(state, { payload }: PayloadAction<SyncState>) {
      state.sync = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountChanged, (state) => {
      state.sync = initialState.sync;
    }),
});

export const { catalogChanged, syncChanged } = slice.actions;
export const { reducer } = slice;

export const selectCatalog = (state: RootState) => state.history.catalog;
export const selectSync = (state: RootState) => state.history.sync;
export const selectUserId = (state: RootState) => selectAccount(state)?.id;

const selectVisibleUserId = (state: RootState) =>
  selectUserId(state) ?? selectCatalog(state)?.lastUserId;

/** Newest first: the account's own, and those of no account. A demo's accounts end with it. */
export const selectEntries = createSelector(
  [(state: RootState) => selectCatalog(state)?.entries, selectVisibleUserId, selectDemo],
  (entries, userId, demo) =>
    entries
      ?.filter((entry) => !entry.userId || entry.userId === userId || (entry.demo && !demo))
      .sort((one, other) => (one.createdAt < other.createdAt ? 1 : -1))
);
