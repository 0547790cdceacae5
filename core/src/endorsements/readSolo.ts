import { daysIn } from './clauses';
import { readAirspace, readTrip } from './readTrip';
import type { Scenario } from './scenario';

const SOLO_DAYS = 90;

const SOLOED_BEFORE =
  /\b(?:hasnt|not) soloed (?:since|in (?:\w+ ){1,2}(?:day|week|month|year|while))|\b(?:keep|continue|resume|back to|more|last) solo\b|\bsolo (?:\w+ )?again\b|\bsolo endorsement was\b/;
// "Soloed in June (5 months ago)" is one statement.
const SOLOED_WHEN =
  /(?:solo|signed)[^,;]*(?:[,;] (?:\w+ ){2,4})?\b(?:ago|old|last (?:year|spring|summer|fall|winter))\b|[^,;]* since .*solo|soloed (?:in|for) [^,;]*/;
const STILL_CURRENT =
  /\b(?:current|valid|(?:still|is) good|good (?:till|until)|(?:was|been|just|i|we) renewed)\b/;
const TRAINERS =
  /(?:1[57][02]|162|182|warrior|archer|cherokee|tomahawk|cub|citabria|champ|(?:da|sr|r) ?[24][024])\b(?! (?:nm|km|hp|day|hours)\b)/g;

function soloHasRunOut({ lapses, text, says }: Scenario, goesFurther: boolean): boolean {
  const [when = ''] = SOLOED_WHEN.exec(text) ?? [];
  const isOld = (daysIn(when) ?? (/ last /.test(when) ? SOLO_DAYS : 0)) >= SOLO_DAYS;
  return (
    lapses.some(
      ({ topic, clause }) =>
        /solo/i.test(topic) || (topic === 'lapsed' && /endorse/.test(clause.text))
    ) ||
    // A student who has gone on since the first solo has had it renewed on the way.
    (isOld && !says(STILL_CURRENT) && (!goesFurther || /endorse|signed/.test(when)))
  );
}

/** Where, when and how a pilot will fly alone. */
export function readSolo(scenario: Scenario): void {
  const { text, having, names, wants, lacks, has, denies, wantsBesides, says, knows, learn } =
    scenario;
  learn('preSoloTest', names('preSoloTest') && !knows('failedPreSolo'));
  const asked =
    wants('solo', 'firstSolo') || (lacks('solo', 'soloed', 'firstSolo') && !wantsBesides());
  // A test or a review has no night, airspace or distance of its own to sign for.
  const isAFlight = asked || !wantsBesides('crossCountry', 'soloPeriod', 'checkout', 'newModel');
  if (!isAFlight && !knows('sport', 'recreational')) return;
  readAirspace(scenario);
  readTrip(scenario);
  if (knows('certificated')) {
    const isNewKind = names('addOn', 'glider', 'rotorcraft', 'otherClass', 'r22', 'r44');
    return learn(isNewKind || says(/(?:not|un) ?rated|category/) ? 'newCategory' : 'solo', asked);
  }

  const goesFurther = knows('night', 'crossCountry', 'nearbyAirport', 'distanceUnknown', 'classB');
  const hasSoloed = has('solo', 'soloed', 'firstSolo') || says(SOLOED_BEFORE);
  // "Never soloed at night" is not "never soloed".
  const neverSoloed =
    scenario.needs('firstSolo') ||
    (!hasSoloed &&
      having('lacking', 'solo', 'soloed').some(
        ({ clause }) => !/xc|night|class b/.test(clause.text)
      ));
  const isChanging = wants('newModel') || new Set(text.match(TRAINERS)).size > 1;
  const newModel = !neverSoloed && isChanging && (asked || hasSoloed);
  // With nothing else asked, "his 90-day" or one more solo can only mean the renewal.
  const isOneMore =
    wants('soloPeriod') || (hasSoloed && asked && !newModel && !says(STILL_CURRENT));
  const renewal =
    !neverSoloed &&
    (knows('student') || names('soloPeriod')) &&
    ((isOneMore && !goesFurther && !knows('towered')) || soloHasRunOut(scenario, goesFurther));
  // A student's trip is only ever signed for when it is solo, so the word is often left out.
  const isTrip = knows('student') ? goesFurther || knows('towered') : knows('crossCountry');
  const implied = isTrip && !says(/\bwith me\b/) && !denies('solo', 'firstSolo');
  if (!asked && !renewal && !newModel && !implied) return;

  const isLocal = !goesFurther && (!knows('towered') || says(/\b(?:first time|ready)\b/));
  const isFirst = neverSoloed || (isLocal && !hasSoloed && !newModel);
  learn('student');
  // Leaving out a doubtful night or trip must not turn a later solo into the first.
  const isGuess = !neverSoloed && scenario.asides.length > 0 && !says(/\b(?:first|ready)\b/);
  learn(renewal ? 'soloRenewal' : isFirst && !isGuess ? 'firstSolo' : 'solo');
  learn('soloUnknown', !renewal && isFirst && isGuess);
  learn('newModel', newModel);
}
