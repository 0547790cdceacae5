import { isUnderFaa } from '../airports';
import { stadiumReplySchema } from '../api';
import { areaAtAirport, areaOnRoute } from './area';
import type { Source } from './source';

const words = {
  title: 'Stadium times',
  whenFailed: 'Stadium times are unavailable, so restrictions over games could not be checked.',
};

export const stadium = {
  name: 'stadium',
  unchecked: 'stadium restrictions',
  reply: stadiumReplySchema,
  airport: { ...words, covers: isUnderFaa, ...areaAtAirport('stadium') },
  route: { ...words, covers: (airports) => airports.some(isUnderFaa), ...areaOnRoute('stadium') },
} as const satisfies Source;
