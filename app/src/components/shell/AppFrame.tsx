import { createContext, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles, useTheme } from '@assets/theme';
import { Txt } from '@components/common/Txt';
import { selectDemo } from '@store/connection';
import { useAppSelector } from '@store/hooks';
import { StorageNotices } from './StorageNotices';

const ContentTopContext = createContext(0);

/** How far below the top of the window the screens begin. */
export const useContentTop = () => useContext(ContentTopContext);

/** Keeps every screen clear of the system's bars, under the notices that concern them all. */
export const AppFrame = ({ children }: { children: ReactNode }) => {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const styles = useStyles();
  const demo = useAppSelector(selectDemo);
  const [contentTop, setContentTop] = useState(0);
  return (
    <SafeAreaView style={styles.frame}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {demo && (
        <Txt variant="caption" weight="bold" centred style={styles.demo}>
          {t('demo')}
        </Txt>
      )}
      <StorageNotices />
      <View
        style={styles.frame}
        onLayout={({ nativeEvent }) => setContentTop(nativeEvent.layout.y)}>
        <ContentTopContext value={contentTop}>{children}</ContentTopContext>
      </View>
    </SafeAreaView>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  frame: { flex: 1, backgroundColor: colors.bar },
  demo: {
    flexShrink: 0,
    paddingVertical: 2,
    color: tones.amber.onFill,
    backgroundColor: tones.amber.fill,
  },
}));
