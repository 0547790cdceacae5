// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- magvar ships no types
/// <reference path="./magvar.d.ts" />
import { magvar } from 'magvar';
import type { RoutePoint } from '../api';
import { bearingDeg, distanceNm, legsOf, pointAlong, wrapDegrees } from '../geo';
import type { Instant } from '../time';
import { nearestSite, type WindForecast } from './winds';

/** What is known of a leg before an altitude is chosen. */
export interface RouteLeg {
  from: RoutePoint;
  to: RoutePoint;
  /** From the departure to the start of this leg. */
  startNm: number;
  distanceNm: number;
  /** At the middle of the leg, as it is measured on a chart. */
  trueCourseDeg: number;
  magneticCourseDeg: number;
  /** East is positive. */
  variationDeg: number;
  /** The nearest wind site to each equal part of the leg. */
  windSites: (string | undefined)[];
}

const WIND_STEP_NM = 50;

export function measureLegs(points: RoutePoint[], winds: WindForecast, on: Instant): RouteLeg[] {
  let flownNm = 0;
  return legsOf(points).map((leg) => {
    const lengthNm = distanceNm(leg.from, leg.to);
    const middle = pointAlong(leg, 0.5);
    const trueCourseDeg = bearingDeg(middle, leg.to);
    const variationDeg = magvar(middle.lat, middle.lon, 0, new Date(on));
    const parts = Math.max(1, Math.ceil(lengthNm / WIND_STEP_NM));
    const startNm = flownNm;
    flownNm += lengthNm;
    return {
      ...leg,
      startNm,
      distanceNm: lengthNm,
      trueCourseDeg,
      magneticCourseDeg: wrapDegrees(trueCourseDeg - variationDeg),
      variationDeg,
      windSites: Array.from({ length: parts }, (_, part) =>
        nearestSite(winds, pointAlong(leg, (part + 0.5) / parts))
      ),
    };
  });
}
