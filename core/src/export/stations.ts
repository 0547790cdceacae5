import type { RouteResult } from '../briefing';
import { describeStation, isModeled, noStationsText } from '../planning';
import { flightCategory, summarizeConditions } from '../reports';
import { formatAge } from '../time';
import {
  categoryText,
  isStale,
  NEIGHBOUR_NM,
  REPORT_NAMES,
  whereText,
  type AirportRequest,
} from '../verdict';
import { counted, saying } from './parts';
import type { DocumentSection } from './types';

/** "3 VFR, 1 IFR". */
const tally = (categories: string[]) =>
  [...new Set(categories)]
    .map((category) => `${categories.filter((one) => one === category).length} ${category}`)
    .join(', ');

export function neighboursSection({ briefing, wording, now }: AirportRequest): DocumentSection {
  const rows = briefing.neighbours.flatMap((neighbour) => {
    const { stationIcao, metar } = neighbour;
    if (!metar) return [];
    const reading = { ...flightCategory(metar.conditions), stale: isStale(metar, now) };
    const [where, weather] = [whereText(neighbour), summarizeConditions(metar.conditions, wording)];
    const category = categoryText(reading);
    const age = metar.observedAt === undefined ? '—' : formatAge(metar.observedAt, now);
    const text = `${stationIcao}, ${where}: ${category}. ${weather}.`;
    return {
      category,
      line: { text, aside: age, cells: [stationIcao, where, category, weather, age] },
    };
  });
  const categories = tally(rows.map(({ category }) => category));
  return {
    topic: 'stations',
    title: 'Nearby stations',
    columns: ['Station', 'Where', 'Category', 'Weather', 'Observed'],
    lines: rows.map(({ line }) => line),
    overview: rows.length > 0 ? [`Other stations within ${NEIGHBOUR_NM} nm: ${categories}.`] : [],
  };
}

export function stationsSection(
  result: Pick<RouteResult, 'snapshot' | 'briefing' | 'wording' | 'request'>
): DocumentSection {
  const { stations } = result.briefing;
  const section = { topic: 'stations', title: 'Weather on the way' } as const;
  if (stations.length === 0) return { ...section, ...saying(noStationsText(result.snapshot)) };
  return {
    ...section,
    columns: ['Station', 'Passing', 'Category', 'Weather', 'From'],
    lines: stations.map((station) => {
      const { where, weather, report } = describeStation(
        station,
        result.wording,
        result.request.now
      );
      const [id, category, from] = [
        station.stationIcao,
        categoryText(station),
        report && REPORT_NAMES[report.kind],
      ];
      return {
        text: `${id}: ${category}. ${weather}${from ? ` (${from})` : ''}.`,
        aside: where,
        cells: [id, where, category, weather, from ?? '—'],
      };
    }),
    overview: [
      `The route passes ${counted(stations.length, 'station')}: ${tally(stations.map(({ category }) => category))}${stations.some(isModeled) ? `, partly by ${REPORT_NAMES.guidance}` : ''}.`,
    ],
  };
}
