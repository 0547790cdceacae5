import type { AnyBriefing } from '@preflight/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@components/common/Toast';
import { saveBriefing } from '@store/history/actions';
import { useAppDispatch } from '@store/hooks';

/** The same briefing is saved once. New data, new minimums or an AI brief make it another. */
export function useSaveToHistory(briefing: AnyBriefing, aiText: string | undefined) {
  const { t } = useTranslation('actions');
  const toast = useToast();
  const dispatch = useAppDispatch();
  const parts = [briefing.snapshot, briefing.minimums, briefing.offline, aiText];
  const [last, setLast] = useState<{ parts: unknown[]; stored: boolean }>();
  const same = last?.parts.every((part, index) => part === parts[index]) ? last : undefined;

  async function save() {
    if (same) return;
    setLast({ parts, stored: false });
    const stored = await dispatch(saveBriefing(briefing, aiText));
    setLast(stored ? { parts, stored } : undefined);
    toast(t(stored ? 'save.done' : 'save.failed'));
  }

  return { saving: same?.stored === false, saved: same?.stored === true, save };
}
