import type { Closure } from '../types';
import { applicabilityOf } from './applicability';
import { AIRPORT, FORBIDDEN, RUNWAY } from './rewording';
import { subjectsOf } from './subjects';
import { termsOf } from './terms';

const SUBJECT = `^(?:THE )?(${RUNWAY}|${AIRPORT})(?: IS| ARE| WILL BE)?`;
const OPEN = '(?:AVBL|AVAILABLE|OPN|OPEN)';
const PERMISSION = '(?:PPR|PN|PRIOR (?:PERMISSION|NOTICE|APPROVAL))';
const NOTICE_PERIOD = String.raw`(?:\d+ ?(?:MIN|HR|HOUR)[A-Z]* )?`;
const VISITORS = '(?:VFR|GA|GENERAL AVIATION|PRIVATE|TRANSIENT|VISITING|ITINERANT)';

/** Each gives the subject, and then the terms as they would follow "CLSD". */
const FORMS: [pattern: string, terms: (words: string) => string][] = [
  [
    `${SUBJECT} (?:RESTRICTED|RSTD|LTD|LIMITED|RESERVED) (?:TO|FOR) (?!RFFS|ARFF)(.+?)(?: ONLY)?$`,
    (who) => `EXC ${/\d|CODE/.test(who) ? 'MAX ' : ''}${who}`,
  ],
  [`${SUBJECT} ${OPEN} ONLY (?:(?:TO|FOR) )?(.+)`, (who) => `EXC ${who}`],
  [`${SUBJECT} ${OPEN} (?!AS )(?:(?:TO|FOR) )?(.+?) ONLY\\b`, (who) => `EXC ${who}`],
  [`${SUBJECT} ${FORBIDDEN} (?:TO|FOR) (.+)`, (who) => `TO ${who}`],
  [
    `${SUBJECT} (?:${OPEN} )?(?:WITH |ON |BY |STRICTLY )?${NOTICE_PERIOD}${PERMISSION}\\b(?! (?:NOT|NO|NUMBERS?|PHONE|TEL|EMAIL|REQUESTS?)\\b|.{0,20} FOR .{0,20}(?:FUEL|PRKG|PARKING|CUSTOMS|HANDLING|HANGAR))(?:.{0,30}? FOR (.+))?`,
    (who) => (who ? `TO ${who} EXC PPR` : 'EXC PPR'),
  ],
  [`${SUBJECT} (?:NOW PRIVATE|OFFICIAL BUSINESS ONLY)`, () => 'EXC PPR'],
  [
    `^()${PERMISSION} (?:REQUIRED |RQRD )?FOR (?:ALL )?(?:${VISITORS} |ACFT$|TFC$|FLT$)`,
    () => 'EXC PPR',
  ],
  [
    `^(?:(${AIRPORT}) )?(?:ALL )?(${VISITORS}) (?:FLTS?|FLIGHTS?|TFC|TRAFFIC|ACFT|OPS) (?:ARE |IS )?${FORBIDDEN}`,
    (who) => `TO ${who}`,
  ],
  // A braking report that names no runway cannot be given to one.
  [`^(${AIRPORT}) ALL (?:SFC|RWYS?) FICON .{0,80}\\bBA (?:MEDIUM|POOR|NIL)`, () => 'WHEN SLIPPERY'],
];
const READERS = FORMS.map(([pattern, terms]) => ({ pattern: new RegExp(pattern), terms }));
const MAX_SENTENCE_LENGTH = 300;

/** A sentence that keeps some pilots off the airport or a runway without calling it closed. */
export function readLimitations(sentence: string): Closure[] {
  const limitation = sentence.slice(0, MAX_SENTENCE_LENGTH);
  for (const { pattern, terms } of READERS) {
    const match = pattern.exec(limitation);
    if (!match) continue;
    const applies = applicabilityOf(termsOf(` ${terms(match[2] ?? '')}`));
    return subjectsOf(match[1] || 'AD').map(({ subject, runwayEnds, allRunways, what }) => ({
      subject,
      runwayEnds,
      allRunways,
      what,
      limitation,
      applies: subject === 'unknown' && applies === 'closed' ? 'mayApply' : applies,
    }));
  }
  return [];
}
