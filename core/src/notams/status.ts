import { DAY, type Instant, type TimeSpan } from '../time';
import { followsTheSun, SCHEDULE_HORIZON, scheduleSpans } from './schedule/spans';
import type { Notam, NotamStatus, Place } from './types';

const US_LOCATION = /^(?:K[A-Z0-9]{3}|P[AFGHMOPW][A-Z]{2}|T[IJ][A-Z]{2}|[A-Z0-9]{3})$/;

/** Outside the U.S., a notice with an estimated end stands until it is cancelled or replaced. */
const outlivesItsEnd = ({ estimatedEnd, format, location }: Notam) =>
  estimatedEnd && format === 'icao' && !US_LOCATION.test(location);

const endOf = (notam: Notam): Instant =>
  outlivesItsEnd(notam) ? Infinity : (notam.effectiveTo ?? Infinity);

export const hasExpired = (notam: Notam, now: Instant): boolean => endOf(notam) <= now;

const placeOf = (notam: Notam, place?: Place) =>
  place ?? notam.position ?? notam.obstacle?.position;

/** The parts of `span` in which the notice is, or may be, in force. */
export function activeSpans(notam: Notam, span: TimeSpan, place?: Place): TimeSpan[] {
  const from = notam.undated ? span.from : Math.max(span.from, notam.effectiveFrom);
  const valid = { from, to: Math.min(span.to, endOf(notam)) };
  if (notam.cancellation || valid.from >= valid.to) return [];
  return notam.schedule ? scheduleSpans(notam.schedule, valid, placeOf(notam, place)) : [valid];
}

function doubtAbout(notam: Notam, at: Instant, place?: Place): string | undefined {
  const { schedule, effectiveTo = Infinity, refused } = notam;
  if (refused ?? schedule?.problem) return refused ?? schedule?.problem;
  if (schedule && followsTheSun(schedule) && !placeOf(notam, place)) {
    return 'Its hours follow sunrise and sunset, and the place is not known.';
  }
  if (effectiveTo <= at) return 'Its estimated end has passed, and it has not been cancelled.';
  return undefined;
}

/** The spell that holds `at` or comes next. Most are near, so the whole horizon is a second try. */
function nextSpell(notam: Notam, at: Instant, place?: Place): TimeSpan | undefined {
  if (!notam.schedule) return activeSpans(notam, { from: at, to: Infinity })[0];
  const from = notam.undated ? at : Math.max(at, notam.effectiveFrom);
  const firstWithin = (reach: number) => activeSpans(notam, { from, to: from + reach }, place)[0];
  const near = firstWithin(3 * DAY);
  if (near && near.to < from + 3 * DAY) return near;
  const far = firstWithin(SCHEDULE_HORIZON);
  return far?.to === from + SCHEDULE_HORIZON ? { from: far.from, to: Infinity } : far;
}

export function notamStatus(notam: Notam, at: Instant, place?: Place): NotamStatus {
  if (notam.cancellation) return { state: 'cancellation' };
  const spell = nextSpell(notam, at, place);
  if (!spell) return { state: 'expired' };
  const reason = doubtAbout(notam, at, place);
  const { effectiveTo = Infinity } = notam;
  const end = effectiveTo > spell.from ? Math.min(spell.to, effectiveTo) : spell.to;
  const until = Number.isFinite(end) ? end : undefined;
  if (spell.from > at) return { state: 'upcoming', from: spell.from, until };
  return reason ? { state: 'possiblyInForce', reason } : { state: 'inForce', until };
}
