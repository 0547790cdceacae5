import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '@components/common/Glyph';
import { useIsPro } from '@store/billing/hooks';

/** Marks a control that needs Pro, for as long as the pilot has none. */
export const ProLock = () => {
  const { t } = useTranslation('billing');
  if (useIsPro()) return null;
  return (
    <View accessible role="img" aria-label={t('locked')} testID="pro-lock">
      <Glyph icon={Lock} ink="secondary" size={16} />
    </View>
  );
};
