import { LIGHTING, NAVAID } from './outage';
import { RUNWAY_LIST } from './runways';
import { itemsOf, LANDMARK_LINK, nounsIn } from './subjects';

/** The words on each side of one "CLSD". */
export interface Statement {
  before: string;
  after: string;
}

export const CLOSED = /\b(?:CLSD|CLOSED)\b/;
const RUNWAY = String.raw`(?:ALL )?(?:RWYS?|RUNWAYS?)(?: ?${RUNWAY_LIST}| ALL)?`;
const AIRPORT = '(?:AD AP|AD|AP|AERODROME|AIRPORT|AIRFIELD)';
const MOVEMENT = '(?:LDGS?|LANDINGS?|TKOFS?|TAKE-?OFFS?)';

/** Other words for closed. They count only straight after a runway or the airport. */
const OUT_OF_USE = new RegExp(
  String.raw`\b((?:${RUNWAY}(?: (?:[NSEW]{1,2}|FIRST|LAST) \d+ ?(?:FT|M))?|${AIRPORT})(?: IS| ARE| WILL BE)?(?: TEMPO| TEMPORARILY)?)(?: OPS| OPERATIONS)? ` +
    String.raw`(?:NOT (?:AVBL|AVAILABLE|USABLE|OPN|OPEN)|UNAVBL|UNAVAILABLE|UNUSABLE|U/S|UNSERVICEABLE|OUT OF (?:SERVICE|SER|USE)|OTS|DECOMMISSIONED|ABANDONED|WITHDRAWN|SUSPENDED|(UNSAFE|BLOCKED|OBSTRUCTED|CLOSURE|CLOSE(?! TO| PROX| PARALLEL)|CLD|SHUT))\b`,
  'g'
);
const CLOSURE_OF = new RegExp(
  String.raw`^(?:TEMPO |TEMPORARY )?CLOSURE OF (?:THE )?(${RUNWAY}|${AIRPORT})\b`
);
const TAXI_ONLY = new RegExp(
  String.raw`^(${RUNWAY}) (?:AVBL|AVAILABLE|LTD|LIMITED|RESTRICTED|OPN) (?:(?:FOR|TO) TAX\w* ONLY|ONLY (?:FOR|AS) (?:TAX\w*|TWY))`
);
const BARRED = new RegExp(
  String.raw`^(?:${AIRPORT} )?(?:(${RUNWAY}) )?(?:ALL )?(${MOVEMENT}(?:(?: AND | OR |/)${MOVEMENT})?)(?: (?:ON |FM |FROM )?(${RUNWAY}))?(?: IS| ARE)? (?:PROHIBITED|SUSPENDED|FORBIDDEN|NOT (?:PERMITTED|ALLOWED|AUTH|AUTHORIZED))\b`
);
const ONLY_SUBJECTS = new RegExp(String.raw`^(?:(?:${RUNWAY}|${AIRPORT}|AND|,)(?: |(?=,)))*$`);
const CONDITION =
  /\b(?:WHEN|WHENEVER|WHILE|IF|UNLESS|AFTER|DURING HOURS)(?: THE)?(?: CONTROL| CTL)? $/;
const USED_AS_ADJECTIVE = /^ (?:TRAFFIC|TFC|PATTERNS?|CIRCUITS?|FIELD|AIRSPACE|LOOP)\b/;
/** Only the opening of a sentence is searched for other words for closed. */
const REWORDED_LENGTH = 300;

/** In "ILS RWY 08 U/S" it is the ILS that is out, and in "DUE WIP RWY 08 U/S" the runway. */
function leavesSubjectAlone(ahead: string): boolean {
  const clause = ahead.split(CLOSED).pop() ?? '';
  if (ONLY_SUBJECTS.test(clause.trimStart())) return true;
  const isReason = /^(?:DUE|OWING|BECAUSE)\b/.test(clause) && !/\b(?:FOR|ON|OF|AT) $/.test(clause);
  return isReason && !LIGHTING.test(clause) && !NAVAID.test(clause);
}

/** Rewrites "RWY 08 NOT AVBL" and the like with "CLSD". A vague word stays on as a proviso. */
export function inClosureWords(sentence: string): string {
  if (
    !/\b(?:RWY|RUNWAY|AD|AP|AERODROME|AIRPORT|AIRFIELD|LDG|LANDING|TKOF|TAKE|SNOCLO|ALL)/.test(
      sentence
    )
  )
    return sentence;
  const reworded = sentence
    .slice(0, REWORDED_LENGTH)
    .replace(CLOSURE_OF, '$1 CLSD IN PART OR WHOLE')
    .replace(TAXI_ONLY, '$1 CLSD EXC TAX')
    .replace(/^(?:AD )?SNOCLO\b/, 'AD CLSD')
    .replace(
      /^ALL (?:FLT |FLIGHT |ACFT )?(?:OPS|OPERATIONS) (?:ARE )?(?=SUSPENDED|PROHIBITED)/,
      'AD CLSD ALL OPS '
    )
    .replace(
      BARRED,
      (_, ahead, movements, behind) => `${ahead ?? behind ?? 'AD'} CLSD TO ${movements}`
    )
    .replace(OUT_OF_USE, (all, subject, vague = '', at: number, text: string) =>
      leavesSubjectAlone(text.slice(0, at)) ? `${subject} CLSD ${vague}`.trim() : all
    );
  return reworded + sentence.slice(REWORDED_LENGTH);
}

/** Where, between two "CLSD"s, the terms of the first end and the subject of the second begins. */
function nextSubjectAt(between: string): number {
  let from = 0;
  for (const item of itemsOf(between)) {
    const start = between.indexOf(item, from);
    const noun = nounsIn(item)[0];
    if (noun && !LANDMARK_LINK.test(item.slice(0, noun.from))) {
      return from === 0 ? start + item.slice(0, noun.from).replace(/ALL $/, '').length : start;
    }
    from = start + Math.max(1, item.length);
  }
  return nounsIn(between).at(-1)?.from ?? between.length;
}

/** "NA WHEN TWR CLSD", "CLOSED TRAFFIC" and "NO LONGER CLSD" close nothing. */
function closesNothing({ before, after }: Statement): boolean {
  if (/\b(?:NOT|NO LONGER|PREVIOUSLY) $/.test(before)) return true;
  const last = nounsIn(before).at(-1);
  if (USED_AS_ADJECTIVE.test(after) && (!last || before.length - last.to > 12)) return true;
  return last !== undefined && CONDITION.test(before.slice(0, last.from));
}

/** No real notice takes longer over one closure. */
export const LONGEST_CLAUSE = 600;

export function statementsIn(sentence: string): Statement[] {
  if (!sentence.includes('CLSD') && !sentence.includes('CLOSED')) return [];
  const [first = '', ...pieces] = sentence.split(CLOSED);
  const statements: Statement[] = [];
  let before = first;
  pieces.forEach((piece, at) => {
    const cut = at === pieces.length - 1 ? piece.length : nextSubjectAt(piece);
    const isCondition = cut < piece.length && CONDITION.test(piece.slice(0, cut));
    const after = isCondition ? `${piece}CLSD` : piece.slice(0, cut);
    statements.push({
      before: before.slice(-LONGEST_CLAUSE),
      after: after.slice(0, LONGEST_CLAUSE),
    });
    before = isCondition ? `WHEN ${piece.slice(cut)}` : piece.slice(cut);
  });
  return statements.filter((statement) => !closesNothing(statement));
}
