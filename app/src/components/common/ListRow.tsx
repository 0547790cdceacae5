import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '@assets/theme';
import { space, TOUCH_TARGET } from '@assets/tokens';
import { Glyph } from './Glyph';
import { Column, Row } from './Layout';
import { Tap } from './Tap';
import { Note, Txt } from './Txt';

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** Shown at the right, as part of the row: a value or a badge. */
  aside?: ReactNode;
  /** A control of its own at the end of the row, in place of the chevron. */
  action?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export const ListRow = ({ title, detail, icon, aside, action, onPress, testID }: Props) => {
  const styles = useStyles();
  // Large text needs the room, or a long word breaks in the middle.
  const hasRoom = useTheme().scale < 1.5;
  const Body = onPress ? Tap : View;
  return (
    <Row gap="none" style={styles.row} testID={testID}>
      <Body style={styles.body} {...(onPress && { onPress })}>
        {icon && hasRoom && <Glyph icon={icon} />}
        <Row fill wrap spread>
          <Column gap="none" style={styles.words}>
            <Txt weight="medium">{title}</Txt>
            {!!detail && <Note>{detail}</Note>}
          </Column>
          {aside}
        </Row>
        {onPress && !action && <Glyph icon={ChevronRight} ink="secondary" size={20} />}
      </Body>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
};

const useStyles = themedStyles(({ colors, scale }) => ({
  row: {
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  // Large text pushes the aside onto a line of its own. With `flexShrink`, Yoga never would.
  words: { flexGrow: 1, flexBasis: 120 * scale, maxWidth: '100%' },
  action: { paddingRight: space.s },
}));
