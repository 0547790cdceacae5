import { setTimeout as sleep } from 'node:timers/promises';
import { fromIso, SECOND } from '@preflight/core/time';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from './context';
import type { App } from './http';
import type { Sources } from './sources';

const DATABASE_WAIT = 2 * SECOND;

const healthSchema = z.object({
  /** The database answers and takes writes, and every source is current. */
  ok: z.boolean(),
  database: z.boolean(),
  /** False while the database refuses writes, and until what it refused has been saved. */
  saving: z.boolean(),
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
  const passes = (query: RawBuilder<unknown>) => query.execute(db).then(Boolean, () => false);
  // A full disk or a read-only server refuses even a write that changes no row.
  const ask = async () => ({
    database: await passes(sql`select 1`),
    writable: await passes(sql`update source_states set error = null where false`),
  });
  // Checks share one probe, so that any number of them cannot crowd the database.
  let probe: ReturnType<typeof ask> | undefined;
  const answers = () => (probe ??= ask().finally(() => (probe = undefined)));

  app.get('/health', { schema, config: { rateLimit: false } }, async (_request, reply) => {
    const silence = sleep(DATABASE_WAIT, { database: false, writable: false }, { ref: false });
    const { database, writable } = await Promise.race([answers(), silence]);
    const saving = writable && Object.values(mirrors).every(({ isSaved }) => isSaved);
    const statuses = Object.entries(mirrors).map(([name, mirror]) => {
      const status = mirror.status();
      const { fetchedAt } = status;
      const ageSeconds = fetchedAt ? Math.round((clock() - fromIso(fetchedAt)) / SECOND) : null;
      return [name, { ...status, ageSeconds }] as const;
    });
    const ok = database && saving && statuses.every(([, status]) => status.ok);
    return reply
      .code(database ? 200 : 503)
      .send({ ok, database, saving, sources: Object.fromEntries(statuses) });
  });
}
