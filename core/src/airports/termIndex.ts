/**
 * Sorted `term row,row,…` lines, with row numbers in base 36. The text is binary-searched in place,
 * so the phone builds no index at start-up.
 */
export function writeIndex(rowsByTerm: Map<string, Set<number>>): string {
  return [...rowsByTerm]
    .map(([term, rows]) => `${term} ${[...rows].map((row) => row.toString(36)).join(',')}\n`)
    .sort()
    .join('');
}

/** Where the first line that sorts at or after `start` begins. */
function seek(index: string, start: string): number {
  let low = 0;
  let high = index.length;
  while (low < high) {
    const line = index.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
    if (index.slice(line, line + start.length) < start) low = index.indexOf('\n', line) + 1;
    else high = line;
  }
  return low;
}

const COMMA = 44;
const DIGIT_0 = 48;
const LETTER_A = 97;

/** Visits the rows, or the first few, of every term that begins with `start`. */
export function visitRows(
  index: string,
  start: string,
  visit: (row: number) => void,
  maxPerTerm = Infinity
): void {
  const end = seek(index, `${start}~`);
  for (let at = seek(index, start); at < end;) {
    at = index.indexOf(' ', at) + 1;
    const lineEnd = index.indexOf('\n', at);
    for (let row = 0, left = maxPerTerm; at <= lineEnd && left > 0; at++) {
      const character = index.charCodeAt(at);
      if (character > COMMA) {
        row = row * 36 + character - (character < LETTER_A ? DIGIT_0 : LETTER_A - 10);
      } else {
        visit(row);
        row = 0;
        left--;
      }
    }
    at = lineEnd + 1;
  }
}

/** The rows of exactly this term, in the order they were written. */
export function rowsOf(index: string, term: string): number[] {
  const rows: number[] = [];
  visitRows(index, `${term} `, (row) => rows.push(row));
  return rows;
}
