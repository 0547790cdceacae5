import NetInfo from '@react-native-community/netinfo';
import { onBackendMode } from '@network/backend';
import type { AppThunk } from '@store/index';
import { demoChanged, onlineChanged, selectDemo } from '.';

export const watchConnection = (): AppThunk => (dispatch, getState) => {
  // NetInfo's own reachability test would call a third party; the app calls only its backend.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => dispatch(onlineChanged(isConnected !== false)));
  onBackendMode((demo) => {
    if (demo !== selectDemo(getState())) dispatch(demoChanged(demo));
  });
};
