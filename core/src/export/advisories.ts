import { advisoryTitle } from '../advisories';
import type { SourceState } from '../sources';
import { advisoriesNote, type Encounter } from '../verdict';
import type { DocumentLine, DocumentSection } from './types';

/** Those that count are among the reasons, so the overview says only what is absent. */
export function advisorySection(found: Encounter[], sources: SourceState[]): DocumentSection {
  const note = advisoriesNote(sources, found);
  const lines = found.flatMap(({ report, text }): DocumentLine[] => [
    { text, aside: advisoryTitle(report) },
    { style: 'raw', text: report.raw },
  ]);
  return {
    topic: 'advisories',
    title: 'Advisories and pilot reports',
    lines: note ? [...lines, { text: note }] : lines,
    overview: note ? [note] : [],
  };
}
