import { widgetReportOf } from '@preflight/core/alerts';
import type { AirportSnapshot } from '@preflight/core/sources';
import { fromIso } from '@preflight/core/time';
import { decodeSnapshot } from '@preflight/core/verdict';
import { config } from '@config';
import { loadDirectory } from '@content/directory';
import { showOnWidget } from '@platform/homeWidget';
import { selectSnapshot } from '@store/briefing';
import { loadSnapshots, restoreSnapshots } from '@store/briefing/actions';
import { withDemoLabel } from '@store/connection/actions';
import type { AppThunk, RootState } from '@store/index';
import { selectHomeId, selectUnits } from '@store/settings';

export const selectHomeSnapshot = (state: RootState) => selectSnapshot(state, selectHomeId(state));

const restoreHome = (): AppThunk<Promise<unknown>> => async (dispatch, getState) => {
  const id = selectHomeId(getState());
  return id && dispatch(restoreSnapshots([id]));
};

/** Undefined before Setup, and for an airport that the directory has dropped. */
export const loadHome =
  (): AppThunk<Promise<AirportSnapshot | undefined>> => async (dispatch, getState) => {
    const id = selectHomeId(getState());
    const airport = id ? (await loadDirectory()).find(id) : undefined;
    return airport && (await dispatch(loadSnapshots([airport])))[0];
  };

/** Loads the home airport, unless its METAR was read in the last few minutes. */
export const refreshHome = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(restoreHome());
  const cached = selectHomeSnapshot(getState());
  const age = cached?.metar.status.ok ? Date.now() - fromIso(cached.takenAt) : Infinity;
  if (Math.abs(age) >= config.reloadAfterMs) await dispatch(loadHome());
};

/** Gives the widget the cached home METAR, or clears it. */
export const updateWidget = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(restoreHome());
  const state = getState();
  const snapshot = selectHomeSnapshot(state);
  const report = snapshot && widgetReportOf(decodeSnapshot(snapshot), selectUnits(state));
  showOnWidget(report && { ...report, summary: withDemoLabel(state, report.summary) });
};
