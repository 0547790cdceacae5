import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND, toIso, type Instant } from '@preflight/core/time';
import { z } from 'zod';
import type { Clock } from '../../context';
import { baseUrlSchema, spacingMsSchema } from '../../settings';
import {
  fetchUpstream,
  MEGABYTE,
  parseJson,
  statusOf,
  streamUpstream,
  unreadable,
  UpstreamError,
  type UpstreamRequest,
} from '../upstream';
import { NOTAM_SERVICE as service } from './aixm';

const BULK_TIMEOUT = 20 * MINUTE;

export const nmsSettingsSchema = z.object({
  NMS_URL: baseUrlSchema.default('https://api-nms.aim.faa.gov'),
  NMS_CLIENT_ID: z.string().optional(),
  NMS_CLIENT_SECRET: z.string().optional(),
  NMS_SPACING_MS: spacingMsSchema.default(1100),
  NMS_BULK_INTERVAL_HOURS: z.coerce.number().positive().default(24),
});

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.coerce.number() });

const envelopeSchema = z.object({
  status: z.string().nullish(),
  errors: z.array(z.unknown()).nullish(),
  data: z
    .object({
      url: z.string().optional(),
      aixm: z.array(z.string().catch('')).optional(),
      geojson: z.array(z.never()).optional(),
    })
    .nullish(),
});

/** The FAA's NOTAM Management Service. */
export function createNmsClient(settings: z.infer<typeof nmsSettingsSchema>, clock: Clock) {
  const { NMS_URL, NMS_CLIENT_ID, NMS_CLIENT_SECRET, NMS_SPACING_MS } = settings;
  let token: { header: string; renewAt: Instant } | undefined;

  // The FAA's staging host refuses a second request, of any kind, within a second.
  const pause = (signal: AbortSignal) => sleep(NMS_SPACING_MS, undefined, { signal });

  async function authorization(signal: AbortSignal): Promise<string> {
    if (token && clock() < token.renewAt) return token.header;
    const body = await fetchUpstream(`${NMS_URL}/v1/auth/token`, {
      service,
      signal,
      method: 'POST',
      headers: {
        authorization: `Basic ${Buffer.from(`${NMS_CLIENT_ID}:${NMS_CLIENT_SECRET}`).toString('base64')}`,
      },
      body: new URLSearchParams({ grant_type: 'client_credentials' }),
    }).catch((error) => {
      const status = statusOf(error);
      if (status !== 401 && status !== 403) throw error;
      throw new UpstreamError(`${service} refused this server's credentials.`, { status });
    });
    const { access_token, expires_in } = parseJson(body, tokenSchema, service);
    token = { header: `Bearer ${access_token}`, renewAt: clock() + expires_in * SECOND - MINUTE };
    await pause(signal);
    return token.header;
  }

  async function getData(path: string, request: UpstreamRequest & { signal: AbortSignal }) {
    const get = async () =>
      fetchUpstream(`${NMS_URL}/nmsapi/v1${path}`, {
        ...request,
        service,
        headers: { authorization: await authorization(request.signal), nmsResponseFormat: 'AIXM' },
      });
    const body = await get().catch(async (error) => {
      if (statusOf(error) !== 401 || !token) throw error;
      token = undefined;
      await pause(request.signal);
      return get();
    });
    const { status, errors, data } = parseJson(body, envelopeSchema, service);
    if ((status ?? 'Success') !== 'Success' || errors?.length)
      throw new UpstreamError(`${service} reported an error.`);
    if (!data) throw unreadable(service);
    return data;
  }

  return {
    /** Uses up the one bulk download that the FAA allows a day. The link lasts five minutes. */
    async requestBulkLink(signal: AbortSignal): Promise<string> {
      const { url } = await getData('/notams/il?allowRedirect=false', {
        signal,
        timeoutMs: MINUTE,
      });
      if (!url) throw unreadable(service);
      // The link may be given relative to the API's base path.
      return new URL(url.replace(/^\/v1\//, '/nmsapi/v1/'), NMS_URL).href;
    },

    async *streamBulkFile(link: string, signal: AbortSignal) {
      await pause(signal);
      const ownHost = new URL(link).origin === new URL(NMS_URL).origin;
      yield* streamUpstream(link, {
        service,
        signal,
        headers: ownHost ? { authorization: await authorization(signal) } : {},
        gzipped: true,
        timeoutMs: BULK_TIMEOUT,
        maxBytes: 8192 * MEGABYTE,
      });
    },

    /** The AIXM messages of notices made, changed or cancelled since then. */
    async changesSince(since: Instant, signal: AbortSignal): Promise<string[]> {
      await pause(signal);
      const lastUpdatedDate = toIso(since).replace(/\.\d+/, '');
      const path = `/notams?${new URLSearchParams({ lastUpdatedDate })}`;
      const limits = { signal, timeoutMs: MINUTE, maxBytes: 256 * MEGABYTE };
      const { aixm = [], url } = await getData(path, limits);
      if (url) throw unreadable(service);
      return aixm;
    },
  };
}

export type NmsClient = ReturnType<typeof createNmsClient>;
