import { endGroup } from '../scan/cursor';
import { group, reader, type MetarDraft } from '../scan/reader';
import type { Span, Weather, WeatherCode } from '../types';

const QUALIFIERS = 'MI|PR|BC|DR|BL|FZ';
const PHENOMENA = 'SH|TS|DZ|RA|SN|SG|IC|PL|GR|GS|UP|BR|FG|FU|VA|DU|SA|HZ|PY|PO|SQ|FC|SS|DS';

export const WEATHER_CODES = `${QUALIFIERS}|${PHENOMENA}`;

const MAX_CODES = 5;

/** A qualifier such as FZ means nothing at the end. */
export const WEATHER_KIND = `(?:${WEATHER_CODES}){0,${MAX_CODES - 1}}(?:${PHENOMENA})`;
export const WEATHER_STARTS = '-+BDFGHIMPRSTUV';

const CODES = new Set(WEATHER_CODES.split('|'));
const LAST_CODES = new Set<string | undefined>(PHENOMENA.split('|'));

/** The codes that follow one another from `start` on. */
export function codesOf(text = '', start = 0): WeatherCode[] {
  const codes: WeatherCode[] = [];
  for (let at = start; at < text.length && text[at] !== ' '; at += 2) {
    const code = text.slice(at, at + 2);
    if (!CODES.has(code)) break;
    codes[codes.length] = code as WeatherCode;
  }
  return codes;
}

export const intensityOf = (sign: string | undefined): Weather['intensity'] =>
  sign === '-' ? 'light' : sign === '+' ? 'heavy' : undefined;

const weatherOf = (
  intensity: Weather['intensity'],
  vicinity: boolean,
  codes: WeatherCode[],
  span: Span
): Weather => ({ intensity, vicinity, codes, span });

/** -RA, +TSRAGR, FZFG, VCSH. */
const weather = reader(WEATHER_STARTS, (cursor, start, { conditions }) => {
  const { text } = cursor;
  const intensity = intensityOf(text[start]);
  const afterSign = intensity ? start + 1 : start;
  let vicinity = text[afterSign] === 'V' && text[afterSign + 1] === 'C';
  const at = vicinity ? afterSign + 2 : afterSign;
  const codes = codesOf(text, at);
  const count = codes.length;
  if (count === 0 || count > MAX_CODES || !LAST_CODES.has(codes[count - 1])) return false;
  const span = endGroup(cursor, at + 2 * count);
  if (!span) return false;

  const list = (conditions.weather ??= []);
  // Automatic stations write -VCTSRA for a storm nearby and light rain at the field.
  if (vicinity && codes[0] === 'TS' && count > 1) {
    list.push(weatherOf(undefined, true, codes.splice(0, 1), span));
    vicinity = false;
  }
  list[list.length] = weatherOf(intensity, vicinity, codes, span);
  return true;
});

const noSignificantWeather = group('N', /NSW/, (_, { conditions }) => {
  conditions.weather ??= [];
});

const weatherNotObserved = group('/', /\/\//, (_, { conditions }) => {
  if (conditions.weather?.length === 0) conditions.weather = undefined;
});

/** RETSRA: seen since the last report, and over now. */
export const recentWeather = group<MetarDraft>(
  'R',
  `RE(?:([-+])?(${WEATHER_KIND})|//)`,
  (parts, { report }, span) => {
    if (parts[2] === undefined) return;
    report.recentWeather.push(weatherOf(intensityOf(parts[1]), false, codesOf(parts[2]), span));
  }
);

export const WEATHER_READERS = [weather, noSignificantWeather, weatherNotObserved];
