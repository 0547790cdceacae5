// Limits on use that do not say "closed": a ban, a reservation for some, or prior permission.
import { flatMap, matchesIn, splitOn, textBefore } from '../regex';
import type { Closure } from '../types';
import { applicabilityOf } from './applicability';
import { ABOUT_FLYING, alternativesIn, mentionsOthers, withoutPrerequisite } from './audience';
import { AIRPORT, RUNWAY, UNUSABLE } from './rewording';
import { subjectsOf, type Subject } from './subjects';
import { PERMISSION, type Terms } from './terms';
import { isRoutine, namesOtherThing } from './topics';
import { anyWord, oneOf } from './wordPattern';

const ALLOWED = '(?:PERMITTED|ALLOWED|AUTH|AUTHORI[SZ]ED|APPROVED|ACCEPTED|ACCOMM?ODATED|POSSIBLE)';
const OPEN = `(?:AVBL|AVAILABLE|OPN|OPEN|USE?ABLE|(?:TO BE |BE )?USED|${ALLOWED})`;
const YET_TO_OPEN =
  '(?:(?:EXPECTED|EXP|PLANNED|SCHEDULED) TO )?(?:BE RE-?OPENED|RE-?OPEN(?:S|ING)?)|WILL (?:BE OPENED|OPEN) (?:ONCE|WHEN|AFTER)';
const SNOW_CLEARING =
  '(?:WINTER (?:MAINT\\w*|SERVICES?|SER)|(?:SNOW|SN) ?(?:REMOVAL|CLEAR(?:ING|ANCE)|PLOUGHING|PLOWING))';

/** The ways to limit use. The first that fits at the earliest place in a clause is its verb. */
const VERBS = {
  closed: 'CLSD|CLOSED',
  // Whatever has fallen may still lie there, and no one will report it.
  uncleared: `(?:NO|NOT|NIL|LIMITED|LTD|REDUCED|IRREGULAR)(?: REGULAR)? ${SNOW_CLEARING}|${SNOW_CLEARING}(?: SERVICES?)?(?=(?: (?:ON|OF|AT)(?: \\S+){1,3})?(?: IS| WILL)? (?:NOT(?! REQUIRED| NEEDED)|SUSPENDED|UNAVBL|UNAVAILABLE|LIMITED|LTD|IRREGULAR)\\b)|NOT (?:PLOWED|PLOUGHED)`,
  barred: `PROHIBITED|FORBIDDEN|SUSPENDED|BANNED|BARRED|DENIED|REFUSED|CEASED|EMBARGOED|OFF LIMITS|(?:NOT|NO LONGER|CAN ?NOT)(?: BE)? ${ALLOWED}|(?:CAN ?|MUST |SHALL |MAY )NOT BE USED`,
  permission: `${PERMISSION}|(?:MUST|SHALL|REQUIRES?|NEEDS?|(?<=^(?:LANDINGS?|LDG|ARRIVALS?) )ONLY)(?! NOT)(?= (?:\\w+ ){0,5}(?:PERMISSION|APPROVAL|AGREEMENT|CONSENT|CO-?ORDINATION)\\b)|MUST (?:HAVE|HOLD)(?= [^,]{1,60} (?:TO LAND|BEFORE LANDING)\\b)`,
  private: 'NOW PRIVATE|PRIVATE USE ONLY|OFFICIAL BUSINESS ONLY|OBO',
  reserved: `(?:ONLY )?(?:RESTRICTED|RSTD|LTD|LIMITED|RESERVED)(?: ONLY| EXCLUSIVELY)? (?:TO|FOR)|ONLY ${OPEN}(?: TO| FOR| AS| BY)?|${OPEN} (?:ONLY|EXCLUSIVELY)(?: TO| FOR| AS| BY)?(?= .)`,
  only: 'ONLY',
  none: `NO(?! LONGER)|NIL|(?:DO|MUST|SHALL|MAY) NOT(?= USE| LAND| TAKE| DEP| OPERATE)|(?:UNABLE TO|CAN ?NOT) ACCEPT|NOT ACCEPTING`,
  out: UNUSABLE,
  // Restrictive, but too loose to judge. Other languages' words for closed are among them.
  vague: `NOT (?:RECOMMENDED|SUITABLE|SAFE|FIT)|PART(?:IAL)?LY (?:RE-?OPENED|${OPEN})|${YET_TO_OPEN}|NOT(?! STD| STANDARD| LGTD| LIGHTED| AFFECTED| GROOVED| MARKED| VISIBLE| REPORTED| MNT| MONITORED)|CAN ?NOT|NO LONGER(?! CL)|OUT OF \\w+|UNSUITABLE|UNSAFE|DANGEROUS|HAZARDOUS|AVOID|IMPASSABLE|INACCESSIBLE|OCCUPIED|STOPPED|HALTED|INTERRUPTED|DISCONTINUED|CANCELL?ED|IMPOSSIBLE|INACTIVE|DEACTIVATED|REVOKED|AT (?:[A-Z']+ ){0,2}OWN RISK|(?:RESTRICTED|LIMITED|LTD)(?= ?$|[,:]| (?:NO|BTN|FROM|FM|UNTIL|DURING|WHEN|AT|BY|USE|OPS|ACCESS|AVAILABILITY|\\d))|(?:RESTRICTIONS?|LIMITATIONS?)(?! ?:)|EMBARGO|CURFEW|BAN|RESERV[EA]\\w+|INTERDI\\w+|FERMEE?|CHIUS[AO]|CERRAD[AO]|GESPERRT`,
} as const;
type Verb = keyof typeof VERBS;
const VERB_KINDS = Object.keys(VERBS) as Verb[];
const ANY_VERB = anyWord(...Object.values(VERBS));
const VERB = new RegExp(`(?:${VERB_KINDS.map((kind) => `(${VERBS[kind]})`).join('|')})\\b`, 'y');

