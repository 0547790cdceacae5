import { isStale } from '@preflight/core/verdict';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from '@assets/theme';
import { space } from '@assets/tokens';
import { GlyphButton } from '@components/common/GlyphButton';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { Caption } from '@components/common/Txt';
import { LegendButton } from '../LegendButton';
import { Sentence } from '../Sentence';
import { TimeRow } from '../time/TimeRow';
import type { ChooseTime } from '../time/useChosenTime';
import type { BriefingView } from '../useBriefingView';
import { DataWarnings } from './DataWarnings';
import { MarginTiles } from './MarginTiles';
import { MinimumsHeading } from './MinimumsHeading';
import { OutlookLine } from './OutlookLine';
import { ReasonsPanel } from './ReasonList';
import { VerdictHero } from './VerdictHero';

/** The least height of a screen, in points at the pilot's text size. */
const ROOM_FOR_BANNERS = 640;

export interface VerdictControls {
  onEditMinimums?: () => void;
  onChooseTime?: ChooseTime;
  /** Absent for a saved briefing. */
  refresh?: { loading: boolean; reload: () => Promise<void> };
  /** Above the verdict: what is new since the pilot last looked, or when it was saved. */
  notes?: ReactNode;
}

const Ages = ({ view, refresh }: { view: BriefingView } & Pick<VerdictControls, 'refresh'>) => {
  const { t } = useTranslation('briefing');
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

/** The top of a briefing: banners, the verdict, the other reasons and the margins. */
export const VerdictSection = memo((props: VerdictControls & { view: BriefingView }) => {
  const { view, onEditMinimums, onChooseTime, refresh, notes } = props;
  const hasRoom = useWindowDimensions().height / useTheme().scale >= ROOM_FOR_BANNERS;
  const { verdict, planned, openEvidence } = view;
  const { t } = useTranslation(['briefing', 'timeline']);
  const reach = verdict.coverage.nowOnly ? 'now' : 'window';
  const caption = planned
    ? t('timeline:caption', { time: planned })
    : t(`hero.${refresh ? 'live' : 'saved'}.${reach}`);
  const marginsFor = planned ? t('margins.later', { time: planned }) : t(`margins.${reach}`);

  return (
    <Column>
      {/* Reversed, so that the banners are on top and a screen reader still meets the verdict first.
          On a small screen or at large text they would push it out of view, so they follow it. */}
      <Column style={hasRoom && styles.reversed}>
        <VerdictHero verdict={verdict} caption={caption} onEvidence={openEvidence}>
          {verdict.goodUntil && (
            <Strip
              edgeToEdge
              tone="notice"
              icon={Hourglass}
              text={verdict.goodUntil.text}
              testID="good-until"
            />
          )}
          {verdict.goNoGo === 'NO_GO' && (
            <OutlookLine view={view} onChoose={onChooseTime} testID="outlook" />
          )}
          <TimeRow view={view} onChoose={onChooseTime} />
          <Ages view={view} refresh={refresh} />
        </VerdictHero>
        {notes}
        <DataWarnings warnings={verdict.warnings} />
      </Column>
      {/* Under a GO the notes are all that there is to say. Otherwise they follow the weather. */}
      <ReasonsPanel view={view} notes={verdict.goNoGo === 'GO'} />
      <Panel flush>
        <MinimumsHeading request={view.request} onEdit={onEditMinimums} />
        <Column gap="s" style={styles.tiles}>
          <MarginTiles margins={verdict.margins} onOpen={openEvidence} />
          <Caption testID="margins-for">{marginsFor}</Caption>
        </Column>
      </Panel>
    </Column>
  );
});

const styles = StyleSheet.create({
  reversed: { flexDirection: 'column-reverse' },
  tiles: { padding: space.m, paddingTop: 0 },
  ages: { paddingLeft: space.l, paddingRight: space.xs, paddingVertical: space.xs },
});
