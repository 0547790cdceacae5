import { isUnderFaa } from '../airports';
import { airspaceReplySchema } from '../api';
import { areaAtAirport } from './area';
import type { Source } from './source';

const words = {
  title: 'Special-use airspace',
  whenFailed:
    'Special-use airspace unavailable, so prohibited and restricted areas could not be checked.',
};

export const airspace = {
  name: 'airspace',
  unchecked: 'special-use airspace',
  lasting: true,
  reply: airspaceReplySchema,
  airport: { ...words, covers: isUnderFaa, ...areaAtAirport('airspace') },
  route: {
    ...words,
    covers: (airports) => airports.some(isUnderFaa),
    call: ({ path }) => ({ path: '/airspace', query: { route: path } }),
  },
} as const satisfies Source;
