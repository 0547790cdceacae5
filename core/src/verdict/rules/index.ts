import { problemReason } from '../problems';
import type { Rule } from '../types';
import { closureReasons } from './closures';
import { hazardReasons } from './hazards';
import { limitReasons } from './limits';
import { lowestValues } from './lowestValues';
import { missingReports, noTafIssued } from './missingReports';
import { tfrReasons } from './tfrs';
import { otherUnreadGroups, unreadWeather } from './unreadGroups';

/** Every rule for an airport. Of two reasons with the same level and time, the earlier rule's leads. */
export const RULES: Rule[] = [
  ({ problems }) => problems.map(problemReason),
  missingReports,
  unreadWeather,
  tfrReasons,
  closureReasons,
  hazardReasons,
  limitReasons,
  otherUnreadGroups,
  noTafIssued,
  lowestValues,
];
