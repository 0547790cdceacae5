import { MINUTE } from '@preflight/core/time';
import { useEffect } from 'react';
import { useOnForeground } from '@device/foreground';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectSync, selectUserId } from '.';
import { noteSignedIn } from './actions';
import { selectSyncingUser, syncHistory } from './sync';

/** Syncs whenever it becomes possible, on each return to the app, and a minute after a failure. */
export function useHistoryUpkeep(): void {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const syncingUser = useAppSelector(selectSyncingUser);
  const sync = useAppSelector(selectSync);

  useEffect(() => {
    if (userId) void dispatch(noteSignedIn(userId));
  }, [dispatch, userId]);

  useEffect(() => void dispatch(syncHistory()), [dispatch, syncingUser]);
  useOnForeground(() => dispatch(syncHistory()));

  useEffect(() => {
    if (sync.is !== 'failed') return;
    const retry = setTimeout(() => dispatch(syncHistory()), MINUTE);
    return () => clearTimeout(retry);
  }, [dispatch, sync]);
}
