import { readFile } from 'node:fs/promises';
import { readCode } from '@preflight/core/offers';
import { formatNumber } from '@preflight/core/units';
import Papa from 'papaparse';
import { MOST_CODES_AT_ONCE, type LabelledCode } from '../../billing/offers/campaigns';

const LONGEST_LABEL = 200;
const TITLE_ROWS = 5;
const PART_OF_ADDRESS = /^(?:zip|post|postal|area|country)[ _-]?code/i;

/** "Promotion code", "promo_code" or "2027 codes", but not the code "CODE-1234" or a link. */
const isCodeHeading = (cell: string) =>
  /^[^\d=]*codes?$|\scodes?\b|^codes?\s\D/i.test(cell) && !PART_OF_ADDRESS.test(cell);
const isLabelHeading = (cell: string) => /^labels?$/i.test(cell);
/** "Member", "Name of student", "student_id" or "E-mail address", but not "Member 12". */
const isPersonHeading = (cell: string) =>
  /\bnames?\b|^(?:(?:first|last|full|given|family|sur|fore|given to|member|student|pilot|name|e-?mail)s?(?:[ _-]?(?:id|no\.?|number|address))?[ _-]?)+$/i.test(
    cell
  );
const namesLabel = (cell: string) => isLabelHeading(cell) || isPersonHeading(cell);

/** The rows under the heading, if there is one. Anything above that heading is a title. */
async function readTable(path: string, isHeading: (cell: string) => boolean) {
  const text = (await readFile(path, 'utf8')).replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    skipEmptyLines: 'greedy',
    transform: (cell) => cell.replace(/[\s\p{Cc}]+/gu, ' ').trim(),
  });
  const unclosed = errors.find(({ code }) => code === 'MissingQuotes');
  if (unclosed) throw new Error(`${path}: row ${unclosed.row! + 1} has a quote that never closes.`);
  const top = data.slice(0, TITLE_ROWS);
  const scores = top.map((row) => row.filter(isHeading).length);
  const headingRow = scores.lastIndexOf(Math.max(1, ...scores));
  const rows = data.slice(headingRow + 1);
  if (rows.length === 0) throw new Error(`${path} has no entries in it.`);
  if (rows.length > MOST_CODES_AT_ONCE) {
    throw new Error(`${path} has over ${formatNumber(MOST_CODES_AT_ONCE, 0)} entries. Split it.`);
  }
  return { heading: data[headingRow], rows };
}

/** Reads a row's label: the column headed "label", or else those that name a person. */
function labelReader(
  path: string,
  heading: string[] | undefined,
  isLabel: (at: number) => boolean
) {
  const headed = (test: (cell: string) => boolean) =>
    heading?.flatMap((cell, at) => (test(cell) ? at : [])) ?? [];
  return (row: string[], index: number): string => {
    // The last column takes all that is left, such as both halves of an unquoted "Lee, Ann".
    const cellsUnder = (test: (cell: string) => boolean) =>
      headed(test).flatMap((at) => row.slice(at, at + 1 === heading?.length ? undefined : at + 1));
    const choices = heading
      ? [cellsUnder(isLabelHeading), cellsUnder(isPersonHeading)]
      : [row.filter((_, at) => isLabel(at))];
    const label = choices.map((cells) => cells.filter(Boolean).join(' ')).find(Boolean) ?? '';
    if (label.length <= LONGEST_LABEL) return label;
    throw new Error(`${path}: entry ${index + 1} has a label of over ${LONGEST_LABEL} characters.`);
  };
}

/** The first column, or the one headed "code". With no heading, labels are read only if `labelled`. */
export async function codesInFile(path: string, labelled = false): Promise<LabelledCode[]> {
  const { heading, rows } = await readTable(
    path,
    (cell) => isCodeHeading(cell) || namesLabel(cell)
  );
  const column = Math.max(0, heading?.findIndex(isCodeHeading) ?? 0);
  const labelOf = labelReader(path, heading, (at) => labelled && at > 0);
  return rows.map((row, index) => {
    const code = row[column] ?? '';
    if ('problem' in readCode(code)) {
      throw new Error(`${path}: "${code}", entry ${index + 1}, is not a code.`);
    }
    return { code, label: labelOf(row, index) || undefined };
  });
}

/** A label for each row. With no heading, it is the whole row. */
export async function labelsInFile(path: string): Promise<string[]> {
  const { heading, rows } = await readTable(path, namesLabel);
  const labels = rows.map(labelReader(path, heading, () => true));
  const blank = labels.indexOf('');
  if (blank >= 0) throw new Error(`${path}: entry ${blank + 1} has no label.`);
  return labels;
}
