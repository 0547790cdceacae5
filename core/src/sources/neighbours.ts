import { stationsReplySchema } from '../api';
import { areaAtAirport, areaOnRoute } from './area';
import type { Source } from './source';

export const neighbours = {
  name: 'neighbours',
  readFrom: 'metar',
  unchecked: 'other stations',
  reply: stationsReplySchema,
  airport: {
    title: 'Nearby stations',
    whenFailed: 'The reports of nearby stations are unavailable, so they could not be checked.',
    ...areaAtAirport('neighbours'),
  },
  route: {
    title: 'Stations on the way',
    whenFailed: 'The reports of stations on the way are unavailable, so they could not be checked.',
    ...areaOnRoute('neighbours'),
  },
} as const satisfies Source;
