import { isCheckDue, noteSent, review, type Alert } from '@preflight/core/alerts';
import { fromIso, toIso } from '@preflight/core/time';
import { Mutex } from 'async-mutex';
import { i18n } from '@i18n';
import { pushService } from '@platform/push';
import type { Push } from '@platform/pushService';
import { selectIsPro } from '@store/billing';
import { selectDemo, selectOnline } from '@store/connection';
import { withDemoLabel } from '@store/connection/actions';
import type { AppThunk, RootState } from '@store/index';
import { alertsSwitched, checkFinished, ledgerChanged, permissionRead, selectAlerts } from '.';
import { briefWatched, watchesOf } from './briefWatched';

export const selectWatching = (state: RootState) =>
  selectAlerts(state).alertsOn && selectIsPro(state);

/** The last check, unless something has come to be watched that it left out. */
export function selectLastCheck(state: RootState) {
  const { lastCheck } = selectAlerts(state);
  return watchesOf(state).every((watch) => lastCheck?.watched?.includes(watch)) ? lastCheck : null;
}

export const readPermission =
  (options?: { ask: boolean }): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const permission = await pushService.permission(options).catch(() => 'refused' as const);
    dispatch(permissionRead(permission));
    return permission === 'granted';
  };

const pushOf = ({ station, airportId, routeId, title, body }: Alert, state: RootState): Push => ({
  id: station,
  target: { station: airportId, routeId },
  title: selectDemo(state) ? i18n.t('alerts:demoTitle', { title }) : title,
  body: withDemoLabel(state, body),
});

const withdraw = (stations: string[]) =>
  Promise.allSettled(stations.map((station) => pushService.cancel(station)));

const check = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const startedAt = Date.now();
  const demo = selectDemo(getState());
  const wasOnline = selectOnline(getState());
  if (!(await dispatch(readPermission()))) return;
  const { failures, ...found } = await dispatch(briefWatched());
  // While the replies were on their way, Pro may have ended or the pilot switched off.
  if (!selectWatching(getState()) || demo !== selectDemo(getState())) return;

  const { ledger, alerts, held, over } = review(selectAlerts(getState()).ledger, found, Date.now());
  dispatch(ledgerChanged(ledger));
  await withdraw(over);
  for (const alert of alerts) {
    try {
      await pushService.schedule(pushOf(alert, getState()));
      dispatch(ledgerChanged(noteSent(selectAlerts(getState()).ledger, alert, Date.now())));
    } catch {
      failures.push(i18n.t('alerts:undelivered', { station: alert.station }));
    }
  }
  const offline = failures.length > 0 && !(wasOnline && selectOnline(getState()));
  const { watched } = found;
  const kept = held.map(({ title, body, routeId }) => ({ title, body, routeId }));
  dispatch(
    checkFinished({ at: toIso(startedAt), troubles: failures, watched, offline, held: kept })
  );
};

const checking = new Mutex();

/** Runs the check if it is due, or will be within `early`. Two never run at once. */
export const checkIfDue =
  (early = 0): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    checking.runExclusive(async () => {
      const last = selectLastCheck(getState());
      const due =
        (last?.offline && selectOnline(getState())) ||
        isCheckDue(last ? fromIso(last.at) : undefined, Date.now(), early);
      if (due && selectWatching(getState())) await dispatch(check());
    });

export const turnAlertsOn = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(readPermission({ ask: true }));
  dispatch(alertsSwitched(true));
};

/** Cancels the notifications on show. The three-hour pause between alerts is not reset. */
export const turnAlertsOff = (): AppThunk<Promise<unknown>> => (dispatch, getState) => {
  const { ledger } = selectAlerts(getState());
  dispatch(alertsSwitched(false));
  dispatch(ledgerChanged({ ...ledger, told: [] }));
  return withdraw([...new Set(ledger.told.map(({ station }) => station))]);
};
