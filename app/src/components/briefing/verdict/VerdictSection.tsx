import { isStale } from '@preflight/core/verdict';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { space, TOUCH_TARGET } from '@assets/tokens';
import { GlyphButton } from '@components/common/GlyphButton';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Tap } from '@components/common/Tap';
import { Caption, Txt } from '@components/common/Txt';
import { LegendButton } from '../LegendButton';
import { Sentence } from '../Sentence';
import type { BriefingView } from '../useBriefingView';
import { DataWarnings } from './DataWarnings';
import { MarginTiles } from './MarginTiles';
import { ReasonList } from './ReasonList';
import { VerdictHero } from './VerdictHero';

export interface VerdictControls {
  onEditMinimums?: () => void;
  /** Absent for a saved briefing. */
  refresh?: { loading: boolean; reload: () => Promise<void> };
  /** Under the verdict: what can be done with this briefing. */
  actions?: ReactNode;
}

const Ages = ({ view, refresh }: { view: BriefingView } & Pick<VerdictControls, 'refresh'>) => {
  const { t } = useTranslation('briefing');
  const styles = useStyles();
  const { metar, takenAt } = view.briefing;
  const { now } = view;
  const stale = metar !== undefined && isStale(metar, now);
  const observed =
    metar?.observedAt === undefined
      ? t('hero.notObserved')
      : t(stale ? 'hero.observedStale' : 'hero.observed', {
          age: view.ageOf(metar.observedAt),
        });
  return (
    <Row gap="none" style={styles.ages}>
      <Column fill gap="none" accessible>
        <Sentence
          variant="small"
          weight="medium"
          ink={stale ? 'red' : 'text'}
          testID="observation-age">
          {observed}
        </Sentence>
        {refresh && (refresh.loading || view.verdict.warnings.length === 0) && (
          <Caption>
            {refresh.loading ? t('updating') : t('updated', { age: view.ageOf(takenAt) })}
          </Caption>
        )}
      </Column>
      <LegendButton />
      {refresh && (
        <GlyphButton
          icon={RefreshCw}
          label={t('refresh')}
          disabled={refresh.loading}
          onPress={refresh.reload}
        />
      )}
    </Row>
  );
};

/** The top of a briefing: banners, the verdict with its margins, and the other reasons. */
export const VerdictSection = memo((props: VerdictControls & { view: BriefingView }) => {
  const { view, onEditMinimums, refresh, actions } = props;
  const { verdict, outlook, openEvidence } = view;
  const { defaults } = view.request;
  const { t } = useTranslation('briefing');
  const styles = useStyles();
  const { reasons, otherReasons: others, margins } = verdict;
  const isWeatherOut = reasons.some(
    ({ level, topic }) => level === 'NO_GO' && topic !== 'closure' && topic !== 'tfr'
  );

  return (
    <Column>
      {/* Reversed, so that the banners are on top and a screen reader still meets the verdict first. */}
      <Column style={styles.reversed}>
        <VerdictHero
          verdict={verdict}
          caption={t(
            `hero.${refresh ? 'live' : 'saved'}.${verdict.coverage.nowOnly ? 'now' : 'window'}`
          )}
          onEvidence={openEvidence}>
          {isWeatherOut && outlook && (
            <Sentence
              variant="small"
              weight="medium"
              ink="title"
              style={styles.outlook}
              testID="outlook">
              {outlook.text}
            </Sentence>
          )}
          <Row wrap spread gap="none" style={styles.heading}>
            <Txt
              variant="small"
              weight="medium"
              ink="secondary"
              role="heading"
              style={styles.words}>
              {t(defaults ? 'margins.defaults' : 'margins.yours')}
            </Txt>
            {onEditMinimums && (
              <Tap
                centred
                aria-label={t('margins.editLabel')}
                onPress={onEditMinimums}
                style={styles.edit}>
                <Txt variant="small" weight="bold" ink="accent">
                  {t(defaults ? 'margins.set' : 'margins.edit')}
                </Txt>
              </Tap>
            )}
          </Row>
          <Column style={styles.tiles}>
            <MarginTiles margins={margins} onOpen={openEvidence} />
          </Column>
          <Ages view={view} refresh={refresh} />
        </VerdictHero>
        <DataWarnings warnings={verdict.warnings} />
      </Column>
      {others.length > 0 && (
        <Panel flush title={t(others[0]?.level === 'NOTE' ? 'reasons.notes' : 'reasons.title')}>
          <ReasonList reasons={others} result={view} />
        </Panel>
      )}
      {actions}
    </Column>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  reversed: { flexDirection: 'column-reverse' },
  outlook: { paddingHorizontal: space.l, paddingVertical: 10, backgroundColor: colors.selected },
  heading: { minHeight: TOUCH_TARGET, alignContent: 'center', paddingHorizontal: space.s },
  words: { padding: space.s },
  edit: { paddingHorizontal: space.s },
  tiles: { paddingHorizontal: space.m },
  ages: { paddingLeft: space.l, paddingRight: space.xs, paddingVertical: space.xs },
}));
