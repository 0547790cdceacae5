import { formatZulu } from '../../time';
import { formatNumber } from '../../units';
import { POSITION } from '../position';
import { readStamp } from '../stamp';
import { keep } from './names';

const UNITS: Record<string, string> = {
  FT: 'ft',
  NM: 'nm',
  NMR: 'nm radius',
  SM: 'sm',
  M: 'm',
  KM: 'km',
  IN: 'in',
  LB: 'lb',
  LBS: 'lb',
  KG: 'kg',
  KT: 'kt',
  KTS: 'kt',
  MHZ: 'MHz',
  KHZ: 'kHz',
  DEG: 'degrees',
  MIN: 'min',
  HR: 'h',
  HRS: 'hours',
  PCT: 'percent',
};
const SIDES: Record<string, string> = { N: 'north', S: 'south', E: 'east', W: 'west' };
const HEIGHT = String.raw`(?:SFC|GND|FL ?\d{2,3}|\d{1,5} ?(?:FT|M)(?: (?:AGL|A?MSL))?)`;

const quantity = (digits: string) =>
  /^[1-9]\d{3,}(?:\.\d+)?$/.test(digits)
    ? formatNumber(Number(digits), 2)
    : digits.replace(/^\./, '0.');

const angle = (degrees: string, minutes: string, seconds: string | undefined, side: string) =>
  `${Number(degrees)}°${minutes}′${seconds ? `${seconds.replace(/\.0+$/, '')}″` : ''}${keep(side)}`;

/** A moment in another year than any, so that the year is always written. */
const NO_YEAR = 0;

type Replacer = (...groups: string[]) => string;
const RULES: [RegExp, string | Replacer][] = [
  [/\((?:ASN|ASR) UNKNOWN\) ?/g, ''],
  [/\(ASN ([^()]{1,40})\)/g, (_, number) => `(${keep(`FAA study ${number}`)})`],
  [/\(ASR (\d+)\)/g, '(registration $1)'],
  [/\b\d{4}-[A-Z]{3}-\d[\w/-]{0,60}/g, keep],
  [/(\) )(\d[\d.]{0,7}FT)(?= \((?:[\d.]{1,7}FT AGL|UNKNOWN))/g, '$1top $2 MSL'],
  [/\) UNKNOWN(?= \([\d.]{1,7}FT AGL)/g, ') top elevation unknown'],
  [
    new RegExp(`${POSITION.source}\\b`, 'g'),
    (_, d, m, s, ns, d2, m2, s2, ew) => `${angle(d, m, s, ns)} ${angle(d2, m2, s2, ew)}`,
  ],
  [
    /\b([A-Z]{3})([0-3]\d\d)(\d{3}(?:\.\d)?)\b/g,
    (_, id, radial, distance) => `${keep(id)} radial ${radial} at ${Number(distance)} nm`,
  ],
  [/\bR-(\d{3})\b/g, 'radial $1'],
  [
    /\b([0-3]\d{9})\b(?: ?(?:UTC|Z)\b)?(?<!(?:TEL|PHONE|CALL|CTC|FAX|\+):? ?\d{10})/g,
    (all, digits) => {
      const at = digits < '1' ? undefined : readStamp(digits);
      return at === undefined ? all : keep(formatZulu(at, NO_YEAR));
    },
  ],
  [new RegExp(`\\b(${HEIGHT}) ?- ?(?=\\d|FL|UNL)`, 'g'), '$1 TO '],
  [/\bFL ?(\d{2,3})\b/g, 'flight level $1'],
  [/\b(RWY|TWY)(?=\d)/g, '$1 '],
  [
    /\b(FICON|RWYCC|RSC \w{2,3}) ([0-6]\/[0-6]\/[0-6])\b/g,
    (_, kind, codes) =>
      `${kind === 'RWYCC' ? 'runway condition' : kind} codes ${codes} (6 is dry, 1 is poor, 0 is closed),`,
  ],
  [/\bNR\/NR\/NR\b/g, 'not reported'],
  [/\bEXC (\d+ ?(?:MIN|HR) (?:PPR|PN))\b/g, 'EXC WITH $1'],
  [
    /(?<![\w.])(\d{1,7}(?:\.\d{1,3})?|\.\d{1,3})(FT|NMR?|SM|M|KM|IN|LBS?|KG|KTS?|MHZ|KHZ|DEG|MIN|HRS?|PCT| FT| NM)\b/g,
    (_, digits, unit) => {
      const isAmount = /FT|M$|LB|KG/.test(unit);
      return `${isAmount ? quantity(digits) : digits} ${keep(UNITS[unit.trim()] ?? unit)}`;
    },
  ],
  [/\bMIN(?= (?:ALT|CLIMB|FL|flight))/g, 'MINIMUM'],
  [/\b(S[RS])-(?=S[RS]\b|\d{4})|(\d{4})-(?=S[RS]\b)/g, '$1$2 TO '],
  [/\b(MON|TUE|WED|THU|FRI|SAT|SUN) ?- ?(?=(?:MON|TUE|WED|THU|FRI|SAT|SUN)\b)/g, '$1 TO '],
  [
    /(?<=^| )([NSEW])(?= (?:SIDE|END|EDGE|OF|RAMP|APN|APRON|APCH|DEP|HALF|PORTION|\d[\d,.]* (?:ft|m)\b))|(?<=\d (?:nm|ft|km|m) )([NSEW])(?= |$)/g,
    (side) => SIDES[side] ?? side,
  ],
  [/\bMAY(?= \d)|(?<=\d )MAY\b(?! (?:BE|NOT))/g, keep('May')],
  [/\bTO TRANSIENT(?=$| EXC|\.)/g, 'TO TRANSIENT ACFT'],
  [/\bTO HEL(?= (?:SKID|OPS))/g, 'TO helicopter'],
  [/(?<=\b(?:and|AND|OR|CAT) )A(?=\/|\b[.,]|$)|\bA(?=[/)-]|\. )|(?<=[/-])A\b/g, keep],
];

/** Rewrites positions, heights, times and other figures as a person would write them. */
export const spellFigures = (text: string): string =>
  RULES.reduce(
    (so, [pattern, replace]) =>
      typeof replace === 'string' ? so.replace(pattern, replace) : so.replace(pattern, replace),
    text
  );
