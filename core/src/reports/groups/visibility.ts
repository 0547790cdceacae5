import { METRES_PER_STATUTE_MILE } from '../../units';
import { parseDigits } from '../digits';
import { markUnknown } from '../scan/periods';
import { DIGITS, group, type Draft, type MetarDraft } from '../scan/reader';
import { follows } from '../span';
import type { Bound, Span, Visibility } from '../types';

const FRACTION = '(?:1/2|[1-3]/4|[1-7]/8|(?:1[0-5]|[1-9])/16)';

/** "10", "3/4" or "1 3/4". */
export const MILES = `(?:(?:\\d )?${FRACTION}|\\d{1,3})`;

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
  metres: undefined,
  toward: undefined,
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

const TOWARD = '(?:([NS][EW]?|[EW])|NDV|M)?';

/** 0800, 9999NDV, 3000NW, 7000/4000. Reported steps are 50 m at the finest. */
const METRES = '(9999|\\d\\d[05]0|0[0-4][27]5)';

/** Those, or 10SM, 1 3/4SM, M1/4SM, P6SM. */
export const prevailingVisibility = group(
  `${DIGITS}PM`,
  `([PM])?(?:${METRES}${TOWARD}|(${MILES})SM)`,
  (parts, draft, span) =>
    setVisibility(
      draft,
      parts[2] === undefined
        ? inMiles(toMiles(parts[4]), boundOf(parts[1]), span)
        : inMetres(parseDigits(parts[2]), span, parts[3], boundOf(parts[1]))
    )
);

const metresEitherOr = group(DIGITS, /(9999|\d[05]00)\/(\d[05]00)/, (parts, draft, span) =>
  setVisibility(draft, inMetres(Math.min(parseDigits(parts[1]), parseDigits(parts[2])), span))
);

/** 25KM. */
const kilometres = group(DIGITS, /(\d\d?)KM/, (parts, draft, span) =>
  setVisibility(draft, inMetres(parseDigits(parts[1]) * 1000, span))
);

const visibilityNotMeasured = group('/', /\/{4}(?:SM|NDV)?/, (_, draft) =>
  markUnknown(draft, 'visibility')
);

/** The 1500N of "9999 1500N": the lowest in any direction, beside the prevailing visibility. */
export const minimumVisibility = group<MetarDraft>(
  DIGITS,
  `${METRES}${TOWARD}`,
  (parts, { conditions, report }, span) => {
    const prevailing = conditions.visibility;
    if (!prevailing || !follows(prevailing.span, span)) return false;
    const visibility = inMetres(parseDigits(parts[1]), span, parts[2]);
    // The older form gives the lowest first and then the highest, which decides nothing.
    if (visibility.sm < prevailing.sm) report.minimumVisibility = visibility;
    return true;
  }
);

export const RARE_VISIBILITY_READERS = [metresEitherOr, kilometres, visibilityNotMeasured];
