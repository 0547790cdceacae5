import type { CalendarDate } from './calendar';
import { headingOf, type Field } from './columns';
import type { Flight } from './entry';
import { flightFields, flightForm } from './form';
import { readTable, type TableRow } from './table';
import {
  findDateOrder,
  possibleDates,
  readDate,
  type DateOrder,
  type DateOrderQuestion,
  type DatesByOrder,
} from './parseDate';

export const MAX_CSV_BYTES = 30_000_000;

export interface FileFlight {
  /** From the ID column, if it holds one. */
  id?: string;
  flight: Flight;
}

export interface BadRow {
  row: number;
  problems: string[];
}

export type LogbookFile =
  | { kind: 'refused'; reason: string }
  | ({ kind: 'askDateOrder' } & DateOrderQuestion)
  | { kind: 'read'; flights: FileFlight[]; badRows: BadRow[]; ignoredColumns: string[] };

const BLANK_FLIGHT = flightFields({});
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const YES = /^(y|yes|t|true|x|✓|[1-9]\d?([.,]0+)?)$/i;
const NO = /^(n|no|f|false|0([.,]0+)?|)$/i;

/** Anything else stays text, and so fails the form's validation. */
const yesOrNo = (cell = '') => (YES.test(cell) ? true : NO.test(cell) ? false : cell);

const fieldsOf = ({ cells }: TableRow) => ({
  ...BLANK_FLIGHT,
  ...cells,
  holds: yesOrNo(cells.holds),
  instrumentCheck: yesOrNo(cells.instrumentCheck),
  flightReview: yesOrNo(cells.flightReview),
});

function readDates(rows: TableRow[]): Map<string, DatesByOrder> {
  const texts = new Set(rows.map(({ cells }) => cells.date ?? ''));
  return new Map([...texts].map((text) => [text, readDate(text)]));
}

/** Reads a CSV file, and stores nothing. After `askDateOrder`, call again with the answer. */
export function readLogbook(text: string, today: CalendarDate, answer?: DateOrder): LogbookFile {
  const table = readTable(text);
  if ('error' in table) return { kind: 'refused', reason: table.error };

  const dates = readDates(table.rows);
  const order = answer ?? findDateOrder(dates);
  if (typeof order !== 'string') return { kind: 'askDateOrder', ...order };
  const form = flightForm(today, (date) => possibleDates({ [order]: dates.get(date)?.[order] }));

  const flights: FileFlight[] = [];
  const badRows: BadRow[] = [];
  for (const tableRow of table.rows) {
    const { row, cells, overflows } = tableRow;
    const { data: flight, error } = form.safeParse(fieldsOf(tableRow));
    if (overflows) {
      badRows.push({ row, problems: ['It has more cells than there are headings.'] });
    } else if (flight) {
      flights.push({ id: UUID.exec(cells.id ?? '')?.[0].toLowerCase(), flight });
    } else {
      const problems = error.issues.map(
        ({ path, message }) => `${headingOf(path[0] as Field)}: ${message}`
      );
      badRows.push({ row, problems });
    }
  }
  return { kind: 'read', flights, badRows, ignoredColumns: table.ignoredColumns };
}
