import { formatDegrees, formatHeight, formatPressure, formatTemperature } from '../../units';
import { HPA_PER_INHG, type Units } from '../../units';
import { DD, HH, MM } from '../dates';
import { windText } from '../plain/elements';
import { dayTimeText, listed } from '../plain/sentences';
import { note, phrases, type NoteWording, type Parts } from '../scan/reader';
import { signed } from './air';
import { DAY_HOURS } from './changes';
import { DEGREES, PLAIN_WIND, plainWind } from './wind';

const ICING = [
  'trace icing or none',
  'light mixed icing',
  'light rime icing in cloud',
  'light clear icing in precipitation',
  'moderate mixed icing',
  'moderate rime icing in cloud',
  'moderate clear icing in precipitation',
  'severe mixed icing',
  'severe rime icing in cloud',
  'severe clear icing in precipitation',
];

const TURBULENCE = [
  'no turbulence',
  'light turbulence',
  'occasional moderate turbulence in clear air',
  'frequent moderate turbulence in clear air',
  'occasional moderate turbulence in cloud',
  'frequent moderate turbulence in cloud',
  'occasional severe turbulence in clear air',
  'frequent severe turbulence in clear air',
  'occasional severe turbulence in cloud',
  'frequent severe turbulence in cloud',
];

/** The base is in hundreds of feet and the depth in thousands; a depth of 0 runs to the tops. */
function layerText([, code, base, depth]: Parts, what: string | undefined, units: Units): string {
  if (code === '0' && Number(base) === 0 && depth === '0') return what ?? '';
  const baseFt = Number(base) * 100;
  const bottom = baseFt === 0 ? 'the surface' : formatHeight(baseFt, units);
  const top = depth === '0' ? 'the cloud tops' : formatHeight(baseFt + Number(depth) * 1000, units);
  return `${what} from ${bottom} to ${top}`;
}

const icing = note({
  kind: 'icing',
  topic: 'hazard',
  label: 'Icing',
  starts: '6',
  pattern: /6(\d)(\d{3})(\d)/,
  say: (parts, { units }) => layerText(parts, ICING[Number(parts[1])], units),
});

const turbulence = note({
  kind: 'turbulence',
  topic: 'hazard',
  label: 'Turbulence',
  starts: '5',
  pattern: /5([\dX])(\d{3})(\d)/,
  say: (parts, { units }) =>
    layerText(parts, TURBULENCE[Number(parts[1])] ?? 'extreme turbulence', units),
});

const lowestAltimeter = note({
  kind: 'lowestAltimeter',
  topic: 'pressure',
  label: 'Lowest altimeter',
  starts: 'Q',
  pattern: /QNH([23]\d{3})INS/,
  say: ([, hundredths], { units }) => formatPressure(Number(hundredths) / 100, units),
});

/** The military's "WND 27010KT AFT 0614" and "WND 240V300". */
const laterWind = note({
  kind: 'laterWind',
  topic: 'wind',
  label: 'Wind note',
  starts: 'W',
  pattern: `WND ?(?:${PLAIN_WIND}|(${DEGREES})V(${DEGREES}))(?: AFT ${DD}${HH}Z?)?`,
  say: (parts, wording) => {
    const [, , speed, , , from, to, day, hour] = parts;
    const wind = speed
      ? windText(plainWind(parts.slice(1), { start: 0, end: 0 }), wording.units)
      : `varying between ${formatDegrees(Number(from))} and ${formatDegrees(Number(to))}`;
    return listed([wind, day && `after ${dayTimeText(wording, day, hour)}`]);
  },
});

export const PERIOD_NOTES = [lowestAltimeter, icing, turbulence, laterWind];

const EXTREMES: Record<string, string> = { X: 'high of ', N: 'low of ' };

const temperature = note({
  kind: 'forecastTemperature',
  topic: 'temperature',
  label: 'Temperature',
  starts: 'T',
  pattern: `T([XN])?(M)?(\\d\\d)/${DD}${HH}Z?`,
  wholeReport: true,
  say: ([, extreme = '', minus, degrees, day, hour], wording) =>
    `${EXTREMES[extreme] ?? ''}${formatTemperature(signed(minus, Number(degrees)), wording.units)} at ${dayTimeText(wording, day, hour)}`,
});

