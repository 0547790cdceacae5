import { MONTH_NAMES } from '../../time';

const DIGIT_WORDS = 'zero one two three four five six seven eight niner'.split(' ');

const ALPHABET = (
  'Alfa Bravo Charlie Delta Echo Foxtrot Golf Hotel India Juliett Kilo Lima Mike November ' +
  'Oscar Papa Quebec Romeo Sierra Tango Uniform Victor Whiskey X-ray Yankee Zulu'
).split(' ');

const UNIT_WORDS: Record<string, [one: string, several: string]> = {
  kt: ['knot', 'knots'],
  mph: ['mile an hour', 'miles an hour'],
  'km/h': ['kilometer an hour', 'kilometers an hour'],
  ft: ['foot', 'feet'],
  sm: ['statute mile', 'statute miles'],
  nm: ['nautical mile', 'nautical miles'],
  km: ['kilometer', 'kilometers'],
  cm: ['centimeter', 'centimeters'],
  mm: ['millimeter', 'millimeters'],
  m: ['meter', 'meters'],
  '°C': ['degree Celsius', 'degrees Celsius'],
  '°F': ['degree Fahrenheit', 'degrees Fahrenheit'],
  hPa: ['hectopascal', 'hectopascals'],
  gal: ['gallon', 'gallons'],
  L: ['liter', 'liters'],
  h: ['hour', 'hours'],
  min: ['minute', 'minutes'],
  mmHg: ['millimeter of mercury', 'millimeters of mercury'],
};

const PARTS: Record<string, string> = { 2: 'half', 4: 'quarter', 8: 'eighth', 16: 'sixteenth' };
const SIDES: Record<string, string> = { L: ' left', C: ' center', R: ' right' };

const digits = (figure: string) =>
  [...figure.replace(/[^\d.]/g, '')].map((each) => DIGIT_WORDS[Number(each)] ?? 'point').join(' ');

/** "one two thousand five hundred". A figure that is not whole hundreds is left to the voice. */
function hundreds(value: number): string {
  if (value === 0 || value % 100 !== 0) return String(value);
  const [thousands, rest] = [Math.floor(value / 1000), (value % 1000) / 100];
  const words = [
    thousands && `${digits(`${thousands}`)} thousand`,
    rest && `${DIGIT_WORDS[rest]} hundred`,
  ];
  return words.filter(Boolean).join(' ');
}

function miles(_: string, whole: string | undefined, count: string, over: string): string {
  const fraction = `${DIGIT_WORDS[Number(count)] ?? count} ${PARTS[over]}${count === '1' ? '' : 's'}`;
  return whole ? `${digits(whole)} and ${fraction} statute miles` : `${fraction} of a statute mile`;
}

function quantity(_: string, minus: string | undefined, figure: string, unit: string): string {
  const value = Number(figure.replace(/,/g, ''));
  const height = unit === 'ft' || unit === 'm';
  const amount = height ? hundreds(value) : digits(figure);
  const name = UNIT_WORDS[unit]?.[value === 1 ? 0 : 1];
  return `${minus ? 'minus ' : ''}${amount} ${name}`;
}

const QUANTITY = new RegExp(
  `(-)?\\b(\\d{1,6}(?:,\\d{3}){0,2}(?:\\.\\d{1,3})?) (${Object.keys(UNIT_WORDS).join('|')})(?![\\w/])`,
  'g'
);

/** "KDEN" as "Kilo Delta Echo November". */
export const spelled = (code: string): string =>
  [...code].map((each) => ALPHABET[each.charCodeAt(0) - 65] ?? digits(each)).join(' ');

/** A plain sentence made fit for a voice: units in full, and digits as pilots say them. */
export function spoken(text: string): string {
  return text
    .replace(
      /\b(\d\d):(\d\d)(Z?)/g,
      (_, hour, minute, zulu) => digits(hour + minute) + (zulu && ' Zulu')
    )
    .replace(
      /\b(\d\d?) (Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)\b/g,
      (_, day, month) => `${MONTH_NAMES.find((name) => name.startsWith(month))} ${day},`
    )
    .replace(
      /\b(\d\d)\.(\d\d) inHg/g,
      (_, whole, part) => `${digits(whole + part)} inches of mercury`
    )
    .replace(/\b(?:(\d) )?(\d\d?)\/(2|4|8|16) sm\b/g, miles)
    .replace(QUANTITY, quantity)
    .replace(/\b(\d{3})°/g, (_, bearing) => `${digits(bearing)} degrees`)
    .replace(
      /\b([Rr]unway) (\d\d?)([LCR]?)(?:\/(\d\d?)([LCR]?))?\b/g,
      (_, word, end, side, other, otherSide) => {
        const far = other ? `, ${digits(other)}${SIDES[otherSide] ?? ''}` : '';
        return `${word} ${digits(end)}${SIDES[side] ?? ''}${far}`;
      }
    )
    .replace(/\bLIFR\b/g, 'low IFR')
    .replace(/\bMVFR\b/g, 'marginal VFR')
    .replace(/\b([IV])FR\b/g, '$1 F R')
    .replace(/%/g, ' percent');
}
