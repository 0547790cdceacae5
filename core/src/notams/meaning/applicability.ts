import { splitOn } from '../regex';
import type { Applicability, Closure } from '../types';
import { namesAllLight, namesOnlyLarge } from './sizes';
import { TIME_WORDS } from './terms';

const ALTERNATIVES =
  /,(?!\d| [C-F]\b)| (?:AND|OR|&) (?![C-F]\b|GREATER|MORE|OVER|ABV|ABOVE|LARGER|HIGHER|LESS|BLW|BELOW|SMALLER|LOWER)|(?<=[A-Z]{3})\/(?=[A-Z]{3})/g;
const EVERYONE =
  /^(?:(?:ALL|ANY|FIXED[ -]WING|ACFT|AIRCRAFTS?|AIR|TFC|TRAFFIC|OPS|OPERATIONS|FLTS?|FLIGHTS?|USE|USERS|TYPES OF|MOVEMENTS?|VEHICLES?|AND)(?: |$))+$/;
const LANDING = '(?:LDGS?|LANDINGS?|ARR|ARRIVALS?)';
const TAKEOFF = '(?:TKOFS?|TAKE[- ]?OFFS?|DEP|DEPARTURES?)';
const AND = '(?: AND | OR | & | ?/ ?|, )';
export const MOVEMENTS = `(?:${LANDING}|${TAKEOFF})(?:${AND}(?:${LANDING}|${TAKEOFF}))?`;
const TAKEOFF_AND_LANDING = new RegExp(
  `^(?:ALL |FIXED[ -]WING )?(?:${LANDING}${AND}${TAKEOFF}|${TAKEOFF}${AND}${LANDING})(?: OPS)?$`
);
/** Exceptions that do not let a visiting light aeroplane take off or land. */
const UNUSABLE_EXCEPTION = new RegExp(
  String.raw`^(?:(?:FOR|TO|ACFT|AIRCRAFT|\d+ ?(?:MIN|HR) PPR FOR) )*(?:${[
    'TAX|TAXI|TAXIING|XNG|CROSSINGS?|TOW|TOWING',
    'AIR ?SHOW|PARTICIPATING|SKED|AIR CARRIERS?|ACR|AG|AGRICULTURAL',
    'EMERG|EMERGENCY|EMERGENCIES|MEDEVAC|MEDIVAC|LIFEGUARD|(?:AIR )?AMBULANCE|HOSP|HEMS|SAR|RELIEF',
    'MIL|MILITARY|STATE|POLICE|COAST GUARD|FIRE ?FIGHTING|LAW ENFORCEMENT',
    'HEL|HELICOPTERS?|ROTORCRAFT|ROTARY WING|GLD|GLIDERS?|UAS',
  ].join('|')})\b`
);

const alternativesIn = (text: string) =>
  splitOn(text.replace(/\b((?:BTN|BETWEEN) [^,]{1,40}?) AND /g, '$1 - '), ALTERNATIVES)
    .map((one) => one.trim())
    .filter(Boolean);

/** A closure may apply unless it is clearly for everyone, or for large aircraft only. */
export function applicabilityOf({ to, except, part, proviso }: Partial<Closure>): Applicability {
  const usableExceptions = except
    ? alternativesIn(except).filter((who) => !UNUSABLE_EXCEPTION.test(who))
    : [];
  if (to && alternativesIn(to).every(namesOnlyLarge)) return 'doesNotApply';
  if (usableExceptions.length > 0) {
    // After "EXC TAX", a size may be that of the aircraft that may taxi.
    const isOpenToLight =
      usableExceptions.every(namesAllLight) && !/\b(?:TAX|XNG)/.test(except ?? '');
    return isOpenToLight ? 'doesNotApply' : 'mayApply';
  }
  if (part || proviso) return 'mayApply';
  if (to && !EVERYONE.test(to) && !TAKEOFF_AND_LANDING.test(to)) return 'mayApply';
  // Hours inside the exception may be those of the whole closure.
  return except && TIME_WORDS.test(except) ? 'mayApply' : 'closed';
}
