import type { Instant, TimeSpan } from '../../time';
import type { Conditions, ForecastPeriod, Span, UnreadGroup } from '../types';
import { openPeriod, prevailingInOrder } from './periods';
import type { Draft } from './reader';

export const ALL_TIME: TimeSpan = { from: -Infinity, to: Infinity };

const ELEMENTS: (keyof Conditions)[] = ['wind', 'visibility', 'weather', 'sky', 'windShear'];

/**
 * Lists a change group whose kind or time is unreadable, and which may apply within `reach`. The
 * weather after it joins it as unread, since giving that to the period before would invent a
 * forecast. `settledAt` is a time by which it has surely begun.
 */
export function loseChange(
  draft: Draft,
  heading: Span,
  reach = ALL_TIME,
  settledAt?: Instant
): void {
  const open = draft.period;
  if (open && draft.lostChange && !ELEMENTS.some((element) => open.stated[element])) {
    // More of the same unreadable heading.
    open.from = Math.min(open.from, reach.from);
    open.to = Math.max(open.to, reach.to);
    open.settledAt = undefined;
    return;
  }
  const period = openPeriod(draft, 'TEMPO', reach.from, reach.to, heading);
  period.settledAt = settledAt;
  draft.lostChange = {
    text: '',
    span: period.span,
    inRemarks: false,
    mayBe: 'change',
    during: period,
    says: period,
  };
  draft.report.unread.push(draft.lostChange);
}

/** When later periods have replaced every element that a lost change names. */
function replacedAt(says: UnreadGroup['says'], periods: ForecastPeriod[]): Instant {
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
export function settleUnread(
  unread: UnreadGroup[],
  periods: ForecastPeriod[],
  within: TimeSpan
): void {
  for (const group of unread) {
    const { during, says } = group;
    if (!during) continue;
    const to = Math.min(during.to, within.to, replacedAt(says, periods));
    group.during = { from: Math.max(during.from, within.from), to };
  }
}
