import type { Fact } from './facts';
import { doubt, findMentions, isOneOf, type Mention, type Stance } from './mentions';
import { FLIGHTS, PRIVILEGES, SIGN_OFFS, TESTS, type Topic } from './phrases';
import { plainWords } from './shorthand';

const CHECKOUTS: Topic[] = [...PRIVILEGES, 'checkout'];
const TRAINING = [...CHECKOUTS, ...SIGN_OFFS];
const EARLIER = /^(?:last.*|ago|already|had|was|been|flew|flown|got|earned|logged|taken)$/;
const DAYS_IN: Record<string, number> = { day: 1, week: 7, month: 365 / 12, year: 365 };

/** "In a taildragger" names the aircraft, and asks for nothing. */
const isRequest = (one: Mention) =>
  isOneOf(one, [...FLIGHTS, ...TESTS, ...TRAINING, 'citation']) &&
  !(isOneOf(one, PRIVILEGES) && /\bin (?:an?|the|his)$/.test(one.before));
const isOpen = (one: Mention) => isRequest(one) && /wanted|lapsed|failed/.test(one.stance);

/** With nothing asked for, the request is what is being worked toward, or was just flown. */
function implyRequest(all: Mention[]): void {
  const flown = all.some(
    (one) => one.stance === 'finished' && isOneOf(one, [...TRAINING, 'preSolo'])
  );
  const stance = flown && !all.some(({ kind }) => kind === 'period') ? 'finished' : 'ahead';
  for (const one of all)
    if (one.stance === stance && (flown || isRequest(one))) one.stance = 'wanted';
  // What was flown on an earlier day may have been signed for then.
  if (stance === 'finished') doubt(all.filter(({ words }) => EARLIER.test(words)));
}

/** A clause with unknown words is an aside, if another clause asks more plainly. */
function withoutAsides(all: Mention[]): Mention[] {
  const unknownIn = ({ clause }: Mention) => all.find((one) => one.clause === clause && !one.kind);
  const isPlain = (one: Mention, at: number) =>
    all.indexOf(unknownIn(one) ?? one) >= all.indexOf(one) || (at === 0 && one.isCued);
  const asking = all
    .filter(isOpen)
    .filter(isPlain)
    .map(({ clause }) => clause);
  if (asking.length === 0) return all;
  return all.filter(
    (one) => !unknownIn(one) || asking.includes(one.clause) || one.kind === 'student'
  );
}

/** "Solo cross-country" is one request. Two in a clause, or one only named, may not both be meant. */
function doubtMixed(requests: Mention[]): void {
  const familyOf = (one: Mention) =>
    [FLIGHTS, CHECKOUTS].find((all) => isOneOf(one, all)) ?? one.kind;
  for (const one of requests) {
    const others = requests.filter((other) => familyOf(other) !== familyOf(one));
    const rivals = isOneOf(one, PRIVILEGES) ? requests : others;
    const isOnlyNamed = !one.isCued && rivals.some(({ isCued }) => isCued);
    if (isOnlyNamed || others.some(({ clause }) => clause === one.clause)) doubt([one]);
  }
}

/** The number in a mention. "Over 200" is a little more than 200. */
export const figureOf = ({ words }: Mention): number =>
  Number(/\d+(?:\.\d+)?/.exec(words)?.[0] ?? 1) + (/over|beyond|more/.test(words) ? 0.1 : 0);

export type Scenario = ReturnType<typeof openScenario>;

/** A scenario being read. A reader takes each mention that its facts account for. */
export function openScenario(typed: string) {
  const all = findMentions(plainWords(typed));
  if (!all.some(isOpen)) implyRequest(all);
  const mentions = withoutAsides(all);
  const requests = mentions.filter(isOpen);
  doubtMixed(requests);
  const facts = new Set<Fact>();
  const named = (...kinds: Topic[]) => mentions.filter((one) => isOneOf(one, kinds));
  const having = (stance: Stance, ...kinds: Topic[]) =>
    named(...kinds).filter((one) => one.stance === stance);
  /** True if there are any. */
  const take = (...some: Mention[][]) =>
    some.flat().filter((one) => (one.isPlaced = true)).length > 0;
  /** The topics in the same clause as any of `some`. */
  const beside = (some: Mention[], ...kinds: Topic[]) =>
    named(...kinds).filter((one) => some.some(({ clause }) => clause === one.clause));
  return {
    all,
    mentions,
    requests,
    facts,
    named,
    having,
    beside,
    take,
    wanted: (...kinds: Topic[]) => having('wanted', ...kinds),
    behind: (...kinds: Topic[]) => [...having('finished', ...kinds), ...having('held', ...kinds)],
    /** Takes the length of time that is said of them. */
    daysBeside(some: Mention[]) {
      const [period] = beside(some, 'period');
      return period && take([period])
        ? figureOf(period) * DAYS_IN[period.words.split(' ').at(-1)!]!
        : undefined;
    },
    asks: (...kinds: Topic[]) => requests.some((one) => isOneOf(one, kinds)),
    asksBesides: (...kinds: Topic[]) => requests.some((one) => !isOneOf(one, kinds)),
    knows: (...some: Fact[]) => some.some((fact) => facts.has(fact)),
    learn: (fact: Fact, when = true) => void (when && facts.add(fact)),
  };
}
