import { distanceToLegNm, legsOf, passesWithin, type Leg, type Point } from '../geo';
import { positionsIn } from './text/tokens';
import type { Tfr } from './types';

/** How far an area that could not be drawn may reach from the positions in its text. */
const UNDRAWN_REACH_NM = 60;
const AROUND_DC = ['DC', 'MD', 'VA'];

/** A point of a route. An `Airport` will do; its state places a notice that gives no position. */
type Stop = Point & { region?: string };

function mayBeNear(tfr: Tfr, path: readonly Stop[], legs: Leg[], withinNm: number): boolean {
  const positions = positionsIn(tfr.text);
  if (positions.length > 0) {
    const reachNm = withinNm + UNDRAWN_REACH_NM;
    return positions.some((at) => legs.some((leg) => distanceToLegNm(at, leg) <= reachNm));
  }
  // A route may cross any state between its stops, so only a lone airport can be ruled out.
  const region = path.length === 1 ? path[0]?.region : undefined;
  if (!region || !tfr.region) return true;
  return tfr.region === 'DC' ? AROUND_DC.includes(region) : tfr.region === region;
}

/** The notices that matter to one point or a route, with the general ones that matter everywhere. */
export function tfrsNear(tfrs: readonly Tfr[], path: readonly Stop[], withinNm: number): Tfr[] {
  const legs = legsOf(path.length === 1 ? [...path, ...path] : path);
  return tfrs.filter(
    (tfr) =>
      tfr.extent === 'general' ||
      tfr.areas.some((area) => legs.some((leg) => passesWithin(area, leg, withinNm))) ||
      (tfr.extent === 'undrawn' && mayBeNear(tfr, path, legs, withinNm))
  );
}
