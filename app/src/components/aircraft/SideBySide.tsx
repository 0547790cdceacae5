import type { Aircraft, Balance, Load } from '@preflight/core/loading';
import { formatNumber } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { themedStyles, type Ink } from '@assets/theme';
import { Column, Divider, Row } from '@components/common/Layout';
import { Note, Txt } from '@components/common/Txt';
import { toneOf, useBalanceText } from './BalanceVerdict';

interface Side {
  name: string;
  /** Undefined while a field is wrong. */
  load?: Load;
  balance?: Balance;
}

interface Cell {
  text: string;
  ink?: Ink;
  bold?: boolean;
}

const Line = ({ name, cells }: { name: string; cells: Cell[] }) => {
  const styles = useStyles();
  return (
    <Row wrap accessible style={styles.line}>
      <Note style={styles.name}>{name}</Note>
      <Row top style={styles.cells}>
        {cells.map(({ text, ink, bold }, index) => (
          <Txt
            key={index}
            fill
            variant="small"
            ink={ink}
            weight={bold ? 'bold' : 'regular'}
            style={styles.cell}>
            {text}
          </Txt>
        ))}
      </Row>
    </Row>
  );
};

/** Two loadings in two columns. What differs in the second is bold. */
export const SideBySide = ({ aircraft, sides }: { aircraft: Aircraft; sides: [Side, Side] }) => {
  const { t } = useTranslation(['aircraft', 'common']);
  const { verdictOf } = useBalanceText();

  const amounts = (unit: string, amountOf: (side: Side) => number | undefined): Cell[] =>
    sides.map(amountOf).map((amount, _index, [first]) => ({
      text: amount === undefined ? t('common:missing') : `${formatNumber(amount, 2)} ${unit}`,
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
      <Line name="" cells={headings} />
      <Divider />
      {aircraft.stations.map(({ id, name }) => (
        <Line
          key={id}
          name={name}
          cells={amounts('lb', ({ load }) => load && (load.weights[id] ?? 0))}
        />
      ))}
      <Line name={t('fuel')} cells={amounts('gal', ({ load }) => load?.fuelGal)} />
      <Divider />
      <Line name={t('weight')} cells={amounts('lb', ({ balance }) => balance?.weightLb)} />
      <Line name={t('cg')} cells={amounts('in', ({ balance }) => balance?.cgIn)} />
      <Line name="" cells={verdicts} />
    </Column>
  );
};

const useStyles = themedStyles(({ scale }) => ({
  line: { rowGap: 0 },
  name: { flexGrow: 1, flexBasis: 70 * scale },
  cells: { flexGrow: 2, flexShrink: 1, flexBasis: 180 * scale },
  cell: { textAlign: 'right' },
}));
