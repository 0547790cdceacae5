// A clause that limits use, as the closures that it states.
import type { TimeSpan } from '../../time';
import type { Closure, Subject } from '../types';
import { appliesOf, isPlain, isUserWord, namesOnlyOthers, onlyForOf, type Terms } from './audience';
import type { Meaning } from './forms';
import { restatesPeriod } from './restated';
import { isField, subjectsIn } from './subjects';
import { has, indexOf, splitAt, textOf, type Token } from './tokens';
import { anyOf } from './vocabulary';

export interface Source {
  message: string;
  validity: TimeSpan;
}

const isTiming = anyOf('time when night day maybe outside');
const opensFree = anyOf('due contact wip works length');
const opensPart = anyOf('between place');
const narrows = anyOf(
  'figure number only place paving some ifr vfr landing takeoff ended permission exempt special'
);
const isPart = anyOf('place figure between landmark near adjacent');
const opensUsers = anyOf('for to except');
const isFrame = anyOf('runway airport paving on open only must duration');
const isWho = (token: Token) => !isFrame(token);
const endsNaming = (token: Token) => opensFree(token) || token.kind === 'except';
const isClosing = (meaning: Meaning) => meaning === 'closure' || meaning === 'unnamedClosure';
const LOOSE_ENDS = /^(?:FOR |TO |[-, ]+)|[-,( ]+$/g;
const isCause = anyOf('special drones practice');
export const isLimitVerb = anyOf('closed closure out barred no reserved only permission warning');

/** "FOR" brings in those who are barred, or the reason: "FOR VFR FLT", "FOR MIL EXERCISE". */
const namesUsers = (rest: Token[]) =>
  isUserWord(rest[0]) && (!isCause(rest[0]) || isPlain(splitAt(rest, endsNaming)[0]!));

/** Sorts the words after the verb. They start in the slot `first`. */
function termsOf(tokens: Token[], first: keyof Terms): Terms {
  const terms: Terms = { to: [], except: [], part: [], proviso: [], free: [] };
  let slot = first;
  tokens.forEach((token, at) => {
    const { kind } = token;
    const isEmpty = terms[slot].length === 0;
    if (kind === 'except') return (slot = 'except');
    if (slot === 'except') slot = kind === 'due' || kind === 'contact' ? 'free' : slot;
    else if (
      (kind === 'to' || kind === 'for') &&
      (slot === 'free' || (slot !== 'part' && isEmpty))
    ) {
      const isUsers = (kind === 'to' && slot !== 'free') || namesUsers(tokens.slice(at + 1));
      if (isUsers) return (slot = 'to');
      slot = 'free';
    } else if (opensFree(token) || (token.text === 'USE' && slot === 'proviso')) slot = 'free';
    else if (slot !== 'free' && (kind === 'time' || kind === 'when' || kind === 'lacking'))
      slot = 'proviso';
    else if (slot === 'proviso' && isEmpty && (kind === 'changed' || kind === 'and')) return;
    else if (slot === 'proviso' && isEmpty && kind === 'comma' && !tokens.slice(at).some(narrows))
      slot = 'free';
    else if ((slot === 'to' || isEmpty) && opensPart(token)) slot = 'part';
    return terms[slot].push(token);
  });
  // Hours or a permission among the reasons limit the closure too.
  const { free } = terms;
  const timing = free.length > 0 ? free.findIndex(isTiming) : -1;
  if ((timing >= 0 && !has(free.slice(0, timing), 'contact')) || has(free, 'permission'))
    terms.proviso.push(...free);
  return terms;
}

/** A ban, a reservation and prior permission name their users on either side of the verb. */
function termsOfClause(meaning: Meaning, before: Token[], verb: Token, after: Token[]): Terms {
  if (isClosing(meaning) || meaning === 'warning') {
    const isForSome = verb.kind !== 'closed' && after[0]?.kind === 'for' && isUserWord(after[1]);
    const terms = isForSome ? termsOf(after.slice(1), 'to') : termsOf(after, 'proviso');
    if (meaning === 'warning') terms.proviso.push(verb);
    const from = meaning === 'closure' && before.length > 1 ? before.findIndex(isPart) : -1;
    if (from >= 0) terms.part = before.slice(from, before.map(isPart).lastIndexOf(true) + 1);
    else if (has(before, 'paving') && !has(before, 'runway')) terms.part = before.slice(-1);
    return terms;
  }
  const ahead = before.filter(isWho);
  if (meaning === 'reservation') {
    const terms = termsOf([...ahead, ...after.filter(isWho)], 'except');
    // "AVBL FOR HEL ONLY WITH PPR" may leave it open to everyone else.
    return { ...terms, proviso: after.filter(({ kind }) => kind === 'permission') };
  }
  if (meaning === 'permission') {
    const users = after.findIndex(opensUsers);
    const terms = termsOf([...ahead, ...(users < 0 ? [] : after.slice(users).filter(isWho))], 'to');
    return { ...terms, except: [verb] };
  }
  // Whatever they lack, a ban on others is only for them.
  const who = ahead.slice(0, Math.max(0, indexOf(ahead, 'lacking')));
  return termsOf(namesOnlyOthers(who) ? who : [...ahead, ...after.filter(isWho)], 'to');
}

const wordsOf = (tokens: Token[], message: string) =>
  tokens.length > 0 ? textOf(tokens, message).replace(LOOSE_ENDS, '') || undefined : undefined;

/** The closures of a clause, and the words in its terms that are not known. */
export function readLimit(
  meaning: Meaning,
  clause: Token[],
  implied: Subject[],
  { message, validity }: Source
): { closures: Closure[]; unread: Token[] } {
  const at =
    meaning === 'permission' ? indexOf(clause, 'permission') : clause.findIndex(isLimitVerb);
  const verb = clause[at]!;
  // "CLSD RWY 09/27" and "CLOSURE OF RWY 09/27" put the subject last.
  const isInverted = meaning === 'closure' && at === 0;
  const end = isInverted
    ? clause.map(isField).lastIndexOf(true, verb.kind === 'closed' ? clause.length : 4)
    : at;
  const before = isInverted ? clause.slice(1, end + 1) : clause.slice(0, at);
  const after = clause.slice(end + 1);
  const terms = termsOfClause(meaning, before, verb, after);
  if (terms.proviso.length > 0 && restatesPeriod(textOf(after, message), validity))
    terms.proviso = terms.to = [];

  const isFor = terms.to.length > 0 && after[after.indexOf(terms.to[0]!) - 1]?.kind === 'for';
  const applies = appliesOf(terms, verb.kind === 'closed' && isFor);
  const naming = isClosing(meaning) ? before : (splitAt(clause, endsNaming)[0] ?? []);
  const named = meaning === 'unnamedClosure' ? [] : subjectsIn(naming, message);
  // A ban on everyone is told as a closure, and any other in its own words.
  const isTold =
    verb.kind === 'closed' ||
    verb.kind === 'closure' ||
    (applies === 'closed' && (isClosing(meaning) || !has(terms.except, 'special')));
  const told = isTold && isClosing(meaning) ? terms : termsOf(isTold ? terms.except : [], 'except');
  const closures = (named.length > 0 ? named : implied).map((one): Closure => ({
    ...one,
    applies,
    onlyFor: onlyForOf(terms, applies),
    permission: has(terms.except, 'permission') || undefined,
    part: wordsOf(told.part, message),
    to: wordsOf(told.to, message),
    except: wordsOf(told.except, message),
    proviso: wordsOf(told.proviso, message),
    limitation: isTold ? undefined : wordsOf(clause, message),
  }));
  if (applies === 'closed') return { closures, unread: [] };
  const unweighed = (isClosing(meaning) ? before : []).concat(terms.to, terms.part, terms.proviso);
  return { closures, unread: unweighed.filter(({ kind }) => kind === 'unknown') };
}

/** A placeholder for a closure whose wording could not be read. */
export const unreadClosure = (subject: Closure['subject'] = 'unknown'): Closure => ({
  subject,
  applies: 'mayApply',
  runwayEnds: [],
  what: '',
});
