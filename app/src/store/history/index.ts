import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountChanged, selectAccount } from '@store/account';
import { selectDemo } from '@store/connection';
import type { RootState } from '@store/index';
import { isUnclaimed, type Catalog } from './catalog';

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

/** How many of the install's briefings an account could take. */
export const selectUnclaimedCount = createSelector(
  [(state: RootState) => selectCatalog(state)?.entries, selectDemo],
  (entries, demo) => entries?.filter((entry) => isUnclaimed(entry, demo)).length ?? 0
);

/** Newest first: the account's own, and the install's. */
export const selectEntries = createSelector(
  [(state: RootState) => selectCatalog(state)?.entries, selectVisibleUserId],
  (entries, userId) =>
    entries
      ?.filter((entry) => !entry.userId || entry.userId === userId)
      .sort((one, other) => (one.createdAt < other.createdAt ? 1 : -1))
);

/** How many briefings were deleted here, and are still in the signed-in account. */
export const selectUnsentDeletions = (state: RootState) =>
  selectCatalog(state)?.deletions.filter(({ userId }) => userId === selectUserId(state)).length ??
  0;
