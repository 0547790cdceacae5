import { randomUUID } from 'node:crypto';
import pg from 'pg';

const serverUrl = process.env.TEST_DATABASE_URL;

/** Whether the tests that need a real PostgreSQL server can run. Under CI they must. */
export function hasPostgres() {
  if (serverUrl) return true;
  const notice = 'TEST_DATABASE_URL is unset, so the tests on a PostgreSQL server cannot run.';
  if (process.env.CI) throw new Error(notice);
  console.warn(notice);
  return false;
}

async function administer(statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on that server. */
export async function createPostgresDatabase() {
  const name = `preflight_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl!), { pathname: name }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}
