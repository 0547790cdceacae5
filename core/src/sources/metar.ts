import { metarReplySchema } from '../api';
import { aloneOrInGroup } from './groups';
import type { Source } from './source';

export const metar = {
  name: 'metar',
  unchecked: 'current weather',
  reply: metarReplySchema,
  airport: {
    title: 'METAR',
    whenFailed: 'The METAR source is unavailable, so the current weather is not confirmed.',
    ...aloneOrInGroup('metar', (ids) => ({ path: '/metar', query: { ids, hours: '24' } })),
  },
} as const satisfies Source;
