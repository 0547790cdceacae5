import { z } from 'zod';
import { formatLocalAndZulu } from '../time';
import { midSentence } from '../units';
import { isHazardous, isLater, labelOf, sourceIn, VERDICT_NAMES } from '../verdict';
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
  /** The runways that were closed. */
  closed: z.array(z.string()).optional(),
  hazards: z.array(z.string()).optional(),
});

export type Seen = z.infer<typeof seenSchema>;

export interface Changes {
  /** "Since 07:10 local (14:10Z): now CAUTION, runway 08/26 closed, 1 new NOTAM". */
  text: string;
  /** Their ids. */
  newNotams: string[];
}

/** One look against the one before. What it is unsure of is neither new nor over, and so is kept. */
export function compare<Mark>(
  before: Mark[],
  found: Mark[],
  isUnsure: (mark: Mark) => boolean,
  keyOf: (mark: Mark) => unknown = (mark) => mark
) {
  const unsettled = before.filter(isUnsure);
  const known = new Set(before.map(keyOf));
  const left = new Set([...unsettled, ...found].map(keyOf));
  return {
    added: found.filter((mark) => !known.has(keyOf(mark))),
    kept: [...unsettled, ...found.filter((mark) => known.has(keyOf(mark)))],
    ended: before.filter((mark) => !left.has(keyOf(mark))),
  };
}

function listsIn({ briefing, verdict, request }: AirportResult, before?: Seen) {
  function list(name: 'notams' | 'tfrs' | 'closed' | 'hazards', found: string[], isSure = false) {
    const seen = before?.[name];
    const { added, kept, ended } = compare(seen ?? found, found, () => !isSure);
    return { added, ended, all: isSure || seen ? [...new Set([...kept, ...added])] : undefined };
  }
  const wasRead = (source: 'notam' | 'tfr') => sourceIn(briefing, source).status?.ok;
  // A chosen time's closures and hazards are not those that a later visit opens on.
  const isNow = !isLater(request);
  const closed = verdict.runways.runways.flatMap((one) =>
    isNow && one.closed ? one.runway.ident : []
  );
  const hazards = verdict.reasons.flatMap((one) =>
    isNow && one.hazard && isHazardous(one) ? labelOf(one) : []
  );
  const notams = briefing.notams.map(({ id }) => id);
  const tfrs = briefing.tfrs.map(({ tfr }) => tfr.id);
  return {
    notams: list('notams', notams, wasRead('notam')),
    tfrs: list('tfrs', tfrs, wasRead('tfr')),
    closed: list('closed', [...new Set(closed)], isNow && wasRead('notam')),
    hazards: list('hazards', [...new Set(hazards)], isNow && verdict.warnings.length === 0),
  };
}

/** What this briefing does not show, such as a failed source's notices, stays as it was `before`. */
export function seenIn(result: AirportResult, before?: Seen): Seen {
  const { briefing, verdict, request } = result;
  const { category, stale } = verdict.category;
  const { notams, tfrs, closed, hazards } = listsIn(result, before);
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
    notams: notams.all,
    tfrs: tfrs.all,
    closed: closed.all,
    hazards: hazards.all,
  };
}

const counted = (count: number, noun: string, state: string) =>
  count > 0 && `${count} ${state} ${noun}${count > 1 ? 's' : ''}`;

const runways = (idents: string[], state: string) =>
  idents.length > 0 && `runway${idents.length > 1 ? 's' : ''} ${idents.join(' and ')} ${state}`;

/** Absent when nothing that matters has changed. A routine new METAR in the same category is no change. */
export function changesSince(before: Seen, result: AirportResult): Changes | undefined {
  const now = seenIn(result, before);
  const { notams, tfrs, closed, hazards } = listsIn(result, before);
  const newNotams = notams.added;
  // These depend on the minimums, so another set makes them no news.
  const judged = [
    now.goNoGo && now.goNoGo !== before.goNoGo && `now ${VERDICT_NAMES[now.goNoGo]}`,
    ...hazards.added.map(midSentence),
  ];
  const parts = [
    ...(now.minimums === before.minimums ? judged : []),
    runways(closed.added, 'closed'),
    runways(closed.ended, 'reopened'),
    before.category && now.category !== before.category && `${before.category} to ${now.category}`,
    before.tafIssuedAt &&
      now.tafIssuedAt !== before.tafIssuedAt &&
      (result.briefing.taf?.amended ? 'TAF amended' : 'new TAF'),
    counted(newNotams.length, 'NOTAM', 'new'),
    counted(tfrs.added.length, 'TFR', 'new'),
    counted(tfrs.ended.length, 'TFR', 'lifted'),
  ].filter(Boolean);
  const since = formatLocalAndZulu(before.at, result.wording.timeZone, result.request.now);
  return parts.length > 0 ? { text: `Since ${since}: ${parts.join(', ')}`, newNotams } : undefined;
}
