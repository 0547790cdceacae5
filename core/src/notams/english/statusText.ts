import type { Point } from '../../geo';
import { formatZuluAndLocal, type Instant } from '../../time';
import type { Wording } from '../../units';
import { SCHEDULE_HORIZON } from '../schedule/spans';
import { activeSpans, notamStatus } from '../status';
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
  const end = (at: Instant) =>
    Number.isFinite(at)
      ? `until ${time(at)}${notam.estimatedEnd && at === notam.effectiveTo ? ', estimated' : ''}`
      : 'until further notice';
  const until = (at?: Instant) => {
    if (at === undefined && notam.datesUnread) return 'until a time that could not be read';
    if (at === undefined) return notam.undated ? 'with no times given' : 'until further notice';
    const { schedule, effectiveTo = Infinity } = notam;
    const rest = { from: at, to: Math.min(effectiveTo, at + SCHEDULE_HORIZON) };
    const recurs = schedule && activeSpans(notam, rest, place).length > 0;
    return recurs ? `${end(at)}, and on its schedule ${end(effectiveTo)}` : end(at);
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
