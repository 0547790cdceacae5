import { isUnderFaa } from '../airports';
import { guidanceReplySchema } from '../api';
import { areaAtAirport } from './area';
import type { Source } from './source';

export const guidance = {
  name: 'guidance',
  unchecked: 'model guidance',
  lasting: true,
  reply: guidanceReplySchema,
  airport: {
    title: 'Model guidance',
    whenFailed: 'Model guidance is unavailable, so its forecast could not be checked.',
    covers: isUnderFaa,
    ...areaAtAirport('guidance'),
  },
} as const satisfies Source;
