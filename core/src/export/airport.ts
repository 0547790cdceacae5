import type { AirportResult } from '../briefing';
import { formatZulu, formatZuluAndLocal } from '../time';
import {
  emptyText,
  isLater,
  requestAt,
  STANDING_NAMES,
  type AirportRequest,
  type Margin,
} from '../verdict';
import { advisorySection } from './advisories';
import { reasonsSection, sourceLines } from './parts';
import { notamSection, tfrSection } from './notices';
import { neighboursSection } from './stations';
import type { DocumentBody, DocumentSection } from './types';
import { conditionsSection, forecastSection } from './weather';

export const minimumsSection = (
  margins: Margin[],
  { defaults }: AirportRequest
): DocumentSection => ({
  topic: 'minimums',
  title: defaults ? 'Default minimums' : 'Your minimums',
  columns: ['', 'Worst value', 'Limit', 'Standing', 'Note'],
  lines: margins.map(({ label, valueText, limitText, standing, note }) => ({
    text: `${label}: ${valueText} (${limitText}). ${STANDING_NAMES[standing]}. ${note}.`,
    cells: [label, valueText, limitText, STANDING_NAMES[standing], note],
  })),
  overview: [],
});

export function airportBody({ briefing, verdict, request, wording }: AirportResult): DocumentBody {
  const { airport } = briefing;
  const { now } = request;
  const { from, to } = verdict.window;
  const here = requestAt(briefing, request);
  const forecast = forecastSection(verdict, here);
  const outlook = verdict.goNoGo === 'GO' ? undefined : verdict.outlook?.nextWithin();
  const until = verdict.coverage.nowOnly ? ', now only' : ` to ${formatZulu(to, from)}`;
  const covered = `${formatZuluAndLocal(from, wording.timeZone, 0)}${until}`;
  return {
    places: [airport.id],
    subtitle: airport.name,
    timing: isLater(request) ? `Planned for ${covered}, briefed ${formatZulu(now, from)}` : covered,
    category: verdict.category,
    sections: [
      reasonsSection(verdict),
      minimumsSection(verdict.margins, here),
      conditionsSection(verdict, here),
      { ...forecast, lines: [...forecast.lines, ...(outlook ? [{ text: outlook.text }] : [])] },
      advisorySection(verdict.encounters, briefing.sources),
      neighboursSection(here),
      tfrSection(briefing.tfrs, airport.id, emptyText(briefing, 'tfr'), wording, now),
      notamSection(here),
      {
        topic: 'sources',
        title: 'Sources',
        lines: sourceLines(briefing.sources, now),
        overview: [],
      },
    ],
  };
}
