import { textBefore } from '../regex';
import type { Closure, Notam, NotamType } from '../types';
import { withoutPrerequisite } from './audience';
import { OBSTACLE_KIND } from './obstacle';
import { NAVAID } from './outage';
import { CLOSED } from './statements';
import { anyWord } from './wordPattern';

const US_KEYWORD =
  /^(?:[A-Z]{2} ?\.{2,3} ?){0,8}(RWY|TWY|APRON|AD|OBST|NAV|COM|SVC|AIRSPACE|ODP|SID|STAR|CHART|DATA|DVA|IAP|VFP|ROUTE|SPECIAL|SECURITY)\b/;
const PROCEDURE_KEYWORD = /^(?:ODP|SID|STAR|CHART|DATA|DVA|IAP|VFP)$/;
const PROCEDURE_TITLE =
  /^\[US DOD PROCEDURAL|\b(?:AMDT ?\d+[A-Z]?|ORIG(?:-+[A-Z])?|DEPARTURE|ARRIVAL)(?: \(RNAV\))? ?\.\./;
const RESTRICTS_FLIGHT =
  /\b(?=[AFPRST])(?:FLIGHT RESTRICTIONS?|FLT RESTRICTIONS?|TFR|SECURITY (?:INSTRUCTIONS|NOTICE)|PROHIBITION|(?:TEMPO|TEMPORARY) (?:RESTRICTED|PROHIBITED|DANGER) AREA|(?:RESTRICTED|PROHIBITED) AREA [^.]{0,60}\b(?:ACT|ACTIVE|ACTIVATED|ESTABLISHED)|(?:FIR|AIRSPACE) (?:IS |REMAINS )?(?:CLSD|CLOSED))\b|^AIRSPACE [RP]-?\d{2,4}[A-Z]{0,2} ACT\b/;
const LIMITS_USE = anyWord(
  'PPR|PRIOR PERMISSION|RESTRICTED TO|RSTD TO|LTD TO|LIMITED TO|PROHIBITED|OFFICIAL BUSINESS ONLY|NOW PRIVATE'
);
const AIRSPACE_ACTIVITY = anyWord(
  'AIRSPACE|S?UAS|UAV|RPAS?|DRONES?|PJE|PARACHUTE|AEROBATICS?|FIRING|MOA|AWY|AIRWAY|FIREWORKS|LASER|AREA DEFINED AS'
);

const TYPE_OF_KEYWORD: Record<string, NotamType> = {
  RWY: 'RUNWAY',
  OBST: 'OBSTACLE',
  NAV: 'NAVAID',
  AIRSPACE: 'AIRSPACE',
  ROUTE: 'AIRSPACE',
};
const TYPE_OF_Q_CODE: [RegExp, NotamType][] = [
  [/^QO[BL]/, 'OBSTACLE'],
  [/^QR[PRTO](?!C[DN])/, 'RESTRICTION'],
  [/^Q(?:[IN]|G[AW])/, 'NAVAID'],
  [/^Q(?:M[BCDHORSTUW]|L[ACEFHIJKLMPRSTVZ])/, 'RUNWAY'],
  [/^Q[ARW]/, 'AIRSPACE'],
  [/^Q(?:[CKPS]|O[AER]|M[KNPXY]|L[WXY])/, 'OTHER'],
];

export const keywordOf = (body: string): string => US_KEYWORD.exec(body)?.[1] ?? '';

/** An amendment to an instrument procedure, whose notes name closures and cranes only in passing. */
export const isProcedure = (body: string): boolean =>
  PROCEDURE_KEYWORD.test(keywordOf(body)) ||
  ((body.includes('..') || body.startsWith('[')) &&
    PROCEDURE_TITLE.test(textBefore(body.slice(0, 200), CLOSED)));

function typeOfFreeText(opening: string): NotamType {
  const isTower = /\b(?:CONTROL|CTL|ATC) TOWER\b|\bTOWER\b(?!.*\b(?:AGL|MSL)\b)/.test(opening);
  const isTall =
    OBSTACLE_KIND.test(opening) && !isTower && /\b(?:AGL|A?MSL|ERECTED)\b/.test(opening);
  if (isTall || /\b(?:OBST|OBSTACLES?|OBSTRUCTIONS?|CRANES?)\b/.test(opening)) return 'OBSTACLE';
  if (/^(?:TWY|TAXIWAY|APRON)\b/.test(opening)) return 'OTHER';
  if (NAVAID.test(opening)) return 'NAVAID';
  if (AIRSPACE_ACTIVITY.test(opening)) return 'AIRSPACE';
  return /\b(?:RWY|RUNWAY|RSC)/.test(opening) ? 'RUNWAY' : 'OTHER';
}

/**
 * `field` is the airport or a runway. `ground` is a taxiway, a light or a service, whose notice may
 * go on to say what follows for the field. `air` is airspace, an obstacle, a navaid or a procedure.
 */
export type Topic = 'field' | 'ground' | 'air';

const OPENS_ELSEWHERE =
  /^(?:\S+ ){0,3}?(?:TWYS?|TAXIWAYS?|TAXI ?LANES?|TXL|APRONS?|APN|RAMPS?|STANDS?|PARKING|PRKG|GATES?)\b/;

/** By the issuer's Q code, then the U.S. keyword. A notice that shows no other topic is about the field. */
export function topicOf(body: string, format: Notam['format'], qCode: string): Topic {
  if (qCode && !qCode.startsWith('QXX')) {
    if (/^Q(?:FA|MR)/.test(qCode)) return 'field';
    return /^Q[CFLMS]/.test(qCode) ? 'ground' : 'air';
  }
  if (format === 'fdc') return 'air';
  const keyword = keywordOf(body);
  if (keyword === 'AD' || keyword === 'RWY') return 'field';
  if (keyword) return keyword === 'TWY' || keyword === 'APRON' ? 'ground' : 'air';
  const opening = withoutPrerequisite(textBefore(body.slice(0, 200), /\.(?: |$)|\b(?:DUE|EXC)\b/));
  const type = typeOfFreeText(opening);
  if ((type !== 'RUNWAY' && type !== 'OTHER') || RESTRICTS_FLIGHT.test(opening)) return 'air';
  return OPENS_ELSEWHERE.test(textBefore(opening, /\b(?:RWY|AD|PPR|NO)\b/)) ? 'ground' : 'field';
}

export function classify(
  body: string,
  closures: Closure[],
  { usesKeywords, qCode = '' }: { usesKeywords: boolean; qCode?: string }
): NotamType {
  const surfaces = closures.filter(({ subject }) => subject !== 'facility');
  if (surfaces.length > 0) {
    return surfaces.every(({ limitation }) => limitation) ? 'RESTRICTION' : 'CLOSURE';
  }
  const keyword = keywordOf(body);
  const opening = body.slice(0, 200);
  if (keyword === 'OBST') return 'OBSTACLE';
  if (keyword === 'SECURITY' || RESTRICTS_FLIGHT.test(opening)) return 'RESTRICTION';
  const limitsField = keyword === 'AD' || keyword === 'RWY' || /^Q(?:FA|MR)/.test(qCode);
  const limitsByCode = /^Q(?:FA|MR)(?:L[BHINPRTV]|A[PR])/.test(qCode);
  if (limitsByCode || (limitsField && LIMITS_USE.test(opening) && !/\bFUEL\b/.test(opening))) {
    return 'RESTRICTION';
  }
  if (usesKeywords && keyword) {
    if (keyword === 'AD' && /\bAREA DEFINED AS\b/.test(opening)) return 'AIRSPACE';
    return TYPE_OF_KEYWORD[keyword] ?? 'OTHER';
  }
  return TYPE_OF_Q_CODE.find(([code]) => code.test(qCode))?.[1] ?? typeOfFreeText(opening);
}
