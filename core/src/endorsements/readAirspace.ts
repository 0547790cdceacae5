import type { Scenario } from './scenario';

/** Controlled airspace, and whether the pilot lands in it or only passes through. */
export function readAirspace(scenario: Scenario): void {
  const airspace = scenario.about('classB', 'towered').filter(({ stance }) => stance !== 'done');
  const through =
    /\b(?:through|transit\w*|cross(?:es|ing)?|overfl\w+|corridor|airspace only|(?:no|not|without) land\w*)\b/;
  const passing =
    airspace.length > 0 && airspace.every((mention) => through.test(scenario.clauseOf(mention)));
  const landsThere =
    /\b(?:airport|field|land\w*|based|tower\w*|primary|pattern|(?:to|at|into|from|out of)(?: (?:an?|the|our))?(?: \w+)? (?:class \w+|charlie|delta)(?! airspace))\b/;
  const landsAfterPassing =
    /\b(?:and|then) land\w* (?:there|at (?:the )?(?:primary|class))|class \w airport/;

  scenario.learn(
    'classB',
    airspace.some(({ topic }) => topic === 'classB')
  );
  scenario.learn(
    'noClassB',
    scenario.takes('denied', 'classB') || scenario.wants('towered', 'uncontrolled')
  );
  scenario.learn(
    'towered',
    airspace.some(({ topic }) => topic === 'towered')
  );
  scenario.learn('controlled', airspace.length > 0);
  scenario.learn('passingThrough', passing);
  scenario.learn(
    'controlledAirport',
    airspace.length > 0 &&
      scenario.says(passing ? landsAfterPassing : landsThere) &&
      !scenario.says(/\b(?:no|not|without) land/)
  );
}
