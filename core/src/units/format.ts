import { fromBaseUnit, type Units } from './units';

const MM_PER_INCH = 25.4;

/** "12,500" or "1.86": thousands grouped, at most `decimals` places, no trailing zeros. */
export function formatNumber(value: number, decimals = 0): string {
  const rounded = Number.isInteger(value) ? value : Number(value.toFixed(decimals));
  if (Math.abs(rounded) < 1000) return String(rounded);
  const [whole = '', fraction] = String(Math.abs(rounded)).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${rounded < 0 ? '-' : ''}${grouped}${fraction ? `.${fraction}` : ''}`;
}

export const formatHeight = (feet: number, { height }: Units): string =>
  `${formatNumber(fromBaseUnit(feet, height))} ${height}`;

export const formatLength = (feet: number, { length }: Units): string =>
  `${formatNumber(fromBaseUnit(feet, length))} ${length}`;

const FEET = /(\d[\d,]*(?:\.\d+)?) ft\b(?! per)( AGL| A?MSL| above ground| above sea level)?/g;
const ABOUT_HEIGHTS =
  /\b(?:surface to|altitude|ceiling|climb|height|elevation|obstacle|airspace|above)\b/i;

/** A notice keeps the feet that it was published in, and gains the pilot's metres beside them. */
export function withPilotUnits(text: string, units: Units): string {
  if (units.height !== 'm' && units.length !== 'm') return text;
  const isAboutHeights = ABOUT_HEIGHTS.test(text);
  return text.replace(FEET, (published, figure: string, datum?: string) => {
    const unit = datum || isAboutHeights ? units.height : units.length;
    const converted = fromBaseUnit(Number(figure.replace(/,/g, '')), unit);
    return unit === 'ft' ? published : `${published} (${formatNumber(converted)} ${unit})`;
  });
}

export const formatWindSpeed = (knots: number, { wind }: Units, decimals = 0): string =>
  `${formatNumber(fromBaseUnit(knots, wind), decimals)} ${wind}`;

export const formatTemperature = (celsius: number, { temperature }: Units, decimals = 0): string =>
  `${formatNumber(fromBaseUnit(celsius, temperature), decimals)} ${temperature}`;

export const formatWeight = (pounds: number, { weight }: Units, decimals = 2): string =>
  `${formatNumber(fromBaseUnit(pounds, weight), decimals)} ${weight}`;

export const formatFuel = (gallons: number, { fuel }: Units, decimals = 1): string =>
  `${formatNumber(fromBaseUnit(gallons, fuel), decimals)} ${fuel}`;

export const formatPressure = (inHg: number, { pressure }: Units): string =>
  pressure === 'hPa'
    ? `${Math.round(fromBaseUnit(inHg, pressure))} hPa`
    : `${inHg.toFixed(2)} inHg`;

/** "1/8" or "2 1/2", as reports give it. Absent for a figure that is no such fraction. */
function inSixteenths(value: number): string | undefined {
  const over = [2, 4, 8, 16].find((parts) => Number.isInteger(value * parts));
  if (!over || Number.isInteger(value)) return undefined;
  return `${Math.floor(value) || ''} ${(value % 1) * over}/${over}`.trim();
}

export function formatVisibility(statuteMiles: number, { visibility }: Units): string {
  const value = fromBaseUnit(statuteMiles, visibility);
  if (visibility === 'km' && value < 4.9995) return `${formatNumber(value * 1000)} m`;
  if (visibility === 'km') return `${formatNumber(value, 1)} km`;
  return `${inSixteenths(value) ?? formatNumber(value, 2)} sm`;
}

/** Snow, rain or hail. Pilots who take heights in metres take these in millimetres. */
export const formatDepth = (inches: number, { height }: Units): string =>
  height === 'm'
    ? `${formatNumber(inches * MM_PER_INCH, 1)} mm`
    : `${formatNumber(inches, 2)} ${inches === 1 ? 'inch' : 'inches'}`;

export const formatDistance = (nauticalMiles: number): string =>
  `${formatNumber(nauticalMiles, nauticalMiles < 10 ? 1 : 0)} nm`;

/** "090°". North is 360, as pilots say it. */
export const formatDegrees = (degrees: number): string =>
  `${String((((Math.round(degrees) % 360) + 359) % 360) + 1).padStart(3, '0')}°`;

/** With its first letter in upper case. */
export const withCapital = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** The reverse, to put a phrase inside a sentence. A code such as "VFR" stays as it is. */
export const midSentence = (text: string): string =>
  text.replace(/^[A-Z](?=[a-z ])/, (first) => first.toLowerCase());
