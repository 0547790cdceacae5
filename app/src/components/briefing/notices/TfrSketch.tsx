import { cornersOf, toRadians, unwrapLongitude, type Point, type Ring } from '@preflight/core/geo';
import type { Tfr } from '@preflight/core/tfrs';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { ToneName } from '@assets/palettes';
import { useTheme } from '@assets/theme';
import { radius } from '@assets/tokens';
import { Row } from '@components/common/Layout';
import { Caption } from '@components/common/Txt';

const SIZES = { small: 72, large: 168 };
const MARGIN = 8;
const NM_PER_DEGREE = 60;
const SCALE_STEPS_NM = [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1];

interface Props {
  tfr: Tfr;
  /** Drawn as a dot. */
  airport?: Point;
  tone: ToneName;
  /** Large, it has a scale bar. */
  large?: boolean;
}

/** A TFR's outline and where the airport lies from it, north up. */
export const TfrSketch = memo(({ tfr, airport, tone, large }: Props) => {
  const { colors, tones } = useTheme();
  const size = large ? SIZES.large : SIZES.small;
  const corners = tfr.areas.flatMap((area) => cornersOf(area.polygon));
  const [first] = corners;
  if (!first) return null;

  const flat = ({ lat, lon }: Point) => ({
    x: unwrapLongitude(lon, first.lon) * Math.cos(toRadians(first.lat)),
    y: -lat,
  });
  const all = [...corners, ...(airport ? [airport] : [])].map(flat);
  const extent = (axis: 'x' | 'y') => {
    const low = all.reduce((least, point) => Math.min(least, point[axis]), Infinity);
    const high = all.reduce((most, point) => Math.max(most, point[axis]), -Infinity);
    return { middle: (low + high) / 2, size: high - low };
  };
  const [across, down] = [extent('x'), extent('y')];
  const zoom = (size - 2 * MARGIN) / (Math.max(across.size, down.size) || 1);
  const placed = (point: Point) => {
    const { x, y } = flat(point);
    return { x: size / 2 + (x - across.middle) * zoom, y: size / 2 + (y - down.middle) * zoom };
  };
  const outline = (ring: Ring) =>
    `M${cornersOf(ring)
      .map(placed)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L')}Z`;
  const dot = airport && placed(airport);
  const lengthOf = (nm: number) => (nm / NM_PER_DEGREE) * zoom;
  const scaleNm = large && SCALE_STEPS_NM.find((nm) => lengthOf(nm) <= size / 2);

  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Rect width={size} height={size} rx={radius.field} fill={colors.ground} />
        {tfr.areas.map(({ polygon, holes = [] }, index) => (
          <Path
            key={index}
            d={[polygon, ...holes].map(outline).join('')}
            fillRule="evenodd"
            fill={tones[tone].fill}
            fillOpacity={0.2}
            stroke={tones[tone].fill}
            strokeWidth={1.5}
          />
        ))}
        {dot && (
          <Circle
            cx={dot.x}
            cy={dot.y}
            r={4}
            fill={colors.title}
            stroke={colors.panel}
            strokeWidth={1.5}
          />
        )}
      </Svg>
      {!!scaleNm && (
        <Row>
          <View style={[styles.scale, { width: lengthOf(scaleNm), borderColor: colors.title }]} />
          <Caption>{`${scaleNm} nm`}</Caption>
        </Row>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ scale: { height: 6, borderWidth: 1.5, borderTopWidth: 0 } });
