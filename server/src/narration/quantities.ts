import { MONTH_NAMES } from '@preflight/core/time';
import { inDigits } from './numberWords';
import { roleOf, type Role } from './roles';

export interface Quantity {
  value: number;
  /** Empty for a bare number. */
  unit: string;
  /** Of a height. */
  datum?: string;
  role?: Role;
}

const MONTHS = MONTH_NAMES.map((month) => `${month}|${month.slice(0, 3)}`)
  .join('|')
  .toLowerCase();

/** Each unit's spellings. One that begins like another comes before it. */
const UNITS = Object.entries({
  mph: 'mph|miles? (?:per|an) hour',
  'km/h': 'km/h|kph|kilomet(?:er|re)s? (?:per|an) hour',
  'm/s': 'm/s|mps|met(?:er|re)s? (?:per|a) second',
  kt: 'kts?|knots?',
  ft: "ft|feet|foot|'",
  nm: 'nm|nautical miles?',
  sm: 'sm|mi|(?:statute )?miles?',
  km: 'km|kilomet(?:er|re)s?',
  m: 'm|met(?:er|re)s?',
  inHg: 'inhg|inch(?:es)? of mercury',
  inches: 'inch(?:es)?',
  hPa: 'hpa|mb|hectopascals?|millibars?',
  '°C': '(?:° ?|degrees? )?(?:c|celsius|centigrade)',
  '°F': '(?:° ?|degrees? )?(?:f|fahrenheit)',
  '°': '°|degrees?',
  '%': '%|per ?cent',
  Z: 'z|zulu|utc',
  local: 'local',
  am: 'am|a\\.m',
  pm: 'pm|p\\.m',
  h: 'h|hrs?|hours?',
  min: 'mins?|minutes?',
  days: 'days?',
  thousand: 'k',
  other: 'yards?|yd|cm|mm|lbs?|pounds?|kg|gal(?:lon)?s?|lit(?:er|re)s?|seconds?|weeks?',
}).map(([unit, spellings]) => ({ unit, pattern: new RegExp(`^[ -]?(?:${spellings})(?![a-z])`) }));

const END = '\\d{1,2}(?!\\d)(?: ?(?:left|right|center|centre|[lrc])\\b)?';
const RUNWAYS = new RegExp(
  `\\b(?:runways?|rwy) (${END}(?:(?:/|,? and |, | or )${END}(?![.,]?\\d| ?(?:kt|knot|ft|feet|sm|nm|mile)))*)`,
  'g'
);
const DATE = new RegExp(
  `\\b(?:(\\d{1,2})(?:st|nd|rd|th)? (?:of )?(${MONTHS})\\b|(${MONTHS}) (\\d{1,2})(?:st|nd|rd|th)?(?![\\d:]))`,
  'g'
);
const NUMBER = /((?<![\w°])-|\b(?:minus|negative) )?(\d+:\d\d|\d*\.\d+|\d+)/g;
/** Between a number and the one that lends it a unit: "10 to 15 kt", "12 gusting 20 kt". */
const RANGE_LINK = /^(?: ?- ?| to | and | or |,? (?:gusting|with gusts)(?: up)?(?: to| of)? |g)$/;

function unitAfter(text: string): { unit: string; datum?: string; length: number } {
  for (const { unit, pattern } of UNITS) {
    const length = pattern.exec(text)?.[0].length;
    if (!length) continue;
    const datum = /^ (?:(agl|above (?:the )?ground)|msl|above (?:mean )?sea)/.exec(
      text.slice(length)
    );
    return { unit, length, datum: datum ? (datum[1] ? 'agl' : 'msl') : undefined };
  }
  return { unit: '', length: 0 };
}

const LOOK_BACK = 160;
const EARLIER_SENTENCES = /^[^]*(?:[.;!?] |\n)/;

/** In lower case, with one spelling of each sign. */
export const tidy = (text: string) =>
  text
    .replace(/(?<=\d)(?=[¼-¾⅐-⅞])/g, ' ')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/⁄/g, '/')
    .replace(/[−‐-―]/g, '-')
    .replace(/’/g, "'")
    .replace(/\p{Cf}/gu, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/(?<=\d),(?=\d{3}\b)/g, '');

/** Every number in a text, in digits or in words, with what it measures. */
export function quantitiesIn(text: string): Quantity[] {
  const named: Quantity[] = [];
  const rest = inDigits(tidy(text))
    .replace(RUNWAYS, (_, ends: string) => {
      for (const [, number, side = ''] of ends.matchAll(/(\d+) ?(?:([lrc])[a-z]*\b)?/g)) {
        named.push({ value: Number(number), unit: `runway ${side}`.trim() });
      }
      return 'runway';
    })
    .replace(DATE, (_, day, month, monthFirst, dayLast) => {
      named.push({ value: Number(day ?? dayLast), unit: (month ?? monthFirst).slice(0, 3) });
      return '';
    });

  const numbers = [...rest.matchAll(NUMBER)];
  const measured: Quantity[] = [];
  for (let index = numbers.length - 1; index >= 0; index--) {
    const match = numbers[index]!;
    const [whole, minus, figure = ''] = match;
    const after = rest.slice(match.index + whole.length, numbers[index + 1]?.index);
    const lent = RANGE_LINK.test(after) && measured.at(-1);
    const own = unitAfter(after);
    const { unit, datum } = lent || own;
    const value = Number(figure.replace(':', '')) * (minus ? -1 : 1);
    const before = rest.slice(Math.max(0, match.index - LOOK_BACK), match.index);
    measured.push({
      // "14Z" is 14:00Z.
      value: unit === 'Z' && figure.length <= 2 ? value * 100 : value,
      unit,
      datum,
      role: roleOf(before.replace(EARLIER_SENTENCES, ''), unit, after.slice(own.length)),
    });
  }
  // A digit of another script, or a vague amount, is a number too, and equals none.
  const isUnread = /(?![0-9])\p{N}|\b(?:dozens|hundreds|thousands)\b/u.test(rest);
  return [...named, ...measured.reverse(), ...(isUnread ? [{ value: NaN, unit: '' }] : [])];
}
