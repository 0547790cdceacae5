import { setTimeout as sleep } from 'node:timers/promises';
import { errorReplySchema } from '@preflight/core/api';
import { MINUTE, SECOND } from '@preflight/core/time';
import type { FastifyRequest, preValidationHookHandler } from 'fastify';
import { LRUCache } from 'lru-cache';
import { requirePro } from '../billing';
import type { ServerContext } from '../context';
import { security, type App } from '../http';
import type { Sources } from '../sources';
import { briefingCalls, type Call } from './calls';
import { keepCompressedReplies, ReadyReply } from './readyReply';

/** Both together stay inside the app's ten-second timeout. */
const FIRST_LOAD_WAIT = 6 * SECOND;
const HISTORY_WAIT = 1.5 * SECOND;
const CACHE_CHARACTERS = 32_000_000;
/** Each reply is compressed, in one piece, so that it can be kept and sent again with no work. */
const compress = { threshold: 0, syncThreshold: CACHE_CHARACTERS };

const keyOf = ({ headers, url }: FastifyRequest) => `${url} ${headers['accept-encoding']}`;

const atMost = (ms: number, work: Promise<unknown>) =>
  Promise.race([work, sleep(ms, undefined, { ref: false })]);

export async function registerBriefing(app: App, context: ServerContext, sources: Sources) {
  const { clock } = context;
  const proOnly = async (request: FastifyRequest) => void (await requirePro(context, request));
  const calls = briefingCalls(sources, clock);
  const cache = new LRUCache<string, { stamp: string; ready: ReadyReply }>({
    maxSize: CACHE_CHARACTERS,
    sizeCalculation: ({ ready }, key) => ready.json.length + key.length,
  });

  function serve(path: string, call: Call): void {
    const mirrors = call.needs.flatMap((name) => sources.mirrors[name] ?? []);
    let loading: Promise<unknown> | undefined = Promise.all(mirrors.map(({ settled }) => settled));
    void loading.then(() => (loading = undefined));
    const isLoading = () => loading && !mirrors.every((mirror) => mirror.status().ok);
    // Reports and notices begin and end on the minute, so only then does time alone change a reply.
    function stampNow(): string {
      const now = clock();
      return mirrors.reduce(
        (all, one) => `${all} ${one.stamp(now)}`,
        `${Math.floor(now / MINUTE)}`
      );
    }
    // An address that has been answered is a valid one.
    const reuse: preValidationHookHandler = (request, reply, done) => {
      const cached = cache.get(keyOf(request));
      if (cached?.stamp === stampNow() && !isLoading()) cached.ready.send(request, reply);
      else done();
    };
    const schema = {
      summary: call.summary,
      tags: ['briefing'],
      ...(call.pro && { security }),
      querystring: call.query,
      response: { 200: call.reply, '4xx': errorReplySchema },
    };
    const preValidation = call.pro ? [proOnly, reuse] : reuse;

    app.get(path, { schema, preValidation, compress }, async (request, reply) => {
      const { query } = request;
      if (isLoading()) await atMost(FIRST_LOAD_WAIT, loading!);
      const preparing = call.prepare?.(query);
      if (preparing) await atMost(HISTORY_WAIT, preparing);
      const stamp = stampNow();
      const ready = new ReadyReply(await call.answer(query));
      // One that had to wait for history may still lack it.
      if (mirrors.length > 0 && !preparing) cache.set(keyOf(request), { stamp, ready });
      return ready.send(request, reply);
    });
  }

  keepCompressedReplies(app);
  for (const [path, call] of Object.entries(calls)) serve(path, call);
}
