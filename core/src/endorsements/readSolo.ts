import { readAirspace } from './readAirspace';
import { lacksOnly, readTrip } from './readTrip';
import type { Scenario } from './scenario';

const SOLO_DAYS = 90;

const FURTHER_STEP = /\b(?:xc|night|class b)\b/;

const STILL_CURRENT =
  /\b(?:still|is) (?:current|valid|good)|\b(?:current|valid) (?:solo|90)|\bsolo current|\bgood (?:till|until|through)/;
const SOLOED_BEFORE =
  /\b(?:hasnt|not) soloed (?:since|in (?:\w+ ){1,2}(?:day|week|month|year|while))|\b(?:keep|continue|resume|back to|more|last) solo\b|\bsolo (?:\w+ )?again\b|\bsolo(?: endorsement)? (?:was(?! (?:going|supposed|planned|scheduled|cancel+ed|scrubbed))|is from|dates|signed (?:in|last|back))\b/;

const COUNTS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const DAYS_IN: Record<string, number> = { day: 1, week: 7, month: 30, year: 365 };

const TRAINERS =
  /\b(?:c ?)?(1[57][02]|162|182|warrior|archer|cherokee|tomahawk|cub|citabria|champ|(?:da|sr|r) ?[24][024])\b(?! (?:nm|km|hp|day|hours?|hrs?)\b)/g;

const modelsNamed = ({ text }: Scenario): number =>
  new Set([...text.matchAll(TRAINERS)].map(([, model]) => model?.replace(' ', ''))).size;

function soloHasRunOut(scenario: Scenario): boolean {
  const ending =
    /\b(?:expir\w+|lapsed?|(?:ran|run|runs|running) out|renew\w*|(?:is|are|almost|about) up|out of date|outdated|overdue|dead|stale|timed out|no good|(?:no longer|not) (?:valid|good|current)|extend|extension|re ?(?:endorse|sign|up)\w*|(?:another|new|next|additional|second|fresh|past|over) 90)\b/;
  // "Soloed in June (5 months ago)" is one statement.
  const clauses = scenario.text
    .replace(/[,;](?= (?:\w+ ){2,4}ago\b)/g, '')
    .split(/[,;]| but | and /);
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
      days >= SOLO_DAYS && /solo|endorse|signed/.test(clause) && !scenario.says(STILL_CURRENT);
    // Beside a test, what ran out has to be named.
    const aboutSolo = /solo|90 day/.test(clause) || !scenario.wants('practical', 'knowledge');
    return aboutSolo && (aged || ending.test(clause));
  });
}

/** Where, when and how a pilot will fly alone. */
export function readSolo(scenario: Scenario): void {
  readAirspace(scenario);
  readTrip(scenario);
  scenario.learn('night', scenario.wants('night') || lacksOnly(scenario, 'night'));
  scenario.learn('preSoloTest', scenario.names('preSoloTest'));

  const dual = scenario.says(/\b(?:dual|with me)\b/) && !scenario.wants('solo', 'firstSolo');
  const testing = scenario.wants('practical', 'knowledge');
  const goesFurther = scenario.knows('night', 'crossCountry', 'nearbyAirport', 'classB');
  // "Never soloed at night" is not "never soloed".
  const neverSoloed =
    scenario.needs('firstSolo') ||
    (!scenario.says(SOLOED_BEFORE) &&
      scenario
        .about('solo', 'soloed')
        .some(
          (mention) =>
            mention.stance === 'lacking' && !FURTHER_STEP.test(scenario.clauseOf(mention))
        )) ||
    (scenario.wants('solo') &&
      scenario.says(/(?:^|[,;] )(?:his |her )?first time(?: ever)?(?: [,;]|$)/) &&
      !goesFurther);
  const hasSoloed =
    scenario.takes('done', 'solo', 'soloed', 'firstSolo') || scenario.says(SOLOED_BEFORE);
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
  const newModel =
    (scenario.wants('newModel') || modelsNamed(scenario) > 1) && (asked || hasSoloed);
  // With nothing else asked, "his 90-day" or one more solo can only mean the renewal.
  const onlyRenewalLeft =
    !goesFurther &&
    !neverSoloed &&
    !testing &&
    (scenario.says(/\b90 day/) ||
      (hasSoloed &&
        asked &&
        !newModel &&
        !scenario.knows('controlled') &&
        !scenario.says(STILL_CURRENT)));
  const renewal =
    (scenario.knows('student') || scenario.says(/\b90 day/)) &&
    (soloHasRunOut(scenario) || onlyRenewalLeft);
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
