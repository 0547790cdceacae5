import { useTranslation } from 'react-i18next';
import { themedStyles, useTheme } from '@assets/theme';
import { Badge } from '@components/common/Badge';
import { Glyph } from '@components/common/Glyph';
import { Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';
import { selectAccount } from '@store/account';
import { selectEntitlement, selectUndecidedPro } from '@store/billing';
import { useIsPro } from '@store/billing/hooks';
import { useAppSelector } from '@store/hooks';
import { PRO_FEATURE_ICONS, PRO_FEATURES, type ProFeature } from './proFeatures';
import { dayOf, renewalText } from './wording';

/** All of Pro at a glance. In large text it would push the plans off the screen. */
const FeatureTags = () => {
  const { t } = useTranslation('billing');
  if (useTheme().scale > 1.3) return null;
  return (
    <Row wrap gap="m" aria-hidden>
      {PRO_FEATURES.map((feature) => (
        <Row key={feature} gap="xs">
          <Glyph icon={PRO_FEATURE_ICONS[feature]} size={16} />
          <Txt variant="small" weight="medium" ink="title">
            {t(`features.${feature}.tag`)}
          </Txt>
        </Row>
      ))}
    </Row>
  );
};

const TONES = { on: 'green', onPhone: 'amber', off: 'grey' } as const;

export const ProStatus = ({ feature }: { feature?: ProFeature }) => {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const isPro = useIsPro();
  const entitlement = useAppSelector(selectEntitlement);
  const account = useAppSelector(selectAccount);
  const onPhone = useAppSelector(selectUndecidedPro);
  const { plan, source, expiresAt } = entitlement ?? {};
  const held = source === 'code' ? t('status.fromCode') : plan && t(`plans.name.${plan}`);
  const status = isPro ? 'on' : onPhone ? 'onPhone' : 'off';
  return (
    <Panel testID="pro-status" style={styles.hero}>
      <Row wrap spread>
        <Txt variant="headline" ink="title" role="heading">
          {t('name')}
        </Txt>
        <Badge tone={TONES[status]} label={t(`status.${status}`)} />
      </Row>
      {isPro && entitlement ? (
        <Txt>{`${held}. ${renewalText(entitlement)}`}</Txt>
      ) : onPhone ? (
        <Txt>{t('status.notMoved', { day: dayOf(onPhone.expiresAt) })}</Txt>
      ) : (
        <>
          <Txt weight="medium">{t(feature ? `features.${feature}.needed` : 'status.free')}</Txt>
          {expiresAt ? <Txt>{t('status.lapsed', { day: dayOf(expiresAt) })}</Txt> : <FeatureTags />}
        </>
      )}
      {isPro && source === 'code' && !account && <Txt variant="small">{t('status.keepIt')}</Txt>}
    </Panel>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  hero: { backgroundColor: colors.selected },
}));
