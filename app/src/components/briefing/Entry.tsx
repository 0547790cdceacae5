import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Glyph } from '@components/common/Glyph';
import { Column } from '@components/common/Layout';
import { Tap } from '@components/common/Tap';

interface Props {
  leading?: ReactNode;
  /** Less padding, for a row that has two lines or more. */
  dense?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A row of a panel that opens its source: a reason, a period or a notice. */
export const Entry = ({ leading, dense, onPress, style, testID, children }: Props) => {
  const styles = useStyles();
  const Body = onPress ? Tap : View;
  return (
    <Body
      testID={testID}
      style={[styles.entry, dense && styles.dense, style]}
      {...(onPress ? { onPress } : { accessible: true })}>
      {leading}
      <Column fill gap="xs">
        {children}
      </Column>
      {onPress && (
        <View style={styles.chevron}>
          <Glyph icon={ChevronRight} ink="secondary" size={18} />
        </View>
      )}
    </Body>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  entry: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.m,
    paddingLeft: space.l,
    paddingRight: space.m,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  dense: { paddingVertical: space.s },
  chevron: { alignSelf: 'center', marginLeft: -space.s },
}));
