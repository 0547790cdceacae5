import type { SourceName } from '../api';
import type { Hazard } from './hazards';
import { LIMITS } from './limits';
import type { LimitName, Reason } from './types';

/** Within a level, reasons are told in this order. */
const HARMS = ['grave', 'beyondLimit', 'notUnderstood', 'closeToLimit'] as const;
type Harm = (typeof HARMS)[number];

/** Each with its name on the card. Of two that start together, the earlier one here leads. */
const GRAVE_HAZARDS = {
  funnelCloud: 'Funnel cloud',
  cyclone: 'Tropical cyclone',
  thunderstorm: 'Thunderstorms',
  hail: 'Hail',
  squalls: 'Squalls',
  ash: 'Volcanic ash',
  freezingRain: 'Freezing rain',
  freezingDrizzle: 'Freezing drizzle',
  freezingPrecipitation: 'Freezing precipitation',
  icePellets: 'Ice pellets',
  icing: 'Icing',
};

const HAZARD_LABELS: Record<Hazard, string> = {
  ...GRAVE_HAZARDS,
  snowPellets: 'Small hail or snow pellets',
  precipitation: 'Heavy precipitation',
  windShear: 'Wind shear',
  turbulence: 'Turbulence',
  mountainWave: 'Mountain waves',
  surfaceWind: 'Strong surface wind',
  peakWind: 'Peak wind',
  ifr: 'Fog or low cloud',
  mountains: 'Mountains obscured',
  dust: 'Dust or sand',
  radioactive: 'Radioactive cloud',
  freezingLevel: 'Freezing level',
  urgent: 'Urgent pilot report',
  unknown: 'Weather advisory',
};

const TOPICS: Record<Reason['topic'], [Harm, label: string]> = {
  closure: ['grave', 'Closure or restriction'],
  runwayCondition: ['grave', 'Runway surface'],
  tfr: ['grave', 'TFR'],
  hazard: ['beyondLimit', 'Weather hazard'],
  ceiling: ['beyondLimit', 'Low ceiling'],
  visibility: ['beyondLimit', 'Low visibility'],
  wind: ['beyondLimit', 'Strong wind'],
  gust: ['beyondLimit', 'Gusts'],
  crosswind: ['beyondLimit', 'Crosswind'],
  densityAltitude: ['beyondLimit', 'Density altitude'],
  minimums: ['beyondLimit', 'Runway length'],
  route: ['beyondLimit', 'Route'],
  notice: ['beyondLimit', 'NOTAM'],
  night: ['beyondLimit', 'Night'],
  advisory: ['notUnderstood', 'Weather advisory'],
  coverage: ['notUnderstood', 'Missing report'],
  unread: ['notUnderstood', 'Text not understood'],
  source: ['notUnderstood', 'Source unavailable'],
};

const SOURCE_LABELS: Partial<Record<SourceName, string>> = {
  airspace: 'Special-use airspace',
  stadium: 'Stadium restriction',
  terrain: 'Terrain',
};

const GRAVE_ORDER = Object.keys(GRAVE_HAZARDS);

export function harmOf({ level, topic = 'hazard', hazard, closeToLimit }: Partial<Reason>): Harm {
  if (level === 'INCOMPLETE') return 'notUnderstood';
  if (closeToLimit) return 'closeToLimit';
  return hazard && hazard in GRAVE_HAZARDS ? 'grave' : TOPICS[topic][0];
}

export const harmRank = (reason: Partial<Reason>): number => HARMS.indexOf(harmOf(reason));

/** Storms, then ice, then the rest. */
export const hazardRank = ({ hazard = 'unknown' }: Partial<Reason>): number =>
  hazard in GRAVE_HAZARDS ? GRAVE_ORDER.indexOf(hazard) : GRAVE_ORDER.length;

/** How far one of the five values is beyond its limit, as a share of the limit. */
export function excessOf({ topic, value = 0, limit }: Partial<Reason>): number | undefined {
  if (!limit || !topic || !(topic in LIMITS)) return undefined;
  return (LIMITS[topic as LimitName].floor ? limit - value : value - limit) / limit;
}

/** Observed values, then forecast ones, each by how far beyond its limit; then all else. */
export function excessRank(reason: Partial<Reason>): number {
  const excess = excessOf(reason);
  return excess === undefined ? 1000 : (reason.source === 'metar' ? 0 : 100) - excess;
}

/** It speaks against the flight by itself, and is not a mere closeness or a gap in the data. */
export const isHazardous = (reason: Reason): boolean =>
  reason.level !== 'NOTE' && ['grave', 'beyondLimit'].includes(harmOf(reason));

/** A reason in a word or two. */
export const labelOf = ({ label, hazard, source, topic }: Reason): string =>
  label ??
  (hazard && HAZARD_LABELS[hazard]) ??
  (source && SOURCE_LABELS[source]) ??
  TOPICS[topic][1];
