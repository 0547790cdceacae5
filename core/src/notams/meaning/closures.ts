import type { Closure } from '../types';
import { applicabilityOf } from './applicability';
import { RUNWAY_LIST } from './runways';
import { itemsOf, LANDMARK_LINK, nounsIn, subjectsOf, type Subject } from './subjects';

const CLOSED = /\b(?:CLSD|CLOSED)\b/g;
/** Other ways to close a runway or an airport. They count only straight after one. */
const OUT_OF_USE = new RegExp(
  String.raw`(?:^|, |AND )(?:AD AP |AERODROME )?(?:(?:ALL )?(?:RWYS?|RUNWAYS?)(?: ?${RUNWAY_LIST}| ALL)?(?: (?:[NSEW]{1,2}|FIRST|LAST) \d+ ?(?:FT|M))?|AD|AP|AD AP|AERODROME|AIRPORT|AIRFIELD)(?: IS| ARE| OPS| OPERATIONS)? ` +
    String.raw`(NOT (?:AVBL|AVAILABLE|USABLE|OPN|OPEN)|UNAVBL|UNAVAILABLE|UNUSABLE|UNSAFE|U/S|UNSERVICEABLE|OUT OF SERVICE|OTS|DECOMMISSIONED|ABANDONED|WITHDRAWN|SUSPENDED|CLOSURE|CLOSE|CLD|SHUT)\b`
);
const SENTENCE_END = /(?<!\b[NSEW])\.(?: |$)|\.{2,}|; ?/;
const CONDITION =
  /\b(?:WHEN|WHENEVER|WHILE|IF|UNLESS|AFTER|DURING HOURS)(?: THE)?(?: CONTROL| CTL)? $/;
const USED_AS_ADJECTIVE = /^ (?:TRAFFIC|TFC|PATTERNS?|CIRCUITS?|FIELD|AIRSPACE|LOOP)\b/;
const TIME_WORDS =
  /\d{4} ?(?:Z|L|UTC)\b|(?<![\d-])\d{4} ?- ?\d{4}\b|\b(?:DLY|DAILY|NIGHT\w*|NGT|WHEN|IF|DURING|DRG|WEEKENDS?|HOL\w*|S[RS]|H[JN]|INTERMITTENT\w*|AT TIMES|(?:MON|TUES?|WED|THU|FRI|SAT|SUN)(?:DAYS?)?)\b/;
const CLAUSE_START =
  /\b(?:(EXC|EXCEPT|EXCLUDING)|(DUE(?: TO)?|FOR(?! (?:ALL|ACFT|AIRCRAFT|LDG|LANDING|TKOF|TAKE|ARR|DEP|IFR|VFR|TRANSIENT|NON|TRAINING|TRG|GA|GENERAL|CIV|CODE|HEL|JET|TGL|TOUCH|PRIVATE|VISITING|TFC|TRAFFIC|FIXED|TAX)))|(TO|FOR)|(BTN|BTWN|BETWEEN|(?:NORTH|SOUTH|EAST|WEST|[NSEW]{1,2}) OF))\b/g;
const HARMLESS =
  /\b(?:UFN|UNTILL? FURTHER NOTICE|PERM|PERMANENTLY|TEMPO|TEMPORARILY|INDEFINITELY|(?:LGTD|MARKED) AND BARRICADED|WIP|CONST|MAINT|SN REMOVAL|AND)\b|[-,:()]/g;
/** In a later sentence, a way to use what the first one closed. */
const WAY_ROUND =
  /\b(?:PPR|PN|PRIOR (?:PERMISSION|NOTICE|APPROVAL)|O\/R|ON REQUEST)\b|(?:^|\/)EXC(?:EPT)?\b/;

type Terms = Pick<Closure, 'to' | 'except' | 'part' | 'proviso'>;

/** Sorts the words after "CLSD" into to whom, except whom, which part, and the rest. */
function termsOf(text: string): Terms {
  const terms: Terms = {};
  let clause: keyof Terms | 'reason' = 'proviso';
  let from = 0;
  const finish = (to: number) => {
    const words = text.slice(from, to).replace(/^[-, ]+|[-,. ]+$/g, '');
    const limitsTime = TIME_WORDS.test(words) || WAY_ROUND.test(words);
    if (clause === 'reason' && !limitsTime) return;
    if (clause === 'proviso' && words.replace(HARMLESS, '').trim() === '') return;
    const key = clause === 'reason' ? 'proviso' : clause;
    if (words) terms[key] = terms[key] ? `${terms[key]} AND ${words}` : words;
  };
  for (const start of text.matchAll(CLAUSE_START)) {
    const [word, except, reason, to] = start;
    const isFirst = text.slice(0, start.index).replace(HARMLESS, '').trim() === '';
    const continues =
      clause === 'except' ? !word.startsWith('DUE') : to ? !isFirst && clause !== 'reason' : false;
    if (continues || (!except && !reason && !to && clause === 'reason')) continue;
    finish(start.index);
    clause = except ? 'except' : reason ? 'reason' : to ? 'to' : 'part';
    from = start.index + (except || to ? word.length : 0);
  }
  finish(text.length);
  if (terms.except) terms.except = terms.except.replace(/^(?:FOR|TO) /, '');
  return terms;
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
  const last = nounsIn(between).at(-1);
  return last?.from ?? between.length;
}

interface Statement {
  before: string;
  after: string;
}

