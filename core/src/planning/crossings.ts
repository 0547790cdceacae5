import { barsFlight, type Activity, type Airspace, type AirspaceLayer } from '../airspace';
import { distanceNm, type Point, type Stretch } from '../geo';
import {
  activeSpans,
  barredFrom,
  heightMsl,
  type Barred,
  type Tfr,
  type TfrArea,
  type Volume,
} from '../tfrs';
import { MINUTE, type TimeSpan } from '../time';
import { NEAR_TFR_NM } from '../verdict';
import { positionAt, stretchesOf } from './course';
import type { RouteLeg } from './legs';
import { groundUnder, type TerrainProfile } from './profile';

/** No flight keeps its plan to the minute. */
const TIMING_MARGIN = 30 * MINUTE;
/** The highest ground in the United States, for a ceiling above ground that is not known. */
const HIGHEST_GROUND_FT = 20_310;

/** Where the route goes through a piece of airspace, or (`beside`) along a leg that passes close to it. */
export interface VolumeCrossing extends Stretch {
  /** "TFR 7/4101", "R-2601A". */
  name: string;
  /** It is closed to an ordinary flight while it is active. */
  barsFlight: boolean;
  activityDuring(span: TimeSpan): Activity;
  beside: boolean;
  /** Above sea level, at their widest over the ground crossed. */
  floorFt: number;
  ceilingFt: number;
  /** A limit is above ground, and the terrain there is unknown, so the limits are a worst case. */
  groundUnknown: boolean;
}

export interface Crossing extends VolumeCrossing {
  tfr: Tfr;
  area: TfrArea;
  barred: Barred;
}

function crossingsOf(volume: Volume, legs: RouteLeg[], profile: TerrainProfile, marginNm = 0) {
  const { floor, ceiling } = volume;
  const isAboveGround = [floor, ceiling].some((limit) => limit?.ft && limit.datum === 'AGL');
  return stretchesOf(volume, legs, marginNm).map((stretch) => {
    const ground = groundUnder(profile, stretch);
    return {
      ...stretch,
      floorFt: floor?.ft ? heightMsl(floor, ground?.lowestFt ?? 0) : 0,
      ceilingFt: ceiling ? heightMsl(ceiling, ground?.highestFt ?? HIGHEST_GROUND_FT) : Infinity,
      groundUnknown: !ground && isAboveGround,
    };
  });
}

/** In the order that they are reached. `fields` are the airports that the flight uses. */
export function findCrossings(
  tfrs: Tfr[],
  legs: RouteLeg[],
  profile: TerrainProfile,
  fields: Point[]
): Crossing[] {
  // The stadium rule excepts arrivals and departures that ATC authorizes.
  const isExcepted = ({ kind }: Tfr, { fromNm, toNm }: Stretch) =>
    kind === 'stadium' &&
    [fromNm, toNm].some((nm) => fields.some((at) => distanceNm(at, positionAt(legs, nm)) < 0.1));
  return tfrs
    .flatMap((tfr) =>
      tfr.areas.flatMap((area) =>
        crossingsOf(area, legs, profile, NEAR_TFR_NM).map((crossing): Crossing => ({
          ...crossing,
          tfr,
          area,
          barred: barredFrom(tfr, area),
          name: `TFR ${tfr.id}`,
          barsFlight: barredFrom(tfr, area) === 'everyone' && !isExcepted(tfr, crossing),
          activityDuring: (span) => (activeSpans(area, span).length > 0 ? 'active' : 'inactive'),
        }))
      )
    )
    .sort((a, b) => a.fromNm - b.fromNm);
}

export const withTimingMargin = ({ from, to }: TimeSpan): TimeSpan => ({
  from: from - TIMING_MARGIN,
  to: to + TIMING_MARGIN,
});

export interface AirspaceCrossing extends VolumeCrossing {
  layer: AirspaceLayer;
}

/** An area near the route, and where the route goes through each of its layers. */
export interface CrossedAirspace {
  area: Airspace;
  crossings: AirspaceCrossing[];
}

/** In the order that they are reached, and then those beside the route. */
export function crossAirspace(areas: Airspace[], legs: RouteLeg[], profile: TerrainProfile) {
  const reachedNm = ({ crossings }: CrossedAirspace) => crossings[0]?.fromNm ?? Number.MAX_VALUE;
  return areas
    .map((area): CrossedAirspace => ({
      area,
      crossings: area.layers.flatMap((layer) =>
        crossingsOf(layer, legs, profile).map((crossing) => ({
          ...crossing,
          layer,
          name: area.name,
          barsFlight: barsFlight(area),
          activityDuring: (span) => layer.statusDuring(span).activity,
        }))
      ),
    }))
    .sort((a, b) => reachedNm(a) - reachedNm(b) || a.area.name.localeCompare(b.area.name));
}
