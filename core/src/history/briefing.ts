import { z } from 'zod';
import type { AnyBriefing, BriefingSummary, SavedBriefing } from '../api';
import { briefRoute, routeSnapshotSchema, type RouteBriefing } from '../planning';
import { fromIso, MINUTE, toIso, type Instant } from '../time';
import type { Units, Wording } from '../units';
import { airportSnapshotSchema, decodeSnapshot, judge, minimumsSchema } from '../verdict';

const judgedBy = z.object({ minimums: minimumsSchema, offline: z.boolean().optional() });

const anyBriefingSchema = z.discriminatedUnion('kind', [
  judgedBy.extend({ kind: z.literal('AIRPORT'), snapshot: airportSnapshotSchema }),
  judgedBy.extend({ kind: z.literal('ROUTE'), snapshot: routeSnapshotSchema }),
]);

/** Undefined when it is damaged, or in the format of a later release. */
export const readSaved = (saved: SavedBriefing): AnyBriefing | undefined =>
  anyBriefingSchema.safeParse(saved).data;

/** At the time `wording.now`. */
export function verdictOf(briefing: AnyBriefing, wording: Wording): RouteBriefing['verdict'] {
  const options = { minimums: briefing.minimums, offline: briefing.offline, wording };
  return briefing.kind === 'AIRPORT'
    ? judge(decodeSnapshot(briefing.snapshot), options)
    : briefRoute(briefing.snapshot, options).verdict;
}

/** In the order flown. */
const airportsOf = ({ kind, snapshot }: AnyBriefing): string[] =>
  kind === 'AIRPORT'
    ? [snapshot.airport.id]
    : snapshot.points.filter((point) => point.kind === 'airport').map(({ id }) => id);

/** Screens work a verdict out once a minute, so this is the time of the one that was showing. */
export const judgedAt = (createdAt: string): Instant =>
  Math.floor(fromIso(createdAt) / MINUTE) * MINUTE;

/** What the history lists of a briefing saved now. */
export function summarize(
  briefing: AnyBriefing,
  units: Units,
  now: Instant
): Omit<BriefingSummary, 'id' | 'demo'> {
  const createdAt = toIso(now);
  const { goNoGo, incomplete } = verdictOf(briefing, { units, now: judgedAt(createdAt) });
  return { createdAt, kind: briefing.kind, airports: airportsOf(briefing), goNoGo, incomplete };
}
