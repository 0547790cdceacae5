export { decodeSnapshot, type AirportBriefing, type Borrowed, type LocatedTfr } from './briefing';
export * from './disclaimer';
export { snapshotFromTexts } from './given';
export { judge, waypointReasons } from './judge';
export { weighReasons } from './levels';
export { LIMITS } from './limits';
export * from './minimums';
export { outlookOf, type OutlookHour } from './outlook';
export { concernsPilots, isTfrActive, NEAR_TFR_NM } from './restrictions';
export { isOpen, runwayWinds, type RunwayWind } from './runways';
export { isStale, originOf } from './samples';
export * from './snapshot';
export * from './text';
export { trendOf, unbrokenRuns, type Trend, type TrendName, type TrendPoint } from './trend';
export type {
  DataWarning,
  Evidence,
  GoNoGo,
  JudgeOptions,
  Level,
  Margin,
  Reason,
  Standing,
  Verdict,
  VerdictCategory,
} from './types';
