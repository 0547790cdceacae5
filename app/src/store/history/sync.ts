import { Mutex } from 'async-mutex';
import { i18n } from '@i18n';
import { BackendError } from '@network/backend';
import { remoteHistory } from '@network/history';
import { selectIsPro } from '@store/billing';
import { refreshEntitlement } from '@store/billing/actions';
import { selectDemo, selectOnline } from '@store/connection';
import type { AppThunk, RootState } from '@store/index';
import { selectCatalog, selectUserId, syncChanged, type SyncState } from '.';
import { changeCatalog, openCatalog } from './files';
import { receiveChanges, sendBriefings, sendDeletions, type SyncContext } from './transfers';

/** The account to sync, when there is one that can be. */
export const selectSyncingUser = (state: RootState) =>
  selectIsPro(state) && selectOnline(state) ? selectUserId(state) : undefined;

const ACCESS_ERRORS = ['pro_required', 'sign_in_required', 'other_account'];

const exchange =
  (userId: string): AppThunk<Promise<SyncState>> =>
  async (dispatch, getState) => {
    await dispatch(openCatalog());
    const context: SyncContext = {
      userId,
      remote: remoteHistory(userId),
      catalog: () => selectCatalog(getState())!,
      async commit(change) {
        if (!(await dispatch(changeCatalog(change))))
          throw new Error(i18n.t('history:sync.noRoom'));
      },
    };
    await sendDeletions(context);
    if (!selectIsPro(getState())) return { is: 'idle' };
    while (await receiveChanges(context));
    // Only now is it known whether the backend is a demo.
    const demo = selectDemo(getState());
    return { is: (await sendBriefings(context, demo)) ? 'idle' : 'full' };
  };

const syncOnce = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  // Without Pro, only deletions are sent.
  const userId = selectUserId(getState());
  if (!userId || !selectOnline(getState())) return;
  dispatch(syncChanged({ is: 'running' }));
  const outcome = await dispatch(exchange(userId)).catch(
    async (error: Error): Promise<SyncState> => {
      const code = error instanceof BackendError ? error.refusal?.code : undefined;
      if (code && ACCESS_ERRORS.includes(code)) await dispatch(refreshEntitlement());
      return { is: 'failed', message: error.message };
    }
  );
  if (userId === selectUserId(getState())) dispatch(syncChanged(outcome));
};

const syncing = new Mutex();
let requested = false;

/** One runs at a time, and all the requests made meanwhile share the next. */
export const syncHistory = (): AppThunk<Promise<void>> => (dispatch) => {
  requested = true;
  return syncing.runExclusive(async () => {
    if (!requested) return;
    requested = false;
    await dispatch(syncOnce());
  });
};
