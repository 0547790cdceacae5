import type { Point } from '../geo';
import { DAY, type Instant, type TimeSpan } from '../time';
import { obstacleOf } from './obstacle';
import { usesSunTimes, SCHEDULE_HORIZON, scheduleSpans } from './schedule/spans';
import type { Notam, NotamStatus } from './types';

const US_LOCATION = /^(?:K[A-Z0-9]{3}|P[AFGHMOPW][A-Z]{2}|T[IJ][A-Z]{2}|[A-Z0-9]{3})$/;

/** Outside the U.S., a notice with an estimated end stands until it is cancelled or replaced. */
const staysActiveAfterEnd = ({ estimatedEnd, format, location }: Notam) =>
  estimatedEnd && format === 'icao' && !US_LOCATION.test(location);

const endOf = (notam: Notam): Instant =>
  staysActiveAfterEnd(notam) ? Infinity : (notam.effectiveTo ?? Infinity);

export const hasExpired = (notam: Notam, now: Instant): boolean => endOf(notam) <= now;

const placeOf = (notam: Notam, place?: Point) =>
  place ?? notam.position ?? obstacleOf(notam)?.position;

/** The parts of `span` in which the notice is, or may be, in force. */
export function activeSpans(notam: Notam, span: TimeSpan, place?: Point): TimeSpan[] {
  const from = notam.undated ? span.from : Math.max(span.from, notam.effectiveFrom);
  const valid = { from, to: Math.min(span.to, endOf(notam)) };
  if (notam.cancellation || valid.from >= valid.to) return [];
  return notam.schedule ? scheduleSpans(notam.schedule, valid, placeOf(notam, place)) : [valid];
}

function uncertaintyOf(notam: Notam, at: Instant, place?: Point): string | undefined {
  const { schedule, effectiveTo = Infinity, refused } = notam;
  if (refused ?? schedule?.problem) return refused ?? schedule?.problem;
  if (notam.datesUnread && notam.undated) return 'Its dates could not be read.';
  if (schedule && usesSunTimes(schedule) && !placeOf(notam, place)) {
    return 'Its hours follow sunrise and sunset, and the place is not known.';
  }
  if (effectiveTo <= at) return 'Its estimated end has passed, and it has not been canceled.';
  return undefined;
}

/** The current or next active period. Searches 3 days first, since that is usually enough. */
function nextActiveSpan(notam: Notam, at: Instant, place?: Point): TimeSpan | undefined {
  if (!notam.schedule) return activeSpans(notam, { from: at, to: Infinity })[0];
  const from = notam.undated ? at : Math.max(at, notam.effectiveFrom);
  const firstWithin = (duration: number) =>
    activeSpans(notam, { from, to: from + duration }, place)[0];
  const near = firstWithin(3 * DAY);
  if (near && near.to < from + 3 * DAY) return near;
  const far = firstWithin(SCHEDULE_HORIZON);
  return far?.to === from + SCHEDULE_HORIZON ? { from: far.from, to: Infinity } : far;
}

export function notamStatus(notam: Notam, at: Instant, place?: Point): NotamStatus {
  if (notam.cancellation) return { state: 'cancellation' };
  const active = nextActiveSpan(notam, at, place);
  if (!active) return { state: 'expired' };
  const reason = uncertaintyOf(notam, at, place);
  const { effectiveTo = Infinity } = notam;
  const end = effectiveTo > active.from ? Math.min(active.to, effectiveTo) : active.to;
  const until = Number.isFinite(end) ? end : undefined;
  if (active.from > at) return { state: 'upcoming', from: active.from, until };
  return reason ? { state: 'possiblyInForce', reason } : { state: 'inForce', until };
}

export type Standing = 'inForce' | 'upcoming';

/** For counting and filtering. A notice that may be in force counts as in force. */
export function standingOf(notam: Notam, at: Instant, place?: Point): Standing | undefined {
  const { state } = notamStatus(notam, at, place);
  if (state === 'possiblyInForce') return 'inForce';
  return state === 'inForce' || state === 'upcoming' ? state : undefined;
}
