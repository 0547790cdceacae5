import type { Clause } from './clauses';
import type { Fact } from './facts';
import { findMentions, isRating, WEIGHT, type Mention } from './mentions';
import { REQUESTS, type Topic } from './phrases';
import { plainWords } from './shorthand';

const FLYING =
  /\b(?:wants?|needs?|fly|flying|land\w*|go|going|depart\w*|return\w*|stop\w*|stay\w*|based|operate|out of|it (?:is|will))\b/;
const OF_THE_PILOT =
  /^(student|certificated|foreignStudent|homeStudy|perfectScore|lapsed|paperwork)$/;
/** What a sport or recreational pilot has to ask for. */
const LIMITS = /^(night|classB|towered)$/;

/**
 * Finds what is asked for. Only the clauses about that flight or test may then qualify it; the
 * others tell at most who the pilot is and what is behind them.
 */
function withoutAsides(all: Mention[]) {
  const isLimited = all.some(({ topic }) => topic === 'sport' || topic === 'recreational');
  const requests = all.filter(
    ({ topic, stance }) =>
      (REQUESTS.includes(topic) || (isLimited && LIMITS.test(topic))) &&
      /wanted|lacking/.test(stance)
  );
  const wanted = requests.filter(({ stance }) => stance === 'wanted');
  const plainest = Math.max(WEIGHT.remark, ...wanted.map(({ weight }) => weight));
  const asking = requests.filter(({ weight }) => weight >= plainest).map(({ clause }) => clause);
  const isAside = ({ weight, clause }: Mention) =>
    weight < plainest || (weight < WEIGHT.asked && !asking.includes(clause));
  const isOnTopic = (clause: Clause) =>
    asking.includes(clause) ||
    (clause.subject !== 'other' && !all.some((one) => one.clause === clause && isAside(one)));
  const isOfFlight = (clause: Clause) =>
    asking.includes(clause) ||
    (isOnTopic(clause) && (clause.subject !== 'pilot' || !asking[0] || FLYING.test(clause.text)));
  const counts = (one: Mention) =>
    isOfFlight(one.clause) ||
    one.stance !== 'wanted' ||
    isRating(one) ||
    OF_THE_PILOT.test(one.topic);
  return { mentions: all.filter((one) => !isAside(one) && counts(one)), isOnTopic, isOfFlight };
}

/** What a word such as "expired" or "failed" is said of: the nearest candidate in its statement. */
export function saidOf(
  word: Mention,
  candidates: Mention[],
  clause = word.clause
): Mention | undefined {
  const gap = ({ start, end }: Mention) => Math.max(start - word.end, word.start - end);
  const [nearest] = candidates
    .filter((one) => one.clause === clause)
    .sort((a, b) => gap(a) - gap(b));
  return nearest ?? (clause.continues && saidOf(word, candidates, clause.continues));
}

const EXPIRES = /^solo|Solo$|^paperwork|^night$|^instrument(Currency)?$|^flightReview|^knowledge/;

export type Scenario = ReturnType<typeof openScenario>;

/** A scenario being read: questions to put to its words, and the facts learned from them so far. */
export function openScenario(typed: string) {
  const { found, clauses } = findMentions(plainWords(typed));
  const { mentions, isOnTopic, isOfFlight } = withoutAsides(found);
  const textOf = (some: Clause[]) => some.map((clause) => clause.text).join('');
  const text = textOf(clauses.filter(isOnTopic));
  const facts = new Set<Fact>();
  const having = (stance: Mention['stance'], ...topics: Topic[]) =>
    mentions.filter((one) => one.stance === stance && topics.includes(one.topic));
  const any =
    (stance: Mention['stance']) =>
    (...topics: Topic[]) =>
      having(stance, ...topics).length > 0;
  const [wants, lacks, has, denies] = [any('wanted'), any('lacking'), any('done'), any('denied')];
  const stated = mentions.filter(({ stance }) => stance !== 'denied');
  const about = (...topics: Topic[]) => stated.filter(({ topic }) => topics.includes(topic));
  const expiring = stated.filter(({ topic }) => EXPIRES.test(topic));
  return {
    mentions,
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
