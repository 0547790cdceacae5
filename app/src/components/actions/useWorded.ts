import type { AnyBriefing } from '@preflight/core/api';
import { documentOf, type BriefingDocument } from '@preflight/core/export';
import { basisOf } from '@preflight/core/narration';
import type { Instant } from '@preflight/core/time';
import type { Wording } from '@preflight/core/units';
import { useMemo } from 'react';
import { selectDemo } from '@store/connection';
import { useAppSelector } from '@store/hooks';
import { selectMinimumsAreDefault, selectUnits } from '@store/settings';

export interface Worded {
  document: BriefingDocument;
  wording: Wording;
  /** Changes when what the briefing says does. */
  basis: string;
}

/** Gives the briefing on screen in words. They are worked out only when asked for, and then once. */
export function useWorded(
  { kind, snapshot, minimums, offline }: AnyBriefing,
  now: Instant
): () => Worded {
  const units = useAppSelector(selectUnits);
  const defaults = useAppSelector(selectMinimumsAreDefault);
  const demo = useAppSelector(selectDemo);
  return useMemo(() => {
    let worded: Worded | undefined;
    const word = () => {
      const wording = { units, now };
      const briefing = { kind, snapshot, minimums, offline } as AnyBriefing;
      const document = documentOf(briefing, { wording, defaults, demo });
      return { document, wording, basis: basisOf(document) };
    };
    return () => (worded ??= word());
  }, [kind, snapshot, minimums, offline, units, now, defaults, demo]);
}
