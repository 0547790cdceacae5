import {
  formatMeasure,
  type Aircraft,
  type Balance,
  type Load,
  type LoadUnit,
} from '@preflight/core/loading';
import { useTranslation } from 'react-i18next';
import { Column, Divider } from '@components/common/Layout';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';
import { toneOf, useBalanceText } from './BalanceVerdict';
import { FigureLine, type Cell } from './FigureLine';

interface Side {
  name: string;
  /** Undefined while a field is wrong. */
  load?: Load;
  balance?: Balance;
}

/** Two loadings in two columns. What differs in the second is bold. */
export const SideBySide = ({ aircraft, sides }: { aircraft: Aircraft; sides: [Side, Side] }) => {
  const { t } = useTranslation(['aircraft', 'common']);
  const { verdictOf } = useBalanceText();
  const { weight, fuel } = useAppSelector(selectUnits);
  const { armUnit = 'in' } = aircraft;

  const amounts = (unit: LoadUnit, amountOf: (side: Side) => number | undefined): Cell[] =>
    sides.map(amountOf).map((amount, _index, [first]) => ({
      text: amount === undefined ? t('common:missing') : formatMeasure(unit, amount),
      bold: amount !== first,
    }));
  const headings = sides.map(({ name }, index): Cell => ({
    text: `${index ? '○' : '●'}\u00A0${name}`,
    ink: 'title',
    bold: true,
  }));
  const verdicts = sides.map(({ balance }): Cell =>
    balance
      ? { text: verdictOf(balance), ink: toneOf(balance), bold: true }
      : { text: t('common:missing') }
  );

  return (
    <Column gap="s" testID="side-by-side">
      <FigureLine name="" cells={headings} />
      <Divider />
      {aircraft.stations.map(({ id, name }) => (
        <FigureLine
          key={id}
          name={name}
          cells={amounts(weight, ({ load }) => load && (load.weights[id] ?? 0))}
        />
      ))}
      <FigureLine name={t('fuel')} cells={amounts(fuel, ({ load }) => load?.fuelGal)} />
      <Divider />
      <FigureLine name={t('weight')} cells={amounts(weight, ({ balance }) => balance?.weightLb)} />
      <FigureLine name={t('cg')} cells={amounts(armUnit, ({ balance }) => balance?.cgIn)} />
      {sides.some(({ balance }) => balance?.landing) && (
        <>
          <FigureLine
            name={t('landingWeight')}
            cells={amounts(weight, ({ balance }) => balance?.landing?.weightLb)}
          />
          <FigureLine
            name={t('landingCg')}
            cells={amounts(armUnit, ({ balance }) => balance?.landing?.cgIn)}
          />
        </>
      )}
      <FigureLine name="" cells={verdicts} />
    </Column>
  );
};
