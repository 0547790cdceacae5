import {
  formatFigure,
  formatMeasure,
  inUnit,
  type Balance,
  type BalancePoint,
} from '@preflight/core/loading';
import { formatWeight } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { Column } from '@components/common/Layout';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';
import { FigureLine } from './FigureLine';

/** Weight and CG at takeoff and, once the fuel to be burned is given, at landing. */
export const BalanceFigures = ({ balance }: { balance: Balance | undefined }) => {
  const { t } = useTranslation(['aircraft', 'common']);
  const units = useAppSelector(selectUnits);
  const armUnit = balance?.armUnit ?? 'in';
  const cells = (textOf: (point: BalancePoint) => string | undefined) =>
    [balance, balance?.landing].map((point) => ({
      text: (point && textOf(point)) ?? t('common:missing'),
    }));
  const rangeOf = ({ cgLimits }: BalancePoint) =>
    cgLimits &&
    t('range', {
      forward: formatFigure(armUnit, cgLimits.forwardIn),
      aft: formatMeasure(armUnit, cgLimits.aftIn),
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
        cells={cells(
          ({ momentLbIn }) => `${formatWeight(inUnit(armUnit, momentLbIn), units)}·${armUnit}`
        )}
      />
      <FigureLine name={t('cg')} cells={cells(({ cgIn }) => formatMeasure(armUnit, cgIn))} />
      <FigureLine name={t('cgLimits')} cells={cells(rangeOf)} />
    </Column>
  );
};
