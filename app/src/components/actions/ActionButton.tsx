import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
import { themedStyles, useTheme } from '@assets/theme';
import { ICON_SIZE, space } from '@assets/tokens';
import { ProLock } from '@components/billing/ProLock';
import { Glyph } from '@components/common/Glyph';
import { Tap, type TapProps } from '@components/common/Tap';
import { Txt } from '@components/common/Txt';

interface Props extends Omit<TapProps, 'children' | 'style'> {
  icon: LucideIcon;
  label: string;
  /** Shows a lock until the pilot has Pro. */
  pro?: boolean;
  busy?: boolean;
}

export const ActionButton = ({ icon, label, pro, busy, disabled, ...tap }: Props) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Tap aria-busy={busy} disabled={disabled || busy} style={styles.button} {...tap}>
      <Txt variant="caption" ink="title" centred>
        {label}
      </Txt>
      <View style={styles.icon}>
        {busy ? <ActivityIndicator aria-hidden color={colors.title} /> : <Glyph icon={icon} />}
        {pro && (
          <View style={styles.lock}>
            <ProLock />
          </View>
        )}
      </View>
    </Tap>
  );
};

const useStyles = themedStyles(({ scale }) => ({
  button: {
    // Reversed, so that a screen reader meets the name before the lock.
    flexDirection: 'column-reverse',
    flexGrow: 1,
    flexBasis: 56 * scale,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingVertical: space.s,
  },
  icon: { height: ICON_SIZE * Math.sqrt(scale), justifyContent: 'center' },
  lock: { position: 'absolute', top: -2, left: '100%' },
}));
