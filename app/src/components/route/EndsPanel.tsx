import type { RouteBriefing, RouteEnd } from '@preflight/core/planning';
import { formatZuluAndLocal, type Instant } from '@preflight/core/time';
import { VERDICT_NAMES } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { VERDICT_TONES } from '@assets/palettes';
import { Badge } from '@components/common/Badge';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { Row } from '@components/common/Layout';
import { ListRow } from '@components/common/ListRow';
import { Panel } from '@components/common/Panel';
import { useOpenBriefing } from '@navigators/useOpenBriefing';

interface Props {
  briefing: RouteBriefing;
  now: Instant;
  live: boolean;
}

export const EndsPanel = ({ briefing, now, live }: Props) => {
  const { t } = useTranslation('route');
  const openBriefing = useOpenBriefing();

  const row = (
    { briefing: { airport }, at, verdict }: RouteEnd,
    verb: 'departs' | 'arrives' | 'arrivesStillAir'
  ) => (
    <ListRow
      title={`${airport.id} · ${airport.name}`}
      detail={t(`briefing.${verb}`, { time: formatZuluAndLocal(at, airport.timeZone, now) })}
      aside={
        <Row wrap>
          <CategoryBadge category={verdict.category.category} />
          <Badge quiet label={VERDICT_NAMES[verdict.goNoGo]} tone={VERDICT_TONES[verdict.goNoGo]} />
        </Row>
      }
      onPress={live ? () => openBriefing(airport.id) : undefined}
    />
  );

  return (
    <Panel flush title={t('briefing.airports')}>
      {row(briefing.departure, 'departs')}
      {row(briefing.destination, briefing.navLog.total ? 'arrives' : 'arrivesStillAir')}
    </Panel>
  );
};
