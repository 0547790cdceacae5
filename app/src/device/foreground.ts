import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `work` each time the app comes back to the front. */
export function useOnForeground(work: () => void): void {
  const run = useEffectEvent(work);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') run();
    });
    return () => subscription.remove();
  }, []);
}
