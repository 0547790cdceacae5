import { NARRATION_LIMITS, narrationReplySchema, type NarrationRequest } from '@preflight/core/api';
import { config } from '@config';
import { postAsInstall } from './install';

/** The model's retelling of the facts, or null from a backend that has no model. */
export async function requestNarration(body: NarrationRequest): Promise<string | null> {
  const timeoutMs = NARRATION_LIMITS.modelTimeoutMs + config.requestTimeoutMs;
  return (await postAsInstall('/narration', body, narrationReplySchema, timeoutMs)).text;
}