const FIELD = new RegExp(
  `\\b(?=\\w)(?:(?:ON|AT|FM|FROM|OF|TO) )?(?:THE |THIS )?(${RUNWAY}|${AIRPORT})(?![A-Z])`,
  'g'
);
const CLAUSE_END = /, | -(?= ?[A-Z]{2})| (?:AND|BUT) (?=NO |ONLY |AD |RWY )/g;
/** Reasons, references and whom to call say nothing of whom a limit binds. */
const ASIDE =
  /\((?!EXC)[^()]*\)|^(?:DUE|OWING|BECAUSE)\b(?:[^,]*,|.*?(?= (?:NO|ALL|AD|RWY|PPR|GA|GENERAL AVIATION|VFR|PRIVATE|VISITING|TRANSIENT|LDG|LANDINGS|\d+ ?H\w*)\b))|(?<=.)\b(?:DUE|OWING|BECAUSE)\b.*?(?= EXC|$)|(?<=.)\b(?<!MUST |SHALL )(?:CTC|TEL|PHONE|E-?MAIL|REF|SEE|VIA)\b.*| \d{3}-\d{3}-\d{4}/g;
const FILLER_WORDS = `IS|ARE|WILL|SHALL|MUST|BE|NOW|THE|TEMPO|TEMPORARILY|STRICTLY|CURRENTLY|UFN|UNTIL FURTHER NOTICE|CAUTION|RMK|MANDATORY|REQUIRED?S?|RQRD|SUBJECT TO|ONLY|(?:USE )?RESTRICTIONS ?:|\\d+ ?(?:MIN|H|HRS?|HOURS?|DAYS?)|${OPEN}`;
const FILLER = new RegExp(`${oneOf(FILLER_WORDS)}(?![A-Z])|[:']|^[- ]+`, 'g');
const EXCEPT = /\b(?:EXC|EXCEPT|EXCLUDING|UNLESS|OTHER THAN|WITHOUT(?= PPR| PRIOR))\b/;
const OPEN_TO = new RegExp(`\\b${OPEN} (?:TO|FOR) `);
const ASKS_FIRST = anyWord(PERMISSION);
const NO_TROUBLE = /^(?:IMPACT|EFFECT|CHANGE|RESTRICTIONS?|DELAYS?|LIMIT|FEES?)/;
const LAND_OR_LEAVE = '(?:LAND|LANDING|LDG|TAKE[- ]?OFF|DEPART)';
const BARS_FLIGHT = anyWord(
  `(?:(?:${VERBS.barred})(?: PERMISSION)? (?:TO|FROM)|REFUSED|DENIED|(?:CAN ?|MUST |SHALL |MAY )NOT) ${LAND_OR_LEAVE}`,
  `${LAND_OR_LEAVE} (?:WILL|MAY) BE (?:${VERBS.barred})`,
  `(?<=\\bONLY [^,]{1,80})(?:${ALLOWED} TO|MAY|CAN) ${LAND_OR_LEAVE}`
);
const MAX_SENTENCE_LENGTH = 400;
/** In an aside only a few plain words can limit the field, so its verb comes early. */
const MAX_ASIDE_LENGTH = 100;

