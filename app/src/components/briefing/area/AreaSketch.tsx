import {
  bearingDeg,
  cornersOf,
  distanceNm,
  legsOf,
  pointsAlong,
  toRadians,
  type Point,
  type Shape,
} from '@preflight/core/geo';
import { encounterShapes, encounterTone } from '@preflight/core/planning';
import type { FlightCategory } from '@preflight/core/reports';
import { NEIGHBOUR_NM, type Encounter } from '@preflight/core/verdict';
import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Text } from 'react-native-svg';
import { CATEGORY_TONES } from '@assets/palettes';
import { useTheme } from '@assets/theme';

const SIZE = 176;
const MIDDLE = SIZE / 2;
const DOT = 7;
const RIM = MIDDLE - DOT;
/** A long edge is curved in this projection, so it is drawn in pieces. */
const EDGE_STEP_NM = 100;

interface Props {
  airport: Point;
  encounters: Encounter[];
  stations: (Point & { category: FlightCategory })[];
}

/** The field, the advisory areas, pilot reports and the stations around it, north up. */
export const AreaSketch = memo(({ airport, encounters, stations }: Props) => {
  const { colors, tones } = useTheme();
  const clip = `area${useId().replace(/\W/g, '')}`;
  const placed = (point: Point) => {
    const away = (distanceNm(airport, point) / NEIGHBOUR_NM) * RIM;
    const angle = toRadians(bearingDeg(airport, point));
    return { x: MIDDLE + away * Math.sin(angle), y: MIDDLE - away * Math.cos(angle) };
  };
  const outline = ({ polygon }: Shape) =>
    `M${legsOf(cornersOf([...polygon, polygon[0]!]))
      .flatMap((edge) => pointsAlong(edge, EDGE_STEP_NM))
      .map(placed)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L')}Z`;
  const gravestLast = [...encounters].reverse();

  return (
    <View aria-hidden testID="area-sketch">
      <Svg width={SIZE} height={SIZE}>
        <Defs>
          <ClipPath id={clip}>
            <Circle cx={MIDDLE} cy={MIDDLE} r={RIM} />
          </ClipPath>
        </Defs>
        <Circle cx={MIDDLE} cy={MIDDLE} r={RIM} fill={colors.ground} />
        <G clipPath={`url(#${clip})`}>
          {gravestLast.flatMap((encounter, index) => {
            const tone = encounterTone(encounter);
            return encounterShapes(encounter).map((shape, part) => (
              <Path
                key={`${index}/${part}`}
                testID={`area-${tone}`}
                d={outline(shape)}
                fill={tones[tone].fill}
                fillOpacity={tone === 'grey' ? 0 : 0.2}
                stroke={tones[tone].fill}
                strokeWidth={1.5}
                strokeDasharray={tone === 'grey' ? '4 3' : undefined}
              />
            ));
          })}
        </G>
        {[RIM, RIM / 2].map((r) => (
          <Circle
            key={r}
            cx={MIDDLE}
            cy={MIDDLE}
            r={r}
            fill="none"
            stroke={colors.secondary}
            strokeOpacity={0.3}
          />
        ))}
        {[...stations].reverse().map((station, index) => {
          const { x, y } = placed(station);
          const { fill, onFill } = tones[CATEGORY_TONES[station.category]];
          return (
            <G key={index}>
              <Circle cx={x} cy={y} r={DOT} fill={fill} stroke={colors.panel} />
              <Text
                x={x}
                y={y + 3.3}
                fill={onFill}
                fontFamily="Roboto"
                fontSize={9}
                fontWeight="bold"
                textAnchor="middle">
                {station.category === 'UNKNOWN' ? '?' : station.category[0]}
              </Text>
            </G>
          );
        })}
        {gravestLast.map((encounter, index) => {
          const { report } = encounter;
          const at = report.kind === 'pirep' && report.position && placed(report.position);
          const { fill } = tones[encounterTone(encounter)];
          return (
            at && (
              <Path
                key={index}
                d={`M${at.x} ${at.y - 6}l6 10h-12Z`}
                fill={fill}
                stroke={colors.panel}
              />
            )
          );
        })}
        <Path
          d={`M${MIDDLE - 6} ${MIDDLE}h12M${MIDDLE} ${MIDDLE - 6}v12`}
          stroke={colors.title}
          strokeWidth={2.5}
        />
      </Svg>
    </View>
  );
});
