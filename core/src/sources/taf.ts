import { tafReplySchema } from '../api';
import type { Source } from './source';

export const taf = {
  name: 'taf',
  unchecked: 'forecasts',
  reply: tafReplySchema,
  airport: {
    title: 'TAF',
    whenFailed: 'The TAF source is unavailable, so the forecast is not confirmed.',
    whenOverflown: true,
    call: ({ airport }) => ({ path: '/taf', query: { ids: airport.id } }),
  },
} as const satisfies Source;
