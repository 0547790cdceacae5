import { formatHeight, formatVisibility } from '@preflight/core/units';
import { VERDICT_NAMES } from '@preflight/core/verdict';
import Info from 'lucide-react-native/icons/info';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VERDICT_TONES } from '@assets/palettes';
import { Badge } from '@components/common/Badge';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { GlyphButton } from '@components/common/GlyphButton';
import { Column, Row } from '@components/common/Layout';
import { Sheet } from '@components/common/Sheet';
import { Txt } from '@components/common/Txt';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';

const VERDICTS = ['NO_GO', 'INCOMPLETE', 'CAUTION', 'GO'] as const;
const CATEGORIES = ['VFR', 'MVFR', 'IFR', 'LIFR', 'UNKNOWN'] as const;

const Meaning = ({ text, children }: { text: string; children: ReactNode }) => (
  <Column gap="xs" accessible>
    <Row>{children}</Row>
    <Txt variant="small">{text}</Txt>
  </Column>
);

/** Opens the meaning of each verdict and flight category. */
export const LegendButton = memo(() => {
  const { t } = useTranslation('briefing');
  const [open, setOpen] = useState(false);
  const units = useAppSelector(selectUnits);
  const limits = {
    ...Object.fromEntries([500, 1000, 3000].map((ft) => [`ft${ft}`, formatHeight(ft, units)])),
    ...Object.fromEntries([1, 3, 5].map((sm) => [`sm${sm}`, formatVisibility(sm, units)])),
  };
  return (
    <>
      <GlyphButton icon={Info} label={t('legend.title')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('legend.title')} onClose={() => setOpen(false)}>
          <Txt>{t('legend.intro')}</Txt>
          {VERDICTS.map((verdict) => (
            <Meaning key={verdict} text={t(`legend.${verdict}`)}>
              <Badge label={VERDICT_NAMES[verdict]} tone={VERDICT_TONES[verdict]} />
            </Meaning>
          ))}
          <Txt variant="title" ink="title" role="heading">
            {t('legend.categories')}
          </Txt>
          {CATEGORIES.map((category) => (
            <Meaning key={category} text={t(`legend.${category}`, { replace: limits })}>
              <CategoryBadge category={category} />
            </Meaning>
          ))}
        </Sheet>
      )}
    </>
  );
});
