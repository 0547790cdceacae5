import { isCheckDue, noteSent, review, type Alert } from '@preflight/core/alerts';
import { fromIso, toIso } from '@preflight/core/time';
import { i18n } from '@i18n';
import { pushService } from '@platform/push';
import type { Push } from '@platform/pushService';
import { selectIsPro } from '@store/billing';
import { selectDemo } from '@store/connection';
import type { AppThunk, RootState } from '@store/index';
import { alertsSwitched, checkFinished, ledgerChanged, permissionRead, selectAlerts } from '.';
import { survey } from './survey';

export const selectWatching = (state: RootState) =>
  selectAlerts(state).alertsOn && selectIsPro(state);

export const readPermission =
  (options?: { ask: boolean }): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const permission = await pushService.permission(options).catch(() => 'refused' as const);
    dispatch(permissionRead(permission));
    return permission === 'granted';
  };

function pushOf({ station, routeId, title, body }: Alert, demo: boolean): Push {
  const words = demo
    ? { title: i18n.t('alerts:demoTitle', { title }), body: `${i18n.t('demo')}. ${body}` }
    : { title, body };
  return { id: station, target: { station, routeId }, ...words };
}

const withdraw = (stations: string[]) =>
  Promise.allSettled(stations.map((station) => pushService.cancel(station)));

const check = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const startedAt = Date.now();
  const demo = selectDemo(getState());
  if (!(await dispatch(readPermission()))) return;
  const { troubles, ...found } = await dispatch(survey());
  // While the replies were on their way, Pro may have ended or the pilot switched off.
  if (!selectWatching(getState()) || demo !== selectDemo(getState())) return;

  const { ledger, alerts, over } = review(selectAlerts(getState()).ledger, found, Date.now());
  dispatch(ledgerChanged(ledger));
  await withdraw(over);
  for (const alert of alerts) {
    try {
      await pushService.schedule(pushOf(alert, demo));
      dispatch(ledgerChanged(noteSent(selectAlerts(getState()).ledger, alert, Date.now())));
    } catch {
      troubles.push(i18n.t('alerts:undelivered', { station: alert.station }));
    }
  }
  dispatch(checkFinished({ at: toIso(startedAt), troubles }));
};

let underWay: Promise<void> | undefined;

/** Runs the check if it is due, or will be within `early`. Two never run at once. */
export const checkIfDue =
  (early = 0): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { lastCheck } = selectAlerts(getState());
    const due = isCheckDue(lastCheck ? fromIso(lastCheck.at) : undefined, Date.now(), early);
    if (due && selectWatching(getState())) {
      underWay ??= dispatch(check()).finally(() => (underWay = undefined));
    }
    await underWay;
  };

export const turnAlertsOn = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(readPermission({ ask: true }));
  dispatch(alertsSwitched(true));
};

/** Takes back what is on show. The three hours still count if alerts are turned on again. */
export const turnAlertsOff = (): AppThunk<Promise<unknown>> => (dispatch, getState) => {
  const { ledger } = selectAlerts(getState());
  dispatch(alertsSwitched(false));
  dispatch(ledgerChanged({ ...ledger, told: [] }));
  return withdraw([...new Set(ledger.told.map(({ station }) => station))]);
};
