import type { Fact } from './facts';
import { isFlownSoFar } from './mentions';
import type { Topic } from './phrases';
import type { Scenario } from './scenario';

const HIGH_PERFORMANCE_HP = 200;
const HIGH_ALTITUDE_FT = 25_000;
const SPORT_VH_KNOTS = 87;

/** Each sign-off that an airplane can call for, and the types that call for it. */
const PRIVILEGES: [Fact & Topic, ifNotHeld: Fact, types: Topic[]][] = [
  ['complex', 'maybeComplex', ['complexType', 'complexPowerfulType', 'pressurizedType']],
  [
    'highPerformance',
    'maybeHighPerformance',
    ['powerfulType', 'complexPowerfulType', 'tailwheelPowerfulType', 'pressurizedType'],
  ],
  ['tailwheel', 'maybeTailwheel', ['tailwheelType', 'tailwheelPowerfulType']],
  ['highAltitude', 'maybeHighAltitude', []],
];

/** Topics that need no more than being asked for. */
const AS_NAMED: (Fact & Topic)[] = [
  'spins',
  'autorotations',
  'basicInstruments',
  'restrictedAtp',
  'atpCourse',
  'groundInstructor',
  'awareness',
  'gliderLaunch',
  'towing',
  'ultralight',
  'nightVision',
  'enhancedVision',
  'simplifiedControls',
  'retractableGear',
  'controllableProp',
];

const NEW_TO_IT =
  /\b(?:checkout|transition\w*|bought|buying|purchas\w+|new to|first time|(?:step|mov)\w* up|upgrad\w+|wants to (?:fly|rent)|never flown)\b/;

/** The power of the aircraft to be flown. "Never flown over 180 hp" does not give it. */
const horsepowers = (scenario: Scenario): number[] =>
  scenario.about('power').flatMap((mention) => {
    const hp = parseInt(mention.words, 10) + Number(/(?:over|than|above) $/.test(mention.before));
    const neverFlown = /\b(?:never|hasnt|nothing)\b[^,;]*$/.test(mention.before);
    return isFlownSoFar(mention) || (neverFlown && hp <= HIGH_PERFORMANCE_HP) ? [] : hp;
  });

const altitudesFt = ({ text }: Scenario): number[] =>
  [...text.matchAll(/\bfl ?(\d{3})\b|\b(\d\d) k\b|\b(\d{5})\b/g)].map(
    ([, level, thousands, feet]) => Number(level) * 100 || Number(thousands) * 1000 || Number(feet)
  );

function readPrivileges(scenario: Scenario): void {
  const powers = horsepowers(scenario);
  const powerful = powers.some((hp) => hp > HIGH_PERFORMANCE_HP);
  scenario.learn('modestPower', powers.length > 0 && !powerful);
  scenario.learn('fixedGear', scenario.names('fixedGear'));

  const described: Partial<Record<Fact, boolean>> = {
    highPerformance: powerful,
    highAltitude:
      !scenario.names('glider') && altitudesFt(scenario).some((ft) => ft > HIGH_ALTITUDE_FT),
    complex:
      scenario.knows('retractableGear') &&
      !scenario.knows('sport') &&
      !scenario.names('glider') &&
      !scenario.says(/\bfixed pitch/),
  };
  const excluded: Partial<Record<Fact, boolean>> = {
    tailwheel: scenario.says(/\bon floats\b/) && !scenario.wants('tailwheel'),
    highPerformance: scenario.knows('modestPower') || scenario.names('rotorcraft', 'r22', 'r44'),
    complex:
      scenario.knows('fixedGear') &&
      !scenario.knows('retractableGear') &&
      !scenario.names('complexType', 'complexPowerfulType'),
  };
  // A pilot who takes a review or test in an airplane has usually been signed off for it before.
  const incidental =
    !scenario.says(NEW_TO_IT) &&
    scenario.names(
      'flightReview',
      'instrumentCheck',
      'practical',
      'failed',
      'towing',
      'spins',
      'addOn'
    );

  for (const [privilege, ifNotHeld, types] of PRIVILEGES) {
    if (excluded[privilege] || scenario.takes('denied', privilege)) continue;
    const flown = !scenario.about(...types).every(isFlownSoFar);
    const onlyLacking = !scenario.wants(privilege) && scenario.names('practical');
    if (scenario.needs(privilege)) scenario.learn(onlyLacking ? ifNotHeld : privilege);
    else if ((flown || described[privilege]) && !scenario.takes('done', privilege)) {
      scenario.learn(incidental ? ifNotHeld : privilege);
    }
  }
  // Whether it is needed turns on the model's ceiling, which is exactly 25,000 ft for several.
  scenario.learn(
    'maybeHighAltitude',
    scenario.names('pressurizedType') && !scenario.takes('done', 'highAltitude')
  );
}

function readSportSpeed(scenario: Scenario): void {
  const [, comparison = '', knots] =
    /((?:\w+ ){0,2})(\d+) knots/.exec(scenario.text) ??
    /\bvh ((?:[a-z]+ ){0,3})(\d+)/.exec(scenario.text) ??
    [];
  if (!knots || !scenario.knows('sport') || scenario.says(/wind|gust/)) return;
  const above = /over|above|faster|greater|more/.test(comparison);
  scenario.learn(Number(knots) + Number(above) > SPORT_VH_KNOTS ? 'fastAircraft' : 'slowAircraft');
}

/** The aircraft and equipment that call for a sign-off of their own. */
export function readAircraft(scenario: Scenario): void {
  for (const topic of AS_NAMED)
    scenario.learn(
      topic,
      scenario.needs(topic) || (topic === 'gliderLaunch' && scenario.wants(topic))
    );
  readPrivileges(scenario);
  readSportSpeed(scenario);

  const robinsons = scenario.about('r22', 'r44');
  const ahead = robinsons.filter((mention) => mention.stance !== 'done' && !isFlownSoFar(mention));
  for (const { topic } of ahead.length > 0 ? ahead : robinsons)
    scenario.learn(topic === 'r22' ? 'r22' : 'r44');
  scenario.learn('robinson', scenario.names('robinson', 'r22', 'r44', 'awareness'));
  scenario.learn(
    'rotorcraft',
    scenario.knows('robinson') || scenario.names('rotorcraft') || scenario.says(/\bcfi ?h\b/)
  );
  scenario.learn('glider', scenario.names('glider'));

  const instructor =
    scenario.names('instructor') && !scenario.names('student', 'practical', 'flightReview');
  scenario.learn(
    'teaching',
    scenario.says(/\bcadre\b/) ||
      (instructor &&
        scenario.says(
          /\b(?:teach|instruct|giv(?:e|ing))(?:ing)?\b|\b(?:cfi|instructor) (?:endorsement|authori\w+)/
        )) ||
      scenario.says(/\bwants to (?:teach|instruct)\b/)
  );
  const ground = scenario.says(/\b(?:ground|classroom)\b/);
  const flight = scenario.says(/\bflight (?:training|part|portion|only)|\band flight\b/);
  const onlyGround = scenario.says(/\b(?:no|not)(?: the)? flight\b/);
  scenario.learn('groundPartOnly', ground && (!flight || onlyGround));
  scenario.learn('flightPartOnly', flight && !ground);
  scenario.learn('supplementary', scenario.says(/\bsupplement\w*|\btouchdown and rollout/));
}
