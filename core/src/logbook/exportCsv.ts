import Papa from 'papaparse';
import { FIELDS, headingOf } from './columns';
import { newestFirst, type LogEntry } from './entry';
import { NEEDS_ESCAPE } from './escape';

/** Without it, Excel reads UTF-8 as the local code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

// Spreadsheets translate TRUE and FALSE, and leave these alone.
const cellOf = (value: string | number | boolean = false) =>
  typeof value === 'boolean' ? (value ? 'yes' : 'no') : value;

/** The whole logbook, oldest flight first. */
export function exportLogbook(entries: readonly LogEntry[]): string {
  const rows = newestFirst(entries)
    .reverse()
    .map((entry) => FIELDS.map((field) => cellOf(entry[field])));
  const table = Papa.unparse([FIELDS.map(headingOf), ...rows], { escapeFormulae: NEEDS_ESCAPE });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
