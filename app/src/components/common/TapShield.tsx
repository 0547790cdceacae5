import { useSyncExternalStore } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { TOUCH_TARGET } from '@assets/tokens';

// The second half of a double tap comes soon and close by, on whatever is there by then.
const DOUBLE_TAP_MS = 500;
/** Never as far as the middle of the next control. */
const REACH = TOUCH_TARGET / 2;

let spot: { x: number; y: number } | undefined;
let lifting: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function setSpot(next: typeof spot) {
  spot = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Whether a press counts. One that does shields its spot for a moment, unless it is `repeatable`.
 * A busy phone can take the second tap before it has drawn the shield, so each press asks here.
 */
export function takePress(event: GestureResponderEvent | undefined, repeatable: boolean): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A press from a keyboard or TalkBack has no place. VoiceOver's are too far apart in time.
  if (!x || !y) return true;
  if (spot && Math.abs(x - spot.x) < REACH && Math.abs(y - spot.y) < REACH) return false;
  if (!repeatable) {
    clearTimeout(lifting);
    lifting = setTimeout(() => setSpot(undefined), DOUBLE_TAP_MS);
    setSpot({ x, y });
  }
  return true;
}

/** Takes the second tap, also over a field or a switch. Goes last in each window: the app, a modal. */
export const TapShield = () => {
  const at = useSyncExternalStore(subscribe, () => spot);
  if (!at) return null;
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: at.x - REACH, top: at.y - REACH }]}
    />
  );
};

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
