import {
  briefRoute,
  CORRIDOR_NM,
  describeLeg,
  describeTimeAndFuel,
  routeTitle,
  type RouteBriefing,
  type RouteEnd,
  type RouteSnapshot,
} from '../planning';
import { formatZulu, formatZuluAndLocal } from '../time';
import { formatDistance, formatHeight, type Units } from '../units';
import type { JudgeOptions } from '../verdict';
import { airportSourceLines, minimumsSection } from './airport';
import { headOf, reasonsSection, saying, sourceLines } from './parts';
import { notamSection, tfrSection } from './notices';
import type { BriefingDocument, DocumentLine, DocumentOptions, DocumentSection } from './types';
import { conditionsSection, forecastSection } from './weather';

function navLogSection(
  { route, aircraft }: RouteSnapshot,
  { navLog }: RouteBriefing,
  units: Units
): DocumentSection {
  const legs = navLog.legs.flatMap((leg): DocumentLine[] => {
    const { trueCourse, heading, wind, groundSpeed, time, fuel, problem } = describeLeg(leg, units);
    const [name, distance] = [`${leg.from.id} to ${leg.to.id}`, formatDistance(leg.distanceNm)];
    const text =
      `${name}: true course ${trueCourse}, magnetic heading ${heading}, wind ${wind}, ` +
      `ground speed ${groundSpeed}, ${distance}, ${time}, ${fuel}.`;
    const cells = [name, trueCourse, heading, wind, groundSpeed, distance, time, fuel];
    return [{ text, cells }, ...(problem ? [{ text: problem }] : [])];
  });
  const { time, fuel } = describeTimeAndFuel(navLog.total);
  const distance = formatDistance(navLog.distanceNm);
  const flight = `The route is ${distance} at ${formatHeight(route.altitudeFt, units)}`;
  return {
    topic: 'navLog',
    title: 'Nav log',
    columns: [
      'Leg',
      'True course',
      'Mag heading',
      'Wind (true)',
      'Ground speed',
      'Distance',
      'Time',
      'Fuel',
    ],
    lines: [
      ...legs,
      {
        text: `Total: ${distance}, ${time}, ${fuel}.`,
        cells: ['Total', '', '', '', '', distance, time, fuel],
      },
      {
        text: `Cruise only, at ${route.tasKt} kt and ${aircraft.fuelBurnGph} gal an hour. Add taxi, climb and reserve fuel.`,
      },
    ],
    gist: [
      navLog.total
        ? `${flight}, and takes ${time} and ${fuel} in cruise, without taxi, climb or reserve.`
        : `${flight}. Its time and fuel could not be worked out.`,
    ],
  };
}

function terrainSection(
  { profile: { peak, complete } }: RouteBriefing,
  units: Units
): DocumentSection {
  const text = peak
    ? `The highest ${complete ? '' : 'known '}ground within ${CORRIDOR_NM} nm of the course is ` +
      `${formatHeight(peak.ft, units)}, ${formatDistance(peak.atNm)} from departure. Obstacles are not included.`
    : 'There is no terrain data for this route.';
  return { topic: 'terrain', title: 'Terrain', ...saying(text) };
}

function altitudesSection({ altitudes }: RouteBriefing, units: Units): DocumentSection {
  const options = altitudes.options.map(({ altitudeFt, rank, total, skipped }) => {
    const { time, fuel } = describeTimeAndFuel(total);
    const altitude = formatHeight(altitudeFt, units);
    const ranking = altitudeFt === altitudes.bestFt ? 'Best' : `No. ${rank}`;
    const standing = rank ? ranking : `Skipped: ${skipped.join('; ')}`;
    const text = `${altitude}: ${rank ? `${time}, ${fuel}. ` : ''}${standing}.`;
    return { text, cells: [altitude, time, fuel, standing] };
  });
  return {
    topic: 'altitudes',
    title: 'Altitudes',
    columns: ['Altitude', 'Time', 'Fuel', 'Rank'],
    lines: [...options, ...altitudes.caveats.map((text) => ({ text }))],
    gist: [],
  };
}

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
  const noTfrs = snapshot.tfr.status.ok
    ? 'The FAA lists no TFRs near this route. Stadium restrictions and special-use airspace are not checked.'
    : 'The TFR source is unavailable, so nothing can be shown.';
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
    navLogSection(snapshot, briefing, units),
    terrainSection(briefing, units),
    altitudesSection(briefing, units),
    tfrSection(tfrs, 'the route', noTfrs, wording),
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
