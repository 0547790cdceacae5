import { LIMITS, standingOf } from '../limits';
import { citing } from '../citing';
import { currentObservations } from '../samples';
import type { Reason, Situation } from '../types';
import { isObservedBreach } from './warningSigns';

/** A lower figure that the METAR gives beside its main one, where only that one is a breach. */
export function lowestValues(situation: Situation): Reason[] {
  const { minimums, wording } = situation;
  const { report: metar, neighbour } = currentObservations(situation)[0] ?? {};
  if (!metar || neighbour) return [];
  const { minimumVisibility, remarkVisibility, remarkCeilingFt } = metar;
  const visibility = minimumVisibility ?? remarkVisibility;
  const lows = [
    remarkCeilingFt && { name: 'ceiling' as const, ...remarkCeilingFt },
    visibility && { name: 'visibility' as const, value: visibility.sm, span: visibility.span },
  ];
  return lows.flatMap((low): Reason | [] => {
    if (!low || standingOf(low, minimums) !== 'breach') return [];
    if (isObservedBreach(situation, low.name)) return [];
    const { name, value, span } = low;
    const { label, format } = LIMITS[name];
    const text = `${label} is as low as ${format(value, wording.units)} in places or at times.`;
    const cited = citing({ report: metar }, situation, span);
    return { key: `lowest:${name}`, level: 'NOTE', topic: name, text, ...cited };
  });
}
