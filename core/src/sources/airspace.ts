import { isUnderFaa } from '../airports';
import { airspaceReplySchema } from '../api';
import type { Source } from './source';

export const airspace = {
  name: 'airspace',
  unchecked: 'special-use airspace',
  reply: airspaceReplySchema,
  route: {
    title: 'Special-use airspace',
    whenFailed:
      'Special-use airspace unavailable, so prohibited and restricted areas could not be checked.',
    covers: (airports) => airports.some(isUnderFaa),
    call: ({ path }) => ({ path: '/airspace', query: { route: path } }),
  },
} as const satisfies Source;
