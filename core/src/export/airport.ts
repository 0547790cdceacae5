import { formatZulu, formatZuluAndLocal, type Instant } from '../time';
import {
  BRIEFING_SOURCES,
  emptyText,
  judge,
  outlookOf,
  SOURCE_NAMES,
  STANDING_NAMES,
  type AirportBriefing,
  type JudgeOptions,
  type Verdict,
} from '../verdict';
import { headOf, reasonsSection, sourceLines } from './parts';
import { notamSection, tfrSection } from './notices';
import type { BriefingDocument, DocumentLine, DocumentOptions, DocumentSection } from './types';
import { conditionsSection, forecastSection } from './weather';

export const minimumsSection = (
  { margins }: Verdict,
  { defaults }: DocumentOptions
): DocumentSection => ({
  topic: 'minimums',
  title: defaults ? 'Default minimums' : 'Your minimums',
  columns: ['', 'Worst value', 'Limit', 'Standing', 'Note'],
  lines: margins.map(({ label, valueText, limitText, standing, note }) => ({
    text: `${label}: ${valueText} (${limitText}). ${STANDING_NAMES[standing]}. ${note}.`,
    cells: [label, valueText, limitText, STANDING_NAMES[standing], note],
  })),
  gist: [],
});

export const airportSourceLines = (
  { sources }: AirportBriefing,
  now: Instant,
  prefix = ''
): DocumentLine[] =>
  sourceLines(
    BRIEFING_SOURCES.map((source) => [SOURCE_NAMES[source], sources[source]]),
    now,
    prefix
  );

export function airportDocument(
  briefing: AirportBriefing,
  options: JudgeOptions & DocumentOptions
): BriefingDocument {
  const { airport } = briefing;
  const wording = { ...options.wording, timeZone: options.wording.timeZone ?? airport.timeZone };
  const verdict = judge(briefing, options);
  const { from, to } = verdict.window;
  const forecast = forecastSection(briefing, wording, verdict.window);
  const outlook = verdict.goNoGo === 'GO' ? undefined : outlookOf(briefing, options);
  const sections: DocumentSection[] = [
    reasonsSection(verdict),
    minimumsSection(verdict, options),
    conditionsSection(briefing, wording),
    { ...forecast, lines: [...forecast.lines, ...(outlook ? [{ text: outlook.text }] : [])] },
    tfrSection(briefing.tfrs, airport.id, emptyText(briefing, 'tfr'), wording),
    notamSection(briefing, wording),
    {
      topic: 'sources',
      title: 'Sources',
      lines: airportSourceLines(briefing, wording.now),
      gist: [],
    },
  ];
  return {
    ...headOf(verdict, options),
    title: airport.id,
    places: [airport.id],
    subtitle: airport.name,
    timing: `${formatZuluAndLocal(from, wording.timeZone, 0)} to ${formatZulu(to, from)}`,
    category: verdict.category,
    sections: sections.filter(({ lines }) => lines.length > 0),
  };
}
