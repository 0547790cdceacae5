import { useTranslation } from 'react-i18next';
import { Page } from '@components/common/Page';

export const NearbyStations = () => {
  const { t } = useTranslation('airports');
  return <Page title={t('nearby.title')}>{null}</Page>;
};
