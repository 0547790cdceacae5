import { glanceText, type AirportResult } from '@preflight/core/briefing';
import type { Instant } from '@preflight/core/time';
import { minimumsTitle, verdictText } from '@preflight/core/verdict';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { BriefingFooter, DataWarnings, useBriefingResult } from '@components/briefing';
import { ConditionsPanel } from '@components/briefing/reports/ConditionsPanel';
import { useBriefingView } from '@components/briefing/useBriefingView';
import { LEVEL_LOOKS } from '@components/briefing/verdict/looks';
import { Badge } from '@components/common/Badge';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { EmptyState } from '@components/common/EmptyState';
import { Glyph } from '@components/common/Glyph';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Note, Txt } from '@components/common/Txt';
import { useLiveSnapshot } from '@store/briefing/hooks';
import { useAppSelector } from '@store/hooks';
import { selectBriefedId } from '@store/places';
import { BoardReasons, BoardSubject } from './BoardParts';
import { Forecast } from './Forecast';

const Briefing = ({ result }: { result: AirportResult }) => {
  const { t } = useTranslation('briefing');
  const { view } = useBriefingView(result, false);
  const { briefing, verdict } = view;
  const { icon, tone } = LEVEL_LOOKS[verdict.goNoGo];
  return (
    <>
      <Panel flush>
        <Column gap="xs" style={styles.words}>
          <Row wrap spread style={styles.line}>
            <Row wrap gap="m" style={styles.verdict}>
              <Glyph icon={icon} ink={tone} size={32} />
              <Txt variant="figure" weight="bold" ink={tone} testID="kneeboard-verdict">
                {verdictText(verdict)}
              </Txt>
              <CategoryBadge large category={verdict.category.category} />
              {verdict.category.stale && <Badge quiet tone="red" label={t('stale')} />}
            </Row>
            <BoardSubject result={result} subject={briefing.airport.id} />
          </Row>
          <Txt>{glanceText(verdict)}</Txt>
          <Note>{minimumsTitle(result.request)}</Note>
        </Column>
      </Panel>
      <DataWarnings warnings={verdict.warnings} />
      <BoardReasons result={result} />
      <ConditionsPanel view={view} />
      <Forecast view={view} />
      <BriefingFooter verdict={verdict} />
    </>
  );
};

/** The airport that is on Brief. */
export const BriefingPage = ({ now }: { now: Instant }) => {
  const { t } = useTranslation('kneeboard');
  const id = useAppSelector(selectBriefedId);
  const { snapshot, unknown } = useLiveSnapshot(id);
  const result = useBriefingResult(snapshot, now);
  if (result) return <Briefing result={result} />;
  return unknown ? (
    <EmptyState
      icon={Search}
      title={t('briefing.unknown', { id })}
      text={t('briefing.unknownHelp')}
    />
  ) : (
    <Txt centred role="status">
      {t('briefing.loading', { id })}
    </Txt>
  );
};

const styles = StyleSheet.create({
  words: { paddingHorizontal: space.l, paddingVertical: space.m },
  line: { rowGap: 0, columnGap: space.xl },
  verdict: { flexShrink: 1 },
});
