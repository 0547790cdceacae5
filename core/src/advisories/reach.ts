import { HOUR, MINUTE } from '../time';
import { isConvective } from './hazards';
import type { Advisory, AnyAdvisory, Pirep } from './types';

// The backend sends what lies within these, and the rules judge within them.

/** Lightning, hail and gust fronts reach this far beyond a storm area's edge. */
export const NEAR_STORM_NM = 10;
/** Storms outlast their advisory, which is renewed each hour. */
const STORM_LINGERS = HOUR;
export const PIREP_RADIUS_NM = 25;
export const MAX_PIREP_AGE = 90 * MINUTE;
/** The freezing level is drawn as lines, 4,000 ft apart. */
export const FREEZING_LINE_NM = 100;

/** When an advisory ends, or a pilot report becomes too old to count. */
export const endOf = (report: AnyAdvisory | Pirep): number =>
  report.kind === 'pirep'
    ? (report.observedAt ?? Infinity) + MAX_PIREP_AGE
    : Math.max(report.valid.to, report.holdsUntil ?? -Infinity);

/** Until when an advisory bears on a flight. */
export const bearsUntil = ({ hazard, valid }: Advisory) =>
  valid.to + (isConvective(hazard) ? STORM_LINGERS : 0);

/** How far a storm area has moved by a time, at its stated speed. */
export function driftNm(advisory: Advisory, by: number): number {
  const { hazard, movement, valid } = advisory;
  const hours = Math.max(0, Math.min(by, bearsUntil(advisory)) - valid.from) / HOUR;
  return isConvective(hazard) ? (movement?.speedKt ?? 0) * hours : 0;
}
