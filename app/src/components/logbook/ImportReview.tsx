import { formatDate, readLogbook, type DateOrder } from '@preflight/core/logbook';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { Note } from '@components/common/Txt';
import { ImportContents } from './ImportContents';
import { useToday } from './useToday';

/** What a chosen file holds, and any question about it, before anything is stored. */
export const ImportReview = ({ text }: { text: string }) => {
  const { t } = useTranslation('logbook', { keyPrefix: 'csv' });
  const today = useToday();
  const [order, setOrder] = useState<DateOrder>();
  const file = useMemo(() => readLogbook(text, today, order), [text, today, order]);

  if (file.kind === 'refused') return <Strip tone="red" text={file.reason} />;
  if (file.kind === 'read') return <ImportContents {...file} />;
  return (
    <Panel title={t('orderTitle', { sample: file.sample })}>
      <Note>{t('orderHint')}</Note>
      {file.choices.map((choice) => (
        <Button
          key={choice.order}
          kind="outlined"
          label={formatDate(choice.date)}
          onPress={() => setOrder(choice.order)}
        />
      ))}
    </Panel>
  );
};
