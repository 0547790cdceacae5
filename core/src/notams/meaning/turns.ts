// A sentence about a taxiway, an obstacle or a service needs only its subject read, unless it turns
// to the airport or a runway.
import type { Closure } from '../types';
import { isUserWord, namesEveryone } from './audience';
import type { Topic } from './classify';
import type { Match } from './forms';
import { isDevice, isField, isGround, isListing, isSideThing, isVerb } from './subjects';
import { has, splitAt, type Token } from './tokens';
import { anyOf } from './vocabulary';

export interface Filing {
  topic: Topic;
  qCode: string;
  /** Set while the text is about something other than the airport and its runways. */
  aside?: Closure['subject'];
}

const isAdjective = anyOf(
  'unknown name number figure place detail dim all comma activity airplanes special paving dark faulty changed'
);
const leadsToNoun = anyOf('of on and no closure works wip');
const MAX_LEAD = 8;

/** The sentence's first noun, if it is not the airport or a runway, nor a part of them. */
export function sideSubjectOf(sentence: Token[], { topic, qCode }: Filing): Token | undefined {
  const first = sentence[0]!;
  const isHeaded = topic === 'field' && isField(first);
  if (isHeaded && (first.kind === 'runway' || first.text === 'AD AP')) return undefined;
  if (first.kind === 'closure' && sentence[1]?.kind === 'due') return sentence.find(isGround);
  let from = 0;
  while (sentence[from]?.kind === 'airport') from++;
  let at = from;
  let isNamed = false;
  // An unknown word may be the subject itself, unless it only describes the noun that follows.
  while (isAdjective(sentence[at]) || (!isNamed && leadsToNoun(sentence[at])))
    if (sentence[at++]!.kind === 'unknown') isNamed = true;
  const noun = sentence[at];
  if (!isSideThing(noun) || at - from >= MAX_LEAD) return undefined;
  if (isDevice(noun) && isHeaded) return undefined;
  if (qCode.startsWith('QMR') && (isDevice(noun) || noun!.kind === 'obstacle')) return undefined;
  // The military head every notice with "AERODROME", whatever it is about.
  const isOfAirport =
    isHeaded && at > from && (first.text !== 'AERODROME' || sentence[from]!.kind === 'and');
  return isOfAirport ? undefined : noun;
}

const opensRemark = anyOf('due contact');
const endsClause = anyOf('and comma changed number figure time place wip works');
const opensClause = (sentence: Token[], at: number) =>
  at === 0 || isVerb(sentence[at - 1]) || endsClause(sentence[at - 1]);

/** Whether a limit that is found in such a sentence is one on the airport or a runway. */
export function limitsTheField(
  { topic, qCode }: Filing,
  { meaning, to }: Match,
  sentence: Token[],
  from: number
): boolean {
  const clause = sentence.slice(from, to);
  if (meaning === 'closure' && has(clause, 'closed')) return true;
  const isOwnClause = opensClause(sentence, from) || (topic === 'field' && isField(clause[0]));
  if (topic === 'publication' || (!isOwnClause && meaning !== 'ban')) return false;
  if (meaning === 'closure') return true;
  if (clause.some(isGround) && !has(clause, 'lacking')) return false;
  const who = splitAt(clause, opensRemark)[0]!.filter(isUserWord);
  if (topic === 'air' && sentence[0]!.kind !== 'obstacle')
    return isOwnClause && !has(clause, 'airspace') && (has(who, 'landing') || isField(clause[0]));
  if (has(who, 'landing') || !isOwnClause) return has(who, 'landing');
  // Without a word for landing, a ban under a taxiway's code is on that taxiway.
  if (qCode.startsWith('QM')) return isField(clause[0]);
  const isOfAll =
    who.length > 0 && (namesEveryone(who) || has(who, 'some')) && !has(who, 'taxiing');
  const isAfterClosure =
    meaning === 'permission' && sentence[from - 1]?.kind === 'closed' && !sentence.some(isGround);
  return isOfAll || isAfterClosure || has(who, 'takeoff') || clause.some(isField);
}

