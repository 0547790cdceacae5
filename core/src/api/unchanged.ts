import { fromIso, toIso } from '../time';

// A source's `fetchedAt` moves with every poll while its data does not. So a reply's ETag covers
// all but those times, `ok` included, and they travel in a header that a 304 has too.

export const FETCH_TIMES_HEADER = 'x-fetched';

const REPLIES_HELD = 24;

type Status = { source?: string; fetchedAt?: string | null };

/** A copy of a body with each status changed. Lists hold records, and no statuses. */
function mapStatuses(body: unknown, change: (status: Status) => Status): unknown {
  if (typeof body !== 'object' || !body || Array.isArray(body)) return body;
  return Object.fromEntries(
    Object.entries(body).map(([key, value]) => [
      key,
      key === 'status' ? change(value) : mapStatuses(value, change),
    ])
  );
}

/** The header's value, in milliseconds since 1970: "metar=1804690800000,taf=1804690680000". */
export function fetchTimesOf(body: unknown): string {
  const times = new Set<string>();
  mapStatuses(body, (status) => {
    if (status.fetchedAt) times.add(`${status.source}=${fromIso(status.fetchedAt)}`);
    return status;
  });
  return [...times].join();
}

/** What the ETag of a reply is made from. */
export const withoutFetchTimes = (json: string): string => json.replace(/"fetchedAt":"[^"]*"/g, '');

function withFetchTimes(body: unknown, header: string): unknown {
  const times = new Map(
    [...header.matchAll(/(\w+)=(\d+)/g)].map(([, source, ms]) => [source, toIso(Number(ms))])
  );
  return mapStatuses(body, (status) => ({
    ...status,
    fetchedAt: times.get(status.source) ?? status.fetchedAt,
  }));
}

interface HttpReply {
  status: number;
  headers: Record<string, unknown>;
  data: unknown;
}

/**
 * Gives a function that makes a call, and always has its whole body. It holds the last few replies
 * itself, since an HTTP cache would keep their old times.
 */
export function conditionalCaller() {
  const held = new Map<string, { etag: string; data: unknown }>();
  return async <Reply extends HttpReply>(
    key: string,
    send: (headers: Record<string, string>) => Promise<Reply>
  ): Promise<Reply> => {
    const last = held.get(key);
    const reply = await send(last ? { 'If-None-Match': last.etag } : {});
    const { etag, [FETCH_TIMES_HEADER]: times } = reply.headers;
    held.delete(key);
    if (typeof etag !== 'string' || typeof times !== 'string') return reply;
    const data = last && reply.status === 304 ? withFetchTimes(last.data, times) : reply.data;
    held.set(key, { etag, data });
    if (held.size > REPLIES_HELD) held.delete(held.keys().next().value!);
    return { ...reply, data };
  };
}
