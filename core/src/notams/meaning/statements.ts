// Reads a message sentence by sentence. Each word ends up in a statement, in a sentence whose
// subject is something other than the airport and its runways, or among the unread words.
import { METRES_PER_FOOT } from '../../units';
import type { Closure, RunwayScope, Subject, UnreadWords } from '../types';
import { isUserWord, loosens, namesOnlyOthers } from './audience';
import { isLimitVerb, readLimit, unreadClosure, type Source } from './closures';
import { longestForm, shapeOf, type Match, type Meaning } from './forms';
import { readHours } from '../schedule/openingHours';
import { AIRPORT, isField, isGround, isListing, subjectsIn, wholeRunways } from './subjects';
import { has, indexOf, textOf, type Token } from './tokens';
import {
  limitsTheField,
  mayTurn,
  sideSubjectOf,
  speaksToPilot,
  turnsAt,
  type Filing,
} from './turns';
import { anyOf } from './vocabulary';

export interface Statements {
  closures: Closure[];
  conditions: { scope: RunwayScope; clauses: Token[][] }[];
  unread: UnreadWords[];
  meanings: (Meaning | 'aside')[];
}

interface Reader extends Source, Filing, Statements {
  /** What a clause that names nothing is about. */
  about: Subject[];
  /** The unread words just behind. */
  run?: UnreadWords;
}

const LIMITS: Meaning[] = ['closure', 'ban', 'reservation', 'permission', 'warning'];
/** A light airplane may not fit in less, and may miss more. */
const [SHORT_RUNWAY_FT, LONG_DISPLACEMENT_FT] = [2000, 1500];
const DISPLACED = ['DISPLACED', 'DSPLCD', 'RELOCATED', 'DTHR'];

const isTiming = anyOf('time when maybe');
const mayBeOurs = anyOf('all some private airplanes');
const isReport = anyOf('report codes cover braking friction');
const mayOpenLimit = anyOf('runway airport paving no barred permission only closure');

const isOfOtherThing = (meaning: string) => meaning === 'routine' || meaning === 'aside';
const subjectOf = (thing?: Token) =>
  isGround(thing) ? (thing!.kind as 'taxiway' | 'apron') : 'facility';

const codedSubjectOf = (qCode: string) =>
  /^QM[XY]/.test(qCode) ? 'taxiway' : /^QM[KNP]/.test(qCode) ? 'apron' : 'facility';

/** Unread words with no statement between them are one run. */
function addUnread(reader: Reader, { from, to }: Token): void {
  const { about, run } = reader;
  const runways = about[0]!.subject === 'runway' ? wholeRunways(about) : undefined;
  if (run && String(run.runways?.runwayEnds) === String(runways?.runwayEnds)) run.to = to;
  else reader.unread.push((reader.run = { from, to, runways }));
}

function noteSubject(reader: Reader, tokens: Token[]): void {
  const named = subjectsIn(tokens, reader.message);
  // In "RWY 09 NARROWED. RWY ICY", the runway is the same.
  const isVague =
    named[0]?.subject === 'runway' && named[0].runwayEnds.length === 0 && !named[0].allRunways;
  if (named.length > 0 && !(isVague && reader.about[0]!.subject === 'runway')) reader.about = named;
}

function addCondition(reader: Reader, clause: Token[]): void {
  if (indexOf(clause, 'runway', 1) > 0) noteSubject(reader, clause);
  const scope = wholeRunways(reader.about);
  const keyOf = ({ runwayEnds }: RunwayScope) => [...runwayEnds].sort().join();
  const same = reader.conditions.find((one) => keyOf(one.scope) === keyOf(scope));
  if (same) same.clauses.push(clause);
  else reader.conditions.push({ scope, clauses: [clause] });
}

function leavesLittleRunway(clause: Token[], message: string): boolean {
  const isDisplaced = clause.some(({ text }) => DISPLACED.includes(text));
  return clause.some(({ kind, text }, at) => {
    if (kind !== 'figure' || clause[at - 1]?.kind === 'extent') return false;
    const feet = parseFloat(text.replace(',', '')) / (text.endsWith('M') ? METRES_PER_FOOT : 1);
    return isDisplaced && at === indexOf(clause, 'figure')
      ? feet > LONG_DISPLACEMENT_FT && !message.includes('LDA')
      : feet < SHORT_RUNWAY_FT;
  });
}

function addLimit(reader: Reader, meaning: Meaning, clause: Token[], ahead: Token[]): void {
  const { closures, about } = reader;
  const isImplied = meaning !== 'closure' && !clause.some(isField);
  // After a closure, prior permission is an exception to it.
  const last = closures[closures.length - 1];
  const isClosed = last?.subject === about[0]!.subject && last.applies !== 'doesNotApply';
  if (meaning === 'permission' && isImplied && isClosed && !last.onlyFor && !last.openHours) return;
  const isUnknown = meaning === 'unnamedClosure' && clause[0]!.text !== 'SNOCLO';
  const implied = isUnknown && about[0]!.runwayEnds.length === 0 ? [unreadClosure()] : about;
  // Words ahead of it may narrow it, as hours do in a list of opening times.
  const isDoubtful =
    isUnknown ||
    ahead.some(isTiming) ||
    ahead.at(-1)?.kind === 'of' ||
    ((reader.run !== undefined || isUserWord(ahead.at(-1))) && !has(clause, 'closed')) ||
    (isImplied && (reader.aside !== undefined || reader.meanings.some(isOfOtherThing)));
  const limit = readLimit(meaning, clause, implied, reader);
  limit.closures.forEach((closure) => {
    if (isDoubtful && closure.applies === 'closed') closure.applies = 'mayApply';
    closures.push(closure);
  });
  limit.unread.forEach((token) => addUnread(reader, token));
}

