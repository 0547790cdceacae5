import { entriesOf, filled, readRows, rowProblem, type Row } from './csvFile';

const LONGEST_LABEL = 200;
/** How far down a file's titles may go, and how many rows show what a column holds. */
export const TOP_ROWS = 10;

export const LABEL_HEADING = /^labels?$/i;
/** "Name of student", "first_name", "Surname" or "E-mail address". */
const NAME_HEADING =
  /^[^@\d]*(?:\b|_|first|last|full|sur|fore)names?\b\D*$|^(?:(?:member|student|pilot)[ _-]?)?(?:e-?mail(?:[ _-]?address)?|first|last|given to)$/i;
const ROLES = 'member|student|pilot|customer|client|person|attendee|instructor|cfi|owner|staff';
/** "Student" or "member_id". Such a word may head the column of people, or be one person's role. */
const ROLE = new RegExp(`^(?:(?:${ROLES})s?[ _-]?)+(?:id|no\\.?|number)?$`, 'i');
const LIST_WORD = new RegExp(`\\b(?:${ROLES}|name|list|roster|class|club|school|report)s?\\b`, 'i');
/** In a heading, it marks a column about someone else, as in "Instructor name". */
const OTHERS = /instructor|cfi|owner|staff|parent|emergency|school|club|company|course|aircraft/i;
const TOTAL = /^(?:grand |sub-?)?totals?\b/i;

const isFullName = (cell: string) => /^\p{Lu}\D* \p{Lu}\D*$/u.test(cell) && !LIST_WORD.test(cell);
const isContact = (cell: string) => /^\S+@\S+$|^[^\p{L}]*\d[^\p{L}]*$/u.test(cell);
const column = (rows: Row[], at: number) => rows.map(({ cells }) => cells[at] ?? '');
const mostOf = <Item>(items: Item[], test: (item: Item) => boolean) =>
  items.filter(test).length > items.length / 2;
const mostlyDiffer = (cells: string[]) => new Set(cells).size > cells.length / 2;
const isNarrower = (row: Row, others: Row[]) =>
  filled(row).length === 1 && mostOf(others, (other) => filled(other).length > 1);

/** Whether a row is plainly one of a kind with those below it, and so no heading or title. */
function isEntry(row: Row, below: Row[]): boolean {
  const headsContacts = (cell: string, at: number) =>
    cell && !isContact(cell) && mostOf(column(below, at), isContact);
  if (isNarrower(row, below) || row.cells.some(headsContacts)) return false;
  return row.cells.some((cell, at) => {
    const others = column(below, at);
    const isLikeOthers = (test: (cell: string) => boolean) =>
      test(cell) && (others.length === 0 || others.some(test));
    return cell && (isLikeOthers(isFullName) || isLikeOthers(isContact) || others.includes(cell));
  });
}

/** The columns that this row would head as labels: "label", or else those that name a person. */
export function labelColumns(row: Row, below: Row[]): number[][] {
  const headed = (test: (cell: string, at: number) => boolean) =>
    row.cells.flatMap((cell, at) => (test(cell, at) ? at : []));
  const holdsPeople = (cells: string[]) =>
    mostlyDiffer(cells) &&
    !cells.some((cell) => ROLE.test(cell)) &&
    (filled(row).length === 1 || mostOf(cells, (cell) => /[ @\d]/.test(cell)));
  const people = headed(
    (cell, at) =>
      NAME_HEADING.test(cell) ||
      (ROLE.test(cell) && holdsPeople(column(below, at)) && !isEntry(row, below))
  );
  const own = people.filter((at) => !OTHERS.test(row.cells[at]!));
  const choices = [headed((cell) => LABEL_HEADING.test(cell)), own.length > 0 ? own : people];
  return choices.filter(({ length }) => length > 0);
}

/** The first choice of columns that is filled in. The last column takes all that is left. */
export function labelOf(path: string, row: Row, choices: number[][], width: number): string {
  const cellsAt = (at: number) => row.cells.slice(at, at + 1 === width ? undefined : at + 1);
  const labels = choices.map((columns) => columns.flatMap(cellsAt).filter(Boolean).join(' '));
  const label = labels.find(Boolean) ?? '';
  if (label.length <= LONGEST_LABEL) return label;
  throw rowProblem(path, row, `has a label of over ${LONGEST_LABEL} characters.`);
}

/** A list's heading, if it has one. Refuses a row that could be either a heading or a person. */
function findHeading(path: string, rows: Row[]): Row | undefined {
  const below = (at: number) => rows.slice(at + 1, at + 1 + TOP_ROWS);
  const heads = rows.map((row, at) => labelColumns(row, below(at)).length > 0);
  // "Members" alone is a title if a fuller heading follows, or rows with more cells.
  const givesWay = (row: Row, at: number) =>
    (filled(row).length === 1 && heads.slice(at + 1, TOP_ROWS).includes(true)) ||
    (isNarrower(row, below(at)) && !NAME_HEADING.test(row.cells.join('')));
  const found = rows.findIndex((row, at) => heads[at] && !givesWay(row, at));
  const heading = rows[found];
  const isTitle = (row: Row) =>
    isNarrower(row, [heading!]) ||
    ((LIST_WORD.test(filled(row)[0]!) || /[\d:]/.test(`${row.cells}`)) &&
      !isEntry(row, below(found)));
  const unclear = heading
    ? rows.slice(0, found).find((row, at) => at >= TOP_ROWS || !isTitle(row))
    : rows.slice(0, 1).find((row) => !isEntry(row, below(0)));
  if (!unclear) return heading;
  const fix =
    'Put the heading "Name" in the first row, or if every row is a person, add --no-heading.';
  throw rowProblem(path, unclear, `may be a heading, a title or a person. ${fix}`);
}

/** A label for each person in a list. With no heading, it is their full name or the whole row. */
export async function labelsInFile(path: string, mayHaveHeading = true): Promise<string[]> {
  const rows = await readRows(path);
  const heading = mayHaveHeading ? findHeading(path, rows) : undefined;
  const entries = entriesOf(path, rows, heading);
  const names = entries[0]!.cells.findIndex((_, at) => {
    const cells = column(entries, at);
    return mostOf(cells, isFullName) && mostlyDiffer(cells);
  });
  const choices = heading ? labelColumns(heading, entries) : [[Math.max(0, names)]];
  const width = heading?.cells.length ?? (names < 0 ? 1 : Infinity);
  return entries.map((row) => {
    const label = labelOf(path, row, choices, width);
    const isNobody = TOTAL.test(filled(row)[0]!) || ROLE.test(label);
    if (label && !(mayHaveHeading && isNobody)) return label;
    throw rowProblem(path, row, 'names no person. Fill it in or delete it.');
  });
}
