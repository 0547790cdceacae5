import { CHECK_EVERY } from '@preflight/core/alerts';
import { useEffect } from 'react';
import { config } from '@config';
import { repeatInBackground } from '@platform/background';
import { pushService } from '@platform/push';
import { selectOnline } from '@store/connection';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectHomeId, selectUnits } from '@store/settings';
import { useRefresh } from '@store/useRefresh';
import { backgroundAnswered } from '.';
import { checkIfDue, readPermission, selectWatching } from './actions';
import { workInBackground } from './backgroundWork';
import { watchesOf } from './briefWatched';
import { updateWidget, refreshHome, selectHomeSnapshot } from './home';
import { openAlert } from './openAlert';

/** Runs the alert checks while the app is open. */
export function useAlertChecks(): void {
  const dispatch = useAppDispatch();
  const enabled = useAppSelector(selectWatching);
  const key = useAppSelector((state) => watchesOf(state).join());

  useRefresh(() => dispatch(checkIfDue()), { enabled, key, everyMs: config.clockTickMs });
  useRefresh(() => dispatch(readPermission()));
  useEffect(() => pushService.onOpened((target) => dispatch(openAlert(target))), [dispatch]);
  useEffect(() => {
    void repeatInBackground(CHECK_EVERY, workInBackground).then((agreed) =>
      dispatch(backgroundAnswered(agreed))
    );
  }, [dispatch]);
}

/** Keeps the home airport's METAR on the widget, for every pilot. */
export function useHomeWidget(): void {
  const dispatch = useAppDispatch();
  const home = useAppSelector(selectHomeId);
  const snapshot = useAppSelector(selectHomeSnapshot);
  const units = useAppSelector(selectUnits);
  const online = useAppSelector(selectOnline);

  useEffect(() => void dispatch(updateWidget()), [dispatch, home, snapshot, units]);
  useRefresh(() => dispatch(refreshHome()), { enabled: online, key: home, everyMs: CHECK_EVERY });
}
