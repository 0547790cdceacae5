import { NARRATION_LIMITS, narrationReplySchema, type NarrationRequest } from '@preflight/core/api';
import { config } from '@config';
import { callAsInstall } from './install';

/** The model's retelling of the facts, or null from a backend that has no model. */
export async function requestNarration(body: NarrationRequest): Promise<string | null> {
  const { text } = await callAsInstall({
    method: 'POST',
    path: '/narration',
    body,
    reply: narrationReplySchema,
    timeoutMs: NARRATION_LIMITS.modelTimeoutMs + config.requestTimeoutMs,
  });
  return text;
}
