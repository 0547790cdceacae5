import type { RouteResult } from '@preflight/core/briefing';
import { clearanceText, CORRIDOR_NM, routeMarks } from '@preflight/core/planning';
import { formatDistance, formatHeight, fromBaseUnit, toBaseUnit } from '@preflight/core/units';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '@assets/theme';
import { chartAxis } from '@components/aircraft/chartAxis';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { Caption, Note, Txt } from '@components/common/Txt';

const [WIDTH, HEIGHT] = [1000, 150];
const DOT_WIDTH = 8;
const HEADROOM = 1.15;
/** A height's label stands on its line, and must fit under the top. */
const LABEL_ROOM = 1.1;

const ProfileChart = ({ result }: { result: RouteResult }) => {
  const { profile, navLog } = result.briefing;
  const { altitudeFt } = result.snapshot.route;
  const { units } = result.wording;
  const { colors, tones, scale } = useTheme();
  const topFt = HEADROOM * Math.max(altitudeFt, profile.peak?.ft ?? 0);
  const { areas, dots } = routeMarks(result.briefing);
  const x = (nm: number) => Math.round((WIDTH * nm) / navLog.distanceNm);
  const y = (ft: number) => Math.round(HEIGHT * Math.max(0, 1 - ft / topFt));
  // Each unbroken run of known ground is a shape of its own.
  const outline = profile.steps.map(({ ground, fromNm, toNm }, index, steps) => {
    const start = steps[index - 1]?.ground ? '' : `M${x(fromNm)} ${HEIGHT}`;
    const end = steps[index + 1]?.ground ? '' : `V${HEIGHT}Z`;
    return ground ? `${start}V${y(ground.highestFt)}H${x(toNm)}${end}` : '';
  });

  const marks = chartAxis([0, fromBaseUnit(topFt, units.height)], 5)
    .ticks.map((tick) => toBaseUnit(tick, units.height))
    .filter((ft) => ft >= 0 && ft < topFt / LABEL_ROOM);
  const widest = formatHeight(marks[marks.length - 1]!, units);

  return (
    <Column gap="xs">
      <Row gap="xs" style={styles.chart}>
        <View aria-hidden testID="terrain-scale">
          {/* The widest label sets the column's width. */}
          <Caption style={styles.spacer}>{widest}</Caption>
          {marks.map((ft) => (
            <Caption
              key={ft}
              numberOfLines={1}
              style={[styles.mark, { bottom: `${(100 * ft) / topFt}%` }]}>
              {formatHeight(ft, units)}
            </Caption>
          ))}
        </View>
        <Column fill>
          <Svg
            testID="terrain-profile"
            width="100%"
            height={HEIGHT * Math.max(1, scale)}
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
            {areas.flatMap(({ key, tone, solid, bands }, area) =>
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
            )}
            <Path d={outline.join('')} fill={colors.border} />
            <Line
              x2={WIDTH}
              y1={y(altitudeFt)}
              y2={y(altitudeFt)}
              stroke={colors.accent}
              strokeWidth={2}
              strokeDasharray="24 12"
            />
            {/* The chart is stretched, so a dot is a round-capped line that keeps its own size. */}
            {dots.map(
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
            )}
            {marks.map((ft) => (
              <Line
                key={ft}
                x2={WIDTH}
                y1={y(ft)}
                y2={y(ft)}
                stroke={colors.secondary}
                opacity={0.25}
              />
            ))}
          </Svg>
        </Column>
      </Row>
      <Row spread>
        <Row gap="xs">
          <Caption aria-hidden style={styles.spacer}>
            {widest}
          </Caption>
          <Caption>{navLog.legs[0]!.from.id}</Caption>
        </Row>
        <Caption>{navLog.legs[navLog.legs.length - 1]!.to.id}</Caption>
      </Row>
    </Column>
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
          <ProfileChart result={result} />
          <Note>{t('terrain.about', { corridor: CORRIDOR_NM })}</Note>
        </>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  chart: { alignItems: 'stretch' },
  spacer: { opacity: 0 },
  mark: { position: 'absolute', right: 0 },
});
