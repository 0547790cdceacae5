import type { NotamType } from '../notams';
import { formatLocalAndZulu } from '../time';
import type { Wording } from '../units';
import { isLater } from './samples';
import type { BriefingRequest, GoNoGo, Standing, Verdict, VerdictCategory } from './types';

export const VERDICT_NAMES: Record<GoNoGo, string> = {
  NO_GO: 'NO-GO',
  INCOMPLETE: 'INCOMPLETE',
  CAUTION: 'CAUTION',
  GO: 'GO',
};

/** The colours that pilots know. */
export const CATEGORY_TONES = {
  VFR: 'green',
  MVFR: 'blue',
  IFR: 'red',
  LIFR: 'magenta',
  UNKNOWN: 'grey',
} as const satisfies Record<VerdictCategory['category'], string>;

export const STANDING_NAMES: Record<Standing, string> = {
  breach: 'Outside',
  near: 'Close',
  clear: 'Within',
  unknown: 'Unknown',
};

export const NOTAM_TYPE_NAMES: Record<NotamType, string> = {
  CLOSURE: 'Closures',
  RESTRICTION: 'Restrictions',
  RUNWAY: 'Runways',
  NAVAID: 'Navigation aids',
  AIRSPACE: 'Airspace',
  OBSTACLE: 'Obstacles',
  OTHER: 'Other',
};

/** "IFR", "VFR (stale)" or "UNKNOWN, no better than MVFR". */
export const categoryText = ({ category, noBetterThan, stale }: VerdictCategory): string =>
  (noBetterThan ? `${category}, no better than ${noBetterThan}` : category) +
  (stale ? ' (stale)' : '');

/** "NO-GO, and incomplete" when a breach is known while something else is not. */
export const verdictText = ({
  goNoGo,
  incomplete,
}: Pick<Verdict, 'goNoGo' | 'incomplete'>): string =>
  VERDICT_NAMES[goNoGo] + (goNoGo === 'NO_GO' && incomplete ? ', and incomplete' : '');

/** "Student solo minimums": how every output names the set that it was judged by. */
export function minimumsTitle({
  defaults,
  minimumsName = 'Your',
}: Pick<BriefingRequest, 'defaults' | 'minimumsName'>): string {
  if (defaults) return 'Default minimums';
  return /\b(?:minim(?:ums?|a)|mins|limits)$/i.test(minimumsName)
    ? minimumsName
    : `${minimumsName} minimums`;
}

/** "7 Jan 09:00 local (16:00Z)". Absent for a briefing of now. */
export const plannedTime = (request: BriefingRequest, { timeZone }: Wording): string | undefined =>
  isLater(request) ? formatLocalAndZulu(request.at!, timeZone, request.now) : undefined;
