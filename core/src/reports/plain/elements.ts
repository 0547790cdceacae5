import {
  formatDegrees,
  formatHeight,
  formatLength,
  formatNumber,
  formatVisibility,
  formatWindSpeed,
  METRES_PER_FOOT,
  type Units,
  type Wording,
} from '../../units';
import type {
  Band,
  Bound,
  CloudLayer,
  RunwayVisualRange,
  Sky,
  Visibility,
  Weather,
  WeatherCode,
  Wind,
  WindShear,
} from '../types';
import { listed, listedWithAnd, metresText } from './sentences';
import { CLOUD_TYPE_WORDS, compassText, COVER_WORDS, WEATHER_WORDS } from './vocabulary';

// Each returns a phrase in lower case, so that it can stand inside a sentence.

const bounded = (bound: Bound | undefined, value: string): string =>
  bound ? `${bound} than ${value}` : value;

/** "1,000 to 1,900 ft", "2 to under 3 sm" or "under 200 ft". */
export function bandText(bottom: number, { top, under }: Band, format: (value: number) => string) {
  const upper = `${under ? 'under ' : ''}${format(top)}`;
  if (bottom === 0) return under ? upper : `at most ${upper}`;
  const unit = upper.slice(upper.lastIndexOf(' '));
  return `${format(bottom).replace(unit, '')} to ${upper}`;
}

export function windText(wind: Wind, units: Units): string {
  const { directionDeg, speedKt, gustKt, bound, variesDeg } = wind;
  if (speedKt === 0 && !gustKt) return 'calm';
  const speed = bounded(gustKt ? undefined : bound, formatWindSpeed(speedKt, units));
  const steady =
    directionDeg === undefined
      ? `${speed}, direction not reported`
      : `${directionDeg === 'VRB' ? 'variable' : `from ${formatDegrees(directionDeg)}`} at ${speed}`;
  return listed([
    steady,
    gustKt !== undefined && `gusting to ${bounded(bound, formatWindSpeed(gustKt, units))}`,
    variesDeg && `varying between ${variesDeg.map(formatDegrees).join(' and ')}`,
  ]);
}

export function visibilityText(
  { sm, bound, band, metres, toward }: Visibility,
  units: Units,
  oneUnit = false
): string {
  if (band) return bandText(sm, band, (miles) => formatVisibility(miles, units));
  const metric = metres && metresText(metres, { ...units, visibility: 'km' });
  const inUnits = (units.visibility === 'km' && metric) || formatVisibility(sm, units);
  const distance = !metric || oneUnit || metric === inUnits ? inUnits : `${inUnits} (${metric})`;
  const text = metres && bound === 'more' ? `${distance} or more` : bounded(bound, distance);
  return toward ? `${text} to the ${compassText(toward)}` : text;
}

const QUALIFIERS: WeatherCode[] = ['MI', 'PR', 'BC', 'DR', 'BL', 'FZ'];

/** "light freezing rain", "thunderstorm with heavy rain and hail", "showers nearby". */
export function weatherText({ intensity, vicinity, codes }: Omit<Weather, 'span'>): string {
  if (intensity === 'heavy' && codes.includes('FC')) {
    const others = codes.filter((code) => code !== 'FC');
    const rest = others.length > 0 && weatherText({ vicinity: false, codes: others });
    return listed([`tornado or waterspout${vicinity ? ' nearby' : ''}`, rest]);
  }
  const nouns: string[] = [];
  let qualifier = '';
  for (const code of codes) {
    if (QUALIFIERS.includes(code)) qualifier += `${WEATHER_WORDS[code]} `;
    else if (code !== 'TS' && code !== 'SH') {
      nouns.push(qualifier + WEATHER_WORDS[code]);
      qualifier = '';
    }
  }
  let what = listedWithAnd(nouns);
  if (codes.includes('SH')) {
    what = what.includes(' ') ? `showers of ${what}` : listed([what, 'showers'], ' ');
  }
  let text = listed([intensity, what], ' ');
  if (codes.includes('TS')) {
    text = what ? `thunderstorm with ${text}` : listed([intensity, 'thunderstorm'], ' ');
  }
  return vicinity ? `${text} nearby` : text;
}

export function layerText({ cover, baseFt, cloudType }: CloudLayer, units: Units): string {
  const type = cloudType && CLOUD_TYPE_WORDS[cloudType];
  const height = baseFt === undefined ? undefined : formatHeight(baseFt, units);
  if (cover === 'VV') return `sky hidden, vertical visibility ${height ?? 'not measured'}`;
  if (!cover && !height) return type ? `${type} detected` : 'cloud not measured';
  const amount = cover ? COVER_WORDS[cover] : 'an unknown amount of cloud';
  const base = baseFt === 0 ? 'the surface' : (height ?? 'an unknown height');
  return `${amount} at ${base}${type ? ` (${type})` : ''}`;
}

export function clearSkyText(clear: NonNullable<Sky['clear']>, units: Units): string {
  const noneBelow = `no cloud below ${formatHeight(5000, units)} and no storm clouds`;
  const texts = {
    SKC: 'clear',
    CLR: `no cloud detected below ${formatHeight(12_000, units)}`,
    NCD: 'no cloud detected',
    NSC: noneBelow,
    CAVOK: noneBelow,
  };
  return texts[clear];
}

export function ceilingText({ ceiling, ceilingFt, band }: Sky, units: Units): string {
  if (ceiling === 'none') return 'none';
  if (band) return bandText(ceilingFt!, band, (feet) => formatHeight(feet, units));
  const height = ceilingFt === undefined ? undefined : formatHeight(ceilingFt, units);
  if (ceiling === 'known' && height) return height;
  return listed(['unknown', height && `no higher than ${height}`]);
}

export function windShearText(shear: WindShear, units: Units): string {
  const { runway, heightFt, directionDeg, speedKt } = shear;
  if (runway) return runway === 'ALL' ? 'on all runways' : `on runway ${runway}`;
  if (heightFt === undefined || speedKt === undefined) return 'possible at low level';
  const wind = windText({ directionDeg, speedKt, span: shear.span }, units);
  return `up to ${formatHeight(heightFt, units)}, where the wind is ${wind}`;
}

const TENDENCIES = { U: 'improving', D: 'worsening', N: 'steady' };

/** In the unit that it was reported in, which is the unit of that airport's approach charts. */
export function visualRangeText(range: RunwayVisualRange, { units, oneUnit }: Wording): string {
  const { runway, unit, value, bound, upTo, upToBound, tendency } = range;
  const length = (figure: number) => {
    const reported = `${formatNumber(figure)} ${unit}`;
    const feet = unit === 'ft' ? figure : figure / METRES_PER_FOOT;
    return oneUnit || unit === units.length
      ? reported
      : `${reported} (${formatLength(feet, units)})`;
  };
  const lowest = bounded(bound, length(value));
  const extent =
    upTo === undefined ? lowest : `varying from ${lowest} to ${bounded(upToBound, length(upTo))}`;
  return `runway ${runway}: ${listed([extent, tendency && TENDENCIES[tendency]])}`;
}
