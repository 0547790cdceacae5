import type { Clause } from './clauses';
import type { Fact } from './facts';
import { findMentions, isRating, WEIGHT, type Mention } from './mentions';
import { REQUESTS, type Topic } from './phrases';
import { plainWords } from './shorthand';

/** What a sport or recreational pilot has to ask for. */
const LIMITS = /^(night|classB|towered)$/;
const OUTCOME = /^(failed|retest|discontinued)$/;
const OF_THE_PILOT =
  /^(student|certificated|foreignStudent|homeStudy|perfectScore|lapsed|paperwork)$/;
const A_FLIGHT = /^solo|Solo|^(crossCountry|newModel|checkout|night|classB|towered)$/;
/** Requests that can also describe a flight: "solo in a taildragger". */
const OF_A_FLIGHT = new RegExp(`${A_FLIGHT.source}|^(complex|high|tailwheel|gliderLaunch)`);
const JOINS = /^(?: (?:,|\/|and|plus|then|also|an?|the|his|first|endorsement|training))* $/;
const FLYING =
  /\b(?:solo|land\w*|(?:go|going|fly|flying) (?:to|into|through|there)|depart\w*|return\w*|stop\w*|based|out of|it (?:is|will))\b/;

/** What is asked for: each plain request, or else the likeliest one, and those listed with them. */
function askedFor(all: Mention[], requests: Mention[]): Set<Mention> {
  const outcomes = requests.filter((one) => OUTCOME.test(one.topic) && one.weight > WEIGHT.remark);
  const tests = requests.filter(({ topic }) => !OUTCOME.test(topic));
  const ended = outcomes.flatMap((word) => [word, saidOf(word, tests) ?? word]);
  const open = requests.filter((one) => !ended.includes(one));
  const most = Math.max(ended[0] ? WEIGHT.named : WEIGHT.remark, ...open.map((one) => one.weight));
  const plainest = open.filter(({ weight }) => weight === most);
  const asked = new Set([...ended, ...plainest.slice(0, most === WEIGHT.asked ? undefined : 1)]);
  const listed = new Set(asked);
  const join = (one: Mention, from: Mention | undefined, gap: string) => {
    const isOwnStatement = one.clause !== from?.clause && one.clause.subject !== 'none';
    const isWeaker = one.weight < Math.min(most, WEIGHT.named);
    if (!from || !listed.has(from) || !JOINS.test(gap) || isOwnStatement || isWeaker) return;
    listed.add(one);
    if (requests.includes(one)) asked.add(one);
  };
  all.forEach((one, at) => join(one, all[at - 1], one.before));
  [...all].reverse().forEach((one, at, back) => join(one, back[at - 1], one.after));
  return asked;
}

/**
 * A topic counts only where it is tied to what is asked for. The rest tells at most who the pilot
 * is and what is behind them. `isLenient` also keeps what is merely named, to ask about it.
 */
function withoutAsides(all: Mention[], isLenient: boolean) {
  const isLimited = all.some(({ topic }) => topic === 'sport' || topic === 'recreational');
  const requests = all.filter(
    ({ topic, stance }) =>
      stance === 'wanted' && (REQUESTS.includes(topic) || (isLimited && LIMITS.test(topic)))
  );
  const asked = [...askedFor(all, requests)];
  const isAsking = (clause: Clause) => asked.some((one) => one.clause === clause);
  const isFlight = asked.some(({ topic }) => A_FLIGHT.test(topic));
  // A checkout is of whatever aircraft is named.
  const isOpen = asked.every(({ topic }) => /^(checkout|newModel)$/.test(topic));
  const least = Math.min(WEIGHT.named, ...asked.map(({ weight }) => weight));
  const isRemark = (one: Mention) => one.weight < (isAsking(one.clause) ? least : WEIGHT.named);
  const isOnTopic = (clause: Clause) =>
    isAsking(clause) ||
    (clause.subject !== 'other' && !all.some((one) => one.clause === clause && isRemark(one)));
  const isOfFlight = (clause: Clause) =>
    isAsking(clause) ||
    (isOnTopic(clause) && (clause.subject !== 'pilot' || isOpen || FLYING.test(clause.text)));
  const isTied = (one: Mention) => {
    const { topic, clause, stance } = one;
    if (requests.includes(one) && !(isFlight && OF_A_FLIGHT.test(topic))) return false;
    if (isRating(one) || OF_THE_PILOT.test(topic)) return true;
    return (stance !== 'wanted' && !topic.endsWith('Type')) || isOfFlight(clause);
  };
  const counts = (one: Mention) =>
    asked.includes(one) || (!isRemark(one) && (isLenient || isTied(one)));
  return { mentions: all.filter(counts), isOnTopic, isOfFlight };
}

/** What a word such as "expired" or "failed" is said of: the nearest candidate in its statement. */
export function saidOf(word: Mention, among: Mention[], clause = word.clause): Mention | undefined {
  const gap = ({ start, end }: Mention) => Math.max(start - word.end, word.start - end);
  const [nearest] = among.filter((one) => one.clause === clause).sort((a, b) => gap(a) - gap(b));
  return nearest ?? (clause.continues && saidOf(word, among, clause.continues));
}

const EXPIRES = /^solo|Solo$|^paperwork|^night$|^instrument(Currency)?$|^flightReview|^knowledge/;

export type Scenario = ReturnType<typeof openScenario>;

/** A scenario being read: questions to put to its words, and the facts learned from them so far. */
export function openScenario(typed: string, isLenient = false) {
  const { found, clauses } = findMentions(plainWords(typed));
  const { mentions, isOnTopic, isOfFlight } = withoutAsides(found, isLenient);
  const textOf = (some: Clause[]) => some.map((clause) => clause.text).join('');
  const text = textOf(clauses.filter(isOnTopic));
  const facts = new Set<Fact>();
  const having = (stance: Mention['stance'], ...topics: Topic[]) =>
    mentions.filter((one) => one.stance === stance && topics.includes(one.topic));
  const any =
    (stance: Mention['stance']) =>
    (...of: Topic[]) =>
      !!having(stance, ...of)[0];
  const [wants, lacks, has, denies] = [any('wanted'), any('lacking'), any('done'), any('denied')];
  const stated = mentions.filter(({ stance }) => stance !== 'denied');
  const about = (...topics: Topic[]) => stated.filter(({ topic }) => topics.includes(topic));
  const expiring = stated.filter(({ topic }) => EXPIRES.test(topic));
  return {
    mentions,
    asides: found.filter((one) => !mentions.includes(one) && one.weight >= WEIGHT.named),
    facts,
    text,
    having,
    wants,
    lacks,
    has,
    denies,
    about,
    flightText: textOf(clauses.filter(isOfFlight)),
    ratings: stated.filter(isRating),
    /** What is said to have run out. A lapse of nothing named stands for itself. */
    lapses: having('wanted', 'lapsed').map((word) => saidOf(word, expiring) ?? word),
    names: (...topics: Topic[]) => about(...topics).length > 0,
    /** Asked for, or said to be missing, and nowhere said to be held. */
    needs: (topic: Topic) => lacks(topic) || (wants(topic) && !has(topic)),
    wantsBesides: (...topics: Topic[]) => wants(...REQUESTS.filter((one) => !topics.includes(one))),
    says: (pattern: RegExp) => pattern.test(text),
    knows: (...some: Fact[]) => some.some((fact) => facts.has(fact)),
    learn: (fact: Fact, when = true) => void (when && facts.add(fact)),
  };
}
