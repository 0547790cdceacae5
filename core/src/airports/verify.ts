import { z } from 'zod';
import { FORMAT, ROWS_PER_PAGE } from './rows';
import { visitRows } from './termIndex';
import type { AirportData } from './types';

const NUMBER = String.raw`-?\d+(?:\.\d+)?`;
const ROW = new RegExp(
  String.raw`^[^|]+(?:\|[^|]*){3}\|[^|]+(?:\|[^|]*){2}\|[A-Z]{2}(?:\|${NUMBER}){3}(?:\|[^|]*){3}$`
);
const INDEX_LINE = /^[!-}]+ [0-9a-z][0-9a-z,]*$/;

function rowsAreValid({ pages, size }: AirportData): boolean {
  return (
    pages.length === Math.ceil(size / ROWS_PER_PAGE) &&
    pages.every((page, at) => {
      const rows = page.split('\n');
      const expected = Math.min(ROWS_PER_PAGE, size - at * ROWS_PER_PAGE);
      return rows.length === expected && rows.every((row) => ROW.test(row));
    })
  );
}

function indexIsValid({ index, size }: AirportData): boolean {
  const lines = index.split('\n');
  if (lines.pop() !== '') return false;
  if (!lines.every((line, at) => INDEX_LINE.test(line) && line > (lines[at - 1] ?? ''))) {
    return false;
  }
  const indexed = new Uint8Array(size);
  let lastRow = 0;
  visitRows(index, '', (row) => {
    indexed[row] = 1;
    if (row > lastRow) lastRow = row;
  });
  return lastRow < size && !indexed.includes(0);
}

/** Checks a downloaded directory, every row and index line of it, before it replaces one in use. */
export const airportDataSchema: z.ZodType<AirportData> = z
  .object({
    format: z.literal(FORMAT, 'The airport directory is in a format that this version cannot read'),
    version: z.iso.date(),
    attribution: z.string(),
    size: z.int().min(1).max(1_000_000),
    pages: z.array(z.string()),
    index: z.string(),
  })
  .refine(rowsAreValid, 'The airport directory has missing or damaged rows')
  .refine(indexIsValid, 'The airport directory has a damaged index');
