import { excessRank, harmRank, hazardRank, isHazardous, labelOf } from './harm';
import type { Level, Reason, Verdict } from './types';

const LEVELS: Level[] = ['NO_GO', 'INCOMPLETE', 'CAUTION', 'NOTE'];

export const byLevel = (a: { level: Level }, b: { level: Level }): number =>
  LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level);

/** The one order of reasons: by level, what is still ahead, by harm, then the soonest. */
export const byGravity = (a: Partial<Reason> & { level: Level }, b: typeof a): number =>
  byLevel(a, b) ||
  Number(!!a.passed) - Number(!!b.passed) ||
  harmRank(a) - harmRank(b) ||
  (a.from ?? 0) - (b.from ?? 0) ||
  hazardRank(a) - hazardRank(b) ||
  excessRank(a) - excessRank(b);

/** The verdict that some reasons add up to. */
export function weighReasons(
  found: Reason[],
  goSummary: string
): Omit<Verdict, 'warnings' | 'coverage'> {
  const reasons = [...found].sort(byGravity);
  const level = reasons[0]?.level ?? 'NOTE';
  const deciding = level === 'NOTE' ? undefined : reasons[0];
  const byHarm = reasons.filter(isHazardous).sort((a, b) => harmRank(a) - harmRank(b));
  const hazards = new Set(byHarm.map(labelOf));
  if (deciding && isHazardous(deciding)) hazards.delete(labelOf(deciding));
  return {
    goNoGo: level === 'NOTE' ? 'GO' : level,
    incomplete: reasons.some((reason) => reason.level === 'INCOMPLETE'),
    summary: deciding?.text ?? goSummary,
    deciding,
    hazards: [...hazards],
    otherReasons: reasons.filter((reason) => reason !== deciding && reason.topic !== 'source'),
    reasons,
  };
}

export const firstOfEach = <Item>(items: Item[], keyOf: (item: Item) => unknown): Item[] =>
  items.filter((item, index) => items.findIndex((other) => keyOf(other) === keyOf(item)) === index);
