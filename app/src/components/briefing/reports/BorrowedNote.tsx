import { formatDistance } from '@preflight/core/units';
import type { Neighbour } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { Strip } from '@components/common/Strip';

interface Props {
  from: Neighbour;
  airportId: string;
  edgeToEdge?: boolean;
}

export const BorrowedNote = ({ from, airportId, edgeToEdge }: Props) => {
  const { t } = useTranslation('briefing');
  const text = t('report.borrowed', {
    id: from.stationIcao,
    name: from.name,
    distance: formatDistance(from.distanceNm),
    airport: airportId,
  });
  return <Strip tone="notice" text={text} edgeToEdge={edgeToEdge} />;
};
