// A clause that limits use, as the closures that it states.
import type { TimeSpan } from '../../time';
import type { Applicability, Closure } from '../types';
import {
  alternativesIn,
  isLarge,
  isPlain,
  isSpecialCase,
  isUserWord,
  namesAllLight,
  namesEveryone,
  namesJust,
  namesOnlyOthers,
} from './audience';
import type { Meaning } from './forms';
import { restatesPeriod } from './restated';
import { runwayEndsIn } from './runways';
import { isField, isListing, isSideThing, subjectsIn, UNKNOWN, type Subject } from './subjects';
import { has, indexOf, splitAt, textOf, type Token } from './tokens';
import { anyOf } from './vocabulary';

/** To whom, except whom, which part, any other limit, and the reason or contact. */
type Terms = Record<'to' | 'except' | 'part' | 'proviso' | 'free', Token[]>;

export interface Source {
  message: string;
  validity: TimeSpan;
}

const isTiming = anyOf('time when night day maybe outside');
const opensFree = anyOf('due contact wip works length');
const opensPart = anyOf('between place');
const restricts = anyOf('closed closure barred reserved warning alarm no runway');
const isOccasion = anyOf('time when night day number report of and comma');
const narrows = anyOf(
  'figure number only place paving some ifr vfr landing takeoff ended permission exempt special'
);
const isPart = anyOf('place figure between landmark near adjacent');
const opensUsers = anyOf('for to except');
const isFrame = anyOf('runway airport paving on open only must duration');
const isWho = (token: Token) => !isFrame(token);
const endsNaming = (token: Token) => opensFree(token) || token.kind === 'except';
const [isIfr, isByDay] = [anyOf('ifr'), anyOf('day vfr')];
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
    const terms = termsOf(after, 'proviso');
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

function appliesOf(
  { to, except, part, proviso, free }: Terms,
  mayBeReason: boolean
): Applicability {
  const isClear = () =>
    proviso.every(isOccasion) && !has(part, 'unknown') && !except.concat(free).some(restricts);
  // "CLSD FOR HEL OPS" may be closed so that helicopters can use it.
  if (namesOnlyOthers(to) && isClear() && (!mayBeReason || isLarge(to) || has(to, 'ifr')))
    return 'doesNotApply';
  const usable = alternativesIn(except).filter(
    (who, at) =>
      !isSpecialCase(who) &&
      !(at > 0 && (has(who, 'landmark') || except[except.indexOf(who[0]!) - 1]!.text === '('))
  );
  if (usable.length > 0) {
    // After "EXC TAX", a size may be that of the aircraft that may taxi.
    const isOpen = usable.every(namesAllLight) && isClear() && !has(except, 'taxiing');
    return isOpen ? 'doesNotApply' : 'mayApply';
  }
  const isNarrowed = part.length > 0 || proviso.length > 0 || (to.length > 0 && !namesEveryone(to));
  // Hours inside the exception may be those of the whole closure.
  return isNarrowed || has(except, 'time') || has(except, 'when') ? 'mayApply' : 'closed';
}

function onlyForOf({ to, except, proviso }: Terms, applies: Applicability): Closure['onlyFor'] {
  if (applies === 'closed') return undefined;
  const barred = alternativesIn(to.concat(proviso).filter(({ text }) => text !== 'DURING'));
  const allowed = except.filter(({ text }) => text !== 'DURING');
  if (applies === 'doesNotApply')
    return barred.some((who) => namesJust(who, isIfr)) || has(except, 'vfr')
      ? 'instrument'
      : undefined;
  const isNight =
    barred.length > 0
      ? barred.every((who) => has(who, 'night') && isPlain(who))
      : has(allowed, 'day') && namesJust(allowed, isByDay);
  return isNight ? 'night' : undefined;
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
    subject: one.subject,
    runwayEnds: one.runwayEnds,
    allRunways: one.allRunways,
    surface: one.surface,
    what: one.what,
    applies,
    onlyFor: onlyForOf(terms, applies),
    permission: has(terms.except, 'permission') || undefined,
    part: wordsOf(told.part, message),
    to: wordsOf(told.to, message),
    except: wordsOf(told.except, message),
    proviso: wordsOf(told.proviso, message),
    limitation: isTold ? undefined : wordsOf(clause, message),
  }));
  const unweighed =
    applies === 'closed'
      ? []
      : (isClosing(meaning) ? before : []).concat(terms.to, terms.part, terms.proviso);
  return { closures, unread: unweighed.filter(({ kind }) => kind === 'unknown') };
}

/** A placeholder for a closure whose wording could not be read. */
export const unreadClosure = (subject: Closure['subject'] = 'unknown'): Closure => ({
  ...UNKNOWN,
  subject,
  applies: 'mayApply',
});

const isException = anyOf('permission exempt except');
const isOurs = anyOf('private some vfr small');

/** Whether later words give a closure hours, or an exception that a private flight may use. */
export function loosens(later: Token[], { subject, runwayEnds }: Closure): boolean {
  if (later.some(isSideThing) || has(later, 'closed') || later[0]?.kind === 'no') return false;
  const named = later.flatMap(({ kind, text }) => (kind === 'runway' ? runwayEndsIn(text) : []));
  if (subject === 'runway' && named.length > 0 && !named.some((end) => runwayEnds.includes(end)))
    return false;
  const namesOurs = later.some((token, at) => isOurs(token) && later[at + 1]?.kind !== 'special');
  if (isSpecialCase(later) && !namesOurs) return false;
  const givesHours = later.some(({ kind, text }) => kind === 'time' && text.includes('-'));
  const open = indexOf(later, 'open');
  const opensToSome =
    open >= 0 && (has(later, 'only') || (open < later.length - 1 && !isListing(later[open + 1])));
  return (givesHours && !has(later, 'contact')) || opensToSome || later.some(isException);
}
