import { changesSince, seenIn, type AirportResult } from '@preflight/core/briefing';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { useOnForeground } from '@device/foreground';
import { briefingSeen, selectSeen } from '@store/briefing';
import type { RootState } from '@store/index';

/** An old cached briefing is about to be replaced, and its age is no news. */
export const ifCurrent = (result?: AirportResult) =>
  result?.verdict.warnings.some(({ about }) => about === 'age') ? undefined : result;

/** What changed since the last look at this airport. A look lasts until another airport, or another app. */
export function useChanges(id: string, result: AirportResult | undefined) {
  const store = useStore<RootState>();
  const focused = useIsFocused();
  const [returns, setReturns] = useState(0);
  useOnForeground(() => setReturns((count) => count + 1));
  const visit = `${id} ${returns}`;
  const [look, setLook] = useState(() => ({ visit, before: selectSeen(store.getState(), id) }));
  if (look.visit !== visit) setLook({ visit, before: selectSeen(store.getState(), id) });

  const current = ifCurrent(result);
  useEffect(() => {
    if (!current || !focused || AppState.currentState === 'background') return;
    const earlier = selectSeen(store.getState(), id);
    const seen = seenIn(current, earlier);
    if (JSON.stringify(seen) !== JSON.stringify(earlier))
      store.dispatch(briefingSeen({ id, seen }));
    // On a first look, later changes count from here.
    if (!earlier) setLook((first) => ({ ...first, before: seen }));
  }, [current, focused, returns, id, store]);

  const before = look.visit === visit ? look.before : undefined;
  return useMemo(() => before && current && changesSince(before, current), [before, current]);
}
