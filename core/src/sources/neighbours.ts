import { stationsReplySchema } from '../api';
import { distanceNm, type Point } from '../geo';
import { areaAtAirport, areaOnRoute } from './area';
import type { Source } from './source';

/** How many stations speak for a field that lacks its own reports, and from how far. */
export const SPEAKERS = { count: 3, withinNm: 35, withinFt: 1000 };
/** With too few of them, the nearest TAF this close is looked at. */
export const NEAREST_TAF_NM = 25;

type Site = Point & { elevationFt?: number };

/** Nearest first. A station whose elevation is unknown cannot speak for a field. */
export const speakersFor = <Station extends Site>(field: Site, stations: Station[]): Station[] =>
  stations
    .filter(
      (station) =>
        distanceNm(field, station) <= SPEAKERS.withinNm &&
        Math.abs((station.elevationFt ?? NaN) - (field.elevationFt ?? NaN)) <= SPEAKERS.withinFt
    )
    .sort((a, b) => distanceNm(field, a) - distanceNm(field, b))
    .slice(0, SPEAKERS.count);

export const neighbours = {
  name: 'neighbours',
  readFrom: 'metar',
  unchecked: 'other stations',
  reply: stationsReplySchema,
  airport: {
    title: 'Nearby stations',
    whenFailed: 'The reports of nearby stations are unavailable, so they could not be checked.',
    ...areaAtAirport('neighbours'),
  },
  route: {
    title: 'Stations on the way',
    whenFailed: 'The reports of stations on the way are unavailable, so they could not be checked.',
    ...areaOnRoute('neighbours'),
  },
} as const satisfies Source;
