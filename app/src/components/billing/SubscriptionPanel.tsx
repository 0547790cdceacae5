import { STORE_NAMES } from '@preflight/core/offers';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@components/common/Button';
import { Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { useToast } from '@components/common/Toast';
import { Txt } from '@components/common/Txt';
import { billingService } from '@platform/billing';
import { buildSettings } from '@platform/buildSettings';
import { entitlementReceived, selectEntitlement } from '@store/billing';
import { useIsPro } from '@store/billing/useIsPro';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { Plans } from './Plans';
import { useBillingTask } from './useBillingTask';
import { whatFollows } from './wording';

const LEGAL_PAGES = [
  ['plans.termsOfUse', buildSettings.TERMS_URL],
  ['plans.privacy', buildSettings.PRIVACY_URL],
] as const;

export const SubscriptionPanel = ({ filled }: { filled: boolean }) => {
  const { t } = useTranslation('billing');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const isPro = useIsPro();
  const source = useAppSelector(selectEntitlement)?.source;
  const { busy, notice, run } = useBillingTask();
  const { storefront } = billingService();
  // A second subscription would be charged beside the first, so plans are changed in the store.
  const soldBy = isPro && (source === 'app_store' || source === 'play') ? source : undefined;

  const restore = async () => {
    const entitlement = await billingService().restore();
    dispatch(entitlementReceived(entitlement));
    if (!entitlement.active) return t('plans.nothingToRestore');
    toast(whatFollows(entitlement));
  };

  return (
    <Panel title={t('plans.title')}>
      {soldBy ? (
        <Txt>{t('plans.managedIn', { store: STORE_NAMES[soldBy] })}</Txt>
      ) : (
        <Plans filled={filled} />
      )}
      {soldBy && storefront?.store === soldBy && (
        <Button
          kind="outlined"
          label={t('plans.manage')}
          onPress={() => run(storefront.manageSubscription)}
        />
      )}
      <Row wrap>
        <Button kind="link" label={t('plans.restore')} busy={busy} onPress={() => run(restore)} />
        {LEGAL_PAGES.map(
          ([name, url]) =>
            !!url && (
              <Button
                key={name}
                kind="link"
                label={t(name)}
                onPress={() => run(() => Linking.openURL(url).then(() => undefined))}
              />
            )
        )}
      </Row>
      {notice && <Strip {...notice} />}
    </Panel>
  );
};
