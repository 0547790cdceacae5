import type { Scenario } from './scenario';

const NEARBY_NM = 25;
const REPEATED_NM = 50;
const KM_PER_NM = 1.852;

const AIRPORT_CODE = '(?!keep|kick|kid|kin|know|knew)k[a-z]{3}';
const NOT_A_PLACE =
  'an?|the|his|her|their|my|our|class|be|do|get|go|keep|make|build|practi[cs]e|work|finish|stay|see|solo|fly|start|meet|prep\\w*|night|\\d+';
/** A trip that is named by where it goes, with no distance. */
const TO_A_PLACE = new RegExp(
  `\\b(?:(?:to|${AIRPORT_CODE}) ${AIRPORT_CODE}|(?:solo|fly|flying|trip|hop) (?:(?:over|up|down|out) )?to (?!(?:${NOT_A_PLACE})\\b)\\w+|round (?:trip|robin))\\b`
);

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

/** "Hasn't been on a solo XC yet" asks for one, unless it only describes a first solo's student. */
export const lacksOnly = (scenario: Scenario, step: 'night' | 'crossCountry'): boolean =>
  scenario
    .about(step)
    .some((mention) => mention.stance === 'lacking' && /solo/.test(scenario.clauseOf(mention))) &&
  !scenario.wants('firstSolo');

/** How far from home the flight goes, and how often. */
export function readTrip(scenario: Scenario): void {
  const distance = distanceNm(scenario);
  const called = scenario.wants('crossCountry') || lacksOnly(scenario, 'crossCountry');
  const repeated = scenario.wants('repeated');
  const toAPlace = scenario.says(TO_A_PLACE) && scenario.wants('solo');
  const forLandings =
    scenario.wants('otherAirport') || (toAPlace && scenario.says(/\b(?:landings|pattern)\b/));
  const near = distance === undefined ? forLandings && !repeated : distance <= NEARBY_NM;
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
  const goesSomewhere = (distance !== undefined || toAPlace) && !staysHome;
  const shuttle =
    repeated &&
    (called || scenario.wants('otherAirport') || goesSomewhere || scenario.says(/\broute\b/));

  if (near && !called && !staysHome) scenario.learn('nearbyAirport');
  else scenario.learn('crossCountry', called || (!ruledOut && (goesSomewhere || shuttle)));
  if (!scenario.knows('crossCountry')) return;

  scenario.learn('distanceUnknown', distance === undefined && !called);
  scenario.learn('repeatedRoute', shuttle && (distance ?? 0) <= REPEATED_NM);
  scenario.learn(
    'laterCrossCountry',
    scenario.takes('done', 'crossCountry') ||
      scenario.says(
        /\b(?:second|third|fourth|another|next|subsequent|last)(?: (?:solo|long|short))* xc|\bnot(?: his| her| the| their)? first\b|\bplanning(?: \w+)? only|\b(?:another|other) (?:cfi|instructor)s student|\bnot (?:my student|(?:his|her|their) (?:cfi|instructor))|\b(?:covering|filling in|subbing)\b/
      )
  );
}
