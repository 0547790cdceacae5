import { splitOn } from '../regex';
import { MOVEMENTS } from './applicability';
import { LIGHTING, NAVAID } from './outage';
import { RUNWAY_LIST } from './runways';
import { saysClosed } from './screening';
import { CLOSED_GLOBAL } from './statements';
import { LOCATION_WORD } from './subjects';

export const RUNWAY = String.raw`(?:ALL )?(?:RWYS?|RUNWAYS?)(?: ?${RUNWAY_LIST}| ALL)?`;
export const AIRPORT = '(?:AD AP|AD|AP|AERODROME|AIRPORT|AIRFIELD)';
export const FORBIDDEN =
  '(?:PROHIBITED|SUSPENDED|FORBIDDEN|NOT (?:PERMITTED|ALLOWED|AUTH|AUTHORI[SZ]ED|ACCEPTED|POSSIBLE))';

const TAXIWAY = String.raw`(?:ALL )?(?:TWYS?|TAXIWAYS?)(?: [A-Z]\d{0,2})?`;
const SURFACE = '(?:GRASS|TURF|GRAVEL|SEALED|UNSEALED|PAVED|ASPH|MAIN)';
/** An airport that may not be filed as an alternate is open. */
export const AS_ALTERNATE = String.raw` (?:AS|FOR)(?: \w+){0,3} (?:ALTN|ALTERNATES?|DIVERSIONS?)\b`;
/** Other words for closed. They count only straight after a runway or the airport. */
const OUT_OF_USE = new RegExp(
  String.raw`(?=[ART])\b((?:${RUNWAY}(?: (?:[NSEW]{1,2}|FIRST|LAST) \d+ ?(?:FT|M)| ${SURFACE})?|${TAXIWAY}|${AIRPORT})(?: IS| ARE| WILL BE)?(?: TEMPO| TEMPORARILY| COMPLETELY)?)(?: OPS| OPERATIONS)? ` +
    String.raw`(?:(?:NOT (?:AVBL|AVAILABLE|USABLE)|UNAVBL|UNAVAILABLE|UNUSABLE)(?!${AS_ALTERNATE})( FOR(?! MAINT| WIP| WORK| CONST| REPAIR))?` +
    String.raw`|NOT (?:OPN|OPEN|TO BE USED)|(?:NOT |NON[ -]?)(?:OPR|OPERATIONAL)|INOP|INOPERATIVE|UNFIT(?: FOR USE)?|U/S|UNSERVICEABLE|OUT OF (?:SERVICE|SER|USE)|OTS|DECOMMISSIONED|ABANDONED|WITHDRAWN(?: (?:FM|FROM) (?:SERVICE|SER|USE))?|SUSPENDED` +
    String.raw`|(UNSAFE|FLOODED|BLOCKED|OBSTRUCTED|CLOSURE|CLOSE(?! TO| PROX| PARALLEL)|CLD|SHUT))\b`,
  'g'
);
const CLOSURE_OF = new RegExp(
  String.raw`^(?:TEMPO |TEMPORARY )?CLOSURE OF (?:THE )?(${RUNWAY}|${AIRPORT})\b`
);
const DO_NOT_USE = new RegExp(
  String.raw`^(?:DO NOT USE (${RUNWAY})|USE OF (?:THE )?(${RUNWAY}|${AIRPORT})(?: IS)? ${FORBIDDEN})`
);
const TAXI_ONLY = new RegExp(
  String.raw`^(${RUNWAY}) (?:AVBL|AVAILABLE|LTD|LIMITED|RESTRICTED|OPN) (?:(?:FOR|TO) TAX\w* ONLY|ONLY (?:FOR|AS) (?:TAX\w*|TWY))`
);
const STILL_A_TAXIWAY =
  /(?<!EXC|EXCEPT|NOT|NO),? (?:BUT |AND )?(?:(?:AVBL|AVAILABLE|USABLE|OPN|OPEN) (?:FOR|AS) (?:A )?(?:TAX\w*|TWY|XNG)(?: ONLY)?|TAX\w* (?:PERMITTED|ALLOWED)|NOW TWY \w{1,3})$/;
const BARRED = new RegExp(
  String.raw`^(?:${AIRPORT} )?(?:(${RUNWAY}) )?(?:ALL |(NO ))?(${MOVEMENTS})(?: (?:ON |FM |FROM )?(${RUNWAY}))?(?: IS| ARE)? (?:(${FORBIDDEN})|PERMITTED|ALLOWED|POSSIBLE)\b(?! (?:FM|FROM|AT|ON) (?:TWY|TAXIWAY|INT))`
);
const ALL_FLYING_BARRED = new RegExp(
  `^ALL (?:(?:FLT |FLIGHT |ACFT )?(?:OPS|OPERATIONS)|FLTS?|FLIGHTS) (?:ARE )?(?=${FORBIDDEN}(?! WI| IN | OVER))`
);
const WHOLE_FIELD =
  /^(?:(?:AD )?SNOCLO\b|(?:ALL |THE )?(?:MOVEMENT|MANOEUVRING|MANEUVERING) AREAS? (?:IS |ARE )?(?:CLSD|CLOSED)\b)/;
/** Words that can come before a subject without changing what is out of use. */
const LEAD_IN = new RegExp(
  String.raw`\b(?:${RUNWAY}|${TAXIWAY}|${AIRPORT}|${SURFACE}|THE|AND|NOT AVBL|WIP|WORKS?|STAGE|CAUTION|CTN|NOTE|\d\d?)\b|[-,:) ]`,
  'g'
);
const SERVICE =
  /^(?!DUE).*\b(?:ATIS|AWOS|ASOS|METAR|TAF|WX|FREQ|RADAR|FUEL|AVGAS|JET|RFFS|CUSTOMS)\b/;
const IS_AIRPORT = new RegExp(`^${AIRPORT}`);
const SUBJECT_WORDS = 'WY,WAY,AD ,AP ,AERODROME,AIRPORT,AIRFIELD'.split(',');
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

/** The forms that open a sentence. */
const withOpeningReworded = (text: string) =>
  text
    .replace(CLOSURE_OF, '$1 CLSD IN PART OR WHOLE')
    .replace(DO_NOT_USE, '$1$2 CLSD')
    .replace(TAXI_ONLY, '$1 CLSD EXC TAX')
    .replace(WHOLE_FIELD, 'AD CLSD')
    .replace(ALL_FLYING_BARRED, 'AD CLSD ALL OPS ')
    .replace(BARRED, (all, ahead, no, movements, behind, forbidden) =>
      no || forbidden ? `${ahead ?? behind ?? 'AD'} CLSD TO ${movements}` : all
    );

/** Rewrites "RWY 08 NOT AVBL" and the like with "CLSD". A vague word is kept as a proviso. */
export function rewriteAsClosure(sentence: string): string {
  let opening = withOpeningReworded(sentence.slice(0, REWORDED_LENGTH));
  if (SUBJECT_WORDS.some((word) => opening.includes(word))) {
    opening = opening.replace(
      OUT_OF_USE,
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
