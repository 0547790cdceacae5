import { readFile } from 'node:fs/promises';
import { formatNumber } from '@preflight/core/units';
import Papa from 'papaparse';
import { MOST_CODES_AT_ONCE } from '../../billing/offers/campaigns';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

const SEPARATORS = ['\t', ';', '|', ','];

export const filled = ({ cells }: Row): string[] => cells.filter(Boolean);

export const rowProblem = (path: string, row: Row, problem: string) =>
  new Error(`${path}: row ${row.number}, "${filled(row).join(', ').slice(0, 80)}", ${problem}`);

/** The rows that have a letter or digit in them. */
export async function readRows(path: string): Promise<Row[]> {
  const text = (await readFile(path, 'utf8')).replace(/\r\n?/g, '\n');
  // Bytes that are not UTF-8 decode as U+FFFD.
  if (/[\0\uFFFD]/.test(text))
    throw new Error(`${path} is not UTF-8 text. Save it as "CSV UTF-8" and try again.`);
  // A title has no separator, which misleads Papa's own guess.
  const lines = text.split('\n').filter((line) => line.trim());
  const count = (mark: string) => lines.filter((line) => line.includes(mark)).length;
  const delimiter = SEPARATORS.find(
    (mark) => count(mark) >= Math.max(count(','), lines.length / 2)
  );
  const { data, errors } = Papa.parse<string[]>(text.normalize(), {
    delimiter: delimiter ?? ',',
    transform: (cell) => cell.replace(/[\s\p{Cc}]+/gu, ' ').trim(),
  });
  // A stray quote would make one cell of the rows up to the next.
  if (errors[0]) throw new Error(`${path}: row ${errors[0].row! + 1} has a quote out of place.`);
  return data
    .map((cells, at) => ({ number: at + 1, cells }))
    .filter(({ cells }) => /[\p{L}\p{N}]/u.test(`${cells}`));
}

/** The rows under the heading, without repeats of it, as in two lists that were joined. */
export function entriesOf(path: string, rows: Row[], heading?: Row): Row[] {
  const entries = rows.filter(
    ({ number, cells }) =>
      !heading || (number > heading.number && `${cells}` !== `${heading.cells}`)
  );
  if (entries.length === 0) throw new Error(`${path} has no entries in it.`);
  if (entries.length > MOST_CODES_AT_ONCE)
    throw new Error(`${path} has over ${formatNumber(MOST_CODES_AT_ONCE, 0)} entries. Split it.`);
  return entries;
}
