import { formatZulu, HOUR } from '@preflight/core/time';
import { formatNumber, fromBaseUnit, type Units } from '@preflight/core/units';
import {
  LIMITS,
  MINIMUM_RANGES,
  unbrokenRuns,
  type PersonalMinimums,
  type Trend,
  type TrendName,
} from '@preflight/core/verdict';
import { Canvas, DashPathEffect, Path, Rect } from '@shopify/react-native-skia';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themedStyles, useTheme } from '@assets/theme';
import { space } from '@assets/tokens';
import { Column, Row } from '@components/common/Layout';
import { Caption } from '@components/common/Txt';
import { axisUpTo } from './axis';

const PLOT_HEIGHT = 170;
const DOT = 2.5;

interface Props {
  trend: Trend;
  name: TrendName;
  minimums: PersonalMinimums;
  units: Units;
}

const dot = (x: number, y: number) =>
  `M${x - DOT} ${y}a${DOT} ${DOT} 0 1 0 ${2 * DOT} 0a${DOT} ${DOT} 0 1 0 ${-2 * DOT} 0`;
const peak = (x: number, y: number) => `M${x} ${y - 4}l4 7h-8z`;

const Key = ({ label, children }: { label: string; children: ReactNode }) => (
  <Row gap="xs">
    {children}
    <Caption>{label}</Caption>
  </Row>
);

