import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { FETCH_TIMES_HEADER, fetchTimesOf, withoutFetchTimes } from '@preflight/core/api';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** A shorter reply gains too little. */
const ZIPPED_FROM = 1024;
const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0[.0]*\s*(?:,|$))/i;
/** On a 304 these would be half of all that is sent. */
const NEEDLESS_WITHOUT_BODY = [
  'x-content-type-options',
  'x-ratelimit-limit',
  'x-ratelimit-remaining',
  'x-ratelimit-reset',
];

/** An answer that is written, tagged and zipped once, however often it is sent. */
export class ReadyReply {
  readonly json: string;
  private readonly etag: string;
  private readonly fetchTimes: string;
  private zipped?: Buffer;

  constructor(answer: unknown) {
    this.json = JSON.stringify(answer);
    this.etag = `W/"${hash('sha256', withoutFetchTimes(this.json), 'base64url').slice(0, 11)}"`;
    this.fetchTimes = fetchTimesOf(answer);
  }

  send({ headers }: FastifyRequest, reply: FastifyReply): FastifyReply {
    reply.header('etag', this.etag).header(FETCH_TIMES_HEADER, this.fetchTimes);
    if (headers['if-none-match'] === this.etag) {
      for (const name of NEEDLESS_WITHOUT_BODY) reply.removeHeader(name);
      // HTTP/1.1 keeps the connection without being told.
      reply.raw.removeHeader('connection');
      return reply.code(304).send();
    }
    reply.type('application/json; charset=utf-8').header('cache-control', 'no-store');
    if (this.json.length < ZIPPED_FROM || !TAKES_GZIP.test(headers['accept-encoding'] ?? '')) {
      return reply.send(this.json);
    }
    // The copy lets go of zlib's much larger buffer.
    this.zipped ??= Buffer.from(gzipSync(this.json));
    return reply
      .header('content-encoding', 'gzip')
      .header('vary', 'accept-encoding')
      .send(this.zipped);
  }
}
