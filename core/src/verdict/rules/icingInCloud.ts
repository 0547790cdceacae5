import { ceilingText, type Sky } from '../../reports';
import { spansOverlap } from '../../time';
import { formatTemperature } from '../../units';
import { AIRPORT_BAND_FT } from '../advisories';
import { citing, timingOf } from '../citing';
import { aboutHazard } from '../hazards';
import { needsForecast, type Sample } from '../samples';
import { currentMetar } from '../timeline';
import type { Reason, Rule, Situation } from '../types';

const COOLING_C_PER_FT = 2 / 1000;
/** Cloud is mostly supercooled water between these. An airframe runs a little colder than the air. */
const ICING_C = { warmest: 2, coldest: -20 };

/**
 * Whether air that cools as usual with height is in the icing range at a ceiling. A band is tried
 * at its bottom, and at its top or the flight's, whichever is lower.
 */
export const icesAt = ({ ceilingFt, band }: Sky, flightTopFt: number, surfaceC: number): boolean =>
  [ceilingFt!, Math.min(band?.top ?? ceilingFt!, flightTopFt)].some((heightFt) => {
    const aloftC = surfaceC - heightFt * COOLING_C_PER_FT;
    return aloftC <= ICING_C.warmest && aloftC >= ICING_C.coldest;
  });

/** At that station: its current METAR's for the next hours, or else its guidance's for that time. */
function temperatureAt(sample: Sample, situation: Situation): number | undefined {
  const { briefing, samples, now } = situation;
  const metar = needsForecast(situation)
    ? undefined
    : currentMetar(sample.neighbour ?? briefing, now);
  const modeled = samples
    .filter((one) => one.neighbour === sample.neighbour && spansOverlap(one, sample))
    .flatMap(({ conditions }) => conditions.temperatureC ?? []);
  return metar?.temperatureC?.value ?? (modeled.length > 0 ? Math.min(...modeled) : undefined);
}

/** An instrument flight goes into the cloud that a visual one stays under. */
export const icingInCloud: Rule = (situation) => {
  const { samples, minimums, units, window } = situation;
  if (!minimums.instrument) return [];
  return samples.flatMap((sample): Reason | [] => {
    const { sky } = sample.conditions;
    if (sky?.ceilingFt === undefined || sky.ceilingFt > AIRPORT_BAND_FT) return [];
    const surfaceC = temperatureAt(sample, situation);
    const ceiling = `ceiling of ${ceilingText({ ...sky, ceiling: 'known' }, units)} ${timingOf(sample, situation)}`;
    const about = {
      ...aboutHazard('icing'),
      ...citing(sample, situation, sky.span),
      from: sample.from > window.from ? sample.from : undefined,
    };
    if (surfaceC === undefined) {
      const text = `No temperature is known to check the ${ceiling} for ice.`;
      return { ...about, level: 'NOTE', text };
    }
    if (!icesAt(sky, AIRPORT_BAND_FT, surfaceC)) return [];
    const text = `Ice is likely in the ${ceiling}, with ${formatTemperature(surfaceC, units)} on the ground.`;
    return { ...about, level: minimums.knownIce ? 'NOTE' : 'CAUTION', text, value: surfaceC };
  });
};
