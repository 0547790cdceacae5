import { z } from 'zod';
import { SECOND } from '../time';

/** Lengths are in characters. */
export const NARRATION_LIMITS = {
  /** With the instructions and the reply, this fits a context of 4,096 tokens. */
  factsLength: 7000,
  textLength: 3000,
  /** The deciding reasons that a reply must give. More would not fit in it. */
  reasons: 3,
  reasonLength: 500,
  /** A model on a plain server needs far longer than any other call. */
  modelTimeoutMs: 45 * SECOND,
};

export const narrationRequestSchema = z.object({
  facts: z.string().min(1).max(NARRATION_LIMITS.factsLength),
  // The rest is for checking the reply. The model is not told it.
  goNoGo: z.enum(['GO', 'CAUTION', 'NO_GO', 'INCOMPLETE']),
  /** Something could not be checked. True beside NO_GO too. */
  incomplete: z.boolean().optional(),
  /** The reassurances that are true of this briefing: see `AllClear`. */
  allClear: z.array(z.string().max(40)).max(40).optional(),
  /** The reasons that the reply must give. One that is `measured` is told by its first figure. */
  deciding: z
    .array(z.object({ text: z.string().max(NARRATION_LIMITS.reasonLength), measured: z.boolean() }))
    .max(NARRATION_LIMITS.reasons)
    .optional(),
});

export const narrationReplySchema = z.object({
  /** Null when the operator has set up no model. */
  text: z.string().max(NARRATION_LIMITS.textLength).nullable(),
});

export type AllClear = 'noTfrs' | 'noNotams' | 'noClosures' | 'withinMinimums';
export type NarrationRequest = z.infer<typeof narrationRequestSchema>;
