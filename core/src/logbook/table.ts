import Papa from 'papaparse';
import { formatNumber } from '../units';
import { columnsOf, headingOf, REQUIRED_FIELDS, unescapeCell, type Field } from './columns';
import { MAX_LOG_ENTRIES } from './entry';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: Partial<Record<Field, string>>;
  /** An unquoted separator has pushed cells past the last heading. */
  overflows: boolean;
}

type Table = { rows: TableRow[]; ignoredColumns: string[] } | { error: string };

const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADINGS = 30;
const HEAD_LENGTH = 50_000;

const fieldsIn = (cells: string[]) => columnsOf(cells).filter((field) => field !== undefined);

/** The row that names the most columns, which also tells the separator. */
function findHeadings(text: string) {
  const head = text.slice(0, HEAD_LENGTH);
  return SEPARATORS.flatMap((delimiter) =>
    Papa.parse<string[]>(head, { delimiter, preview: ROWS_ABOVE_HEADINGS }).data.map(
      (headings, index) => ({ delimiter, index, headings, fields: fieldsIn(headings) })
    )
  ).sort((a, b) => b.fields.length - a.fields.length)[0];
}

function headingProblem(fields: Field[]): string | undefined {
  const missing = REQUIRED_FIELDS.filter((field) => !fields.includes(field)).map(headingOf);
  if (missing.length > 0) {
    return `The file has no column headed ${missing.join(' or ')}. Export your logbook to see the headings.`;
  }
  const repeated = fields.find((field, index) => fields.indexOf(field) !== index);
  return repeated && `Two columns both mean ${headingOf(repeated)}. Remove one.`;
}

export function readTable(file: string): Table {
  if (file.includes('\0') || file.includes('\uFFFD')) {
    return { error: 'The file is not UTF-8 text. Save it as "CSV UTF-8" and try again.' };
  }
  const text = file.replace(/\r\n?/g, '\n');
  const found = findHeadings(text);
  if (!found) return { error: 'The file is empty.' };
  const error = headingProblem(found.fields);
  if (error) return { error };

  const { delimiter, headings } = found;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  if (errors[0]) {
    return { error: `Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed.` };
  }

  const columns = columnsOf(headings);
  const dateColumn = columns.indexOf('date');
  const width = headings.map((heading) => heading.trim() !== '').lastIndexOf(true) + 1;
  const rows: TableRow[] = [];
  for (const [index, line] of data.entries()) {
    const isBlank = line.every((cell) => cell.trim() === '');
    if (index <= found.index || isBlank || line[dateColumn] === headings[dateColumn]) continue;
    const cells: TableRow['cells'] = {};
    columns.forEach((field, column) => {
      if (field) cells[field] = unescapeCell(line[column]?.trim() ?? '');
    });
    rows.push({ row: index + 1, cells, overflows: line.slice(width).some((cell) => cell.trim()) });
    if (rows.length > MAX_LOG_ENTRIES) {
      return { error: `The file has more than ${formatNumber(MAX_LOG_ENTRIES)} flights.` };
    }
  }
  const ignoredColumns = headings.filter((name, column) => name.trim() && !columns[column]);
  return { rows, ignoredColumns };
}
