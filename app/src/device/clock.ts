import type { Instant } from '@preflight/core/time';
import { useEffect, useState } from 'react';
import { config } from '@config';
import { useOnForeground } from './foreground';

/** The time, renewed every few seconds and the moment the app comes back to the front. */
export function useNow(): Instant {
  const [now, setNow] = useState(Date.now);
  useOnForeground(() => setNow(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), config.clockTickMs);
    return () => clearInterval(timer);
  }, []);
  return now;
}
