import { formatDate, headingOf, type ChangedFlight } from '@preflight/core/logbook';
import { useTranslation } from 'react-i18next';
import { Column, Divider } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Pills } from '@components/common/Pills';
import { Note, Txt } from '@components/common/Txt';

const FLIGHTS_SHOWN = 50;

export type Choice = 'keep' | 'replace' | 'add';

interface Props {
  changed: ChangedFlight[];
  choice: Choice;
  onChoose: (choice: Choice) => void;
}

/** The logged flights that differ from their rows in a file, field by field, and what to do with them. */
export const ChangedFlights = ({ changed, choice, onChoose }: Props) => {
  const { t } = useTranslation('logbook', { keyPrefix: 'csv' });
  const choices: Choice[] = changed.some(({ asNew }) => asNew)
    ? ['keep', 'replace', 'add']
    : ['keep', 'replace'];
  const shown = (value: string | number | boolean = false) =>
    typeof value === 'boolean' ? t(value ? 'yes' : 'no') : String(value) || t('blank');
  return (
    <Panel title={t('changed')} testID="import-changes">
      <Pills
        label={t('changed')}
        choices={choices}
        value={choice}
        onChange={onChoose}
        nameOf={(name) => t(`choice.${name}`)}
      />
      <Note>{t(`choiceHint.${choice}`)}</Note>
      {changed.slice(0, FLIGHTS_SHOWN).map(({ logged, entry, fields, asNew }) => (
        <Column key={logged.id} gap="xs" accessible>
          <Divider />
          <Txt weight="bold">
            {[formatDate(logged.date), logged.aircraftTail].filter(Boolean).join(' · ')}
          </Txt>
          {asNew && <Note>{t('possibleMatch')}</Note>}
          {fields.map((field) => (
            <Txt key={field} variant="small">
              {t('change', {
                field: headingOf(field),
                logged: shown(logged[field]),
                file: shown(entry[field]),
              })}
            </Txt>
          ))}
        </Column>
      ))}
      {changed.length > FLIGHTS_SHOWN && (
        <Note>{t('moreRows', { count: changed.length - FLIGHTS_SHOWN })}</Note>
      )}
    </Panel>
  );
};
