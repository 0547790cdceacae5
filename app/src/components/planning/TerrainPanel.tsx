import {
  clearanceText,
  closedDuringFlight,
  CORRIDOR_NM,
  type RouteBriefing,
  type TerrainProfile,
} from '@preflight/core/planning';
import { formatDistance, formatHeight, type Units } from '@preflight/core/units';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '@assets/theme';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { Txt } from '@components/common/Txt';

const [WIDTH, HEIGHT] = [1000, 150];
const HEADROOM = 1.15;

/** Each unbroken run of known ground is a shape of its own. */
const groundPath = (
  { steps }: TerrainProfile,
  x: (nm: number) => number,
  y: (ft: number) => number
) =>
  steps
    .map(({ ground, fromNm, toNm }, index) => {
      if (!ground) return '';
      const start = steps[index - 1]?.ground ? '' : `M${x(fromNm)} ${HEIGHT}`;
      const end = steps[index + 1]?.ground ? '' : `V${HEIGHT}Z`;
      return `${start}V${y(ground.highestFt)}H${x(toNm)}${end}`;
    })
    .join('');

interface Props {
  briefing: RouteBriefing;
  altitudeFt: number;
  units: Units;
}

const ProfileChart = ({
  briefing: { profile, navLog, crossings },
  altitudeFt,
}: Omit<Props, 'units'>) => {
  const { colors, tones } = useTheme();
  const topFt = HEADROOM * Math.max(altitudeFt, profile.peak?.ft ?? 0);
  const { distanceNm } = navLog;
  const { x, y, ground } = useMemo(() => {
    const across = (nm: number) => Math.round((WIDTH * nm) / distanceNm);
    const down = (ft: number) => Math.round(HEIGHT * Math.max(0, 1 - ft / topFt));
    return { x: across, y: down, ground: groundPath(profile, across, down) };
  }, [profile, distanceNm, topFt]);
  const closed = crossings.filter(
    ({ tfr, area, beside }) => !beside && closedDuringFlight(tfr, area, navLog)
  );

  return (
    <Svg
      testID="terrain-profile"
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none">
      {navLog.legs.slice(1).map(({ startNm }) => (
        <Line
          key={startNm}
          x1={x(startNm)}
          x2={x(startNm)}
          y2={HEIGHT}
          stroke={colors.border}
          strokeWidth={2}
        />
      ))}
      {closed.map(({ fromNm, toNm, floorFt, ceilingFt }, index) => (
        <Rect
          key={index}
          x={x(fromNm)}
          y={y(ceilingFt)}
          width={Math.max(4, x(toNm) - x(fromNm))}
          height={y(floorFt) - y(ceilingFt)}
          fill={tones.red.fill}
          opacity={0.35}
        />
      ))}
      <Path d={ground} fill={colors.border} />
      <Line
        x2={WIDTH}
        y1={y(altitudeFt)}
        y2={y(altitudeFt)}
        stroke={colors.accent}
        strokeWidth={2}
        strokeDasharray="24 12"
      />
    </Svg>
  );
};

export const TerrainPanel = ({ briefing, altitudeFt, units }: Props) => {
  const { t } = useTranslation('planning');
  const { peak, complete } = briefing.profile;
  return (
    <Panel title={t('terrain.title')}>
      {!complete && <Strip tone="grey" text={t(peak ? 'terrain.gaps' : 'terrain.none')} />}
      {peak && (
        <>
          <Txt weight="medium">
            {t(complete ? 'terrain.peak' : 'terrain.peakKnown', {
              height: formatHeight(peak.ft, units),
              distance: formatDistance(peak.atNm),
            })}
            {` ${clearanceText(briefing.profile, altitudeFt, units)}`}
          </Txt>
          <Column gap="xs">
            <ProfileChart briefing={briefing} altitudeFt={altitudeFt} />
            <Row spread>
              {[briefing.departure, briefing.destination].map((end, index) => (
                <Txt key={index} variant="caption" ink="secondary">
                  {end.briefing.airport.id}
                </Txt>
              ))}
            </Row>
          </Column>
          <Txt variant="small" ink="secondary">
            {t('terrain.about', { corridor: CORRIDOR_NM })}
          </Txt>
        </>
      )}
    </Panel>
  );
};
