import { METRES_PER_FOOT } from '../../units';
import type { Applicability, Closure } from '../types';
import { TIME_WORDS } from './terms';

/** The largest that a light aircraft can be: design group I, and 12,500 lb (5,700 kg). */
const LIGHT = { wingspanFt: 49, tailFt: 20, weightLb: 12_500, seats: 9 };
const POUNDS_PER_KG = 2.20462;

const MORE =
  /\b(?:MORE THAN|GREATER THAN|OVER|ABV|ABOVE|EXCEEDING|IN EXCESS OF|(?:OR|AND) (?:GREATER|MORE|ABV|ABOVE|LARGER|HIGHER))\b/;
const LESS = /\b(?:LESS THAN|UNDER|BLW|BELOW|UP TO|(?:OR|AND) (?:LESS|BLW|BELOW|SMALLER))\b/;
const ALTERNATIVES =
  /,(?!\d{3})| (?:AND|OR|&) (?![C-F]\b|GREATER|MORE|ABV|ABOVE|LARGER|HIGHER|LESS|BLW|BELOW|SMALLER)|(?<=[A-Z]{3})\/(?=[A-Z]{3})/;
const LARGE_BY_NAME =
  /^(?:ALL |(?:NON |UN)?SKED )*(?:AIR CARRIERS?|ACR|(?:FAR )?PART 121|LARGE|HEAVY|HVY|WIDE ?BODY|A-?3[0-8]\d|B-?7[0-8]7|C-?(?:5|17|130))\b(?: (?:ACFT|AIRCRAFT|OPS|OPERATIONS|FLT))*$/;
const EVERYONE =
  /^(?:(?:ALL|ANY|FIXED[ -]WING|ACFT|AIRCRAFTS?|AIR|TFC|TRAFFIC|OPS|OPERATIONS|FLTS?|FLIGHTS?|USERS|MOVEMENTS?|VEHICLES?|AND)(?: |$))+$/;
const BOTH_WAYS =
  /^(?:ALL )?(?:(?:LDGS?|LANDINGS?|ARR)(?: AND | OR |\/)(?:TKOF|TAKE-?OFFS?|DEP)|(?:TKOF|TAKE-?OFFS?|DEP)(?: AND | OR |\/)(?:LDG|LANDINGS?|ARR))(?: OPS)?$/;
/** Exceptions that do not let a visiting light aeroplane take off or land. */
const NO_WAY_IN =
  /^(?:(?:FOR|TO|ACFT|AIRCRAFT|\d+ ?(?:MIN|HR) PPR FOR) )*(?:TAX|TAXI|TAXIING|XNG|CROSSINGS?|TOW|TOWING|AIR ?SHOW|PARTICIPATING|EMERG|EMERGENCY|EMERGENCIES|MEDEVAC|MEDIVAC|LIFEGUARD|AIR AMBULANCE|HOSP|HEMS|SAR|MIL|MILITARY|STATE|HEL|HELICOPTERS?|SKED|AIR CARRIER|FIRE ?FIGHTING|LAW ENFORCEMENT|RELIEF)\b/;

/** Whether the size named is at least that of the largest light aircraft. */
function isBeyondLight(text: string): boolean {
  if (/\b(?:CODE(?: LETTER)? [C-F]|(?:ADG|GROUP) (?:III|IV|V|VI))\b/.test(text)) return true;
  const size = /(\d[\d,.]{0,8}) ?(FT|FEET|M|LBS?|POUNDS|KGS?|T|TONNES|PAX|SEATS)\b/.exec(text);
  if (!size) return false;
  const [value, unit = ''] = [Number(size[1]?.replace(/,/g, '')), size[2]];
  if (/^(?:PAX|SEATS)/.test(unit)) return value >= LIGHT.seats;
  if (/^(?:LB|POUNDS)/.test(unit)) return value >= LIGHT.weightLb;
  if (/^[KT]/.test(unit))
    return value * POUNDS_PER_KG * (unit[0] === 'T' ? 1000 : 1) >= LIGHT.weightLb;
  const feet = unit === 'M' ? value / METRES_PER_FOOT : value;
  if (/\bWING ?SPANS?\b/.test(text)) return feet >= LIGHT.wingspanFt;
  return /\bTAIL\b/.test(text) && feet >= LIGHT.tailFt;
}

const namesOnlyLarge = (who: string) =>
  LARGE_BY_NAME.test(who) ||
  (!LESS.test(who) &&
    !/\bINCL/.test(who) &&
    (MORE.test(who) || /\b(?:CODE|ADG|GROUP)\b/.test(who)) &&
    isBeyondLight(who));

const admitsLight = (who: string) =>
  LESS.test(who) &&
  !MORE.test(who) &&
  isBeyondLight(who) &&
  /^(?:(?:FOR|TO|ACFT|AIRCRAFT|WITH|WING ?SPAN|TAIL|HGT|MTOW|LESS|THAN|UNDER|BLW|BELOW|UP|OR|AND|[\d,.]+ ?[A-Z]{1,4})(?: |$))+$/.test(
    who
  );

const alternativesIn = (text: string) =>
  text
    .replace(/\b((?:BTN|BETWEEN) [^,]{1,40}?) AND /g, '$1 - ')
    .split(ALTERNATIVES)
    .map((one) => one.trim())
    .filter(Boolean);

/** Anything that is not plainly for everyone, or plainly for large aircraft alone, may apply. */
export function applicabilityOf({ to, except, part, proviso }: Partial<Closure>): Applicability {
  const excepted = except ? alternativesIn(except) : [];
  if (to && alternativesIn(to).every(namesOnlyLarge)) return 'doesNotApply';
  if (excepted.length > 0 && excepted.every(admitsLight)) return 'doesNotApply';
  if (part || proviso) return 'mayApply';
  if (to && !EVERYONE.test(to) && !BOTH_WAYS.test(to)) return 'mayApply';
  // Hours inside the exception may be those of the whole closure.
  if (except && TIME_WORDS.test(except)) return 'mayApply';
  return excepted.every((who) => NO_WAY_IN.test(who)) ? 'closed' : 'mayApply';
}
