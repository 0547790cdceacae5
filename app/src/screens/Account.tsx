import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MoveQuestion } from '@components/account/MoveQuestion';
import { SignedIn } from '@components/account/SignedIn';
import { SignInForm } from '@components/account/SignInForm';
import { Button } from '@components/common/Button';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';
import { useDiscardGuard } from '@components/common/useDiscardGuard';
import { selectAccount } from '@store/account';
import { useAppSelector } from '@store/hooks';

export const Account = () => {
  const { t } = useTranslation('account');
  const account = useAppSelector(selectAccount);
  const [recoveryCode, setRecoveryCode] = useState<string>();
  useDiscardGuard(!!account && !!recoveryCode, {
    title: t('recovery.unsaved.title'),
    message: t('recovery.unsaved.message'),
    action: t('recovery.unsaved.action'),
    cancel: t('recovery.unsaved.cancel'),
  });
  return (
    <Page title={t('title')}>
      {!account && <SignInForm onEntered={setRecoveryCode} />}
      {account && recoveryCode && (
        <Panel title={t('recovery.title')}>
          <Txt>{t('recovery.text')}</Txt>
          <Txt variant="title" centred selectable testID="recovery-code">
            {recoveryCode}
          </Txt>
          <Button label={t('recovery.saved')} onPress={() => setRecoveryCode(undefined)} />
        </Panel>
      )}
      {account && !recoveryCode && (
        <>
          <MoveQuestion />
          <SignedIn email={account.email} onRecoveryCode={setRecoveryCode} />
        </>
      )}
    </Page>
  );
};
