import type { RouteResult } from '../briefing';
import { describeTotal, noTfrsText, type RouteEnd } from '../planning';
import { formatZulu, formatZuluAndLocal } from '../time';
import { formatHeight, withCapital } from '../units';
import { requestAt, type BriefingRequest } from '../verdict';
import { advisorySection } from './advisories';
import { minimumsSection } from './airport';
import { airspaceSection } from './airspace';
import { altitudesSection, fuelSections, navLogSection, terrainSection } from './flight';
import { notamSection, tfrSection } from './notices';
import { reasonsSection, sourceLines } from './parts';
import { stationsSection } from './stations';
import type { DocumentBody, DocumentSection } from './types';
import { conditionsSection, forecastSection } from './weather';

function endSections(
  { role, briefing, at, verdict }: RouteEnd,
  request: BriefingRequest
): DocumentSection[] {
  const { id, timeZone } = briefing.airport;
  const here = requestAt(briefing, { ...request, at });
  const minimums = minimumsSection(verdict.margins, here);
  const judged = {
    text: 'Judged for the time there',
    aside: formatZuluAndLocal(at, timeZone, here.now),
  };
  return [
    { ...minimums, lines: [...minimums.lines, judged] },
    conditionsSection(verdict, here),
    forecastSection(verdict, here),
    notamSection(here),
  ].map((section) => ({ ...section, title: `${withCapital(role)} ${id}: ${section.title}` }));
}

export function routeBody({ snapshot, briefing, request, wording }: RouteResult): DocumentBody {
  const { units, now } = request;
  const { verdict, departure, visits, navLog } = briefing;
  const tfrs = briefing.tfrs.map((tfr) => ({ tfr, areas: tfr.areas.map((area) => ({ area })) }));
  const sources = [
    ...[...new Set(visits.map((visit) => visit.briefing))].flatMap((end) =>
      sourceLines(end.sources, now, `${end.airport.id} `)
    ),
    ...sourceLines(briefing.sources, now),
  ];
  const sections: DocumentSection[] = [
    reasonsSection(verdict),
    navLogSection(snapshot, briefing, request),
    ...fuelSections(snapshot, briefing, units),
    terrainSection(briefing, snapshot.route.altitudeFt, units),
    altitudesSection(briefing, units),
    stationsSection({ snapshot, briefing, request, wording }),
    advisorySection(briefing.advisories, briefing.sources),
    tfrSection(tfrs, 'the route', noTfrsText(snapshot), wording, now),
    airspaceSection({ snapshot, briefing, wording }),
    ...visits.flatMap((visit) => endSections(visit, request)),
    { topic: 'sources', title: 'Sources', lines: sources, overview: [] },
  ];
  const leaving = formatZuluAndLocal(departure.at, departure.briefing.airport.timeZone, now);
  return {
    places: snapshot.route.points,
    subtitle: [
      snapshot.aircraft.tail,
      formatHeight(snapshot.route.altitudeFt, units),
      describeTotal(navLog, units).distance,
    ]
      .filter(Boolean)
      .join(' · '),
    timing: `${formatZulu(now, 0)}, for a departure at ${leaving}`,
    sections,
  };
}
