// eslint-disable-next-line no-restricted-imports -- this is the one wrapper
import { Text, type TextProps } from 'react-native';
import { inkColor, textStyle, themedStyles, useTheme, type Ink } from '@assets/theme';
import { fontWeights, textVariants, type FontWeight, type TextVariant } from '@assets/tokens';

export interface TxtProps extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  weight?: FontWeight;
  centred?: boolean;
  /** Takes the free width of a row. */
  fill?: boolean;
}

/** All text goes through here, so that the pilot's text scale reaches every screen. */
export const Txt = ({
  variant = 'body',
  ink = 'text',
  weight,
  centred,
  fill,
  style,
  ...text
}: TxtProps) => {
  const theme = useTheme();
  const styles = useStyles();
  const look = { color: inkColor(theme, ink), ...(weight && { fontWeight: fontWeights[weight] }) };
  return (
    <Text
      // The theme's scale already includes the system's.
      allowFontScaling={false}
      style={[styles[variant], look, centred && styles.centred, fill && styles.fill, style]}
      {...text}
    />
  );
};

/** A hint, a source or a count, beside what matters more. */
export const Note = (text: TxtProps) => <Txt variant="small" ink="secondary" {...text} />;

/** The smallest print: a key, a local time or a rule's number. */
export const Caption = (text: TxtProps) => (
  <Txt variant="caption" weight="regular" ink="secondary" {...text} />
);

const useStyles = themedStyles((theme) => ({
  ...(Object.fromEntries(
    (Object.keys(textVariants) as TextVariant[]).map((variant) => [
      variant,
      { ...textStyle(theme, variant), flexShrink: 1 },
    ])
  ) as Record<TextVariant, ReturnType<typeof textStyle>>),
  centred: { textAlign: 'center' },
  fill: { flex: 1 },
}));
