import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useIsPro } from '@store/billing/hooks';
import type { ProFeature } from './proFeatures';
import { SubscribePage } from './SubscribePage';

/** Wraps a whole Pro screen. It shows Subscribe in its place until the pilot has Pro. */
export const ProGate = ({ feature, children }: { feature: ProFeature; children: ReactNode }) => {
  const isPro = useIsPro();
  // The kneeboard is read in flight, so a lapse waits until the pilot leaves it.
  const inFlight = useIsFocused() && feature === 'kneeboard';
  const [locked, setLocked] = useState(!isPro);
  if (!isPro && !locked && !inFlight) setLocked(true);
  if (!locked) return children;
  return <SubscribePage feature={feature} onUnlocked={() => setLocked(false)} />;
};
