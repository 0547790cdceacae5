import { briefRoute, noTfrsText, routeTitle, type RouteEnd, type RouteSnapshot } from '../planning';
import { formatZulu, formatZuluAndLocal } from '../time';
import { formatDistance, formatHeight } from '../units';
import type { JudgeOptions } from '../verdict';
import { airportSourceLines, minimumsSection } from './airport';
import { altitudesSection, navLogSection, terrainSection } from './flight';
import { notamSection, tfrSection } from './notices';
import { headOf, reasonsSection, sourceLines } from './parts';
import type { BriefingDocument, DocumentOptions, DocumentSection } from './types';
import { conditionsSection, forecastSection } from './weather';

function endSections(
  { briefing, at, verdict }: RouteEnd,
  role: string,
  options: DocumentOptions
): DocumentSection[] {
  const { id, timeZone } = briefing.airport;
  const wording = { ...options.wording, timeZone };
  const minimums = minimumsSection(verdict, options);
  return [
    {
      ...minimums,
      lines: [
        ...minimums.lines,
        { text: 'Judged for the time there', aside: formatZuluAndLocal(at, timeZone, wording.now) },
      ],
    },
    conditionsSection(briefing, wording),
    forecastSection(briefing, wording, verdict.window),
    notamSection(briefing, wording),
  ].map((section) => ({ ...section, title: `${role} ${id}: ${section.title}` }));
}

export function routeDocument(
  snapshot: RouteSnapshot,
  options: Omit<JudgeOptions, 'at'> & DocumentOptions
): BriefingDocument {
  const { wording } = options;
  const { units, now } = wording;
  const briefing = briefRoute(snapshot, options);
  const { verdict, departure, destination, navLog } = briefing;
  const tfrs = briefing.tfrs.map((tfr) => ({ tfr, areas: tfr.areas.map((area) => ({ area })) }));
  const sources = [
    ...[...new Set([departure.briefing, destination.briefing])].flatMap((end) =>
      airportSourceLines(end, now, `${end.airport.id} `)
    ),
    ...sourceLines(
      [
        ['Route TFRs', snapshot.tfr.status],
        ['Winds aloft', snapshot.winds.status],
        ['Terrain', snapshot.terrain.status],
      ],
      now
    ),
  ];
  const sections: DocumentSection[] = [
    reasonsSection(verdict),
    navLogSection(snapshot, briefing, wording),
    terrainSection(briefing, snapshot.route.altitudeFt, units),
    altitudesSection(briefing, units),
    tfrSection(tfrs, 'the route', noTfrsText(snapshot), wording),
    ...endSections(departure, 'Departure', options),
    ...endSections(destination, 'Destination', options),
    { topic: 'sources', title: 'Sources', lines: sources, gist: [] },
  ];
  const leaving = formatZuluAndLocal(departure.at, departure.briefing.airport.timeZone, now);
  return {
    ...headOf(verdict, options),
    title: routeTitle(snapshot.route),
    places: snapshot.route.points,
    subtitle: [
      snapshot.aircraft.tail,
      formatHeight(snapshot.route.altitudeFt, units),
      formatDistance(navLog.distanceNm),
    ].join(' · '),
    timing: `${formatZulu(now, 0)}, for a departure at ${leaving}`,
    sections: sections.filter(({ lines }) => lines.length > 0),
  };
}
