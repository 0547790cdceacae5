import { HOUR } from '../../time';
import { formatDepth, type Units } from '../../units';
import { note } from '../scan/reader';

/** All zeros is code for a trace. */
function depthText(digits: string | undefined, perInch: number, units: Units): string {
  if (digits === undefined) return 'an unmeasured amount';
  const inches = Number(digits) / perInch;
  return inches === 0 ? 'a trace' : formatDepth(inches, units);
}

/** The 6 group covers six hours in reports for 00, 06, 12 and 18Z, and three in those between. */
function hoursOfSixGroup(at: number): string {
  const hour = Math.round(at / HOUR) % 6;
  return hour === 0 ? '6' : hour === 3 ? '3' : '3 or 6';
}

export const PRECIPITATION_NOTES = [
  /** P0009, 60217, 70125. */
  note({
    kind: 'precipitationAmount',
    topic: 'weather',
    label: 'Precipitation',
    starts: 'P67',
    pattern: /([P67])(?:(\d{4})|\/{4})/,
    describe: ([, code, hundredths], { units, at }) => {
      const during = code === 'P' ? 'hour' : `${code === '7' ? '24' : hoursOfSixGroup(at)} hours`;
      return `${depthText(hundredths, 100, units)} in the last ${during}`;
    },
  }),

  /** PCPN 1.0MM PAST HR, in Canada. */
  note({
    kind: 'metricPrecipitation',
    topic: 'weather',
    label: 'Precipitation',
    starts: 'P',
    pattern: /PCPN (\d{1,3}(?:\.\d)?)MM PAST HR/,
    describe: ([, millimetres]) => `${Number(millimetres)} mm in the last hour`,
  }),

  /** I1004. */
  note({
    kind: 'iceAccretion',
    topic: 'hazard',
    label: 'Ice',
    starts: 'I',
    pattern: /I([136])(?:(\d{3})|\/{3})/,
    describe: ([, hours, hundredths], { units }) =>
      `${depthText(hundredths, 100, units)} built up in the last ${hours === '1' ? 'hour' : `${hours} hours`}`,
  }),

  /** 4/021, 931011, 933036, and Canada's SOG 14 in centimetres. */
  note({
    kind: 'snow',
    topic: 'weather',
    label: 'Snow',
    starts: '49S',
    pattern: /4\/(\d{3})|931(\d{3})|933(\d{3})|SOG (\d{1,3})/,
    describe: ([, depth, fallen, water, centimetres], { units }) => {
      if (centimetres) return `${Number(centimetres)} cm on the ground`;
      if (depth) return `${depthText(depth, 1, units)} on the ground`;
      if (fallen) return `${depthText(fallen, 10, units)} fell in the last 6 hours`;
      return `the snow on the ground holds ${depthText(water, 10, units)} of water`;
    },
  }),

  /** SNINCR 2/10. */
  note({
    kind: 'snowIncreasing',
    topic: 'weather',
    label: 'Snow',
    starts: 'S',
    pattern: /SNINCR (\d\d?)\/(\d{1,3})/,
    describe: ([, added, depth], { units }) =>
      `deepening fast: ${depthText(added, 1, units)} in the last hour, ${depthText(depth, 1, units)} on the ground`,
  }),

  /** 98096. */
  note({
    kind: 'sunshine',
    topic: 'weather',
    label: 'Sunshine',
    starts: '9',
    pattern: /98(\d{3})/,
    describe: ([, minutes]) => `${Number(minutes)} minutes on the day before`,
  }),
];
