import { SECOND } from '@preflight/core/time';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@components/common/Toast';
import { useNow } from '@device/clock';
import { useOnForeground } from '@device/foreground';
import { billingService } from '@platform/billing';
import { selectOnline } from '@store/connection';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { proLapsed, selectBilling, selectEndIsPast, selectEntitlement, selectIsPro } from '.';
import { finishPending } from './redeem';
import { refreshEntitlement } from './refresh';
import { useCodeLinks } from './useCodeLinks';

/** For a backend that is down while the phone's own connection stays up. */
const RETRY_MS = 30 * SECOND;

/** Keeps the entitlement current, lapses it on time, and finishes the codes that are waiting. */
export function useBillingUpkeep(): void {
  const { t } = useTranslation('billing');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const now = useNow();
  const online = useAppSelector(selectOnline);
  const endIsPast = useAppSelector((state) => selectEndIsPast(state, now));
  const lapsed = useAppSelector((state) => endIsPast && !selectIsPro(state));
  const unsettled = useAppSelector(
    (state) => endIsPast || selectBilling(state).pending.length > 0 || !selectEntitlement(state)
  );

  async function catchUp() {
    const answers = await dispatch(finishPending());
    const told = answers.map(({ shown, reply }) => t('code.answered', { shown, ...reply }));
    if (told.length > 0) toast(told.join('\n'));
    await dispatch(refreshEntitlement());
  }
  const catchUpNow = useEffectEvent(catchUp);

  useCodeLinks();
  useOnForeground(catchUp);
  useEffect(() => {
    if (online) catchUpNow();
  }, [online]);
  useEffect(() => {
    const timer = online && unsettled ? setInterval(() => catchUpNow(), RETRY_MS) : undefined;
    return () => clearInterval(timer);
  }, [online, unsettled]);
  useEffect(
    () => billingService().storefront?.onPurchase(() => dispatch(refreshEntitlement())),
    [dispatch]
  );
  useEffect(() => {
    if (endIsPast) dispatch(refreshEntitlement());
  }, [endIsPast, dispatch]);
  useEffect(() => {
    if (lapsed) dispatch(proLapsed());
  }, [lapsed, dispatch]);
}
