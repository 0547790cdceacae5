import { matchesIn } from '../regex';
import type { Closure } from '../types';

export const TIME_WORDS =
  /\d{4} ?(?:Z|L|UTC)\b|(?<![\d-])\d{4} ?- ?\d{4}\b|\b(?:DLY|DAILY|NIGHT\w*|NGT|WHEN|IF|DURING|DRG|WEEKENDS?|HOL|(?<!FOR |FOR THE )HOLIDAYS?|S[RS]|H[JN]|INTERMITTENT\w*|AT TIMES|(?:MON|TUES?|WED|THU|FRI|SAT|SUN)(?:DAYS?)?)\b/;
/** What can follow "closed to" or "closed for", where "FOR" may also bring in a reason. */
const USERS = String.raw`(?:ALL|LDG|LANDINGS?|TKOF|TAKE|ARR|ARRIVALS?|DEP|DEPARTURES?|IFR|VFR|TRANSIENT|NON|TRAINING|TRG|GA|GENERAL|CIV|CIVIL|CODE|HEL|HELICOPTERS?|JETS?|TGL|TOUCH|PRIVATE|FIXED|TAX|TAXI|GLD|GLIDERS?|CIRCUITS?|PRACTICE|(?!DISABLED)(?:\S+ ){0,2}(?:ACFT|AIRCRAFT|TFC|TRAFFIC|FLTS?|FLIGHTS))\b`;
const NAMES_USERS = new RegExp(`^ ${USERS}`);
const CLAUSE_START = new RegExp(
  String.raw`\b(?:(EXC|EXCEPT|EXCLUDING)|(DUE(?: TO)?|BECAUSE|OWING TO|IN OBSERVANCE|WIP|TO (?:ALLOW|ACCOMMODATE|FACILITATE|PERMIT)|USE(?! ONLY)|SEE|REF|DECLARED DIST|FOR(?! ${USERS}))|(TO|FOR)|(BTN|BTWN|BETWEEN|(?:NORTH|SOUTH|EAST|WEST|[NSEW]{1,2}) OF))\b`,
  'g'
);
const IGNORED_WORDS =
  /\b(?:UFN|UNTILL? FURTHER NOTICE|PERM|PERMANENTLY|TEMPO|TEMPORARILY|INDEFINITELY|(?:LGTD|MARKED) AND BARRICADED|(?:MARKED (?:WITH|BY) )?(?:LGTD|LIGHTED) X|CONST|CONSTRUCTION|MAINT|MAINTENANCE|(?:SN|SNOW|RUBBER) REMOVAL|MOWING|SWEEPING|PAINTING|REPAIRS?|(?:OPS )?IN PROGRESS|DISABLED (?:ACFT|AIRCRAFT)|NOT AVBL AS ALTN|SNOCLO|AND)\b|[-,:()"]/g;
/** In a later sentence, an exception to the closure, such as prior permission. */
export const EXCEPTION_WORDS =
  /\b(?<!NO )(?:PPR|PN|PRIOR (?:PERMISSION|NOTICE|APPROVAL)|O\/R|ON REQUEST)\b|(?:^|\/)EXC(?:EPT)?\b/;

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
      .replace(/^[-, ]+|[-,. ]+$| (?:UFN|UNTIL FURTHER NOTICE)$/g, '');
    const limitsTime = TIME_WORDS.test(words) || EXCEPTION_WORDS.test(words);
    if (clause === 'reason' && !limitsTime) return;
    if (clause === 'proviso' && words.replace(IGNORED_WORDS, '').trim() === '') return;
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
