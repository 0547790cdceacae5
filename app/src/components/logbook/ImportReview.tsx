import {
  formatDate,
  MAX_LOG_ENTRIES,
  planImport,
  readLogbook,
  type BadRow,
  type DateOrder,
  type LogbookFile,
} from '@preflight/core/logbook';
import { formatNumber } from '@preflight/core/units';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { Button } from '@components/common/Button';
import { Fact } from '@components/common/Fact';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { useToast } from '@components/common/Toast';
import { ToggleRow } from '@components/common/ToggleRow';
import { Note } from '@components/common/Txt';
import { useScreens } from '@navigators/routing';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectEntries } from '@store/logbook';
import { saveEntries } from '@store/logbook/actions';
import { useToday } from './useToday';

const BAD_ROWS_SHOWN = 50;

const BadRows = ({ rows }: { rows: BadRow[] }) => {
  const { t } = useTranslation('logbook', { keyPrefix: 'csv' });
  const lines = rows
    .slice(0, BAD_ROWS_SHOWN)
    .map(({ row, problems }) => t('row', { row, problems: problems.join(' ') }));
  const rest = rows.length - lines.length;
  const text = [...lines, ...(rest > 0 ? [t('moreRows', { count: rest })] : []), t('badHint')];
  return <Strip tone="amber" title={t('badTitle')} text={text.join('\n\n')} />;
};

const Contents = ({ flights, badRows, ignoredColumns }: Extract<LogbookFile, { kind: 'read' }>) => {
  const { t } = useTranslation(['logbook', 'common']);
  const { goBack } = useScreens();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [logged] = useState(useAppSelector(selectEntries));
  const [replace, setReplace] = useState(false);
  const [saving, setSaving] = useState<'busy' | 'failed'>();
  const plan = useMemo(() => planImport(logged, flights, () => uuid.v4()), [logged, flights]);

  const entries = replace ? [...plan.added, ...plan.changed] : plan.added;
  const count = entries.length;
  const fits = plan.added.length === 0 || logged.length + plan.added.length <= MAX_LOG_ENTRIES;
  const store = async () => {
    setSaving('busy');
    try {
      await dispatch(saveEntries(entries));
      toast(t('csv.imported', { count }));
      goBack();
    } catch {
      setSaving('failed');
    }
  };

  return (
    <>
      <Panel title={t('csv.contents')} testID="import-contents">
        <Fact name={t('csv.added')} value={formatNumber(plan.added.length)} />
        <Fact name={t('csv.alreadyLogged')} value={formatNumber(plan.alreadyLogged)} />
        <Fact name={t('csv.changed')} value={formatNumber(plan.changed.length)} />
        <Fact name={t('csv.bad')} value={formatNumber(badRows.length)} />
        {ignoredColumns.length > 0 && (
          <Strip tone="notice" text={t('csv.ignored', { names: ignoredColumns.join(', ') })} />
        )}
        {badRows.length > 0 && <BadRows rows={badRows} />}
      </Panel>
      {plan.changed.length > 0 && (
        <Panel flush>
          <ToggleRow
            title={t('csv.replace')}
            detail={t('csv.replaceHint')}
            value={replace}
            onChange={setReplace}
          />
        </Panel>
      )}
      {!fits && <Strip tone="red" text={t('csv.full', { limit: MAX_LOG_ENTRIES })} />}
      {saving === 'failed' && <Strip tone="red" text={t('common:record.notStored')} />}
      {count === 0 ? (
        <Strip tone="notice" text={t('csv.nothingNew')} />
      ) : (
        <Button
          label={t('csv.confirm', { count })}
          disabled={!fits}
          busy={saving === 'busy'}
          onPress={store}
        />
      )}
    </>
  );
};

/** What a chosen file holds, and any question about it, before anything is stored. */
export const ImportReview = ({ text }: { text: string }) => {
  const { t } = useTranslation('logbook', { keyPrefix: 'csv' });
  const today = useToday();
  const [order, setOrder] = useState<DateOrder>();
  const file = useMemo(() => readLogbook(text, today, order), [text, today, order]);

  if (file.kind === 'refused') return <Strip tone="red" text={file.reason} />;
  if (file.kind === 'read') return <Contents {...file} />;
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
