import { MAX_TYPED_CODE_LENGTH } from '@preflight/core/api';
import { codeInLink } from '@preflight/core/offers';
import { SECOND } from '@preflight/core/time';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '@components/common/Toast';
import { useNow } from '@device/clock';
import { navigationRef } from '@navigators/routing';
import { billingService } from '@platform/billing';
import { selectOnline } from '@store/connection';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { useRefresh } from '@store/useRefresh';
import {
  draftChanged,
  proLapsed,
  selectBilling,
  selectExpiryPassed,
  selectEntitlement,
  selectIsPro,
} from '.';
import { sendPendingCodes, refreshEntitlement } from './actions';

/** For a backend that is down while the phone's own connection stays up. */
const RETRY_MS = 30 * SECOND;

export const useIsPro = (): boolean => useAppSelector(selectIsPro);

/** Keeps the entitlement current, lapses it on time, and finishes the codes that are waiting. */
export function useBillingRefresh(): void {
  const { t } = useTranslation('billing');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const now = useNow();
  const online = useAppSelector(selectOnline);
  const owner = useAppSelector((state) => selectBilling(state).owner);
  const expiryPassed = useAppSelector((state) => selectExpiryPassed(state, now));
  const lapsed = useAppSelector((state) => expiryPassed && !selectIsPro(state));
  const unsettled = useAppSelector(
    (state) => expiryPassed || selectBilling(state).pending.length > 0 || !selectEntitlement(state)
  );

  async function catchUp() {
    const answers = await dispatch(sendPendingCodes());
    const messages = answers.map(({ shown, reply }) => t('code.answered', { shown, ...reply }));
    if (messages.length > 0) toast(messages.join('\n'));
    await dispatch(refreshEntitlement());
  }

  useRefresh(catchUp, {
    enabled: online,
    key: `${owner} ${expiryPassed}`,
    everyMs: unsettled ? RETRY_MS : undefined,
  });
  useEffect(
    () => billingService().storefront?.onPurchase(() => dispatch(refreshEntitlement())),
    [dispatch]
  );
  useEffect(() => {
    if (lapsed) dispatch(proLapsed());
  }, [lapsed, dispatch]);
}

/** A link only fills the field in: a code is never spent without the pilot's own tap. */
export function useCodeLinks(): void {
  const { t } = useTranslation('billing');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const setupDone = useAppSelector((state) => state.settings.setupDone);

  const open = useEffectEvent((url?: string | null) => {
    const code = url && url.length <= MAX_TYPED_CODE_LENGTH && codeInLink(url);
    if (!code) return;
    dispatch(draftChanged(code));
    if (setupDone) navigationRef.navigate('Subscribe', { codeFirst: true });
    else toast(t('code.waitsInSetup'));
  });

  useEffect(() => {
    Linking.getInitialURL().then(open, () => undefined);
    const subscription = Linking.addEventListener('url', ({ url }) => open(url));
    return () => subscription.remove();
  }, []);
}
