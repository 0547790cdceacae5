import type { AirportResult } from '@preflight/core/briefing';
import { formatAge, formatDuration, type Instant } from '@preflight/core/time';
import { plannedTime } from '@preflight/core/verdict';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvidence } from './useEvidence';

export type BriefingView = ReturnType<typeof useBriefingView>['view'];

/** An airport's result with what its panels share, and the sheet that they all open. */
export function useBriefingView(result: AirportResult, saved: boolean) {
  const { t } = useTranslation('briefing');
  const { now } = result.request;
  const at = result.verdict.window.from;
  const { open: openEvidence, sheet } = useEvidence(result.wording, now, result);
  const view = useMemo(() => {
    return {
      ...result,
      now,
      /** The time judged: now, or the one that the pilot chose. */
      at,
      planned: plannedTime(result.request, result.wording),
      openEvidence,
      /** "Ago" would pass a saved briefing's reports off as current. */
      ageOf: (time: Instant) =>
        saved
          ? t('beforeSaving', { duration: formatDuration(Math.max(0, now - time)) })
          : formatAge(time, now),
    };
  }, [result, now, at, openEvidence, saved, t]);
  return { view, sheet };
}
