import { doubt, type Mention } from './mentions';
import { figureOf, type Scenario } from './scenario';

const NEARBY_NM = 25;
const REPEATED_NM = 50;
const KM_PER_NM = 1.852;
const AT_AN_AIRPORT = /airport|towered|\b(?:at|to|into(?!.*class b))\b(?!.*airspace)/;

const nauticalMiles = (distance: Mention) =>
  figureOf(distance) / (/\bkm\b/.test(distance.words) ? KM_PER_NM : 1);

/** How far from home the flight goes, and how often. */
export function readTrip({ wanted, having, behind, beside, take, knows, learn }: Scenario): void {
  const [called, distances] = [wanted('crossCountry'), wanted('distance')];
  const nm = Math.max(0, ...distances.map(nauticalMiles));
  if (knows('certificated')) {
    if (!knows('recreational') || !take(called, distances)) return;
    return learn(nm > 0 && nm <= REPEATED_NM ? 'localArea' : 'crossCountry');
  }
  const towered = wanted('towered').filter(({ before }) => /\bto\b/.test(before));
  const airports = [...wanted('otherAirport'), ...towered];
  if (!take(called, distances, airports)) return;
  const isRepeated = take(wanted('repeated'));
  const isClose = nm ? nm <= NEARBY_NM : airports.some(({ words }) => /near|neighbo/.test(words));
  if (isClose && !called[0]) {
    if (!airports[0] && !wanted('landings')[0]) doubt(distances);
    return learn('nearbyAirport');
  }
  if (!called[0] && !nm) return learn('distanceUnknown');

  if (isClose) doubt(distances);
  if (nm > REPEATED_NM) doubt(wanted('repeated'));
  learn('crossCountry');
  learn('repeatedRoute', isRepeated && nm <= REPEATED_NM);
  // A dual cross-country comes before the first solo one.
  const flown = behind('crossCountry');
  const isFirst = beside(called, 'firstSolo')[0] ?? having('lacking', 'crossCountry')[0];
  const wasAlone = !!beside(flown, 'solo', 'firstSolo', 'endorsement')[0];
  learn('laterCrossCountry', (take(beside(called, 'again')) && !isFirst) || wasAlone);
  if (wasAlone || isFirst || beside(flown, 'dual')[0])
    take(flown, having('lacking', 'crossCountry'));
}

/** Whether the pilot lands in controlled airspace or only passes through. */
export function readAirspace({ wanted, having, beside, take, learn }: Scenario): void {
  learn('noClassB', take(having('denied', 'classB'), wanted('uncontrolled')));
  take(wanted('landings', 'home'));
  const airspace = wanted('classB')[0] ? wanted('classB') : wanted('towered');
  if (!airspace[0]) return;
  const passes = take(beside(airspace, 'through'), having('denied', 'landings'));
  const lands = airspace.some(({ words, before }) => AT_AN_AIRPORT.test(`${before} ${words}`));
  // An airport elsewhere in the text may or may not be the one in that airspace.
  if (lands ? passes : wanted('landings', 'home')[0]) doubt(airspace);
  if (lands || passes) learn(lands ? 'controlledAirport' : 'passingThrough');
}