/** A bar on landing or taking off limits the field, whatever is named ahead of it. */
export function barsFlight(text: string): boolean {
  const at = /\b(?:LAND|LDG|TAKE|DEPART)/.test(text) ? BARS_FLIGHT.exec(text)?.index : undefined;
  return (
    at !== undefined && !namesOtherThing(textBefore(withoutPrerequisite(text.slice(at)), EXCEPT))
  );
}

/** The words that are left once the airport, runways and grammar are taken out. */
const bare = (text: string) =>
  text &&
  text
    .replace(FIELD, ' ')
    .replace(FILLER, ' ')
    .replace(/ +/g, ' ')
    .replace(
      /^(?:[ ,/-]|(?:AND|OR|TO|FOR|AS|WITH|ON|BY|UPON)\b)+|(?:[ ,-]|\b(?:AND|OR|TO|FOR|WITH|ON|BY|UPON))+$/g,
      ''
    );

/** One clause for each verb. Pieces with none are lists, and join the clause that they are in. */
function clausesOf(sentence: string): string[] {
  const links = matchesIn(sentence, CLAUSE_END);
  if (links.length === 0) return [sentence];
  const clauses = [''];
  const pieces = splitOn(sentence, CLAUSE_END);
  pieces.forEach((piece, at) => {
    const open = clauses.at(-1)!;
    const startsAnother = ANY_VERB.test(open) && ANY_VERB.test(piece);
    if (startsAnother) clauses.push(piece);
    else clauses[clauses.length - 1] += (links[at - 1]?.[0] ?? '') + piece;
  });
  return clauses;
}

const wordCount = (text: string) => (text === '' ? 0 : text.split(' ').length);

/** "PARKING" and "ENGINE RUNS FOR ALL ACFT", but not "LANDING AND PARKING". */
function isAboutOtherThing(words: string): boolean {
  const [first = '', ...rest] = alternativesIn(words);
  const isFlights = (one: string) => isFlying(one) && !namesOtherThing(one);
  if (isFlights(first) || (wordCount(words) <= 6 && rest.some(isFlights))) return false;
  return namesOtherThing(words) || isRoutine(first.split(' ', 4).join(' '));
}

