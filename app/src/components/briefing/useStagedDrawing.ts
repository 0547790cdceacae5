import { startTransition, useEffect, useState } from 'react';

/** Counts from 0 to `last`, one drawing at a time, so that a long page shows its top first. */
export function useStagedDrawing(last: number): number {
  const [stage, setStage] = useState(0);
  useEffect(() => {
    if (stage < last) startTransition(() => setStage(stage + 1));
  }, [stage, last]);
  return stage;
}
