import { conditionalCaller, errorReplySchema } from '@preflight/core/api';
import axios, { isAxiosError, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { config } from '@config';
import { i18n } from '@i18n';
import { sessionToken } from './session';

/** Any failed call. Its message is fit to show to the pilot. */
export class BackendError extends Error {
  constructor(
    readonly kind: 'unreachable' | 'timeout' | 'refused' | 'malformed',
    /** Of a refusal: the HTTP status, and the backend's own code and words if it gave them. */
    readonly refusal?: { status: number; code?: string; message?: string }
  ) {
    super(refusal?.message ?? i18n.t(`backend.${kind}`, { status: refusal?.status }));
  }
}

interface Call<Reply> {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  reply: z.ZodType<Reply>;
  timeoutMs?: number;
  /** For a reply that is not JSON. */
  responseType?: 'blob';
}

let modeListener: ((demo: boolean) => void) | undefined;

/** Tells, before each reply is used, whether it came from a demo backend. */
export function onBackendMode(listener: (demo: boolean) => void): void {
  modeListener = listener;
}

function failureOf(error: unknown): BackendError {
  if (!isAxiosError(error)) return new BackendError('unreachable');
  if (error.code === 'ETIMEDOUT') return new BackendError('timeout');
  if (!error.response) return new BackendError('unreachable');
  const { status, data } = error.response;
  return new BackendError('refused', { status, ...errorReplySchema.safeParse(data).data });
}

const callUnlessUnchanged = conditionalCaller();

async function send(call: Call<unknown>): Promise<AxiosResponse<unknown>> {
  const { method, path, query, body, timeoutMs, responseType } = call;
  if (!config.backendUrl) throw new BackendError('unreachable');
  const token = await sessionToken();
  return callUnlessUnchanged(JSON.stringify([path, query]), (headers) =>
    axios.request({
      baseURL: config.backendUrl,
      url: path,
      method,
      params: query,
      data: body,
      responseType,
      // The backend has one form of each reply, so `Accept` would only cost bytes.
      headers: { ...headers, Accept: false, ...(token && { Authorization: `Bearer ${token}` }) },
      validateStatus: (status) => (status >= 200 && status < 300) || status === 304,
      timeout: timeoutMs ?? config.requestTimeoutMs,
      transitional: { clarifyTimeoutError: true },
    })
  );
}

/** Calls the backend and checks its reply. Rejects only with a `BackendError`. */
export async function callBackend<Reply>(call: Call<Reply>): Promise<Reply> {
  const response = await send(call).catch((error: unknown) => Promise.reject(failureOf(error)));
  const reply = call.reply.safeParse(response.data);
  if (!reply.success) throw new BackendError('malformed');
  modeListener?.(response.headers['x-preflight-demo'] === '1');
  return reply.data;
}
