import { join } from 'node:path';
import { airportDataSchema } from '@preflight/core/airports';
import {
  CONTENT_NAMES,
  contentVersionsSchema,
  MAX_CONTENT_BYTES,
  type ContentName,
} from '@preflight/core/api';
import library from '@preflight/core/data/endorsements.json' with { type: 'json' };
import { endorsementLibrarySchema } from '@preflight/core/endorsements';
import { MINUTE } from '@preflight/core/time';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { dataFolder } from '../db';
import { airportData, replaceDirectory } from '../directory';
import type { App } from '../http';
import { readSettings } from '../settings';
import { openPublication } from './publication';

const settingsSchema = z.object({ CONTENT_DIR: z.string().optional() });

export async function registerContent(app: App, context: ServerContext): Promise<void> {
  const { env, demo } = context;
  const folder = readSettings(settingsSchema, env).CONTENT_DIR ?? join(dataFolder(env), 'content');
  const fileOf = (name: ContentName) => ({
    path: join(folder, `${name}.json`),
    maxBytes: MAX_CONTENT_BYTES[name],
  });
  const published = {
    airports: openPublication(context, {
      ...fileOf('airports'),
      schema: airportDataSchema,
      bundled: airportData,
      onReplaced: replaceDirectory,
    }),
    endorsements: openPublication(context, {
      ...fileOf('endorsements'),
      schema: endorsementLibrarySchema,
      bundled: endorsementLibrarySchema.parse(library),
    }),
  };

  const refresh = () => Promise.all(CONTENT_NAMES.map((name) => published[name].refresh()));
  await refresh();
  // An instance that no phone asks for versions must still come to know the new airports.
  const timer = setInterval(refresh, MINUTE).unref();
  app.addHook('onClose', async () => clearInterval(timer));

  const schema = {
    summary: 'The versions of the airport directory and the endorsement library',
    response: { 200: contentVersionsSchema },
  };
  app.get('/content/version', { schema }, async () => {
    await refresh();
    return {
      demo,
      airports: published.airports.current().offer,
      endorsements: published.endorsements.current().offer,
    };
  });

  for (const name of CONTENT_NAMES) {
    const options = { schema: { summary: `The newest ${name}.json` }, compress: false as const };
    app.get(`/content/${name}`, options, async (request, reply) => {
      await published[name].refresh();
      const { json, gzipped } = published[name].current();
      reply
        .type('application/json')
        .headers({ vary: 'accept-encoding', 'cache-control': 'no-store' });
      if (!request.headers['accept-encoding']?.includes('gzip')) return json;
      reply.header('content-encoding', 'gzip');
      return gzipped();
    });
  }
}
