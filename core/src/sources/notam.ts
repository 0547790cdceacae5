import { notamReplySchema } from '../api';
import type { Source } from './source';

export const notam = {
  name: 'notam',
  unchecked: 'NOTAMs',
  reply: notamReplySchema,
  airport: {
    title: 'NOTAM',
    whenFailed: 'The NOTAM source is unavailable, so closures could not be checked.',
    call: ({ airport }) => ({ path: '/notams', query: { loc: airport.id } }),
  },
} as const satisfies Source;
