import {
  directionText,
  hasHeights,
  MAX_PIREP_AGE,
  PIREP_RADIUS_NM,
  pirepSubject,
  reaches,
  type Encountered,
  type Heights,
  type Pirep,
} from '../../advisories';
import { bearingDeg, distanceNm, distanceToLegNm } from '../../geo';
import { formatAge } from '../../time';
import { formatDistance, formatHeight } from '../../units';
import type { Hazard } from '../hazards';
import { startOf, type Encounter, type Passing, type Way } from './way';

/** A report from one height speaks for this far above and below it. */
const LAYER_FT = 1000;
/** A report from further above the flight than this says nothing about it. */
const FAR_ABOVE_FT = 5000;

/** The heights of something that a pilot met. One with no height may be at any. */
const placed = ({ altitudeFt }: Pirep, heights: Heights = {}): Heights =>
  hasHeights(heights) ? heights : { baseFt: altitudeFt, topFt: altitudeFt };

/** What a report warns of at the flight's heights, if anything. */
function warningOf(pirep: Pirep, passing: Passing, { minimums }: Way): Hazard | undefined {
  const { altitudeFt, icing, turbulence, shearHeights } = pirep;
  const { lowestFt, highestFt, groundFt } = passing;
  const isHere = (heights?: Heights) =>
    reaches(placed(pirep, heights), lowestFt - LAYER_FT, highestFt + LAYER_FT, groundFt);
  const isBad = (layer: Encountered) =>
    (layer.intensity === 'moderate' || layer.intensity === 'severe') && isHere(layer);
  // A flight on instruments stays in the cloud, where any ice builds up.
  const anyIceCounts = minimums.instrument === true && !minimums.knownIce;
  const isIce = (layer: Encountered) => layer.intensity !== 'none' && isHere(layer);
  const isUrgent = pirep.urgent && [{}, ...icing, ...turbulence].some(isHere);
  if (isUrgent && pirep.thunderstorm) return 'thunderstorm';
  // Freezing rain falls through the air below the report too.
  if (pirep.freezingRain && isHere({ topFt: altitudeFt }) && !isFarAbove(pirep, passing))
    return 'icing';
  if (icing.some(anyIceCounts ? isIce : isBad)) return 'icing';
  if (pirep.windShear && (isHere(shearHeights) || (altitudeFt !== undefined && isHere())))
    return 'windShear';
  if (turbulence.some(isBad)) return 'turbulence';
  if (pirep.mountainWave && isHere()) return 'mountainWave';
  return isUrgent ? 'urgent' : undefined;
}

function isFarAbove(pirep: Pirep, { highestFt }: Passing): boolean {
  const { icing, turbulence, cloud, freezingLevelFt } = pirep;
  const met = [{}, ...icing, ...turbulence].map((layer) => placed(pirep, layer).baseFt ?? 0);
  const seen = [cloud.baseFt, cloud.topFt, freezingLevelFt].map((ft) => ft ?? Infinity);
  // A storm that is seen from above reaches the ground.
  return !pirep.thunderstorm && Math.min(...met, ...seen) > highestFt + FAR_ABOVE_FT;
}

/** Ice and tops each get a note, however many later reports there are of other things. */
function noteSubject({ icing, cloud }: Pirep): Encounter['subject'] {
  if (icing.some(({ intensity }) => intensity !== 'none')) return 'icing';
  return cloud.topFt === undefined ? 'pirep' : 'tops';
}

export function pirepEncounter(pirep: Pirep, way: Way): Encounter | undefined {
  const { position, observedAt = 0, altitudeFt, urgent } = pirep;
  const { now, wording, isRoute } = way;
  if (!position || now - observedAt > MAX_PIREP_AGE) return undefined;
  const near = way.steps
    .map((step) => ({ step, offNm: distanceToLegNm(position, step) }))
    .filter(({ offNm }) => offNm <= PIREP_RADIUS_NM)
    .sort((a, b) => a.offNm - b.offNm)
    .flatMap(({ step }) => way.over(step) ?? []);
  const [abeam] = near;
  if (!abeam) return undefined;
  // Like an observation, it says little about a much later flight.
  const timely = near.filter(({ from }) => from - now <= MAX_PIREP_AGE);
  const warning = timely.map((passing) => warningOf(pirep, passing, way)).find(Boolean);
  if (!warning && near.every((passing) => isFarAbove(pirep, passing))) return undefined;

  const nm = distanceNm(startOf(way), position);
  const offset = `${formatDistance(nm)} ${directionText(bearingDeg(startOf(way), position))}`;
  const where = isRoute
    ? `near the route, ${formatDistance(abeam.fromNm)} from departure`
    : nm < 1
      ? 'over the airport'
      : offset;
  const height = altitudeFt !== undefined && `flying at ${formatHeight(altitudeFt, wording.units)}`;
  const circumstances = [height, where, formatAge(observedAt, now)].filter(Boolean).join(', ');
  const title = urgent ? 'Urgent pilot report' : 'Pilot report';
  return {
    report: pirep,
    level: warning ? 'CAUTION' : timely.length > 0 ? 'NOTE' : undefined,
    subject: warning ?? noteSubject(pirep),
    text: `${title} of ${pirepSubject(pirep, wording.units)} (${circumstances}).`,
    stretches: [abeam],
  };
}