/** A taxiway, an apron or a service. It changes no verdict, so its terms are not weighed. */
function addSideClosure(reader: Reader, clause: Token[], subject: Closure['subject']): void {
  const ahead = clause.slice(0, indexOf(clause, 'closed'));
  const what = textOf(ahead, reader.message);
  if (has(ahead, 'when') || reader.closures.some((one) => one.what === what)) return;
  const applies = ahead.length === clause.length - 1 ? 'closed' : 'mayApply';
  reader.closures.push({ subject, applies, runwayEnds: [], what });
}

function addStatement(reader: Reader, { meaning, to }: Match, sentence: Token[], from: number) {
  const { message, closures } = reader;
  const clause = sentence.slice(from, to);
  if (meaning === 'condition') addCondition(reader, clause);
  else if (meaning === 'hours') closures.push(readHours(textOf(clause, message), reader.validity));
  else if (meaning === 'length' && leavesLittleRunway(clause, message)) {
    const limitation = textOf(sentence, message);
    reader.about.forEach((one) => closures.push({ ...one, applies: 'mayApply', limitation }));
  } else if (meaning === 'sideClosure' && has(clause, 'closed'))
    addSideClosure(reader, clause, subjectOf(clause.find(isGround)));
  else if (meaning === 'unnamedClosure' || LIMITS.includes(meaning))
    addLimit(reader, meaning, clause, sentence.slice(0, from));
  reader.meanings.push(meaning);
  reader.run = undefined;
}

/** The conditions on a form that the kinds of its words cannot tell. */
function holds(reader: Reader, match: Match, sentence: Token[], from: number): boolean {
  const { meaning, to } = match;
  if (reader.aside)
    return LIMITS.includes(meaning) && limitsTheField(reader, match, sentence, from);
  if (meaning !== 'duty' && meaning !== 'condition') return true;
  const clause = sentence.slice(from, to);
  // Without "braking", "NIL" may be said of anything.
  const isVague = !has(clause, 'braking') && clause.some(({ text }) => text === 'NIL');
  if (meaning === 'condition')
    return !isVague && (reader.conditions.length > 0 || clause.some(isReport));
  const verb = indexOf(sentence, 'must', from);
  return namesOnlyOthers(sentence.slice(from, verb)) && !sentence.slice(verb, to).some(mayBeOurs);
}

function readSentence(reader: Reader, sentence: Token[]): void {
  const thing = sideSubjectOf(sentence, reader);
  if (thing) {
    if (!reader.aside || isGround(thing) || (thing === sentence[0] && reader.topic !== 'ground'))
      reader.aside = subjectOf(thing);
    reader.meanings.push('aside');
  } else if (reader.topic === 'field') {
    // A notice that opened with the field returns to it, though a taxiway's report may run on.
    const returns = reader.aside === 'facility' && reader.meanings[0] !== 'aside';
    if (returns || isField(sentence[0])) reader.aside = undefined;
  }
  reader.run = undefined;

  const stated = reader.meanings.length;
  let shape = '';
  let lastVerb = sentence.length - 1;
  while (reader.aside && lastVerb >= 0 && !isLimitVerb(sentence[lastVerb])) lastVerb--;
  const formAt = (from: number) =>
    longestForm((shape ||= shapeOf(sentence)), from, (one) => holds(reader, one, sentence, from));
  for (let at = 0; at < sentence.length;) {
    const token = sentence[at]!;
    let match: Match | undefined;
    if (reader.aside) {
      const mayOpen = at <= lastVerb && (mayOpenLimit(token) || isUserWord(token));
      const isInverted = token.kind === 'closed' && indexOf(sentence, 'runway', at) > 0;
      if ((mayOpen && token.kind !== 'figure') || isInverted) match = formAt(at);
      const isPastSubject = !match && token.from >= (thing?.from ?? 0);
      if (isPastSubject && mayTurn(token) && turnsAt(reader, sentence, at))
        reader.aside = undefined;
      else if (!match && token.kind === 'closed') addSideClosure(reader, sentence, reader.aside);
    }
    if (!reader.aside && !isListing(token)) {
      if (isField(token) || token.kind === 'paving')
        noteSubject(reader, sentence.slice(at, at + 2));
      match = formAt(at);
      if (!match) addUnread(reader, token);
    }
    if (match) addStatement(reader, match, sentence, at);
    at = match?.to ?? at + 1;
  }
  if (reader.aside && reader.meanings.length === stated && speaksToPilot(reader, sentence, thing))
    sentence.forEach((token) => addUnread(reader, token));
}

export function readStatements(sentences: Token[][], notice: Source & Filing): Statements {
  const { message, topic, qCode } = notice;
  const reader: Reader = {
    ...notice,
    closures: [],
    conditions: [],
    unread: [],
    meanings: [],
    about: [qCode.startsWith('QMR') ? { subject: 'runway', runwayEnds: [], what: 'RWY' } : AIRPORT],
    aside: topic === 'field' ? undefined : codedSubjectOf(qCode),
  };
  sentences.forEach((sentence) => {
    reader.closures.forEach((closure) => {
      if (closure.applies === 'closed' && loosens(sentence, closure))
        Object.assign(closure, { applies: 'mayApply', proviso: textOf(sentence, message) });
    });
    // The terms for other hours add nothing to a caution at those hours.
    if (!reader.meanings.includes('hours') || !has(sentence, 'outside'))
      readSentence(reader, sentence);
  });
  // A reason or a contact, with nothing that it belongs to, may be all that the notice has to say.
  const isBare = topic === 'field' && reader.meanings.every((one) => one === 'remark');
  if (isBare && reader.unread.length === 0)
    sentences.flat().forEach((token) => addUnread(reader, token));
  return reader;
}
