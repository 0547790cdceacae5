import { z } from 'zod';
import type { SourceName } from '../api';
import { fromIso } from '../time';
import { sourcesFor, type Replies } from './list';
import type { Reply, Scope, Source, Use } from './source';

/** Makes one GET of the backend, and checks its body against the schema. */
export type Fetcher = <Body>(
  path: string,
  query: Record<string, string>,
  schema: z.ZodType<Body>
) => Promise<Body>;

export const failedReply = (source: SourceName, errorMessage: string) => ({
  data: [],
  status: { source, ok: false, errorMessage },
});

type Body = Record<string, unknown>;

const isBody = (value: unknown): value is Body =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Each source checks its own part. */
const bodySchema = z.custom<Body>(isBody);

/** A reply need not name its source, and a lone record need not come in a list. */
function completed(reply: unknown, source: SourceName) {
  if (!isBody(reply) || !isBody(reply.status)) return undefined;
  const data = isBody(reply.data) ? [reply.data] : reply.data;
  return { ...reply, data, status: { ...reply.status, source } };
}

/** Gives a function that reads one source. Whatever goes wrong becomes that source's failure. */
export function sourceReader(fetcher: Fetcher) {
  const calls = new Map<string, Promise<Body>>();
  return async <Query>({ name, reply }: Source, use: Use<Query>, query: Query): Promise<Reply> => {
    try {
      const call = use.call(query);
      const key = JSON.stringify(call);
      if (!calls.has(key)) calls.set(key, fetcher(call.path, call.query, bodySchema));
      const body = await calls.get(key)!;
      return (
        reply.safeParse(completed(use.pick ? use.pick(body, query) : body, name)).data ??
        failedReply(name, 'The Preflight service sent a reply that could not be read.')
      );
    } catch (error) {
      return failedReply(name, error instanceof Error ? error.message : String(error));
    }
  };
}

/** The reply of each source of one kind of briefing. */
export async function collectReplies<S extends Scope>(
  scope: S,
  read: (source: Source & Required<Pick<Source, S>>) => Reply | Promise<Reply>
): Promise<Replies> {
  const entries = sourcesFor(scope).map(async (source) => [source.name, await read(source)]);
  return Object.fromEntries(await Promise.all(entries));
}

/** A source that failed keeps its failure, with the newer of its own data and the cached copy. */
export function withCachedReplies<Snapshot extends Replies & { takenAt: string }>(
  scope: Scope,
  fresh: Snapshot,
  cached: Snapshot
): Snapshot {
  const restored = sourcesFor(scope).flatMap(({ name }) => {
    const [reply, copy] = [fresh[name], cached[name]];
    const copiedAt = copy?.status.fetchedAt ?? (copy?.status.ok && cached.takenAt);
    if (!reply || reply.status.ok || !copiedAt) return [];
    const { fetchedAt } = reply.status;
    if (reply.data.length > 0 && fetchedAt && fromIso(fetchedAt) >= fromIso(copiedAt)) return [];
    return [[name, { ...copy, status: { ...reply.status, fetchedAt: copiedAt } }]];
  });
  return { ...fresh, ...Object.fromEntries(restored) };
}
