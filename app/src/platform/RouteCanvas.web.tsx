import { cornersOf, project, tileBox, unproject, type Point } from '@preflight/core/geo';
import { View } from 'react-native';
import Svg, { Circle, G, Image, Path, Text } from 'react-native-svg';
import { themedStyles, useTheme } from '@assets/theme';
import { MAP_ASPECT, OVERLAY_OPACITY, SEE_THROUGH, type RouteScene } from './routeScene';

const WIDTH = 360;
const LABEL_SIZE = 12;
/** Of a bold capital, as a share of the font size. */
const LETTER_WIDTH = 0.66;

/** The same layers as on a phone, with no base map. */
export const RouteCanvas = ({ label, box, path, stops, areas, dots, frame }: RouteScene) => {
  const { colors, tones, scale } = useTheme();
  const zoom = WIDTH / (box.right - box.left);
  const meridian = unproject({ x: (box.left + box.right) / 2, y: 0.5 }).lon;
  const place = (point: Point) => {
    const { x, y } = project(point, meridian);
    return { x: (x - box.left) * zoom, y: (y - box.top) * zoom };
  };
  const line = (points: Point[]) =>
    `M${points
      .map(place)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L')}`;

  const size = LABEL_SIZE * scale;
  const labels: { id: string; left: number; right: number; y: number }[] = [];
  // The ends are named first. A name that would cover another goes below its point, or is left out.
  for (const stop of [...stops.slice(0, 1), ...stops.slice(-1), ...stops.slice(1, -1)]) {
    const { x, y } = place(stop);
    const width = stop.id.length * size * LETTER_WIDTH;
    const left = x > WIDTH / 2 ? x - 9 - width : x + 9;
    const free = [y - 7, y + size + 2].find((top) =>
      labels.every(
        (one) => Math.abs(one.y - top) > size || one.right < left || left + width < one.left
      )
    );
    if (free !== undefined && !labels.some(({ id }) => id === stop.id))
      labels.push({ id: stop.id, left, right: left + width, y: free });
  }

  return (
    <View role="img" aria-label={label} style={useStyles().map}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${WIDTH / MAP_ASPECT}`}>
        <G opacity={OVERLAY_OPACITY}>
          {frame?.tiles.map(({ tile, uri }) => {
            const { left, top, right } = tileBox(tile);
            // A hair over size, so that no seam shows.
            const side = (right - left) * zoom + 0.3;
            return (
              <Image
                key={`${tile.x}/${tile.y}`}
                testID="map-tile"
                href={uri}
                x={(left - box.left) * zoom}
                y={(top - box.top) * zoom}
                width={side}
                height={side}
              />
            );
          })}
        </G>
        {areas.map(({ key, shape, tone, solid }, index) => (
          <Path
            key={index}
            testID={`map-${key}`}
            d={[shape.polygon, ...(shape.holes ?? [])]
              .map((ring) => `${line(cornersOf(ring))}Z`)
              .join('')}
            fillRule="evenodd"
            fill={solid ? tones[tone].fill + SEE_THROUGH : 'none'}
            stroke={tones[tone].text}
            strokeWidth={solid ? 2 : 1}
          />
        ))}
        <Path
          testID="map-route"
          d={line(path)}
          fill="none"
          stroke={colors.chartLine}
          strokeWidth={3}
        />
        {dots.map((dot, index) => (
          <Circle
            key={index}
            testID={`map-${dot.key}`}
            cx={place(dot).x}
            cy={place(dot).y}
            r={4}
            fill={tones[dot.tone].fill}
            stroke={colors.panel}
          />
        ))}
        {stops.map(place).map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={5}
            fill={colors.panel}
            stroke={colors.chartLine}
            strokeWidth={2}
          />
        ))}
        {labels.map(({ id, left, y }) => {
          const words = { x: left, y, fontFamily: 'Roboto', fontSize: size, fontWeight: '700' };
          return (
            <G key={id}>
              <Text {...words} stroke={colors.panel} strokeWidth={3} strokeLinejoin="round">
                {id}
              </Text>
              <Text {...words} fill={colors.text}>
                {id}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  map: { aspectRatio: MAP_ASPECT, backgroundColor: colors.selected },
}));
