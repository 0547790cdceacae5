import type { BriefingResult } from '@preflight/core/briefing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@components/common/Toast';
import { saveBriefing } from '@store/history/actions';
import { useAppDispatch } from '@store/hooks';

/** The same briefing is saved once. New data, new minimums, another time or an AI brief make it another. */
export function useSaveToHistory(result: BriefingResult, aiText: string | undefined) {
  const { t } = useTranslation('actions');
  const toast = useToast();
  const dispatch = useAppDispatch();
  const { minimums, minimumsName, offline, at } = result.request;
  const parts = [result.snapshot, minimums, minimumsName, offline, at, aiText];
  const [last, setLast] = useState<{ parts: unknown[]; stored: boolean }>();
  const same = last?.parts.every((part, index) => part === parts[index]) ? last : undefined;

  async function save() {
    if (same) return;
    setLast({ parts, stored: false });
    const stored = await dispatch(saveBriefing(result, aiText));
    setLast(stored ? { parts, stored } : undefined);
    toast(t(stored ? 'save.done' : 'save.failed'));
  }

  return { saving: same?.stored === false, saved: same?.stored === true, save };
}
