import { setTimeout as sleep } from 'node:timers/promises';
import { errorReplySchema } from '@preflight/core/api';
import { SECOND } from '@preflight/core/time';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { requirePro } from '../billing';
import type { ServerContext } from '../context';
import { security, type App } from '../http';
import type { Sources } from '../sources';
import { briefingCalls, type Call } from './calls';

/** Both together stay inside the app's ten-second timeout. */
const FIRST_LOAD_WAIT = 6 * SECOND;
const HISTORY_WAIT = 1.5 * SECOND;
/** A reply is reused until a source changes, and for no longer than this. */
const REUSE_MS = 5 * SECOND;
const CACHE_CHARACTERS = 16_000_000;

const atMost = (ms: number, work: Promise<unknown>) =>
  Promise.race([work, sleep(ms, undefined, { ref: false })]);

export async function registerBriefing(app: App, context: ServerContext, sources: Sources) {
  const { clock } = context;
  const proOnly = async (request: FastifyRequest) => void (await requirePro(context, request));
  const calls = briefingCalls(sources, clock);
  const cache = new LRUCache<string, { stamp: string; json: string }>({
    maxSize: CACHE_CHARACTERS,
    sizeCalculation: ({ json }, key) => json.length + key.length,
  });

  function serve(path: string, call: Call): void {
    const mirrors = call.needs.map((name) => sources.mirrors[name]);
    let loading: Promise<unknown> | undefined = Promise.all(mirrors.map(({ settled }) => settled));
    void loading.then(() => (loading = undefined));
    const stampNow = () => `${sources.revision()} ${Math.floor(clock() / REUSE_MS)}`;
    const schema = {
      summary: call.summary,
      tags: ['briefing'],
      ...(call.pro && { security }),
      querystring: call.query,
      response: { 200: call.reply, '4xx': errorReplySchema },
    };
    const preValidation = call.pro ? proOnly : [];

    app.get(path, { schema, preValidation }, async (request, reply) => {
      const { query } = request;
      if (mirrors.length === 0) return call.answer(query);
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

  for (const [path, call] of Object.entries(calls)) serve(path, call);
}
