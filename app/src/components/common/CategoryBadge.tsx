import { useTranslation } from 'react-i18next';
import { CATEGORY_TONES } from '@assets/palettes';
import { Badge } from './Badge';

interface Props {
  category: keyof typeof CATEGORY_TONES;
  large?: boolean;
  quiet?: boolean;
  testID?: string;
}

export const CategoryBadge = ({ category, ...badge }: Props) => {
  const { t } = useTranslation('airports');
  return <Badge label={t(`category.${category}`)} tone={CATEGORY_TONES[category]} {...badge} />;
};
