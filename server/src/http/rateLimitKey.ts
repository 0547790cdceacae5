import { setTimeout as sleep } from 'node:timers/promises';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

/** The install whose session token a request bears, if it is a real one. */
export type InstallFinder = (request: FastifyRequest) => Promise<string | undefined>;

const TOKENS_KEPT = 50_000;
const MAX_HEADER_LENGTH = 100;
/** Made-up tokens must not be able to keep the database busy, nor a silent one hold up briefings. */
const LOOK_UPS_AT_ONCE = 4;
const LOOK_UP_WAIT_MS = 200;
const IPV6_SUBNET = 64;

/** A carrier's users share an address, so a request with a real token counts against its install. */
export function rateLimitKey(findInstall?: InstallFinder) {
  const installs = new LRUCache<string, string | false>({ max: TOKENS_KEPT });
  const underWay = new Set<string>();

  async function lookUp(header: string, request: FastifyRequest): Promise<void> {
    underWay.add(header);
    await findInstall?.(request).then(
      (install) => installs.set(header, install ?? false),
      () => {}
    );
    underWay.delete(header);
  }

  return async (request: FastifyRequest): Promise<string> => {
    const header = request.headers.authorization?.slice(0, MAX_HEADER_LENGTH) ?? '';
    if (
      header &&
      !installs.has(header) &&
      !underWay.has(header) &&
      underWay.size < LOOK_UPS_AT_ONCE
    ) {
      await Promise.race([lookUp(header, request), sleep(LOOK_UP_WAIT_MS, null, { ref: false })]);
    }
    return installs.get(header) || normalizeIP(request.ip, IPV6_SUBNET);
  };
}
