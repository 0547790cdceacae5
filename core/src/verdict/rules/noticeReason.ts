import { activeSpans, notamStatus, readMarkOf, type Notam } from '../../notams';
import { MINUTE, type Instant, type TimeSpan } from '../../time';
import { timeText } from '../citing';
import type { RunwayPeriod } from '../runways';
import type { BriefingRequest, Reason, Situation, Verdict } from '../types';

export const inForce = (notams: Notam[], span: TimeSpan, { briefing }: Situation): Notam[] =>
  notams.filter((notam) => activeSpans(notam, span, briefing.airport).length > 0);

export const noticesOf = ({ evidence }: Reason): Notam[] =>
  evidence?.kind === 'notams' ? evidence.notams : [];

/** The notices that the pilot may mark as read, or has. */
export const markableIn = ({ reasons }: Verdict): Notam[] =>
  reasons.flatMap(({ evidence }) =>
    evidence?.kind === 'notams' && evidence.markable ? evidence.notams : []
  );

export const isMarkedRead = (notam: Notam, { readNotices = [] }: BriefingRequest): boolean =>
  readNotices.length > 0 && readNotices.includes(readMarkOf(notam));

/** A reason that was read from notices. Unless it has a key, it is keyed by the first of them. */
export function noticeReason(
  {
    markable,
    ...said
  }: Pick<Reason, 'level' | 'topic' | 'text'> & Partial<Reason> & { markable?: boolean },
  notams: Notam[],
  from?: Instant
): Reason {
  const ids = notams.map(({ id }) => id).filter(Boolean);
  const isSnowtam = notams.every(({ format }) => format === 'snowtam');
  return {
    key: `notam:${ids[0] ?? said.text}`,
    ...said,
    source: 'notam',
    origin: `${isSnowtam ? '' : 'NOTAM'} ${ids.join(', ')}`.trim(),
    from,
    evidence: { kind: 'notams', notams, markable },
  };
}

/** When the last of some notices that overlap or follow one another ends. */
function joinedEnd(notams: Notam[], from: Instant, { briefing }: Situation): Instant {
  let end = from;
  for (let step = 0; step <= notams.length && end < Infinity; step++) {
    // One that ends at 23:59 is followed by one that starts at 00:00.
    const at = step === 0 ? end : end + MINUTE;
    const ends = notams.map((notam) => {
      const status = notamStatus(notam, at, briefing.airport);
      if (status.state === 'possiblyInForce' && step === 0) return Infinity;
      return status.state === 'inForce' ? (status.until ?? Infinity) : end;
    });
    if (Math.max(...ends) <= end) return end;
    end = Math.max(...ends);
  }
  // Schedules that keep taking over from each other.
  return Infinity;
}

/** " from…", or " until…" when the first of the groups of notices runs out. */
export function timingOf(groups: Notam[][], period: RunwayPeriod, situation: Situation): string {
  const { window } = situation;
  if (period.from > window.from) return ` from ${timeText(period.from, situation)}`;
  const end = Math.min(...groups.map((notams) => joinedEnd(notams, period.from, situation)));
  return end === Infinity ? '' : ` until ${timeText(end, situation)}`;
}
