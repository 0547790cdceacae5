import { logTotals, newestFirst, type LogEntry } from '@preflight/core/logbook';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@store/index';
import { fromRows, pagesAfterDeleting, pagesAfterSaving, toRows, type Pages } from './pages';

// redux-persist would rewrite the whole logbook for each flight, and read it before the first screen.
const storage = createAsyncStorage('preflight-logbook');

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
    read: (_state, { payload }: PayloadAction<LogbookState>) => payload,
    written(state, { payload }: PayloadAction<Pages>) {
      Object.assign(state.pages, payload);
    },
  },
});

export const { reducer } = slice;

let lastTurn: Promise<unknown> = Promise.resolve();

/** Each read and write starts from what the one before it left. */
function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(job);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

export const readStoredLogbook = (): AppThunk<Promise<void>> => (dispatch, getState) =>
  inTurn(async () => {
    if (selectLogStatus(getState()) === 'whole') return;
    try {
      const keys = await storage.getAllKeys();
      const rows = keys.map(async (key) => [key, await storage.getItem(key)] as const);
      const { pages, isWhole } = fromRows(await Promise.all(rows));
      dispatch(slice.actions.read({ status: isWhole ? 'whole' : 'partial', pages }));
    } catch {
      dispatch(slice.actions.read({ status: 'failed', pages: {} }));
    }
  });

/** Stores first and shows afterwards, so it rejects with the logbook unchanged. */
const write =
  (change: (pages: Pages) => Pages): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    inTurn(async () => {
      if (!selectLogIsOpen(getState())) throw new Error('The logbook has not been read');
      const changed = change(getState().logbook.pages);
      await storage.setMany(toRows(changed));
      dispatch(slice.actions.written(changed));
    });

export const saveEntries = (entries: LogEntry[]) =>
  write((pages) => pagesAfterSaving(pages, entries));

export const deleteEntry = (id: string) => write((pages) => pagesAfterDeleting(pages, id));

export const selectLogStatus = (state: RootState) => state.logbook.status;

export const selectLogIsOpen = ({ logbook }: RootState) =>
  logbook.status === 'whole' || logbook.status === 'partial';

/** In the order that they were logged. */
export const selectEntries = createSelector([(state: RootState) => state.logbook.pages], (pages) =>
  Object.values(pages).flat()
);

export const selectEntriesNewestFirst = createSelector([selectEntries], newestFirst<LogEntry>);
export const selectLogTotals = createSelector([selectEntries], logTotals);