const restricts = anyOf('barred permission alarm reserved warning exempt');
const isOfOthers = anyOf('taxiing special drones practice ifr large code measure more');
const isTraffic = anyOf('airport flights airplanes private small some vfr landing takeoff');
const isElsewhere = anyOf('taxiway apron airspace obstacle fuel');
const isOurs = anyOf('airplanes private small some vfr');
const withholds = anyOf('barred permission alarm reserved no only');

/** Whether a sentence that was passed over speaks to this pilot, whatever came before it. */
export function speaksToPilot({ topic, aside }: Filing, sentence: Token[], thing?: Token): boolean {
  if (sentence.some(isOfOthers)) return false;
  // A service or a procedure may be the means by which our kind of flight is refused.
  if (topic !== 'air' && aside === 'facility' && sentence.some(isOurs) && sentence.some(withholds))
    return !sentence.some(isElsewhere);
  if (thing || topic === 'publication' || sentence.some(isSideThing)) return false;
  const opensWithOurs = isOurs(sentence[sentence[0]!.kind === 'all' ? 1 : 0]);
  if (topic === 'air')
    return sentence.some(restricts) && (opensWithOurs || has(sentence, 'airport'));
  // "DO NOT USE" and "OTHER TIMES PPR" are said of the thing before.
  const isOfField = topic === 'field' && !has(sentence, 'outside');
  const namesTraffic = sentence.some((token) => isTraffic(token) && token.text !== 'USE');
  return opensWithOurs || (sentence.some(restricts) && (namesTraffic || isOfField));
}

export const mayTurn = anyOf(
  'runway airport alarm landing takeoff all flights private some airplanes'
);
const isModifier = anyOf('place detail dim all comma name figure');
const isReaching = anyOf('on more changed');
const isPlacing = anyOf('on of to and');
/** A landmark too. */
const namesRunway = (token?: Token) => token?.text.includes('RWY') === true;
const isDenial = anyOf('no barred');
const isAddressed = anyOf('flights landing takeoff some must airport');

/** Whether it turns to the airport or a runway at this token, for which `mayTurn` holds. */
export function turnsAt({ topic, aside }: Filing, sentence: Token[], at: number): boolean {
  const [previous, token, rest] = [sentence[at - 1], sentence[at]!, sentence.slice(at + 1)];
  const [ofTheField, isOnGround] = [topic === 'field', topic !== 'air'];
  if (topic === 'publication') return false;
  if (token.kind === 'alarm')
    return (
      [previous, rest.find((one) => !isPlacing(one))].some(namesRunway) ||
      (ofTheField && aside === 'facility') ||
      (isOnGround && isAddressed(previous))
    );
  const isTaxiing = has(sentence, 'taxiing');
  if (!isField(token)) {
    if (isTaxiing || !isOnGround || rest.some(isSideThing)) return false;
    if (token.kind === 'landing')
      return ofTheField || opensClause(sentence, at) || sentence.some(isDenial);
    const isToAll = token.kind === 'all' && isAddressed(rest[0]) && previous?.kind !== 'to';
    if (!ofTheField) return isToAll && opensClause(sentence, at);
    return isToAll || (token.kind !== 'all' && !sentence.some(isSideThing));
  }
  const next = rest.find((one) => !isModifier(one));
  const isRunway = token.kind === 'runway';
  const isOnIt =
    isRunway && at === 0 && isOnGround && (next?.kind === 'apron' || next?.kind === 'obstacle');
  if ((isSideThing(next) && !isOnIt) || next?.kind === 'hours') return false;
  if (next && (!previous || isVerb(previous) || next.kind === 'closure')) return true;
  if (isTaxiing) return false;
  const isUnplaced = previous?.kind !== 'of' && !sentence.slice(0, at).some(isDevice);
  if (isRunway) return ofTheField || isReaching(previous) || (isOnGround && isUnplaced);
  // A reference names the airport's pages in a publication, and birds are seen at the airport.
  if (has(sentence.slice(0, at), 'contact') || has(sentence, 'wildlife')) return false;
  return ofTheField || (isOnGround && next !== undefined && isListing(previous));
}
