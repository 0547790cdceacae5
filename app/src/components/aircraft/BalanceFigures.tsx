import type { Balance, BalancePoint } from '@preflight/core/loading';
import { formatNumber, formatWeight } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { Column } from '@components/common/Layout';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';
import { FigureLine } from './FigureLine';

/** Weight and CG at takeoff and, once the fuel to be burned is given, at landing. */
export const BalanceFigures = ({ balance }: { balance: Balance | undefined }) => {
  const { t } = useTranslation(['aircraft', 'common']);
  const units = useAppSelector(selectUnits);
  const cells = (textOf: (point: BalancePoint) => string | undefined) =>
    [balance, balance?.landing].map((point) => ({
      text: (point && textOf(point)) ?? t('common:missing'),
    }));
  const rangeOf = ({ cgLimits }: BalancePoint) =>
    cgLimits &&
    t('range', {
      forward: formatNumber(cgLimits.forwardIn, 2),
      aft: formatNumber(cgLimits.aftIn, 2),
    });
  const headings = [t('takeoff'), t('landing')].map((text) => ({
    text,
    ink: 'title' as const,
    bold: true,
  }));
  return (
    <Column gap="s" testID="balance-figures">
      <FigureLine name="" cells={headings} />
      <FigureLine
        name={t('weight')}
        cells={cells(({ weightLb }) => formatWeight(weightLb, units))}
      />
      <FigureLine
        name={t('moment')}
        cells={cells(({ momentLbIn }) => `${formatWeight(momentLbIn, units)}·in`)}
      />
      <FigureLine name={t('cg')} cells={cells(({ cgIn }) => `${formatNumber(cgIn, 2)} in`)} />
      <FigureLine name={t('cgLimits')} cells={cells(rangeOf)} />
    </Column>
  );
};
