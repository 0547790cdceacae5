import { NARRATION_LIMITS, type NarrationRequest } from '../api';
import type { BriefingDocument, DocumentSection } from '../export';
import { isModeled } from '../planning';
import { categoryText, plannedTime } from '../verdict';

/** In the facts, what follows this line is detail behind the overview above it. */
export const DETAILS_HEADING = 'DETAILS';
const CUT_SHORT = 'More is listed in the full briefing.';

const WEATHER: DocumentSection['topic'][] = ['conditions', 'forecast', 'stations'];
/** Those whose overview leaves out what a pilot would notice changing. */
const DETAILED: DocumentSection['topic'][] = ['minimums', 'conditions', 'navLog', 'tfrs', 'notams'];

/** A model retells only the weather. All that is judged stays in our own words. */
const isRetold = ({ topic }: DocumentSection): boolean => WEATHER.includes(topic);

/** The briefing in a few paragraphs, written by rule. The verdict line is not among them. */
export const summaryOf = (
  { sections }: BriefingDocument,
  only = (_: DocumentSection) => true
): string =>
  sections
    .filter(only)
    .map(({ overview }) => overview.join(' '))
    .filter(Boolean)
    .join('\n\n');

function* factLines(document: BriefingDocument): Generator<string> {
  const { title, category, sections } = document;
  yield `Briefing for ${title}.${category ? ` The flight category is ${categoryText(category)}.` : ''}`;
  const planned = plannedTime(document.result.request, document.result.wording);
  if (planned) yield `It is for a flight planned for ${planned}, not for now.`;
  yield* summaryOf(document, isRetold).split('\n');
  yield DETAILS_HEADING;
  for (const section of sections.filter(({ topic }) => topic === 'conditions')) {
    yield `${section.title}:`;
    for (const { text, style } of section.lines) if (style !== 'raw') yield `- ${text}`;
  }
}

/**
 * All that a model is told. It has no verdict or reason to restate, and no raw reports, whose groups would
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

/** The facts for the model, and the verdict that its reply must not contradict. */
export const narrationRequestOf = (document: BriefingDocument): NarrationRequest => ({
  facts: factsOf(document),
  goNoGo: document.goNoGo,
  incomplete: document.incomplete,
});

/** A model may call guidance a forecast, so we say where it is. */
function guidanceNote({ result }: BriefingDocument): string | false {
  const { visits, stations } =
    result.kind === 'ROUTE' ? result.briefing : { visits: [result], stations: [] };
  const places = new Set(
    visits
      .flatMap(({ verdict }) => verdict.forecasts)
      .flatMap(({ report }) => (report.kind === 'guidance' && report.station) || [])
  );
  if (stations.some(isModeled)) places.add('part of the way');
  return places.size > 0 && `The forecast below uses model guidance for ${[...places].join(', ')}.`;
}

/** A model's words on the weather, between our own on the reasons and on all the rest. */
export const withOwnWords = (document: BriefingDocument, retelling: string): string =>
  [
    summaryOf(document, ({ topic }) => topic === 'reasons'),
    guidanceNote(document),
    retelling,
    summaryOf(document, (one) => one.topic !== 'reasons' && !isRetold(one)),
  ]
    .filter(Boolean)
    .join('\n\n');

/** A narrative holds for as long as this stays the same. A report growing older does not change it. */
export function basisOf(document: BriefingDocument): string {
  // A reason's words may hold an age, so it counts by its data.
  const reasons = document.result.verdict.reasons.map((one) => [
    one.key,
    one.level,
    one.from,
    one.value,
  ]);
  const sections = document.sections
    .filter(({ topic }) => topic !== 'reasons')
    .map(({ topic, overview, lines }) => [
      overview,
      DETAILED.includes(topic) && lines.map(({ text }) => text),
    ]);
  return JSON.stringify([reasons, factsOf(document), sections]);
}
