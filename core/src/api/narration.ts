import { z } from 'zod';
import { SECOND } from '../time';

/** Lengths are in characters. */
export const NARRATION_LIMITS = {
  /** With the instructions and the reply, this fits a context of 4,096 tokens. */
  factsLength: 7000,
  textLength: 3000,
  /** A model on a plain server needs far longer than any other call. */
  modelTimeoutMs: 45 * SECOND,
};

export const narrationRequestSchema = z.object({
  facts: z.string().min(1).max(NARRATION_LIMITS.factsLength),
  // The rest is for checking the reply. The model is not told it.
  goNoGo: z.enum(['GO', 'CAUTION', 'NO_GO', 'INCOMPLETE']),
  /** Something could not be checked. True beside NO_GO too. */
  incomplete: z.boolean().optional(),
});

export const narrationReplySchema = z.object({
  /** Null when the operator has set up no model. */
  text: z.string().max(NARRATION_LIMITS.textLength).nullable(),
});

export type NarrationRequest = z.infer<typeof narrationRequestSchema>;
