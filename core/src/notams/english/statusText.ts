import type { Point } from '../../geo';
import { formatZuluAndLocal, type Instant } from '../../time';
import type { Wording } from '../../units';
import { notamStatus } from '../status';
import type { Notam } from '../types';

/** "In force now, until 14:00Z (07:00 local)", "From …", or why it is possibly in force. */
export function statusText(
  notam: Notam,
  wording: Wording,
  now: Instant,
  place?: Point,
  judgedAt = now
): string {
  const status = notamStatus(notam, judgedAt, place);
  const time = (at: Instant) => formatZuluAndLocal(at, wording.timeZone, now);
  const until = (at?: Instant) => {
    if (at === undefined) return notam.undated ? 'with no times given' : 'until further notice';
    return `until ${time(at)}${notam.estimatedEnd && at === notam.effectiveTo ? ', estimated' : ''}`;
  };
  switch (status.state) {
    case 'inForce':
      return `In force ${judgedAt > now ? 'then' : 'now'}, ${until(status.until)}`;
    case 'upcoming':
      return notam.schedule?.problem
        ? `Possibly in force from ${time(status.from)}. ${notam.schedule.problem}`
        : `From ${time(status.from)} ${until(status.until)}`;
    case 'possiblyInForce':
      return `Possibly in force. ${status.reason}`;
    case 'expired':
      return 'No longer in force';
    case 'cancellation':
      return 'Cancellation';
  }
}
