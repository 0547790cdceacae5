import NetInfo from '@react-native-community/netinfo';
import { z } from 'zod';
import { i18n } from '@i18n';
import { onBackendMode } from '@network/backend';
import type { AppThunk, RootState } from '@store/index';
import { files } from '@store/storage';
import { backendChanged, onlineChanged, selectDemo } from '.';

/** The one place that learns whether the backend is a demo. */
export const watchConnection = (): AppThunk => (dispatch, getState) => {
  // NetInfo's own reachability test would call a third party; the app calls only its backend.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => dispatch(onlineChanged(isConnected !== false)));
  onBackendMode((demo) => {
    if (demo !== selectDemo(getState())) dispatch(backendChanged(demo));
  });
};

/** Caches a snapshot in a file, marked with the kind of backend that it came from. */
export const writeCache =
  (name: string, snapshot: unknown): AppThunk<Promise<boolean>> =>
  (_dispatch, getState) =>
    files.save(name, { demo: selectDemo(getState()), snapshot });

/** Demo data never stands in for live data, nor the other way round. */
export const readCache =
  <Snapshot>(name: string, schema: z.ZodType<Snapshot>): AppThunk<Promise<Snapshot | undefined>> =>
  async (_dispatch, getState) => {
    const file = await files.tryLoad(name, z.object({ demo: z.boolean(), snapshot: schema }).parse);
    return file?.demo === selectDemo(getState()) ? file.snapshot : undefined;
  };

/** For text shown outside the app. The label comes first, since long text is cut short there. */
export const withDemoLabel = (state: RootState, text: string) =>
  selectDemo(state) ? `${i18n.t('demo')}. ${text}` : text;
