import { narrationRequestOf, summaryOf, withOwnWords } from '@preflight/core/narration';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackendError } from '@network/backend';
import { requestNarration } from '@network/narration';
import { refreshEntitlement } from '@store/billing/actions';
import { useAppDispatch } from '@store/hooks';
import type { GetDocument } from './useDocument';

export interface Narrative {
  text: string;
  byModel: boolean;
}

/** The AI brief, or the summary in its place. It is given out only while its briefing stays the same. */
export function useNarrative(getDocument: GetDocument, onFailure: (message: string) => void) {
  const { t } = useTranslation('actions');
  const dispatch = useAppDispatch();
  const [written, setWritten] = useState<{ text: string | null; basis: string }>();
  const [writing, setWriting] = useState(false);
  const asked = useRef<string>(undefined);

  function current(): Narrative | undefined {
    if (!written) return undefined;
    const { document, basis } = getDocument();
    if (written.text === null) return { text: summaryOf(document), byModel: false };
    return written.basis === basis
      ? { text: withOwnWords(document, written.text), byModel: true }
      : undefined;
  }

  async function write() {
    const { document, basis } = getDocument();
    if (written?.basis === basis || asked.current === basis) return;
    asked.current = basis;
    setWriting(true);
    const outcome = await requestNarration(narrationRequestOf(document)).then(
      (text) => ({ text }),
      (error: BackendError) => ({ error })
    );
    // A newer briefing has been asked about since.
    if (asked.current !== basis) return;
    asked.current = undefined;
    setWriting(false);
    if ('text' in outcome) return setWritten({ text: outcome.text, basis });
    if (outcome.error.refusal?.code === 'pro_required') void dispatch(refreshEntitlement());
    onFailure(t('narrative.failed', { cause: outcome.error.message }));
  }

  return { current, writing, write };
}
