import { colourStatesOf, colourText, type ColourState } from '../../reports';
import { METRES_PER_STATUTE_MILE } from '../../units';
import { minimumsAt } from '../minimums';
import { citing } from '../citing';
import { observationApplies } from '../samples';
import { hasContent } from '../timeline';
import type { Reason, Situation } from '../types';

/** A military field that is unusable, or whose forecast colour allows weather below the minimums. */
export function colourStateReasons(situation: Situation): Reason[] {
  const { briefing, minimums, night, units } = situation;
  const report = briefing.metar;
  if (!report || !hasContent(report) || !observationApplies(situation)) return [];
  const states = colourStatesOf(report);
  const about = ({ span }: ColourState) =>
    ({ level: 'CAUTION', ...citing({ report }, situation, span) }) as const;
  const reasons: Reason[] = [];

  const black = states.find((state) => state.black);
  if (black) {
    const text = `Color state BLACK${black.forecast ? ' is forecast' : ''}: the airfield is unusable for a reason other than cloud or visibility.`;
    reasons.push({ ...about(black), key: 'colour:black', topic: 'closure', text });
  }

  // The present colour only sums up values that are judged themselves.
  const { minCeilingFt, minVisibilitySm } = minimumsAt(minimums, night.length > 0);
  const present = states.find(({ forecast }) => !forecast);
  const [worst] = states
    .filter(({ forecast, hasValues }) => forecast && !hasValues)
    .filter(({ baseFt }) => baseFt < (present?.baseFt ?? Infinity))
    .filter(
      ({ baseFt, metres }) =>
        baseFt < minCeilingFt || metres / METRES_PER_STATUTE_MILE < minVisibilitySm
    )
    .sort((a, b) => a.baseFt - b.baseFt);
  if (worst) {
    const text = `The forecast color state may be below your minimums: ${colourText(worst.code, units)}.`;
    reasons.push({ ...about(worst), key: 'colour:trend', topic: 'hazard', text });
  }
  return reasons;
}
