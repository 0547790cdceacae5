export { briefRoute, type RouteBriefing, type RouteEnd } from './briefing';
export { decodeBulletin, keepSites, type Wind } from './bulletin';
export { readCoordinates } from './coordinates';
export { closedDuringFlight } from './crossings';
export { readDeparture } from './departure';
export { describeLeg, describeTimeAndFuel } from './describe';
export { routeFormSchema, type RouteAnswers, type RouteTexts } from './form';
export type { NavLeg, NavLog } from './navLog';
export {
  clearanceText,
  cruiseText,
  departureText,
  heightOver,
  leavesNow,
  noTfrsText,
  RANKING_NOTE,
} from './notes';
export type { AltitudeComparison } from './optimizer';
export { MAX_ROUTE_NM, MAX_WAYPOINTS, namesToLookUp, resolvePoints, routeLengthNm } from './points';
export { CORRIDOR_NM, groundUnder, type TerrainProfile } from './profile';
export { endsOf, isSamePlan, routeSchema, routeTitle, type Route } from './route';
export {
  collectRouteSnapshot,
  routeSnapshotSchema,
  withCachedRoute,
  type RoutePlan,
  type RouteSnapshot,
} from './snapshot';
export { WIND_SITE_REACH_NM } from './winds';
