import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@assets/tokens';
import { takePress } from './TapShield';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  row?: boolean;
  centred?: boolean;
  /** Each of several quick taps counts, as on a stepper. Checkboxes and tabs are so by default. */
  repeatable?: boolean;
}

/** Anything that can be pressed: large enough for a thumb, dimmed while held, once for a double tap. */
export const Tap = ({
  style,
  row,
  centred,
  role = 'button',
  repeatable = role === 'checkbox' || role === 'tab',
  disabled,
  onPress,
  ...pressable
}: TapProps) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={(event) => (takePress(event, repeatable) ? onPress?.(event) : undefined)}
    style={({ pressed }) => [
      styles.target,
      row && styles.row,
      centred && styles.centred,
      style,
      (pressed || disabled) && styles.dimmed,
    ]}
    {...pressable}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  row: { flexDirection: 'row', alignItems: 'center' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
