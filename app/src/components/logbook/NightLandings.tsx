import { FULL_STOP_DAYS } from '@preflight/core/currency';
import { addTo, type FileFlight } from '@preflight/core/logbook';
import { useTranslation } from 'react-i18next';
import { Panel } from '@components/common/Panel';
import { ToggleRow } from '@components/common/ToggleRow';
import { FlightQuestions } from './FlightQuestions';
import { useToday } from './useToday';

/** Every night landing, or a count for each row that the pilot has answered for. */
export type FullStops = 'all' | ReadonlyMap<FileFlight, number>;

interface Props {
  /** The rows with night landings that may have been full stops. */
  rows: FileFlight[];
  value: FullStops;
  onChange: (value: FullStops) => void;
}

/** Asks which of a file's night landings were full stops, on each flight that can still give currency. */
export const NightLandings = ({ rows, value, onChange }: Props) => {
  const { t } = useTranslation('logbook', { keyPrefix: 'csv' });
  const since = addTo(useToday(), -FULL_STOP_DAYS, 'days');
  const count = rows.reduce((sum, row) => sum + row.unsortedNightLandings, 0);
  return (
    <>
      <Panel flush>
        <ToggleRow
          title={t('fullStops', { count })}
          detail={t('fullStopsHint')}
          value={value === 'all'}
          onChange={(all) => onChange(all ? 'all' : new Map())}
        />
      </Panel>
      {value !== 'all' && (
        <FlightQuestions
          title={t('howMany')}
          hint={t('howManyHint', { days: FULL_STOP_DAYS })}
          rows={rows.filter(({ flight }) => flight.date >= since)}
          choicesFor={(row) => [...Array(row.unsortedNightLandings + 1).keys()]}
          nameOf={(more, { flight }) => String(flight.nightLandings + more)}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
};
