import {
  airportsReplySchema,
  airspaceReplySchema,
  areaReplySchema,
  metarReplySchema,
  nearbyReplySchema,
  notamReplySchema,
  tafReplySchema,
  terrainReplySchema,
  tfrReplySchema,
  windsReplySchema,
} from '@preflight/core/api';
import type { z } from 'zod';
import type { Clock } from '../context';
import { directory } from '../directory';
import type { Sources } from '../sources';
import { HISTORY_HOURS } from '../sources/weather/metars';
import { advisoryParts } from './advisories';
import { airspaceReplies } from './airspace';
import { areaReplies } from './area';
import { stationParts } from './neighbours';
import { notamReplies } from './notams';
import { createPlaces } from './places';
import {
  areaQuerySchema,
  courseQuerySchema,
  metarQuerySchema,
  notamQuerySchema,
  positionSchema,
  tafQuerySchema,
  tfrQuerySchema,
} from './queries';
import { stadiumPart } from './stadiums';
import { tfrReplies } from './tfrs';
import { weatherReplies } from './weather';

type MirrorName = keyof Sources['mirrors'];

export interface Call<Query = unknown> {
  summary: string;
  query: z.ZodType<Query>;
  reply: z.ZodType;
  /** The mirrors that it is answered from. With none, it reads on demand and no reply is reused. */
  needs: MirrorName[];
  /** Over HTTP, only for a caller with Pro. */
  pro?: boolean;
  /** Upstream work that is worth a short wait. */
  prepare?(query: Query): Promise<unknown> | undefined;
  answer(query: Query): unknown;
}

const call = <Query>(definition: Call<Query>): Call => definition;

/** Every briefing call by its path, for HTTP and for callers in this process alike. */
export function briefingCalls(sources: Sources, clock: Clock): Record<string, Call> {
  const places = createPlaces(sources);
  const weather = weatherReplies(sources, places, clock);
  const notams = notamReplies(sources, clock);
  const tfrs = tfrReplies(sources, clock);
  const airspace = airspaceReplies(sources, clock);
  const area = areaReplies(
    {
      ...advisoryParts(sources, clock),
      ...stationParts(sources, places, clock),
      stadium: stadiumPart(sources, clock),
      airspace: airspace.overAirports,
    },
    places
  );

  /** Asks upstream for any history that these airports lack. */
  function fillHistory(ids: string[]) {
    const stations = ids.flatMap((id) => places.find(id).stationId ?? []);
    // After a start, a station that fell silent some hours ago is in no bulk file.
    const mayReport = (id: string) =>
      sources.mirrors.metar.entries.has(id) || places.isListedForMetar(id);
    return sources.history.fillGaps(stations.filter(mayReport));
  }

  // An airport that a newer directory has dropped is left out, and fails no other.
  const isAirport = (id: string) => directory.find(id) !== undefined;
  const repliesAt = (id: string) => ({
    metar: weather.metar([id], HISTORY_HOURS),
    taf: weather.taf([id]),
    notam: notams(id),
    tfr: tfrs([id]),
  });

  return {
    '/metar': call({
      summary: 'The latest METAR of each airport, or those of the last hours',
      query: metarQuerySchema,
      reply: metarReplySchema,
      needs: ['metar', 'stations'],
      prepare: ({ ids, hours }) => (hours > 0 ? fillHistory(ids) : undefined),
      answer: ({ ids, hours }) => weather.metar(ids, hours),
    }),
    '/taf': call({
      summary: "The periods of each airport's TAF",
      query: tafQuerySchema,
      reply: tafReplySchema,
      needs: ['taf', 'stations'],
      answer: ({ ids }) => weather.taf(ids),
    }),
    '/notams': call({
      summary: "An airport's current and upcoming NOTAMs, closures first",
      query: notamQuerySchema,
      reply: notamReplySchema,
      needs: ['notam'],
      answer: ({ loc }) => notams(loc),
    }),
    '/tfrs': call({
      summary: 'The TFRs near an airport or a route',
      query: tfrQuerySchema,
      reply: tfrReplySchema,
      needs: ['tfr'],
      answer: ({ route }) => tfrs(route),
    }),
    '/airports': call({
      summary: 'The METARs of the last day, TAF, NOTAMs and TFRs of each of several airports',
      query: tafQuerySchema,
      reply: airportsReplySchema,
      needs: ['metar', 'taf', 'stations', 'notam', 'tfr'],
      prepare: ({ ids }) => fillHistory(ids.filter(isAirport)),
      answer: ({ ids }) =>
        Object.fromEntries(ids.filter(isAirport).map((id) => [id, repliesAt(id)])),
    }),
    '/area': call({
      summary: 'Advisories, other stations, guidance and restrictions around airports or a route',
      query: areaQuerySchema,
      reply: areaReplySchema,
      needs: (Object.keys(sources.mirrors) as MirrorName[]).filter((name) => name !== 'tfr'),
      answer: area,
    }),
    '/nearby': call({
      summary: 'The reporting stations within 50 nm',
      query: positionSchema,
      reply: nearbyReplySchema,
      needs: ['metar', 'stations'],
      answer: weather.nearby,
    }),
    '/airspace': call({
      summary: 'Special-use airspace near a route, with its activations',
      query: courseQuerySchema,
      reply: airspaceReplySchema,
      needs: ['airspace', 'notam'],
      pro: true,
      answer: ({ route }) => airspace.along(route),
    }),
    '/winds': call({
      summary: 'Winds aloft along a route',
      query: courseQuerySchema,
      reply: windsReplySchema,
      needs: [],
      pro: true,
      answer: ({ route }) => sources.winds.along(route),
    }),
    '/terrain': call({
      summary: 'The ground along a route',
      query: courseQuerySchema,
      reply: terrainReplySchema,
      needs: [],
      pro: true,
      answer: ({ route }) => sources.terrainAlong(route),
    }),
  };
}