/** The clause as the terms of a closure. Nothing when it limits something else. */
function termsFor(verb: Exclude<Verb, 'closed'>, before: string, after: string): Terms | undefined {
  const [stated = '', excepted] = after.split(EXCEPT);
  const [left, right] = [bare(before), bare(stated)];
  const except = excepted === undefined ? undefined : bare(excepted);
  const both = `${left} ${right}`.trim();
  switch (verb) {
    case 'private':
      return { to: namesOtherThing(left) ? left : '', except: 'PPR' };
    case 'uncleared': {
      const places = subjectsOf(before + after).map(({ subject }) => subject);
      const isElsewhere = namesOtherThing(both) && !places.includes('runway');
      return isElsewhere ? undefined : { proviso: 'UNCLEARED' };
    }
    case 'barred':
      return { to: both, except };
    case 'permission': {
      const whom = mentionsOthers(right.split(' ', 1).join())
        ? right
        : bare(/\b(?:FOR|ON|OUTSIDE)\b.*/.exec(stated)?.[0] ?? '');
      const isAboutTheForm =
        /^ (?:NOT|NO|NUMBERS?|RULES|INFO\w*|REQUESTS?|IS GRANTED)\b/.test(after) ||
        /\b(?:NO|FOR|ADDN)\b[^,]{0,6}$/.test(before);
      return isAboutTheForm ? undefined : { to: `${left} ${whom}`.trim(), except: 'PPR' };
    }
    case 'reserved':
      if (/\bFULL STOP|REFUEL/.test(after)) return undefined;
      return {
        to: left,
        except: `${/^(?:\d|CODE)/.test(right) ? 'MAX ' : ''}${bare(after) || 'SOME'}`,
      };
    case 'only': {
      // "AVBL FOR HEL ONLY WITH PPR" may bind helicopters, or bar everyone else.
      if (OPEN_TO.test(before) && right !== '' && !namesOtherThing(left) && ASKS_FIRST.test(after))
        return { except: 'PPR' };
      const [to, allowed] = right === '' ? ['', left] : [left, bare(after)];
      const isTaxiing = /^(?:A )?(?:TAX|TWY)\w*(?: OPS)?$/.test(allowed);
      const namesWho =
        ABOUT_FLYING.test(allowed) || mentionsOthers(allowed) || /\bDAY/.test(allowed);
      const isLimit = OPEN_TO.test(before) || (namesWho && wordCount(left) <= 6);
      return isTaxiing ||
        barsFlight(`ONLY${after}`) ||
        (isLimit && !namesOtherThing(allowed) && !/\bFULL STOP/.test(allowed))
        ? { to, except: allowed }
        : undefined;
    }
    case 'none': {
      // "ACFT UNDER 2T MAY NOT LAND" names whom it bars first.
      if (
        /^(?:USE$|OPERATE$|(?:LAND|DEPART|TAKE)\b)/.test(right) &&
        (ABOUT_FLYING.test(left) || mentionsOthers(left)) &&
        !namesOtherThing(right)
      )
        return { to: left, except, proviso: right.includes(' ') ? right : undefined };
      const head = right.split(' ', 3).join(' ');
      const namesWho = ABOUT_FLYING.test(head) || mentionsOthers(head);
      const isBan = right === '' ? /USE|ACCEPT/.test(stated) : namesWho && !NO_TROUBLE.test(head);
      return isBan && wordCount(left) <= 2 && !namesOtherThing(left)
        ? { to: right, except, proviso: left || undefined }
        : undefined;
    }
    case 'out':
      return left !== '' && alternativesIn(left).every(isFlying) ? { to: both, except } : undefined;
    case 'vague': {
      const isOfTheField =
        left === ''
          ? /\w/.test(before) ||
            right === '' ||
            isFlying(right.replace(/^IN (?:FORCE|EFFECT) /, ''))
          : isFlying(left) || /^(?:PISTE|PISTA|AERODROM\w*|LICEN[CS]E$)\b/.test(left);
      return isOfTheField
        ? { to: mentionsOthers(right) || namesOtherThing(right) ? right : left, proviso: 'UNCLEAR' }
        : undefined;
    }
  }
}

/** A few words that name flights, such as "LDG" or "NIGHT VFR". */
const isFlying = (words: string) =>
  ABOUT_FLYING.test(words.slice(words.lastIndexOf(' ') + 1)) && wordCount(words) <= 4;

interface Limit {
  verb: Verb;
  before: string;
  after: string;
  terms: Terms;
}

/** "RWY 09 DAMAGED, UNUSABLE" and "CARS ON RWY 09, LDG IMPOSSIBLE" give a cause, then its effect. */
function termsOfEffect(before: string, after: string): Terms | undefined {
  const [, cause = '', subject = ''] = /^(.*)(?:,| AND(?= $)) (.*)$/.exec(before) ?? [];
  if (cause.search(FIELD) < 0) return undefined;
  if (subject !== '') return termsFor('vague', subject, after);
  return namesOtherThing(cause) ? undefined : termsFor('vague', 'RWY', after);
}

