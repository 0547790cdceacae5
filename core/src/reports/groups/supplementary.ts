import { formatHeight, formatNumber, formatTemperature, type Units } from '../../units';
import { listed, metresText } from '../plain/sentences';
import { note } from '../scan/reader';
import { signed } from './air';

const SEA_STATES = [
  'glassy calm',
  'rippled',
  'smooth',
  'slight',
  'moderate',
  'rough',
  'very rough',
  'high',
  'very high',
  'phenomenal',
];

/** W15/S4, W12/H25. */
const seaState = note({
  kind: 'seaState',
  topic: 'remark',
  label: 'Sea',
  starts: 'W',
  pattern: /W(?:(M)?(\d\d)|\/\/)\/(?:S(\d)|H(\d{1,3})|[SH]?\/{1,3})/,
  wholeReport: true,
  describe: ([, minus, water, state, waves], { units }) =>
    listed([
      water && `water ${formatTemperature(signed(minus, Number(water)), units)}`,
      state && `sea ${SEA_STATES[Number(state)]}`,
      waves && `waves ${formatNumber(Number(waves) / 10, 1)} m high`,
    ]) || 'not reported',
});

/** The least cloud base and visibility of each military colour state, as most of NATO sets them. */
export const COLOURS: Record<string, [name: string, baseFt: number, metres: number]> = {
  'BLU+': ['blue plus', 20_000, 8000],
  BLU: ['blue', 2500, 8000],
  WHT: ['white', 1500, 5000],
  GRN: ['green', 700, 3700],
  YLO: ['yellow', 300, 1600],
  YLO1: ['yellow 1', 500, 2500],
  YLO2: ['yellow 2', 300, 1600],
  AMB: ['amber', 200, 800],
  RED: ['red, the worst state: very low cloud or visibility', 0, 0],
};

/** Nations set different limits for blue, white and green, so those are only ranked. */
const RANKS: Record<string, string> = {
  'BLU+': 'better than blue',
  BLU: 'the best of the six states',
  WHT: 'the second best of the six states',
  GRN: 'the third best of the six states',
};

export function colourText(code: string, units: Units): string {
  const [name = code, baseFt, metres] = COLOURS[code] ?? [];
  if (!baseFt || !metres || RANKS[code]) return listed([name, RANKS[code]]);
  return `${name}, cloud as low as ${formatHeight(baseFt, units)} or visibility as low as ${metresText(metres, units)}`;
}

const COLOUR = '(BLU\\+?|WHT|GRN|YLO[12]?|AMB|RED)';

/** BLACK may stand without a colour, but "BLACK SMOKE" is no state. */
const COLOUR_STATE = `(?:(BLACK ?)?${COLOUR}(?:(?:BLACK)?${COLOUR})?|BLACK(?! (?!TEMPO|BECMG|NOSIG|RMK)[A-Z]))`;

/** BLU, BLACKGRN, and BLU+WHT for the state now and the one forecast. */
const colourState = note({
  kind: 'colourState',
  topic: 'remark',
  label: 'Military color state',
  starts: 'ABGRWY',
  pattern: COLOUR_STATE,
  describe: ([, black, colour = '', forecast], { units }) =>
    listed(
      [
        (black || !colour) && 'black: the airfield is unusable for a reason other than weather',
        colour && colourText(colour, units),
        forecast && `forecast ${colourText(forecast, units)}`,
      ],
      '; '
    ),
});

/** RF00.2/012.4, in Australia. */
const rainfall = note({
  kind: 'rainfall',
  topic: 'weather',
  label: 'Rainfall',
  starts: 'R',
  pattern: /RF(?:(\d\d\.\d)|\/\/\.\/)\/(?:(\d{3}\.\d)|\/{3}\.\/)/,
  wholeReport: true,
  describe: ([, recent, sinceMorning]) =>
    listed([
      recent && `${Number(recent)} mm in the last 10 minutes`,
      sinceMorning && `${Number(sinceMorning)} mm since 09:00 local`,
    ]) || 'not measured',
});

/** QFE747/0997 in millimetres of mercury and hectopascals, or either alone. */
const fieldPressure = note({
  kind: 'fieldPressure',
  topic: 'pressure',
  label: 'Pressure at the field (QFE)',
  starts: 'Q',
  pattern: /QFE ?(\d{3,4}(?:\.\d)?)(?:\/(\d{3,4}(?:\.\d)?))?/,
  wholeReport: true,
  describe: ([, first, hectopascals], { oneUnit }) => {
    if (hectopascals)
      return `${Number(first)} mmHg${oneUnit ? '' : ` (${Number(hectopascals)} hPa)`}`;
    // A figure under 800 is millimetres in Russia, and hectopascals at a high field elsewhere.
    return Number(first) >= 800 ? `${Number(first)} hPa` : `${Number(first)}, unit not given`;
  },
});

const humidity = note({
  kind: 'humidity',
  topic: 'temperature',
  label: 'Reported humidity',
  starts: 'R',
  pattern: /RH[/ ]?(100|\d\d)[%?]?/,
  wholeReport: true,
  describe: ([, percent]) => `${Number(percent)}%`,
});

/** Groups that some countries put before the remarks and others in them. */
export const SUPPLEMENTARY_NOTES = [seaState, colourState, rainfall, fieldPressure, humidity];
