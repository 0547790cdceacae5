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
import { FigureLine, headingCells, type Cell } from './FigureLine';

interface Side {
  name: string;
  /** Undefined while a field is wrong. */
  load?: Load;
  balance?: Balance;
}

type AmountOf = (side: Side) => number | undefined;

/** Two loadings in two columns. What differs in the second is bold. */
export const SideBySide = ({ aircraft, sides }: { aircraft: Aircraft; sides: [Side, Side] }) => {
  const { t } = useTranslation(['aircraft', 'common']);
  const { verdictOf } = useBalanceText();
  const { weight, fuel } = useAppSelector(selectUnits);
  const { armUnit = 'in' } = aircraft;

  const line = (name: string, unit: LoadUnit, amountOf: AmountOf, key = name) => {
    const cells = sides.map(amountOf).map((amount, _index, [first]) => ({
      text: amount === undefined ? t('common:missing') : formatMeasure(unit, amount),
      bold: amount !== first,
    }));
    return <FigureLine key={key} name={name} cells={cells} />;
  };
  const headings = headingCells(`●\u00A0${sides[0].name}`, `○\u00A0${sides[1].name}`);
  const lands = sides.some(({ balance }) => balance?.landing);
  const verdicts = sides.map(({ balance }): Cell =>
    balance
      ? { text: verdictOf(balance), ink: toneOf(balance), bold: true }
      : { text: t('common:missing') }
  );

  return (
    <Column gap="s" testID="side-by-side">
      <FigureLine name="" cells={headings} />
      <Divider />
      {aircraft.stations.map(({ id, name }) =>
        line(name, weight, ({ load }) => load && (load.weights[id] ?? 0), id)
      )}
      {line(t('fuel'), fuel, ({ load }) => load?.fuelGal)}
      <Divider />
      {line(t('weight'), weight, ({ balance }) => balance?.weightLb)}
      {line(t('cg'), armUnit, ({ balance }) => balance?.cgIn)}
      {lands && line(t('landingWeight'), weight, ({ balance }) => balance?.landing?.weightLb)}
      {lands && line(t('landingCg'), armUnit, ({ balance }) => balance?.landing?.cgIn)}
      <FigureLine name="" cells={verdicts} />
    </Column>
  );
};
