import type { Point } from '../../geo';
import { readTimestamp } from '../../notams';
import type { TimeSpan } from '../../time';
import { METRES_PER_NAUTICAL_MILE, METRES_PER_STATUTE_MILE } from '../../units';
import type { Height } from '../types';

type Meaning =
  | { kind: 'position'; point: Point }
  | { kind: 'radius'; nm: number }
  | { kind: 'arc'; nm: number; clockwise: boolean }
  | { kind: 'opening' | 'closing' | 'excluding' }
  | { kind: 'heights'; floor?: Height; ceiling: Height }
  | { kind: 'period'; span: TimeSpan; schedule?: string };

/** A phrase that defines an area, with the other words that stood before it. */
export type Token = Meaning & { gap: string };

type Groups = (string | undefined)[];

const LARGEST_RADIUS_NM = 1000;

const MILES = String.raw`(?<!\d/)(\d{1,4}(?:\.\d{1,3})?|\.\d{1,3})[ -]?`;
const MILE = '(NM|SM|NAUTICAL MILES?|STATUTE MILES?)';
const AROUND = '(?:OF|AROUND|FM|FROM|CENT(?:E?RED|ER) (?:ON|AT))';
const FEET = String.raw`(?:\d{1,2},\d{3}|\d{1,6}) ?(?:FT|FEET)(?: ?(?:AGL|A?MSL|\(AGL\)|ABOVE GROUND))?`;
const LEVEL = String.raw`FL ?\d{2,3}`;
const FLOOR = String.raw`(?:SFC|SURFACE|GND|${LEVEL}|${FEET}|\d{3,5})`;
const CEILING = `(?:UNL(?:IMITED|TD)?|${LEVEL}|${FEET})`;
const UP_TO = '(?:UP )?TO,? (?:AND|BUT NOT) INCLUDING';
const LOCAL_TIME = String.raw`(?: ?UTC| ?Z)?(?: ?\([^()]{0,40}\))?`;
const DAY = '(?:DLY|DAILY|(?:MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]{0,6})';
const HOURS = String.raw`(?:\d{4}|SR|SS)-(?:\d{4}|SR|SS)`;
/** Hours that are said to be local keep that word, so that they are not taken for UTC. */
const HOURS_AND_ZONE = `${HOURS}(?: ?(?:LOCAL|LCL|L|[ECMP][SD]T)\\b|${LOCAL_TIME})`;
const SCHEDULE = `${DAY}(?:(?:,? AND |[ ,-]{1,2})(?:${DAY}|${HOURS_AND_ZONE})){1,30}`;

function readAngle(digits: string, degreeDigits: number, limit: number): number | undefined {
  const minutes = Number(digits.slice(degreeDigits, degreeDigits + 2));
  const seconds = Number(digits.slice(degreeDigits + 2));
  const angle = Number(digits.slice(0, degreeDigits)) + minutes / 60 + seconds / 3600;
  return minutes < 60 && seconds <= 60 && angle <= limit ? angle : undefined;
}

function readPosition([latText = '', northSouth, lonText = '', eastWest]: Groups) {
  const lat = readAngle(latText, 2, 90);
  const lon = readAngle(lonText, lonText.split('.')[0]!.length % 2 === 0 ? 2 : 3, 180);
  if (lat === undefined || lon === undefined) return undefined;
  // A missing "W" is unambiguous north of the Marianas, except in the far Aleutians.
  if (!eastWest && !(northSouth === 'N' && lat > 21 && lon < 170)) return undefined;
  const point = { lat: northSouth === 'S' ? -lat : lat, lon: eastWest === 'E' ? lon : -lon };
  return { kind: 'position', point } as const;
}

function readMiles(amount?: string, unit = 'NM'): number | undefined {
  const perMile = unit.startsWith('S') ? METRES_PER_STATUTE_MILE / METRES_PER_NAUTICAL_MILE : 1;
  const nm = Number(amount) * perMile;
  return nm > 0 && nm <= LARGEST_RADIUS_NM ? nm : undefined;
}

function readRadius([amount, unit]: Groups) {
  const nm = readMiles(amount, unit);
  return nm === undefined ? undefined : ({ kind: 'radius', nm } as const);
}

/** A height with no datum is above sea level, as in every NOTAM. */
function readHeight(text: string): Height {
  if (text.startsWith('UNL')) return { ft: Infinity, datum: 'MSL' };
  const amount = Number(text.replace(/\D/g, ''));
  if (text.startsWith('FL')) return { ft: amount * 100, datum: 'FL' };
  return { ft: amount, datum: amount === 0 || /AGL|GROUND/.test(text) ? 'AGL' : 'MSL' };
}

