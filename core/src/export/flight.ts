import {
  clearanceText,
  CORRIDOR_NM,
  cruiseText,
  departureText,
  describeLeg,
  describeTimeAndFuel,
  groundUnder,
  heightOver,
  MISSING,
  RANKING_NOTE,
  type NavLeg,
  type RouteBriefing,
  type RouteSnapshot,
} from '../planning';
import { formatZulu } from '../time';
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
    const { trueCourse, magneticCourse, heading, wind, groundSpeed, time, fuel, problem } =
      describeLeg(leg, units);
    const [name, distance] = [legName(leg), formatDistance(leg.distanceNm)];
    const text =
      `${name}: true course ${trueCourse}, magnetic heading ${heading}, wind aloft ${wind}, ` +
      `ground speed ${groundSpeed}, ${distance}, ${time}, ${fuel}.`;
    const courses = [trueCourse, magneticCourse, heading];
    const eta = navLog.total ? formatZulu(leg.endAt) : MISSING;
    const cells = [name, ...courses, wind, groundSpeed, distance, time, fuel, eta];
    return [{ text, cells }, ...(problem ? [{ text: problem }] : [])];
  });
  const { time, fuel } = describeTimeAndFuel(navLog.total);
  const distance = formatDistance(navLog.distanceNm);
  const flight = `The route is ${distance} at ${formatHeight(snapshot.route.altitudeFt, units)}`;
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
      { text: cruiseText(snapshot) },
    ],
    overview: [
      `${departureText(departure.at, undefined, now)}.`,
      navLog.total
        ? `${flight}, and takes ${time} and ${fuel} in cruise, without taxi, climb or reserve.`
        : `${flight}. Its time and fuel could not be worked out.`,
    ],
  };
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
    lines: [...options, ...[...altitudes.caveats, RANKING_NOTE].map((text) => ({ text }))],
    overview: [],
  };
}
