import { speechOf } from '@preflight/core/narration';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@components/common/Toast';
import { useScreens } from '@navigators/routing';
import { speak } from '@platform/speech';
import type { GetDocument } from './useDocument';

/** Reading ends when the pilot leaves the screen, or when the briefing no longer says what is being read. */
export function useReadAloud(getDocument: GetDocument, onFailure: (message: string) => void) {
  const { t } = useTranslation('actions');
  const toast = useToast();
  const navigation = useScreens();
  const [reading, setReading] = useState<{ passages: string[]; basis: string }>();
  const stop = () => setReading(undefined);

  const fail = useEffectEvent(() => onFailure(t('speech.failed')));
  useEffect(() => {
    if (!reading) return;
    const speaker = new AbortController();
    speak(reading.passages, speaker.signal)
      .catch(() => speaker.signal.aborted || fail())
      .then(() => speaker.signal.aborted || setReading(undefined));
    return () => speaker.abort();
  }, [reading]);

  useEffect(() => navigation.addListener('blur', () => setReading(undefined)), [navigation]);

  const outdated = reading !== undefined && reading.basis !== getDocument().basis;
  const interrupt = useEffectEvent(() => {
    stop();
    toast(t('speech.changed'));
  });
  useEffect(() => void (outdated && interrupt()), [outdated]);

  /** Reads a narrative, or without one the decoded briefing. */
  function start(narrative?: string) {
    const { document, basis } = getDocument();
    setReading({ passages: speechOf(document, narrative), basis });
  }

  return { reading: reading !== undefined, start, stop };
}
