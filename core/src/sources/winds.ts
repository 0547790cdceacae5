import { windsReplySchema } from '../api';
import type { Source } from './source';

export const winds = {
  name: 'winds',
  unchecked: 'winds aloft',
  reply: windsReplySchema,
  route: {
    title: 'Winds aloft',
    whenFailed: 'Winds aloft unavailable, so times and fuel could not be checked.',
    call: ({ path }) => ({ path: '/winds', query: { route: path } }),
  },
} as const satisfies Source;
