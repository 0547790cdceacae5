import { passesWithin, stretchesInside, type Stretch } from '../geo';
import { activeSpans, barredFrom, heightMsl, type Barred, type Tfr, type TfrArea } from '../tfrs';
import { MINUTE, type TimeSpan } from '../time';
import { NEAR_TFR_NM } from '../verdict';
import type { RouteLeg } from './legs';
import { timeAt, type NavLog } from './navLog';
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

function stretchesOf(area: TfrArea, legs: RouteLeg[]): (Stretch & { beside: boolean })[] {
  return legs
    .filter((leg) => passesWithin(area, leg, NEAR_TFR_NM))
    .flatMap((leg) => {
      const inside = stretchesInside(area, leg);
      const beside = inside.length === 0;
      return (beside ? [{ fromNm: 0, toNm: leg.distanceNm }] : inside).map(({ fromNm, toNm }) => ({
        fromNm: leg.startNm + fromNm,
        toNm: leg.startNm + toNm,
        beside,
      }));
    });
}

/** In the order that they are reached. */
export const findCrossings = (tfrs: Tfr[], legs: RouteLeg[], profile: TerrainProfile): Crossing[] =>
  tfrs
    .flatMap((tfr) =>
      tfr.areas.flatMap((area) =>
        stretchesOf(area, legs).map((stretch) => ({
          tfr,
          area,
          barred: barredFrom(tfr, area),
          ...stretch,
          ...limitsOver(area, stretch, profile),
        }))
      )
    )
    .sort((a, b) => a.fromNm - b.fromNm);

export const passingTime = ({ fromNm, toNm }: Stretch, log: NavLog): TimeSpan => ({
  from: timeAt(log, fromNm) - TIMING_MARGIN,
  to: timeAt(log, toNm) + TIMING_MARGIN,
});

export const activeOnPassing = (crossing: Crossing, log: NavLog): boolean =>
  activeSpans(crossing.area, passingTime(crossing, log)).length > 0;

/** Whether a flight would be inside an area that is closed to it. The limits themselves are inside. */
export const blocks = (crossing: Crossing, altitudeFt: number, log: NavLog): boolean =>
  !crossing.beside &&
  crossing.barred === 'everyone' &&
  crossing.floorFt <= altitudeFt &&
  altitudeFt <= crossing.ceilingFt &&
  activeOnPassing(crossing, log);

/** Whether an area bars all aircraft at any time in the flight, wherever the flight then is. */
export const closedDuringFlight = (tfr: Tfr, area: TfrArea, log: NavLog): boolean =>
  barredFrom(tfr, area) === 'everyone' &&
  activeSpans(area, passingTime({ fromNm: 0, toNm: log.distanceNm }, log)).length > 0;
