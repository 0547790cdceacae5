import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { inkColor, themedStyles, useTheme, type Ink } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { Glyph } from './Glyph';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

const INKS = {
  filled: 'onPrimary',
  outlined: 'title',
  danger: 'red',
  link: 'title',
} satisfies Record<string, Ink>;

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  kind?: keyof typeof INKS;
  icon?: LucideIcon;
  /** Shows a spinner and takes no further press. */
  busy?: boolean;
}

export const Button = ({ label, kind = 'filled', icon, busy, disabled, style, ...tap }: Props) => {
  const theme = useTheme();
  const styles = useStyles();
  const ink = INKS[kind];
  return (
    <Tap
      row
      centred
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
      {...tap}>
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(theme, ink)} />
      ) : (
        icon && <Glyph icon={icon} ink={ink} size={20} />
      )}
      <Txt ink={ink} weight="medium" centred style={kind === 'link' && styles.underlined}>
        {label}
      </Txt>
    </Tap>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  button: {
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: 10,
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.primary, borderWidth: 1.5, borderColor: colors.primary },
  outlined: { borderWidth: 1.5, borderColor: colors.title },
  danger: { borderWidth: 1.5, borderColor: tones.red.text },
  link: { paddingHorizontal: space.s },
  underlined: { textDecorationLine: 'underline' },
}));
