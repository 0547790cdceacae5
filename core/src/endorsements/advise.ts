import type { Authority } from '../authorities';
import { labelled, QUESTIONS, withImplied, type LabelledFact } from './facts';
import { applying, groupByStage } from './library';
import type { Endorsement, EndorsementLibrary, Rule, Stage } from './library';
import { unplacedIn } from './mentions';
import { readScenario } from './read';
import { searchLibrary } from './search';

const SCENARIO_LENGTH = { least: 10, most: 1000 };
export const NO_MATCH = 'No endorsements matched; browse the library';

/** `likely` stands for `sign` until the facts are confirmed. */
type Need = 'sign' | 'likely' | 'hold' | 'onlyIf';

export const NEED_NAMES: Record<Need, string> = {
  sign: 'Sign now',
  likely: 'Likely',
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

/** The instructor's corrections to what was read: each fact's id, and whether it holds. Any one confirms the rest. */
export type Corrections = Record<string, boolean>;

export interface Advice {
  /** What the answer is worked out from. */
  facts: LabelledFact[];
  /** Their labels. */
  understood: string[];
  /** Words of the scenario that the facts do not account for. */
  unplaced: string[];
  /** Nothing is to be signed until the instructor confirms or corrects the facts. */
  confirm: boolean;
  /** Each answer is a fact to add. */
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
function needsOf(rules: Partial<Rule>[], signing: Need) {
  const needs = new Map<string, Omit<AdvisedEndorsement, 'endorsement'>>();
  const held = rules.flatMap((rule) => rule.hold ?? []);
  for (const code of rules.flatMap((rule) => rule.sign ?? [])) needs.set(code, { need: signing });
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

/** Throws for a text that has a `scenarioProblem`. */
export function advise(
  library: EndorsementLibrary,
  text: string,
  authority: Authority,
  corrections: Corrections = {}
): Advice {
  const problem = scenarioProblem(text);
  if (problem) throw new RangeError(problem);

  const scenario = readScenario(text, library.rules);
  const stated = correct(scenario.facts, corrections);
  const facts = withImplied(stated);
  const isKnown = (fact: string) => facts.has(fact);
  const allRules = rulesOf(library, authority);
  const rules = applying(allRules, facts);

  // Asked for by number, or by a paragraph that only one entry has: "A.9", "61.31(i)".
  const cited = scenario.wanted('citation').flatMap((citation) => {
    const found = searchLibrary(library, citation.words, authority);
    return found.length === 1 && scenario.take([citation])
      ? found.filter(({ code }) => corrections[code] !== false)
      : [];
  });
  const canDecide = (id: string) => allRules.some(({ when }) => when.some((fact) => fact === id));
  const open = QUESTIONS.filter(([fact, , [first = '']]) => isKnown(fact) && canDecide(first));
  const unplaced = Object.keys(corrections).length > 0 ? [] : unplacedIn(scenario.all);
  const confirm = unplaced.length > 0 || open.length > 0;
  const needs = needsOf(
    [...rules, { sign: cited.map(({ code }) => code) }],
    confirm ? 'likely' : 'sign'
  );
  const items = library.endorsements.flatMap((endorsement) => {
    const need = endorsement.authority === authority && needs.get(endorsement.code);
    return need ? { endorsement, ...need } : [];
  });
  const required = items.filter(({ need }) => need !== 'onlyIf');
  const denied = scenario.mentions.flatMap(({ stance, kind }) =>
    kind && stance === 'denied' && !isKnown(kind) ? kind : []
  );
  const citations = [...new Set(cited)].map((one) => ({ id: one.code, label: one.regulation }));
  const shown = [...labelled(stated), ...citations];
  return {
    facts: shown,
    understood: shown.map(({ label }) => label),
    unplaced,
    confirm,
    questions: open.map(([, asks, ids]) => ({ text: asks, answers: labelled(ids) })),
    ruledOut: labelled(new Set(denied)).map(({ label }) => label),
    groups: groupByStage(
      [...required, ...items.filter(({ need }) => need === 'onlyIf')],
      ({ endorsement }) => endorsement.stage
    ),
    codes: required.map(({ endorsement }) => endorsement.code),
    notes: [...new Set(rules.flatMap((rule) => rule.note ?? []))],
  };
}
