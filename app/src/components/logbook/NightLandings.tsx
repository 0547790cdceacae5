import { FULL_STOP_DAYS } from '@preflight/core/currency';
import { addTo, formatDate, type FileFlight } from '@preflight/core/logbook';
import { useTranslation } from 'react-i18next';
import { Column } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Pills } from '@components/common/Pills';
import { ToggleRow } from '@components/common/ToggleRow';
import { Note, Txt } from '@components/common/Txt';
import { useToday } from './useToday';

const FLIGHTS_SHOWN = 20;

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
  const recent = rows
    .filter(({ flight }) => flight.date >= since)
    .sort((a, b) => b.flight.date.localeCompare(a.flight.date));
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
      {value !== 'all' && recent.length > 0 && (
        <Panel title={t('howMany')}>
          <Note>{t('howManyHint', { days: FULL_STOP_DAYS })}</Note>
          {recent.slice(0, FLIGHTS_SHOWN).map((row, at) => {
            const { date, aircraftTail, to, nightLandings: known } = row.flight;
            const name = [formatDate(date), aircraftTail, to].filter(Boolean).join(' · ');
            return (
              <Column key={at} gap="xs">
                <Txt weight="bold">{name}</Txt>
                <Pills
                  label={name}
                  choices={Array.from({ length: row.unsortedNightLandings + 1 }, (_, more) => more)}
                  nameOf={(more) => String(known + more)}
                  value={value.get(row)}
                  onChange={(more) => onChange(new Map(value).set(row, more))}
                />
              </Column>
            );
          })}
          {recent.length > FLIGHTS_SHOWN && (
            <Note>{t('moreRows', { count: recent.length - FLIGHTS_SHOWN })}</Note>
          )}
        </Panel>
      )}
    </>
  );
};
