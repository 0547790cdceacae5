import { notamReplySchema } from '../api';
import { aloneOrInGroup } from './groups';
import type { Source } from './source';

export const notam = {
  name: 'notam',
  unchecked: 'NOTAMs',
  reply: notamReplySchema,
  airport: {
    title: 'NOTAM',
    whenFailed: 'The NOTAM source is unavailable, so closures could not be checked.',
    ...aloneOrInGroup('notam', (loc) => ({ path: '/notams', query: { loc } })),
  },
} as const satisfies Source;
