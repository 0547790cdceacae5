import type { LogEntry } from '@preflight/core/logbook';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { AppThunk } from '@store/index';
import { jsonStorage } from '@store/storage';
import { logbookRead, pagesChanged, selectLogIsOpen, selectLogStatus } from '.';
import { pagesAfterDeleting, pagesAfterSaving, parsePage, toRows, type Pages } from './pages';

// redux-persist would rewrite the whole logbook for each flight, and read it before the first screen.
const database = createAsyncStorage('preflight-logbook');
const storage = jsonStorage(database, 'logbook page ');
const changes = new Mutex();
/** Goes before the name of a row that was set aside, to mark that its flights are back. */
const RESTORED = 'restored.';
const isSetAside = (key: string) => /^\d+\./.test(key);

/** A row that cannot be read costs its own page only, and new flights go past it. */
export const readStoredLogbook = (): AppThunk<Promise<unknown>> => async (dispatch, getState) => {
  if (selectLogStatus(getState()) === 'whole') return;
  const keys = await database.getAllKeys().catch(() => undefined);
  if (!keys)
    return selectLogIsOpen(getState()) || dispatch(logbookRead({ status: 'failed', pages: {} }));

  const pages: Pages = {};
  const missing: number[] = [];
  const read = async (key: string) => {
    // The flights of a row that was set aside are still missing.
    const entries = !isSetAside(key) && (await storage.load(key, parsePage));
    if (entries) pages[Number(key)] = entries;
    else missing.push(parseInt(key, 10));
  };
  await Promise.all(
    keys.filter((key) => !key.startsWith(RESTORED) && !keys.includes(RESTORED + key)).map(read)
  );
  pages[Math.max(-1, ...missing) + 1] ??= [];
  return dispatch(logbookRead({ status: missing.length > 0 ? 'partial' : 'whole', pages }));
};

/** Only the pilot can tell that a backup held all that was lost. The damaged rows are kept. */
export const markRestored = (): AppThunk<Promise<unknown>> => async (dispatch) => {
  const keys = (await database.getAllKeys()).filter(isSetAside);
  await Promise.all(keys.map((key) => storage.save(RESTORED + key, true)));
  return dispatch(readStoredLogbook());
};

/** Stores every page in one transaction and shows them afterwards, or rejects with nothing changed. */
const changePages =
  (change: (pages: Pages) => Pages): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    changes.runExclusive(async () => {
      if (!selectLogIsOpen(getState())) throw new Error('The logbook has not been read');
      const changed = change(getState().logbook.pages);
      await database.setMany(toRows(changed));
      dispatch(pagesChanged(changed));
    });

export const saveEntries = (entries: LogEntry[]) =>
  changePages((pages) => pagesAfterSaving(pages, entries));

export const deleteEntry = (id: string) => changePages((pages) => pagesAfterDeleting(pages, id));
