// eslint-disable-next-line no-restricted-imports -- this is the one wrapper
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { inkColor, INKS, textStyle, themedStyles, type Ink } from '@assets/theme';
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
  const styles = useStyles();
  const look = [styles[variant], useInks()[ink], weight && weights[weight]];
  return (
    <Text
      // The theme's scale already includes the system's.
      allowFontScaling={false}
      style={[look, centred && styles.centred, fill && styles.fill, style]}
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

// Styles that are made once are not worked out again for each piece of text.
const styleEach = <Name extends string>(names: Name[], styleOf: (name: Name) => TextStyle) =>
  Object.fromEntries(names.map((name) => [name, styleOf(name)])) as Record<Name, TextStyle>;

const weights = StyleSheet.create(
  styleEach(Object.keys(fontWeights) as FontWeight[], (name) => ({ fontWeight: fontWeights[name] }))
);

const useInks = themedStyles((theme) =>
  styleEach(INKS, (ink) => ({ color: inkColor(theme, ink) }))
);

const useStyles = themedStyles((theme) => ({
  ...styleEach(Object.keys(textVariants) as TextVariant[], (variant) => ({
    ...textStyle(theme, variant),
    flexShrink: 1,
  })),
  centred: { textAlign: 'center' },
  fill: { flex: 1 },
}));
