import Papa from 'papaparse';
import { formatNumber } from '../units';
import { columnsOf, headingOf, REQUIRED_FIELDS, type Columns, type Meaning } from './columns';
import { MAX_LOG_ENTRIES } from './entry';
import { unescapeCell } from './escape';
import { BYTE_ORDER_MARK } from './exportCsv';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  row: number;
  /** The filled cells of each meaning that the file has a column for. */
  cells: Partial<Record<Meaning, string[]>>;
  /** Why its cells cannot be trusted to be in their columns. */
  problem?: string;
}

type Table = { rows: TableRow[]; ignoredColumns: string[] } | { error: string };

const SEPARATORS = [',', ';', '\t', '|'];
/** ForeFlight lists the aircraft above the flights. */
const LINES_ABOVE_HEADINGS = 5000;
const MOST_CANDIDATES = 30;
const LONGEST_HEADINGS = 50_000;
const NOTHING = /^(0|false|)$/i;
const DITTO = /^["”″〃]$/;

/** The line that names the most columns, which also tells the separator. */
function findHeadings(text: string) {
  const lines = text.split('\n', LINES_ABOVE_HEADINGS);
  return [...lines.entries()]
    .filter(([, line]) => /date|aircraft|total/i.test(line))
    .slice(0, MOST_CANDIDATES)
    .flatMap(([index, line]) =>
      SEPARATORS.map((delimiter) => {
        const [headings = []] = Papa.parse<string[]>(line.slice(0, LONGEST_HEADINGS), {
          delimiter,
        }).data;
        return { delimiter, index, headings, columns: columnsOf(headings) };
      })
    )
    .sort((a, b) => Object.keys(b.columns).length - Object.keys(a.columns).length)[0];
}

function headingProblem(headings: string[], columns: Columns = {}): string | undefined {
  const missing = REQUIRED_FIELDS.filter((field) => !columns[field]).map(headingOf);
  if (missing.length > 0) {
    return `The file has no column headed ${missing.join(' or ')}. Export your logbook to see the headings.`;
  }
  const used = [...new Set(Object.values(columns).flat(2))].map((at) => headings[at]!.trim());
  const repeated = used.find((name, at) =>
    used.slice(0, at).some((other) => other.toLowerCase() === name.toLowerCase())
  );
  return repeated && `Two columns are both headed ${repeated}. Remove one.`;
}

/**
 * People and some apps write quotation marks unescaped. One that opens no whole quoted cell is text,
 * as in `"Bumpy" ride`, and so is a pair of ditto marks, which would quote the rows between them.
 */
function escapeStrayQuotes(text: string, delimiter: string, width: number): string {
  const edge = `[${delimiter}\\n]`;
  const cell = new RegExp(
    `(^|${edge})(?:"([^"]*(?:""[^"]*)*)" *(?=${edge}|$)|"[^${delimiter}\\n]*)`,
    'g'
  );
  const isBetweenDittos = new RegExp(`^${edge}(?:[^]*${edge})?$`);
  // A remark such as "," looks the same, but its line is no row unless the marks quote.
  const isOnARow = (at: number) => {
    const lineEnd = text.indexOf('\n', at) + 1 || undefined;
    const { length } = text.slice(text.lastIndexOf('\n', at) + 1, lineEnd).split(delimiter);
    return length > width / 2 && length <= width;
  };
  let escaped = '';
  let end = 0;
  for (let match; (match = cell.exec(text));) {
    const { 0: whole, 1: lead = '', 2: quoted, index } = match;
    const marks = [index + lead.length, index + whole.length - 1];
    if (quoted !== undefined && !(isBetweenDittos.test(quoted) && marks.every(isOnARow))) continue;
    const literal = quoted === undefined ? whole.slice(lead.length) : '"';
    escaped += `${text.slice(end, index)}${lead}"${literal.replaceAll('"', '""')}"`;
    end = cell.lastIndex = index + lead.length + literal.length;
  }
  return escaped + text.slice(end);
}

export function readTable(file: string): Table {
  // Bytes that are not UTF-8 decode as U+FFFD. In a file marked as UTF-8, it was written so.
  if (file.includes('\0') || (file.includes('\uFFFD') && !file.startsWith(BYTE_ORDER_MARK))) {
    return { error: 'The file is not UTF-8 text. Save it as "CSV UTF-8" and try again.' };
  }
  const text = file.replace(/\r\n?/g, '\n');
  if (text.trim() === '') return { error: 'The file is empty.' };
  const found = findHeadings(text);
  const error = headingProblem(found?.headings ?? [], found?.columns);
  if (error || !found) return { error: error! };

  const { delimiter, headings, columns, index } = found;
  const body = text.slice(text.split('\n', index + 1).join('\n').length + 1);
  const { data } = Papa.parse<string[]>(escapeStrayQuotes(body, delimiter, headings.length), {
    delimiter,
    newline: '\n',
  });
  const meanings = Object.entries(columns) as [Meaning, number[][]][];
  const [dateColumn = 0, remarksColumn] = [
    columns.date?.[0]?.[0],
    (columns.remarks ?? columns.quotedRemarks)?.[0]?.[0],
  ];
  const width = headings.map((heading) => heading.trim() !== '').lastIndexOf(true) + 1;
  const holdsARow = (cell: string) =>
    cell.includes('\n') &&
    cell.split(delimiter).length >= width &&
    /\n[^]*\d[-/.]\w+[-/.]\d/.test(cell);

  const rows: TableRow[] = [];
  const filled = new Set<number>();
  let above: string[] = [];
  for (const [at, raw] of data.entries()) {
    const line = raw.map((cell, column) => {
      const value = cell.trim();
      if (!value) return value;
      filled.add(column);
      return column !== remarksColumn && DITTO.test(value) ? (above[column] ?? value) : value;
    });
    if (line.every((cell) => !cell) || line[dateColumn] === headings[dateColumn]?.trim()) continue;
    above = line;
    const cells: TableRow['cells'] = {};
    for (const [meaning, ways] of meanings) {
      const given = ways.find((way) => way.some((column) => !NOTHING.test(line[column] ?? '')));
      cells[meaning] = (given ?? ways[0]!)
        .filter((column) => line[column])
        .map((column) => unescapeCell(line[column]!));
    }
    const problem =
      (line.some(holdsARow) &&
        'It has a quotation mark that is not closed, which takes in the rows below.') ||
      (line.slice(width).some(Boolean) && 'It has more cells than there are headings.');
    rows.push({ row: index + at + 2, cells, problem: problem || undefined });
    if (rows.length > MAX_LOG_ENTRIES) {
      return { error: `The file has more than ${formatNumber(MAX_LOG_ENTRIES)} flights.` };
    }
  }
  const used = Object.values(columns).flat(2);
  const ignoredColumns = headings.flatMap(
    (name, at) => (filled.has(at) && !used.includes(at) && name.trim()) || []
  );
  return { rows, ignoredColumns };
}
