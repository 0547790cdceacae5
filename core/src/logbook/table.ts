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
  /** The file marks its aircraft as a simulator or training device. */
  isDevice: boolean;
  /** Why its cells cannot be trusted to be in their columns. */
  problem?: string;
}

type Table = { rows: TableRow[]; ignoredColumns: string[] } | { error: string };

const SEPARATORS = [',', ';', '\t', '|'];
/** ForeFlight lists the aircraft above the flights. */
const LINES_ABOVE_HEADINGS = 5000;
/** Above the million blank rows that a spreadsheet can save. */
const MOST_LINES = 1_100_000;
const MOST_CANDIDATES = 30;
const LONGEST_HEADINGS = 50_000;
const NOTHING = /^(0|false|)$/i;
const DITTO = /^["”″〃]$/;
const KIND_OF_AIRCRAFT = /^\s*(equip|category|(aircraft)?class)/i;
const DEVICE = /^(.?atd|bitd|ftd|ffs|fnpt.*)$|simulator|device/i;

/** The line that names the most columns, which also tells the separator. */
function findHeadings(lines: string[]) {
  return [...lines.slice(0, LINES_ABOVE_HEADINGS).entries()]
    .filter(([, line]) => /date\b|total/i.test(line))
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

/** The devices in ForeFlight's Aircraft Table, which stands above the flights. */
function devicesIn(lines: string[], delimiter: string): Set<string> {
  const { data } = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
  const headings = data.find((row) => columnsOf(row.slice(0, 1)).aircraftTail) ?? [];
  const kinds = headings.flatMap((heading, at) => (KIND_OF_AIRCRAFT.test(heading) ? at : []));
  const devices = data.filter((row) =>
    row.some((cell, at) => DEVICE.test(cell.trim()) && kinds.includes(at))
  );
  return new Set(devices.map(([tail = '']) => tail.trim().toUpperCase()));
}

/**
 * Calls `onRow` with each row, until it returns false. Where quotation marks are stray, as in
 * `"Bumpy" ride`, or are ditto marks that quote the cells between them, each line is a row.
 */
function eachRow(
  text: string,
  delimiter: string,
  width: number,
  onRow: (cells: string[]) => boolean
) {
  const options = { delimiter, newline: '\n' } as const;
  const isEdge = (character?: string) => character === delimiter || character === '\n';
  const isMisread = (cells: string[], errors: unknown[]) =>
    errors.length > 0 ||
    cells.some(
      (cell) =>
        isEdge(cell[0]) && isEdge(cell.at(-1)) && (cells.length < width || cell.includes('\n'))
    );
  function byItself(line: string): string[] {
    const {
      data: [cells = []],
      errors,
    } = Papa.parse<string[]>(line, options);
    return isMisread(cells, errors) ? line.split(delimiter) : cells;
  }
  let start = 0;
  Papa.parse<string[]>(text, {
    ...options,
    fastMode: false,
    step({ data, errors, meta }, parser) {
      const goesOn = isMisread(data, errors)
        ? text
            .slice(start, meta.cursor)
            .replace(/\n$/, '')
            .split('\n')
            .every((line) => onRow(byItself(line)))
        : onRow(data);
      start = meta.cursor;
      if (!goesOn) parser.abort();
    },
  });
}

export function readTable(file: string): Table {
  // Bytes that are not UTF-8 decode as U+FFFD. In a file marked as UTF-8, it was written so.
  if (!file.startsWith(BYTE_ORDER_MARK) && (file.includes('\0') || file.includes('\uFFFD'))) {
    return { error: 'The file is not UTF-8 text. Save it as "CSV UTF-8" and try again.' };
  }
  const lines = file.split(/\r\n?|\n/, MOST_LINES + 1);
  if (lines.length > MOST_LINES)
    return { error: `The file has more than ${formatNumber(MOST_LINES)} lines.` };
  if (file.trim() === '') return { error: 'The file is empty.' };
  const found = findHeadings(lines);
  const error = headingProblem(found?.headings ?? [], found?.columns);
  if (error || !found) return { error: error! };

  const { delimiter, headings, columns, index } = found;
  const devices = devicesIn(lines.slice(0, index), delimiter);
  // LogTen may mark a simulator session only by leaving out the tail and the route.
  const isLogTen = headings.some((heading) => heading.includes('flight_'));
  const meanings = Object.entries(columns) as [Meaning, number[][]][];
  const [dateColumn = 0, remarksColumn] = [
    columns.date?.[0]?.[0],
    (columns.remarks ?? columns.quotedRemarks)?.[0]?.[0],
  ];
  const width = headings.map((heading) => heading.trim() !== '').lastIndexOf(true) + 1;

  const rows: TableRow[] = [];
  const filled = new Set<number>();
  let above: string[] = [];
  let row = index + 1;
  eachRow(lines.slice(index + 1).join('\n'), delimiter, width, (raw) => {
    row++;
    const line = raw.map((cell, column) => {
      const value = cell.trim();
      if (value && column < width) filled.add(column);
      return column !== remarksColumn && DITTO.test(value) ? (above[column] ?? value) : value;
    });
    if (line.every((cell) => !cell) || line[dateColumn] === headings[dateColumn]?.trim())
      return true;
    above = line;
    const cells: TableRow['cells'] = {};
    for (const [meaning, ways] of meanings) {
      const given = ways.find((way) => way.some((column) => !NOTHING.test(line[column] ?? '')));
      cells[meaning] = (given ?? ways[0]!)
        .filter((column) => line[column])
        .map((column) => unescapeCell(line[column]!));
    }
    const [tail] = cells.aircraftTail ?? [];
    const isDevice = tail
      ? devices.has(tail.toUpperCase())
      : isLogTen && !cells.from?.[0] && !cells.to?.[0];
    const problem = line.slice(width).some(Boolean)
      ? 'It has more cells than there are headings.'
      : undefined;
    return rows.push({ row, cells, isDevice, problem }) <= MAX_LOG_ENTRIES;
  });
  if (rows.length > MAX_LOG_ENTRIES)
    return { error: `The file has more than ${formatNumber(MAX_LOG_ENTRIES)} flights.` };
  const used = Object.values(columns).flat(2);
  const ignoredColumns = headings.flatMap(
    (name, at) => (filled.has(at) && !used.includes(at) && name.trim()) || []
  );
  return { rows, ignoredColumns };
}
