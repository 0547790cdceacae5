import { installReplySchema } from '@preflight/core/api';
import type { z } from 'zod';
import { BackendError, callBackend } from './backend';
import { currentSession, replaceToken, tokenOf } from './session';

/** The other kind of backend's token, then the account's, then the install's may each be refused. */
const MAX_RENEWALS = 3;

async function renew(refused?: string): Promise<void> {
  const path = '/auth/anonymous';
  const fresh = await callBackend({ method: 'POST', path, body: {}, reply: installReplySchema });
  await replaceToken(refused, fresh);
}

/** Makes a call that needs a session: it starts one first, and again if the backend has ended it. */
export const callAsInstall: typeof callBackend = async (call) => {
  if (!(await currentSession())) await renew();
  for (let renewals = 0; ; renewals++) {
    const token = tokenOf(await currentSession());
    try {
      return await callBackend(call);
    } catch (error) {
      const ended = error instanceof BackendError && error.refusal?.code === 'no_session';
      if (!ended || renewals === MAX_RENEWALS) throw error;
      await renew(token);
    }
  }
};

export const postAsInstall = <Reply>(
  path: string,
  body: object,
  reply: z.ZodType<Reply>,
  timeoutMs?: number
) => callAsInstall({ method: 'POST', path, body, reply, timeoutMs });
