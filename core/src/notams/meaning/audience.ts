// Whom a notice bars or lets in, seen from an ordinary private flight in a light airplane.
import { splitOn } from '../regex';
import { namesOnlyLarge } from './sizes';
import { PERMISSION } from './terms';
import { anyWord, oneOf } from './wordPattern';

const LANDING = '(?:LDGS?|LANDINGS?|ARR|ARRIVALS?)';
const TAKEOFF = '(?:TKOFS?|TAKE[- ]?OFFS?|DEPS?|DEPARTURES?)';
const AIRPLANES =
  'FIX(?:ED)?[ -]?WING|A(?:IR|ERO)PLANES?|(?:MOTOR|POWER)(?:I[SZ])?ED|CIV|CIVIL(?:IAN)?';
const FLYING =
  'A[CF]{2}TS?|AIRCRAFTS?|TFC|TRAFFIC|OPS|OPERATIONS?|FLTS?|FLIGHTS?|FLYING|MOV|MOVEMENTS?|USE|USAGE|USERS|PILOTS';
const VISITORS =
  'VFR|GA|GENERAL|PRIVATE|TRANSIENTS?|VISIT(?:ING|ORS?)|ITINERANT|(?:HOME)?BASED|RECREATIONAL|PISTON|NON[ -]?(?:SKED|SCHEDULED|COMMERCIAL)';

const STATE_AND_RESCUE = [
  'EMERG?|EMERGENC(?:Y|IES)|DISTRESS|FORCE MAJEURE|MED[EI]VAC|MEDICAL|SANITARY|LIFEGUARD|AMBULANCE',
  'HOSP|HOSPITAL|HEMS|SAR|SEARCH|RESCUE|RELIEF|HUM|HUMANITARIAN|FIRE ?FIGHTING|CIVIL (?:PROTECTION|SAFETY)',
  'MIL|MILITARY|STATE|GOVERNMENT(?:AL)?|POLICE|COAST GUARD|LAW ENFORCEMENT|QRA|ALERT|PUBLIC SERVICE',
].join('|');
const OTHER_CRAFT = [
  'HEL|HELIS?|HELICOPTERS?|ROTORCRAFT|ROTARY|GLD|GLIDERS?|SAILPLANES?|BALLOONS?|UAS|UAV|DRONES?|UNMANNED',
  'ULM|ULTRA ?LIGHTS?|MICROLIGHTS?|JETS?|TURBOJETS?|FIGHTERS?|VTOL|STOVL|V-?22|C-?1(?:7|30)|A3[0-8]0|A400M|B7[0-8]7|DASH 8|HEAVY',
  'SKED|SCHEDULED|COMMERCIAL|AIR CARRIERS?|ACR|AIRLINES?|CARGO|AG|AGRICULTURAL|AIR ?SHOW|PARTICIPA\\w+',
].join('|');
const ON_THE_GROUND =
  'TAX|TAX[IY]|TAX[IY]I?NG|XNG|CROSS(?:INGS?)?|TOW|TOWING|TWY|TAXIWAY|(?:REMOVAL|CLEARING|MAINT\\w*|WORKS?) (?:EQPT|EQUIPMENT|VEHICLES?)';
/** Things that a flight from one airport to another can do without. */
const OTHER_FLYING = [
  'TGL|TOUCH|STOP AND GO|LOW (?:APCH|APPROACH(?:ES)?|PASS\\w*)|MISSED|CIRCUITS?|PATTERN WORK|REPEATED|MULTIPLE',
  'TRG|TRAININGS?|SCHOOL|STUDENTS?|SOLO|PRACT|PRACTI[CS]E|EXAMINATION|FORMATION|AEROBATICS?|PJE|PARACHUT\\w+',
  'ALTN|ALTERNATES?|DIVERSIONS?|DIVERTED|NORDO|NON[ -]RADIO|SPECIAL VFR|LVTO|LVP|LOW VIS\\w*|CAT III?|INTERSECTION|S?CHENGEN|SHENGEN',
].join('|');

const unnegated = (words: string) =>
  new RegExp(`(?<!\\b(?:NON|NOT|THAN|BUT)[ -])\\b(?:${words})\\b`);
const SPECIAL = unnegated(
  `${STATE_AND_RESCUE}|${OTHER_CRAFT}|${ON_THE_GROUND}|LOW APPROACH|MISSED`
);
const OTHERS = unnegated(`${STATE_AND_RESCUE}|${OTHER_CRAFT}|${OTHER_FLYING}|IFR|INSTRUMENT`);
const KIND_OF_FLYING = anyWord(OTHER_FLYING);
const OURS = anyWord(VISITORS, 'OTHERS?|OTHERWISE');
export const ABOUT_FLYING = anyWord(LANDING, TAKEOFF, AIRPLANES, FLYING, VISITORS, 'LAND');

