import type { Instant } from '../../time';
import type { ChangeType, Conditions, ForecastPeriod, GroupKind, Span } from '../types';
import type { Draft } from './reader';

/** In a complete period (BASE, FM or an observation), no weather group means no weather. */
export const blankConditions = (complete: boolean): Conditions => ({
  wind: undefined,
  visibility: undefined,
  sky: undefined,
  weather: complete ? [] : undefined,
  windShear: undefined,
});

export const isPrevailing = ({ change }: ForecastPeriod): boolean =>
  change === 'BASE' || change === 'FM' || change === 'BECMG';

/** Ends the open period just before `next`, the position of whatever follows it. */
export function closePeriod(draft: Draft, next: number): void {
  const { period, unreadChange, report } = draft;
  if (period && period.span.end < next) period.span.end = next - 1;
  if (unreadChange)
    unreadChange.text = report.raw.slice(unreadChange.span.start, unreadChange.span.end);
  draft.period = undefined;
  draft.unreadChange = undefined;
}

/** The groups that follow belong to the returned period. */
export function openPeriod(
  draft: Draft,
  change: ChangeType,
  from: Instant,
  to: Instant,
  heading: Span
): ForecastPeriod {
  closePeriod(draft, heading.start);
  const period: ForecastPeriod = {
    change,
    from,
    to,
    probability: undefined,
    settledAt: undefined,
    stated: blankConditions(change === 'BASE' || change === 'FM'),
    notes: [],
    span: { start: heading.start, end: heading.end },
  };
  draft.period = period;
  draft.conditions = period.stated;
  draft.notes = period.notes;
  draft.inRemarks = false;
  draft.readers = draft.sections.period;
  return period;
}

export function markUnknown(draft: Draft, element: GroupKind): void {
  if (draft.period) (draft.period.unknown ??= []).push(element);
}

export function openRemarks(draft: Draft, span: Span): void {
  closePeriod(draft, span.start);
  draft.inRemarks = true;
  draft.notes = draft.report.remarks;
  draft.readers = draft.sections.remarks;
}

/** Ends each prevailing period when the next has taken over, or a later FM replaces both. */
export function setPrevailingEnds(periods: ForecastPeriod[]): void {
  const prevailing = prevailingInOrder(periods);
  let replacedAt = Infinity;
  for (let i = prevailing.length - 1; i > 0; i--) {
    const next = prevailing[i]!;
    const period = prevailing[i - 1]!;
    if (next.change === 'FM') replacedAt = next.from;
    period.to = Math.min(period.to, next.settledAt ?? next.from, replacedAt);
  }
}

/** A BECMG changes the FM that starts with it, whichever is written first. */
const timeOrder = (a: ForecastPeriod, b: ForecastPeriod) =>
  a.from - b.from ||
  Number(a.change === 'BECMG') - Number(b.change === 'BECMG') ||
  a.span.start - b.span.start;

export function prevailingInOrder(periods: ForecastPeriod[]): ForecastPeriod[] {
  const prevailing: ForecastPeriod[] = [];
  let asWritten = true;
  for (let i = 0, last; i < periods.length; i++) {
    const period = periods[i]!;
    if (!isPrevailing(period)) continue;
    if (last && last.from >= period.from) asWritten = false;
    prevailing[prevailing.length] = last = period;
  }
  return asWritten ? prevailing : prevailing.sort(timeOrder);
}
