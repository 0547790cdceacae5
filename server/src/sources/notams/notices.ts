import { decodeNotam, type Notam } from '@preflight/core/notams';
import type { Instant } from '@preflight/core/time';
import type { Entries } from '../mirror';

/** A notice as the mirror keeps it: the published text, and the FAA's own fields. */
export interface Notice {
  /** The FAA's key. Printed numbers are not unique. */
  nmsId: string;
  /** Empty once it is withdrawn, or if it has never been read. */
  text: string;
  /** Only where the text has no heading to give it. */
  number?: string;
  start?: Instant;
  /** `null` when permanent. */
  end?: Instant | null;
  estimated?: true;
  schedule?: string;
  /** It only cancels another notice. */
  cancels?: true;
  /** By the FAA's clock. */
  changedAt?: Instant;
  /** Kept for a while, so that an older copy cannot bring it back. */
  withdrawn?: true;
  /** Its latest version could not be read. */
  unread?: true;
  /** The last bulk file lacked it, though it was neither withdrawn nor over. */
  missed?: true;
}

/** The notices of one location that have a text to show, or only those in this `wording`. */
export const notamsAt = (entries: Entries<Notice>, key: string, now: Instant, wording = /./s) =>
  entries
    .get(key)
    .filter(({ text }) => wording.test(text))
    .map(({ text, number, cancels, start, end, estimated, schedule }): Notam => {
      const known = { start, end, estimated, schedule, id: number, location: key.split(' ')[0] };
      const one = decodeNotam(text, now, known);
      return cancels ? { ...one, cancellation: true } : one;
    });

export const isOver = ({ end, estimated }: Notice, at: Instant): boolean =>
  !estimated && (end ?? Infinity) < at;

function laterOf({ missed: _, ...held }: Notice, sent: Notice): Notice {
  // A withdrawal is final, in whatever order the messages come.
  if (held.withdrawn || sent.withdrawn) return held.withdrawn ? held : sent;
  const lead = (sent.changedAt ?? NaN) - (held.changedAt ?? NaN);
  if (lead < 0 || (lead === 0 && sent.unread)) return held;
  return sent.unread ? { ...sent, ...held, changedAt: sent.changedAt, unread: true } : sent;
}

/** Each notice once, in its latest version. */
export function mergeNotices(held: Notice[], sent: Notice[]): Notice[] {
  const byId = new Map<string, Notice>();
  for (const notice of held) byId.set(notice.nmsId, notice);
  for (const notice of sent) {
    const known = byId.get(notice.nmsId);
    byId.set(notice.nmsId, known ? laterOf(known, notice) : notice);
  }
  return [...byId.values()];
}
