import {
  inUnit,
  type Balance,
  type BalancePoint,
  type WeighedAircraft,
} from '@preflight/core/loading';
import { formatNumber, fromBaseUnit, toBaseUnit } from '@preflight/core/units';
import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  Path,
  Rect,
} from '@shopify/react-native-skia';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles, useTheme } from '@assets/theme';
import { space, textVariants } from '@assets/tokens';
import { Column, Row } from '@components/common/Layout';
import { Txt } from '@components/common/Txt';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';
import { toneOf, useBalanceText } from './BalanceVerdict';
import { chartAxis } from './chartAxis';

const HEIGHT = 230;
const DIGIT_WIDTH = 7.5;
const LABEL_WIDTH = 44;
const LABEL_HEIGHT = textVariants.caption.size * textVariants.caption.leading;

interface Props {
  aircraft: WeighedAircraft;
  /** Drawn as a dot. */
  balance?: Balance;
  /** Drawn as a ring. */
  whatIf?: Balance;
}

export const EnvelopeChart = ({ aircraft, balance, whatIf }: Props) => {
  const { envelope, maxGrossLb, armUnit = 'in' } = aircraft;
  const { t } = useTranslation('aircraft');
  const { colors, tones, scale } = useTheme();
  const { verdictOf, pointOf } = useBalanceText();
  const styles = useStyles();
  const unit = useAppSelector(selectUnits).weight;
  const [width, setWidth] = useState(0);

  const plotted = [balance, whatIf].filter((point) => point !== undefined);
  const points = plotted.flatMap((point) => [point, point.landing ?? point]);
  const arms = chartAxis(
    [...envelope.map(([arm]) => arm), ...points.map(({ cgIn }) => cgIn)].map((arm) =>
      inUnit(armUnit, arm)
    ),
    Math.max(4, Math.floor(8 / scale))
  );
  const weights = chartAxis(
    [maxGrossLb, ...envelope.map(([, lb]) => lb), ...points.map(({ weightLb }) => weightLb)].map(
      (lb) => fromBaseUnit(lb, unit)
    ),
    7
  );
  const x = (arm: number) => arms.shareOf(inUnit(armUnit, arm)) * width;
  const y = (weight: number) => (1 - weights.shareOf(fromBaseUnit(weight, unit))) * HEIGHT;
  const across = (weight: number) => ({
    p1: { x: 0, y: y(weight) },
    p2: { x: width, y: y(weight) },
  });
  const tickX = (tick: number) => arms.shareOf(tick) * width;
  const upright = (tick: number) => ({
    p1: { x: tickX(tick), y: 0 },
    p2: { x: tickX(tick), y: HEIGHT },
  });
  const gridWeights = weights.ticks.map((tick) => toBaseUnit(tick, unit));
  const at = ({ cgIn, weightLb }: BalancePoint) => ({ x: x(cgIn), y: y(weightLb) });
  const mark = (point: Balance) => ({
    cx: x(point.cgIn),
    cy: y(point.weightLb),
    color: tones[toneOf(point)].text,
  });
  const outline = `M${envelope.map(([arm, weight]) => `${x(arm)} ${y(weight)}`).join('L')}Z`;
  const spoken = plotted.map((point) => `${pointOf(point, armUnit)}: ${verdictOf(point)}.`);

  return (
    <Column gap="xs" accessible role="img" aria-label={[t('chart.name'), ...spoken].join(' ')}>
      <Row top gap="xs">
        <View
          style={{ width: formatNumber(weights.ticks.at(-1) ?? 0).length * DIGIT_WIDTH * scale }}>
          {weights.ticks.map((tick) => (
            <Txt
              key={tick}
              variant="caption"
              ink="secondary"
              numberOfLines={1}
              style={[styles.weight, { top: y(toBaseUnit(tick, unit)) }]}>
              {formatNumber(tick, 1)}
            </Txt>
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}>
          <View testID="envelope-plot" style={styles.canvas}>
            {width > 0 && (
              <Canvas style={{ width, height: HEIGHT }}>
                <Path path={outline} color={colors.selected} />
                {[...gridWeights.map(across), ...arms.ticks.map(upright)].map((ends, index) => (
                  <Line key={index} {...ends} color={colors.chartGrid} strokeWidth={1} />
                ))}
                <Line {...across(maxGrossLb)} color={colors.secondary} strokeWidth={1}>
                  <DashPathEffect intervals={[5, 4]} />
                </Line>
                <Path path={outline} color={colors.chartLine} style="stroke" strokeWidth={2} />
                {plotted.map(
                  ({ landing, ...takeoff }, index) =>
                    landing && (
                      <Group key={index} color={mark(takeoff).color}>
                        <Line p1={at(takeoff)} p2={at(landing)} strokeWidth={2} />
                        <Rect x={at(landing).x - 4} y={at(landing).y - 4} width={8} height={8} />
                      </Group>
                    )
                )}
                {balance && <Circle {...mark(balance)} r={6} />}
                {whatIf && <Circle {...mark(whatIf)} r={9} style="stroke" strokeWidth={3} />}
              </Canvas>
            )}
          </View>
          {arms.ticks.map((tick) => (
            <Txt
              key={tick}
              variant="caption"
              ink="secondary"
              centred
              style={[styles.arm, { left: tickX(tick) }]}>
              {formatNumber(tick, 3)}
            </Txt>
          ))}
        </View>
      </Row>
      <Txt variant="caption" ink="secondary" centred>
        {t('chart.axes', { unit, armUnit: t(`choices.${armUnit}`).toLowerCase() })}
        {plotted.some(({ landing }) => landing) && ` ${t('chart.landing')}`}
      </Txt>
    </Column>
  );
};

const useStyles = themedStyles(({ scale }) => ({
  weight: { position: 'absolute', right: 0, marginTop: (-LABEL_HEIGHT * scale) / 2 },
  plot: { flex: 1, paddingBottom: LABEL_HEIGHT * scale + space.xs },
  canvas: { height: HEIGHT },
  arm: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH * scale,
    marginLeft: (-LABEL_WIDTH * scale) / 2,
  },
}));
