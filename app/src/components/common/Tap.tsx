import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@assets/tokens';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  row?: boolean;
  centred?: boolean;
}

/** Anything that can be pressed: large enough for a thumb, and dimmed while it is held. */
export const Tap = ({ style, row, centred, role = 'button', disabled, ...pressable }: TapProps) => (
  <Pressable
    role={role}
    disabled={disabled}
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
