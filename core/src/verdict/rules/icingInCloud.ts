import { formatHeight, formatTemperature } from '../../units';
import { AIRPORT_BAND_FT } from '../advisories';
import { citing, timingOf } from '../citing';
import { aboutHazard } from '../hazards';
import { isStale, MAX_OBSERVATION_AGE } from '../timeline';
import type { Reason, Rule } from '../types';

const COOLING_C_PER_FT = 2 / 1000;
/** Cloud is mostly supercooled water between these. An airframe runs a little colder than the air. */
const ICING_C = { warmest: 2, coldest: -20 };

/** Whether air that cools as usual with height is in the icing range at a ceiling. */
export function icesAt(ceilingFt: number, surfaceC: number): boolean {
  const aloftC = surfaceC - ceilingFt * COOLING_C_PER_FT;
  return aloftC <= ICING_C.warmest && aloftC >= ICING_C.coldest;
}

/** An instrument flight goes into the cloud that a visual one stays under. */
export const icingInCloud: Rule = (situation) => {
  const { briefing, samples, minimums, units, window, now } = situation;
  if (!minimums.instrument) return [];
  return samples.flatMap((sample): Reason | [] => {
    const { sky } = sample.conditions;
    if (sky?.ceilingFt === undefined || sky.ceilingFt > AIRPORT_BAND_FT) return [];
    const { metar } = sample.neighbour ?? briefing;
    const isCurrent = metar && !isStale(metar, now) && window.from - now <= MAX_OBSERVATION_AGE;
    const surfaceC = isCurrent ? metar.temperatureC?.value : undefined;
    const ceiling = `${formatHeight(sky.ceilingFt, units)} ceiling ${timingOf(sample, situation)}`;
    const about = {
      ...aboutHazard('icing'),
      ...citing(sample, situation, sky.span),
      from: sample.from > window.from ? sample.from : undefined,
    };
    if (surfaceC === undefined) {
      const text = `No temperature is known to check the ${ceiling} for ice.`;
      return { ...about, level: 'NOTE', text };
    }
    if (!icesAt(sky.ceilingFt, surfaceC)) return [];
    const text = `Ice is likely in the ${ceiling}, with ${formatTemperature(surfaceC, units)} on the ground.`;
    return { ...about, level: minimums.knownIce ? 'NOTE' : 'CAUTION', text, value: surfaceC };
  });
};
