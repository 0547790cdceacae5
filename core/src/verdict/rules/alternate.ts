import { HOUR } from '../../time';
import { formatHeight, formatVisibility } from '../../units';
import { citing, timeText } from '../citing';
import { nearestTaf } from '../substitutes';
import { weatherDuring, type TimelineEntry } from '../timeline';
import type { Rule } from '../types';

/** 14 CFR 91.169(b), for airplanes: at least these, from an hour before arrival to an hour after. */
const CEILING_FT = 2000;
const VISIBILITY_SM = 3;

/** When the forecast calls for an alternate, for a set that is for instrument flight. */
export const alternateNeeded: Rule = (situation) => {
  const { briefing, minimums, window, units, now } = situation;
  if (!minimums.instrument) return [];
  // Model guidance does not count for this rule.
  const neighbour = nearestTaf(briefing);

  function shortOf({ conditions: { sky, visibility } }: TimelineEntry) {
    if (sky?.ceilingFt !== undefined && sky.ceilingFt < CEILING_FT)
      return { what: `a ceiling below ${formatHeight(CEILING_FT, units)}`, span: sky.span };
    if (visibility && visibility.sm < VISIBILITY_SM)
      return {
        what: `visibility below ${formatVisibility(VISIBILITY_SM, units)}`,
        span: visibility.span,
      };
    return undefined;
  }
  const around = { from: window.from - HOUR, to: window.to + HOUR };
  const [sample] = weatherDuring(neighbour ?? briefing, around, now)
    .filter((entry) => entry.report.kind === 'taf' && shortOf(entry))
    .sort((a, b) => a.from - b.from);
  if (!sample) return [];

  const { what, span } = shortOf(sample)!;
  const from = sample.from - HOUR > window.from ? sample.from - HOUR : undefined;
  const arrival = from
    ? `from ${timeText(from, situation)}`
    : `at ${timeText(window.from, situation)}`;
  const place = neighbour ? ` at ${neighbour.stationIcao}` : '';
  return [
    {
      key: 'alternate',
      level: 'NOTE',
      topic: 'minimums',
      text: `An IFR arrival ${arrival} needs an alternate under the FAA's rule: ${what} is forecast${place} within an hour of it.`,
      from,
      ...citing({ ...sample, neighbour }, situation, span),
    },
  ];
};
