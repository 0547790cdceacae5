import type { RouteResult } from '@preflight/core/briefing';
import { clearanceText, CORRIDOR_NM, type TerrainProfile } from '@preflight/core/planning';
import { formatDistance, formatHeight } from '@preflight/core/units';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '@assets/theme';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { Note, Txt } from '@components/common/Txt';
import { ProfileAreas, ProfileDots } from './ProfileMarks';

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

const ProfileChart = ({ result }: { result: RouteResult }) => {
  const { profile, navLog } = result.briefing;
  const { altitudeFt } = result.snapshot.route;
  const { colors } = useTheme();
  const topFt = HEADROOM * Math.max(altitudeFt, profile.peak?.ft ?? 0);
  const { distanceNm } = navLog;
  const { x, y, ground } = useMemo(() => {
    const across = (nm: number) => Math.round((WIDTH * nm) / distanceNm);
    const down = (ft: number) => Math.round(HEIGHT * Math.max(0, 1 - ft / topFt));
    return { x: across, y: down, ground: groundPath(profile, across, down) };
  }, [profile, distanceNm, topFt]);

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
      <ProfileAreas briefing={result.briefing} x={x} y={y} />
      <Path d={ground} fill={colors.border} />
      <Line
        x2={WIDTH}
        y1={y(altitudeFt)}
        y2={y(altitudeFt)}
        stroke={colors.accent}
        strokeWidth={2}
        strokeDasharray="24 12"
      />
      <ProfileDots briefing={result.briefing} x={x} y={y} />
    </Svg>
  );
};

export const TerrainPanel = memo(({ result }: { result: RouteResult }) => {
  const { snapshot, briefing, wording } = result;
  const { t } = useTranslation('planning');
  const { peak, complete } = briefing.profile;
  return (
    <Panel title={t('terrain.title')}>
      {!complete && <Strip tone="grey" text={t(peak ? 'terrain.gaps' : 'terrain.none')} />}
      {peak && (
        <>
          <Txt weight="medium">
            {t(complete ? 'terrain.peak' : 'terrain.peakKnown', {
              height: formatHeight(peak.ft, wording.units),
              distance: formatDistance(peak.atNm),
            })}
            {` ${clearanceText(briefing.profile, snapshot.route.altitudeFt, wording.units)}`}
          </Txt>
          <Column gap="xs">
            <ProfileChart result={result} />
            <Row spread>
              {[briefing.departure, briefing.destination].map((end, index) => (
                <Txt key={index} variant="caption" ink="secondary">
                  {end.briefing.airport.id}
                </Txt>
              ))}
            </Row>
          </Column>
          <Note>{t('terrain.about', { corridor: CORRIDOR_NM })}</Note>
        </>
      )}
    </Panel>
  );
});
