import { brief, type Snapshot } from '@preflight/core/briefing';
import type { Instant } from '@preflight/core/time';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectBriefingRequest } from '@store/briefing';
import { useAppSelector } from '@store/hooks';

/** A live briefing, by the pilot's present settings. A screen hands this one result to all its parts. */
export function useBriefingResult<Given extends Snapshot>(
  snapshot: Given | undefined,
  now: Instant
) {
  const request = useAppSelector((state) => selectBriefingRequest(state, now), shallowEqual);
  return useMemo(() => snapshot && brief(snapshot, request), [snapshot, request]);
}
