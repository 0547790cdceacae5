import type { NarrationRequest } from '../api';
import type { BriefingDocument } from '../export';
import { factsOf, isRetold, summaryOf } from './facts';

/** A model's words on the weather, between our own on the reasons and on all the rest. */
export function withOwnWords(document: BriefingDocument, retelling: string): string {
  // The deciding reason goes with the verdict, above.
  const reasons = document.sections.filter(({ topic }) => topic === 'reasons');
  const rest = document.sections.filter((one) => !isRetold(one) && !reasons.includes(one));
  return [summaryOf({ sections: reasons }), retelling, summaryOf({ sections: rest })]
    .filter(Boolean)
    .join('\n\n');
}

/** The facts for the model, and the verdict that its reply must not contradict. */
export const narrationRequestOf = (document: BriefingDocument): NarrationRequest => ({
  facts: factsOf(document),
  goNoGo: document.goNoGo,
  incomplete: document.incomplete,
});
