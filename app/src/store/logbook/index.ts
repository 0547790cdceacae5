import { logTotals, newestFirst, type LogEntry } from '@preflight/core/logbook';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@store/index';
import type { Pages } from './pages';

interface LogbookState {
  /** `partial`: some pages could not be read. */
  status: 'unread' | 'failed' | 'partial' | 'whole';
  pages: Pages;
}

const initialState: LogbookState = { status: 'unread', pages: {} };

const slice = createSlice({
  name: 'logbook',
  initialState,
  reducers: {
    logbookRead(state, { payload }: PayloadAction<LogbookState>) {
      state.status = payload.status;
      // A page in memory may have been saved since the read began.
      state.pages = { ...payload.pages, ...state.pages };
    },
    pagesChanged(state, { payload }: PayloadAction<Pages>) {
      Object.assign(state.pages, payload);
    },
  },
});

export const { logbookRead, pagesChanged } = slice.actions;
export const { reducer } = slice;

export const selectLogStatus = (state: RootState) => state.logbook.status;

export const selectLogIsOpen = ({ logbook }: RootState) =>
  logbook.status === 'whole' || logbook.status === 'partial';

/** In the order that they were logged. */
export const selectEntries = createSelector([(state: RootState) => state.logbook.pages], (pages) =>
  Object.values(pages).flat()
);

export const selectEntriesNewestFirst = createSelector([selectEntries], newestFirst<LogEntry>);
export const selectLogTotals = createSelector([selectEntries], logTotals);
