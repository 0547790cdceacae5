import { fromIso, SECOND } from '@preflight/core/time';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from './context';
import type { App } from './http';
import type { Sources } from './sources';

const healthSchema = z.object({
  /** The database answers and every source is current. */
  ok: z.boolean(),
  database: z.boolean(),
  sources: z.record(
    z.string(),
    z.object({
      ok: z.boolean(),
      fetchedAt: z.string().nullish(),
      ageSeconds: z.number().nullable(),
      errorMessage: z.string().nullish(),
    })
  ),
});

/** Only a lost database is a 503: a restart cannot fix an upstream. */
export async function registerHealth(app: App, { db, clock }: ServerContext, { mirrors }: Sources) {
  const schema = {
    summary: 'The state of the database and the age of each source',
    response: { 200: healthSchema, 503: healthSchema },
  };
  app.get('/health', { schema }, async (_request, reply) => {
    const database = await sql`select 1`.execute(db).then(Boolean, () => false);
    const statuses = Object.entries(mirrors).map(([name, mirror]) => {
      const status = mirror.status();
      const { fetchedAt } = status;
      const ageSeconds = fetchedAt ? Math.round((clock() - fromIso(fetchedAt)) / SECOND) : null;
      return [name, { ...status, ageSeconds }] as const;
    });
    const ok = database && statuses.every(([, status]) => status.ok);
    return reply
      .code(database ? 200 : 503)
      .send({ ok, database, sources: Object.fromEntries(statuses) });
  });
}
