import { useEffect } from 'react';

export function useKeepAwake(): void {
  useEffect(() => {
    let lock: Promise<WakeLockSentinel | undefined> | undefined;
    const release = () => void lock?.then((held) => held?.release());
    // The browser drops the lock whenever the page is hidden, and may refuse it to save power.
    const take = () => {
      release();
      lock = document.hidden
        ? undefined
        : navigator.wakeLock?.request('screen').catch(() => undefined);
    };
    take();
    document.addEventListener('visibilitychange', take);
    return () => {
      document.removeEventListener('visibilitychange', take);
      release();
    };
  }, []);
}
