import { resolve } from 'node:path';
import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import { registerAccounts } from './accounts';
import { findCaller } from './accounts/sessions';
import { registerBilling } from './billing';
import { registerBriefing } from './briefing/routes';
import { registerContent } from './content';
import { MODES, type Clock, type Mode, type ServerContext } from './context';
import { openDatabase, type DatabaseAccess } from './db';
import { registerHealth } from './health';
import { registerHistory } from './history';
import { createApp, httpSettingsSchema, type App } from './http/app';
import { registerNarration } from './narration';
import { registerPlanning } from './planning';
import { readSettings, type Env } from './settings';
import { startSources, type Sources } from './sources';

const FEATURES = [
  registerBriefing,
  registerContent,
  registerHealth,
  registerAccounts,
  registerBilling,
  registerPlanning,
  registerHistory,
  registerNarration,
];

export interface BackendOptions {
  env: Env;
  mode: Mode;
  database: DatabaseAccess;
  clock?: Clock;
  /** The built browser preview, to serve at `/`. */
  previewDir?: string;
}

export interface Backend {
  url: string;
  app: App;
  context: ServerContext;
  sources: Sources;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { env, mode, clock = Date.now, previewDir } = options;
  const settings = readSettings(httpSettingsSchema, env);
  const { demo, testBilling, defaultLogLevel } = MODES[mode];
  const app = await createApp(
    { LOG_LEVEL: defaultLogLevel, ...settings },
    demo,
    async (request) => (await findCaller(db, request))?.installId
  );
  const db = await openDatabase(env, options.database);
  const context: ServerContext = { db, env, clock, demo, testBilling, log: app.log };
  let sources: Sources | undefined;
  const close = async () => {
    await Promise.all([app.close(), sources?.stop()]);
    await db.destroy();
  };

  try {
    const started = (sources = startSources(context));
    await app.register(compress, {
      encodings: ['gzip'],
      threshold: 2048,
      globalDecompression: false,
    });
    for (const feature of FEATURES)
      await app.register((scope: App) => feature(scope, context, started));
    if (previewDir) await app.register(fastifyStatic, { root: resolve(previewDir) });
    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    return { url, app, context, sources, close };
  } catch (error) {
    await close();
    throw error;
  }
}
