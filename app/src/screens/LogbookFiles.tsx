import { exportLogbook, MAX_CSV_BYTES } from '@preflight/core/logbook';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { useToast } from '@components/common/Toast';
import { Txt } from '@components/common/Txt';
import { ImportReview } from '@components/logbook/ImportReview';
import { useToday } from '@components/logbook/useToday';
import { pickCsv, saveCsv } from '@platform/csvFiles';
import { useAppSelector } from '@store/hooks';
import { selectEntries, selectLogStatus } from '@store/logbook';

export const LogbookFiles = () => {
  const { t } = useTranslation(['logbook', 'common']);
  const toast = useToast();
  const today = useToday();
  const entries = useAppSelector(selectEntries);
  const isWhole = useAppSelector(selectLogStatus) === 'whole';
  const [text, setText] = useState<string>();
  // A long file takes a while to check, so the screen says so first.
  const textRead = useDeferredValue(text);
  const [problem, setProblem] = useState<string>();

  const save = async () => {
    setProblem(undefined);
    const outcome = await saveCsv(`logbook-${today}.csv`, exportLogbook(entries)).catch(() =>
      setProblem(t('csv.notSaved'))
    );
    if (outcome === 'saved') toast(t(isWhole ? 'csv.saved' : 'csv.savedPartial'));
  };
  const choose = async () => {
    setProblem(undefined);
    const picked = await pickCsv(MAX_CSV_BYTES).catch(() => setProblem(t('csv.notRead')));
    if (picked === 'tooLarge') setProblem(t('csv.tooLarge', { megabytes: MAX_CSV_BYTES / 1e6 }));
    else if (typeof picked === 'object') setText(picked.text);
  };

  if (text !== undefined) {
    return (
      <Page key="review" title={t('csv.import')}>
        {textRead === text ? (
          <ImportReview text={text} />
        ) : (
          <Strip tone="notice" text={t('csv.reading')} />
        )}
        <Button kind="link" label={t('common:cancel')} onPress={() => setText(undefined)} />
      </Page>
    );
  }
  return (
    <Page title={t('csv.title')}>
      {!!problem && <Strip tone="red" text={problem} />}
      <Panel title={t('csv.export')}>
        {isWhole ? (
          <Txt ink="secondary">{t('csv.exportHint')}</Txt>
        ) : (
          <Strip tone="red" text={t('csv.exportPartial', { count: entries.length })} />
        )}
        <Button kind="outlined" icon={Download} label={t('csv.save')} onPress={save} />
      </Panel>
      <Panel title={t('csv.import')}>
        <Txt ink="secondary">{t('csv.importHint')}</Txt>
        <Button kind="outlined" icon={FolderOpen} label={t('csv.choose')} onPress={choose} />
      </Panel>
    </Page>
  );
};
