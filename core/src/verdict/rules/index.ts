import { advisoryReasons } from '../advisories';
import { problemReason } from '../problems';
import type { Rule } from '../types';
import { airspaceOverhead } from './airspace';
import { alternateNeeded } from './alternate';
import { colourStateReasons } from './colourStates';
import { densityAltitude } from './densityAltitude';
import { gpsInterference } from './gpsInterference';
import { hazardReasons } from './hazards';
import { icingInCloud } from './icingInCloud';
import { implausibleMinimums } from './implausibleMinimums';
import { limitReasons } from './limits';
import { lowestValues } from './lowestValues';
import { chancesUnknown, missingReports, substituteReports } from './missingReports';
import { fogNextDoor, hazardsNextDoor, mistAround } from './neighbours';
import { nightNotes } from './night';
import { runwayLength } from './runwayLength';
import { noticeReasons } from './notices';
import { runwayStateReasons } from './runwayStates';
import { tfrReasons } from './tfrs';
import { unreadGroups } from './unreadGroups';
import { warningSigns } from './warningSigns';

/** Every rule for an airport. Of two reasons with the same level, harm and time, the earlier rule's leads. */
export const RULES: Rule[] = [
  ({ problems }) => problems.map(problemReason),
  implausibleMinimums,
  missingReports,
  unreadGroups,
  tfrReasons,
  airspaceOverhead,
  noticeReasons,
  runwayStateReasons,
  colourStateReasons,
  hazardReasons,
  limitReasons,
  advisoryReasons,
  runwayLength,
  densityAltitude,
  hazardsNextDoor,
  fogNextDoor,
  warningSigns,
  icingInCloud,
  mistAround,
  gpsInterference,
  nightNotes,
  substituteReports,
  chancesUnknown,
  alternateNeeded,
  lowestValues,
];
