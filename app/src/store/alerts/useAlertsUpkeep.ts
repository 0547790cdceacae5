import { CHECK_EVERY } from '@preflight/core/alerts';
import { useEffect } from 'react';
import { useNow } from '@device/clock';
import { useOnForeground } from '@device/foreground';
import { repeatInBackground } from '@platform/background';
import { pushService } from '@platform/push';
import { selectDemo, selectOnline } from '@store/connection';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectHomeId, selectUnits } from '@store/settings';
import { backgroundAnswered } from '.';
import { workInBackground } from './backgroundWork';
import { checkIfDue, readPermission, selectWatching } from './check';
import { feedWidget, freshenHome, selectHomeSnapshot } from './home';
import { openAlert } from './openAlert';

/** Runs the alert checks while the app is open, and keeps the widget fed for every pilot. */
export function useAlertsUpkeep(): void {
  const dispatch = useAppDispatch();
  const now = useNow();
  const watching = useAppSelector(selectWatching);
  const home = useAppSelector(selectHomeId);
  const snapshot = useAppSelector(selectHomeSnapshot);
  const units = useAppSelector(selectUnits);
  const online = useAppSelector(selectOnline);
  const demo = useAppSelector(selectDemo);
  const halfHour = Math.floor(now / CHECK_EVERY);

  useEffect(() => void dispatch(checkIfDue()), [dispatch, now, watching]);
  useEffect(() => void dispatch(readPermission()), [dispatch]);
  useEffect(() => pushService.onOpened((target) => dispatch(openAlert(target))), [dispatch]);
  useEffect(() => {
    void repeatInBackground(CHECK_EVERY, workInBackground).then((agreed) =>
      dispatch(backgroundAnswered(agreed))
    );
  }, [dispatch]);

  useEffect(() => void dispatch(feedWidget()), [dispatch, home, snapshot, units, demo]);
  useEffect(() => {
    if (online) void dispatch(freshenHome());
  }, [dispatch, home, online, demo, halfHour]);

  useOnForeground(() => {
    void dispatch(readPermission());
    if (online) void dispatch(freshenHome());
  });
}
