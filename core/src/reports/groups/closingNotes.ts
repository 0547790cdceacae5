import { formatPressure, formatTemperature, HPA_PER_INHG } from '../../units';
import { DD, HH, MM } from '../dates';
import { dayTimeText, listed } from '../plain/sentences';
import { note, phrases } from '../scan/reader';
import { signed } from './air';
import { WHEN, whenText } from './periodNotes';

const EXTREMES: Record<string, string> = { X: 'high of ', N: 'low of ' };

const ELEMENTS: Record<string, string> = {
  CLD: 'cloud',
  VIS: 'visibility',
  WIND: 'wind',
  WX: 'weather',
  AND: 'and',
};

const closing = { topic: 'report', label: 'Amendments', wholeReport: true } as const;

export const CLOSING_NOTES = [
  note({
    kind: 'forecastTemperature',
    topic: 'temperature',
    label: 'Temperature',
    starts: 'T',
    pattern: `T([XN])?(M)?(\\d\\d)/${DD}${HH}Z?`,
    wholeReport: true,
    describe: ([, extreme = '', minus, degrees, day, hour], wording) =>
      `${EXTREMES[extreme] ?? ''}${formatTemperature(signed(minus, Number(degrees)), wording.units)} at ${dayTimeText(wording, day, hour)}`,
  }),

  /** "T 21 24 22 19 Q 1008 1006 1006 1008", in Australia and the Pacific. */
  note({
    kind: 'threeHourly',
    topic: 'remark',
    label: 'Every three hours from the start',
    starts: 'TQ',
    pattern: /T((?: M?\d\d){2,8})|Q((?: (?:10|0?9)\d\d){2,8})/,
    wholeReport: true,
    describe: ([, temperatures, pressures = ''], { units }) => {
      const values = (temperatures ?? pressures).trim().replace(/M/g, '-').split(' ').map(Number);
      return temperatures
        ? `temperature ${listed(values.map((value) => formatTemperature(value, units)))}`
        : `altimeter ${listed(values.map((value) => formatPressure(value / HPA_PER_INHG, units)))}`;
    },
  }),

  /** New Zealand's "QNH MNM 1008 MAX 1017". */
  note({
    kind: 'pressureRange',
    topic: 'pressure',
    label: 'Altimeter',
    starts: 'Q',
    pattern: /QNH:? MNM (\d{3,4}) MAX (\d{3,4})/,
    wholeReport: true,
    describe: ([, ...range], { units }) =>
      `from ${range.map((hpa) => formatPressure(Number(hpa) / HPA_PER_INHG, units)).join(' to ')}`,
  }),

  note({
    ...closing,
    kind: 'amendmentLimits',
    starts: 'A',
    pattern: `AMD (?:NOT SKED|LTD TO ((?:(?:CLD|VIS|WIND|WX|AND) ){0,5}(?:CLD|VIS|WIND|WX)))${WHEN}`,
    describe: ([, elements, ...when], wording) => {
      const words = elements?.split(' ').map((element) => ELEMENTS[element]);
      const limit = words && listed(words).replace(', and,', ' and');
      const rule = limit ? `only ${limit} will be amended` : 'this forecast will not be amended';
      return rule + whenText(when, wording);
    },
  }),

  note({
    ...closing,
    kind: 'lastForecast',
    starts: 'L',
    pattern: `LAST NO AMN?DS?(?: (?:AFT )?${DD}/?${HH}Z?)?(?: NEXT ${DD}/?${HH}Z?)?`,
    describe: ([, day, hour, nextDay, nextHour], wording) =>
      listed(
        [
          `no amendments${day ? ` after ${dayTimeText(wording, day, hour)}` : ''}`,
          nextDay && `next forecast at ${dayTimeText(wording, nextDay, nextHour)}`,
        ],
        '; '
      ),
  }),

  note({
    ...closing,
    kind: 'sensorWatch',
    starts: 'AL',
    pattern: `(AUTOMATED SENSOR|LIMITED) METWATCH (?:FROM )?${DD}${HH}Z? TIL ${DD}${HH}Z?`,
    describe: ([, how, ...hours], wording) =>
      (how === 'LIMITED' ? 'only a limited watch is kept' : 'only automatic sensors keep watch') +
      whenText(hours, wording),
  }),

  note({
    ...closing,
    kind: 'revisedAt',
    starts: 'AC',
    pattern: `(AMD|COR) (?:\\d\\d)?${HH}${MM}Z?`,
    describe: ([, how, hour, minute]) =>
      `${how === 'AMD' ? 'amended' : 'corrected'} at ${hour}:${minute}Z`,
  }),

  note({
    ...closing,
    kind: 'nextForecast',
    label: 'Next forecast',
    starts: 'N',
    pattern: `NE?XT FCST (?:BY|WILL BE ISSUED AT) ${DD}${HH}${MM} ?Z`,
    describe: ([, day, hour, minute], wording) => `by ${dayTimeText(wording, day, hour, minute)}`,
  }),

  note({
    ...closing,
    kind: 'forecasterNumber',
    label: 'Forecaster',
    speech: 'omit',
    starts: 'F',
    pattern: /(F[NS]\d{5})/,
    describe: ([, number]) => `identifier ${number}`,
  }),

  note({
    ...closing,
    kind: 'issuingOffice',
    label: 'Forecaster',
    speech: 'omit',
    starts: 'B',
    pattern: /BY ([A-Z]{4})$/,
    describe: ([, office]) => `the office at ${office}`,
  }),

  phrases(
    { ...closing, kind: 'conditionsOfUse', label: 'Note' },
    {
      'FCST BASED ON AUTO OBS': 'The forecast is based on automatic observations',
      'ADVISORY OFFSITE': 'Advisory only: based on observations made away from the field',
      'FOR MIL USE ONLY': 'For military use only',
      MIL: 'A military forecast',
      TAF3: 'Reissued every three hours',
    }
  ),
];
