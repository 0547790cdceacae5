import type { BriefingResult } from '../briefing';
import { endsOf } from '../planning';
import type { BriefingDocument, DocumentSection } from '../export';
import { speakMetar, speakTaf, spelled, spoken } from '../reports';
import { categoryText, DISCLAIMER, minimumsTitle, plannedTime, verdictText } from '../verdict';

/**
 * Up to 300 characters, ending with a sentence or at least a word. Android refuses an utterance
 * of over 4,000, and browsers cut long ones off.
 */
const PASSAGE = /\S[^]{0,298}(?:\.(?=\s)|$)|\S[^]{0,299}(?=\s)|\S{1,300}/g;

function sectionSpeech(
  { title, lines, overview }: DocumentSection,
  { wording, request: { now } }: BriefingResult
): string[] {
  if (!lines.some(({ report }) => report)) return overview;
  return [
    `${title}.`,
    // With no report of its own, an airport's section opens with why.
    ...(lines[0]?.style ? [] : overview.slice(0, 1)),
    ...lines.flatMap(({ report, table = [] }) => {
      if (report?.kind === 'metar') return speakMetar(report, wording, now);
      return report ? speakTaf(report, wording, now) : table;
    }),
  ];
}

/**
 * What to read aloud, in short passages. It opens with our own verdict and warnings, whether the
 * rest is a narrative or the decoded briefing.
 */
export function speechOf(document: BriefingDocument, narrative?: string): string[] {
  const { demoNotice, places, category, summary, warnings, sections } = document;
  const { result } = document;
  const planned = plannedTime(result.request, result.wording);
  const stations = sections.flatMap(({ lines }) =>
    lines.flatMap(({ report }) => report?.station ?? [])
  );
  const others = result.kind === 'AIRPORT' ? result.briefing.neighbours : result.briefing.stations;
  const codes = new Set([...places, ...stations, ...others.map(({ stationIcao }) => stationIcao)]);
  // A name of five letters is a fix, which is made to be pronounced.
  const forVoice = (text: string) =>
    spoken(text).replace(/\b[A-Z0-9]{3,4}\b/g, (word) => (codes.has(word) ? spelled(word) : word));
  return [
    demoNotice && `${demoNotice}.`,
    `Briefing for ${endsOf(places).join(' to ')}${planned ? `, planned for ${planned}` : ''}.`,
    `The verdict is ${verdictText(document).toLowerCase()}.`,
    summary,
    document.also,
    ...warnings,
    `${minimumsTitle(result.request)} apply.`,
    category && `Flight category ${categoryText(category).replace('UNKNOWN', 'unknown')}.`,
    ...(narrative
      ? [narrative]
      : sections.flatMap((section) => sectionSpeech(section, document.result))),
    document.notChecked,
    DISCLAIMER,
  ].flatMap((text) => (text ? (forVoice(text).match(PASSAGE) ?? []) : []));
}
