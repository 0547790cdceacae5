import type { Mention } from './mentions';
import type { Scenario } from './scenario';

const NEARBY_NM = 25;
const REPEATED_NM = 50;
const KM_PER_NM = 1.852;

const CODE = '(?!keep|kick|kid|kin|know|knew)k[a-z]{3}';
const THERE_AND_BACK = new RegExp(`\\b(?:${CODE} (?:to )?${CODE}|round (?:trip|robin))\\b`);
const NOT_A_PLACE =
  'an?|the|his|my|our|class|be|do|get|go|keep|make|build|practi[cs]e|work|finish|solo|fly|start|meet|prep\\w*|night|\\d+';
const TO_A_PLACE = new RegExp(
  `\\b(?:to ${CODE}|(?:solo|fly|flying|trip|hop) (?:(?:over|up|down|out) )?to (?!(?:${NOT_A_PLACE})\\b)\\w+)\\b`
);
const STAYS_HOME = /\b(?:practice area|stay\w* (?:within|in the pattern))\b/;
const NOT_THE_FIRST =
  /\b(?:second|third|fourth|another|next|subsequent)(?: (?:solo|long|short))* xc|\bnot(?: his| the)? first\b|\b(?:covering|another instructors)\b/;
const PASSING = /\b(?:through|transit\w*|cross(?:es|ing)?|overfl\w+|corridor)\b/;
const LANDS_THERE =
  /\b(?:airport|field|land\w*|based|tower\w*|primary|pattern|(?:to|at|into|from|out of)(?: (?:an?|the|our))?(?: \w+)? (?:class \w+|charlie|delta)(?! airspace))\b/;

/** "Over 50 nm" is a little more than 50. */
const nauticalMiles = ({ words, before }: Mention): number =>
  parseFloat(words) / (words.endsWith('km') ? KM_PER_NM : 1) +
  Number(/\b(?:over|beyond|past|(?<!no |not )(?:more|farther|further) than) $/.test(before));

/** How far from home the flight goes, how often, and whether by night. */
export function readTrip(scenario: Scenario): void {
  const { flightText, having, wants, denies, says, knows, learn } = scenario;
  // "Hasn't been on a solo XC yet" asks for one, unless something else is asked for.
  const isAskedFor = (step: 'night' | 'crossCountry') =>
    wants(step) ||
    (having('lacking', step).some(({ clause }) => /solo/.test(clause.text)) &&
      !wants('firstSolo', 'night', 'crossCountry'));
  learn('night', isAskedFor('night'));

  // A first solo stays at the field, so a trip beside it has to be called solo too.
  const called = isAskedFor('crossCountry') && (!wants('firstSolo') || wants('solo'));
  const nm = Math.max(0, ...having('wanted', 'distance').map(nauticalMiles));
  if (knows('recreational') && knows('certificated')) {
    const isLocal = nm ? nm <= REPEATED_NM : /\blocal/.test(flightText);
    return learn(isLocal ? 'localArea' : 'crossCountry', isLocal || called || nm > 0);
  }
  const elsewhere = wants('otherAirport');
  if (!called && !elsewhere && (wants('firstSolo') || STAYS_HOME.test(flightText))) return;

  const toAPlace = TO_A_PLACE.test(flightText) && wants('solo');
  const repeated = wants('repeated') && (called || elsewhere || toAPlace || nm > 0);
  const forLandings = elsewhere || (toAPlace && /\b(?:landings|pattern)\b/.test(flightText));
  if (!called && (nm ? nm <= NEARBY_NM : forLandings && !repeated)) return learn('nearbyAirport');
  if (!called && denies('crossCountry')) return;
  if (!called && !nm && !repeated && !THERE_AND_BACK.test(flightText))
    return learn('distanceUnknown', toAPlace);

  // A dual cross-country comes before the first solo one.
  const wasAlone = ({ clause, before }: Mention) =>
    /solo|endorse|signed/.test(clause.text) && !/dual/.test(before);
  learn('crossCountry');
  learn('repeatedRoute', repeated && nm <= REPEATED_NM);
  learn('laterCrossCountry', having('done', 'crossCountry').some(wasAlone) || says(NOT_THE_FIRST));
}

/** Controlled airspace, and whether the pilot lands in it or only passes through. */
export function readAirspace({ flightText, having, wants, denies, knows, learn }: Scenario): void {
  learn('classB', wants('classB'));
  learn('towered', wants('towered'));
  learn('noClassB', denies('classB') || wants('uncontrolled'));
  const airspace = having('wanted', wants('classB') ? 'classB' : 'towered');
  if (airspace.length === 0) return;
  const passing =
    /\b(?:no|not|without) land/.test(flightText) ||
    airspace.every(({ clause }) => PASSING.test(clause.text)) ||
    (wants('classB') && /\bclass [cd] (?:airport|field)/.test(flightText));
  if (passing && !/land there|class b airport/.test(flightText)) learn('passingThrough');
  else if (LANDS_THERE.test(flightText)) learn('controlledAirport');
  else learn('landingUnknown', wants('classB') && knows('student'));
}
