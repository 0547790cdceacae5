import { brief, type Snapshot } from '@preflight/core/briefing';
import type { Instant } from '@preflight/core/time';
import type { BriefingRequest } from '@preflight/core/verdict';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectBriefingRequest } from '@store/briefing';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { readStoredLogbook } from '@store/logbook/actions';

/** A live briefing, by the pilot's present settings. A screen hands this one result to all its parts. */
export function useBriefingResult<Given extends Snapshot>(
  snapshot: Given | undefined,
  now: Instant,
  { at, flightTimes }: Pick<BriefingRequest, 'at' | 'flightTimes'> = {}
) {
  const request = useAppSelector((state) => selectBriefingRequest(state, now), shallowEqual);
  const result = useMemo(
    () => snapshot && brief(snapshot, { ...request, at, flightTimes }),
    [snapshot, request, at, flightTimes]
  );

  // The logbook is read only when it is needed, and night currency needs it.
  const dispatch = useAppDispatch();
  const atNight = result?.verdict.reasons.some(({ topic }) => topic === 'night');
  useEffect(() => {
    if (atNight) dispatch(readStoredLogbook());
  }, [atNight, dispatch]);
  return result;
}
