import { sql } from 'kysely';
import { startBackend, type BackendOptions } from '../../src/backend';
import { airportData, replaceDirectory } from '../../src/directory';
import type { Standin, StandinOptions } from '../../src/standin';
import { blankDatabase, seedDataFolder } from './blankDatabase';
import { startStandin } from './standin';

interface StackOptions extends Partial<BackendOptions>, StandinOptions {
  /** Another stack's stand-in, for a second instance or a restart. It is left running. */
  standin?: Standin;
  /** Return at once, without waiting for the sources' first load. */
  cold?: boolean;
}

interface CallOptions {
  body?: unknown;
  token?: string;
  headers?: Record<string, string>;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** The real backend on the stand-in, on free loopback ports, with a database in memory. */
export async function startStack(options: StackOptions = {}) {
  if (options.database === 'exclusive' && options.env?.DATA_DIR)
    await seedDataFolder(options.env.DATA_DIR);
  const standin = options.standin ?? (await startStandin(options));
  const closeStandin = () => (options.standin ? undefined : standin.close());
  const backend = await startBackend({
    mode: 'local',
    database: options.database ?? blankDatabase(),
    ...options,
    env: {
      PORT: '0',
      LOG_LEVEL: 'error',
      RATE_LIMIT_PER_MINUTE: '100000000',
      ...standin.env,
      ...options.env,
    },
  }).catch(async (error) => {
    await closeStandin();
    throw error;
  });

  if (!options.cold) await backend.sources.tick();

  async function call(method: string, path: string, { body, token, headers }: CallOptions = {}) {
    const reply = await fetch(backend.url + path, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await reply.text();
    return { status: reply.status, headers: reply.headers, body: text && JSON.parse(text) };
  }

  /** Polls every source now. Reports and advisories that the test set replace the earlier ones. */
  async function refresh() {
    const { context, sources } = backend;
    await sources.tick();
    const [metars, tafs, guided] = ['METAR', 'TAF', 'LAMP'].map(
      standin.weather.takeChangedStations
    );
    await sql`
      with states as (
        update source_states set next_poll_at = 'epoch', revision = revision + 1,
          memo = case source when 'guidance' then '{}' else memo end
        returning source, revision
      )
      update source_entries set items = '[]', revision = states.revision from states
      where states.source = source_entries.source
        and (states.source like 'metar%' and key = any(${metars})
          or states.source = 'taf' and key = any(${tafs})
          or states.source = 'guidance' and key = any(${guided})
          or states.source in ('sigmet', 'cwa', 'gairmet') and ${standin.advisories.takeChanged()})`.execute(
      context.db
    );
    await sources.tick();
  }

  return {
    ...backend,
    refresh,
    standin,
    call,
    /** The body of a GET. */
    get: async (path: string) => (await call('GET', path)).body,
    async close() {
      await backend.close();
      // Test files share their modules, and a published directory is kept in one.
      if (options.env?.CONTENT_DIR) replaceDirectory(airportData);
      await closeStandin();
    },
  };
}
