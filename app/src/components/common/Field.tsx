import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { textStyle, themedStyles, useTheme } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { Labelled } from './Labelled';
import { Row } from './Layout';
import { Txt } from './Txt';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a search box, whose label only a screen reader needs. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  unit?: string;
  /** Inside the box, before and after the text. */
  before?: ReactNode;
  after?: ReactNode;
  /** Shares a wrapping `Row` with other fields, and takes a whole line when text is large. */
  half?: boolean;
  /** One line of text that wraps, and grows the box. Return submits it. */
  wraps?: boolean;
  ref?: Ref<TextInput>;
}

// A phone goes by `submitBehavior`; the browser preview knows only `blurOnSubmit`.
const WRAPPING = { multiline: true, submitBehavior: 'submit', blurOnSubmit: true } as const;

export const Field = ({
  label,
  labelHidden,
  hint,
  error,
  unit,
  before,
  after,
  half,
  wraps,
  onFocus,
  onBlur,
  ...input
}: FieldProps) => {
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={half && styles.half}>
      <Labelled label={labelHidden ? '' : label} hint={hint} error={error}>
        <Row style={[styles.box, focused && styles.focused, !!error && styles.faulty]}>
          {before}
          <TextInput
            aria-label={label}
            accessibilityHint={[unit, error ?? hint].filter(Boolean).join('. ')}
            allowFontScaling={false}
            keyboardAppearance={dark ? 'dark' : 'light'}
            placeholderTextColor={colors.secondary}
            style={[styles.input, input.multiline && styles.multiline]}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            {...(wraps && WRAPPING)}
            {...input}
          />
          {!!unit && (
            <Txt ink="secondary" aria-hidden style={styles.unit}>
              {unit}
            </Txt>
          )}
          {after}
        </Row>
      </Labelled>
    </View>
  );
};

const useStyles = themedStyles((theme) => {
  const { colors, tones, scale } = theme;
  // A line height shifts the text of a one-line input off centre on iOS.
  const { lineHeight: _lineHeight, ...font } = textStyle(theme, 'body');
  return {
    half: { flexGrow: 1, flexBasis: 130 * scale, maxWidth: '100%', alignSelf: 'flex-start' },
    box: {
      paddingHorizontal: space.m,
      backgroundColor: colors.input,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.border,
    },
    focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
    faulty: { borderColor: tones.red.text },
    input: {
      ...font,
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      paddingVertical: space.s,
      paddingHorizontal: 0,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multiline: { minHeight: 120 * scale, textAlignVertical: 'top' },
    unit: { flexShrink: 0 },
  };
});
