import { hash } from 'node:crypto';
import { FETCH_TIMES_HEADER, fetchTimesOf, withoutFetchTimes } from '@preflight/core/api';
import type { FastifyReply, FastifyRequest, onSendHookHandler } from 'fastify';
import type { App } from '../http';

/** An answer that is written, tagged and compressed once, however often it is sent. */
export class ReadyReply {
  readonly json: string;
  /** What @fastify/compress made of it. Compressing costs several times the rest of a request. */
  compressed?: { encoding: string; body: Buffer };
  private readonly etag: string;
  private readonly fetchTimes: string;

  constructor(answer: unknown) {
    this.json = JSON.stringify(answer);
    this.etag = `W/"${hash('sha256', withoutFetchTimes(this.json), 'base64url').slice(0, 11)}"`;
    this.fetchTimes = fetchTimesOf(answer);
  }

  send(request: FastifyRequest, reply: FastifyReply): FastifyReply {
    reply.header('etag', this.etag).header(FETCH_TIMES_HEADER, this.fetchTimes);
    if (request.headers['if-none-match'] === this.etag) return reply.code(304).send();
    reply.type('application/json; charset=utf-8').header('cache-control', 'no-store');
    if (!this.compressed) {
      request.setDecorator('ready', this);
      return reply.send(this.json);
    }
    const { encoding, body } = this.compressed;
    return reply.header('content-encoding', encoding).header('vary', 'accept-encoding').send(body);
  }
}

const keepCompressed: onSendHookHandler = (request, reply, body, done) => {
  const ready = request.getDecorator<ReadyReply | null>('ready');
  const encoding = ready && reply.getHeader('content-encoding');
  // The copy lets go of zlib's much larger buffer.
  if (encoding && Buffer.isBuffer(body))
    ready.compressed = { encoding: String(encoding), body: Buffer.from(body) };
  done();
};

/** The compressor adds its hook to each route, so ours is added in the same way, to come after it. */
export function keepCompressedReplies(app: App): void {
  app.decorateRequest('ready', null).addHook('onRoute', (route) => {
    route.onSend = [route.onSend ?? [], keepCompressed].flat();
  });
}
