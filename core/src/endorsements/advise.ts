import type { Authority } from '../authorities';
import { labelsOf } from './facts';
import {
  groupByStage,
  type Endorsement,
  type EndorsementLibrary,
  type Rule,
  type Stage,
} from './library';
import { readAircraft } from './readAircraft';
import { readPilot } from './readPilot';
import { readSolo } from './readSolo';
import { readTests } from './readTests';
import { Scenario } from './scenario';
import { searchLibrary } from './search';

const SCENARIO_LENGTH = { least: 10, most: 1000 };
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

export interface Advice {
  /** What was read in the scenario, so that the instructor can see a misreading. */
  understood: string[];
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

/** Throws for a text that has a `scenarioProblem`. */
export function advise(library: EndorsementLibrary, text: string, authority: Authority): Advice {
  const problem = scenarioProblem(text);
  if (problem) throw new RangeError(problem);

  const scenario = new Scenario(text);
  for (const read of [readPilot, readSolo, readTests, readAircraft]) read(scenario);
  const facts: ReadonlySet<string> = scenario.facts;
  const isKnown = (fact: string) => facts.has(fact);
  const rules = library.rules.filter(
    (rule) =>
      rule.authority === authority && rule.when.every(isKnown) && !rule.unless?.some(isKnown)
  );

  const cited = citedIn(text, library, authority);
  const needs = needsOf([...rules, { sign: cited.map(({ code }) => code) }]);
  const items = library.endorsements.flatMap((endorsement) => {
    const need = endorsement.authority === authority && needs.get(endorsement.code);
    return need ? { endorsement, ...need } : [];
  });
  const required = items.filter(({ need }) => need !== 'onlyIf');
  const denied = scenario.mentions.filter(
    ({ stance, topic }) => stance === 'denied' && !isKnown(topic)
  );
  return {
    understood: [
      ...labelsOf([...facts].filter((fact) => fact !== 'solo' || !isKnown('firstSolo'))),
      ...new Set(cited.map(({ regulation }) => regulation)),
    ],
    ruledOut: labelsOf(denied.map(({ topic }) => topic)),
    groups: groupByStage(
      [...required, ...items.filter(({ need }) => need === 'onlyIf')],
      ({ endorsement }) => endorsement.stage
    ),
    codes: required.map(({ endorsement }) => endorsement.code),
    notes: [...new Set(rules.flatMap((rule) => rule.note ?? []))],
  };
}
