import type { PlanId } from '@preflight/core/api';
import { STORE_NAMES } from '@preflight/core/offers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { Column } from '@components/common/Layout';
import { LoadingBlock } from '@components/common/LoadingBlock';
import { Strip } from '@components/common/Strip';
import { useToast } from '@components/common/Toast';
import { Note } from '@components/common/Txt';
import { billingService } from '@platform/billing';
import { entitlementReceived, selectEntitlement } from '@store/billing';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { useFetch } from '@store/useRefresh';
import { PlanChoice } from './PlanChoice';
import { useBillingTask } from './useBillingTask';
import { annualSaving, renewalText } from './wording';

export const Plans = ({ filled }: { filled: boolean }) => {
  const { t } = useTranslation(['billing', 'common']);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const hadPro = useAppSelector((state) => selectEntitlement(state)?.newSubscriber === false);
  const {
    data: plans,
    error,
    refresh,
    refreshing,
  } = useFetch(() => billingService().getPlans(), { key: hadPro });
  const { busy, notice, run } = useBillingTask();
  const [chosenId, setChosenId] = useState<PlanId>();
  const chosen = plans?.find(({ id }) => id === chosenId) ?? plans?.[0];
  const store = billingService().storefront?.store;

  if (error && !plans && !refreshing) {
    return (
      <Strip tone="grey" title={t('plans.unavailable')} text={error}>
        <Button kind="outlined" label={t('common:retry')} onPress={refresh} />
      </Strip>
    );
  }
  if (!chosen) return <LoadingBlock height={320} />;

  const buy = async () => {
    const result = await billingService().purchase(chosen.id);
    if (result.outcome === 'waiting') return t('plans.waiting');
    if (result.outcome === 'cancelled') return;
    dispatch(entitlementReceived(result.entitlement));
    toast(renewalText(result.entitlement));
  };

  return (
    <>
      <Column gap="s" role="radiogroup" aria-label={t('plans.title')}>
        {plans?.map((plan) => (
          <PlanChoice
            key={plan.id}
            plan={plan}
            saving={plan.id === 'annual' ? annualSaving(plans) : 0}
            chosen={plan === chosen}
            onPress={() => setChosenId(plan.id)}
          />
        ))}
      </Column>
      <Button
        kind={filled ? 'filled' : 'outlined'}
        label={t(chosen.trial ? 'plans.startTrial' : 'plans.subscribe')}
        busy={busy}
        onPress={() => run(buy)}
      />
      {notice && <Strip {...notice} />}
      <Note>{store ? t('plans.terms', { store: STORE_NAMES[store] }) : t('plans.localTerms')}</Note>
    </>
  );
};
