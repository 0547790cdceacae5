import type { z } from 'zod';
import { isUnderFaa, type Airport } from '../airports';
import * as api from '../api';
import { aloneOrInGroup, alongRoute, areaAtAirport, areaOnRoute } from './area';
import { guidance } from './guidance';
import { neighbours } from './neighbours';
import type { Reply, Scope, Source } from './source';

type Covers = (airport: Airport) => boolean;

const inUnitedStates =
  (...except: string[]): Covers =>
  ({ country, region = '' }) =>
    country === 'US' && !except.includes(region);

/** A part of `/area`, with the same words and coverage at an airport and on a route. */
function inArea(name: api.SourceName, title: string, whenFailed: string, covers?: Covers) {
  const coversAny = covers && ((airports: Airport[]) => airports.some(covers));
  return {
    airport: { title, whenFailed, covers, ...areaAtAirport(name) },
    route: { title, whenFailed, covers: coversAny, ...areaOnRoute(name) },
  };
}

const advisory = (name: api.SourceName, title: string, lost: string, covers?: Covers) =>
  inArea(
    name,
    title,
    `The ${title} source is unavailable, so ${lost} could not be checked.`,
    covers
  );

const specialUse = inArea(
  'airspace',
  'Special-use airspace',
  'Special-use airspace unavailable, so prohibited and restricted areas could not be checked.',
  isUnderFaa
);

/** Every source of a briefing, in the order of their banners. */
const SOURCES = [
  {
    name: 'metar',
    unchecked: 'current weather',
    reply: api.metarReplySchema,
    airport: {
      title: 'METAR',
      whenFailed: 'The METAR source is unavailable, so the current weather is not confirmed.',
      ...aloneOrInGroup('metar', (ids) => ({ path: '/metar', query: { ids, hours: '24' } })),
    },
  },
  {
    name: 'taf',
    unchecked: 'forecasts',
    reply: api.tafReplySchema,
    airport: {
      title: 'TAF',
      whenFailed: 'The TAF source is unavailable, so the forecast is not confirmed.',
      ...aloneOrInGroup('taf', (ids) => ({ path: '/taf', query: { ids } })),
    },
  },
  {
    name: 'notam',
    unchecked: 'NOTAMs',
    reply: api.notamReplySchema,
    airport: {
      title: 'NOTAM',
      whenFailed: 'The NOTAM source is unavailable, so closures could not be checked.',
      ...aloneOrInGroup('notam', (loc) => ({ path: '/notams', query: { loc } })),
    },
  },
  {
    name: 'tfr',
    unchecked: 'TFRs',
    reply: api.tfrReplySchema,
    airport: {
      title: 'TFR',
      whenFailed: 'The TFR source is unavailable, so flight restrictions could not be checked.',
      covers: inUnitedStates(),
      ...aloneOrInGroup('tfr', (route) => ({ path: '/tfrs', query: { route } })),
    },
    route: {
      title: 'TFRs on the route',
      whenFailed:
        'TFRs on the route unavailable, so flight restrictions along the route could not be checked.',
      call: alongRoute('/tfrs'),
    },
  },
  {
    name: 'sigmet',
    unchecked: 'SIGMETs',
    reply: api.advisoryReplySchema,
    ...advisory('sigmet', 'SIGMET', 'warnings of storms and other severe weather'),
  },
  {
    name: 'cwa',
    unchecked: 'CWAs',
    reply: api.advisoryReplySchema,
    ...advisory('cwa', 'CWA', 'center weather advisories', inUnitedStates('HI')),
  },
  {
    name: 'gairmet',
    unchecked: 'AIRMETs',
    reply: api.advisoryReplySchema,
    ...advisory(
      'gairmet',
      'G-AIRMET',
      'forecasts of icing, turbulence and low cloud',
      inUnitedStates('AK', 'HI')
    ),
  },
  {
    name: 'pirep',
    unchecked: 'pilot reports',
    reply: api.pirepReplySchema,
    ...advisory('pirep', 'PIREP', 'pilot reports', inUnitedStates()),
  },
  neighbours,
  guidance,
  {
    name: 'airspace',
    unchecked: 'special-use airspace',
    lasting: true,
    reply: api.airspaceReplySchema,
    airport: specialUse.airport,
    route: { ...specialUse.route, call: alongRoute('/airspace'), pick: undefined },
  },
  {
    name: 'stadium',
    unchecked: 'stadium restrictions',
    reply: api.stadiumReplySchema,
    ...inArea(
      'stadium',
      'Stadium times',
      'Stadium times are unavailable, so restrictions over games could not be checked.',
      isUnderFaa
    ),
  },
  {
    name: 'winds',
    unchecked: 'winds aloft',
    reply: api.windsReplySchema,
    route: {
      title: 'Winds aloft',
      whenFailed: 'Winds aloft unavailable, so times and fuel could not be checked.',
      call: alongRoute('/winds'),
    },
  },
  {
    name: 'terrain',
    unchecked: 'terrain',
    reply: api.terrainReplySchema,
    route: {
      title: 'Terrain',
      whenFailed: 'Terrain unavailable, so terrain clearance could not be checked.',
      call: alongRoute('/terrain'),
    },
  },
] as const satisfies Source[];

type Listed<S extends Scope> = Extract<(typeof SOURCES)[number], Record<S, unknown>>;
export type AirportSourceName = Listed<'airport'>['name'];
/** A snapshot's replies, each under its source's name. */
export type Replies = Partial<Record<Source['name'], Reply>>;

export const sourcesFor = <S extends Scope>(scope: S) =>
  (SOURCES as readonly Source[]).filter(
    (source): source is Source & Required<Pick<Source, S>> => scope in source
  );

/** A snapshot's field for each source. They are optional, since an older snapshot lacks the newer ones. */
export const replyFields = <S extends Scope>(scope: S) =>
  Object.fromEntries(sourcesFor(scope).map(({ name, reply }) => [name, reply.optional()])) as {
    [One in Listed<S> as One['name']]: z.ZodOptional<One['reply']>;
  };
