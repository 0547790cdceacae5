import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { Strip } from '@components/common/Strip';
import { retryFailedSaves } from '@store/storage';
import { setProblem, useStorageProblems, type StorageProblem } from '@store/storage/problems';

export const StorageNotices = () => {
  const { t } = useTranslation();
  const problems = useStorageProblems();
  const namesWith = (problem: StorageProblem) =>
    Object.keys(problems).filter((name) => problems[name] === problem);
  const [unsaved, locked, setAside] = [
    namesWith('unsaved'),
    namesWith('locked'),
    namesWith('setAside'),
  ];
  return (
    <>
      {unsaved.length > 0 && (
        <Strip edgeToEdge tone="red" text={t('storage.unsaved')}>
          <Button kind="danger" label={t('retry')} onPress={retryFailedSaves} />
        </Strip>
      )}
      {locked.length > 0 && (
        <Strip edgeToEdge tone="red" text={t('storage.locked', { names: locked.join(', ') })} />
      )}
      {setAside.length > 0 && (
        <Strip edgeToEdge tone="amber" text={t('storage.setAside', { names: setAside.join(', ') })}>
          <Button
            kind="outlined"
            label={t('close')}
            onPress={() => setAside.forEach((name) => setProblem(name, undefined))}
          />
        </Strip>
      )}
    </>
  );
};
