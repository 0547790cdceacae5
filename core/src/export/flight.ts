import {
  clearanceText,
  CORRIDOR_NM,
  cruiseText,
  departureText,
  describeLeg,
  describeTimeAndFuel,
  describeTotal,
  flightText,
  fuelFromText,
  fuelLeftText,
  fuelPlanText,
  groundUnder,
  heightOver,
  MISSING,
  RANKING_NOTE,
  vfrText,
  type NavLeg,
  type RouteBriefing,
  type RouteSnapshot,
} from '../planning';
import { formatDistance, formatHeight, type Units } from '../units';
import type { BriefingRequest } from '../verdict';
import { saying } from './parts';
import type { DocumentLine, DocumentSection } from './types';

const legName = ({ from, to }: NavLeg) => `${from.id} to ${to.id}`;

export function navLogSection(
  snapshot: RouteSnapshot,
  { navLog, departure }: RouteBriefing,
  { units, now }: BriefingRequest
): DocumentSection {
  const legs = navLog.legs.flatMap((leg): DocumentLine[] => {
    const { problem, stop, ...words } = describeLeg(leg, units);
    const { trueCourse, magneticCourse, heading, wind, groundSpeed, distance, time, fuel } = words;
    const name = legName(leg);
    const text =
      `${name}: true course ${trueCourse}, magnetic heading ${heading}, wind aloft ${wind}, ` +
      `ground speed ${groundSpeed}, ${distance}, ${time}, ${fuel}.`;
    const courses = [trueCourse, magneticCourse, heading];
    const cells = [name, ...courses, wind, groundSpeed, distance, time, fuel, words.eta];
    return [{ text, cells }, ...[problem, stop].flatMap((note) => (note ? { text: note } : []))];
  });
  const { distance, time, fuel } = describeTotal(navLog, units);
  const altitude = formatHeight(snapshot.route.altitudeFt, units);
  return {
    topic: 'navLog',
    title: 'Nav log',
    columns: ['Leg', 'TC', 'MC', 'MH', 'Wind (true)', 'GS', 'Distance', 'Time', 'Fuel', 'ETA'],
    lines: [
      ...legs,
      {
        text: `Total: ${distance}, ${time}, ${fuel}.`,
        cells: ['Total', '', '', '', '', '', distance, time, fuel, ''],
      },
      { text: cruiseText(snapshot, units) },
    ],
    overview: [
      `${departureText(departure.at, undefined, now)}.`,
      `In cruise at ${altitude}, the route is ${flightText(navLog, units, ', ')}.`,
    ],
  };
}

/** None when fuel was not checked, which the reasons say. */
export function fuelSections(
  snapshot: RouteSnapshot,
  { fuel }: RouteBriefing,
  units: Units
): DocumentSection[] {
  if (!fuel) return [];
  const left = fuel.landings.map(
    (landing) => `${landing.airport.id}: ${fuelLeftText(landing, units)}`
  );
  const lines = fuel.landings.map((landing, index) => ({
    text: `${left[index]}. ${fuelFromText(landing, snapshot, units)}.`,
  }));
  return [
    {
      topic: 'fuel',
      title: 'Fuel on landing',
      lines: [...lines, { text: fuelPlanText(fuel, units) }],
      overview: [`Fuel on landing at ${left.join('; at ')}.`],
    },
  ];
}

export function terrainSection(
  { profile, navLog }: RouteBriefing,
  altitudeFt: number,
  units: Units
): DocumentSection {
  const { peak, complete } = profile;
  const section = { topic: 'terrain', title: 'Terrain' } as const;
  if (!peak) return { ...section, ...saying('There is no terrain data for this route.') };

  const legs = navLog.legs.map((leg): DocumentLine => {
    const stretch = { fromNm: leg.startNm, toNm: leg.startNm + leg.distanceNm };
    const highestFt = groundUnder(profile, stretch)?.highestFt;
    const cells =
      highestFt === undefined
        ? [legName(leg), MISSING, 'No terrain data']
        : [legName(leg), formatHeight(highestFt, units), heightOver(highestFt, altitudeFt, units)];
    return { text: cells.join(', '), cells };
  });
  const overall =
    `The highest ${complete ? '' : 'known '}ground within ${CORRIDOR_NM} nm of the course is ` +
    `${formatHeight(peak.ft, units)}, ${formatDistance(peak.atNm)} from departure. ` +
    `${clearanceText(profile, altitudeFt, units)} Obstacles are not included.`;
  return {
    ...section,
    columns: ['Leg', 'Highest ground', `Cruise at ${formatHeight(altitudeFt, units)}`],
    lines: [...legs, { text: overall }],
    overview: [overall],
  };
}

export function altitudesSection({ altitudes }: RouteBriefing, units: Units): DocumentSection {
  const options = altitudes.options.map(({ altitudeFt, rank, total, skipped, oxygen, vfr }) => {
    const { time, fuel } = describeTimeAndFuel(total, units);
    const altitude = formatHeight(altitudeFt, units);
    const ranking = altitudeFt === altitudes.bestFt ? 'Best' : `No. ${rank}`;
    const standing = rank ? ranking : `Skipped: ${skipped.join('; ')}`;
    const notes = [
      ...vfr.map((offer) => vfrText(offer, units)),
      ...(rank && oxygen ? [oxygen] : []),
    ];
    const sentences = [...(rank ? [`${time}, ${fuel}`] : []), standing, ...notes];
    const text = `${altitude}: ${sentences.join('. ')}.`;
    return { text, cells: [altitude, time, fuel, [standing, ...notes].join('. ')] };
  });
  return {
    topic: 'altitudes',
    title: 'Altitudes',
    columns: ['Altitude', 'Time', 'Fuel', 'Rank'],
    lines: [...options, ...[...altitudes.caveats, RANKING_NOTE].map((text) => ({ text }))],
    overview: [],
  };
}
