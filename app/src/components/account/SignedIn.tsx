import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBillingTask } from '@components/billing/useBillingTask';
import { Button } from '@components/common/Button';
import { ListRow } from '@components/common/ListRow';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { useToast } from '@components/common/Toast';
import { Txt } from '@components/common/Txt';
import { deleteAccount, fetchNewRecoveryCode, signOut } from '@store/account/actions';
import { selectUnsentDeletions } from '@store/history';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { PasswordSheet } from './PasswordSheet';

interface Props {
  email: string;
  onRecoveryCode: (recoveryCode: string) => void;
}

export const SignedIn = ({ email, onRecoveryCode }: Props) => {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { busy, notice, run } = useBillingTask();
  const undeleted = useAppSelector(selectUnsentDeletions);
  const [purpose, setPurpose] = useState<'delete' | 'renew'>();

  const confirmed = {
    renew: (password: string) => fetchNewRecoveryCode(password).then(onRecoveryCode),
    delete: (password: string) =>
      dispatch(deleteAccount(password)).then((deleted) =>
        toast(t(deleted ? 'delete.done' : 'delete.notDone'))
      ),
  };

  return (
    <>
      <Panel>
        <Txt weight="bold">{t('signedInAs', { email })}</Txt>
        <Txt ink="secondary">{t('signedInText')}</Txt>
        {undeleted > 0 && <Strip tone="amber" text={t('undeleted', { count: undeleted })} />}
        {notice && <Strip {...notice} />}
        <Button
          kind="outlined"
          label={t('signOut')}
          busy={busy}
          onPress={() => run(() => dispatch(signOut()))}
        />
      </Panel>
      <Panel flush>
        <ListRow icon={KeyRound} title={t('renew.title')} onPress={() => setPurpose('renew')} />
        <ListRow icon={Trash} title={t('delete.title')} onPress={() => setPurpose('delete')} />
      </Panel>
      {purpose && (
        <PasswordSheet
          purpose={purpose}
          onConfirm={confirmed[purpose]}
          onClose={() => setPurpose(undefined)}
        />
      )}
    </>
  );
};
