import { formatDistance } from '@preflight/core/units';
import type { Borrowed } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { Strip } from '@components/common/Strip';

export const BorrowedNote = ({
  from,
  airportId,
}: {
  from: Borrowed<unknown>;
  airportId: string;
}) => {
  const { t } = useTranslation('briefing');
  const text = t('report.borrowed', {
    id: from.stationIcao,
    name: from.stationName,
    distance: formatDistance(from.distanceNm),
    airport: airportId,
  });
  return <Strip tone="notice" text={text} />;
};
