import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { themedStyles } from '@assets/theme';
import { COLUMN_WIDTH, space } from '@assets/tokens';
import { useContentTop } from '@components/shell/AppFrame';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends TopBarProps {
  /** The children scroll by themselves, as a `FlatList` does. */
  list?: boolean;
  /** Stays at the bottom, above the keyboard: a form's Save. */
  footer?: ReactNode;
  children: ReactNode;
}

export const Footer = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={[pageStyles.column, styles.footerColumn]}>{children}</View>
    </View>
  );
};

/** A screen: the top bar over one scrolling column that keeps clear of the keyboard. */
export const Page = ({ list, footer, children, ...bar }: Props) => {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useContentTop()}
      style={styles.page}>
      <TopBar {...bar} />
      {list ? (
        <View style={styles.page}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"

          contentContainerStyle={[pageStyles.column, pageStyles.spaced]}>
          {children}
        </ScrollView>
      )}
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
};

/** For the `contentContainerStyle` of a page that is a list. */
export const pageStyles = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', padding: space.m },
  spaced: { gap: space.m, paddingBottom: space.xxl },
});

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.ground },
  footer: { backgroundColor: colors.bar, borderTopWidth: 1, borderTopColor: colors.divider },
  footerColumn: { gap: space.s, paddingVertical: space.s },
}));
