import { formatAge, formatDuration, type Instant } from '@preflight/core/time';
import {
  decodeSnapshot,
  judge,
  outlookOf,
  type AirportSnapshot,
  type PersonalMinimums,
} from '@preflight/core/verdict';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';
import { useEvidence } from './useEvidence';

export interface BriefingInputs {
  snapshot: AirportSnapshot;
  minimums: PersonalMinimums;
  /** The clock, or the time at which a saved briefing was made. */
  now: Instant;
  offline?: boolean;
}

export type BriefingView = ReturnType<typeof useBriefingView>['view'];

/** The one result that every part of a briefing presents, and the sheet that they all open. */
export function useBriefingView(
  { snapshot, minimums, now, offline }: BriefingInputs,
  saved: boolean
) {
  const { t } = useTranslation('briefing');
  const units = useAppSelector(selectUnits);
  const { airport } = snapshot;
  const wording = useMemo(
    () => ({ units, now, timeZone: airport.timeZone }),
    [units, now, airport.timeZone]
  );
  const { open: openEvidence, sheet } = useEvidence(wording, airport);
  const view = useMemo(() => {
    const briefing = decodeSnapshot(snapshot);
    const options = { minimums, wording, offline };
    const verdict = judge(briefing, options);
    return {
      briefing,
      minimums,
      wording,
      verdict,
      outlook: outlookOf(briefing, options),
      openEvidence,
      /** "Ago" would pass a saved briefing's reports off as current. */
      ageOf: (at: Instant) =>
        saved
          ? t('beforeSaving', { duration: formatDuration(Math.max(0, wording.now - at)) })
          : formatAge(at, wording.now),
    };
  }, [snapshot, minimums, wording, offline, openEvidence, saved, t]);
  return { view, sheet };
}
