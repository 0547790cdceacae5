import type { TimeSpan } from '../../time';
import type { Notam, NotamFields } from '../types';
import { classify, isProcedure, topicOf } from './classify';
import { readClosures } from './closures';
import { afterHours, readHours } from './hours';
import { withoutLifted } from './lifted';
import { readObstacle } from './obstacle';
import { readOutage, readUnlitRunways } from './outage';
import { withoutRestatedPeriod } from './restated';
import { readRunwayConditions } from './runwayConditions';
import { saysClosed } from './statements';
import { isRoutineThroughout } from './topics';

export type Meaning = Pick<
  Notam,
  'type' | 'closures' | 'runwayConditions' | 'outage' | 'obstacle' | 'unlit' | 'toRead'
>;
export const noMeaning = (): Meaning => ({ type: 'OTHER', closures: [], runwayConditions: [] });

/** The issuer says that use of the airport or a runway is limited, on request, or withdrawn. */
const CODED_LIMIT = /^Q(?:FA|MR)(?:L.|A[MPRU])$/;
const REFERENCE = / REF:? (?:MIL ?)?AIP\b.*?(?=\. |$)/g;

/** The English message, without references, the mark of an unverified report, or common misspellings. */
function messageIn(body: string): string {
  const english = body.startsWith('TESTO ') ? body.replace(/^.*ENGLISH TEXT: ?/, '') : body;
  const message = english.includes(' REF') ? english.replace(REFERENCE, '') : english;
  const spelt = message.includes('R/W') ? message.replace(/\bR\/WY?(?= ?\d)/g, 'RWY') : message;
  return (spelt.startsWith('(U) ') ? spelt.slice(4) : spelt).replace(' CSLD', ' CLSD');
}

/** A notice about the airport or a runway is judged, known to be routine, or left `toRead`. */
export function meaningOf(fields: NotamFields, validity: TimeSpan): Meaning {
  const { format, qCode = '' } = fields;
  if (isProcedure(fields.body) && !qCode.endsWith('LC')) return noMeaning();
  if (fields.body.startsWith('OBST ') && !saysClosed(fields.body)) {
    return { ...noMeaning(), type: 'OBSTACLE', obstacle: readObstacle(fields.body) };
  }
  const body = messageIn(fields.body);
  const topic = topicOf(body, format, qCode);
  const ofTheField = topic === 'field';
  const runwayConditions = topic === 'air' ? [] : readRunwayConditions(body, ofTheField);
  const hours = ofTheField ? readHours(body, validity) : undefined;
  const limits = topic === 'air' ? body : withoutRestatedPeriod(withoutLifted(body), validity);
  // A notice that only lifts a limit may keep that limit's Q code.
  const limitCode = limits === '' && body !== '' ? '' : qCode;
  const closures = hours
    ? [...readClosures(afterHours(limits), { qCode: '', topic, isReport: false }), hours]
    : readClosures(limits, { qCode: limitCode, topic, isReport: runwayConditions.length > 0 });
  const classified = classify(body, closures, { usesKeywords: format !== 'icao', qCode });
  const limitsUse =
    classified === 'CLOSURE' || (classified === 'RESTRICTION' && closures.length > 0);
  const type = runwayConditions.length > 0 && !limitsUse ? 'RUNWAY' : classified;
  const isJudged = runwayConditions.some(({ worstCode }) => worstCode !== undefined);
  return {
    type,
    closures,
    runwayConditions,
    obstacle: type === 'OBSTACLE' ? readObstacle(body) : undefined,
    outage: limitsUse || type === 'OBSTACLE' ? undefined : readOutage(body),
    unlit: topic === 'air' && !body.startsWith('SVC') ? undefined : readUnlitRunways(body, qCode),
    toRead:
      CODED_LIMIT.test(qCode) ||
      (ofTheField && !isJudged && !isRoutineThroughout(body)) ||
      undefined,
  };
}
