import type { GoNoGo, Level, Reason } from './types';

const LEVELS: Level[] = ['NO_GO', 'INCOMPLETE', 'CAUTION', 'NOTE'];

export const byLevel = (a: { level: Level }, b: { level: Level }): number =>
  LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level);

/** The verdict that some reasons add up to, with the deciding one first: the gravest, then the soonest. */
export function weighReasons(found: Reason[]): {
  goNoGo: GoNoGo;
  incomplete: boolean;
  reasons: Reason[];
} {
  const reasons = [...found].sort((a, b) => byLevel(a, b) || (a.from ?? 0) - (b.from ?? 0));
  const level = reasons[0]?.level ?? 'NOTE';
  return {
    goNoGo: level === 'NOTE' ? 'GO' : level,
    incomplete: reasons.some((reason) => reason.level === 'INCOMPLETE'),
    reasons,
  };
}
