import type { AirportResult } from '@preflight/core/briefing';
import type { Instant } from '@preflight/core/time';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { BriefingFooter, useBriefingResult } from '@components/briefing';
import { ConditionsPanel } from '@components/briefing/reports/ConditionsPanel';
import { useBriefingView } from '@components/briefing/useBriefingView';
import { Badge } from '@components/common/Badge';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { EmptyState } from '@components/common/EmptyState';
import { Txt } from '@components/common/Txt';
import { useLiveSnapshot } from '@store/briefing/hooks';
import { useAppSelector } from '@store/hooks';
import { selectBriefedId } from '@store/places';
import { BoardReasons, BoardVerdict } from './BoardVerdict';
import { Forecast } from './Forecast';

const Briefing = ({ result }: { result: AirportResult }) => {
  const { t } = useTranslation('briefing');
  const { view } = useBriefingView(result, false);
  const { briefing, verdict } = view;
  return (
    <>
      <BoardVerdict
        result={result}
        subject={briefing.airport.id}
        badge={
          <>
            <CategoryBadge large category={verdict.category.category} />
            {verdict.category.stale && <Badge quiet tone="red" label={t('stale')} />}
          </>
        }
      />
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
