import { MINUTE } from '@preflight/core/time';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { useRefresh } from '@store/useRefresh';
import { selectSync, selectUserId } from '.';
import { noteSignedIn } from './actions';
import { selectSyncingUser, syncHistory } from './sync';

/** Syncs whenever it becomes possible, on each return to the app, and a minute after a failure. */
export function useHistorySync(): void {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const syncingUser = useAppSelector(selectSyncingUser);
  const failed = useAppSelector((state) => selectSync(state).is === 'failed');

  useEffect(() => {
    if (userId) void dispatch(noteSignedIn(userId));
  }, [dispatch, userId]);

  useRefresh(() => dispatch(syncHistory()), {
    key: `${userId} ${syncingUser}`,
    everyMs: failed ? MINUTE : undefined,
  });
}
