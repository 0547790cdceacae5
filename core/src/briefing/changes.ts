import { z } from 'zod';
import { formatZulu } from '../time';
import { isLater, sourceIn, VERDICT_NAMES } from '../verdict';
import type { AirportResult } from './brief';

/** What a pilot saw of an airport. A part is absent if its source has never been read. */
export const seenSchema = z.object({
  at: z.number(),
  goNoGo: z.enum(['GO', 'CAUTION', 'NO_GO']).optional(),
  /** Those that the verdict was judged by. */
  minimums: z.string().optional(),
  category: z.string().optional(),
  tafIssuedAt: z.number().optional(),
  notams: z.array(z.string()).optional(),
  tfrs: z.array(z.string()).optional(),
});

export type Seen = z.infer<typeof seenSchema>;

export interface Changes {
  /** "Since 14:10Z: now CAUTION, TAF amended, 1 new NOTAM". */
  text: string;
  /** Their ids. */
  newNotams: string[];
}

/** What this briefing does not show, such as a failed source's notices, stays as it was `before`. */
export function seenIn({ briefing, verdict, request }: AirportResult, before?: Seen): Seen {
  const wasRead = (source: 'notam' | 'tfr') => sourceIn(briefing, source).status?.ok;
  const { category, stale } = verdict.category;
  return {
    ...before,
    at: briefing.takenAt,
    // A chosen time's verdict is not the one that a later visit opens on, and a gap in the data is no change.
    ...(!isLater(request) &&
      verdict.goNoGo !== 'INCOMPLETE' && {
        goNoGo: verdict.goNoGo,
        minimums: JSON.stringify(request.minimums),
        category: stale || category === 'UNKNOWN' ? before?.category : category,
      }),
    tafIssuedAt: briefing.taf?.issuedAt ?? before?.tafIssuedAt,
    ...(wasRead('notam') && { notams: briefing.notams.map(({ id }) => id) }),
    ...(wasRead('tfr') && { tfrs: briefing.tfrs.map(({ tfr }) => tfr.id) }),
  };
}

function added(before: string[] | undefined, now: string[] = []): string[] {
  const known = new Set(before ?? now);
  return now.filter((id) => !known.has(id));
}

const counted = (count: number, noun: string, state: string) =>
  count > 0 && `${count} ${state} ${noun}${count > 1 ? 's' : ''}`;

/** Absent when nothing that matters has changed. A routine new METAR in the same category is no change. */
export function changesSince(before: Seen, result: AirportResult): Changes | undefined {
  const now = seenIn(result, before);
  const newNotams = added(before.notams, now.notams);
  const parts = [
    now.goNoGo &&
      now.minimums === before.minimums &&
      now.goNoGo !== before.goNoGo &&
      `now ${VERDICT_NAMES[now.goNoGo]}`,
    before.category && now.category !== before.category && `${before.category} to ${now.category}`,
    before.tafIssuedAt &&
      now.tafIssuedAt !== before.tafIssuedAt &&
      (result.briefing.taf?.amended ? 'TAF amended' : 'new TAF'),
    counted(newNotams.length, 'NOTAM', 'new'),
    counted(added(before.tfrs, now.tfrs).length, 'TFR', 'new'),
  ].filter(Boolean);
  const since = formatZulu(before.at, result.request.now);
  return parts.length > 0 ? { text: `Since ${since}: ${parts.join(', ')}`, newNotams } : undefined;
}
