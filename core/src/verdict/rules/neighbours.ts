import { temperatureSpreadC, type Metar, type Span } from '../../reports';
import { midSentence } from '../../units';
import { citing } from '../citing';
import { aboutHazard, hazardsOf, type Hazard } from '../hazards';
import { minimumsAt } from '../minimums';
import { lowWeather, whereText, type Neighbour } from '../neighbours';
import { currentObservations, needsForecast } from '../samples';
import { currentMetar } from '../timeline';
import type { Reason, Situation } from '../types';
import { isBelowMinimums, isMisty, isStillAndSaturated } from './warningSigns';

/** The distance to keep from a thunderstorm, and half an hour of its travel. */
const STORM_NM = 20;
/**
 * A low layer spreads, so one station this near is enough. Ground fog under an open sky is patchy,
 * and like anything further off it takes two stations, which show it to be widespread.
 */
const SAME_AIR_NM = 25;
/** An hour or two of cooling, or of moist air moving in, closes a spread of this much. */
const MOIST_SPREAD_C = 3;
const IFR_CEILING_FT = 1000;
/** A deck this low at two stations is stratus, which spreads and lowers over moist air. */
const STRATUS_FT = 2000;

type Observing = Neighbour & { metar: Metar };

const current = (situation: Situation) =>
  needsForecast(situation)
    ? []
    : situation.briefing.neighbours.filter(
        (one): one is Observing => !!currentMetar(one, situation.now)
      );

/** The METAR that speaks for the field's air, and whose it is. */
function airOf(situation: Situation) {
  const { report, neighbour } = currentObservations(situation)[0] ?? {};
  const air = `air ${neighbour ? `at ${neighbour.stationIcao}` : 'here'}`;
  return { own: isBelowMinimums(situation) ? undefined : report, air };
}

const hasOpenSky = ({ conditions: { sky } }: Metar) =>
  sky?.ceiling === 'none' || (sky?.ceilingFt ?? 0) >= IFR_CEILING_FT;

const caution = (hazard: Hazard, neighbour: Observing, span: Span, situation: Situation) => ({
  ...aboutHazard(hazard),
  level: 'CAUTION' as const,
  ...citing({ report: neighbour.metar, neighbour }, situation, span),
});

/** What would be NO-GO at the field, at another station. */
export const hazardsNextDoor = (situation: Situation): Reason[] =>
  current(situation)
    .filter(({ distanceNm }) => distanceNm <= STORM_NM)
    .flatMap((neighbour) => {
      const { metar, stationIcao } = neighbour;
      return hazardsOf({ report: metar, conditions: metar.conditions })
        .filter(({ severe }) => severe)
        .map(({ hazard, name, nearby, span }) => ({
          ...caution(hazard, neighbour, span, situation),
          text: `${name} ${nearby ? 'near' : 'at'} ${stationIcao}, ${whereText(neighbour)}.`,
          value: neighbour.distanceNm,
        }));
    });

export function fogNextDoor(situation: Situation): Reason[] {
  const { units, night } = situation;
  const { own, air } = airOf(situation);
  const spread = own && temperatureSpreadC(own);
  if ((spread ?? Infinity) > MOIST_SPREAD_C) return [];
  const minimums = minimumsAt(situation.minimums, night.length > 0);
  const found = current(situation).flatMap((neighbour) => {
    const low = lowWeather(neighbour.metar.conditions, minimums, units);
    const counts = low && (low.isIfr || (low.name === 'ceiling' && low.value <= STRATUS_FT));
    return counts ? { neighbour, low } : [];
  });
  const [nearest] = found.filter(
    ({ neighbour: { distanceNm, metar }, low }) =>
      found.length > 1 || (low.isIfr && distanceNm <= SAME_AIR_NM && !hasOpenSky(metar))
  );
  if (!nearest) return [];
  const { neighbour, low } = nearest;
  const more = found.length > 1 ? ` and ${found.length - 1} more nearby are` : ' is';
  const state = found.every((one) => one.low.isIfr) ? 'IFR' : 'below your minimums';
  return [
    {
      ...caution('ifr', neighbour, low.span, situation),
      text: `${neighbour.stationIcao} (${whereText(neighbour)}, ${midSentence(low.subject)})${more} ${state}, and the ${air} is close to saturation.`,
      value: low.value,
      limit: low.limit,
    },
  ];
}

/** Mist at two other stations shows that air like the field's has begun to condense. */
export function mistAround(situation: Situation): Reason[] {
  const { own, air } = airOf(situation);
  if (!own || !isStillAndSaturated(own)) return [];
  const [nearest, ...others] = current(situation).filter(({ metar }) => isMisty(metar));
  if (!nearest || others.length === 0) return [];
  const { sm, span } = nearest.metar.conditions.visibility!;
  return [
    {
      ...caution('ifr', nearest, span, situation),
      text: `${nearest.stationIcao} (${whereText(nearest)}) and ${others.length} more nearby have lowered visibility in saturated air. The ${air} is still and saturated too.`,
      value: sm,
    },
  ];
}
