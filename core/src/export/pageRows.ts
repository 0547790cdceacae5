import type { Level } from '../verdict';
import { levelName, lineText, verdictLine } from './text';
import type { BriefingDocument, DocumentLine, DocumentSection } from './types';
import { textWidth, wrap, type Face } from './wrap';

export const TEXT_WIDTH = 704;
const COLUMN_GAP = 16;
const NARROWEST_COLUMN = 60;

/** Each kind of row: its face, its height, and the space above the first row of a block. */
export const ROW_STYLES = {
  title: { size: 26, bold: true, height: 32, above: 0 },
  verdict: { size: 30, bold: true, height: 38, above: 14 },
  summary: { size: 17, height: 24, above: 0 },
  warning: { size: 13, bold: true, height: 18, above: 6 },
  section: { size: 16, bold: true, height: 24, above: 16 },
  heading: { size: 13, bold: true, height: 18, above: 7 },
  body: { size: 13, height: 18, above: 3 },
  raw: { size: 11, monospace: true, height: 15, above: 2 },
  small: { size: 11, height: 15, above: 3 },
} satisfies Record<string, Face & { height: number; above: number }>;

type RowStyle = keyof typeof ROW_STYLES;

/** One printed row. It never wraps, so its height is known without a browser. */
export interface PageRow {
  style: RowStyle;
  /** A cell with no width takes the rest of the row. */
  cells: { text: string; width?: number; level?: Level | 'GO' }[];
  above: number;
  /** It must not be the last on its page. */
  keepWithNext: boolean;
  /** It is the rest of a table's row, which no page break may part from the row above. */
  continues?: boolean;
  /** Its table's headings, for when it opens a page. */
  headings?: PageRow[];
}

function block(style: RowStyle, cells: PageRow['cells']): PageRow[] {
  const face = ROW_STYLES[style];
  const rest = cells.reduce((left, { width = 0 }) => left - width, TEXT_WIDTH);
  const wrapped = cells.map(({ text, width }) =>
    wrap(text, face, width ? width - COLUMN_GAP : rest)
  );
  const count = Math.max(...wrapped.map((rows) => rows.length));
  return Array.from({ length: count }, (_, row) => ({
    style,
    cells: cells.map((cell, column) => ({ ...cell, text: wrapped[column]![row] ?? '' })),
    above: row === 0 ? face.above : 0,
    keepWithNext: style === 'section' || style === 'heading' || (row === 0 && count > 1),
  }));
}

export const paragraph = (style: RowStyle, text: string, level?: Level | 'GO'): PageRow[] =>
  block(style, [{ text, level }]);

/** Each column as wide as its cells need. The widest gives way when they do not all fit. */
function columnWidths({ columns = [], lines }: DocumentSection): number[] {
  const widths = columns.map((name, column) =>
    Math.ceil(
      Math.max(
        textWidth(name, ROW_STYLES.small),
        ...lines.map(({ cells }) => textWidth(cells?.[column] ?? '', ROW_STYLES.body))
      ) +
        COLUMN_GAP +
        1
    )
  );
  const excess = Math.max(
    0,
    widths.reduce((sum, width) => sum + width, -TEXT_WIDTH)
  );
  const widest = widths.indexOf(Math.max(...widths));
  return widths.map((width, column) =>
    column === widest ? Math.max(NARROWEST_COLUMN, width - excess) : width
  );
}

const LEVEL_WIDTH = 112;
const AFTER_RAW = 9;

const kept = (rows: PageRow[]) => rows.map((row) => ({ ...row, keepWithNext: true }));

function sectionRows(section: DocumentSection): PageRow[] {
  const widths = columnWidths(section);
  const tableRow = (style: RowStyle, cells: string[]) =>
    block(
      style,
      cells.map((text, column) => ({ text, width: widths[column] }))
    ).map((row, index) => ({ ...row, continues: index > 0 }));
  const headings = section.columns ? kept(tableRow('small', section.columns)) : [];
  const lastInTable = section.lines.map(({ cells }) => !!cells).lastIndexOf(true);
  const lineRows = ({ level, ...line }: DocumentLine): PageRow[] => {
    if (line.cells) return tableRow('body', line.cells);
    if (line.table)
      return line.text
        .split('\n')
        .map((text) => ({ style: 'raw', cells: [{ text }], above: 0, keepWithNext: true }));
    // A heading's aside is an age, which would be wrong by the time the page is read.
    const text = line.style === 'heading' ? line.text : lineText(line);
    return level
      ? block('body', [{ text: levelName(level), level, width: LEVEL_WIDTH }, { text }])
      : paragraph(line.style ?? 'body', text);
  };
  return [
    ...paragraph('section', section.title),
    ...headings,
    ...section.lines.flatMap((line, index) => {
      const [before, after] = [section.lines[index - 1], section.lines[index + 1]];
      const rows = lineRows(line);
      if (before?.style === 'raw') rows[0]!.above = AFTER_RAW;
      // A table stays in one piece, and a notice with its raw text, where they are short.
      const isInTable = index <= lastInTable;
      if (isInTable) rows[0]!.headings = headings;
      return after?.cells || after?.style === 'raw' ? kept(rows) : rows;
    }),
  ];
}

export function rowsOf(document: BriefingDocument): PageRow[] {
  const sources = document.sections.filter(({ topic }) => topic === 'sources');
  const [first, ...others] = document.sections.filter(({ topic }) => topic !== 'sources');
  return [
    ...paragraph('title', document.title),
    ...paragraph('body', document.subtitle),
    ...paragraph('body', document.timing),
    ...paragraph('verdict', verdictLine(document), document.goNoGo),
    ...paragraph('summary', document.summary),
    ...(document.also ? paragraph('summary', document.also) : []),
    ...document.warnings.flatMap((warning) => paragraph('warning', warning, 'NO_GO')),
    ...(first ? sectionRows(first) : []),
    // On the first page, since what was and was not read qualifies the verdict.
    ...sources.flatMap(({ title, lines }) => [
      ...paragraph('section', title),
      ...lines.flatMap(({ text }) => paragraph('body', text)),
      ...paragraph('body', document.notChecked),
    ]),
    ...others.flatMap(sectionRows),
  ];
}
