import { splitOn } from '../regex';
import { LIGHTING, NAVAID } from './outage';
import { RUNWAY_LIST, SURFACE } from './runways';
import { CLOSED_GLOBAL, saysClosed } from './statements';
import { LOCATION_WORD } from './subjects';

export const RUNWAY = String.raw`(?:ALL |BOTH |${SURFACE} )?(?:RWYS?|RUNWAYS?)(?:[ -]?${RUNWAY_LIST}| ALL)?`;
export const AIRPORT = '(?:AD AP|AD|AP|AERODROME|AIRPORT|AIRFIELD)';

const TAXIWAY = String.raw`(?:ALL )?(?:TWYS?|TAXIWAYS?)(?: [A-Z]\d{0,2})?`;
/** An airport that may not be filed as an alternate is open. */
const AS_ALTERNATE = String.raw` (?:AS|FOR)(?: \w+){0,3} (?:ALTN|ALTERNATES?|DIVERSIONS?)\b`;
export const UNUSABLE = `(?:NOT (?:AVBL|AVAILABLE|USE?ABLE)|UNAVBL|UNAVAILABLE|UNUSE?ABLE)(?!${AS_ALTERNATE})`;
const OUT_OF_USE =
  String.raw`(?:${UNUSABLE}( (?:FOR|TO)(?! MAINT| WIP| WORK| CONST| REPAIR))?` +
  String.raw`|NOT (?:OPN|OPEN|TO BE USED|IN (?:SERVICE|OPERATION))|(?:NOT |NON[ -]?)(?:OPR|OPERATIONAL)|INOP|INOPERATIVE|UNFIT(?: FOR USE)?|U/S|UNSERVICEABLE|OUT OF (?:SERVICE|SER|USE|OPERATION)|OTS|DECOMMISSIONED|ABANDONED|WITHDRAWN(?: (?:FM|FROM) (?:SERVICE|SER|USE))?|SUSPENDED` +
  String.raw`|(UNSAFE|FLOODED|BLOCKED|OBSTRUCTED|CLOSURE|CLOSE(?! TO| PROX| PARALLEL)|CLD|SHUT|(?:USED (?:AS|FOR)|(?:DOWNGRADED|CONVERTED) (?:TO|INTO))(?: AN?| ACFT)? (?:TWY|TAXIWAY|APRON|PARKING|PRKG)))\b`;
/** Other words for closed. They count only straight after a runway or the airport. */
const SUBJECT_OUT_OF_USE = new RegExp(
  String.raw`(?=[ABRT])\b((?:${RUNWAY.replace(`|${SURFACE} `, '')}(?: (?:[NSEW]{1,2}|FIRST|LAST) \d+ ?(?:FT|M)| ${SURFACE})?|${TAXIWAY}|${AIRPORT})(?: IS| ARE| WILL BE)?(?: TEMPO| TEMPORARILY| COMPLETELY)?)(?: OPS| OPERATIONS)? ${OUT_OF_USE}`,
  'g'
);
const SAYS_OUT_OF_USE = new RegExp(` ${OUT_OF_USE}`);
const CLOSURE_OF = new RegExp(
  String.raw`^(?:TEMPO |TEMPORARY )?CLOSURE OF (?:THE )?(${RUNWAY}|${AIRPORT})\b(?=( DUE|$)|)`
);
const BLOCKED_BY = new RegExp(
  String.raw`^((?:DISABLED|CRASHED|STRANDED) (?:ACFT|AIRCRAFT|VEHICLE)) ON (?:THE )?(${RUNWAY})$`
);
const STILL_A_TAXIWAY =
  /(?<!EXC|EXCEPT|NOT|NO),? (?:BUT |AND )?(?:(?:AVBL|AVAILABLE|USABLE|OPN|OPEN) (?:ONLY )?(?:FOR|AS) (?:A )?(?:TAX\w*|TWY|XNG)(?: OPS)?(?: ONLY)?|TAX\w* (?:PERMITTED|ALLOWED)|NOW TWY \w{1,3})$/;
const WHOLE_FIELD =
  /^(?:(?:AD )?SNOCLO\b|(?:ALL |THE )?(?:MOV|MOVEMENT|MANOEUVRING|MANEUVERING) AREAS? (?:IS |ARE )?(?:CLSD|CLOSED)\b)/;
const OPENS_WITH_CLOSURE = new RegExp(
  `^(?:${CLOSURE_OF.source}|${BLOCKED_BY.source}|${WHOLE_FIELD.source})`
);
/** Words that can come before a subject without changing what is out of use. */
const LEAD_IN = new RegExp(
  String.raw`\b(?:${RUNWAY}|${TAXIWAY}|${AIRPORT}|${SURFACE}|THE|AND|NOT AVBL|WIP|WORKS?|STAGE|CAUTION|CTN|NOTE|\d\d?)\b|[-,:) ]`,
  'g'
);
const SERVICE =
  /^(?!DUE).*\b(?:ATIS|AWOS|ASOS|METAR|TAF|WX|FREQ|RADAR|FUEL|AVGAS|JET|RFFS|CUSTOMS)\b/;
const IS_AIRPORT = new RegExp(`^${AIRPORT}`);
/** Only the opening of a sentence is searched for other words for closed. */
const REWORDED_LENGTH = 300;

/** In "ILS RWY 08 U/S" it is the ILS that is out, and in "DUE WIP RWY 08 U/S" the runway. */
function isRealSubject(ahead: string, subject: string): boolean {
  const clause = splitOn(ahead, CLOSED_GLOBAL).pop() ?? '';
  if (clause.replace(LEAD_IN, '') === '') return true;
  if (LIGHTING.test(clause) || NAVAID.test(clause) || SERVICE.test(clause)) return false;
  // Any other words ahead of "AD" are its name.
  if (IS_AIRPORT.test(subject) && !LOCATION_WORD.test(clause)) return true;
  return /^(?:DUE|OWING|BECAUSE)\b/.test(clause) && !/\b(?:FOR|ON|OF|AT) $/.test(clause);
}

/** Rewrites "RWY 08 NOT AVBL" and the like with "CLSD". A vague word is kept as a proviso. */
export function rewriteAsClosure(sentence: string): string {
  let opening = sentence.slice(0, REWORDED_LENGTH);
  if (OPENS_WITH_CLOSURE.test(opening))
    opening = opening
      .replace(CLOSURE_OF, (_, subject, end?: string) =>
        end === undefined ? `${subject} CLSD IN PART OR WHOLE` : `${subject} CLSD`
      )
      .replace(BLOCKED_BY, '$2 CLSD BLOCKED DUE $1')
      .replace(WHOLE_FIELD, 'AD CLSD');
  if (SAYS_OUT_OF_USE.test(opening)) {
    opening = opening.replace(
      SUBJECT_OUT_OF_USE,
      (all, subject, forWhom, vague = '', at: number, text: string) =>
        isRealSubject(text.slice(0, at), subject)
          ? `${subject} CLSD ${forWhom ? 'TO' : vague}`.trim()
          : all
    );
  }
  const isRunwayClosure = /^(?:RWY|RUNWAY)/.test(opening) && saysClosed(opening);
  if (isRunwayClosure) opening = opening.replace(STILL_A_TAXIWAY, ' EXC TAX');
  return opening + sentence.slice(REWORDED_LENGTH);
}
