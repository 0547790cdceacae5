import { HPA_PER_INHG } from '../../units';
import { parseDigits } from '../digits';
import { group, type MetarDraft } from '../scan/reader';

/** M00 is just below zero, and is kept as 0 rather than -0. */
export const signed = (minus: unknown, size: number): number => (minus ? 0 - size : size);

/** 08/M02, and 12/, 12/M, 12/// or 12/XX with no dew point. */
export const temperatures = group<MetarDraft>(
  '012345M-/',
  /(?:([M-])?([0-5]\d|[67]\d)|\/\/)\/(?:([M-])?([0-7]\d)|\/\/|XX|MM?)?/,
  (parts, { report }, span) => {
    if (report.temperatureC) return false;
    if (parts[2]) report.temperatureC = { value: signed(parts[1], parseDigits(parts[2])), span };
    if (parts[4]) report.dewpointC = { value: signed(parts[3], parseDigits(parts[4])), span };
    return true;
  }
);

/** A2992. Where a report gives both units, the first is used. */
const inchesOfMercury = group<MetarDraft>(
  'A',
  /A(?:(2[5-9]|3[0-2])\.?(\d\d)|\/{4})/,
  (parts, { report }, span) => {
    if (parts[1] === undefined) return;
    report.altimeterInHg ??= {
      value: (parseDigits(parts[1]) * 100 + parseDigits(parts[2])) / 100,
      span,
    };
  }
);

/** Q1013, Q0998, Q1013.2, Q1013/A29.92. */
const hectopascals = group<MetarDraft>(
  'Q',
  /Q(?:NH)?(?:((?:10\d\d|0?(?:9\d|8[5-9])\d)(?:\.\d)?)(?:\/A?\d\d\.?\d\d)?|\/{4})/,
  (parts, { report }, span) => {
    if (parts[1]) report.altimeterInHg ??= { value: Number(parts[1]) / HPA_PER_INHG, span };
  }
);

export const PRESSURE_READERS = [inchesOfMercury, hectopascals];
