import type { Fetcher } from '@preflight/core/sources';
import type { Clock } from '../context';
import { openDatabase } from '../db';
import { terrainFolder } from '../planning/settings';
import type { Env } from '../settings';
import { startSources } from '../sources';
import { briefingCalls } from './calls';

export interface InProcessOptions {
  env: Env;
  /** Use the stand-in's made-up data. */
  demo?: boolean;
  /** Use the captured replies in these folders. */
  replay?: string[];
  clock?: Clock;
}

/**
 * Runs the sources in this process until `use` returns. On live data it shares the server's
 * database, whether or not the server runs, and so keeps to the same upstream limits.
 */
export async function withFetcher<Result>(
  { env, demo = false, replay, clock = Date.now }: InProcessOptions,
  use: (fetcher: Fetcher) => Result | Promise<Result>
): Promise<Result> {
  const closers: (() => Promise<unknown>)[] = [];
  try {
    const standin =
      demo || replay?.length
        ? await (await import('../standin')).startStandin({ replay, clock })
        : undefined;
    if (standin) closers.push(standin.close);
    // A database takes seconds to start, and the stand-in has no limits to share.
    const db = standin ? undefined : await openDatabase(env);
    if (db) closers.push(() => db.destroy());
    // Each failure is in the status of a reply, so nothing is logged.
    const log = { warn() {} };
    const terrain = replay && { TERRAIN_DIR: terrainFolder(env) };
    const settings = standin ? { ...standin.env, ...terrain } : env;
    const sources = startSources({ db, clock, demo, log, env: settings });
    closers.push(sources.stop);
    await sources.tick();
    const calls = briefingCalls(sources, clock);
    return await use(async (path, query, schema) => {
      const call = calls[path];
      if (!call) throw new Error(`The backend has no call ${path}.`);
      return schema.parse(await call.answer(call.query.parse(query)));
    });
  } finally {
    for (const close of closers.reverse()) await close();
  }
}
