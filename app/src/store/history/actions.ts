import type { SavedBriefing } from '@preflight/core/api';
import type { BriefingResult } from '@preflight/core/briefing';
import { toSaved } from '@preflight/core/history';
import uuid from 'react-native-uuid';
import { remoteHistory } from '@network/history';
import { selectDemo } from '@store/connection';
import type { AppThunk } from '@store/index';
import { selectEntries, selectUserId } from '.';
import { adding, claiming, deleting } from './catalog';
import { changeCatalog, openCatalog, readBriefing, removeUnlisted, writeBriefing } from './files';
import { selectSyncingUser, syncHistory } from './sync';

/** Saves it as it reads now, and resolves to whether it is stored. Sync follows by itself. */
export const saveBriefing =
  (result: BriefingResult, aiText?: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const state = getState();
    const saved = toSaved(result, Date.now());
    const summary = { id: uuid.v4(), demo: selectDemo(state), ...saved.summary };
    if (!(await writeBriefing({ ...summary, ...saved.content, aiText }))) return false;
    const entry = { ...summary, userId: selectUserId(state), synced: false };
    const stored = await dispatch(changeCatalog(adding(entry)));
    void dispatch(syncHistory());
    return stored;
  };

/** A file that is lost or damaged is fetched again, where sync has a copy. */
export const openBriefing =
  (id: string): AppThunk<Promise<SavedBriefing | undefined>> =>
  async (_dispatch, getState) => {
    const file = await readBriefing(id);
    const userId = selectSyncingUser(getState());
    if (file || !userId) return file?.saved;
    const reply = await remoteHistory(userId)
      .download([id])
      .catch(() => undefined);
    const saved = reply?.briefings[0];
    if (saved) await writeBriefing(saved);
    return saved;
  };

export const deleteBriefing =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const entry = selectEntries(getState())?.find((one) => one.id === id);
    if (!entry) return;
    if (await dispatch(changeCatalog(deleting(entry, selectUserId(getState())))))
      await removeUnlisted([id], await dispatch(openCatalog()));
    void dispatch(syncHistory());
  };

export const noteSignedIn =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    if ((await dispatch(openCatalog())).lastUserId === userId) return;
    await dispatch(changeCatalog((catalog) => ({ ...catalog, lastUserId: userId })));
  };

export const claimHistory =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(changeCatalog(claiming(userId, selectDemo(getState()))));
    void dispatch(syncHistory());
  };
