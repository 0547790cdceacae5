import type { BriefingResult } from '@preflight/core/briefing';
import { documentOf, type BriefingDocument } from '@preflight/core/export';
import { basisOf } from '@preflight/core/narration';
import { useMemo } from 'react';
import { selectDemo } from '@store/connection';
import { useAppSelector } from '@store/hooks';

export type GetDocument = () => {
  document: BriefingDocument;
  /** Changes when what the briefing says does. */
  basis: string;
};

/** The briefing on screen, in words. They are worked out only when asked for, and then once. */
export function useDocument(result: BriefingResult): GetDocument {
  const demo = useAppSelector(selectDemo);
  return useMemo(() => {
    let made: ReturnType<GetDocument> | undefined;
    const make = () => {
      const document = documentOf(result, { demo });
      return { document, basis: basisOf(document) };
    };
    return () => (made ??= make());
  }, [result, demo]);
}
