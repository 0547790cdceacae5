import type { Authority } from '../authorities';
import { isFact, labelled, QUESTIONS, withImplied, type LabelledFact } from './facts';
import { groupByStage } from './library';
import type { Endorsement, EndorsementLibrary, Rule, Stage } from './library';
import { PLAIN_REQUESTS } from './phrases';
import { readAircraft } from './readAircraft';
import { readPilot } from './readPilot';
import { readSolo } from './readSolo';
import { readFailures, readReviews, readTests } from './readTests';
import { openScenario } from './scenario';
import { searchLibrary } from './search';

const SCENARIO_LENGTH = { least: 10, most: 1000 };
const ALSO_NAMED = 'Is this part of what you are signing for?';
export const NO_MATCH = 'No endorsements matched; browse the library';

type Need = 'sign' | 'hold' | 'onlyIf';

export const NEED_NAMES: Record<Need, string> = {
  sign: 'Sign now',
  hold: 'Must already hold',
  onlyIf: 'Only if',
};

export interface AdvisedEndorsement {
  endorsement: Endorsement;
  need: Need;
  /** For `onlyIf`: when it is needed. */
  condition?: string;
  /** For `hold`: the code of one that does as well. */
  alternative?: string;
}

export type { LabelledFact };

/** The instructor's corrections to what was read: each fact's id, and whether it holds. */
export type Corrections = Record<string, boolean>;

export interface Advice {
  /** What the answer is worked out from. */
  facts: LabelledFact[];
  /** Their labels. */
  understood: string[];
  /** Each answer is a fact to add. Until then, nothing that depends on it is to be signed. */
  questions: { text: string; answers: LabelledFact[] }[];
  /** What the scenario ruled out, as in "no night". */
  ruledOut: string[];
  groups: { stage: Stage; items: AdvisedEndorsement[] }[];
  /** Those to sign or already hold. */
  codes: string[];
  notes: string[];
}

/** Why a text cannot be advised on, if it cannot. */
export function scenarioProblem(text: string): string | undefined {
  const { length } = text.trim();
  if (length < SCENARIO_LENGTH.least) return 'Describe the scenario in at least 10 characters.';
  if (length > SCENARIO_LENGTH.most) return 'Keep the scenario to 1,000 characters or fewer.';
  return undefined;
}

/** Each code once, with its strongest need: signing, then holding, then a condition. */
function needsOf(rules: Partial<Rule>[]): Map<string, Omit<AdvisedEndorsement, 'endorsement'>> {
  const needs = new Map<string, Omit<AdvisedEndorsement, 'endorsement'>>();
  const held = rules.flatMap((rule) => rule.hold ?? []);
  for (const code of rules.flatMap((rule) => rule.sign ?? [])) needs.set(code, { need: 'sign' });
  for (const code of held) {
    if (typeof code === 'string' && !needs.has(code)) needs.set(code, { need: 'hold' });
  }
  for (const either of held) {
    if (typeof either === 'string' || either.some((code) => needs.has(code))) continue;
    needs.set(either[0], { need: 'hold', alternative: either[1] });
  }
  for (const [code, condition] of rules.flatMap((rule) => Object.entries(rule.onlyIf ?? {}))) {
    if (!needs.has(code)) needs.set(code, { need: 'onlyIf', condition });
  }
  return needs;
}

const CITATION =
  /(?<!\b(?:has|have|holds?|no|not|with)\s+(?:(?:an?|the|his|her)\s+)?)\b(?:61\.\d+(?:\(\w+\)|[a-z]\b)*|a\.\d\d?\b)/gi;

/** Those asked for by number or by a paragraph that only one entry has: "A.9", "61.31(i)". */
const citedIn = (text: string, library: EndorsementLibrary, authority: Authority): Endorsement[] =>
  (text.match(CITATION) ?? []).flatMap((citation) => {
    const found = searchLibrary(library, citation, authority);
    return found.length === 1 ? found : [];
  });

const rulesOf = (library: EndorsementLibrary, authority: Authority) =>
  library.rules.filter((rule) => rule.authority === authority);