/** One value over 24 hours, with the pilot's limit drawn in. The line breaks where reports do. */
export const TrendChart = ({ trend, name, minimums, units }: Props) => {
  const { t } = useTranslation('briefing');
  const { colors, tones, scale } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { label, floor, minimum, format } = LIMITS[name];
  const unit = units[MINIMUM_RANGES[minimum].quantity];
  const limit = minimums[minimum];
  const { span, points } = trend;

  const runs = unbrokenRuns(trend, name);
  const gusts = name === 'wind' ? points.filter(({ gust }) => gust !== undefined) : [];
  const clear = points.filter((point) => point[name] === Infinity);
  const limitLines = [
    { value: limit, color: tones.red.fill },
    ...(gusts.length > 0 ? [{ value: minimums.maxGustKt, color: colors.chartSecondLine }] : []),
  ];
  const values = [
    ...limitLines.map(({ value }) => value * 1.1),
    ...runs.flat().map((point) => point[name]!),
    ...gusts.map(({ gust }) => gust!),
  ];
  const axis = axisUpTo(fromBaseUnit(Math.max(...values), unit), name === 'ceiling' ? 2 : 1);

  const plotHeight = PLOT_HEIGHT * Math.sqrt(scale);
  const lineHeight = 16 * scale;
  const left = (name === 'ceiling' ? 44 : 30) * scale;
  const right = width - DOT - 1;
  const top = (clear.length > 0 ? 2 : 0.5) * lineHeight;
  const bottom = top + plotHeight;
  const xOf = (at: number) => left + ((at - span.from) / (span.to - span.from)) * (right - left);
  const yOfShown = (shown: number) => bottom - axis.shareOf(shown) * plotHeight;
  const yOf = (value: number) => yOfShown(fromBaseUnit(value, unit));
  const across = (y: number) => `M${left} ${y}H${right}`;

  const every = (right - left > 220 * scale ? 6 : 12) * HOUR;
  const first = Math.ceil(span.from / every) * every;
  const times = Array.from(
    { length: Math.floor((span.to - first) / every) + 1 },
    (_, index) => first + index * every
  );
  const grid = [
    ...axis.ticks.map((tick) => across(yOfShown(tick))),
    ...times.map((at) => `M${xOf(at)} ${top}V${bottom}`),
  ];
  const lines = runs.map(
    (run) => `M${run.map((point) => `${xOf(point.at)} ${yOf(point[name]!)}`).join('L')}`
  );
  const shapes = [
    { path: grid, color: colors.chartGrid, stroke: 1 },
    { path: lines, color: colors.chartLine, stroke: 2 },
    {
      path: runs.flat().map((point) => dot(xOf(point.at), yOf(point[name]!))),
      color: colors.chartLine,
    },
    {
      path: clear.map(({ at }) => dot(xOf(at), lineHeight / 2)),
      color: colors.chartLine,
      stroke: 1.2,
    },
    { path: gusts.map(({ at, gust }) => peak(xOf(at), yOf(gust!))), color: colors.chartSecondLine },
  ];
  // Shading starts above the higher wind limit, so that an allowed gust is not shaded.
  const edge = yOf(Math.max(...limitLines.map(({ value }) => value)));
  const outside = floor ? { y: edge, height: bottom - edge } : { y: top, height: edge - top };
  const sideLabels = [
    ...axis.ticks.map((tick) => ({ text: formatNumber(tick, 1), y: yOfShown(tick) })),
    ...(clear.length > 0 ? [{ text: t('trend.none'), y: lineHeight / 2 }] : []),
  ];

  return (
    <Column
      gap="s"
      accessible
      role="img"
      aria-label={t('trend.spoken', { name: label })}
      testID="trend-chart">
      <View
        style={{ height: bottom + lineHeight + space.xs }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <>
            <Canvas style={StyleSheet.absoluteFill}>
              <Rect
                x={left}
                width={right - left}
                {...outside}
                color={tones.red.tint}
                opacity={0.55}
              />
              {shapes.map(
                ({ path, color, stroke }, index) =>
                  path.length > 0 && (
                    <Path
                      key={index}
                      path={path.join('')}
                      color={color}
                      style={stroke ? 'stroke' : 'fill'}
                      strokeWidth={stroke}
                      strokeJoin="round"
                    />
                  )
              )}
              {limitLines.map(({ value, color }, index) => (
                <Path
                  key={index}
                  path={across(yOf(value))}
                  style="stroke"
                  strokeWidth={1.5}
                  color={color}>
                  <DashPathEffect intervals={[6, 4]} />
                </Path>
              ))}
            </Canvas>
            {sideLabels.map(({ text, y }) => (
              <Caption
                key={text}
                style={[styles.side, { top: y - lineHeight / 2, width: left - 6 }]}>
                {text}
              </Caption>
            ))}
            {times.map((at) => (
              <Caption
                key={at}
                style={[styles.time, { left: Math.min(xOf(at) - 14 * scale, width - 28 * scale) }]}>
                {formatZulu(at).replace(':00', '')}
              </Caption>
            ))}
          </>
        )}
      </View>
      <Row wrap style={styles.keys}>
        <Key label={`${label}, ${unit}`}>
          <View style={styles.lineKey} />
        </Key>
        {gusts.length > 0 && (
          <Key label={t('trend.gusts', { limit: format(minimums.maxGustKt, units) })}>
            <View style={styles.gustKey} />
          </Key>
        )}
        <Key label={t('trend.limit', { limit: format(limit, units) })}>
          <View style={styles.limitKey} />
        </Key>
      </Row>
    </Column>
  );
};

const useStyles = themedStyles(({ colors, tones, scale }) => ({
  side: { position: 'absolute', left: 0, textAlign: 'right' },
  time: { position: 'absolute', bottom: 0, width: 28 * scale, textAlign: 'center' },
  keys: { columnGap: space.l, rowGap: 0 },
  lineKey: { width: 16, height: 2, backgroundColor: colors.chartLine },
  gustKey: {
    borderLeftWidth: 4,
    borderRightWidth: 4,
    borderBottomWidth: 7,
    borderColor: colors.panel,
    borderBottomColor: colors.chartSecondLine,
  },
  limitKey: {
    width: 16,
    height: 10,
    borderTopWidth: 2,
    borderTopColor: tones.red.fill,
    backgroundColor: tones.red.tint,
  },
}));
