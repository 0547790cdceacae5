import { HOUR } from '../../time';
import { formatHeight, formatVisibility } from '../../units';
import { citing, timeText } from '../citing';
import { nearestTaf } from '../substitutes';
import { weatherDuring, type TimelineEntry } from '../timeline';
import type { Rule } from '../types';

/** 14 CFR 91.169(b), for airplanes: at least these, from an hour before arrival to an hour after. */
const CEILING_FT = 2000;
const VISIBILITY_SM = 3;

const hasLowCeiling = ({ conditions }: TimelineEntry) =>
  (conditions.sky?.ceilingFt ?? Infinity) < CEILING_FT;
const hasLowVisibility = ({ conditions }: TimelineEntry) =>
  (conditions.visibility?.sm ?? Infinity) < VISIBILITY_SM;

/** When the forecast calls for an alternate, for a set that is for instrument flight. */
export const alternateNeeded: Rule = (situation) => {
  const { briefing, minimums, window, units, now } = situation;
  if (!minimums.instrument) return [];
  // Model guidance does not count for this rule.
  const neighbour = nearestTaf(briefing);

  const around = { from: window.from - HOUR, to: window.to + HOUR };
  const [sample] = weatherDuring(neighbour ?? briefing, around, now)
    .filter((one) => one.report.kind === 'taf' && (hasLowCeiling(one) || hasLowVisibility(one)))
    .sort((a, b) => a.from - b.from);
  if (!sample) return [];

  const [what, group] = hasLowCeiling(sample)
    ? [`a ceiling below ${formatHeight(CEILING_FT, units)}`, sample.conditions.sky]
    : [`visibility below ${formatVisibility(VISIBILITY_SM, units)}`, sample.conditions.visibility];
  const from = sample.from - HOUR > window.from ? sample.from - HOUR : undefined;
  const arrival = `${from ? 'from' : 'at'} ${timeText(from ?? window.from, situation)}`;
  const place = neighbour ? ` at ${neighbour.stationIcao}` : '';
  const text = `An IFR arrival ${arrival} needs an alternate under the FAA's rule: ${what} is forecast${place} within an hour of it.`;
  const cited = citing({ ...sample, neighbour }, situation, group?.span);
  return [{ key: 'alternate', level: 'NOTE', topic: 'minimums', text, from, ...cited }];
};
