import { useTranslation } from 'react-i18next';
import { Badge } from '@components/common/Badge';
import { Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';
import { selectAccount } from '@store/account';
import { selectEntitlement } from '@store/billing';
import { useIsPro } from '@store/billing/useIsPro';
import { useAppSelector } from '@store/hooks';
import type { ProFeature } from './proFeatures';
import { dayOf, whatFollows } from './wording';

export const ProStatus = ({ feature }: { feature?: ProFeature }) => {
  const { t } = useTranslation('billing');
  const isPro = useIsPro();
  const entitlement = useAppSelector(selectEntitlement);
  const account = useAppSelector(selectAccount);
  const { plan, source, expiresAt } = entitlement ?? {};
  const lapse = expiresAt && t('status.lapsed', { day: dayOf(expiresAt) });
  const held = source === 'code' ? t('status.fromCode') : plan && t(`plans.name.${plan}`);
  return (
    <Panel testID="pro-status">
      <Row wrap spread>
        <Txt variant="headline" ink="title" role="heading">
          {t('name')}
        </Txt>
        <Badge
          tone={isPro ? 'green' : 'grey'}
          quiet={!isPro}
          label={t(isPro ? 'status.on' : 'status.off')}
        />
      </Row>
      {isPro && entitlement ? (
        <Txt>{`${held}. ${whatFollows(entitlement)}`}</Txt>
      ) : (
        <>
          {feature && <Txt weight="medium">{t(`features.${feature}.needed`)}</Txt>}
          <Txt ink="secondary">
            {lapse ?? (feature ? `${t(`features.${feature}.detail`)}.` : t('status.free'))}
          </Txt>
        </>
      )}
      {isPro && source === 'code' && !account && (
        <Txt variant="small" ink="secondary">
          {t('status.keepIt')}
        </Txt>
      )}
    </Panel>
  );
};
