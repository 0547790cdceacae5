import { useEffect, useEffectEvent, useRef } from 'react';
import { useScreens } from '@navigators/routing';
import { useIsPro } from '@store/billing/hooks';
import type { ProFeature } from './proFeatures';

/** Runs `action` with Pro. Without, it opens Subscribe, and runs it if the pilot returns with Pro. */
export function useProAction(feature: ProFeature, action: () => void): () => void {
  const navigation = useScreens();
  const isPro = useIsPro();
  const wanted = useRef(false);

  const resume = useEffectEvent(() => {
    if (wanted.current && isPro) action();
    wanted.current = false;
  });
  useEffect(() => navigation.addListener('focus', () => resume()), [navigation]);

  return () => {
    if (isPro) return action();
    wanted.current = true;
    navigation.navigate('Subscribe', { feature });
  };
}