/** The clause's verb with its terms, unless it limits something other than flights. */
function limitIn(text: string, from = 0): Limit | undefined {
  const at = ANY_VERB.exec(text.slice(from))?.index;
  VERB.lastIndex = from + (at ?? text.length);
  const found = VERB.exec(text);
  if (!found) return undefined;
  const verb = VERB_KINDS.find((_, kind) => found[kind + 1] !== undefined)!;
  if (verb === 'closed') return undefined;
  const [before, after] = [text.slice(0, found.index), text.slice(found.index + found[0].length)];
  // A light or a service that is out is the commonest notice, and bars no one.
  const isOutage = verb === 'out' && namesOtherThing(before);
  const mayBeEffect = (verb === 'out' || verb === 'vague') && found[0] !== 'NOT';
  const terms =
    (isOutage ? undefined : termsFor(verb, before, after)) ??
    (mayBeEffect ? termsOfEffect(before, after) : undefined);
  // A loose word that limits nothing must not hide a later one that does.
  if (!terms) return verb === 'vague' ? limitIn(text, text.length - after.length) : undefined;
  return barsFlight(text) || !isAboutOtherThing(terms.to ?? '')
    ? { verb, before, after, terms }
    : undefined;
}

interface BanContext {
  /** Finds what a clause that names neither the airport nor a runway is about, if it can be one. */
  implied?: () => Subject[];
  /** The notice is about something else, or has already said what it limits. */
  isAside: boolean;
}

function banIn(clause: string, { implied, isAside }: BanContext): Closure[] {
  const stated = clause.replace(ASIDE, '').trim();
  const text = withoutPrerequisite(stated);
  const limit = limitIn(text);
  if (!limit) return [];
  const { verb, before, after } = limit;
  const terms = text === stated ? limit.terms : { ...limit.terms, proviso: 'UNMET' };

  // After "RESERVED FOR", an airport is only where the favoured aircraft are based.
  const naming =
    verb === 'reserved' || verb === 'permission'
      ? `${before} ${/\bRWY.*/.exec(after)?.[0] ?? ''}`
      : textBefore(text, EXCEPT);
  const named = flatMap(matchesIn(naming, FIELD), (match) => subjectsOf(match[1] ?? ''));
  const runways = named.filter(({ subject }) => subject === 'runway');
  const { to = '' } = terms;
  const namesFlights =
    isFlying(to) || barsFlight(text) || (verb === 'only' && isFlying(terms.except ?? ''));
  const isOfTheField = named.length > 0 && (to === '' || namesFlights);
  if (isAside && !isOfTheField && !(namesFlights && implied)) return [];

  const { applies, onlyFor } = applicabilityOf(terms);
  const isGuess = named.length === 0 && (isAside || (to === '' && verb === 'barred'));
  const isPlain =
    applies === 'closed' && !isGuess && (!terms.except || /^(?:A )?(?:TAX|TWY)/.test(terms.except));
  const subjects =
    runways.length > 0 ? runways : named.length > 0 ? named.slice(0, 1) : (implied?.() ?? []);
  return subjects.map(({ subject, runwayEnds, allRunways, surface, what }) => ({
    subject,
    runwayEnds,
    allRunways,
    surface,
    what,
    applies: applies === 'closed' && isGuess ? 'mayApply' : applies,
    onlyFor,
    // A ban on everyone is told as a closure, and any other in its own words.
    except: isPlain && terms.except ? 'TAX' : undefined,
    limitation: isPlain ? undefined : clause.replace(/^[- ]+|[, ]+$/g, ''),
  }));
}

export function readBans(whole: string, { implied, isAside }: BanContext): Closure[] {
  const sentence = whole.slice(0, MAX_SENTENCE_LENGTH);
  if (!implied && sentence.search(FIELD) < 0) return [];
  if (!ANY_VERB.test(isAside ? sentence.slice(0, MAX_ASIDE_LENGTH) : sentence)) return [];
  const clauses = clausesOf(sentence);
  const later = {
    implied,
    isAside: isAside || (clauses.length > 1 && namesOtherThing(clauses[0]!)),
  };
  return flatMap(clauses, (clause, at) => banIn(clause, at > 0 ? later : { implied, isAside }));
}
