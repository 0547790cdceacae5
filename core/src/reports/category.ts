import type { CategoryReading, Conditions, KnownCategory, Visibility } from './types';

const WORST_FIRST: KnownCategory[] = ['LIFR', 'IFR', 'MVFR', 'VFR'];
const [LIFR, IFR, MVFR, VFR] = [0, 1, 2, 3];

const ceilingRank = (feet = Infinity) =>
  feet < 500 ? LIFR : feet < 1000 ? IFR : feet <= 3000 ? MVFR : VFR;

const milesRank = (miles = Infinity) =>
  miles < 1 ? LIFR : miles < 3 ? IFR : miles <= 5 ? MVFR : VFR;

/** "Less than 1 mile" is below the limit that it names, and "more than 5" above it. */
function visibilityRank(visibility: Visibility | undefined): number {
  if (!visibility) return VFR;
  const { sm, bound } = visibility;
  return milesRank(bound === 'less' ? sm - 1e-6 : bound === 'more' ? sm + 1e-6 : sm);
}

/** The worst category possible, given the values that are missing or unread. */
function worstCaseRank({ sky, visibility }: Conditions): number {
  if (!sky || !visibility) return LIFR;
  const ceiling = sky.ceiling === 'unknown' ? ceilingRank(sky.mayBeFt ?? 0) : VFR;
  return Math.min(ceiling, milesRank(visibility.mayBeSm));
}

/** The worst category of several sets of conditions, and optionally of an unknown one. */
export function worstCategory(
  states: readonly Conditions[],
  includesUnknown = false
): CategoryReading {
  let rank = VFR;
  let atWorst = states.length === 0 || includesUnknown ? LIFR : VFR;
  for (const state of states) {
    rank = Math.min(rank, ceilingRank(state.sky?.ceilingFt), visibilityRank(state.visibility));
    atWorst = Math.min(atWorst, worstCaseRank(state));
  }
  if (atWorst >= rank) return { category: WORST_FIRST[rank]! };
  return rank === VFR
    ? { category: 'UNKNOWN' }
    : { category: 'UNKNOWN', noBetterThan: WORST_FIRST[rank] };
}

/** The lower of ceiling and visibility decides. Only LIFR can be decided by one of them alone. */
export const flightCategory = (conditions: Conditions): CategoryReading =>
  worstCategory([conditions]);
