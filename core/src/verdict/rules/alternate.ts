import { formatZulu, HOUR } from '../../time';
import { formatHeight, formatVisibility } from '../../units';
import { citing, forecastSamples, type Sample } from '../samples';
import type { Rule } from '../types';

/** 14 CFR 91.169(b), for airplanes: at least these, from an hour before arrival to an hour after. */
const CEILING_FT = 2000;
const VISIBILITY_SM = 3;

/** When the forecast calls for an alternate, for a set that is for instrument flight. */
export const alternateNeeded: Rule = (situation) => {
  const { briefing, minimums, window, units, now } = situation;
  const { nearestTaf } = briefing;
  const taf = briefing.taf ?? nearestTaf?.report;
  if (!minimums.instrument || !taf) return [];

  function shortOf({ conditions: { sky, visibility } }: Sample) {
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
  const [sample] = forecastSamples(taf, around, nearestTaf)
    .filter(shortOf)
    .sort((a, b) => a.from - b.from);
  if (!sample) return [];

  const { what, span } = shortOf(sample)!;
  const from = sample.from - HOUR > window.from ? sample.from - HOUR : undefined;
  const arrival = from ? `from ${formatZulu(from, now)}` : `at ${formatZulu(window.from, now)}`;
  const place = nearestTaf ? ` at ${nearestTaf.stationIcao}` : '';
  return [
    {
      key: 'alternate',
      level: 'NOTE',
      topic: 'minimums',
      text: `An IFR arrival ${arrival} needs an alternate under the FAA's rule: ${what} is forecast${place} within an hour of it.`,
      from,
      ...citing(sample, situation, span),
    },
  ];
};
