import {
  errorReplySchema,
  metarReplySchema,
  nearbyReplySchema,
  notamReplySchema,
  tafReplySchema,
  tfrReplySchema,
} from '@preflight/core/api';
import { SECOND } from '@preflight/core/time';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';
import type { ServerContext } from '../context';
import type { App } from '../http';
import type { Sources } from '../sources';
import {
  metarQuerySchema,
  notamQuerySchema,
  positionSchema,
  tafQuerySchema,
  tfrQuerySchema,
} from './queries';
import { createReplies } from './replies';

/** Both together stay inside the app's ten-second timeout. */
const FIRST_LOAD_WAIT = 6 * SECOND;
const HISTORY_WAIT = 1.5 * SECOND;
/** A reply is reused until a source changes, and for no longer than this. */
const REUSE_MS = 5 * SECOND;
const CACHE_CHARACTERS = 16_000_000;

type MirrorName = keyof Sources['mirrors'];

interface Call<Query> {
  summary: string;
  query: z.ZodType<Query>;
  reply: z.ZodType;
  needs: MirrorName[];
  prepare?(query: Query): Promise<unknown> | undefined;
  answer(query: Query): unknown;
}

const atMost = (ms: number, work: Promise<unknown>) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    void work.then(resolve).finally(() => clearTimeout(timer));
  });

export async function registerBriefing(app: App, { clock }: ServerContext, sources: Sources) {
  const replies = createReplies(sources, clock);
  const cache = new LRUCache<string, { stamp: string; json: string }>({
    maxSize: CACHE_CHARACTERS,
    sizeCalculation: ({ json }, key) => json.length + key.length,
  });

  function serve<Query>(path: string, call: Call<Query>): void {
    const mirrors = call.needs.map((name) => sources.mirrors[name]);
    let loading: Promise<unknown> | undefined = Promise.all(mirrors.map(({ settled }) => settled));
    void loading.then(() => (loading = undefined));
    const stampNow = () => `${sources.revision()} ${Math.floor(clock() / REUSE_MS)}`;
    const schema = {
      summary: call.summary,
      tags: ['briefing'],
      querystring: call.query,
      response: { 200: call.reply, '4xx': errorReplySchema },
    };

    app.get(path, { schema }, async (request, reply) => {
      const query = request.query as Query;
      if (loading && !mirrors.every((mirror) => mirror.status().ok)) {
        await atMost(FIRST_LOAD_WAIT, loading);
      }
      let cached = cache.get(request.url);
      if (cached?.stamp !== stampNow()) {
        const preparing = call.prepare?.(query);
        if (preparing) await atMost(HISTORY_WAIT, preparing);
        cached = { stamp: stampNow(), json: JSON.stringify(call.answer(query)) };
        cache.set(request.url, cached);
      }
      return reply.type('application/json').header('cache-control', 'no-store').send(cached.json);
    });
  }

  serve('/metar', {
    summary: 'The latest METAR of each airport, or those of the last hours',
    query: metarQuerySchema,
    reply: metarReplySchema,
    needs: ['metar', 'stations'],
    prepare: ({ ids, hours }) => (hours > 0 ? replies.fillHistory(ids) : undefined),
    answer: ({ ids, hours }) => replies.metar(ids, hours),
  });
  serve('/taf', {
    summary: "The periods of each airport's TAF",
    query: tafQuerySchema,
    reply: tafReplySchema,
    needs: ['taf', 'stations'],
    answer: ({ ids }) => replies.taf(ids),
  });
  serve('/notams', {
    summary: "An airport's current and upcoming NOTAMs, closures first",
    query: notamQuerySchema,
    reply: notamReplySchema,
    needs: ['notam'],
    answer: ({ loc }) => replies.notams(loc),
  });
  serve('/tfrs', {
    summary: 'The TFRs near an airport or a route',
    query: tfrQuerySchema,
    reply: tfrReplySchema,
    needs: ['tfr'],
    answer: ({ route }) => replies.tfrs(route),
  });
  serve('/nearby', {
    summary: 'The reporting stations within 50 nm',
    query: positionSchema,
    reply: nearbyReplySchema,
    needs: ['metar', 'stations'],
    answer: replies.nearby,
  });
}
