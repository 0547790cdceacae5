import type { Scenario } from './scenario';

const NEARBY_NM = 25;
const REPEATED_NM = 50;
const SOLO_DAYS = 90;
const KM_PER_NM = 1.852;

const FURTHER_STEP = /\b(?:xc|night|class b)\b/;

const COUNTS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const DAYS_IN: Record<string, number> = { day: 1, week: 7, month: 30, year: 365 };

/** The longest distance named. "Over 50 nm" is a little more than 50. */
function distanceNm({ text }: Scenario): number | undefined {
  const distances = [
    ...text.matchAll(/\b(over |beyond |than |past |outside )?(\d+(?:\.\d+)?) (nm|km)\b/g),
  ].map(
    ({ 1: more, 2: amount, 3: unit, index }) =>
      Number(amount) / (unit === 'km' ? KM_PER_NM : 1) +
      (more && !/(?:less|no more|not more) $/.test(text.slice(0, index)) ? 1 : 0)
  );
  return distances.length > 0 ? Math.max(...distances) : undefined;
}

const TRAINERS =
  /\b(?:c ?)?(1[57][02]|162|182|warrior|archer|cherokee|tomahawk|cub|citabria|champ|(?:da|sr|r) ?[24][024])\b(?! (?:nm|km|hp|day|hours?|hrs?)\b)/g;

const modelsNamed = ({ text }: Scenario): number =>
  new Set([...text.matchAll(TRAINERS)].map(([, model]) => model?.replace(' ', ''))).size;

function soloHasRunOut(scenario: Scenario): boolean {
  const ending =
    /\b(?:expir\w+|lapsed?|(?:ran|run|runs|running) out|renew\w*|(?:is|are|almost|about) up|out of date|extend|extension|re ?(?:endorse|sign|up)\w*|(?:another|new|next|additional|second|fresh|past|over) 90)\b/;
  // "Soloed in June (5 months ago)" is one statement.
  const clauses = scenario.text.replace(/[,;](?= (?:\w+ ){2,4}ago\b)/g, '').split(/[,;]| but /);
  return clauses.some((clause) => {
    if (
      /\b(?:not|hasnt) (?:yet )?(?:expired|lapsed|run out)|flight review|written|ipc|checkride/.test(
        clause
      )
    )
      return false;
    const [, count = '', unit = ''] =
      /\b(\w+) (day|week|month|year) (?:ago|old|back|since)/.exec(clause) ?? [];
    const days = (Number(count) || COUNTS.indexOf(count) + 1) * (DAYS_IN[unit] ?? 0);
    const aged =
      days >= SOLO_DAYS &&
      /solo|endorse|signed/.test(clause) &&
      !scenario.says(/\b(?:still|is) (?:current|valid|good)/);
    return aged || ending.test(clause);
  });
}

/** "Hasn't been on a solo XC yet" asks for one, unless it only describes a first solo's student. */
const lacksOnly = (scenario: Scenario, step: 'night' | 'crossCountry'): boolean =>
  scenario
    .about(step)
    .some((mention) => mention.stance === 'lacking' && /solo/.test(scenario.clauseOf(mention))) &&
  !scenario.wants('firstSolo');

function readAirspace(scenario: Scenario): void {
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

function readTrip(scenario: Scenario): void {
  const distance = distanceNm(scenario);
  const called = scenario.wants('crossCountry') || lacksOnly(scenario, 'crossCountry');
  const repeated = scenario.wants('repeated');
  const near =
    distance === undefined ? scenario.wants('otherAirport') && !repeated : distance <= NEARBY_NM;
  const ruledOut = scenario.takes('denied', 'crossCountry') && !called;

  if (scenario.knows('recreational') && scenario.knows('certificated')) {
    scenario.learn(
      'localArea',
      distance === undefined ? scenario.says(/\blocal/) : distance <= REPEATED_NM
    );
    scenario.learn(
      'crossCountry',
      !scenario.knows('localArea') && (called || distance !== undefined)
    );
    return;
  }
  const staysHome =
    scenario.says(/\b(?:practice area|stay\w* (?:within|in the pattern)|vis(?:ibility)?)\b/) &&
    !scenario.wants('otherAirport');
  const goesSomewhere = distance !== undefined && !staysHome;
  const shuttle =
    repeated &&
    (called || scenario.wants('otherAirport') || goesSomewhere || scenario.says(/\broute\b/));

  if (near && !called && !staysHome) scenario.learn('nearbyAirport');
  else scenario.learn('crossCountry', called || (!ruledOut && (goesSomewhere || shuttle)));
  if (!scenario.knows('crossCountry')) return;

  scenario.learn('repeatedRoute', shuttle && (distance ?? 0) <= REPEATED_NM);
  scenario.learn(
    'laterCrossCountry',
    scenario.takes('done', 'crossCountry') ||
      scenario.says(
        /\b(?:second|third|fourth|another|next|subsequent|last)(?: (?:solo|long|short))* xc|\bnot(?: his| her| the| their)? first\b|\bplanning(?: \w+)? only|\b(?:another|other) (?:cfi|instructor)s student/
      )
  );
}

/** Where, when and how a pilot will fly alone. */
export function readSolo(scenario: Scenario): void {
  readAirspace(scenario);
  readTrip(scenario);
  scenario.learn('night', scenario.wants('night') || lacksOnly(scenario, 'night'));
  scenario.learn('preSoloTest', scenario.names('preSoloTest'));

  const dual = scenario.says(/\b(?:dual|with me)\b/) && !scenario.wants('solo', 'firstSolo');
  const testing = scenario.wants('practical', 'knowledge');
  // "Never soloed at night" is not "never soloed".
  const neverSoloed =
    scenario.needs('firstSolo') ||
    scenario
      .about('solo', 'soloed')
      .some(
        (mention) => mention.stance === 'lacking' && !FURTHER_STEP.test(scenario.clauseOf(mention))
      );
  const hasSoloed = scenario.takes('done', 'solo', 'soloed', 'firstSolo');
  const goesFurther = scenario.knows('night', 'crossCountry', 'nearbyAirport', 'classB');
  const asked =
    scenario.wants('solo') || scenario.takes('lacking', 'solo', 'soloed') || neverSoloed;

  if (scenario.knows('certificated')) {
    scenario.learn('solo', asked);
    scenario.learn(
      'newCategory',
      asked &&
        (scenario.names('addOn', 'glider', 'rotorcraft', 'otherClass', 'r22', 'r44') ||
          scenario.says(/\b(?:not|un) ?rated|\bcategory\b/))
    );
    return;
  }
  // With nothing else asked, "his 90-day" means the renewal.
  const renewal =
    (scenario.knows('student') || scenario.says(/\b90 day/)) &&
    !testing &&
    (soloHasRunOut(scenario) || (scenario.says(/\b90 day/) && !goesFurther && !neverSoloed));
  const newModel =
    (scenario.wants('newModel') || modelsNamed(scenario) > 1) && (asked || hasSoloed);
  // A student's trip is only ever signed for when it is solo, so the word is often left out.
  const implied =
    !dual &&
    !testing &&
    !scenario.takes('denied', 'solo') &&
    (scenario.knows('student')
      ? goesFurther || scenario.knows('controlled')
      : scenario.knows('crossCountry'));
  if (!asked && !renewal && !newModel && !implied) return;

  scenario.learn('student');
  scenario.learn('solo');
  scenario.learn('newModel', newModel);
  const unqualified = !goesFurther && !hasSoloed && !newModel && !scenario.knows('controlled');
  scenario.learn('firstSolo', !renewal && (neverSoloed || unqualified));
  scenario.learn('soloRenewal', renewal);
}
