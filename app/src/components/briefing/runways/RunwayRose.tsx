import { toRadians } from '@preflight/core/geo';
import type { Wind } from '@preflight/core/reports';
import type { RunwayWind } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useTheme } from '@assets/theme';

const HALF = 130;
const RING = 102;
const PARALLEL_WITHIN_DEG = 12;
/** With more runways than this the numbers would collide, so only the best has them. */
const MOST_LABELLED = 6;
const LABEL = {
  fontFamily: 'Roboto',
  fontSize: 11,
  fontWeight: 'bold',
  textAnchor: 'middle',
} as const;

const TICKS = Array.from({ length: 36 }, (_, index) => {
  const { x, y } = toward(index * 10, 1);
  const inner = RING - (index % 3 === 0 ? 7 : 3);
  return `M${x * RING} ${y * RING}L${x * inner} ${y * inner}`;
}).join('');

/** The point `along` a true direction from the centre, and `aside` to the right of it. */
function toward(degrees: number, along: number, aside = 0) {
  const [sin, cos] = [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))];
  return { x: sin * along + cos * aside, y: -cos * along + sin * aside };
}

/** The directory has no positions, so parallels are spread evenly, left to right by their letters. */
function laidOut(runways: RunwayWind[]) {
  const drawn = runways.flatMap((state) => {
    const [first] = state.runway.ends;
    return first?.headingDeg === undefined ? [] : [{ state, first, heading: first.headingDeg }];
  });
  const order = ({ first }: (typeof drawn)[number]) =>
    parseInt(first.ident, 10) * 4 + 'LCR'.indexOf(first.ident.slice(-1)) || 0;
  const longest = Math.max(1, ...drawn.map(({ state }) => state.runway.lengthFt ?? 0));
  return drawn.map((one) => {
    const parallels = drawn
      .filter(({ heading }) => Math.abs(heading - one.heading) <= PARALLEL_WITHIN_DEG)
      .sort((a, b) => order(a) - order(b));
    const spacing = Math.min(25, 100 / parallels.length);
    const share = (one.state.runway.lengthFt ?? longest) / longest;
    return {
      ...one,
      aside: (parallels.indexOf(one) - (parallels.length - 1) / 2) * spacing,
      reach: 52 + 18 * share,
    };
  });
}

/** A picture of what the table beside it says, so screen readers pass over it. */
export const RunwayRose = ({ runways, wind }: { runways: RunwayWind[]; wind?: Wind }) => {
  const { t } = useTranslation('briefing');
  const { colors, tones } = useTheme();
  const strips = laidOut(runways).reverse();
  const labelled = strips.filter(({ state }) => strips.length <= MOST_LABELLED || state.best);
  const from = wind && wind.speedKt > 0 ? wind.directionDeg : undefined;
  const width = strips.length > 3 ? 9 : 13;
  return (
    <View aria-hidden>
      <Svg width={2 * HALF} height={2 * HALF} viewBox={`${-HALF} ${-HALF} ${2 * HALF} ${2 * HALF}`}>
        <Circle r={RING} fill={colors.ground} stroke={colors.divider} />
        <Path d={TICKS} stroke={colors.border} />
        {!(typeof from === 'number' && (from < 10 || from > 350)) && (
          <SvgText y={-RING - 6} fill={colors.secondary} {...LABEL}>
            {t('runways.north')}
          </SvgText>
        )}
        {strips.map(({ state, heading, aside, reach }, index) => {
          const open = !state.closed;
          const hasNotice = state.limitedBy.length > 0;
          const usable = hasNotice
            ? tones.amber.fill
            : state.best
              ? tones.green.fill
              : colors.border;
          const fill = open ? usable : tones.red.tint;
          return (
            <G key={index} transform={`rotate(${heading}) translate(${aside} 0)`}>
              <Rect
                x={-width / 2}
                y={-reach}
                width={width}
                height={2 * reach}
                rx={2}
                fill={fill}
                stroke={open ? colors.ground : tones.red.fill}
              />
              {open ? (
                <Line y1={6 - reach} y2={reach - 6} stroke={colors.panel} strokeDasharray="6 5" />
              ) : (
                [10 - reach, 0, reach - 10].map((y) => (
                  <Path
                    key={y}
                    d={`M-4 ${y - 4}l8 8m0 -8l-8 8`}
                    stroke={tones.red.text}
                    strokeWidth={2}
                  />
                ))
              )}
            </G>
          );
        })}
        {labelled.flatMap(({ state, heading, aside, reach }, index) =>
          state.runway.ends.map((end, side) => {
            // A runway's number is painted where a landing on it begins.
            const { x, y } = toward(heading, (side === 0 ? -1 : 1) * (reach + 12), aside);
            const isBest = state.best && end === state.end;
            return (
              <SvgText
                key={`${index} ${side}`}
                x={x}
                y={y + 4}
                fill={isBest ? tones.green.text : colors.text}
                {...LABEL}>
                {end.ident}
              </SvgText>
            );
          })
        )}
        {typeof from === 'number' && (
          <Path
            d={`M0 ${6 - RING}l-11 -18h7v-14h8v14h7z`}
            fill={colors.accent}
            stroke={colors.panel}
            transform={`rotate(${from})`}
          />
        )}
        {from === 'VRB' && (
          <Circle
            r={RING + 8}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
            strokeDasharray="3 9"
          />
        )}
      </Svg>
    </View>
  );
};