/** The facts that some rule of this authority looks at, for the instructor to add. */
export function factsFor(library: EndorsementLibrary, authority: Authority): LabelledFact[] {
  const used = rulesOf(library, authority).flatMap(({ when, unless = [] }) => [...when, ...unless]);
  const isUsed = (id: string) => used.some((fact) => withImplied([id]).has(fact));
  return labelled().filter(({ id }) => !QUESTIONS.some(([open]) => open === id) && isUsed(id));
}

function correct(read: Iterable<string>, corrections: Corrections): Set<string> {
  const facts = new Set(read);
  for (const [id, holds] of Object.entries(corrections)) facts[holds ? 'add' : 'delete'](id);
  // A pilot is one or the other, and a solo that is added is a student's unless it is said not to be.
  if (corrections.student) facts.delete('certificated');
  else if (facts.has('certificated')) facts.delete('student');
  else if (!('student' in corrections) && withImplied(facts).has('solo')) facts.add('student');
  for (const [open, , answers] of QUESTIONS)
    if (answers.some((id) => corrections[id])) facts.delete(open);
  return facts;
}

function readScenario(text: string, isLenient = false) {
  const scenario = openScenario(text, isLenient);
  const { learn, needs, wants, wantsBesides } = scenario;
  for (const topic of PLAIN_REQUESTS)
    if (isFact(topic)) learn(topic, needs(topic) && (wants(topic) || !wantsBesides()));
  for (const read of [readPilot, readFailures, readSolo, readTests, readReviews, readAircraft])
    read(scenario);
  return scenario;
}

function applying(rules: Rule[], facts: Set<string>): Rule[] {
  const isKnown = (fact: string) => facts.has(fact);
  return rules.filter(({ when, unless }) => when.every(isKnown) && !unless?.some(isKnown));
}

/** Throws for a text that has a `scenarioProblem`. */
export function advise(
  library: EndorsementLibrary,
  text: string,
  authority: Authority,
  corrections: Corrections = {}
): Advice {
  const problem = scenarioProblem(text);
  if (problem) throw new RangeError(problem);

  const scenario = readScenario(text);
  const stated = correct(scenario.facts, corrections);
  const facts = withImplied(stated);
  const isKnown = (fact: string) => facts.has(fact);
  const allRules = rulesOf(library, authority);
  const rules = applying(allRules, facts);

  const cited = citedIn(text, library, authority).filter(({ code }) => corrections[code] !== false);
  const needs = needsOf([...rules, { sign: cited.map(({ code }) => code) }]);
  const items = library.endorsements.flatMap((endorsement) => {
    const need = endorsement.authority === authority && needs.get(endorsement.code);
    return need ? { endorsement, ...need } : [];
  });
  const required = items.filter(({ need }) => need !== 'onlyIf');
  const denied = scenario.mentions.flatMap(({ stance, topic }) =>
    stance === 'denied' && !isKnown(topic) ? topic : []
  );
  const citations = [...new Set(cited)].map((one) => ({ id: one.code, label: one.regulation }));
  const shown = [...labelled(stated), ...citations];
  const canDecide = (id: string) => allRules.some(({ when }) => when.some((fact) => fact === id));
  const open = QUESTIONS.filter(([fact, , [first = '']]) => isKnown(fact) && canDecide(first));
  const signsMore = (id: string) =>
    applying(allRules, withImplied([...stated, id])).some(({ sign }) =>
      sign?.some((code) => needs.get(code)?.need !== 'sign')
    );
  const named = scenario.asides[0] ? [...readScenario(text, true).facts] : [];
  const doubted = named.filter((id) => !(id in corrections) && signsMore(id));
  const questions = open.map(([, asks, ids]) => ({ text: asks, answers: labelled(ids) }));
  if (doubted[0]) questions.push({ text: ALSO_NAMED, answers: labelled(doubted) });
  return {
    facts: shown,
    understood: shown.map(({ label }) => label),
    questions,
    ruledOut: labelled(new Set(denied)).map(({ label }) => label),
    groups: groupByStage(
      [...required, ...items.filter(({ need }) => need === 'onlyIf')],
      ({ endorsement }) => endorsement.stage
    ),
    codes: required.map(({ endorsement }) => endorsement.code),
    notes: [...new Set(rules.flatMap((rule) => rule.note ?? []))],
  };
}
