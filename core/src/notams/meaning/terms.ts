import { matchesIn } from '../regex';
import type { Closure } from '../types';

export const TIME_WORDS =
  /\d{4} ?(?:Z|L|UTC)\b|(?<![\d-])\d{4} ?- ?\d{4}\b|\b(?:DLY|DAILY|NIGHT\w*|NGT|WHEN|IF|DURING|DRG|WEEKENDS?|HOL|(?<!FOR |FOR THE )HOLIDAYS?|S[RS]|H[JN]|INTERMITTENT\w*|AT TIMES|(?:MON|TUES?|WED|THU|FRI|SAT|SUN)(?:DAYS?)?)\b/;
/** What can follow "closed to" or "closed for", where "FOR" may also bring in a reason. */
const USERS = String.raw`(?:ALL|LDG|LANDINGS?|TKOF|TAKE|ARR|ARRIVALS?|DEP|DEPARTURES?|IFR|VFR|TRANSIENT|NON|TRAINING|TRG|GA|GENERAL|CIV|CIVIL|CODE|HEL|HELICOPTERS?|JETS?|TGL|TOUCH|PRIVATE|FIXED|FIX|A(?:IR|ERO)PLANES|OPERATIONS|OPS|VISITORS|NIGHT|TAX|TAXI|GLD|GLIDERS?|CIRCUITS?|PRACTICE|(?!DISABLED)(?:\S+ ){0,2}(?:ACFT|AIRCRAFT|TFC|TRAFFIC|FLTS?|FLIGHTS))\b`;
const NAMES_USERS = new RegExp(`^ ${USERS}`);
const CLAUSE_START = new RegExp(
  String.raw`\b(?:(EXC|EXCEPT|EXCLUDING)|(DUE(?: TO)?|BECAUSE|OWING TO|ON ACCOUNT OF|AS A RESULT OF|CAUSED BY|BY ORDER OF|FOLLOWING(?= AN? )|IN OBSERVANCE|WIP|TO (?:ALLOW|ACCOMMODATE|FACILITATE|PERMIT)|USE(?! ONLY)|SEE|REF|DECLARED DIST|FOR(?! ${USERS}))|(TO|FOR)|(BTN|BTWN|BETWEEN|(?:NORTH|SOUTH|EAST|WEST|[NSEW]{1,2}) OF))\b`,
  'g'
);
const IGNORED_WORDS =
  /\b(?:UFN|UNTILL? FURTHER (?:NOTICE|ADVI[CS]ED?)|WIE|WITH IMMEDIATE EFFECT|THROUGHOUT(?: THE PERIOD)?|IN BOTH DIRECTIONS|PERM|PERMANENTLY|TEMPO|TEMPORARILY|INDEFINITELY|(?:LGTD|MARKED) AND BARRICADED|(?:MARKED (?:WITH|BY) )?(?:LGTD|LIGHTED) X|CONST|CONSTRUCTION|MAINT|MAINTENANCE|(?:SN|SNOW|RUBBER) REMOVAL|MOWING|SWEEPING|PAINTING|REPAIRS?|(?:OPS )?IN PROGRESS|DISABLED (?:ACFT|AIRCRAFT)|NOT AVBL AS ALTN|SNOCLO|AND)\b|[-,:()"]/g;
export const PERMISSION =
  'PPR|PRR|PNR?|PPO|O/R|(?:ON|UPON|BY) (?:PRIOR )?(?:REQUEST|ARRANGEMENT)|(?:BY|FOR) (?:PERMISSION|APPROVAL)|(?:PRIOR|ADVANCED?|PREVIOUS)(?: \\w+){0,2} (?:PERMISSION|NOTICE|APPROVAL|APV|AUTH\\w*|AGREEMENT|CO-?ORD\\w*|CONTACT|CONSENT|BOOKING)|(?:PERMISSION|PERMITS?|APPROVAL|AUTHORI[SZ]ATION|SLOTS?|BOOKING|(?:HRS?|HOURS?|DAYS?) NOTICE)(?: \\w+){0,4} (?:REQUIRED|RQRD|NEEDED|MANDATORY)|(?:OBTAIN|REQUIRES?)(?: \\w+){0,3} (?:PERMISSION|PERMITS?|APPROVAL|AUTHORI[SZ]ATION|SLOTS?|BOOKING|NOTICE)|SUBJECT TO(?: \\w+){0,3} (?:PERMISSION|APPROVAL|AUTH\\w*|AVAILABILITY)';
/** In a later sentence, an exception to the closure, such as prior permission. */
export const EXCEPTION_WORDS = new RegExp(
  String.raw`\b(?<!NO )(?:${PERMISSION}|EXEMPT(?:ED)?|EXCLUDED|EXCEPTED|NOT AFFECTED|UNAFFECTED|NOT APPL\w+|(?<!NOT )(?:AVBL|AVAILABLE|OPN|OPEN) (?:ONLY )?(?:FOR|TO))\b|(?:^|/)(?:EXC|EXCEPT|EXCEPTIONS?|EXPT)\b|^ONLY .* (?:PERMITTED|ALLOWED)`
);
/** What makes a remark after "CLSD," or in brackets a limit on the closure, and no mere reason. */
const NARROWS =
  /\d|\b(?:ONLY|PART\w*|PORTION|HALF|END|SIDE|NORTH\w*|SOUTH\w*|EAST\w*|WEST\w*|BTN|UNLESS|UNTIL|OUTSIDE|AFTER|BEFORE|MAY|POSSIBL\w+|CANCELL?ED|GRASS|IFR|VFR|ACFT|TFC|FLT|HEL|JETS?|TRANSIENT|LDG|TKOF)\b/;

export type Terms = Pick<Closure, 'to' | 'except' | 'part' | 'proviso'>;

/** Sorts the words after "CLSD" into to whom, except whom, which part, and the rest. */
export function termsOf(text: string): Terms {
  const terms: Terms = {};
  if (text === '') return terms;
  let clause: keyof Terms | 'reason' = 'proviso';
  let from = 0;
  const finish = (to: number) => {
    const words = text
      .slice(from, to)
      .replace(/^[-, ]+|[-,. ]+$| (?:UFN|UNTIL FURTHER NOTICE|WITHOUT EXCEPTION)$/g, '');
    const limitsTime = TIME_WORDS.test(words) || EXCEPTION_WORDS.test(words);
    if (clause === 'reason' && !limitsTime) return;
    if (clause === 'proviso' && words.replace(IGNORED_WORDS, '').trim() === '') return;
    const isRemark = /^ ?(?:[-,:(]|AND )/.test(text.slice(from)) && !NARROWS.test(words);
    if (clause === 'proviso' && isRemark && !limitsTime) return;
    const key = clause === 'reason' ? 'proviso' : clause;
    if (words) terms[key] = terms[key] ? `${terms[key]} AND ${words}` : words;
  };
  for (const start of matchesIn(text, CLAUSE_START)) {
    const [word, except, reason, to] = start;
    const isFirst = text.slice(0, start.index).replace(IGNORED_WORDS, '').trim() === '';
    const opensTo =
      isFirst || (clause === 'reason' && NAMES_USERS.test(text.slice(start.index + word.length)));
    const continues = clause === 'except' ? !word.startsWith('DUE') : to !== undefined && !opensTo;
    if (continues || (!except && !reason && !to && clause === 'reason')) continue;
    finish(start.index);
    clause = except ? 'except' : reason ? 'reason' : to ? 'to' : 'part';
    from = start.index + (except || to ? word.length : 0);
  }
  finish(text.length);
  if (terms.except) terms.except = terms.except.replace(/^(?:FOR|TO) /, '');
  return terms;
}
