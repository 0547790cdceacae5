import { errorReplySchema } from '@preflight/core/api';
import type { Fetcher } from '@preflight/core/sources';
import { SECOND } from '@preflight/core/time';
import type { Clock } from '../context';

const TIMEOUT = 10 * SECOND;

export interface Origin {
  server?: string;
  demo?: boolean;
  replay?: string[];
}

export interface Backend {
  fetcher: Fetcher;
  clock: Clock;
  /** Whether what it has answered is not for flight. */
  isDemo(): boolean;
}

function overHttp(server: string, clock: Clock): Backend {
  let demo = false;
  const fetcher: Fetcher = async (path, query, schema) => {
    const url = `${server}${path}?${new URLSearchParams(query)}`;
    const reply = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT) }).catch(() => {
      throw new Error(`${server} did not answer.`);
    });
    demo ||= reply.headers.get('x-preflight-demo') === '1';
    const body: unknown = await reply.json().catch(() => undefined);
    const parsed = schema.safeParse(body);
    if (reply.ok && parsed.success) return parsed.data;
    const refusal = errorReplySchema.safeParse(body).data?.message;
    throw new Error(refusal ?? `${server} gave no usable reply (HTTP ${reply.status}).`);
  };
  return { fetcher, clock, isDemo: () => demo };
}

/** A running backend, or else the sources in this process, for as long as `use` takes. */
export async function withBackend(
  { server, demo = false, replay }: Origin,
  clock: Clock,
  use: (backend: Backend) => Promise<void>
): Promise<void> {
  if (server) return use(overHttp(server, clock));
  const { withFetcher } = await import('../briefing/inProcess');
  return withFetcher({ env: process.env, demo, replay, clock }, (fetcher) =>
    use({ fetcher, clock, isDemo: () => demo || replay !== undefined })
  );
}
