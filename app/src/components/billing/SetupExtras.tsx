import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { MoveQuestion } from '@components/account/MoveQuestion';
import { Button } from '@components/common/Button';
import { Divider } from '@components/common/Layout';
import { Strip } from '@components/common/Strip';
import { useToast } from '@components/common/Toast';
import { useScreens } from '@navigators/routing';
import { selectAccount } from '@store/account';
import { selectEntitlement, selectHasUnsentCode, selectShowsPro } from '@store/billing';
import { useIsPro } from '@store/billing/hooks';
import { useAppSelector } from '@store/hooks';
import type { RootState } from '@store/index';
import { RedeemCode } from './RedeemCode';
import { renewalText } from './wording';

export const SetupExtras = () => {
  const { t } = useTranslation(['billing', 'account']);
  const { navigate } = useScreens();
  const toast = useToast();
  const store = useStore<RootState>();
  const account = useAppSelector(selectAccount);
  const isPro = useIsPro();
  const entitlement = useAppSelector(selectEntitlement);
  const answerShowsPro = useAppSelector(selectShowsPro);
  const hasUnsentCode = useAppSelector(selectHasUnsentCode);

  // A code that is still in the field when setup ends must not pass for redeemed.
  useEffect(
    () => () => {
      const state = store.getState();
      if (!state.settings.setupDone) return;
      if (selectHasUnsentCode(state)) toast(t('code.leftInSetup'));
      else if (state.billing.pending.length > 0) toast(t('code.pendingText'));
    },
    [store, t, toast]
  );

  return (
    <>
      {isPro && entitlement && !answerShowsPro && (
        <Strip tone="green" title={t('status.on')} text={renewalText(entitlement)} />
      )}
      {entitlement?.onInstall && <MoveQuestion />}
      <RedeemCode filled={hasUnsentCode} />
      <Divider />
      <Button
        kind="link"
        icon={UserRound}
        label={account ? t('account:signedInAs', account) : t('account:open')}
        onPress={() => navigate('Account')}
      />
    </>
  );
};
