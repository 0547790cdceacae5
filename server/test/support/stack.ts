import { startBackend, type BackendOptions } from '../../src/backend';
import { startStandin, type Standin } from '../../src/standin';

interface StackOptions extends Partial<BackendOptions> {
  replay?: string[];
  /** Another stack's stand-in, for a second instance or a restart. It is left running. */
  standin?: Standin;
}

interface CallOptions {
  body?: unknown;
  token?: string;
  headers?: Record<string, string>;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** The real backend on the stand-in, on free loopback ports, with a database in memory. */
export async function startStack(options: StackOptions = {}) {
  const standin = options.standin ?? (await startStandin(options));
  const closeStandin = () => (options.standin ? undefined : standin.close());
  const backend = await startBackend({
    mode: 'local',
    database: 'memory',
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

  return {
    ...backend,
    standin,
    call,
    /** The body of a GET. */
    get: async (path: string) => (await call('GET', path)).body,
    async close() {
      await backend.close();
      await closeStandin();
    },
  };
}
