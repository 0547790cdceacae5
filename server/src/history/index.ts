import {
  HISTORY_LIMITS,
  historyChangesQuerySchema,
  historyChangesReplySchema,
  historyDeletionSchema,
  historyDownloadReplySchema,
  historyDownloadSchema,
  historyUploadReplySchema,
  historyUploadSchema,
} from '@preflight/core/api';
import type { FastifyRequest } from 'fastify';
import { otherAccount, requireAccount } from '../accounts';
import { requirePro } from '../billing';
import type { ServerContext } from '../context';
import { HttpError, security, type App } from '../http';
import { changesAfter, deleteBriefings, readBodies, storeBriefings } from './briefings';

/** A character of JSON takes up to three bytes. */
const UPLOAD_BYTES = 3 * (HISTORY_LIMITS.batchSize + HISTORY_LIMITS.briefingSize);
const DELETE_PATH = '/history/delete';

export async function registerHistory(app: App, context: ServerContext): Promise<void> {
  const { db, demo } = context;

  // Before the body is read, so that a caller without Pro costs next to nothing.
  app.decorateRequest('accountId', '');
  app.addHook('onRequest', async (request) => {
    // What an account stored is its own to delete, with or without Pro.
    if (request.routeOptions.url !== DELETE_PATH) await requirePro(context, request);
    request.setDecorator('accountId', (await requireAccount(context, request)).accountId);
  });

  function accountOf(request: FastifyRequest, { userId }: { userId: string }): string {
    if (userId === request.getDecorator('accountId')) return userId;
    throw otherAccount();
  }

  app.post(
    '/history/upload',
    {
      bodyLimit: UPLOAD_BYTES,
      schema: {
        summary: 'Adds briefings to the history of the account',
        security,
        body: historyUploadSchema,
        response: { 200: historyUploadReplySchema },
      },
    },
    async (request) => {
      const { briefings } = request.body;
      const accountId = accountOf(request, request.body);
      if (briefings.some((briefing) => briefing.demo !== demo)) {
        throw new HttpError(409, 'demo_mismatch', 'Demo and live briefings are kept apart.');
      }
      return { refused: await storeBriefings(context, accountId, briefings) };
    }
  );

  app.post(
    DELETE_PATH,
    { schema: { summary: 'Deletes briefings for good', security, body: historyDeletionSchema } },
    async (request) => {
      await deleteBriefings(context, accountOf(request, request.body), request.body.ids);
      return {};
    }
  );

  app.get(
    '/history/changes',
    {
      schema: {
        summary: 'What was saved and deleted after a revision',
        security,
        querystring: historyChangesQuerySchema,
        response: { 200: historyChangesReplySchema },
      },
    },
    (request) => changesAfter(db, accountOf(request, request.query), request.query.after)
  );

  app.post(
    '/history/download',
    {
      schema: {
        summary: 'The briefings with these ids, less any that are gone',
        security,
        body: historyDownloadSchema,
        response: { 200: historyDownloadReplySchema },
      },
    },
    async (request) => {
      const bodies = await readBodies(db, accountOf(request, request.body), request.body.ids);
      if (!bodies) throw new HttpError(413, 'too_large', 'Ask for fewer briefings at a time.');
      return { briefings: bodies.map((body) => JSON.parse(body!)) };
    }
  );
}
