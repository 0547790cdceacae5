import type { Instant } from '@preflight/core/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './db';
import type { Env } from './settings';

export type Clock = () => Instant;

/** `serve` has production defaults, `local` is `npm start`, and `demo` runs on the stand-in. */
export type Mode = 'serve' | 'local' | 'demo';

/** What every feature of the backend is given. */
export interface ServerContext {
  db: Database;
  env: Env;
  clock: Clock;
  mode: Mode;
  log: FastifyBaseLogger;
}
