import { OBSTACLE_KIND } from '../obstacle';
import { textBefore } from '../regex';
import type { Closure, NotamFields, NotamType } from '../types';
import { isGround } from './subjects';
import { has, tokenize } from './tokens';

const US_KEYWORD =
  /^(?:[A-Z]{2} ?\.{2,3} ?){0,8}(RWY|TWY|APRON|AD|OBST|NAV|COM|SVC|AIRSPACE|ODP|SID|STAR|CHART|DATA|DVA|IAP|VFP|ROUTE|SPECIAL|SECURITY)\b/;
const PROCEDURE_KEYWORDS = ['ODP', 'SID', 'STAR', 'CHART', 'DATA', 'DVA', 'IAP', 'VFP'];
const PROCEDURE_TITLE =
  /^\[US DOD PROCEDURAL|\b(?:AMDT ?\d+[A-Z]?|ORIG(?:-+[A-Z])?|DEPARTURE|ARRIVAL)(?: \(RNAV\))? ?\.\./;
const PLAIN_KEYWORDS = ['RWY', 'TWY', 'APRON', 'NAV'];
const RESTRICTS_FLIGHT =
  /\b(?=[AFPRST])(?:FLIGHT RESTRICTIONS?|FLT RESTRICTIONS?|TFR|SECURITY (?:INSTRUCTIONS|NOTICE)|PROHIBITION|(?:TEMPO|TEMPORARY) (?:RESTRICTED|PROHIBITED|DANGER) AREA|(?:RESTRICTED|PROHIBITED) AREA [^.]{0,60}\b(?:ACT|ACTIVE|ACTIVATED|ESTABLISHED)|(?:FIR|AIRSPACE) (?:IS |REMAINS )?(?:CLSD|CLOSED))\b|^AIRSPACE [RP]-?\d{2,4}[A-Z]{0,2} ACT\b/;
/** Each choice of that pattern holds one of these, which are much faster to look for. */
const RESTRICTION_STEMS = ['RESTRICT', 'TFR', 'SECURITY', 'PROHIBIT', 'DANGER', ' CL', ' ACT'];
/** It points to a publication, changes a military procedure, or is the FAA's set text on radio altimeters. */
const ANNOUNCEMENT =
  /^TRIGGER|^.{0,120} AIP SUP .{0,12}SUBJECT|^(?:AERODROME )?(?:STANDARD (?:INSTRUMENT|TERMINAL)|(?:RADAR )?INSTRUMENT APPROACH|OBSTACLE DEPARTURE|TAKE-?OFF MINIMUMS)|^(?:AD AP |AIRSPACE )?RDO ALTIMETER UNREL/;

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

export const saysClosed = (text: string): boolean =>
  text.includes('CLSD') || text.includes('CLOSED');

/** An amendment to an instrument procedure, whose notes name closures and cranes only in passing. */
export const isProcedure = (body: string, keyword = keywordOf(body)): boolean =>
  PROCEDURE_KEYWORDS.includes(keyword) ||
  ((body.includes('..') || body.startsWith('[')) &&
    PROCEDURE_TITLE.test(textBefore(body.slice(0, 200), /CLSD|CLOSED/)));

function typeOfFreeText(opening: string): NotamType {
  const tokens = tokenize(opening, 0, opening.length, '');
  const isTall = OBSTACLE_KIND.test(opening) && /\b(?:AGL|A?MSL|ERECTED)\b/.test(opening);
  if (isTall || has(tokens, 'obstacle') || opening.includes('OBST')) return 'OBSTACLE';
  if (isGround(tokens[0])) return 'OTHER';
  if (has(tokens, 'navaid')) return 'NAVAID';
  if (has(tokens, 'airspace') || has(tokens, 'drones')) return 'AIRSPACE';
  return has(tokens, 'runway') ? 'RUNWAY' : 'OTHER';
}

/**
 * What the issuer files a notice under. `field` is the airport or a runway, `ground` a taxiway, a
 * light or a service, and `air` airspace, an obstacle or a navaid. Any may turn to the field in its
 * text, but a `publication` or a procedure only by closing it.
 */
export type Topic = 'field' | 'ground' | 'air' | 'publication';

const GROUND_KEYWORDS = ['TWY', 'APRON', 'SVC', 'COM'];

/** By the Q code, then the U.S. keyword. A notice that shows no other topic is about the field. */
export function topicOf({ body, format, qCode }: NotamFields, keyword: string): Topic {
  const subject = qCode && !qCode.startsWith('QXX') ? qCode.slice(1, 3) : undefined;
  if (format === 'fdc' || subject?.startsWith('P')) return 'publication';
  if ((keyword === '' || body.includes('RDO ALT')) && ANNOUNCEMENT.test(body)) return 'publication';
  if (subject ? subject === 'FA' || subject === 'MR' : ['', 'AD', 'RWY'].includes(keyword))
    return 'field';
  const isOnGround = subject ? 'CFLMS'.includes(subject[0]!) : GROUND_KEYWORDS.includes(keyword);
  return isOnGround ? 'ground' : 'air';
}

export function classify(
  { body, format, qCode = '' }: NotamFields,
  keyword: string,
  closures: Closure[]
): NotamType {
  const surfaces = closures.filter(({ subject }) => subject !== 'facility');
  if (surfaces.length > 0)
    return surfaces.every(({ limitation }) => limitation) ? 'RESTRICTION' : 'CLOSURE';
  if (keyword === 'OBST') return 'OBSTACLE';
  const opening = body.slice(0, 200);
  const mayRestrict =
    !PLAIN_KEYWORDS.includes(keyword) && RESTRICTION_STEMS.some((stem) => opening.includes(stem));
  if (keyword === 'SECURITY' || (mayRestrict && RESTRICTS_FLIGHT.test(opening)))
    return 'RESTRICTION';
  if (qCode && /^Q(?:FA|MR)(?:L[BHINPRTV]|A[PR])/.test(qCode)) return 'RESTRICTION';
  if (keyword && (format !== 'icao' || (qCode.startsWith('QXX') && keyword !== 'AD'))) {
    if (keyword === 'AD' && opening.includes('AREA DEFINED AS')) return 'AIRSPACE';
    return TYPE_OF_KEYWORD[keyword] ?? 'OTHER';
  }
  return TYPE_OF_Q_CODE.find(([code]) => code.test(qCode))?.[1] ?? typeOfFreeText(opening);
}
