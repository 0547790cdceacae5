import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

const SIZE = 300;
const RADIUS = 140;

const TICKS = Array.from({ length: 72 }, (_, index) => {
  const [east, north] = [Math.sin((index * Math.PI) / 36), Math.cos((index * Math.PI) / 36)];
  const inner = RADIUS - (index % 6 === 0 ? 22 : index % 2 === 0 ? 13 : 7);
  return `M${east * RADIUS} ${north * RADIUS}L${east * inner} ${north * inner}`;
}).join('');

/** The faint chart rose behind the verdict. */
export const CompassRose = memo(({ color }: { color: string }) => (
  <View aria-hidden style={styles.corner}>
    <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
      <Path d={TICKS} stroke={color} strokeWidth={2} />
      <Circle r={RADIUS} stroke={color} strokeWidth={2} fill="none" />
      <Circle r={RADIUS - 44} fill={color} opacity={0.6} />
    </Svg>
  </View>
));

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: -104, right: -96, opacity: 0.16, pointerEvents: 'none' },
});
