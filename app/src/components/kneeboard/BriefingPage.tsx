import type { Instant } from '@preflight/core/time';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { BriefingFooter } from '@components/briefing';
import { ConditionsPanel } from '@components/briefing/reports/ConditionsPanel';
import { useBriefingView, type BriefingInputs } from '@components/briefing/useBriefingView';
import { Badge } from '@components/common/Badge';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { EmptyState } from '@components/common/EmptyState';
import { Txt } from '@components/common/Txt';
import { useLiveSnapshot } from '@store/briefing/hooks';
import { useAppSelector } from '@store/hooks';
import { selectBriefedId } from '@store/places';
import { selectMinimums } from '@store/settings';
import { BoardReasons, BoardVerdict } from './BoardVerdict';
import { Forecast } from './Forecast';

const Briefing = (inputs: BriefingInputs) => {
  const { t } = useTranslation('briefing');
  const { view } = useBriefingView(inputs, false);
  const { briefing, verdict, wording } = view;
  return (
    <>
      <BoardVerdict
        verdict={verdict}
        subject={briefing.airport.id}
        takenAt={briefing.takenAt}
        now={wording.now}
        summary={verdict.summary}
        badge={
          <>
            <CategoryBadge large category={verdict.category.category} />
            {verdict.category.stale && <Badge quiet tone="red" label={t('stale')} />}
          </>
        }
      />
      <BoardReasons
        reasons={verdict.reasons.slice(verdict.goNoGo === 'GO' ? 0 : 1)}
        wording={wording}
      />
      <ConditionsPanel view={view} />
      <Forecast view={view} />
      <BriefingFooter />
    </>
  );
};

/** The airport that is on Brief. */
export const BriefingPage = ({ now }: { now: Instant }) => {
  const { t } = useTranslation('kneeboard');
  const id = useAppSelector(selectBriefedId);
  const minimums = useAppSelector(selectMinimums);
  const { snapshot, offline, unknown } = useLiveSnapshot(id);
  if (snapshot) {
    return <Briefing snapshot={snapshot} minimums={minimums} now={now} offline={offline} />;
  }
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
