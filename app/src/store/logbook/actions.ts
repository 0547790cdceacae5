import type { LogEntry } from '@preflight/core/logbook';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { AppThunk } from '@store/index';
import { jsonStorage } from '@store/storage';
import { logbookRead, pagesChanged, selectLogIsOpen, selectLogStatus } from '.';
import {
  idsKey,
  idsOf,
  parseIds,
  pagesAfterDeleting,
  pagesAfterSaving,
  parsePage,
  toRows,
  type Pages,
} from './pages';

// redux-persist would rewrite the whole logbook for each flight, and read it before the first screen.
const database = createAsyncStorage('preflight-logbook');
const storage = jsonStorage(database, 'logbook page ');
const changes = new Mutex();
/** Goes before the name of a row that was set aside, to mark that its flights are back. */
const RESTORED = 'restored.';
const isSetAside = (key: string) => /^\d+\./.test(key);

/** A row that was set aside is restored once every flight on its list is in the log again. */
async function isRestored(key: string, pages: Pages) {
  const lost = isSetAside(key) && (await storage.tryLoad(idsKey(parseInt(key, 10)), parseIds));
  const logged = new Set(Object.values(pages).flatMap(idsOf));
  return !!lost && lost.every((id) => logged.has(id));
}

/** A row that cannot be read costs its own page only, and new flights go past it. */
export const readStoredLogbook = (): AppThunk<Promise<unknown>> => async (dispatch, getState) => {
  if (selectLogStatus(getState()) === 'whole') return;
  const keys = await database.getAllKeys().catch(() => undefined);
  if (!keys)
    return selectLogIsOpen(getState()) || dispatch(logbookRead({ status: 'failed', pages: {} }));

  const pages: Pages = {};
  const unread: string[] = [];
  const read = async (key: string) => {
    const entries = !isSetAside(key) && (await storage.load(key, parsePage));
    if (!entries) return unread.push(key);
    pages[Number(key)] = entries;
    // 1.1 stored no lists.
    const list = idsKey(Number(key));
    if (!keys.includes(list)) await storage.trySave(list, idsOf(entries));
  };
  const rows = keys.filter((key) => /^\d/.test(key) && !keys.includes(RESTORED + key));
  await changes.runExclusive(() => Promise.all(rows.map(read)));

  const missing: number[] = [];
  for (const key of unread) {
    if (await isRestored(key, pages)) await storage.save(RESTORED + key, true);
    else missing.push(parseInt(key, 10));
  }
  pages[Math.max(-1, ...missing) + 1] ??= [];
  return dispatch(logbookRead({ status: missing.length > 0 ? 'partial' : 'whole', pages }));
};

/** For flights that were typed again, or whose list was lost too. The damaged rows are kept. */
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

export const saveEntries =
  (entries: LogEntry[]): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(changePages((pages) => pagesAfterSaving(pages, entries)));
    // They may be the missing ones. A logbook that is whole is not read again.
    await dispatch(readStoredLogbook());
  };

export const deleteEntry = (id: string) => changePages((pages) => pagesAfterDeleting(pages, id));
