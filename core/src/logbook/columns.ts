import type { LogEntry } from './entry';

export type Field = keyof LogEntry;

/** Each column's heading, in the file's order, then other headings that mean the same. */
const HEADINGS: Record<Field, [string, ...string[]]> = {
  date: ['Date', 'Flight date'],
  aircraftTail: ['Aircraft', 'Tail', 'Tail number', 'Registration'],
  from: ['From', 'Departure'],
  to: ['To', 'Destination'],
  totalHr: ['Total hours', 'Total time', 'Total'],
  nightHr: ['Night hours', 'Night time', 'Night'],
  dayLandings: ['Day landings'],
  nightLandings: ['Night full-stop landings'],
  nightTouchAndGoes: ['Night touch-and-goes'],
  instrumentHr: ['Instrument hours', 'Instrument time', 'Instrument'],
  approaches: ['Approaches'],
  holds: ['Holds', 'Hold', 'Holding'],
  instrumentCheck: ['Instrument check', 'IPC'],
  flightReview: ['Flight review'],
  remarks: ['Remarks', 'Comments', 'Notes'],
  id: ['ID'],
};

export const FIELDS = Object.keys(HEADINGS) as Field[];
export const REQUIRED_FIELDS: Field[] = ['date', 'aircraftTail', 'totalHr'];

export const headingOf = (field: Field): string => HEADINGS[field][0];

const lettersOf = (heading: string) => heading.toLowerCase().replace(/[^a-z0-9]/g, '');

const FIELD_BY_HEADING = new Map(
  FIELDS.flatMap((field) => [field, ...HEADINGS[field]].map((name) => [lettersOf(name), field]))
);

/** The field in each column. Our own heading wins over another that could mean the same. */
export function columnsOf(headings: string[]): (Field | undefined)[] {
  const names = headings.map(lettersOf);
  const present = new Set(names);
  return names.map((name) => {
    const field = FIELD_BY_HEADING.get(name);
    const ownName = field && lettersOf(headingOf(field));
    return ownName && ownName !== name && present.has(ownName) ? undefined : field;
  });
}

const FORMULA = '[=+\\-@\\t\\r]';
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}(?![a-z])';
/** Excludes ISO dates, which import can read however a spreadsheet reformats them. */
const NUMBER_OR_DATE = `(?!\\d{4}-\\d\\d-\\d\\d$)(?=.*\\d)(?:[\\d .,:/()%$€£e+-]|[ap]m|${MONTH})+$`;

/**
 * Text that a spreadsheet would run or convert, like the airport 3E0 or the remark "1/2".
 * It is written behind an apostrophe, and so is text that already looks escaped.
 */
export const NEEDS_ESCAPE = new RegExp(
  `^'*(?!')(?:${FORMULA}|${NUMBER_OR_DATE}|(?:true|false)$)`,
  'i'
);

export const unescapeCell = (cell: string): string =>
  cell.startsWith("'") && NEEDS_ESCAPE.test(cell) ? cell.slice(1) : cell;
