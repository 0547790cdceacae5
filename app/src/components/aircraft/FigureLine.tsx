import { themedStyles, type Ink } from '@assets/theme';
import { Row } from '@components/common/Layout';
import { Note, Txt } from '@components/common/Txt';

export interface Cell {
  text: string;
  ink?: Ink;
  bold?: boolean;
}

export const headingCells = (...names: string[]) =>
  names.map((text): Cell => ({ text, ink: 'title', bold: true }));

/** A name, and its figures in columns. */
export const FigureLine = ({ name, cells }: { name: string; cells: Cell[] }) => {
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

const useStyles = themedStyles(({ scale }) => ({
  line: { rowGap: 0 },
  name: { flexGrow: 1, flexBasis: 70 * scale },
  cells: { flexGrow: 2, flexShrink: 1, flexBasis: 180 * scale },
  cell: { textAlign: 'right' },
}));
