import {
  digest,
  groupByType,
  standingOf,
  type Notam,
  type NotamType,
  type Standing,
} from '@preflight/core/notams';
import { useCallback, useMemo, useState } from 'react';
import type { BriefingView } from '../useBriefingView';

const OPEN_AT_FIRST: NotamType[] = ['CLOSURE', 'RESTRICTION'];

export const FILTERS = ['all', 'inForce', 'upcoming'] as const;
export type DigestFilter = (typeof FILTERS)[number];
export type DigestCounts = Record<DigestFilter, number>;

/** The digest is cut into rows, so that the briefing's list draws only those in view. */
export type DigestRow = { key: string; last?: boolean } & (
  | { kind: 'title'; counts: DigestCounts; filter: DigestFilter }
  | { kind: 'group'; type: NotamType; count: number; open: boolean }
  | { kind: 'notam'; notam: Notam; isNew: boolean }
);

type Listed = { notam: Notam; standing?: Standing }[];

const passing = (listed: Listed, filter: DigestFilter) =>
  listed.filter(({ standing }) => filter === 'all' || standing === filter);

const countsOf = (listed: Listed): DigestCounts => ({
  all: listed.length,
  inForce: passing(listed, 'inForce').length,
  upcoming: passing(listed, 'upcoming').length,
});

export function useDigestRows({ briefing, at }: BriefingView, newIds?: string[]) {
  const [openTypes, setOpenTypes] = useState(OPEN_AT_FIRST);
  const [chosen, setFilter] = useState<DigestFilter>('all');
  const toggle = useCallback(
    (type: NotamType) =>
      setOpenTypes((types) =>
        types.includes(type) ? types.filter((one) => one !== type) : [...types, type]
      ),
    []
  );
  const listed = useMemo(
    () =>
      digest(briefing.notams, at).map((notam) => ({
        notam,
        standing: standingOf(notam, at, briefing.airport),
      })),
    [briefing, at]
  );
  const closures = useMemo(
    () => countsOf(listed.filter(({ notam }) => notam.type === 'CLOSURE')),
    [listed]
  );
  const rows = useMemo(() => {
    const counts = countsOf(listed);
    // With nothing upcoming the filter is not shown, so it must hide nothing.
    const filter = counts.upcoming > 0 ? chosen : 'all';
    const all: DigestRow[] = [{ key: 'title', kind: 'title', counts, filter }];
    for (const { type, notams } of groupByType(passing(listed, filter).map(({ notam }) => notam))) {
      const open = openTypes.includes(type);
      all.push({ key: type, kind: 'group', type, count: notams.length, open });
      notams.forEach((notam, index) => {
        // A new notice shows though its group is folded.
        const isNew = !!newIds?.includes(notam.id);
        if (open || isNew) all.push({ key: `${type} ${index}`, kind: 'notam', notam, isNew });
      });
    }
    all[all.length - 1]!.last = true;
    return all;
  }, [listed, chosen, openTypes, newIds]);

  /** Opens the closures: those in force, if there are any. */
  const showClosures = useCallback(() => {
    setFilter(closures.inForce > 0 ? 'inForce' : 'upcoming');
    setOpenTypes((types) => [...new Set([...OPEN_AT_FIRST, ...types])]);
  }, [closures]);
  return { rows, closures, toggle, setFilter, showClosures };
}
