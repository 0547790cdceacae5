import { pipeline, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { HOUR, MINUTE, SECOND } from '@preflight/core/time';
import { z } from 'zod';
import { baseUrlSchema, readSettings, type Env } from '../settings';

export const WEATHER_SERVICE = 'The weather service';
export const MEGABYTE = 1024 * 1024;
/** For a call that a pilot waits on: under the app's own 10 seconds, so the real cause is shown. */
export const UPSTREAM_TIMEOUT_MS = 8 * SECOND;
/** The most that a `Retry-After` is obeyed for. */
export const LONGEST_PAUSE = HOUR;

const settingsSchema = z.object({
  WEATHER_URL: baseUrlSchema.default('https://aviationweather.gov'),
});

export const weatherUrl = (env: Env): string => readSettings(settingsSchema, env).WEATHER_URL;

/** Its message is a sentence for the pilot, and holds nothing that the upstream sent. */
export class UpstreamError extends Error {
  constructor(
    message: string,
    readonly detail: { status?: number; retryAfterMs?: number; cause?: unknown } = {}
  ) {
    super(message);
  }
}

/** The HTTP status that a call failed with, if it got one. */
export const statusOf = (error: unknown) =>
  error instanceof UpstreamError ? error.detail.status : undefined;

export interface UpstreamRequest extends Pick<RequestInit, 'method' | 'body' | 'signal'> {
  /** The subject of error messages. */
  service?: string;
  headers?: Record<string, string>;
  /** For the whole exchange. */
  timeoutMs?: number;
  /** After unzipping. */
  maxBytes?: number;
  /** The body is a gzip file. */
  gzipped?: boolean;
  /** The body that a 204 stands for. An empty body with a 200 is still a fault. */
  whenNone?: string;
}

export const unreadable = (service: string, cause?: unknown) =>
  new UpstreamError(`${service} sent a reply that could not be read.`, { cause });

/** `Retry-After` is a number of seconds, or a date by the service's own clock. */
function pauseAsked(headers: Headers): number {
  const asked = headers.get('retry-after') ?? '';
  const sentAt = Date.parse(headers.get('date') ?? '') || Date.now();
  const ms = /^\d+$/.test(asked) ? Number(asked) * SECOND : Date.parse(asked) - sentAt;
  return ms > 0 ? Math.min(ms, LONGEST_PAUSE) : 0;
}

function statusError(service: string, { status, headers }: Response): UpstreamError {
  const retryAfterMs = pauseAsked(headers) || (status === 429 ? MINUTE : 0);
  const what = status === 429 ? 'is limiting our requests' : `answered with an error (${status})`;
  return new UpstreamError(`${service} ${what}.`, { status, retryAfterMs });
}

/** The body of a successful reply, piece by piece. Every failure is an `UpstreamError`. */
export async function* streamUpstream(
  url: string,
  request: UpstreamRequest = {}
): AsyncGenerator<Uint8Array> {
  const { service = WEATHER_SERVICE, timeoutMs = 20 * SECOND, maxBytes = 16 * MEGABYTE } = request;
  const exchange = new AbortController();
  const abort = () => exchange.abort();
  const timer = setTimeout(abort, timeoutMs);
  request.signal?.addEventListener('abort', abort);
  let answered = false;
  try {
    request.signal?.throwIfAborted();
    const reply = await fetch(url, {
      method: request.method,
      body: request.body,
      headers: { 'user-agent': 'Preflight/1.0 (pilot weather briefings)', ...request.headers },
      signal: exchange.signal,
    });
    answered = true;
    if (!reply.ok) throw statusError(service, reply);
    if (reply.status === 204 && request.whenNone) yield Buffer.from(request.whenNone);
    if (!reply.body) return;
    // Without its own signal, a body that has all arrived never ends after an abort.
    const sent = Readable.fromWeb(reply.body, { signal: exchange.signal });
    const body = request.gzipped
      ? pipeline(sent, createGunzip({ chunkSize: 64 * 1024 }), () => {})
      : sent;
    let bytes = 0;
    for await (const piece of body) {
      bytes += piece.length;
      if (bytes > maxBytes) throw new UpstreamError(`${service} sent a reply that is too large.`);
      yield piece;
    }
  } catch (cause) {
    if (cause instanceof UpstreamError) throw cause;
    if (exchange.signal.aborted) throw new UpstreamError(`${service} did not answer in time.`);
    if (answered) throw unreadable(service, cause);
    throw new UpstreamError(`${service} could not be reached.`, {
      cause: (cause as Error).cause ?? cause,
    });
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abort);
    abort();
  }
}

export const fetchUpstream = (url: string, request?: UpstreamRequest): Promise<Buffer> =>
  buffer(streamUpstream(url, request));

export function parseJson<Reply>(body: Buffer, schema: z.ZodType<Reply>, service: string): Reply {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(body)));
  } catch {
    // The parser's own message quotes the body, which may hold a token.
    throw unreadable(service);
  }
}

/** A JSON list, read row by row. `unread` has the rows that do not fit, as they were sent. */
export function parseRows<Row>(body: Buffer, schema: z.ZodType<Row>, service: string) {
  const rows: Row[] = [];
  const unread: unknown[] = [];
  for (const sent of parseJson(body, z.array(z.unknown()), service)) {
    const row = schema.safeParse(sent);
    if (row.success) rows.push(row.data);
    else unread.push(sent);
  }
  if (rows.length === 0 && unread.length > 0) throw unreadable(service);
  return { rows, unread };
}
