import { formatDate, formatHours, landingsOf, type LogEntry } from '@preflight/core/logbook';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/common/ListRow';
import { Txt } from '@components/common/Txt';
import { useScreens } from '@navigators/routing';

export const FlightRow = memo(({ entry }: { entry: LogEntry }) => {
  const { t } = useTranslation('logbook');
  const { navigate } = useScreens();
  const { id, date, from, to, aircraftTail, totalHr } = entry;
  const landings = landingsOf(entry);
  const details = [
    entry.carriedForward && t('form.carriedForward'),
    [from, to].filter(Boolean).join(' – '),
    aircraftTail,
    landings > 0 && t('landings', { count: landings }),
  ];
  return (
    <ListRow
      testID="flight"
      title={formatDate(date)}
      detail={details.filter(Boolean).join(' · ')}
      aside={<Txt weight="medium">{t('hours', { hours: formatHours(totalHr) })}</Txt>}
      onPress={() => navigate('FlightForm', { id })}
    />
  );
});
