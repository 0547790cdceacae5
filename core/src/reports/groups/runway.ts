import { listed } from '../plain/sentences';
import { DIGITS, group, note, phrases, type MetarDraft } from '../scan/reader';
import type { Metar, RunwayState, RunwayVisualRange } from '../types';
import { boundOf } from './visibility';

/** R24/0550N, R06L/2400V4000FT/D, R09/P2000, R27/////. */
export const runwayVisualRange = group<MetarDraft>(
  'R',
  /R(\d\d[LCR]?|\/\/)\/(?:([PM])?(\d{4})(?:V([PM])?(\d{4}))?|\/{4})(FT)?\/?([UDN])?/,
  (parts, { report }, span) => {
    if (parts[3] === undefined) return;
    report.runwayVisualRanges.push({
      runway: parts[1] ?? '',
      unit: parts[6] ? 'ft' : 'm',
      value: Number(parts[3]),
      bound: boundOf(parts[2]),
      upTo: parts[5] === undefined ? undefined : Number(parts[5]),
      upToBound: boundOf(parts[4]),
      tendency: parts[7] as RunwayVisualRange['tendency'],
      span,
    });
  }
);

/** By their number in a METAR, and in a SNOWTAM's former layout. */
export const DEPOSITS = [
  'clear and dry',
  'damp',
  'wet or with puddles',
  'rime or frost',
  'dry snow',
  'wet snow',
  'slush',
  'ice',
  'compacted snow',
  'frozen ruts or ridges',
];

const EXTENTS: Record<string, string> = {
  1: 'over 10% of it or less',
  2: 'over 11 to 25% of it',
  5: 'over 26 to 50% of it',
  9: 'over more than half of it',
};

const BRAKING: Record<string, string> = {
  91: 'braking poor',
  92: 'braking medium to poor',
  93: 'braking medium',
  94: 'braking medium to good',
  95: 'braking good',
  99: 'braking figures unreliable',
};

function depthText(code = ''): string | undefined {
  const depth = Number(code);
  if (depth === 99) return 'not in use';
  if (depth >= 92) return `${(depth - 90) * 5} cm deep${depth === 98 ? ' or more' : ''}`;
  if (depth === 0) return 'less than 1 mm deep';
  return depth <= 90 ? `${depth} mm deep` : undefined;
}

const frictionText = (code = '') =>
  BRAKING[code] ?? (Number(code) <= 90 ? `friction coefficient 0.${code}` : undefined);

/** In the eight-digit form, 50 is added to the number of a right-hand runway. */
const designatorOf = (code: string) =>
  Number(code) > 50 ? `${code.replace(/\d/, (tens) => `${Number(tens) - 5}`)}R` : code;

function runwayName(code = ''): string {
  if (code === '88') return 'All runways';
  if (code === '99') return 'As last reported';
  return code === '//' ? 'Runway not given' : `Runway ${designatorOf(code)}`;
}

const STATE = '(?:(CLRD)|([\\d/])([\\d/])(\\d\\d|//))(\\d\\d|//)';

/** R24/290050, R24/CLRD62, R24/62D, and the older 24290050. */
const runwayState = note({
  kind: 'runwayState',
  topic: 'runway',
  label: 'Runway state',
  starts: `R${DIGITS}`,
  pattern: `(?:R(\\d\\d[LCR]?|//)/|([0-35-8]\\d|99))${STATE}|R(\\d\\d[LCR]?)/(\\d\\d)?D`,
  wholeReport: true,
  describe: ([, named, numbered, cleared, deposit, extent = '', depth, friction, ...cleaned]) => {
    const [cleanedRunway, cleanedFriction] = cleaned;
    const dry = deposit === '0';
    const state = listed([
      cleared || cleanedRunway ? 'cleared of deposits' : DEPOSITS[Number(deposit)],
      dry ? undefined : EXTENTS[extent],
      dry && depth === '00' ? undefined : depthText(depth ?? '//'),
      frictionText(friction ?? cleanedFriction ?? '//'),
    ]);
    return `${runwayName(named ?? numbered ?? cleanedRunway)}: ${state || 'state not reported'}`;
  },
});

const figure = (code = '') => (/^\d+$/.test(code) ? Number(code) : undefined);

export function runwayStatesOf({ notes, remarks }: Metar): RunwayState[] {
  return [...notes, ...remarks]
    .filter(({ kind }) => kind === 'runwayState')
    .map(({ parts: [, named, numbered, , deposit, extent, depth, friction, ...cleaned], span }) => {
      const runway = named ?? numbered ?? cleaned[0] ?? '//';
      return {
        runway:
          runway === '88' ? 'ALL' : /^(?:99|\/\/)/.test(runway) ? undefined : designatorOf(runway),
        deposit: figure(deposit),
        extent: figure(extent),
        depth: figure(depth),
        friction: figure(friction ?? cleaned[1]),
        span,
      };
    });
}

const SNOW_CLOSED = 'The airport is closed by snow';

const closedBySnow = phrases(
  { kind: 'closedBySnow', topic: 'hazard', label: 'Closed', wholeReport: true },
  { SNOCLO: SNOW_CLOSED, 'R/SNOCLO': SNOW_CLOSED, 'R88/SNOCLO': SNOW_CLOSED }
);

export const RUNWAY_NOTES = [runwayState, closedBySnow];
