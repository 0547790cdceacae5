import { temperatureSpreadC, type Metar, type RemarkHazard, type Span } from '../../reports';
import { HOUR } from '../../time';
import {
  formatHeight,
  formatTemperature,
  formatVisibility,
  formatWindSpeed,
  midSentence,
} from '../../units';
import { minimumsAt } from '../minimums';
import { citing, timeText } from '../citing';
import { aboutHazard, type Hazard } from '../hazards';
import { currentObservations, isDistant, type Sample } from '../samples';
import type { LimitName, Reason, Situation } from '../types';

// What the field's METAR, or the nearest that speaks for it, reports beside its five figures.
// Nothing here is a forecast.

interface Sign extends Pick<Reason, 'text' | 'value' | 'limit'> {
  hazard: Hazard;
  span: Span;
  isNote?: boolean;
}

type Finder = (metar: Metar, situation: Situation, observed: Sample) => Sign[];

/** With the dew point this close, air is all but saturated. */
const SATURATED_SPREAD_C = 1;
/** Still air cools to fog. Wind mixes it, so only a clear fall of visibility counts then. */
const STILL_AIR_KT = 3;
const CLEAR_FALL_SM = 7;
/** The most that a U.S. station reports. Anything less is haze or mist that has formed already. */
const FULL_VISIBILITY_SM = 10;
const LOW_CLOUD_FT = 1000;
/** Over moist air a layer fills in and comes down, so it counts from higher up. */
const MOIST = { spreadC: 2, cloudFt: 2000 };
/** Air cools about 2 °C in 1,000 ft, so from here the circuit is at or near freezing. */
const ICING_C = 3;
const MAY_BE_LIQUID: Partial<Record<string, string>> = {
  RA: 'Rain',
  DZ: 'Drizzle',
  UP: 'Precipitation of unknown type',
};

const REMARK_SIGNS: Partial<Record<RemarkHazard['kind'], Omit<Sign, 'span'>>> = {
  thunderstorm: { hazard: 'thunderstorm', text: 'Thunderstorm in the distance.' },
  lightning: { hazard: 'thunderstorm', text: 'Lightning in the distance, from a thunderstorm.' },
  funnelCloud: { hazard: 'funnelCloud', text: 'Funnel cloud in the distance.' },
  cumulonimbus: { hazard: 'thunderstorm', text: 'Cumulonimbus in sight: thunderstorm cloud.' },
  rotor: { hazard: 'turbulence', text: 'Rotor cloud in sight: severe turbulence near the ground.' },
  mountainsObscured: { hazard: 'mountains', text: 'Mountains are hidden by cloud.' },
  lenticular: {
    hazard: 'turbulence',
    text: 'Lenticular cloud in sight: a sign of mountain waves.',
    isNote: true,
  },
};

const sightings: Finder = ({ remarkHazards, conditions }) => [
  ...(conditions.sky?.layers ?? [])
    .filter(({ cloudType }) => cloudType === 'CB')
    .map(({ span }) => ({ ...REMARK_SIGNS.cumulonimbus!, span })),
  ...remarkHazards.flatMap(({ kind, span }) => {
    const sign = REMARK_SIGNS[kind];
    return sign ? { ...sign, span } : [];
  }),
];

export const isObservedBreach = ({ readings }: Situation, ...names: LimitName[]) =>
  readings.some(
    ({ name, sample, standing }) =>
      standing === 'breach' && names.includes(name) && sample.conclusive && !sample.period
  );

export const isBelowMinimums = (situation: Situation): boolean =>
  isObservedBreach(situation, 'ceiling', 'visibility');

const isSaturated = (metar: Metar) => (temperatureSpreadC(metar) ?? Infinity) <= SATURATED_SPREAD_C;

export const isStillAndSaturated = (metar: Metar): boolean =>
  isSaturated(metar) && (metar.conditions.wind?.speedKt ?? 0) <= STILL_AIR_KT;

/** Its visibility has clearly fallen, and not for haze or smoke. */
export function isMisty(metar: Metar): boolean {
  const { sm = Infinity, bound } = metar.conditions.visibility ?? {};
  return isSaturated(metar) && bound !== 'more' && sm <= CLEAR_FALL_SM;
}

const mist: Finder = (metar, { briefing, units }, observed) => {
  const { visibility } = metar.conditions;
  if (!visibility || visibility.bound === 'more') return [];
  const spread = temperatureSpreadC(metar);
  const before = briefing.observations[1]?.conditions.visibility?.sm ?? Infinity;
  const isFaint =
    (isStillAndSaturated(metar) && visibility.sm < FULL_VISIBILITY_SM) ||
    (spread === undefined && visibility.sm <= CLEAR_FALL_SM);
  // The first trace of mist is patchy, so it counts only close by.
  if (!(isMisty(metar) || (isFaint && !isDistant(observed))) || visibility.sm > before) return [];
  const air =
    spread === undefined
      ? ', with no dew point to rule out fog'
      : ' in nearly saturated air, where fog forms';
  const text = `Visibility is down to ${formatVisibility(visibility.sm, units)}${air}.`;
  return [{ hazard: 'ifr', text, span: visibility.span, value: visibility.sm }];
};

