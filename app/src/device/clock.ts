import { MINUTE, type Instant } from '@preflight/core/time';
import { useEffect, useState } from 'react';
import { config } from '@config';
import { useOnForeground } from './foreground';

/** Renewed every few seconds and the moment the app comes back to the front. */
function useClock(read: () => Instant): Instant {
  const [now, setNow] = useState(read);
  useOnForeground(() => setNow(read()));
  useEffect(() => {
    const timer = setInterval(() => setNow(read()), config.clockTickMs);
    return () => clearInterval(timer);
  }, [read]);
  return now;
}

const readNow = () => Date.now();
const readMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

export const useNow = (): Instant => useClock(readNow);

/** Reports and notices are timed to the minute, so a briefing is judged and drawn once in each. */
export const useMinute = (): Instant => useClock(readMinute);