/** "T 21 24 22 19 Q 1008 1006 1006 1008", in Australia and the Pacific. */
const threeHourly = note({
  kind: 'threeHourly',
  topic: 'remark',
  label: 'Every three hours from the start',
  starts: 'TQ',
  pattern: /T((?: M?\d\d){2,8})|Q((?: (?:10|0?9)\d\d){2,8})/,
  wholeReport: true,
  say: ([, temperatures, pressures = ''], { units }) => {
    const values = (temperatures ?? pressures).trim().replace(/M/g, '-').split(' ').map(Number);
    return temperatures
      ? `temperature ${listed(values.map((value) => formatTemperature(value, units)))}`
      : `altimeter ${listed(values.map((value) => formatPressure(value / HPA_PER_INHG, units)))}`;
  },
});

const WHEN = `(?: ${DAY_HOURS}| (AFT|TIL) ${DD}${HH}${MM}?Z?)?`;

function whenText(parts: Parts, wording: NoteWording): string {
  const [fromDay, fromHour, toDay, toHour, word, day, hour, minute] = parts;
  if (word)
    return ` ${word === 'AFT' ? 'after' : 'until'} ${dayTimeText(wording, day, hour, minute)}`;
  if (!fromDay) return '';
  return ` from ${dayTimeText(wording, fromDay, fromHour)} to ${dayTimeText(wording, toDay, toHour)}`;
}

const ELEMENTS: Record<string, string> = {
  CLD: 'cloud',
  VIS: 'visibility',
  WIND: 'wind',
  WX: 'weather',
  AND: 'and',
};

const closing = { topic: 'report', label: 'Amendments', wholeReport: true } as const;

const amendmentLimits = note({
  ...closing,
  kind: 'amendmentLimits',
  starts: 'A',
  pattern: `AMD (?:NOT SKED|LTD TO ((?:(?:CLD|VIS|WIND|WX|AND) ){0,5}(?:CLD|VIS|WIND|WX)))${WHEN}`,
  say: ([, elements, ...when], wording) => {
    const words = elements?.split(' ').map((element) => ELEMENTS[element]);
    const limit = words && listed(words).replace(', and,', ' and');
    const rule = limit ? `only ${limit} will be amended` : 'this forecast will not be amended';
    return rule + whenText(when, wording);
  },
});

const lastForecast = note({
  ...closing,
  kind: 'lastForecast',
  starts: 'L',
  pattern: `LAST NO AMN?DS?(?: AFT ${DD}${HH}Z?)?(?: NEXT ${DD}${HH}Z?)?`,
  say: ([, day, hour, nextDay, nextHour], wording) =>
    listed(
      [
        `no amendments${day ? ` after ${dayTimeText(wording, day, hour)}` : ''}`,
        nextDay && `next forecast at ${dayTimeText(wording, nextDay, nextHour)}`,
      ],
      '; '
    ),
});

const sensorWatch = note({
  ...closing,
  kind: 'sensorWatch',
  starts: 'AL',
  pattern: `(AUTOMATED SENSOR|LIMITED) METWATCH ${DD}${HH}Z? TIL ${DD}${HH}Z?`,
  say: ([, how, ...hours], wording) =>
    (how === 'LIMITED' ? 'only a limited watch is kept' : 'only automatic sensors keep watch') +
    whenText(hours, wording),
});

const revisedAt = note({
  ...closing,
  kind: 'revisedAt',
  starts: 'AC',
  pattern: `(AMD|COR) (?:\\d\\d)?${HH}${MM}Z?`,
  say: ([, how, hour, minute]) =>
    `${how === 'AMD' ? 'amended' : 'corrected'} at ${hour}:${minute}Z`,
});

const nextForecast = note({
  ...closing,
  kind: 'nextForecast',
  label: 'Next forecast',
  starts: 'N',
  pattern: `NE?XT FCST (?:BY|WILL BE ISSUED AT) ${DD}${HH}${MM} ?Z`,
  say: ([, day, hour, minute], wording) => `by ${dayTimeText(wording, day, hour, minute)}`,
});

const forecasterNumber = note({
  ...closing,
  kind: 'forecasterNumber',
  label: 'Forecaster',
  starts: 'F',
  pattern: /(F[NS]\d{5})/,
  say: ([, number]) => `identifier ${number}`,
});

const conditionsOfUse = phrases(
  { ...closing, kind: 'conditionsOfUse', label: 'Note' },
  {
    'FCST BASED ON AUTO OBS': 'The forecast is based on automatic observations',
    'ADVISORY OFFSITE': 'Advisory only: based on observations made away from the field',
    'FOR MIL USE ONLY': 'For military use only',
    MIL: 'A military forecast',
    TAF3: 'Reissued every three hours',
  }
);

export const CLOSING_NOTES = [
  temperature,
  threeHourly,
  amendmentLimits,
  lastForecast,
  sensorWatch,
  revisedAt,
  nextForecast,
  forecasterNumber,
  conditionsOfUse,
];
