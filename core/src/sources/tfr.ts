import { tfrReplySchema } from '../api';
import { aloneOrInGroup } from './groups';
import type { Source } from './source';

export const tfr = {
  name: 'tfr',
  unchecked: 'TFRs',
  reply: tfrReplySchema,
  airport: {
    title: 'TFR',
    whenFailed: 'The TFR source is unavailable, so flight restrictions could not be checked.',
    covers: ({ country }) => country === 'US',
    ...aloneOrInGroup('tfr', (route) => ({ path: '/tfrs', query: { route } })),
  },
  route: {
    title: 'TFRs on the route',
    whenFailed:
      'TFRs on the route unavailable, so flight restrictions along the route could not be checked.',
    call: ({ path }) => ({ path: '/tfrs', query: { route: path } }),
  },
} as const satisfies Source;
