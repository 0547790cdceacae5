import { NARRATION_LIMITS } from '../api';
import type { BriefingDocument, DocumentSection } from '../export';
import { categoryText } from '../verdict';
import { summaryOf } from './summary';

/** In the facts, what follows this line is detail behind the overview above it. */
export const DETAILS_HEADING = 'DETAILS';
const CUT_SHORT = 'More is listed in the full briefing.';

/** In the order that they are given room. */
const DETAILED: DocumentSection['topic'][] = ['minimums', 'conditions', 'navLog', 'tfrs', 'notams'];

/**
 * All that a model is told. It has no verdict to restate, and no raw reports, whose groups would
 * be numbers without units.
 */
export function factsOf(document: BriefingDocument): string {
  const { title, category, goNoGo, summary, sections } = document;
  const lines = [
    `Briefing for ${title}.${category ? ` The flight category is ${categoryText(category)}.` : ''}`,
    // The summary of a GO names the end of the window, which moves with the clock.
    goNoGo === 'GO' ? "The weather is within the pilot's minimums." : summary,
    ...summaryOf(document).split('\n'),
    DETAILS_HEADING,
    ...DETAILED.flatMap((topic) => sections.filter((section) => section.topic === topic)).flatMap(
      (section) => [
        `${section.title}:`,
        ...section.lines
          .filter(({ style }) => style !== 'raw')
          .map(
            ({ text, aside }) =>
              `- ${text}${section.topic === 'notams' && aside ? ` (${aside})` : ''}`
          ),
      ]
    ),
  ];
  let room = NARRATION_LIMITS.factsLength - CUT_SHORT.length;
  const kept = lines.filter((line) => (room -= line.length + 1) >= 0);
  return [...kept, ...(kept.length < lines.length ? [CUT_SHORT] : [])].join('\n');
}

/** A narrative holds for as long as this stays the same. A report growing older does not change it. */
export const basisOf = (document: BriefingDocument): string =>
  `${document.goNoGo} ${document.incomplete} ${factsOf(document).replace(/\d+ (?:h(?: \d+ min)?|min|days)\b/g, '')}`;
