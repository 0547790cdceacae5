import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { Badge } from '@components/common/Badge';
import { Glyph } from '@components/common/Glyph';
import { Column, Row } from '@components/common/Layout';
import { Tap } from '@components/common/Tap';
import { Txt } from '@components/common/Txt';
import type { Plan } from '@network/billing/service';
import { planTerms } from './wording';

interface Props {
  plan: Plan;
  /** Percent, against the monthly plan. */
  saving: number;
  chosen: boolean;
  onPress: () => void;
}

export const PlanChoice = ({ plan, saving, chosen, onPress }: Props) => {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  return (
    <Tap
      row
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.plan, chosen && styles.chosen]}>
      <Glyph icon={chosen ? CircleCheck : Circle} ink={chosen ? 'title' : 'secondary'} />
      <Column fill gap="none">
        <Row wrap spread>
          <Txt weight="bold">{t(`plans.name.${plan.id}`)}</Txt>
          {saving > 0 && <Badge tone="green" label={t('plans.saving', { saving })} />}
        </Row>
        <Txt variant="small">{planTerms(plan)}</Txt>
      </Column>
    </Tap>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  plan: {
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.panel,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  chosen: { backgroundColor: colors.selected, borderColor: colors.accent },
}));
