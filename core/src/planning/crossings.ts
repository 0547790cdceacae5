import type { Stretch } from '../geo';
import { activeSpans, barredFrom, heightMsl, type Barred, type Tfr, type TfrArea } from '../tfrs';
import { MINUTE, type TimeSpan } from '../time';
import { NEAR_TFR_NM } from '../verdict';
import { stretchesOf } from './course';
import type { RouteLeg } from './legs';
import type { NavLog } from './navLog';
import { groundUnder, type TerrainProfile } from './profile';

/** No flight keeps its plan to the minute. */
const TIMING_MARGIN = 30 * MINUTE;
/** The highest ground in the United States, for a ceiling above ground that is not known. */
const HIGHEST_GROUND_FT = 20_310;

/** Where the route goes through a TFR area, or (`beside`) along a leg that passes close to it. */
export interface Crossing extends Stretch {
  tfr: Tfr;
  area: TfrArea;
  barred: Barred;
  beside: boolean;
  /** Above sea level, at their widest over the ground crossed. */
  floorFt: number;
  ceilingFt: number;
  /** A limit is above ground, and the terrain there is unknown, so the limits are a worst case. */
  groundUnknown: boolean;
}

function limitsOver({ floor, ceiling }: TfrArea, stretch: Stretch, profile: TerrainProfile) {
  const ground = groundUnder(profile, stretch);
  return {
    floorFt: floor?.ft ? heightMsl(floor, ground?.lowestFt ?? 0) : 0,
    ceilingFt: ceiling ? heightMsl(ceiling, ground?.highestFt ?? HIGHEST_GROUND_FT) : Infinity,
    groundUnknown: !ground && [floor, ceiling].some((limit) => limit?.ft && limit.datum === 'AGL'),
  };
}

/** In the order that they are reached. */
export const findCrossings = (tfrs: Tfr[], legs: RouteLeg[], profile: TerrainProfile): Crossing[] =>
  tfrs
    .flatMap((tfr) =>
      tfr.areas.flatMap((area) =>
        stretchesOf(area, legs, NEAR_TFR_NM).map((stretch) => ({
          tfr,
          area,
          barred: barredFrom(tfr, area),
          ...stretch,
          ...limitsOver(area, stretch, profile),
        }))
      )
    )
    .sort((a, b) => a.fromNm - b.fromNm);

export const withTimingMargin = ({ from, to }: TimeSpan): TimeSpan => ({
  from: from - TIMING_MARGIN,
  to: to + TIMING_MARGIN,
});

/** Whether an area bars all aircraft at any time in the flight, wherever the flight then is. */
export const closedDuringFlight = (tfr: Tfr, area: TfrArea, log: NavLog): boolean =>
  barredFrom(tfr, area) === 'everyone' &&
  activeSpans(
    area,
    withTimingMargin({ from: log.legs[0]!.startAt, to: log.legs[log.legs.length - 1]!.endAt })
  ).length > 0;
