import { spoken } from '@preflight/core/reports';
import { LIMITS, STANDING_NAMES, type Margin } from '@preflight/core/verdict';
import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { Glyph } from '@components/common/Glyph';
import { Column, Row } from '@components/common/Layout';
import { Tap } from '@components/common/Tap';
import { Txt } from '@components/common/Txt';
import type { OpenEvidence } from '../useEvidence';
import { STANDING_LOOKS } from './looks';

/** Where the limit stands along a gauge, in percent. A floor leaves the room above it. */
const LIMIT_AT = { floor: 30, top: 75 };

const Tile = ({ margin, onOpen }: { margin: Margin; onOpen: OpenEvidence }) => {
  const { name, label, standing, valueText, limitText, note, plain, ratio = 0, evidence } = margin;
  const styles = useStyles();
  const { icon, tone: toneName } = STANDING_LOOKS[standing];
  const tone = useTheme().tones[toneName];
  const limitAt = LIMIT_AT[LIMITS[name].floor ? 'floor' : 'top'];
  const isClear = standing === 'clear';
  const ink = isClear ? 'secondary' : toneName;
  const claim = `${label}: ${valueText} (${limitText}). ${note}.`;
  const Body = evidence ? Tap : View;
  return (
    <Body
      accessible
      testID={`margin-${name}`}
      aria-label={spoken(`${claim} ${STANDING_NAMES[standing]}.`)}
      style={[styles.tile, !isClear && { backgroundColor: tone.tint }]}
      {...(evidence && { onPress: () => onOpen(evidence, claim) })}>
      <Row spread gap="xs">
        <Txt variant="caption" ink={ink}>
          {label}
        </Txt>
        <Glyph icon={icon} ink={toneName} size={16} />
      </Row>
      <Txt variant="title" ink={isClear ? 'title' : toneName}>
        {valueText}
      </Txt>
      <View style={[styles.track, !isClear && styles.onTint]}>
        <View
          style={[
            styles.bar,
            { width: `${Math.min(100, ratio * limitAt)}%`, backgroundColor: tone.fill },
          ]}
        />
        <View style={[styles.limit, { left: `${limitAt}%` }]} />
      </View>
      <Txt variant="caption" ink={ink}>
        {limitText}
      </Txt>
      {!plain && (
        <Txt variant="caption" weight="regular" ink={ink}>
          {note}
        </Txt>
      )}
    </Body>
  );
};

/** Each minimum as a gauge: the sky on one line, the wind on the next. */
export const MarginTiles = memo(
  ({ margins, onOpen }: { margins: Margin[]; onOpen: OpenEvidence }) => (
    <Column gap="s">
      {[margins.slice(0, 2), margins.slice(2)].map((line, index) => (
        <Row key={index} wrap top>
          {line.map((margin) => (
            <Tile key={margin.name} margin={margin} onOpen={onOpen} />
          ))}
        </Row>
      ))}
    </Column>
  )
);

const useStyles = themedStyles(({ colors, scale, highContrast }) => ({
  tile: {
    alignSelf: 'stretch',
    flexGrow: 1,
    flexBasis: 96 * scale,
    paddingHorizontal: 10,
    paddingVertical: space.s,
    borderRadius: radius.field,
    borderWidth: highContrast ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.band,
  },
  track: {
    height: 4,
    marginTop: space.xs,
    marginBottom: 6,
    borderRadius: 2,
    backgroundColor: colors.chartGrid,
  },
  onTint: { backgroundColor: colors.panel },
  bar: { height: 4, borderRadius: 2 },
  limit: {
    position: 'absolute',

    top: -3,
    width: 2,
    height: 10,
    backgroundColor: colors.secondary,
  },
}));
