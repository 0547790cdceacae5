import {
  decodeNotam,
  headline,
  notamStatus,
  notamToRecord,
  obstacleOf,
  plainText,
  statusText,
} from '@preflight/core/notams';
import type { Instant } from '@preflight/core/time';
import { BASE_UNITS, type Wording } from '@preflight/core/units';

export function toJson(raw: string, now: Instant): object {
  const notam = decodeNotam(raw, now);
  if (notam.refused) throw new Error(notam.refused);
  const record = notamToRecord(notam);
  const wording = { units: BASE_UNITS };
  return {
    ...record,
    effectiveFrom: notam.undated ? undefined : record.effectiveFrom,
    headline: headline(notam, wording, now),
    plainText: plainText(notam),
    state: notamStatus(notam, now).state,
    status: statusText(notam, wording, now),
    supersedes: notam.supersedes,
    closures: notam.closures,
    runwayConditions: notam.runwayConditions,
    outage: notam.outage,
    obstacle: obstacleOf(notam),
    unread: notam.unread.map(({ from, to }) => notam.body.slice(from, to)),
  };
}

export function toText(raw: string, wording: Wording, now: Instant): string {
  const notam = decodeNotam(raw, now);
  const title = ['NOTAM', notam.location, notam.id, `(${notam.type.toLowerCase()})`];
  return [
    title.filter(Boolean).join(' '),
    headline(notam, wording, now),
    statusText(notam, wording, now),
    plainText(notam),
  ].join('\n');
}
