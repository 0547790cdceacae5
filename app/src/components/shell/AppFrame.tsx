import { createContext, useContext, useState, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles, useTheme } from '@assets/theme';
import { SessionEnded } from '@components/account/SessionEnded';
import { DemoLabel } from './DemoLabel';
import { StorageNotices } from './StorageNotices';

const ContentTopContext = createContext(0);

/** How far below the top of the window the screens begin. */
export const useContentTop = () => useContext(ContentTopContext);

/** Keeps every screen clear of the system's bars, under the notices that concern them all. */
export const AppFrame = ({ children }: { children: ReactNode }) => {
  const { dark } = useTheme();
  const styles = useStyles();
  const [contentTop, setContentTop] = useState(0);
  return (
    <SafeAreaView style={styles.frame}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <DemoLabel />
      <StorageNotices />
      <SessionEnded />
      <View
        style={styles.frame}
        onLayout={({ nativeEvent }) => setContentTop(nativeEvent.layout.y)}>
        <ContentTopContext value={contentTop}>{children}</ContentTopContext>
      </View>
    </SafeAreaView>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.bar },
}));
