import { CHECKRIDE_RESULTS, type CheckrideResult, type FileFlight } from '@preflight/core/logbook';
import { useTranslation } from 'react-i18next';
import { Panel } from '@components/common/Panel';
import { Note } from '@components/common/Txt';
import { FlightQuestions } from './FlightQuestions';

interface Props {
  rows: FileFlight[];
  value: ReadonlyMap<FileFlight, CheckrideResult>;
  onChange: (value: Props['value']) => void;
}

export const Checkrides = (props: Props) => {
  const { t } = useTranslation('logbook', { keyPrefix: 'csv.checkrides' });
  return (
    <Panel title={t('title')}>
      <Note>{t('hint')}</Note>
      <FlightQuestions
        {...props}
        choicesFor={() => CHECKRIDE_RESULTS}
        nameOf={(result) => t(result)}
      />
    </Panel>
  );
};
