import type { Instant } from '@preflight/core/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './db';
import type { Env } from './settings';

export type Clock = () => Instant;

/** `serve` has production defaults, `local` is `npm start`, and `demo` runs on the stand-in. */
export const MODES = {
  serve: { demo: false, testBilling: false, defaultLogLevel: 'info' },
  local: { demo: false, testBilling: true, defaultLogLevel: 'warn' },
  demo: { demo: true, testBilling: true, defaultLogLevel: 'warn' },
} as const;

export type Mode = keyof typeof MODES;

/** What every feature of the backend is given. */
export interface ServerContext {
  db: Database;
  env: Env;
  clock: Clock;
  /** The data is made up: every reply is labelled so, and none is stored with live data. */
  demo: boolean;
  /** Test codes and local purchases work. */
  testBilling: boolean;
  log: FastifyBaseLogger;
}

/** Runs `work` with a context whose `db` is one transaction. */
export const inTransaction = <Result>(
  context: ServerContext,
  work: (inside: ServerContext) => Promise<Result>
) => context.db.transaction().execute((db) => work({ ...context, db }));
