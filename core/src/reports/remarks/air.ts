import {
  formatHeight,
  formatNumber,
  formatPressure,
  formatTemperature,
  HPA_PER_INHG,
  type Units,
} from '../../units';
import { parseDigits } from '../digits';
import { signed } from '../groups/air';
import { listed } from '../plain/sentences';
import { note, phrases, type MetarDraft } from '../scan/reader';
import type { Measurement, Span } from '../types';

/** A sign digit and three of tenths. Captures both. */
const TENTHS = '([01])(\\d{3})';

const celsius = (sign: string | undefined, tenths: string | undefined) =>
  signed(sign === '1', parseDigits(tenths) / 10);

const degreesText = (sign: string | undefined, tenths: string | undefined, units: Units) =>
  formatTemperature(celsius(sign, tenths), units, 1);

/** Uses the remark's more precise value, unless it differs from the body's by over 1°. */
function refine(coarse: Measurement | undefined, value: number, span: Span): Measurement {
  if (!coarse) return { value, span };
  return Math.abs(coarse.value - value) <= 1 ? { value, span: coarse.span } : coarse;
}

const TENDENCIES = [
  'rose, then fell',
  'rose, then steadied',
  'rose',
  'was steady or fell, then rose',
  'was steady',
  'fell, then rose',
  'fell, then steadied',
  'fell',
  'was steady or rose, then fell',
];

export const AIR_NOTES = [
  /** T00221056. */
  note<MetarDraft>({
    kind: 'exactTemperature',
    topic: 'temperature',
    label: 'Exact temperature',
    starts: 'T',
    pattern: `T${TENTHS}(?:${TENTHS}|////)?`,
    read: (parts, { report }, span) => {
      report.temperatureC = refine(report.temperatureC, celsius(parts[1], parts[2]), span);
      if (parts[3]) report.dewpointC = refine(report.dewpointC, celsius(parts[3], parts[4]), span);
    },
    describe: ([, sign, tenths, dewSign, dewTenths], { units }) =>
      listed([
        degreesText(sign, tenths, units),
        dewSign && `dew point ${degreesText(dewSign, dewTenths, units)}`,
      ]),
  }),

  /** SLP132: the last three digits, in tenths of a hectopascal. */
  note({
    kind: 'seaLevelPressure',
    topic: 'pressure',
    label: 'Sea-level pressure',
    starts: 'S',
    pattern: /SLP(?:(\d{3})|\/{3})/,
    describe: ([, digits]) => {
      if (!digits) return 'not available';
      const tenths = Number(digits);
      return `${((tenths < 600 ? 1000 : 900) + tenths / 10).toFixed(1)} hPa`;
    },
  }),

  /** 10142, 21001. */
  note({
    kind: 'sixHourExtreme',
    topic: 'temperature',
    label: 'Last 6 hours',
    starts: '12',
    pattern: `([12])(?:${TENTHS}|////)`,
    describe: ([, which, sign, tenths], { units }) =>
      `${which === '1' ? 'highest' : 'lowest'} temperature ${sign ? degreesText(sign, tenths, units) : 'not measured'}`,
  }),

  /** 401001015. */
  note({
    kind: 'dailyExtremes',
    topic: 'temperature',
    label: 'Last 24 hours',
    starts: '4',
    pattern: `4${TENTHS}${TENTHS}`,
    describe: ([, highSign, high, lowSign, low], { units }) =>
      `highest temperature ${degreesText(highSign, high, units)}, lowest ${degreesText(lowSign, low, units)}`,
  }),

  /** 52032. */
  note({
    kind: 'pressureTendency',
    topic: 'pressure',
    label: 'Last 3 hours',
    starts: '5',
    pattern: /5(?:([0-8])(\d{3})|\/{4})/,
    describe: ([, code, tenths]) => {
      if (!code) return 'pressure change not measured';
      const change = `${formatNumber(Number(tenths) / 10, 1)} hPa ${Number(code) < 4 ? 'higher' : 'lower'}`;
      return listed([
        `pressure ${TENDENCIES[Number(code)]}`,
        Number(tenths) > 0 && `ending ${change}`,
      ]);
    },
  }),

  phrases(
    { kind: 'rapidPressure', topic: 'pressure', label: 'Pressure' },
    { PRESRR: 'Rising rapidly', PRESFR: 'Falling rapidly' }
  ),

  /** The altimeter setting again, in the other unit. */
  note({
    kind: 'secondAltimeter',
    topic: 'pressure',
    label: 'Altimeter',
    starts: 'AQ',
    pattern: /(?:A|QNH)(2[5-9]|3[0-2])\.?(\d\d)(?:INS)?|Q(?:NH)?(10\d\d|09\d\d)/,
    describe: ([, inches, hundredths, hectopascals], { units }) =>
      formatPressure(
        hectopascals ? Number(hectopascals) / HPA_PER_INHG : Number(`${inches}.${hundredths}`),
        units
      ),
  }),

  note({
    kind: 'densityAltitude',
    topic: 'pressure',
    label: 'Reported density altitude',
    starts: 'D',
    pattern: /(?:DENSITY ALT |DA ?)([-+]?\d{1,5})(?: ?FT)?/,
    describe: ([, feet], { units }) => formatHeight(Number(feet), units),
  }),
];
