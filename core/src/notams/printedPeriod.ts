// A notice's start and end, as briefing sites print them.
import { DAY, type Instant } from '../time';
import { indexOfName, MONTHS } from './schedule/calendar';
import { readTimestamp } from './timestamp';

const MONTH = '(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)[A-Z]{0,6}';
const CLOCK = String.raw`\d\d[:H]?\d\d(?::\d\d)?`;
export const PRINTED_DATE = [
  String.raw`\d{4}[-/.]\d\d?[-/.]\d\d?`,
  String.raw`20\d\d[- ]${MONTH}[- ]\d\d?`,
  String.raw`\d\d?[-/. ]\d\d?[-/. ]\d{4}`,
  String.raw`\d\d[-/.]\d\d[-/.]\d\d`,
  String.raw`\d\d?[- ]?${MONTH}[- ]?(?:\d{4}|\d\d)`,
  String.raw`${MONTH} \d\d?,? \d{4}`,
].join('|');
/** Australia's month, then day and time, with no year: "01 270700". */
const YEARLESS = String.raw`\d\d \d{6}`;

/** One date with its time. It captures nothing. */
export const PRINTED_TIME = String.raw`(?:(?:${PRINTED_DATE})(?:,? (?:AT )?|T)${CLOCK}|\d\d? ${MONTH} \d\d:\d\d \d{4}|${YEARLESS}|\d{12}|\d{10})(?!\d)(?: ?(?:UTC|Z)\b)?`;
export const PRINTED_DAY = new RegExp(String.raw`\b(?:${PRINTED_DATE}|${YEARLESS})\b`);

/** The places of the year, month and day among a date's three parts. */
type Order = [year: number, month: number, day: number];
const YEAR_FIRST: Order = [0, 1, 2];
const DAY_FIRST: Order = [2, 1, 0];
const MONTH_FIRST: Order = [2, 0, 1];
/** A notice is not published further ahead than this. */
const LONGEST_LEAD = 120 * DAY;

interface Period {
  start?: Instant;
  end?: Instant;
}

function ordersOf(text: string, dayFirst: boolean): Order[] {
  if (/^\d{4}/.test(text)) return [YEAR_FIRST];
  if (/^[A-Z]/.test(text)) return [MONTH_FIRST];
  if (dayFirst || /^\d\d?[- ]?[A-Z]/.test(text)) return [DAY_FIRST];
  if (/^\d\d\D\d\d\D\d\d\D/.test(text)) return [YEAR_FIRST, DAY_FIRST];
  return text.includes('/') ? [DAY_FIRST, MONTH_FIRST] : [DAY_FIRST];
}

function timeIn(text: string, order: Order): Instant | undefined {
  const stamp = /^\d{10,12}/.exec(text)?.[0];
  if (stamp) return readTimestamp(stamp);
  const parts = text.replace(/ (\d\d:\d\d) (\d{4})/, ' $2 $1').match(/\d+|(?!UTC)[A-Z]{3,}/g) ?? [];
  const [year, month = '', day = ''] = order.map((at) => parts[at]);
  const monthNumber = String(indexOfName(MONTHS, month) + 1 || month);
  const clock = parts.slice(3, 5).join('').slice(0, 4);
  return readTimestamp(`${year}${monthNumber.padStart(2, '0')}${day.padStart(2, '0')}${clock}`);
}

/** A date that spells its month, or opens with its year. */
export const readPrintedTime = (text: string): Instant | undefined =>
  timeIn(text, ordersOf(text, true)[0]!);

/** The first year from that of issue in which the notice has not ended. */
function yearlessPeriod(from: string, to: string | undefined, now: Instant, issued?: number) {
  const thisYear = new Date(now).getUTCFullYear();
  const inYear = (year: number): Period => {
    const at = (text: string, of: number) =>
      readTimestamp(`${of}${text.replace(/\D/g, '').slice(-8)}`);
    return { start: at(from, year), end: to ? at(to, to < from ? year + 1 : year) : undefined };
  };
  const first = issued ?? thisYear - (to ? 1 : 0);
  const [period, ...later] = [first, first + 1, first + 2].map(inYear);
  const hasEnded = ({ end = Infinity }: Period) => end <= now;
  const due = later.filter(({ start = Infinity }) => start <= now + LONGEST_LEAD);
  if (!to && !issued && (period!.start ?? 0) > now + LONGEST_LEAD) return inYear(first - 1);
  return (
    [period!, ...due].find((one) => !hasEnded(one)) ?? (issued ? period : due.at(-1)) ?? period!
  );
}

/**
 * `to` is absent for a notice with no end. Dates that do not exist, or that make sense in two
 * orders, give no period.
 */
export function readPrintedPeriod(
  from: string,
  to: string | undefined,
  now: Instant,
  hints: { dayFirst: boolean; issueYear?: number }
): Period | undefined {
  const isWhole = ({ start, end }: Period) =>
    start !== undefined && (to === undefined || (end !== undefined && end >= start));
  if (/^\d\d \d{6}/.test(from))
    return [yearlessPeriod(from, to, now, hints.issueYear)].find(isWhole);

  const orders = ordersOf(/^\d{10}/.test(from) && to ? to : from, hints.dayFirst);
  const [usual, other] = orders
    .map((order) => ({ start: timeIn(from, order), end: to ? timeIn(to, order) : undefined }))
    .filter(isWhole);
  if (!usual || !other || (usual.start === other.start && usual.end === other.end)) return usual;
  // Two-digit years come first, as in ICAO's own items, unless that hides a current notice.
  const isCurrent = ({ start = 0, end = Infinity }: Period) =>
    end > now && start <= now + LONGEST_LEAD;
  return orders[0] === YEAR_FIRST && (isCurrent(usual) || !isCurrent(other)) ? usual : undefined;
}
