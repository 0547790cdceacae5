import { readCode } from '@preflight/core/offers';
import type { LabelledCode } from '../../billing/offers/campaigns';
import { entriesOf, readRows, rowProblem } from './csvFile';
import { LABEL_HEADING, labelColumns, labelOf, TOP_ROWS } from './members';

const PART_OF_ADDRESS = /^(?:zip|post|postal|area|country)[ _-]?code/i;

/** "Promotion code", "promo_code" or "2027 codes", but not the code "CODE-1234" or a link. */
const isCodeHeading = (cell: string) =>
  /^[^\d=]*codes?$|\scodes?\b|^codes?\s\D/i.test(cell) && !PART_OF_ADDRESS.test(cell);

/** The first column, or the one headed "code". With no heading, labels are read only if `labelled`. */
export async function codesInFile(path: string, labelled = false): Promise<LabelledCode[]> {
  const rows = await readRows(path);
  const heading = rows
    .slice(0, TOP_ROWS)
    .findLast(({ cells }) => cells.some((cell) => isCodeHeading(cell) || LABEL_HEADING.test(cell)));
  const entries = entriesOf(path, rows, heading);
  const column = Math.max(0, heading?.cells.findIndex(isCodeHeading) ?? 0);
  const choices = heading ? labelColumns(heading, entries) : labelled ? [[1]] : [];
  return entries.map((row) => {
    const code = row.cells[column] ?? '';
    // Stores print their codes in capitals, so plain words are a heading or a name.
    if ('problem' in readCode(code) || /^(?=.*[a-z])[A-Za-z ]+$/.test(code))
      throw rowProblem(path, row, 'has no code. Delete it, or head the column of codes "Code".');
    return { code, label: labelOf(path, row, choices, heading?.cells.length ?? 2) || undefined };
  });
}