function readHeights([floorText, ceilingText = '']: Groups): Meaning {
  const ceiling = readHeight(ceilingText);
  const floor = readHeight(floorText ?? 'SFC');
  // In "500-2000FT AGL" the datum covers both.
  if (/^\d+$/.test(floorText ?? '') && ceiling.datum === 'AGL') floor.datum = 'AGL';
  return { kind: 'heights', floor, ceiling };
}

function readPeriod([from, to, hours]: Groups): Meaning | undefined {
  const span = { from: readTimestamp(from) ?? -Infinity, to: readTimestamp(to) ?? Infinity };
  const schedule = hours?.replace(/ ?\([^()]*\)/g, '');
  return span.from < span.to ? { kind: 'period', span, schedule } : undefined;
}

const PHRASES: [pattern: string, read: (groups: Groups) => Meaning | undefined][] = [
  [
    String.raw`(\d{6}(?:\.\d{1,4})?|\d{4}) ?([NS])[ /,]{0,3}(\d{6,7}(?:\.\d{1,4})?|\d{5})(?: ?([EW])\b|\b)`,
    readPosition,
  ],
  [`${MILES}${MILE}[ -]RADIUS,? ${AROUND}`, readRadius],
  [`${MILES}(NM)R ${AROUND}`, readRadius],
  [`RADIUS OF ${MILES}${MILE} ${AROUND}`, readRadius],
  [`(?:WI|WITHIN) ${MILES}${MILE} OF`, readRadius],
  [
    `(COUNTER[ -]?|ANTI[ -]?)?CLOCKWISE (?:ON|VIA|ALONG|BY) (?:AN? |THE )?${MILES}${MILE}(?: RADIUS)? ARC ${AROUND}`,
    ([counter, amount, unit]) => {
      const nm = readMiles(amount, unit);
      return nm === undefined ? undefined : { kind: 'arc', nm, clockwise: !counter };
    },
  ],
  ['AREA (?:DEFINED AS|BOUNDED BY)', () => ({ kind: 'opening' })],
  ['POINT OF (?:ORIGIN|BEGINNING)', () => ({ kind: 'closing' })],
  [String.raw`(?:EXCLUDING|EXCEPT|EXC)\b`, () => ({ kind: 'excluding' })],
  [`(${FLOOR})(?: ?- ?| ${UP_TO} | (?:UP )?TO )(${CEILING})`, readHeights],
  [
    `(?:${UP_TO}|AT (?:AND|OR) (?:BLW|BELOW)) (${CEILING})`,
    ([ceiling]) => readHeights([undefined, ceiling]),
  ],
  [`(${CEILING}) AND (?:BLW|BELOW)`, ([ceiling]) => readHeights([undefined, ceiling])],
  [
    String.raw`(?:(\d{10})|IMMEDIATELY)${LOCAL_TIME} UNTIL (?:(\d{10})|FURTHER NOTICE)${LOCAL_TIME}(?:,? (${SCHEDULE}))?`,
    readPeriod,
  ],
];

const countGroups = (pattern: string) => new RegExp(`${pattern}|`).exec('')!.length - 1;
const READERS = PHRASES.map(([pattern, read]) => ({ read, groups: countGroups(pattern) }));
const ANY_PHRASE = new RegExp(
  `(?:^|[^A-Z0-9])(?:${PHRASES.map(([pattern]) => `(${pattern})`).join('|')})`,
  'g'
);

function meaningOf(match: RegExpMatchArray): Meaning | undefined {
  let at = 1;
  for (const { read, groups } of READERS) {
    if (match[at] !== undefined) return read(match.slice(at + 1, at + 1 + groups));
    at += groups + 1;
  }
  return undefined;
}

/** A phrase that makes no sense, such as a latitude of 95°, stays in the next token's gap. */
export function tokensOf(body: string): Token[] {
  const tokens: Token[] = [];
  let readTo = 0;
  for (const match of body.matchAll(ANY_PHRASE)) {
    const meaning = meaningOf(match);
    if (!meaning) continue;
    tokens.push({ ...meaning, gap: body.slice(readTo, match.index) });
    readTo = match.index + match[0].length;
  }
  return tokens;
}

export const positionsIn = (body: string): Point[] =>
  tokensOf(body).flatMap((token) => (token.kind === 'position' ? [token.point] : []));
