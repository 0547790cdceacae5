import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ThemeContext, useTheme } from '@assets/theme';
import { space } from '@assets/tokens';

/** On top of the pilot's text scale, for reading at arm's length. */
const ENLARGEMENT = 1.25;

export const LargePage = ({ children }: { children: ReactNode }) => {
  const theme = useTheme();
  const enlarged = useMemo(() => ({ ...theme, scale: theme.scale * ENLARGEMENT }), [theme]);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ThemeContext value={enlarged}>{children}</ThemeContext>
    </ScrollView>
  );
};

const styles = StyleSheet.create({ content: { gap: space.m, padding: space.m } });
