import { group, type MetarDraft } from '../scan/reader';
import type { Span, Weather, WeatherCode } from '../types';

const QUALIFIERS = 'MI|PR|BC|DR|BL|FZ';
const PHENOMENA = 'SH|TS|DZ|RA|SN|SG|IC|PL|GR|GS|UP|BR|FG|FU|VA|DU|SA|HZ|PY|PO|SQ|FC|SS|DS';

export const WEATHER_CODES = `${QUALIFIERS}|${PHENOMENA}`;

/** One to five codes. A qualifier such as FZ means nothing at the end. */
export const WEATHER_KIND = `(?:${WEATHER_CODES}){0,4}(?:${PHENOMENA})`;
export const WEATHER_STARTS = '-+BDFGHIMPRSTUV';

export function codesOf(letters = ''): WeatherCode[] {
  const codes: WeatherCode[] = [];
  for (let i = 0; i < letters.length; i += 2) codes.push(letters.slice(i, i + 2) as WeatherCode);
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
const weather = group(
  WEATHER_STARTS,
  `([-+])?(VC)?(${WEATHER_KIND})`,
  (parts, { conditions }, span) => {
    const list = (conditions.weather ??= []);
    const codes = codesOf(parts[3]);
    let vicinity = parts[2] !== undefined;
    // Automatic stations write -VCTSRA for a storm nearby and light rain at the field.
    if (vicinity && codes[0] === 'TS' && codes.length > 1) {
      list.push(weatherOf(undefined, true, codes.splice(0, 1), span));
      vicinity = false;
    }
    list.push(weatherOf(intensityOf(parts[1]), vicinity, codes, span));
  }
);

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
