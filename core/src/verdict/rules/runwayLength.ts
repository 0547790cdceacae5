import type { Runway } from '../../airports/types';
import { formatLength } from '../../units';
import { timeText } from '../citing';
import { byGravity } from '../levels';
import { isTooShort } from '../runwayLength';
import { hasNoOpenEnd, landRunways, type RunwayPeriod } from '../runways';
import type { Reason, Rule, Situation } from '../types';

type Finding = Omit<Reason, 'key' | 'topic'>;

function findingIn(period: RunwayPeriod, situation: Situation): Finding | undefined {
  const { briefing, minimums, window, wording } = situation;
  const limit = formatLength(minimums.minRunwayFt!, wording.units);
  const from = period.from > window.from ? period.from : undefined;
  const since = from ? ` from ${timeText(from, situation)}` : '';
  const isMeasured = ({ lengthFt }: Runway) => lengthFt !== undefined;
  // A runway with no number has no ends in the period, and no notice can close it.
  const unnamed = landRunways(briefing.airport)
    .filter(({ ends }) => ends.length === 0)
    .map((runway) => ({ runway, closedBy: [], limitedBy: [] }));
  const all = [...period.ends, ...unnamed];
  const open = all.filter(({ closedBy }) => closedBy.length === 0);
  const usable = open.filter((one) => isMeasured(one.runway) && !isTooShort(one, minimums));

  if (usable.length > 0) {
    const notams = [...new Set(usable.flatMap(({ limitedBy }) => limitedBy))];
    // If every open runway is long enough, the rules for closures have told this already.
    if (usable.length === open.length || usable.some(({ limitedBy }) => limitedBy.length === 0))
      return undefined;
    const text = `A NOTAM limits every runway of ${limit} or more${since}.`;
    return { level: 'CAUTION', text, from, source: 'notam', evidence: { kind: 'notams', notams } };
  }
  if (open.length === 0 && hasNoOpenEnd(period)) return undefined;
  if (open.length === 0 || !open.every(({ runway }) => isMeasured(runway))) {
    const text = `The directory gives no runway length to check against your ${limit} minimum${since}.`;
    return { level: 'INCOMPLETE', text, from };
  }

  const value = Math.max(...open.map(({ runway }) => runway.lengthFt!));
  const longer = all.filter((one) => !isTooShort(one, minimums));
  const notams = [...new Set(longer.flatMap(({ closedBy }) => closedBy))];
  const length = formatLength(value, wording.units);
  return {
    level: from ? 'CAUTION' : 'NO_GO',
    text: `The longest ${notams.length > 0 ? 'open ' : ''}runway is ${length}${since}, below your ${limit} minimum.`,
    from,
    value,
    limit: minimums.minRunwayFt,
    ...(notams.length > 0 && { source: 'notam', evidence: { kind: 'notams', notams } }),
  };
}

/** The open runways against the pilot's shortest, if one is set. */
export const runwayLength: Rule = (situation) =>
  (situation.minimums.minRunwayFt ? situation.runwayPeriods : [])
    .flatMap((period) => findingIn(period, situation) ?? [])
    .sort(byGravity)
    .slice(0, 1)
    .map((finding) => ({ ...finding, key: 'runwayLength', topic: 'minimums' }));
