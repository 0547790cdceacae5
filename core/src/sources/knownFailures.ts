import { z } from 'zod';
import { sourceNameSchema } from '../api';
import { fromIso } from '../time';
import type { AirportSnapshot } from './airportSnapshot';
import type { Replies } from './list';
import { sourceStates } from './states';

/** The sources that failed everywhere when they were last asked, with each one's cause. */
export const knownFailuresSchema = z.object({
  takenAt: z.iso.datetime({ offset: true }),
  causes: z.partialRecord(sourceNameSchema, z.string().nullable()),
});

export type KnownFailures = z.infer<typeof knownFailuresSchema>;

export function failuresIn(snapshot: AirportSnapshot): KnownFailures | undefined {
  const failed = sourceStates(snapshot).flatMap(({ name }) => {
    const status = (snapshot as Replies)[name]?.status;
    return !status || status.ok || status.hereOnly
      ? []
      : [[name, status.errorMessage ?? null] as const];
  });
  return failed.length > 0
    ? { takenAt: snapshot.takenAt, causes: Object.fromEntries(failed) }
    : undefined;
}

type Snapshot = Replies & { takenAt: string; airports?: AirportSnapshot[] };

// The same object comes back each time, so that it is decoded once.
const marked = new WeakMap<Snapshot, { failures: KnownFailures; snapshot: Snapshot }>();

/** A snapshot from before a failure keeps its data and its age, and has that failure too. */
export function withKnownFailures<Given extends Snapshot>(
  snapshot: Given,
  failures?: KnownFailures
): Given {
  if (!failures || fromIso(snapshot.takenAt) >= fromIso(failures.takenAt)) return snapshot;
  if (marked.get(snapshot)?.failures !== failures) {
    const replies = Object.entries(failures.causes).flatMap(([name, errorMessage]) => {
      const reply = snapshot[name as keyof Replies];
      if (!reply?.status.ok) return [];
      const fetchedAt = reply.status.fetchedAt ?? snapshot.takenAt;
      return [
        [name, { ...reply, status: { ...reply.status, ok: false, errorMessage, fetchedAt } }],
      ];
    });
    const airports = snapshot.airports?.map((one) => withKnownFailures(one, failures));
    marked.set(snapshot, {
      failures,
      snapshot: { ...snapshot, ...Object.fromEntries(replies), ...(airports && { airports }) },
    });
  }
  return marked.get(snapshot)!.snapshot as Given;
}
