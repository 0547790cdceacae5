import { doubt } from './mentions';
import { CLASSES, CONDITIONS, FLIGHTS, TYPES, topics } from './phrases';
import { flownNext } from './readAircraft';
import { readAirspace, readTrip } from './readTrip';
import type { Scenario } from './scenario';

const SOLO_DAYS = 90;
const SOLOS = topics('solo firstSolo preSolo');
const FURTHER = topics('crossCountry night classB otherAirport');

/** A certificated pilot's solo is signed for only in a category or class that is not held. */
function readPilotsSolo({ wanted, take, knows, learn }: Scenario): void {
  if (!wanted(...SOLOS)[0]) return;
  const classes = wanted(...CLASSES, 'r22', 'r44');
  if (take(classes) && !knows('sport', 'recreational')) take(wanted(...SOLOS, 'addOn'));
  learn(classes[0] ? 'newCategory' : 'solo');
}

/** Which of a student's solo endorsements the flight calls for. */
function readStudentsSolo(scenario: Scenario): void {
  const { named, having, wanted, behind, beside, daysBeside, take, knows, learn } = scenario;
  const lapsed = [...having('lapsed', 'solo', 'soloPeriod'), ...wanted('soloPeriod')];
  const [flown, unflown] = [behind('solo', 'firstSolo'), having('lacking', 'solo')];
  // With no word of a solo, the flight may be a dual one.
  if (!take(wanted(...SOLOS), lapsed, flown) && !named('endorsement')[0]) doubt(wanted(...FURTHER));
  const goesFurther = knows('night', 'crossCountry', 'nearbyAirport', 'distanceUnknown', 'classB');
  take(wanted('glider', 'rotorcraft'), beside(lapsed, 'again'), behind('preSolo'));
  if (knows('night')) take(wanted('local'), beside(named('training', 'dual'), 'night'));
  const days = daysBeside([...flown, ...unflown]);
  const isOld = days !== undefined && days >= SOLO_DAYS;
  const isChange = flownNext(scenario, ...TYPES).length === 1 && named(...TYPES).length > 1;
  learn('newModel', take(wanted('newModel', 'checkout')) || isChange);
  // "A 90-day endorsement" is the first one for a student who has never soloed.
  learn(isOld || (lapsed[0] && !unflown[0]) ? 'soloRenewal' : 'solo');
  learn('student');

  const first = wanted('firstSolo', 'preSolo');
  // "First solo cross-country" is no first solo, and an old solo may have been renewed on the way.
  if (goesFurther)
    return doubt([
      ...first.filter((one) => !beside([one], ...FURTHER)[0]),
      ...(isOld ? flown : []),
    ]);
  take(wanted('local'), isOld || days === undefined ? unflown : []);
  if (knows('newModel') || (knows('towered') && knows('sport', 'recreational') && !first[0]))
    return;
  const isSoloing = named('student').some(({ words }) => words.startsWith('solo'));
  if (take(wanted('again')) || flown[0] || isSoloing || knows('soloRenewal')) {
    doubt(first);
    return learn('soloUnknown', days === undefined && !knows('soloRenewal', 'towered'));
  }
  scenario.facts.delete('solo');
  learn('firstSolo');
}

/** Where, when and how a pilot will fly alone. */
export function readSolo(scenario: Scenario): void {
  const { having, wanted, asks, asksBesides, take, knows, learn } = scenario;
  learn('failedPreSolo', take(having('failed', 'preSoloTest')));
  // A test or a review has no night, airspace or distance of its own to sign for.
  const isAFlight = asks(...SOLOS, 'soloPeriod') || !asksBesides(...FLIGHTS, 'checkout');
  if (!isAFlight || having('denied', 'solo')[0] || wanted('dual')[0])
    return doubt(wanted(...CONDITIONS));
  if (!knows('certificated') || knows('sport', 'recreational')) {
    readAirspace(scenario);
    readTrip(scenario);
  }
  if (knows('certificated')) readPilotsSolo(scenario);
  else if (asks(...SOLOS, 'soloPeriod') || wanted(...FURTHER)[0]) readStudentsSolo(scenario);
}
