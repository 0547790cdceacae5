import { LIMITS, standingOf, type Amount } from '../limits';
import { citing } from '../citing';
import { currentObservations } from '../samples';
import type { Reason, Situation } from '../types';

/** A lower figure that the METAR gives beside its main one, where only that one is a breach. */
export function lowestValues(situation: Situation): Reason[] {
  const { minimums, wording } = situation;
  const { report: metar, neighbour } = currentObservations(situation)[0] ?? {};
  if (!metar || neighbour) return [];
  const { conditions, minimumVisibility, remarkVisibility, remarkCeilingFt } = metar;
  const visibility = minimumVisibility ?? remarkVisibility;
  const pairs = [
    { name: 'ceiling', low: remarkCeilingFt, main: conditions.sky?.ceilingFt },
    {
      name: 'visibility',
      low: visibility && { value: visibility.sm, span: visibility.span },
      main: conditions.visibility?.bound === 'more' ? undefined : conditions.visibility?.sm,
    },
  ] as const;
  const breaches = (amount: Amount) => standingOf(amount, minimums) === 'breach';

  return pairs.flatMap(({ name, low, main = Infinity }): Reason | [] => {
    if (!low || !breaches({ name, value: low.value }) || breaches({ name, value: main })) return [];
    const { label, format } = LIMITS[name];
    return {
      key: `lowest:${name}`,
      level: 'NOTE',
      topic: name,
      text: `${label} is as low as ${format(low.value, wording.units)} in places or at times.`,
      ...citing({ report: metar }, situation, low.span),
    };
  });
}
