import '@i18n';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmHost } from '@components/common/Confirm';
import { ToastHost } from '@components/common/Toast';
import { AppFrame } from '@components/shell/AppFrame';
import { CrashGuard } from '@components/shell/CrashGuard';
import { ThemeHost } from '@components/shell/ThemeHost';
import { RootStack } from '@navigators/RootStack';
import type { AppStore } from '@store/index';
import { launchStore } from '@store/launch';

export const App = () => {
  const [store, setStore] = useState<AppStore>();
  useEffect(() => {
    launchStore().then((opened) => setStore(opened.store));
  }, []);
  if (!store) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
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
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });
