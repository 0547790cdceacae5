import type { Instant, TimeSpan } from '../../time';
import type { Conditions, ForecastPeriod, Span, UnreadGroup } from '../types';
import { openPeriod, prevailingInOrder } from './periods';
import type { Draft } from './reader';

export const ALL_TIME: TimeSpan = { from: -Infinity, to: Infinity };

const ELEMENTS: (keyof Conditions)[] = ['wind', 'visibility', 'weather', 'sky', 'windShear'];

/**
 * Records a change group whose kind or time is unreadable, and which may apply during `affected`.
 * The weather after it is unread too: adding it to the previous period would invent a forecast.
 * `settledAt` is a time by which the change has certainly begun.
 */
export function addUnreadChange(
  draft: Draft,
  heading: Span,
  affected = ALL_TIME,
  settledAt?: Instant
): void {
  const open = draft.period;
  if (open && draft.unreadChange && !ELEMENTS.some((element) => open.stated[element])) {
    // More of the same unreadable heading.
    open.from = Math.min(open.from, affected.from);
    open.to = Math.max(open.to, affected.to);
    open.settledAt = undefined;
    return;
  }
  const period = openPeriod(draft, 'TEMPO', affected.from, affected.to, heading);
  period.settledAt = settledAt;
  draft.unreadChange = {
    text: '',
    span: period.span,
    inRemarks: false,
    mayBe: 'change',
    during: period,
    forecast: period,
  };
  draft.report.unread.push(draft.unreadChange);
}

/** When later periods have replaced every element of an unread change. */
function replacedAt(says: UnreadGroup['forecast'], periods: ForecastPeriod[]): Instant {
  if (says?.settledAt === undefined || says.unknown) return Infinity;
  let named = ELEMENTS.filter((element) => says.stated[element]);
  let latest = -Infinity;
  for (const { change, from, settledAt, stated } of prevailingInOrder(periods)) {
    if (from < says.settledAt) continue;
    if (change === 'FM') return from;
    named = named.filter((element) => !stated[element]);
    latest = Math.max(latest, settledAt ?? from);
    if (named.length === 0) return latest;
  }
  return Infinity;
}

/** Gives each unread group its final times, once the periods have theirs. */
export function resolveUnreadTimes(
  unread: UnreadGroup[],
  periods: ForecastPeriod[],
  within: TimeSpan
): void {
  for (let i = 0; i < unread.length; i++) {
    const group = unread[i]!;
    const { during, forecast } = group;
    if (!during) continue;
    const to = Math.min(during.to, within.to, replacedAt(forecast, periods));
    group.during = { from: Math.max(during.from, within.from), to };
  }
}
