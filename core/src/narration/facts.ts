import { NARRATION_LIMITS } from '../api';
import type { BriefingDocument, DocumentSection } from '../export';
import { categoryText, plannedTime } from '../verdict';

/** In the facts, what follows this line is detail behind the overview above it. */
export const DETAILS_HEADING = 'DETAILS';
const CUT_SHORT = 'More is listed in the full briefing.';

/** In the order that they are given room. */
const DETAILED: DocumentSection['topic'][] = ['minimums', 'conditions', 'navLog', 'tfrs', 'notams'];

/** The briefing in a few paragraphs, written by rule. The verdict line is not among them. */
export const summaryOf = ({ sections }: BriefingDocument): string =>
  sections
    .map(({ overview }) => overview.join(' '))
    .filter(Boolean)
    .join('\n\n');

function* factLines(document: BriefingDocument): Generator<string> {
  const { title, category, goNoGo, summary, sections } = document;
  yield `Briefing for ${title}.${category ? ` The flight category is ${categoryText(category)}.` : ''}`;
  const planned = plannedTime(document.result.request, document.result.wording);
  if (planned) yield `It is for a flight planned for ${planned}, not for now.`;
  // The summary of a GO names the end of the window, which moves with the clock.
  yield goNoGo === 'GO' ? "The weather is within the pilot's minimums." : summary;
  yield* summaryOf(document).split('\n');
  yield DETAILS_HEADING;
  for (const section of DETAILED.flatMap((name) =>
    sections.filter(({ topic }) => topic === name)
  )) {
    yield `${section.title}:`;
    for (const { text, aside } of section.lines.filter(({ style }) => style !== 'raw')) {
      yield `- ${text}${section.topic === 'notams' && aside ? ` (${aside})` : ''}`;
    }
  }
}

/**
 * All that a model is told. It has no verdict to restate, and no raw reports, whose groups would
 * be numbers without units.
 */
export function factsOf(document: BriefingDocument): string {
  const kept: string[] = [];
  let room = NARRATION_LIMITS.factsLength - CUT_SHORT.length;
  for (const line of factLines(document)) {
    room -= line.length + 1;
    if (room < 0) return [...kept, CUT_SHORT].join('\n');
    kept.push(line);
  }
  return kept.join('\n');
}

/** A narrative holds for as long as this stays the same. A report growing older does not change it. */
export function basisOf(document: BriefingDocument): string {
  // A reason's words may hold an age, so it counts by its data.
  const reasons = document.result.verdict.reasons.map((one) => [
    one.key,
    one.level,
    one.from,
    one.value,
  ]);
  const sections = document.sections.filter(({ topic }) => topic !== 'reasons');
  return JSON.stringify([reasons, factsOf({ ...document, summary: '', sections })]);
}
