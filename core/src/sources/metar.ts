import { metarReplySchema } from '../api';
import type { Source } from './source';

export const metar = {
  name: 'metar',
  unchecked: 'current weather',
  reply: metarReplySchema,
  airport: {
    title: 'METAR',
    whenFailed: 'The METAR source is unavailable, so the current weather is not confirmed.',
    whenOverflown: true,
    call: ({ airport, overflown }) => ({
      path: '/metar',
      query: { ids: airport.id, ...(!overflown && { hours: '24' }) },
    }),
  },
} as const satisfies Source;
