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
  /** Each of several quick taps counts, as on a stepper. So by default for choices and folds. */
  repeatable?: boolean;
}

/** A choice or a fold commits nothing, and a scroll or another tap often follows at once. */
const commitsNothing = ({ role, 'aria-expanded': open }: PressableProps) =>
  role === 'checkbox' || role === 'radio' || role === 'tab' || open !== undefined;

/** Anything that can be pressed: large enough for a thumb, dimmed while held, once for a double tap. */
export const Tap = ({
  style,
  row,
  centred,
  repeatable,
  disabled,
  onPress,
  ...pressable
}: TapProps) => (
  <Pressable
    role="button"
    disabled={disabled}
    onPress={(event) =>
      takePress(event, repeatable ?? commitsNothing(pressable)) ? onPress?.(event) : undefined
    }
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
