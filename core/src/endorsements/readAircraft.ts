import type { Fact } from './facts';
import type { Mention } from './mentions';
import type { Topic } from './phrases';
import type { Scenario } from './scenario';

const HIGH_PERFORMANCE_HP = 200;
const HIGH_ALTITUDE_FT = 25_000;
const SPORT_VH_KNOTS = 87;

/** Each sign-off that an airplane can call for, and the types that call for it. */
const PRIVILEGES: [Fact & Topic, ifNotHeld: Fact, types: RegExp][] = [
  ['complex', 'maybeComplex', /^(complex|pressurized).*Type$/],
  ['highPerformance', 'maybeHighPerformance', /(powerful|pressurized)Type$/i],
  ['tailwheel', 'maybeTailwheel', /^tailwheel.*Type$/],
  ['highAltitude', 'maybeHighAltitude', /^$/],
];
const FLOWN_SO_FAR =
  /(?:\bfrom|(?<!(?:before|when|until) \w+ )\bflies|(?<!never |hasnt )\bflown|(?<!first |no |needs? )\b(?:time|hours|trained) in|\bused to \w+|\bowns|\bsold)(?: (?:an?|the|his))?(?: (?!to )\w+)? $/;
const TEACHING =
  /\b(?:cadre|(?:teach|instruct)(?:ing)?|(?:cfi|instructor) (?:endorsement|authori\w+))\b/;

/** The aircraft that the scenario is about, as against one that the pilot comes from. */
const isAhead = ({ before, after, stance }: Mention): boolean =>
  stance !== 'denied' && !FLOWN_SO_FAR.test(before) && !/^ (?:pilot|driver|time)/.test(after);

function readPrivileges(scenario: Scenario): void {
  const { mentions, flightText, about, names, wants, has, wantsBesides, says, knows, learn } =
    scenario;
  // "Never flown over 180 hp" says nothing of the airplane to be flown.
  const powers = about('power')
    .filter((one) => isAhead(one) && !/\b(?:never|hasnt|nothing)\b[^,;]*$/.test(one.before))
    .map(({ words, before }) => parseInt(words, 10) + Number(/(?:over|than|above) $/.test(before)));
  const isPowerful = powers.some((hp) => hp > HIGH_PERFORMANCE_HP);
  const isHigh = [...flightText.matchAll(/\bfl ?(\d{3})\b|\b(\d{5})\b/g)].some(
    ([, level, feet]) => (Number(level) * 100 || Number(feet)) > HIGH_ALTITUDE_FT
  );
  learn('modestPower', powers.length > 0 && !isPowerful);
  learn('fixedGear', names('fixedGear'));
  const described: Partial<Record<Fact, boolean>> = {
    highPerformance: isPowerful,
    highAltitude: isHigh && !names('glider'),
    complex:
      knows('retractableGear') && !knows('sport') && !names('glider') && !says(/fixed pitch/),
  };
  const excluded: Partial<Record<Fact, boolean>> = {
    tailwheel: names('otherClass') && !wants('tailwheel'),
    highPerformance: knows('modestPower') || names('rotorcraft', 'r22', 'r44'),
    complex: knows('fixedGear') && !knows('retractableGear'),
  };
  // A pilot who asks for something else in an airplane may have been signed off for it before.
  const isIncidental =
    !wants('checkout') &&
    (names('addOn') || wantsBesides('firstSolo', 'solo', 'newModel', 'failed'));

  for (const [privilege, ifNotHeld, types] of PRIVILEGES) {
    if (excluded[privilege] || scenario.denies(privilege)) continue;
    const isFlown =
      described[privilege] || mentions.some((one) => types.test(one.topic) && isAhead(one));
    const isSure = wants(privilege) || isFlown || !wantsBesides('checkout', 'newModel');
    if (scenario.needs(privilege)) learn(isSure ? privilege : ifNotHeld);
    else learn(isIncidental ? ifNotHeld : privilege, isFlown && !has(privilege));
  }
  // Whether it is needed turns on the model's ceiling, which is exactly 25,000 ft for several.
  learn('maybeHighAltitude', names('pressurizedType') && !has('highAltitude'));
}

/** The aircraft and equipment that call for a sign-off of their own. */
export function readAircraft(scenario: Scenario): void {
  const { text, about, names, needs, says, knows, learn } = scenario;
  for (const fact of ['retractableGear', 'controllableProp', 'atpCourse'] as const)
    learn(fact, needs(fact));
  readPrivileges(scenario);

  const [, comparison = '', knots] =
    /((?:\w+ ){0,2})(\d+)(?= knots|(?<=\bvh (?:[a-z]+ )*\d+)\b)/.exec(text) ?? [];
  const vh = Number(knots) + Number(/over|above|faster|greater|more/.test(comparison));
  if (vh > 0 && knows('sport') && !says(/wind|gust/))
    learn(vh > SPORT_VH_KNOTS ? 'fastAircraft' : 'slowAircraft');

  const robinsons = about('r22', 'r44');
  const ahead = robinsons.filter((one) => one.stance !== 'done' && isAhead(one));
  for (const { topic } of ahead[0] ? ahead : robinsons) learn(topic === 'r22' ? 'r22' : 'r44');
  learn('robinson', names('robinson') && !robinsons[0]);
  learn('rotorcraft', names('rotorcraft'));
  learn('glider', names('glider'));

  if (!knows('r22', 'r44', 'nightVision', 'enhancedVision', 'simplifiedControls')) return;
  learn('teaching', says(TEACHING) && !names('student'));
  const ground = says(/\b(?:ground|classroom)\b/);
  const flight = says(/(?<!no |not )\bflight (?:training|part|portion|only)|\band flight\b/);
  learn(ground ? 'groundPartOnly' : 'flightPartOnly', ground !== flight);
  learn('supplementary', says(/\bsupplement/));
}
