import { glanceText, hazardsText, moreReasonsText } from '@preflight/core/briefing';
import {
  categoryText,
  notCheckedText,
  VERDICT_NAMES,
  verdictText,
  type Verdict,
  type GoNoGo,
  type AirportVerdict,
} from '@preflight/core/verdict';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { themedStyles, useTheme, type Theme } from '@assets/theme';
import { radius, space, textVariants } from '@assets/tokens';
import { Badge } from '@components/common/Badge';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { Glyph } from '@components/common/Glyph';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Tap } from '@components/common/Tap';
import { Caption, Txt } from '@components/common/Txt';
import { useWide } from '@device/useWide';
import { LARGE_TEXT } from '../largeText';
import { Sentence } from '../Sentence';
import type { OpenEvidence } from '../useEvidence';
import { CompassRose } from './CompassRose';
import { LEVEL_LOOKS } from './looks';

/** The width of a bold capital, and of the icon with its gap, as shares of the font size. */
const LETTER_WIDTH = 0.64;
const ICON_WIDTH = 1.1;
const SIDE_MARGINS = 2 * (space.m + space.l);

interface Props {
  verdict: Verdict & Partial<Pick<AirportVerdict, 'category' | 'judgedBy'>>;
  /** Above the verdict: the time that it covers. */
  caption?: string;
  onEvidence: OpenEvidence;
  /** In the same card, under the verdict. */
  children?: ReactNode;
}

/** A bright field would dazzle in a dark cockpit, so the dark theme keeps the colour for the word. */
function colorsOf({ tones, colors, dark, highContrast }: Theme, goNoGo: GoNoGo) {
  const { fill, onFill, tint, text } = tones[LEVEL_LOOKS[goNoGo].tone];
  if (dark)
    return { ground: tint, word: highContrast ? text : fill, text: colors.text, rose: fill };
  const rose = onFill === colors.text ? colors.panel : colors.text;
  return { ground: fill, word: onFill, text: onFill, rose };
}

export const VerdictHero = ({ verdict, caption, onEvidence, children }: Props) => {
  const { goNoGo, incomplete, summary, category, deciding, judgedBy } = verdict;
  const { origin, evidence } = deciding ?? {};
  const onOpen = evidence && (() => onEvidence(evidence, summary));
  const { t } = useTranslation('briefing');
  const theme = useTheme();
  const styles = useStyles();
  const width = useWindowDimensions().width / (useWide() ? 2 : 1);
  const colors = colorsOf(theme, goNoGo);
  const ink = { color: colors.text };
  const hazards = hazardsText(verdict);
  const word = VERDICT_NAMES[goNoGo];
  const fontSize = Math.min(
    textVariants.hero.size,
    (width - SIDE_MARGINS) / (word.length * LETTER_WIDTH + ICON_WIDTH)
  );
  const Icon = LEVEL_LOOKS[goNoGo].icon;

  const spoken = [
    t('hero.spoken', { verdict: verdictText(verdict), summary: glanceText(verdict) }),
    category && t('hero.spokenCategory', { category: categoryText(category) }),
    caption,
  ]
    .filter(Boolean)
    .join(' ');
  const announce = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(spoken));
  useEffect(() => announce(), [goNoGo]);

  const Body = onOpen ? Tap : View;
  return (
    <Panel flush>
      <View style={[styles.field, { backgroundColor: colors.ground }]}>
        {!theme.highContrast && <CompassRose color={colors.rose} />}
        <Body
          accessible
          testID="verdict-hero"
          aria-label={spoken}
          style={styles.words}
          {...(onOpen
            ? { onPress: onOpen, accessibilityHint: t('hero.opensReport') }
            : { role: 'summary' })}>
          <Row wrap spread>
            <Txt variant="small" weight="medium" style={ink}>
              {caption}
            </Txt>
            {category && (
              <Row wrap style={styles.category}>
                {category.stale && <Badge quiet tone="red" label={t('stale')} />}
                <View style={styles.ring}>
                  <CategoryBadge large category={category.category} testID="category" />
                </View>
              </Row>
            )}
          </Row>
          <Row>
            <Icon aria-hidden size={fontSize * 0.85} color={colors.word} strokeWidth={2.25} />
            <Txt
              variant="hero"
              testID="verdict"
              numberOfLines={1}
              style={{ color: colors.word, fontSize, lineHeight: fontSize * 1.15 }}>
              {word}
            </Txt>
          </Row>
          {/* A GO's own sentence says it. */}
          {!!judgedBy && deciding && (
            <Sentence variant="small" weight="bold" style={ink} testID="judged-by">
              {t('hero.judgedBy', { by: judgedBy })}
            </Sentence>
          )}
          {goNoGo === 'NO_GO' && incomplete && (
            <Row>
              <Badge quiet tone="grey" label={t('hero.incomplete')} testID="also-incomplete" />
            </Row>
          )}
          <Row>
            <Column fill gap="xs">
              <Sentence
                variant={theme.scale >= LARGE_TEXT ? 'body' : 'title'}
                weight="medium"
                style={ink}
                testID="verdict-summary">
                {summary}
              </Sentence>
              {!!hazards && (
                <Txt weight="bold" testID="verdict-hazards" style={styles.hazards}>
                  {hazards}
                </Txt>
              )}
              {[
                origin,
                moreReasonsText(verdict),
                category?.noBetterThan &&
                  t('hero.noBetterThan', { category: category.noBetterThan }),
              ].map(
                (line) =>
                  !!line && (
                    <Sentence key={line} variant="small" style={ink}>
                      {line}
                    </Sentence>
                  )
              )}
            </Column>
            {onOpen && <Glyph icon={ChevronRight} color={colors.text} />}
          </Row>
        </Body>
      </View>
      {children}
      <Caption testID="not-checked" style={styles.gaps}>
        {notCheckedText(verdict.coverage)}
      </Caption>
    </Panel>
  );
};

const useStyles = themedStyles(({ colors, dark }) => ({
  field: { overflow: 'hidden' },
  words: { gap: space.xs, padding: space.l, paddingTop: space.m },
  gaps: { paddingHorizontal: space.l, paddingBottom: space.m },
  hazards: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.panel,
  },
  category: { flexShrink: 1 },
  ring: {
    maxWidth: '100%',
    padding: dark ? 0 : 2,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
}));
