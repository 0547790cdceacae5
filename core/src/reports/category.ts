import type { CategoryReading, Conditions, KnownCategory, Sky, Visibility } from './types';

const WORST_FIRST: KnownCategory[] = ['LIFR', 'IFR', 'MVFR', 'VFR'];
const [LIFR, IFR, MVFR, VFR] = [0, 1, 2, 3];

function ceilingRank(sky: Sky | undefined): number {
  const feet = sky?.ceilingFt ?? Infinity;
  return feet < 500 ? LIFR : feet < 1000 ? IFR : feet <= 3000 ? MVFR : VFR;
}

/** "Less than 1 mile" is below the limit that it names, and "more than 5" above it. */
function visibilityRank(visibility: Visibility | undefined): number {
  if (!visibility) return VFR;
  const { sm, bound } = visibility;
  const miles = bound === 'less' ? sm - 1e-6 : bound === 'more' ? sm + 1e-6 : sm;
  return miles < 1 ? LIFR : miles < 3 ? IFR : miles <= 5 ? MVFR : VFR;
}

/** The worst of several states of the weather. With `inDoubt`, there may be one more, unknown. */
export function worstCategory(states: readonly Conditions[], inDoubt = false): CategoryReading {
  let rank = VFR;
  let known = states.length > 0 && !inDoubt;
  for (const { sky, visibility } of states) {
    rank = Math.min(rank, ceilingRank(sky), visibilityRank(visibility));
    known &&= visibility !== undefined && sky !== undefined && sky.ceiling !== 'unknown';
  }
  if (known || rank === LIFR) return { category: WORST_FIRST[rank]! };
  return rank === VFR
    ? { category: 'UNKNOWN' }
    : { category: 'UNKNOWN', noBetterThan: WORST_FIRST[rank] };
}

/** The lower of ceiling and visibility decides. Only LIFR can be decided by one of them alone. */
export const flightCategory = (conditions: Conditions): CategoryReading =>
  worstCategory([conditions]);
