export { distanceToLegNm, legsOf, pointAlong, pointsAlong, type Leg } from './leg';
export {
  bearingDeg,
  destination,
  distanceNm,
  toDegrees,
  toRadians,
  unwrapLongitude,
  wrapDegrees,
  type Point,
} from './point';
export {
  cornersOf,
  passesWithin,
  proximityTo,
  stretchesInside,
  type Proximity,
  type Ring,
  type Shape,
  type Stretch,
} from './shape';
