import { inDigits } from './numberWords';

export interface Quantity {
  value: number;
  /** Empty for a bare number. */
  unit: string;
  /** Of a height. */
  datum?: string;
  /** The element of the weather last named before it. A pilot's limit has none. */
  element?: string;
  /** It is given outright as that element's value: "the ceiling is 800 ft". */
  outright?: boolean;
}

const MONTHS =
  'january february march april may june july august september october november december'
    .split(' ')
    .map((month) => `${month}|${month.slice(0, 3)}`)
    .join('|');

/** Each unit's spellings. One that begins like another comes before it. */
const UNITS = Object.entries({
  mph: 'mph|miles? (?:per|an) hour',
  'km/h': 'km/h|kph|kilomet(?:er|re)s? (?:per|an) hour',
  gph: 'gph|gal(?:lon)?s? (?:per|an) hour',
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
  gal: 'gal(?:lon)?s?',
  Z: 'z|zulu|utc',
  local: 'local',
  am: 'am|a\\.m',
  pm: 'pm|p\\.m',
  h: 'h|hrs?|hours?',
  min: 'mins?|minutes?',
  days: 'days?',
  thousand: 'k',
  other: 'yards?|yd|cm|mm|lit(?:er|re)s?|lbs?|pounds?|kg|seconds?|weeks?',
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

function unitAfter(text: string): Omit<Quantity, 'value'> {
  for (const { unit, pattern } of UNITS) {
    const spelling = pattern.exec(text)?.[0];
    if (!spelling) continue;
    const datum = /^ (?:(agl|above (?:the )?ground)|msl|above (?:mean )?sea)/.exec(
      text.slice(spelling.length)
    );
    return { unit, datum: datum ? (datum[1] ? 'agl' : 'msl') : undefined };
  }
  return { unit: '' };
}

const LAST_ELEMENT =
  /^[^]*\b(ceiling|visibilit|crosswind|wind|gust|temperature|dew ?point)[a-z]*([^\n]*)$/;
const OUTRIGHT =
  /^:?(?: (?:is|are|was|will|be|of|at|now|from|to|up|about|around|near|only|just|reach\w*|\d{2,3}(?:°| degrees)))* $/;
const LIMIT_BEFORE = /\b(?:(?:min|max)(?:imum)?|limit)(?: [a-z]+){0,2}:? $/;
const LIMIT_AFTER = /^[^.,;(\n]{0,20}?\b(?<!your )(?:minimum|limit)/;
const LOOK_BACK = 120;

function elementOf(before: string, after: string): Pick<Quantity, 'element' | 'outright'> {
  const [, element, between = ''] = LAST_ELEMENT.exec(before) ?? [];
  if (!element || LIMIT_BEFORE.test(before) || LIMIT_AFTER.test(after)) return {};
  return { element: element.replace(' ', ''), outright: OUTRIGHT.test(between) };
}

const tidy = (text: string) =>
  text
    .replace(/(?<=\d)(?=[¼-¾⅐-⅞])/g, ' ')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/⁄/g, '/')
    .replace(/[−‐-–]/g, '-')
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
    const { unit, datum } = lent || unitAfter(after);
    const value = Number(figure.replace(':', '')) * (minus ? -1 : 1);
    const before = rest.slice(Math.max(0, match.index - LOOK_BACK), match.index);
    measured.push({
      // "14Z" is 14:00Z.
      value: unit === 'Z' && figure.length <= 2 ? value * 100 : value,
      unit,
      datum,
      ...elementOf(before, after),
    });
  }
  // A digit of another script is a number too, and equals none.
  const foreign = /(?![0-9])\p{N}/u.test(rest) ? [{ value: NaN, unit: '' }] : [];
  return [...named, ...measured.reverse(), ...foreign];
}
