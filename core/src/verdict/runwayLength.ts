import type { PersonalMinimums } from './minimums';
import { isOpen, type EndState, type RunwayPeriod } from './runways';

export const isTooShort = (
  { runway }: Pick<EndState, 'runway'>,
  { minRunwayFt = 0 }: PersonalMinimums
): boolean => runway.lengthFt !== undefined && Math.round(minRunwayFt) > runway.lengthFt;

/** Without the runways that are too short, unless no other is open. */
export function longEnoughIn(period: RunwayPeriod, minimums: PersonalMinimums): RunwayPeriod {
  if (!minimums.minRunwayFt) return period;
  const ends = period.ends.filter((end) => !isTooShort(end, minimums));
  return ends.some(isOpen) ? { ...period, ends } : period;
}
