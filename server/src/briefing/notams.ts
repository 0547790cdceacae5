import { isUnderFaa, type Airport } from '@preflight/core/airports';
import type { NotamReply } from '@preflight/core/api';
import { grouped } from '@preflight/core/lists';
import { digest, notamToRecord, type Notam } from '@preflight/core/notams';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../context';
import type { Sources } from '../sources';
import { isOver, notamsAt } from '../sources/notams/notices';
import { centreNoticesOver } from './centres';
import { findAirport } from './places';
import { statusOf } from './status';

const DECODED_NOTICES_KEPT = 5000;

/** Another country's local identifier may be a U.S. airport's too. */
function codesOf(airport: Airport): (string | undefined)[] {
  const { id, icao, faa } = airport;
  if (isUnderFaa(airport)) return [id, icao, faa, faa && !icao ? `K${faa}` : undefined];
  return [icao, airport.country === 'CA' && /^C\w{3}$/.test(id) ? id : undefined];
}

export function notamReplies({ mirrors: { notam } }: Sources, clock: Clock) {
  const keysByCode = notam.entries.derive(() =>
    grouped(notam.entries.keys().flatMap((key) => key.split(' ').map((code) => [code, key])))
  );

  // A busy airport is asked for often, and decoding is most of the work of its digest.
  const decoded = notam.entries.derive(
    () =>
      new LRUCache<string, Notam[]>({
        maxSize: DECODED_NOTICES_KEPT,
        sizeCalculation: (notams) => notams.length + 1,
        memoMethod: (key) => notamsAt(notam.entries, key, clock()),
      })
  );

  const overField = centreNoticesOver(notam.entries, clock);

  const unreadAt = (key: string) =>
    notam.entries.json(key).includes('"unread":true')
      ? notam.entries.get(key).filter(({ unread }) => unread)
      : [];

  return (id: string): NotamReply => {
    const airport = findAirport(id);
    const keys = new Set(codesOf(airport).flatMap((code) => keysByCode().get(code ?? '') ?? []));
    const own = [...keys].flatMap((key) => decoded().memo(key));
    const centresRead = isUnderFaa(airport);
    const notams = digest(centresRead ? [...own, ...overField(airport)] : own, clock());
    const hasUnread = [...keys].some((key) => unreadAt(key).some((one) => !isOver(one, clock())));
    const gap = hasUnread
      ? `A NOTAM for ${airport.id} could not be read. Look it up with the FAA.`
      : notams.length === 0 && !isUnderFaa(airport)
        ? `Preflight has no NOTAMs for ${airport.id}, but it does not receive all those from outside the U.S. Check with the country's own service.`
        : undefined;
    return {
      data: notams.map(notamToRecord),
      status: statusOf('notam', notam.status(), gap),
      centresRead,
    };
  };
}
