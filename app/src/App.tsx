import '@i18n';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmHost } from '@components/common/Confirm';
import { TapShield } from '@components/common/TapShield';
import { ToastHost } from '@components/common/Toast';
import { AppFrame } from '@components/shell/AppFrame';
import { CrashGuard } from '@components/shell/CrashGuard';
import { ThemeHost } from '@components/shell/ThemeHost';
import { RootStack } from '@navigators/RootStack';
import { restoreSnapshots } from '@store/briefing/actions';
import type { AppStore } from '@store/index';
import { launchStore } from '@store/launch';
import { selectBriefedId } from '@store/places';

// The provider draws nothing until it has a size, and a launch in the background is never measured.
const UNMEASURED = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** With the cached briefing already read, the first thing drawn is its verdict. */
async function openForFirstScreen(): Promise<AppStore> {
  const { store } = await launchStore();
  await store.dispatch(restoreSnapshots([selectBriefedId(store.getState())]));
  return store;
}

export const App = () => {
  const [store, setStore] = useState<AppStore>();
  useEffect(() => {
    openForFirstScreen().then(setStore);
  }, []);
  if (!store) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
        <Provider store={store}>
          <ThemeHost>
            <ToastHost>
              <ConfirmHost>
                <AppFrame>
                  <CrashGuard>
                    <RootStack />
                  </CrashGuard>
                </AppFrame>
              </ConfirmHost>
            </ToastHost>
          </ThemeHost>
        </Provider>
      </SafeAreaProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });
