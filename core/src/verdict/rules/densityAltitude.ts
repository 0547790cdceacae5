import { densityAltitudeFt } from '../../reports';
import { formatHeight } from '../../units';
import { citing, reportName } from '../citing';
import { currentObservations, isLater } from '../samples';
import type { Level, Rule } from '../types';

/** With no limit set. An engine with no turbocharger has lost a quarter of its power here. */
const HIGH_FT = 8000;
const TOPIC = 'densityAltitude';

export const densityAltitude: Rule = (situation) => {
  const { briefing, minimums, units } = situation;
  const { report: metar, neighbour } = currentObservations(situation)[0] ?? {};
  const limit = minimums.maxDensityAltitudeFt;
  const about = { key: TOPIC, topic: TOPIC, source: 'metar', limit } as const;
  if (!metar) {
    const text = 'Density altitude is checked only from a current METAR, so not for this time.';
    return limit !== undefined && isLater(situation) ? [{ ...about, level: 'NOTE', text }] : [];
  }
  const value = densityAltitudeFt(metar, briefing.airport.elevationFt);
  const cited = citing({ report: metar, neighbour }, situation, metar.temperatureC?.span);
  const reason = (level: Level, text: string) => [{ ...about, ...cited, level, text, value }];

  if (value === undefined) {
    const text = `The ${reportName({ report: metar, neighbour })} lacks a temperature or pressure, so density altitude is unknown.`;
    return limit === undefined ? [] : reason('INCOMPLETE', text);
  }
  if (value <= (limit ?? HIGH_FT)) return [];
  const by = neighbour ? ` by the air at ${neighbour.stationIcao}` : '';
  // Rounded up, so that a breach never looks equal to its limit.
  const subject = `Density altitude ${formatHeight(Math.ceil(value / 100) * 100, units)}${by}`;
  return limit === undefined
    ? reason('CAUTION', `${subject}: expect a long takeoff and a weak climb.`)
    : reason('NO_GO', `${subject}, over your ${formatHeight(limit, units)} limit.`);
};
