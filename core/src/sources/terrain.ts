import { terrainReplySchema } from '../api';
import type { Source } from './source';

export const terrain = {
  name: 'terrain',
  unchecked: 'terrain',
  reply: terrainReplySchema,
  route: {
    title: 'Terrain',
    whenFailed: 'Terrain unavailable, so terrain clearance could not be checked.',
    call: ({ path }) => ({ path: '/terrain', query: { route: path } }),
  },
} as const satisfies Source;
