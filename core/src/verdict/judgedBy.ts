import { formatDistance } from '../units';
import { REPORT_NAMES } from './citing';
import type { Situation } from './types';

const MORE = ['', 'one', 'two', 'three', 'four', 'five'];

/**
 * Whose weather decides, unless that is the field's own METAR and TAF: "model guidance", or
 * "KICT (2.1 nm) and two more".
 */
export function judgedBy({ samples, briefing }: Situation): string | undefined {
  const deciding = samples.filter(({ conclusive }) => conclusive);
  const byGuidance = deciding.some(({ report }) => report.kind === 'guidance');
  const [nearest, ...others] = briefing.neighbours.filter((one) =>
    deciding.some(({ neighbour }) => neighbour === one)
  );
  if (!nearest) return byGuidance ? REPORT_NAMES.guidance : undefined;
  const more = others.length > 0 ? ` and ${MORE[others.length]} more` : '';
  const stations = `${nearest.stationIcao} (${formatDistance(nearest.distanceNm)})${more}`;
  return byGuidance ? `${stations}, with ${REPORT_NAMES.guidance}` : stations;
}
