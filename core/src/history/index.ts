import { z } from 'zod';
import type { BriefingSummary, SavedBriefing } from '../api';
import { brief, type BriefingResult, type Snapshot } from '../briefing';
import { readMarkOf } from '../notams';
import { routeSnapshotSchema } from '../planning';
import { airportSnapshotSchema } from '../sources';
import { fromIso, MINUTE, toIso, type Instant } from '../time';
import { markableIn, minimumsSchema, type BriefingRequest } from '../verdict';

/** The part of a request that is saved. `toSaved` writes it. */
const savedRequestSchema = z.object({
  minimums: minimumsSchema,
  minimumsName: z.string().optional(),
  defaults: z.boolean().optional(),
  nightCurrencyEnds: z.number().optional(),
  readNotices: z.array(z.string()).optional(),
  offline: z.boolean().optional(),
  at: z.iso.datetime().transform(fromIso).optional(),
});

/** It is shown in the units of the day. */
export interface ReopenedBriefing {
  snapshot: Snapshot;
  request: Omit<BriefingRequest, 'units'>;
}

/** Screens work a verdict out once a minute, so this is the time of the one that was showing. */
const startOfMinute = (at: Instant): Instant => Math.floor(at / MINUTE) * MINUTE;

/** Undefined when it is damaged, or in the format of a later release. */
export function readSaved(saved: SavedBriefing): ReopenedBriefing | undefined {
  const schema = saved.kind === 'ROUTE' ? routeSnapshotSchema : airportSnapshotSchema;
  const snapshot = schema.safeParse(saved.snapshot).data;
  const request = savedRequestSchema.safeParse(saved).data;
  const now = startOfMinute(fromIso(saved.createdAt));
  return snapshot && request && { snapshot, request: { ...request, now, saved: true } };
}

/** In the order flown. */
const airportsOf = ({ kind, snapshot }: BriefingResult): string[] =>
  kind === 'AIRPORT'
    ? [snapshot.airport.id]
    : snapshot.points.filter((point) => point.kind === 'airport').map(({ id }) => id);

/** A briefing saved now: what the history lists of it, and what it is worked out from again. */
export function toSaved(result: BriefingResult, now: Instant) {
  const { kind, snapshot, request } = result;
  const { minimums, minimumsName, defaults, nightCurrencyEnds, offline, at } = request;
  const { verdict } = brief(snapshot, { ...request, now: startOfMinute(now) });
  const { goNoGo, incomplete } = verdict;
  const marks = markableIn(verdict).map(readMarkOf);
  const summary: Omit<BriefingSummary, 'id' | 'demo'> = {
    createdAt: toIso(now),
    at: at === undefined ? undefined : toIso(at),
    kind,
    airports: airportsOf(result),
    goNoGo,
    incomplete,
  };
  const content = {
    snapshot,
    minimums: { ...minimums },
    minimumsName,
    defaults,
    nightCurrencyEnds,
    readNotices: request.readNotices?.filter((mark) => marks.includes(mark)),
    offline,
  };
  return { summary, content };
}
