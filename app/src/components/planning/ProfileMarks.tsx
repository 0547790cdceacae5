import { routeMarks, type RouteBriefing } from '@preflight/core/planning';
import { Line, Rect } from 'react-native-svg';
import { useTheme } from '@assets/theme';

const DOT_WIDTH = 8;

interface Props {
  briefing: RouteBriefing;
  x: (nm: number) => number;
  y: (ft: number) => number;
}

export const ProfileAreas = ({ briefing, x, y }: Props) => {
  const { tones } = useTheme();
  return routeMarks(briefing).areas.flatMap(({ key, tone, solid, bands }, area) =>
    bands.map(({ fromNm, toNm, floorFt, ceilingFt }, band) => (
      <Rect
        key={`${area}/${band}`}
        testID={`profile-${key}`}
        x={x(fromNm)}
        y={y(ceilingFt)}
        width={Math.max(4, x(toNm) - x(fromNm))}
        height={Math.max(0, y(floorFt) - y(ceilingFt))}
        fill={tones[tone].fill}
        opacity={solid ? 0.35 : 0.12}
      />
    ))
  );
};

/** The chart is stretched to its width, so a dot is a round-capped line that keeps its own size. */
export const ProfileDots = ({ briefing, x, y }: Props) => {
  const { tones } = useTheme();
  return routeMarks(briefing).dots.map(
    ({ key, tone, atNm, ft }, index) =>
      ft !== undefined &&
      y(ft) > DOT_WIDTH / 2 && (
        <Line
          key={index}
          testID={`profile-${key}`}
          x1={x(atNm)}
          x2={x(atNm) + 0.1}
          y1={y(ft)}
          y2={y(ft)}
          stroke={tones[tone].fill}
          strokeWidth={DOT_WIDTH}
          strokeLinecap="round"
          vectorEffect="non-scaling-stroke"
        />
      )
  );
};
