// Words after "CLSD" that only repeat the notice's own period, and so do not narrow the closure.
import { DAY, MINUTE, type Instant, type TimeSpan } from '../../time';
import { PRINTED_DATE, PRINTED_TIME, readPrintedPeriod } from '../printedPeriod';
import { saysClosed } from './statements';

const AFTER_CLOSED = String.raw`\b(CLSD|CLOSED)`;
const MOMENT = `(?:(${PRINTED_TIME})|(${PRINTED_DATE}))`;
const DATES = new RegExp(
  String.raw`${AFTER_CLOSED} (?:(?:(?:FROM|FM|WEF|BTN|BETWEEN) )?${MOMENT} ?(?:TO|UNTIL|TILL?|AND|-) ?|(?:UNTIL|TILL?) )${MOMENT}(?=$|[.,]| [A-Z])`,
  'g'
);
const FEAST = '(?:CHRISTMAS|XMAS|NEW YEAR|EASTER|FESTIVE)';
const OCCASION = new RegExp(
  String.raw`${AFTER_CLOSED} (?:OVER|DURING|DRG|THROUGHOUT|FOR|IN) (?:THE )?(?:(${FEAST}(?:(?: AND |/)${FEAST})?)|WINTER|SUMMER)(?: (?:HOLIDAYS?|PERIOD|SEASON|BREAK|MONTHS|TIME))*(?=$|[.,]| DUE| EXC)`,
  'g'
);
/** A notice that lasts longer than its occasion holds for only part of its period. */
const LONGEST_FEAST = 31 * DAY;
const LONGEST_SEASON = 240 * DAY;

/** NaN, which compares as false, for a date that cannot be read. */
const instantOf = (text: string, near: Instant): Instant =>
  readPrintedPeriod(text, undefined, near, { dayFirst: false })?.start ?? NaN;

export function withoutRestatedPeriod(message: string, { from, to }: TimeSpan): string {
  if (to === Infinity || !saysClosed(message)) return message;
  return message
    .replace(OCCASION, (all, closed: string, feast?: string) =>
      to - from <= (feast ? LONGEST_FEAST : LONGEST_SEASON) ? closed : all
    )
    .replace(DATES, (all, closed: string, ...moments: (string | undefined)[]) => {
      const [first, firstDay, last, lastDay] = moments;
      const opening = firstDay ? `${firstDay} 0000` : first;
      const start = opening ? instantOf(opening, from) : from;
      const end = instantOf(last ?? `${lastDay} 2359`, from);
      return start <= from && end + MINUTE >= to ? closed : all;
    });
}
