import type { RouteResult } from '../briefing';
import { describeAirspace, noAirspaceText } from '../planning';
import { counted, saying } from './parts';
import type { DocumentLine, DocumentSection } from './types';

export function airspaceSection({
  snapshot,
  briefing,
  wording,
}: Pick<RouteResult, 'snapshot' | 'briefing' | 'wording'>): DocumentSection {
  const { airspace } = briefing;
  const section = { topic: 'airspace', title: 'Special-use airspace' } as const;
  if (airspace.length === 0) return { ...section, ...saying(noAirspaceText(snapshot)) };
  const count = new Set(airspace.map(({ area }) => area.name)).size;
  return {
    ...section,
    lines: airspace.flatMap((listed): DocumentLine[] => {
      const { title, facts, notices } = describeAirspace(listed, wording);
      return [
        { style: 'heading', text: title },
        { text: facts },
        ...notices.map((text) => ({ style: 'raw' as const, text })),
      ];
    }),
    overview: [`The briefing lists ${counted(count, 'special-use area')} near the route.`],
  };
}
