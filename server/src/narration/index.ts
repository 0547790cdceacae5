import {
  errorReplySchema,
  narrationReplySchema,
  narrationRequestSchema,
} from '@preflight/core/api';
import { formatDuration, HOUR, MINUTE } from '@preflight/core/time';
import { requirePro } from '../billing';
import type { ServerContext } from '../context';
import { HttpError, type App } from '../http';
import { UpstreamError } from '../sources/upstream';
import { objectionTo } from './guard';
import { openModel } from './model';

const BRIEFS_PER_HOUR = 30;
const MOST_AT_ONCE = 8;

export async function registerNarration(app: App, context: ServerContext): Promise<void> {
  const retell = openModel(context.env);
  const countBrief = app.createRateLimit({
    max: BRIEFS_PER_HOUR,
    timeWindow: HOUR,
    keyGenerator: async (request) => `narration:${(await requirePro(context, request)).ownerId}`,
  });
  let underWay = 0;

  app.post(
    '/narration',
    {
      onRequest: async (request) => void (await requirePro(context, request)),
      schema: {
        summary: "A briefing's facts, retold by the operator's language model",
        security: [{ bearer: [] }],
        body: narrationRequestSchema,
        response: { 200: narrationReplySchema, default: errorReplySchema },
      },
    },
    async (request, reply) => {
      if (!retell) return { text: null };
      const count = await countBrief(request);
      if (!count.isAllowed && count.isExceeded) {
        const wait = formatDuration(Math.max(MINUTE, count.ttl));
        throw new HttpError(
          429,
          'too_many_requests',
          `The limit is ${BRIEFS_PER_HOUR} an hour. Try again in ${wait}.`
        );
      }
      if (underWay >= MOST_AT_ONCE)
        throw new HttpError(503, 'model_busy', 'The language model is busy. Try again shortly.');

      const caller = new AbortController();
      reply.raw.once('close', () => caller.abort());
      underWay++;
      const text = await retell(request.body.facts, caller.signal)
        .catch((error: unknown) => {
          throw error instanceof UpstreamError
            ? new HttpError(502, 'model_failed', error.message)
            : error;
        })
        .finally(() => underWay--);

      const objection = objectionTo(text, request.body);
      if (!objection) return { text };
      request.log.warn({ objection }, 'A reply of the language model was rejected.');
      throw new HttpError(
        502,
        'reply_rejected',
        'The language model wrote something that is not in the briefing.'
      );
    }
  );
}
