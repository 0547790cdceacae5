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
import { FigureLine, headingCells } from './FigureLine';

/** Weight and CG at takeoff and, once the fuel to be burned is given, at landing. */
export const BalanceFigures = ({ balance }: { balance: Balance | undefined }) => {
  const { t } = useTranslation(['aircraft', 'common']);
  const units = useAppSelector(selectUnits);
  const line = (name: string, textOf: (point: BalancePoint) => string | undefined) => {
    const texts = [balance, balance?.landing].map((point) => point && textOf(point));
    const cells = texts.map((text = t('common:missing')) => ({ text }));
    return <FigureLine name={name} cells={cells} />;
  };
  const momentOf = ({ momentLbIn, armUnit }: BalancePoint) =>
    `${formatWeight(inUnit(armUnit, momentLbIn), units)}·${armUnit}`;
  const rangeOf = ({ cgLimits, armUnit }: BalancePoint) =>
    cgLimits &&
    t('range', {
      forward: formatFigure(armUnit, cgLimits.forwardIn),
      aft: formatMeasure(armUnit, cgLimits.aftIn),
    });
  return (
    <Column gap="s" testID="balance-figures">
      <FigureLine name="" cells={headingCells(t('takeoff'), t('landing'))} />
      {line(t('weight'), ({ weightLb }) => formatWeight(weightLb, units))}
      {line(t('moment'), momentOf)}
      {line(t('cg'), ({ cgIn, armUnit }) => formatMeasure(armUnit, cgIn))}
      {line(t('cgLimits'), rangeOf)}
    </Column>
  );
};
