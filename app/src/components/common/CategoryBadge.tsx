import { useTranslation } from 'react-i18next';
import { CATEGORY_TONES } from '@assets/palettes';
import { Badge } from './Badge';

interface Props {
  category: keyof typeof CATEGORY_TONES;
  /** The report is too old, and its category would pass for the present one. */
  stale?: boolean;
  large?: boolean;
  quiet?: boolean;
  testID?: string;
}

export const CategoryBadge = ({ category, stale, ...badge }: Props) => {
  const { t } = useTranslation(['airports', 'briefing']);
  if (stale) return <Badge quiet tone="grey" label={t('briefing:stale')} />;
  return <Badge label={t(`category.${category}`)} tone={CATEGORY_TONES[category]} {...badge} />;
};
