import type { PersonalMinimums } from './minimums';
import { isOpen, type EndState, type Phase } from './runways';

export const isTooShort = (
  { runway }: Pick<EndState, 'runway'>,
  { minRunwayFt = 0 }: PersonalMinimums
): boolean => runway.lengthFt !== undefined && Math.round(minRunwayFt) > runway.lengthFt;

/** Without the runways that are too short, unless no other is open. */
export function longEnoughIn(phase: Phase, minimums: PersonalMinimums): Phase {
  if (!minimums.minRunwayFt) return phase;
  const ends = phase.ends.filter((end) => !isTooShort(end, minimums));
  return ends.some(isOpen) ? { ...phase, ends } : phase;
}
