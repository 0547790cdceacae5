import { entriesOf, filled, readRows, rowProblem, type Row } from './csvFile';

const LONGEST_LABEL = 200;
/** How far down a file's titles may go, and how many rows show what a column holds. */
export const TOP_ROWS = 10;

export const LABEL_HEADING = /^labels?$/i;
const PEOPLE = 'member|student|pilot|customer|client|person|attendee|trainee|participant';
const WHOSE = `(?:(?:${PEOPLE})s?)`;
const ROLES = `${PEOPLE}|instructor|cfi|owner|staff|guest`;

/** Tests the whole of a cell, without its spaces and punctuation. */
function isOnly(pattern: string) {
  const whole = new RegExp(`^(?:${pattern})$`, 'i');
  return (cell: string) => whole.test(cell.replace(/[^\p{L}\p{N}@]/gu, ''));
}
/** "Name of student" or "first_name". With any other word, it is a "Course name" or a person. */
const isNameHeading = isOnly(
  `${WHOSE}*(?:(?:first|last|full|given|family|middle|sur|fore|legal|display|and)*names?(?:(?:ofthe|of)${WHOSE}|last|first)*|email(?:address)?|first|last|givento)`
);
/** "Student" or "member_id". Such a word may head the column of people, or be one person's role. */
const isPeopleHeading = isOnly(`${WHOSE}+(?:id|no|number)?`);
const isRole = isOnly(`(?:(?:${ROLES})s?)+`);
const LIST_WORD = new RegExp(
  `\\b(?:${ROLES}|name|list|roster|class|club|school|report|aviation|flight|flying|academy)s?\\b`,
  'i'
);
/** The first words of a total or a page's footer. */
const TOTAL = /^(?:(?:grand |sub-?)?totals?|page \d+|generated|printed|exported)\b/i;
/** "Instrument students" or "20 members". */
const GROUP = new RegExp(`(?:^| )(?:${ROLES})s:?$`, 'i');

const isFullName = (cell: string) =>
  /^(?:\p{Lu}\D* \p{Lu}\D*|\p{Ll}[^\p{Lu}\d]* \p{Ll}[^\p{Lu}\d]*)$/u.test(cell) &&
  !LIST_WORD.test(cell);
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
  // "Account Holder" looks like a name too, so in a table the other cells must show it.
  const isTable = filled(row).length > 1 && row.cells.some(isFullName);
  const kinds = [isContact, isTable ? isRole : isFullName];
  return row.cells.some((cell, at) => {
    const others = column(below, at);
    const isLikeOthers = (test: (cell: string) => boolean) =>
      test(cell) && (others.length === 0 || others.some(test));
    return cell && (kinds.some(isLikeOthers) || others.includes(cell));
  });
}

/** The columns that this row would head as labels: "label", or else those that name a person. */
export function labelColumns(row: Row, below: Row[]): number[][] {
  const headed = (test: (cell: string, at: number) => boolean) =>
    row.cells.flatMap((cell, at) => (test(cell, at) ? at : []));
  const holdsPeople = (cells: string[]) =>
    mostlyDiffer(cells) &&
    !cells.some(isRole) &&
    (filled(row).length === 1 || mostOf(cells, (cell) => /[ @\d]/.test(cell)));
  const namesPeople = (cell: string, at: number) =>
    isNameHeading(cell) ||
    (isPeopleHeading(cell) && holdsPeople(column(below, at)) && !isEntry(row, below));
  const choices = [headed((cell) => LABEL_HEADING.test(cell)), headed(namesPeople)];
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
    (isNarrower(row, below(at)) && !row.cells.some(isNameHeading));
  const found = rows.findIndex((row, at) => heads[at] && !givesWay(row, at));
  const heading = rows[found];
  const isTitle = (row: Row) =>
    isNarrower(row, [heading!]) ||
    ((filled(row).every((cell) => LIST_WORD.test(cell)) || /[\d:]/.test(`${row.cells}`)) &&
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
  const names = entries[0]!.cells.flatMap((_, at) => {
    const cells = column(entries, at);
    return mostOf(cells, isFullName) && mostlyDiffer(cells) ? at : [];
  });
  const unheaded = names.length === 1 ? { at: names, width: Infinity } : { at: [0], width: 1 };
  const choices = heading ? labelColumns(heading, entries) : [unheaded.at];
  const width = heading?.cells.length ?? unheaded.width;
  const named = choices.flat().map((at) => heading?.cells[at]);
  if (heading && new Set(named).size < named.length)
    throw rowProblem(path, heading, 'heads two lists. Put one below the other.');
  return entries.map((row) => {
    if (width > 1 && row.cells.slice(width).some(Boolean))
      throw rowProblem(path, row, 'has more cells than the heading. Put "Lee, Ann" in quotes.');
    const label = labelOf(path, row, choices, width);
    const isNobody =
      TOTAL.test(filled(row)[0]!) || GROUP.test(label) || isRole(label) || isNameHeading(label);
    if (label && !(mayHaveHeading && isNobody)) return label;
    throw rowProblem(path, row, 'names no person. Fill it in or delete it.');
  });
}
