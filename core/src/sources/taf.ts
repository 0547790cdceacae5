import { tafReplySchema } from '../api';
import { aloneOrInGroup } from './groups';
import type { Source } from './source';

export const taf = {
  name: 'taf',
  unchecked: 'forecasts',
  reply: tafReplySchema,
  airport: {
    title: 'TAF',
    whenFailed: 'The TAF source is unavailable, so the forecast is not confirmed.',
    ...aloneOrInGroup('taf', (ids) => ({ path: '/taf', query: { ids } })),
  },
} as const satisfies Source;
