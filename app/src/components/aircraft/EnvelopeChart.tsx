import { inUnit, type Balance, type WeighedAircraft } from '@preflight/core/loading';
import { formatNumber } from '@preflight/core/units';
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
import { Caption } from '@components/common/Txt';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';
import { toneOf, useBalanceText } from './BalanceVerdict';
import { chartAxis } from './chartAxis';

const HEIGHT = 230;
const DIGIT_WIDTH = 7.5;
const LABEL_WIDTH = 44;
const LABEL_HEIGHT = textVariants.caption.size * textVariants.caption.leading;
const HAIRLINE = { style: 'stroke', strokeWidth: 1 } as const;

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
  const corners = envelope.map(([cgIn, weightLb]) => ({ cgIn, weightLb }));
  const shownArms = [...corners, ...points].map(({ cgIn }) => inUnit(armUnit, cgIn));
  const shownWeights = [...corners, ...points].map(({ weightLb }) => inUnit(unit, weightLb));
  const arms = chartAxis(shownArms, Math.max(4, Math.floor(8 / scale)));
  const weights = chartAxis([inUnit(unit, maxGrossLb), ...shownWeights], 7);

  const x = (shown: number) => arms.shareOf(shown) * width;
  const y = (shown: number) => (1 - weights.shareOf(shown)) * HEIGHT;
  const at = ({ cgIn, weightLb }: (typeof corners)[number]) => ({
    x: x(inUnit(armUnit, cgIn)),
    y: y(inUnit(unit, weightLb)),
  });
  const across = (weight: number) => `M0 ${y(weight)}H${width}`;
  const grid = [...weights.ticks.map(across), ...arms.ticks.map((arm) => `M${x(arm)} 0V${HEIGHT}`)];
  const mark = (point: Balance) => ({ c: at(point), color: tones[toneOf(point)].text });
  const outline = `M${corners.map((corner) => `${at(corner).x} ${at(corner).y}`).join('L')}Z`;
  const spoken = plotted.map((point) => `${pointOf(point)}: ${verdictOf(point)}.`);

  return (
    <Column gap="xs" accessible role="img" aria-label={[t('chart.name'), ...spoken].join(' ')}>
      <Row top gap="xs">
        <View
          style={{ width: formatNumber(weights.ticks.at(-1) ?? 0).length * DIGIT_WIDTH * scale }}>
          {weights.ticks.map((tick) => (
            <Caption key={tick} numberOfLines={1} style={[styles.weight, { top: y(tick) }]}>
              {formatNumber(tick, 1)}
            </Caption>
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}>
          <View testID="envelope-plot" style={styles.canvas}>
            {width > 0 && (
              <Canvas style={{ width, height: HEIGHT }}>
                <Path path={outline} color={colors.selected} />
                <Path path={grid.join('')} color={colors.chartGrid} {...HAIRLINE} />
                <Path
                  path={across(inUnit(unit, maxGrossLb))}
                  color={colors.secondary}
                  {...HAIRLINE}>
                  <DashPathEffect intervals={[5, 4]} />
                </Path>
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
            <Caption key={tick} centred style={[styles.arm, { left: x(tick) }]}>
              {formatNumber(tick, 3)}
            </Caption>
          ))}
        </View>
      </Row>
      <Caption centred>
        {t('chart.axes', { unit, armUnit: t(`choices.${armUnit}`).toLowerCase() })}
        {plotted.some(({ landing }) => landing) && ` ${t('chart.landing')}`}
      </Caption>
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
