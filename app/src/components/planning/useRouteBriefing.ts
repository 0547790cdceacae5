import { briefRoute, type RouteSnapshot } from '@preflight/core/planning';
import type { Instant } from '@preflight/core/time';
import type { PersonalMinimums } from '@preflight/core/verdict';
import { useMemo } from 'react';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';

export interface RouteInputs {
  snapshot: RouteSnapshot;
  minimums: PersonalMinimums;
  /** The clock, or the time at which a saved briefing was made. */
  now: Instant;
  offline?: boolean;
}

export type RouteView = ReturnType<typeof useRouteBriefing>;

/** The one result that every part of a route briefing presents. */
export function useRouteBriefing({ snapshot, minimums, now, offline }: RouteInputs) {
  const units = useAppSelector(selectUnits);
  return useMemo(() => {
    const wording = { units, now };
    return { snapshot, wording, briefing: briefRoute(snapshot, { minimums, wording, offline }) };
  }, [snapshot, minimums, units, now, offline]);
}
