import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/common/ListRow';
import { Panel } from '@components/common/Panel';
import { PRO_FEATURE_ICONS, PRO_FEATURES } from './proFeatures';

export const ProBenefits = () => {
  const { t } = useTranslation('billing');
  return (
    <Panel flush title={t('adds')}>
      {PRO_FEATURES.map((feature) => (
        <ListRow
          key={feature}
          icon={PRO_FEATURE_ICONS[feature]}
          title={t(`features.${feature}.name`)}
          detail={t(`features.${feature}.detail`)}
        />
      ))}
    </Panel>
  );
};
