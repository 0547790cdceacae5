import type { NearbyReply } from '@preflight/core/api';
import { flightCategory, metarFromRecord, summarizeConditions } from '@preflight/core/reports';
import { formatAge, type Instant } from '@preflight/core/time';
import { formatDegrees, formatDistance, type Wording } from '@preflight/core/units';
import { isStale } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { ListRow } from '@components/common/ListRow';
import { useOpenBriefing } from '@navigators/useOpenBriefing';

interface Props {
  station: NearbyReply['data'][number];
  wording: Wording;
  now: Instant;
}

export const StationRow = ({ station, wording, now }: Props) => {
  const { t } = useTranslation('airports');
  const openBriefing = useOpenBriefing();
  const { stationIcao, name, airportId, distanceNm, bearingDeg } = station;
  const metar = station.metar && metarFromRecord(station.metar, now);
  const whereAndWhen = [
    formatDistance(distanceNm),
    distanceNm >= 0.5 && formatDegrees(bearingDeg),
    metar?.observedAt !== undefined && formatAge(metar.observedAt, now),
  ];
  const conditions = metar ? summarizeConditions(metar.conditions, wording) : t('nearby.noReport');
  return (
    <ListRow
      testID={`station-${stationIcao}`}
      title={`${stationIcao} · ${name}`}
      detail={`${whereAndWhen.filter(Boolean).join(' · ')}\n${conditions}`}
      aside={
        <CategoryBadge
          stale={metar && isStale(metar, now)}
          category={metar ? flightCategory(metar.conditions).category : 'UNKNOWN'}
        />
      }
      onPress={airportId === undefined ? undefined : () => openBriefing(airportId)}
    />
  );
};
