import { useEffect, useState } from 'react';

/**
 * False until the first frame is drawn, so that a long page shows its top first. A transition
 * would take twice as long, since each change of the store starts it again.
 */
export function useAfterFirstFrame(): boolean {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDrawn(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return drawn;
}
