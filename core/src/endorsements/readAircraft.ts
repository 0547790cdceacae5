import type { Fact } from './facts';
import { doubt } from './mentions';
import { FLIGHTS, PRIVILEGES, TYPES, type Topic } from './phrases';
import { figureOf, type Scenario } from './scenario';

const HIGH_PERFORMANCE_HP = 200;

/** Each sign-off that an airplane can call for, and the topics that call for it. */
const CALLS_FOR: [Fact & Topic, ifNotHeld: Fact, topics: RegExp][] = [
  ['complex', 'maybeComplex', /^(complex|pressurizedType|retractable)/],
  ['highPerformance', 'maybeHighPerformance', /power|performance|pressurizedType/i],
  ['tailwheel', 'maybeTailwheel', /^tailwheel/],
  ['highAltitude', 'maybeHighAltitude', /^(highAltitude|pressurized)$/],
];

/** The aircraft that the scenario is about, as against one that the pilot comes from. */
export const flownNext = ({ wanted }: Scenario, ...kinds: Topic[]) =>
  wanted(...kinds).filter(({ before }) => !/\bfrom\b/.test(before));

/** The airplanes that call for a sign-off of their own. */
export function readAircraft(scenario: Scenario): void {
  const { named, having, wanted, behind, beside, requests, asks, take, knows, learn } = scenario;
  const types = flownNext(scenario, ...TYPES);
  const powers = flownNext(scenario, 'power');
  const powerful = powers.filter((power) => figureOf(power) > HIGH_PERFORMANCE_HP);
  learn('modestPower', take(powers) && !powerful[0]);
  const gear = knows('sport') ? [] : flownNext(scenario, 'retractableGear');
  const described = [...types, ...powerful, ...gear, ...flownNext(scenario, ...PRIVILEGES)];
  take(described, (gear[0] ?? knows('fixedGear')) ? wanted('controllableProp') : []);
  if (types.length > 1) doubt(types);
  if (types[0]) take(wanted(...TYPES), having('finished', ...TYPES));
  if (described[0] ?? (powers[0] || knows('r22', 'r44', 'sport'))) take(wanted('checkout'));
  // Whether a pressurized airplane needs it turns on its ceiling.
  if (wanted('highAltitude')[0]) take(wanted('pressurized'));

  // A pilot who asks for something else in an airplane may have been signed off for it before.
  const isNew =
    asks('checkout') || knows('firstSolo', 'newModel') || (!requests[0] && !knows('flightReview'));
  // A student is pilot in command only on a solo, which is then asked for with the airplane.
  if (knows('student') && isNew)
    doubt(asks(...FLIGHTS) ? requests.filter((one) => described.includes(one)) : types);
  if (requests[0] && !asks('checkout'))
    doubt(types.filter((type) => type.isCued && !beside(requests, ...TYPES).includes(type)));

  for (const [privilege, ifNotHeld, calledBy] of CALLS_FOR) {
    if (![...described, ...wanted('pressurized')].some(({ kind }) => calledBy.test(kind!)))
      continue;
    doubt(having('denied', privilege));
    const isMissing = take(having('lacking', privilege)) || asks(privilege);
    if (isMissing || !behind(privilege)[0]) learn(isMissing || isNew ? privilege : ifNotHeld);
  }
  learn('maybeHighAltitude', !!wanted('pressurizedType')[0] && !named('highAltitude')[0]);
  if (knows('modestPower') && knows('highPerformance')) doubt(powers);
  if (knows('complex')) doubt(named('fixedGear'));
}
