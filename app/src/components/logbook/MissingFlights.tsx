import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { useConfirm } from '@components/common/Confirm';
import { Strip } from '@components/common/Strip';
import { useAppDispatch } from '@store/hooks';
import { markRestored, readStoredLogbook } from '@store/logbook/actions';

export const MissingFlights = ({ status }: { status: 'failed' | 'partial' }) => {
  const { t } = useTranslation(['logbook', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const restored = async () => {
    const asked = {
      title: t('restored.question'),
      message: t('restored.consequence'),
      action: t('restored.label'),
    };
    if (await confirm(asked)) await dispatch(markRestored());
  };
  return (
    <Strip tone="red" text={t(status)}>
      <Button
        kind="danger"
        label={t('common:retry')}
        onPress={() => dispatch(readStoredLogbook())}
      />
      {status === 'partial' && (
        <Button kind="danger" label={t('restored.label')} onPress={restored} />
      )}
    </Strip>
  );
};
