import { METRES_PER_FOOT } from '../../units';

/** The largest that a light aircraft can be: design group I, and 12,500 lb (5,700 kg). */
const LIGHT = { wingspanFt: 49, tailFt: 20, weightLb: 12_500, seats: 9 };
const POUNDS_PER_KG = 2.20462;

const MORE =
  /\b(?:(?:MORE|GREATER|GTR|LARGER|HEAVIER) THAN|HEAVIER|OVER|ABV|ABOVE|EXCEEDING|IN EXCESS OF|PLUS|(?:OR|AND) (?:GREATER|MORE|LARGER|HIGHER))\b|>/;
const LESS =
  /\b(?:(?:LESS|SMALLER|LIGHTER) THAN|UNDER|BLW|BELOW|UP TO|^MAX(?:IMUM)?|(?:OR|AND) (?:LESS|SMALLER|LOWER))\b|</;
const LARGE_CLASS =
  /\b(?:CODE(?: LETTER)? [C-F]|CAT [C-E]|(?:ADG|AGN|GROUP) (?:II|III|IV|V|VI|[2-6]))\b/;
const AIRLINER = String.raw`(?:A-?3[0-8]\d|B-?7[0-8]7|C-?(?:5|17|130))`;
const LARGE_BY_NAME = new RegExp(
  String.raw`^(?:ALL |(?:NON |UN)?SKED |ACFT LARGER THAN )*(?:AIR CARRIERS?|ACR|(?:FAR )?PART 121|LARGE|HEAVY|HVY|WIDE ?BODY|${AIRLINER})\b(?: (?:ACFT|AIRCRAFT|OPS|OPERATIONS|FLT))*$`
);
/** Thousands are separated by a comma, space or period; a decimal comma has under 3 digits. */
const SIZE =
  /(\d{1,3}(?:[, .]\d{3})+|\d{1,7})(?:[.,](\d\d?))? ?(FT|FEET|M|LBS?|POUNDS|KGS?|T|TONNES|PAX|SEATS)\b/;
/**
 * Words that do not change what a size limit means. Any other may invert it ("NOT EXCEEDING", "ALL
 * BUT") or make it the reason for the closure ("TO ALLOW", "PARKING").
 */
const NEUTRAL_WORD = [
  'ALL|ANY|FOR|TO|OF|OR|AND|WITH(?: AN?)?|HAVING|THAN|UP|IN EXCESS|[<>]',
  'ACFT|AIRCRAFT|TFC|FLTS?|OPS|OPERATIONS|AIR CARRIERS?|(?:NON[ -]|UN)?SKED',
  'WING ?SPANS?|TAIL|HGT|HEIGHT|CERTIFIED|GROSS|TAKE-?OFF|WEIGHT|WEIGHING|WT|MTO[MW]|PAX|PASSENGERS?|SEATS',
  'MORE|GREATER|GTR|LARGER|HEAVIER|HIGHER|OVER|ABV|ABOVE|EXCEEDING|PLUS',
  'MAX|MAXIMUM|LESS|SMALLER|LIGHTER|LOWER|UNDER|BLW|BELOW',
  'CODE|LETTER|CAT|[C-F](?:/[C-F])*|(?:ADG|AGN|(?:DESIGN )?GROUP) (?:II|III|IV|V|VI|[2-6])',
  String.raw`\d[\d,.]* ?(?:FT|FEET|M|LBS?|POUNDS|KGS?|T|TONNES)?`,
].join('|');
/** Qualifiers that only narrow the aircraft affected, so the size limit still holds. */
const QUALIFIERS =
  /\b(?:TRANSIENT|MIL|JET|DW|DTW|SIWL|LDG|ARR|DEP|TKOF|TAX) | (?:CTC )?\d{3}-\d{3}-\d{4}| [A-Z]{4,5}BOUND(?: ONLY)?| LAND$/g;
const NEUTRAL_WORDS = new RegExp(`(?:^| )(?:${NEUTRAL_WORD}),?(?= |$)`, 'g');
const isNeutral = (who: string) => who.replace(NEUTRAL_WORDS, '') === '';

/** Whether the size named is at least that of the largest light aircraft. */
function coversLightAircraft(text: string): boolean {
  if (LARGE_CLASS.test(text)) return true;
  const [, whole, fraction = '0', unit] = SIZE.exec(text) ?? [];
  if (!whole || !unit) return false;
  const value = Number(`${whole.replace(/\D/g, '')}.${fraction}`);
  if (/^(?:PAX|SEATS)/.test(unit)) return value >= LIGHT.seats;
  if (/^(?:LB|POUNDS)/.test(unit)) return value >= LIGHT.weightLb;
  if (unit.startsWith('K')) return value * POUNDS_PER_KG >= LIGHT.weightLb;
  // "2.500T" may be two and a half tonnes.
  if (unit.startsWith('T'))
    return parseFloat(`${whole}.${fraction}`) * 1000 * POUNDS_PER_KG >= LIGHT.weightLb;
  const feet = unit === 'M' ? value / METRES_PER_FOOT : value;
  if (/\bWING ?SPANS?\b/.test(text)) return feet >= LIGHT.wingspanFt;
  return /\bTAIL\b/.test(text) && feet >= LIGHT.tailFt;
}

/** "ACFT WINGSPAN MORE THAN 118FT", "AIR CARRIER OPS". */
export const namesOnlyLarge = (who: string): boolean =>
  LARGE_BY_NAME.test(who) ||
  (!LESS.test(who) &&
    isNeutral(who.replace(QUALIFIERS, '')) &&
    (MORE.test(who) || LARGE_CLASS.test(who)) &&
    coversLightAircraft(who));

/** "ACFT WINGSPAN LESS THAN 118FT", with no further condition. */
export const namesAllLight = (who: string): boolean =>
  /^(?:SMALL|LIGHT) (?:ACFT|AIRCRAFT)$/.test(who) ||
  (LESS.test(who) && !MORE.test(who) && coversLightAircraft(who) && isNeutral(who));
