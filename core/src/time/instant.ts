/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** From `from` up to, but not including, `to`. An open end is an infinity. */
export interface TimeSpan {
  from: Instant;
  to: Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (at: Instant): string => new Date(at).toISOString();
export const fromIso = (iso: string): Instant => Date.parse(iso);

export const spanContains = (span: TimeSpan, at: Instant): boolean =>
  span.from <= at && at < span.to;

export const spansOverlap = (a: TimeSpan, b: TimeSpan): boolean => a.from < b.to && b.from < a.to;
