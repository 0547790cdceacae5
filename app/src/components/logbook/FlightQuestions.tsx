import { formatDate, type FileFlight } from '@preflight/core/logbook';
import { useTranslation } from 'react-i18next';
import { Column } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Pills } from '@components/common/Pills';
import { Note, Txt } from '@components/common/Txt';

const FLIGHTS_SHOWN = 20;

interface Props<Answer> {
  title: string;
  hint: string;
  rows: FileFlight[];
  choicesFor: (row: FileFlight) => readonly Answer[];
  nameOf: (answer: Answer, row: FileFlight) => string;
  value: ReadonlyMap<FileFlight, Answer>;
  onChange: (value: ReadonlyMap<FileFlight, Answer>) => void;
}

/** One question about each of a file's flights, the newest first. */
export const FlightQuestions = <Answer extends string | number>(props: Props<Answer>) => {
  const { title, hint, rows, choicesFor, nameOf, value, onChange } = props;
  const { t } = useTranslation('logbook', { keyPrefix: 'csv' });
  const newest = [...rows].sort((a, b) => b.flight.date.localeCompare(a.flight.date));
  if (rows.length === 0) return null;
  return (
    <Panel title={title}>
      <Note>{hint}</Note>
      {newest.slice(0, FLIGHTS_SHOWN).map((row, at) => {
        const { date, aircraftTail, to } = row.flight;
        const name = [formatDate(date), aircraftTail, to].filter(Boolean).join(' · ');
        return (
          <Column key={at} gap="xs">
            <Txt weight="bold">{name}</Txt>
            <Pills
              label={name}
              choices={choicesFor(row)}
              nameOf={(answer) => nameOf(answer, row)}
              value={value.get(row)}
              onChange={(answer) => onChange(new Map(value).set(row, answer))}
            />
          </Column>
        );
      })}
      {rows.length > FLIGHTS_SHOWN && (
        <Note>{t('moreRows', { count: rows.length - FLIGHTS_SHOWN })}</Note>
      )}
    </Panel>
  );
};
