import {
  directionText,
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
import { isNearGround } from './areas';
import { startOf, type Encounter, type Passing, type Way } from './way';

/** A report from one height speaks for this far above and below it. */
const LAYER_FT = 1000;

/** What a report warns of at the flight's heights, if anything. One with no height may be at any. */
function warningOf(pirep: Pirep, passing: Passing): Hazard | undefined {
  const { altitudeFt, icing, turbulence } = pirep;
  const own: Heights = { baseFt: altitudeFt, topFt: altitudeFt };
  const isHere = (heights: Heights) =>
    reaches(
      (heights.baseFt ?? heights.topFt) === undefined ? own : heights,
      passing.lowestFt - LAYER_FT,
      passing.highestFt + LAYER_FT,
      passing.groundFt
    );
  const isBad = (layer: Encountered) =>
    (layer.intensity === 'moderate' || layer.intensity === 'severe') && isHere(layer);
  if (icing.some(isBad)) return 'icing';
  if (pirep.windShear && (altitudeFt === undefined ? isNearGround(passing) : isHere(own))) {
    return 'windShear';
  }
  if (turbulence.some(isBad)) return 'turbulence';
  if (!pirep.urgent || ![own, ...icing, ...turbulence].some(isHere)) return undefined;
  return pirep.thunderstorm ? 'thunderstorm' : 'urgent';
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
  const warning = timely.map((passing) => warningOf(pirep, passing)).find(Boolean);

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
    subject: warning ?? 'pirep',
    text: `${title} of ${pirepSubject(pirep, wording.units)} (${circumstances}).`,
    stretches: [abeam],
  };
}
