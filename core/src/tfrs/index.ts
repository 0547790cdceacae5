export { activeSpans, heightMsl, scheduleUnread, startsAtSurface, tfrSpan } from './activity';
export { barredFrom } from './barred';
export { decodeTfr, MAX_TFR_XML_LENGTH } from './decode';
export {
  describeBarred,
  describeHeights,
  describeProximity,
  describeReason,
  describeTimes,
  describeValidity,
  tfrTitle,
} from './describe';
export { tfrsNear } from './near';
export { heightFromRecord, tfrFromRecord, tfrToRecord } from './record';
export type { Barred, Height, Tfr, TfrArea, TfrDecodeError, Volume } from './types';
export {
  areasOfNotice,
  FIELD_REACH_NM,
  isGpsInterference,
  isTfrNotice,
  reachesField,
  tfrsAmong,
} from './areaNotices';
export { describeExtent } from './extent';
export { isWebPage } from './text/webPage';
