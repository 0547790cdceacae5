import { decodeNotam, type Notam } from '@preflight/core/notams';
import type { Instant } from '@preflight/core/time';
import type { Notice } from '../sources/notams/notices';

export function decodeNotice(key: string, notice: Notice, now: Instant): Notam {
  const { text, number, cancels, start, end, estimated, schedule } = notice;
  const known = { start, end, estimated, schedule };
  const one = decodeNotam(text, now, { ...known, id: number, location: key.split(' ')[0] });
  return cancels ? { ...one, cancellation: true } : one;
}
