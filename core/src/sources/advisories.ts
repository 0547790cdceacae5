import type { Airport } from '../airports';
import { advisoryReplySchema, pirepReplySchema, type SourceName } from '../api';
import { areaAtAirport, areaOnRoute } from './area';
import type { Source } from './source';

/** The same words and coverage serve an airport and a route. */
function uses(name: SourceName, title: string, lost: string, covers?: (at: Airport) => boolean) {
  const whenFailed = `The ${title} source is unavailable, so ${lost} could not be checked.`;
  const coversAny = covers && ((airports: Airport[]) => airports.some(covers));
  return {
    airport: { title, whenFailed, covers, ...areaAtAirport(name) },
    route: { title, whenFailed, covers: coversAny, ...areaOnRoute(name) },
  };
}

const inUnitedStates =
  (...except: string[]) =>
  ({ country, region = '' }: Airport) =>
    country === 'US' && !except.includes(region);

export const sigmet = {
  name: 'sigmet',
  unchecked: 'SIGMETs',
  reply: advisoryReplySchema,
  ...uses('sigmet', 'SIGMET', 'warnings of storms and other severe weather'),
} as const satisfies Source;

export const cwa = {
  name: 'cwa',
  unchecked: 'CWAs',
  reply: advisoryReplySchema,
  ...uses('cwa', 'CWA', 'center weather advisories', inUnitedStates('HI')),
} as const satisfies Source;

export const gairmet = {
  name: 'gairmet',
  unchecked: 'AIRMETs',
  reply: advisoryReplySchema,
  ...uses(
    'gairmet',
    'G-AIRMET',
    'forecasts of icing, turbulence and low cloud',
    inUnitedStates('AK', 'HI')
  ),
} as const satisfies Source;

export const pirep = {
  name: 'pirep',
  unchecked: 'pilot reports',
  reply: pirepReplySchema,
  ...uses('pirep', 'PIREP', 'pilot reports', inUnitedStates()),
} as const satisfies Source;
