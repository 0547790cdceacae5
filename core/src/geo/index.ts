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
export {
  boxAround,
  MAX_TILE_ZOOM,
  project,
  tileBox,
  tilesOver,
  unproject,
  wrapTile,
  type MapBox,
  type Tile,
} from './mercator';
