const FORMULA = '[=+\\-@\\t\\r]';
/** Import would take these for ditto marks, or for the cells between two of them. */
const LIKE_A_DITTO = ',|["”″〃]$';
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}(?![a-z])';
/** Excludes ISO dates, which import can read however a spreadsheet reformats them. */
const NUMBER_OR_DATE = `(?!\\d{4}-\\d\\d-\\d\\d$)(?=.*\\d)(?:[\\d .,:/()%$€£e+-]|[ap]m|${MONTH})+$`;

/**
 * Text that a spreadsheet would run or convert, like the airport 3E0 or the remark "1/2".
 * It is written behind an apostrophe, and so is text that already looks escaped.
 */
export const NEEDS_ESCAPE = new RegExp(
  `^'*(?!')(?:${FORMULA}|${LIKE_A_DITTO}|${NUMBER_OR_DATE}|(?:true|false)$)`,
  'i'
);

export const unescapeCell = (cell: string): string =>
  cell.startsWith("'") && NEEDS_ESCAPE.test(cell) ? cell.slice(1) : cell;
