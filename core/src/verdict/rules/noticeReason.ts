import type { Notam } from '../../notams';
import type { Instant } from '../../time';
import type { Reason } from '../types';

/** A reason that was read from notices. It is keyed by the first of them. */
export function noticeReason(
  said: Pick<Reason, 'level' | 'topic' | 'text'>,
  notams: Notam[],
  from?: Instant
): Reason {
  const ids = notams.map(({ id }) => id).filter(Boolean);
  const isSnowtam = notams.every(({ format }) => format === 'snowtam');
  return {
    ...said,
    key: `notam:${ids[0] ?? said.text}`,
    source: 'notam',
    origin: `${isSnowtam ? '' : 'NOTAM'} ${ids.join(', ')}`.trim(),
    from,
    evidence: { kind: 'notams', notams },
  };
}
