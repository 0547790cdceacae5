import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, type DimensionValue } from 'react-native';
import { themedStyles } from '@assets/theme';
import { radius } from '@assets/tokens';

interface Props {
  height: number;
  width?: DimensionValue;
}

/** Holds the place of something that is loading. It pulses unless the system asks for less motion. */
export const LoadingBlock = ({ height, width }: Props) => {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    let shown = true;
    AccessibilityInfo.isReduceMotionEnabled().then((still) => shown && !still && pulse.start());
    return () => {
      shown = false;
      pulse.stop();
    };
  }, [opacity]);

  return <Animated.View aria-hidden style={[styles.block, { height, width, opacity }]} />;
};

const useStyles = themedStyles(({ colors }) => ({
  block: { backgroundColor: colors.skeleton, borderRadius: radius.sheet },
}));
