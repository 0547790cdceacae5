import { STORE_NAMES, storeOf } from '@preflight/core/offers';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@components/common/Button';
import { Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { useToast } from '@components/common/Toast';
import { Txt } from '@components/common/Txt';
import { config } from '@config';
import { useScreens } from '@navigators/routing';
import { billingService } from '@platform/billing';
import { buildSettings } from '@platform/buildSettings';
import { selectAccount } from '@store/account';
import { entitlementReceived, selectEntitlement, selectUndecidedPro } from '@store/billing';
import { useIsPro } from '@store/billing/hooks';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { Plans } from './Plans';
import { useBillingTask } from './useBillingTask';
import { renewalText } from './wording';

const LEGAL_PAGES = [
  ['plans.termsOfUse', buildSettings.TERMS_URL],
  ['plans.privacy', config.privacyUrl],
] as const;

interface Props {
  filled: boolean;
  /** Leads to the code field, where that is further down. */
  onUseCode?: () => void;
}

export const SubscriptionPanel = ({ filled, onUseCode }: Props) => {
  const { t } = useTranslation('billing');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const isPro = useIsPro();
  const held = useAppSelector(selectEntitlement);
  const undecided = useAppSelector(selectUndecidedPro);
  const account = useAppSelector(selectAccount);
  const { navigate } = useScreens();
  const { busy, notice, run } = useBillingTask();
  const { storefront } = billingService();
  // A second subscription would be charged beside the first, so plans are changed in the store.
  const soldBy = isPro && held && storeOf(held);

  const restore = async () => {
    const entitlement = await billingService().restore();
    dispatch(entitlementReceived(entitlement));
    if (!entitlement.active) return t('plans.nothingToRestore');
    toast(renewalText(entitlement));
  };

  return (
    <Panel
      title={t('plans.title')}
      aside={onUseCode && <Button kind="link" label={t('code.use')} onPress={onUseCode} />}>
      {soldBy ? (
        <Txt>{t('plans.managedIn', { store: STORE_NAMES[soldBy] })}</Txt>
      ) : undecided ? (
        <Txt>{t('plans.decideFirst')}</Txt>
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
      <Row wrap spread>
        <Button kind="link" label={t('plans.restore')} busy={busy} onPress={() => run(restore)} />
        {!account && (
          <Button kind="link" label={t('plans.signIn')} onPress={() => navigate('Account')} />
        )}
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
