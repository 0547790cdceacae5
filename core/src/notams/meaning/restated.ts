import { DAY, MINUTE, type Instant, type TimeSpan } from '../../time';
import { PRINTED_DATE, PRINTED_TIME, readPrintedPeriod } from '../printedPeriod';

const MOMENT = `(?:(${PRINTED_TIME})|(${PRINTED_DATE}))`;
const DATES = new RegExp(
  `^(?:(?:(?:FROM|FM|WEF|BTN|BETWEEN) )?${MOMENT} ?(?:TO|UNTIL|TILL?|AND|-) ?|(?:UNTIL|TILL?) )${MOMENT}(?=$| DUE| EXC)`
);
const FEAST = '(?:CHRISTMAS|XMAS|NEW YEAR|EASTER|FESTIVE)';
const OCCASION = new RegExp(
  `^(?:OVER|DURING|DRG|THROUGHOUT|IN) (?:THE )?(?:(${FEAST}(?:(?: AND |/)${FEAST})?)|WINTER|SUMMER)(?: (?:HOLIDAYS?|PERIOD|SEASON|BREAK|MONTHS|TIME))*(?=$| DUE| EXC)`
);
/** A notice that lasts longer than its occasion holds for only part of its period. */
const LONGEST_FEAST = 31 * DAY;
const LONGEST_SEASON = 240 * DAY;

/** NaN, which compares as false, for a date that cannot be read. */
const instantOf = (text: string, near: Instant): Instant =>
  readPrintedPeriod(text, undefined, near, { dayFirst: false })?.start ?? NaN;

/** Whether the words after "CLSD" only repeat the notice's own period, and so do not narrow it. */
export function restatesPeriod(words: string, { from, to }: TimeSpan): boolean {
  if (to === Infinity) return false;
  const occasion = OCCASION.exec(words);
  if (occasion) return to - from <= (occasion[1] ? LONGEST_FEAST : LONGEST_SEASON);
  const [dates, first, firstDay, last, lastDay] = DATES.exec(words) ?? [];
  if (!dates) return false;
  const opening = firstDay ? `${firstDay} 0000` : first;
  const start = opening ? instantOf(opening, from) : from;
  return start <= from && instantOf(last ?? `${lastDay} 2359`, from) + MINUTE >= to;
}
