import type { Stretch, Point, Shape } from '../geo';
import { distanceNm, distanceToLegNm, passesWithin, pointAlong, stretchesInside } from '../geo';
import type { RouteLeg } from './legs';

// Where things lie along a route, in miles from its departure. None of it depends on the clock.

/** The leg that is being flown so many miles from the departure, and the share of it that is done. */
export function legAt<Leg extends RouteLeg>(legs: Leg[], nm: number): { leg: Leg; share: number } {
  const leg = legs.find((one) => nm <= one.startNm + one.distanceNm) ?? legs[legs.length - 1]!;
  return { leg, share: leg.distanceNm > 0 ? (nm - leg.startNm) / leg.distanceNm : 0 };
}

export function positionAt(legs: RouteLeg[], nm: number): Point {
  const { leg, share } = legAt(legs, nm);
  return pointAlong(leg, share);
}

/** The nearest approach to a place, on each leg that comes within `withinNm` of it. */
export function passesOf(place: Point, legs: RouteLeg[], withinNm: number) {
  return legs.flatMap((leg) => {
    const offNm = distanceToLegNm(place, leg);
    if (offNm > withinNm) return [];
    const alongNm = Math.sqrt(Math.max(0, distanceNm(leg.from, place) ** 2 - offNm ** 2));
    return { atNm: leg.startNm + Math.min(alongNm, leg.distanceNm), offNm };
  });
}

/** Where the route is inside a shape, or (`beside`) on a leg that passes within `marginNm` of it. */
export function stretchesOf(
  shape: Shape,
  legs: RouteLeg[],
  marginNm = 0
): (Stretch & { beside: boolean })[] {
  return legs
    .filter((leg) => passesWithin(shape, leg, marginNm))
    .flatMap((leg) => {
      const inside = stretchesInside(shape, leg);
      const beside = inside.length === 0;
      return (beside ? [{ fromNm: 0, toNm: leg.distanceNm }] : inside).map(({ fromNm, toNm }) => ({
        fromNm: leg.startNm + fromNm,
        toNm: leg.startNm + toNm,
        beside,
      }));
    });
}