function statementsIn(sentence: string): Statement[] {
  const [first = '', ...pieces] = sentence.split(CLOSED);
  if (pieces.length === 0) {
    const match = OUT_OF_USE.exec(sentence);
    if (!match) return [];
    const [end, verb = ''] = [match.index + match[0].length, match[1]];
    const proviso = /UNSAFE|CLOSE$|CLD/.test(verb) ? verb : '';
    return [{ before: sentence.slice(0, end - verb.length), after: proviso + sentence.slice(end) }];
  }
  const statements: Statement[] = [];
  let before = first;
  pieces.forEach((piece, at) => {
    const cut = at === pieces.length - 1 ? piece.length : nextSubjectAt(piece);
    const isCondition = cut < piece.length && CONDITION.test(piece.slice(0, cut));
    statements.push({ before, after: isCondition ? `${piece}CLSD` : piece.slice(0, cut) });
    before = isCondition ? `WHEN ${piece.slice(cut)}` : piece.slice(cut);
  });
  return statements;
}

/** "NA WHEN TWR CLSD", "CLOSED TRAFFIC" and "NO LONGER CLSD" close nothing. */
function closesNothing({ before, after }: Statement): boolean {
  if (/\b(?:NOT|NO LONGER|PREVIOUSLY) $/.test(before)) return true;
  const nouns = nounsIn(before);
  const last = nouns.at(-1);
  if (USED_AS_ADJECTIVE.test(after) && (!last || before.length - last.to > 12)) return true;
  return last !== undefined && CONDITION.test(before.slice(0, last.from));
}

const Q_SUBJECTS: Record<string, Closure['subject']> = { FA: 'airport', MR: 'runway' };

/** For a statement that names nothing: what the notice as a whole is about. */
function impliedSubject(body: string, before: string, qCode = ''): Subject {
  const what = before.trim();
  const topic = nounsIn(body).find(({ kind }) => kind !== 'airport')?.kind;
  const isElsewhere =
    /^(?:SVC|COM|NAV|OBST|AIRSPACE)\b/.test(body) || /^Q(?:[ACGILNOPRSW]|F[^A])/.test(qCode);
  if (isElsewhere) return { subject: 'facility', runwayEnds: [], what };
  const namesTheField =
    /\b(?:AD|AP|AERODROME|AIRFIELD|AIRPORT) (?:HR|HRS|HOURS)\b|AERODROME\//.test(body);
  const isMinor = topic && topic !== 'runway' && !namesTheField;
  return { subject: isMinor ? topic : 'unknown', runwayEnds: [], what };
}

function closureOf({ doubtful, ...subject }: Subject, terms: Terms): Closure {
  const part = [subject.part, terms.part].filter(Boolean).join(' ') || undefined;
  const applies = applicabilityOf({ ...terms, part });
  const isUnsure = subject.subject === 'unknown' || (doubtful && applies === 'closed');
  return { ...subject, ...terms, part, applies: isUnsure ? 'mayApply' : applies };
}

/** Stands for a closure that is known to be there, though its words could not be read. */
export const unreadClosure = (subject: Closure['subject'] = 'unknown'): Closure => ({
  subject,
  applies: 'mayApply',
  runwayEnds: [],
  what: '',
});

/** No real notice closes more things, or takes longer over one of them. */
const MOST_STATEMENTS = 60;
const LONGEST_CLAUSE = 600;

export function readClosures(body: string, qCode?: string): Closure[] {
  const coded = qCode?.endsWith('LC') ? Q_SUBJECTS[qCode.slice(1, 3)] : undefined;
  if (!coded && !/CL[OS]?[SD]|UN[AUS]|NOT |U\/S|OTS|OUT OF|DECOM|ABAN|WITHD|SUSP|SHUT/.test(body)) {
    return [];
  }
  const sentences = body.split(SENTENCE_END);
  const wayRoundAt = sentences.findLastIndex((sentence) => WAY_ROUND.test(sentence));
  const closures: Closure[] = [];
  let count = 0;
  for (const [at, sentence] of sentences.entries()) {
    for (const whole of statementsIn(sentence)) {
      if (++count > MOST_STATEMENTS) return [...closures, unreadClosure()];
      const before = whole.before.slice(-LONGEST_CLAUSE);
      let after = whole.after.slice(0, LONGEST_CLAUSE);
      if (closesNothing({ before, after })) continue;
      let subjects = subjectsOf(before);
      // "CLSD RWY 09/27" and "THE FLW RWY ARE CLSD: RWY 09/27" put the subject last.
      const isInverted =
        /^:? ?(?:-|RWY|RUNWAY)/.test(after) && subjects.every((s) => s.subject === 'unknown');
      if (isInverted && nounsIn(after).length > 0) [subjects, after] = [subjectsOf(after), ''];
      if (subjects.length === 0) subjects = [impliedSubject(body, before, qCode)];
      const terms = termsOf(after);
      const wayRound = sentences[wayRoundAt] ?? '';
      if (wayRoundAt > at && !/\b(?:TAX\w*|XNG|CROSS\w*|CLSD|CLOSED)\b/.test(wayRound)) {
        terms.proviso ??= wayRound;
      }
      closures.push(...subjects.map((subject) => closureOf(subject, terms)));
    }
  }
  // The Q-code says closed, and the text named nothing else that is.
  if (coded && closures.length === 0)
    return [unreadClosure(coded === 'airport' ? coded : 'unknown')];
  return closures;
}