const LACKING =
  'WITHOUT|WO|WITH NO|LACKING|UNABLE TO|NOT (?:EQUIPPED|FITTED|HOLDING|HAVING|IN POSSESSION)|(?:THAT|WHICH|WHO) (?:HAVE|HAS|DO|DOES|ARE|IS) NOT?';
const PREREQUISITE = new RegExp(
  `(${oneOf(LANDING, TAKEOFF, FLYING, 'LAND|OPERATORS|VISITORS|PERMITTED|ALLOWED|ACCEPTED|PROHIBITED|FORBIDDEN')}) (?:${LACKING}) (?!(?:${PERMISSION})\\b)[^,]{1,80}?(?=$| (?:ARE|IS|WILL|SHALL|MAY|MUST|CAN|CANNOT|NOT|PROHIBITED|FORBIDDEN)\\b)`
);

/** "ACFT WITHOUT A STAND MAY NOT LAND" is about flights, and not about what they lack. */
export const withoutPrerequisite = (text: string): string => text.replace(PREREQUISITE, '$1');

const ALTERNATIVES =
  /,(?!\d| [C-F]\b)| - | \(?EXC | (?:AND\/OR|AND|OR|&) (?![C-F]\b|GO|RESCUE|GREATER|MORE|OVER|ABV|ABOVE|LARGER|HIGHER|LESS|BLW|BELOW|SMALLER|LOWER)|(?<=[A-Z]{3})\/(?=[A-Z]{3})/g;
const EITHER_RULES =
  /\b(?:IFR(?:\/|, | AND | OR )VFR|VFR(?:\/|, | AND | OR )IFR)\b(?: AND VFR\/N)?/g;

/** "HEL, MIL ACFT OR 1HR PPR" as its three parts. */
export const alternativesIn = (text: string): string[] =>
  splitOn(
    text.replace(/\b((?:BTN|BETWEEN) [^,]{1,40}?) AND /g, '$1 TO ').replace(EITHER_RULES, 'ALL'),
    ALTERNATIVES
  )
    .map((one) => one.trim())
    .filter(Boolean);

const only = (words: string) => new RegExp(`^(?:(?:${words})(?: |$))+$`);
const GENERAL = `ALL|ANY|AIR|TYPES OF|OF|FOR|${FLYING}|${AIRPLANES}`;
const ANYONE = only(GENERAL);
const WHOLE_CLASS = anyWord('ALL', AIRPLANES);
const [LANDINGS, TAKEOFFS] = [only(`${GENERAL}|${LANDING}`), only(`${GENERAL}|${TAKEOFF}`)];

/** "ALL TFC", "AIRPLANES AND ULM", "TKOF AND LDG". */
export function namesEveryone(who: string): boolean {
  const all = alternativesIn(who).filter((one) => !/^VEHICLES?$/.test(one));
  const general = all.filter((one) => ANYONE.test(one));
  // In "TRAINING FLIGHTS AND OPERATIONS" the last word is no class of its own.
  if (general.length === all.length || general.some((one) => WHOLE_CLASS.test(one))) return true;
  const narrower = all.filter((one) => !general.includes(one));
  const names = (kind: RegExp) => narrower.some((one) => kind.test(one));
  return names(LANDINGS) && names(TAKEOFFS) && !OTHERS.test(all[0] ?? '');
}

export const mentionsOthers = (text: string): boolean => OTHERS.test(text);

/** "HEL", "IFR TRAINING FLT", "ACFT OVER 12500LB". */
export function namesOnlyOthers(who: string): boolean {
  const all = alternativesIn(withoutPrerequisite(who));
  const isOther = (one: string) => OTHERS.test(one) || namesOnlyLarge(one);
  // "REPEATED TKOF AND LDG": what follows a kind of flying is of that kind too.
  const sharesKind = (one: string) =>
    KIND_OF_FLYING.test(all[0] ?? '') && !OURS.test(one) && !/^ALL\b|\d/.test(one);
  return all.length > 0 && all.every((one, at) => isOther(one) || (at > 0 && sharesKind(one)));
}

/** Whether one exception is of no use to a private flight. Who gives the permission is no matter. */
export const isSpecialCase = (who: string): boolean =>
  SPECIAL.test(who.replace(/ (?:CTC|BY|VIA|FM|FROM|WITH)\b(?<!PPR FOR.*).*/, ''));

/** Whether a whole sentence of exceptions is only for rescue, state flights, helicopters or taxiing. */
export const isForSpecialCases = (sentence: string): boolean =>
  SPECIAL.test(sentence) && !OURS.test(sentence.replace(/\b(?:HOME ?)?BASED HEL/, ''));
