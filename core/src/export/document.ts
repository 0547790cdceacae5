import type { AnyBriefing } from '../api';
import { decodeSnapshot } from '../verdict';
import { airportDocument } from './airport';
import { routeDocument } from './route';
import type { BriefingDocument, DocumentOptions } from './types';

export function documentOf(briefing: AnyBriefing, options: DocumentOptions): BriefingDocument {
  const judging = { ...options, minimums: briefing.minimums, offline: briefing.offline };
  return briefing.kind === 'ROUTE'
    ? routeDocument(briefing.snapshot, judging)
    : airportDocument(decodeSnapshot(briefing.snapshot), judging);
}
