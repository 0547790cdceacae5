import { METRES_PER_STATUTE_MILE } from '../../units';
import { digitsAt, parseDigits } from '../digits';
import { endGroup, ending, type Cursor } from '../scan/cursor';
import { markUnknown } from '../scan/periods';
import { DIGITS, group, reader, type Draft, type MetarDraft } from '../scan/reader';
import { follows } from '../span';
import type { Bound, Report, Span, Visibility } from '../types';

const FRACTION = '(?:\\d )?(?:1/2|[1-3]/4|[1-7]/8|(?:1[0-5]|[1-9])/16)';

/** "10", "3/4" or "1 3/4". */
export const MILES = `(?:${FRACTION}|\\d{1,3})`;

export function toMiles(text = ''): number {
  const slash = text.indexOf('/');
  if (slash < 0) return parseDigits(text);
  const space = text.indexOf(' ');
  const whole = space < 0 ? 0 : parseDigits(text.slice(0, space));
  return whole + parseDigits(text.slice(space + 1, slash)) / parseDigits(text.slice(slash + 1));
}

export const boundOf = (prefix: string | undefined): Bound | undefined =>
  prefix === 'P' ? 'more' : prefix === 'M' ? 'less' : undefined;

export const inMiles = (sm: number, bound: Bound | undefined, span: Span): Visibility => ({
  sm,
  bound,
  span,
});

/** 9999 is code for 10 km or more, and 0000 for less than 50 m. */
export function inMetres(coded: number, span: Span, toward?: string, bound?: Bound): Visibility {
  const metres = coded === 9999 ? 10_000 : coded === 0 ? 50 : coded;
  return {
    sm: metres / METRES_PER_STATUTE_MILE,
    bound: coded === 9999 ? 'more' : coded === 0 ? 'less' : bound,
    metres,
    toward,
    span,
  };
}

/** The states and the territories. KQ is for a unit that is deployed abroad. */
const US_STATION = /^(?:K(?!Q)|P[AFOPHGJMW]|T[IJ]|NSTU)/;
const LONGER_MILES: Partial<Record<number, number>> = { 6000: 4, 8000: 5, 9000: 6, 10_000: 7 };

/** At a U.S. station, metres are the military's code for miles (AFMAN 15-111): 4800 is 3 sm. */
export function asMeantAt({ station = '' }: Report, visibility: Visibility): Visibility {
  const { metres, sm } = visibility;
  if (metres === undefined || !US_STATION.test(station)) return visibility;
  const inQuarters = metres <= 4800 && metres % 400 === 0;
  return { ...visibility, sm: inQuarters ? metres / 1600 : (LONGER_MILES[metres] ?? sm) };
}

/** Of two visibilities side by side the lower counts. One that stands apart is unread. */
export function setVisibility({ conditions, report }: Draft, visibility: Visibility): boolean {
  // After a stray figure it may be half of a broken group, as 12SM is in "1 12SM".
  const unread = report.unread.length > 0 ? report.unread[report.unread.length - 1] : undefined;
  const afterStray = unread?.mayBe === 'visibility' && follows(unread.span, visibility.span);
  const earlier = conditions.visibility;
  if (!earlier && afterStray) return false;
  if (earlier && !follows(earlier.span, visibility.span)) {
    if (visibility.sm < (earlier.mayBeSm ?? earlier.sm)) earlier.mayBeSm = visibility.sm;
    return false;
  }
  if (!earlier || visibility.sm < earlier.sm) conditions.visibility = visibility;
  return true;
}

const TOWARD = ending('(?:([NS][EW]?|[EW])|NDV|M)?');

/** 0800, 9999NDV, 3000NW. The finest steps are 50 m, and 25 m below 500 m. */
function metresAt(cursor: Cursor, at: number, report: Report, bound?: Bound) {
  const coded = digitsAt(cursor.text, at, 4);
  if (coded !== 9999 && coded % (coded < 500 ? 25 : 50) !== 0) return undefined;
  const span = endGroup(cursor, at + 4, TOWARD);
  return span && asMeantAt(report, inMetres(coded, span, cursor.suffix, bound));
}

/** 6SM, 10SM. */
function wholeMilesAt(cursor: Cursor, at: number, bound?: Bound): Visibility | undefined {
  const { text } = cursor;
  const count = text[at + 1] === 'S' ? 1 : text[at + 2] === 'S' ? 2 : text[at + 3] === 'S' ? 3 : 0;
  if (count === 0 || text[at + count + 1] !== 'M') return undefined;
  const miles = digitsAt(text, at, count);
  const span = miles >= 0 ? endGroup(cursor, at + count + 2) : undefined;
  return span && inMiles(miles, bound, span);
}

/** Either of those, or with a bound, as in P6SM. */
export const prevailingVisibility = reader(`${DIGITS}PM`, (cursor, start, draft) => {
  const bound = boundOf(cursor.text[start]);
  const at = bound ? start + 1 : start;
  const visibility = wholeMilesAt(cursor, at, bound) ?? metresAt(cursor, at, draft.report, bound);
  return !!visibility && setVisibility(draft, visibility);
});

/** 1 3/4SM, M1/4SM. */
export const fractionalMiles = group(
  `${DIGITS}PM`,
  `([PM])?(${FRACTION})SM`,
  (parts, draft, span) => setVisibility(draft, inMiles(toMiles(parts[2]), boundOf(parts[1]), span))
);

/** 7000/4000. */
const metresEitherOr = group(DIGITS, /(9999|\d[05]00)\/(\d[05]00)/, (parts, draft, span) => {
  const lower = Math.min(parseDigits(parts[1]), parseDigits(parts[2]));
  return setVisibility(draft, asMeantAt(draft.report, inMetres(lower, span)));
});

/** 25KM. */
const kilometres = group(DIGITS, /(\d\d?)KM/, (parts, draft, span) =>
  setVisibility(draft, inMetres(parseDigits(parts[1]) * 1000, span))
);

const visibilityNotMeasured = group('/', /\/{4}(?:SM|NDV)?/, (_, draft) =>
  markUnknown(draft, 'visibility')
);

/** The 1500N of "9999 1500N": the lowest in any direction, beside the prevailing visibility. */
export const minimumVisibility = reader<MetarDraft>(
  DIGITS,
  (cursor, at, { conditions, report }) => {
    const prevailing = conditions.visibility;
    const visibility = prevailing && metresAt(cursor, at, report);
    if (!visibility || !follows(prevailing.span, visibility.span)) return false;
    // The older form gives the lowest first and then the highest, which decides nothing.
    if (visibility.sm < prevailing.sm) report.minimumVisibility = visibility;
    return true;
  }
);

export const RARE_VISIBILITY_READERS = [metresEitherOr, kilometres, visibilityNotMeasured];
