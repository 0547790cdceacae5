import { PostgresDialect, type PostgresPool } from 'kysely';

interface SessionResult {
  command: string;
  rowCount: number;
  rows: unknown[];
}

/** Sole use of a database that has one connection, until it is released. */
export interface Session {
  query(sql: string, parameters: readonly unknown[]): Promise<SessionResult>;
  release(): void;
}

/** The part of node-postgres's pool that Kysely uses. */
export interface SessionPool {
  connect(): Promise<Session>;
  end(): Promise<void>;
}

export const sessionDialect = (pool: SessionPool) =>
  new PostgresDialect({ pool: pool as unknown as PostgresPool });
