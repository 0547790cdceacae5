export {
  decodeSnapshot,
  sourceIn,
  type AirportBriefing,
  type Borrowed,
  type LocatedTfr,
} from './briefing';
export * from './disclaimer';
export { judge, waypointReasons } from './judge';
export { weighReasons } from './levels';
export { LIMITS } from './limits';
export * from './minimums';
export { outlookOf, type OutlookHour } from './outlook';
export { failedSources, problemReason, warningOf, warningsByCause } from './problems';
export { concernsPilots, gravestOf, isTfrActive, NEAR_TFR_NM } from './rules/tfrs';
export { isOpen, runwayWinds, type RunwayWind } from './runways';
export { isStale, originOf } from './samples';
export * from './text';
export { trendOf, unbrokenRuns, type Trend, type TrendName, type TrendPoint } from './trend';
export type * from './types';