const isMoist = (metar: Metar) => (temperatureSpreadC(metar) ?? Infinity) <= MOIST.spreadC;

/** Shallow, patchy or nearby fog leaves the reported visibility as it is. */
const fogInSight: Finder = (metar, _, { neighbour }) => {
  const { conditions, remarkHazards } = metar;
  const inBody = conditions.weather?.find(({ codes }) => codes.includes('FG'));
  const inRemarks = remarkHazards.find(({ kind, place }) => kind === 'fog' && place !== 'distant');
  const fog = inBody ?? (inRemarks && { ...inRemarks, vicinity: inRemarks.place === 'nearby' });
  if (!fog || !isMoist(metar)) return [];
  const place = neighbour ? 'that station' : 'the field';
  const text = `Fog has formed ${fog.vicinity ? 'near' : 'at'} ${place}, and the air is close to saturation.`;
  return [{ hazard: 'ifr', text, span: fog.span }];
};

const lowCloud: Finder = (metar, { minimums, night, units }) => {
  const limit = minimumsAt(minimums, night.length > 0).minCeilingFt;
  const highestFt = isMoist(metar) ? MOIST.cloudFt : LOW_CLOUD_FT;
  return (metar.conditions.sky?.layers ?? []).flatMap(({ cover, baseFt = Infinity, span }) => {
    if ((cover !== 'FEW' && cover !== 'SCT') || baseFt > highestFt || baseFt >= limit) return [];
    const what = cover === 'FEW' ? 'A few clouds' : 'Scattered cloud';
    const where = baseFt > 0 ? formatHeight(baseFt, units) : 'the surface';
    const text = `${what} at ${where}. More would be a ceiling below your ${formatHeight(limit, units)} minimum.`;
    return { hazard: 'ifr', text, span, value: baseFt, limit };
  });
};

const recentIce: Finder = ({ freezingEnded: ended, recentWeather }, situation) => {
  const isTimed = ended && situation.now - ended.at <= HOUR;
  const group = isTimed
    ? ended
    : recentWeather.find(({ codes }) => codes.includes('FZ') && !codes.includes('FG'));
  const when = isTimed ? `at ${timeText(ended.at, situation)}` : 'since the last report';
  const text = `Freezing precipitation ended ${when}. Expect ice on the ground and aloft.`;
  return group ? [{ hazard: 'icing', text, span: group.span }] : [];
};

const icingWeather: Finder = ({ temperatureC, conditions: { weather = [], sky } }, { units }) => {
  if (!temperatureC || Math.round(temperatureC.value) > ICING_C) return [];
  const wet = weather.flatMap(({ codes, span }) => {
    const what = codes.map((code) => MAY_BE_LIQUID[code]).find(Boolean);
    return what && codes[0] !== 'FZ' ? { what, span } : [];
  });
  if (sky?.ceilingFt !== undefined && sky.ceilingFt <= LOW_CLOUD_FT)
    wet.push({ what: `A ${formatHeight(sky.ceilingFt, units)} ceiling`, span: sky.span });
  const { value } = temperatureC;
  const cold = `at ${formatTemperature(value, units)}: airframe icing weather.`;
  return wet.map(({ what, span }) => ({ hazard: 'icing', text: `${what} ${cold}`, span, value }));
};

const peakWind: Finder = ({ peakWind: peak }, situation) => {
  const { minimums, units, now } = situation;
  if (!peak || now - peak.at > HOUR || isObservedBreach(situation, 'gust')) return [];
  const [value, limit] = [peak.speedKt, minimums.maxGustKt];
  if (value <= limit) return [];
  const text = `Peak wind ${formatWindSpeed(value, units)} at ${timeText(peak.at, situation)}, over your ${formatWindSpeed(limit, units)} gust limit.`;
  return [{ hazard: 'peakWind', text, span: peak.span, value, limit }];
};

export function warningSigns(situation: Situation): Reason[] {
  // Signs of low weather would only repeat a breach.
  const ofLowWeather = isBelowMinimums(situation) ? [] : [mist, fogInSight, lowCloud];
  const finders = [sightings, recentIce, icingWeather, ...ofLowWeather, peakWind];
  return currentObservations(situation).flatMap((observed) => {
    const { report, neighbour } = observed;
    const signs = finders.flatMap((find) => find(report, situation, observed));
    return signs.map(({ hazard, span, isNote, ...sign }) => ({
      ...sign,
      text: neighbour ? `At ${neighbour.stationIcao}: ${midSentence(sign.text)}` : sign.text,
      ...aboutHazard(hazard),
      level: isNote ? 'NOTE' : 'CAUTION',
      ...citing(observed, situation, span),
    }));
  });
}
