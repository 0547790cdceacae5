import type { AllClear, NarrationRequest } from '@preflight/core/api';

const NOT_A_COUNT = '(?! (?:data|information|source|could|can)\\b)';
/** How a model words each reassurance that has no number in it. */
const ALL_CLEARS: Record<AllClear, RegExp> = {
  noTfrs: new RegExp(`\\bno (?:[a-z]+ )?(?:tfrs?|flight restrictions?)\\b${NOT_A_COUNT}`),
  noNotams: new RegExp(`\\bno (?:[a-z]+ )?notams?\\b${NOT_A_COUNT}`),
  noClosures: /\bno (?:runway )?closures\b|\b(?:runways are|airport is|field is)(?: all)? open\b/,
  withinMinimums:
    /(?<!(?:wind|other|current|present) )\b(?:weather|conditions|everything)(?: (?:is|are|all|well|stays?|remains?))* (?:within|above|meets?)\b[^.]{0,25}(?:minimums|limits)|\bnothing\b[^.]{0,20}\b(?:limits|restricts)\b/,
};

const HAZARDS = ['thunder', 'snow', 'fog', 'hail', 'freezing', 'icing', 'turbulen', 'shear'];

function misstatesHazard(text: string, facts: string, hazard: string): boolean {
  const denial = new RegExp(`\\b(?:no|without|free of)\\b[^.,;]{0,25}\\b${hazard}`, 'g');
  const named = new RegExp(`\\b${hazard}`, 'i');
  return named.test(facts) ? denial.test(text) : named.test(text.replace(denial, ''));
}

/**
 * Whether a lower-case text says something with no number in it that the briefing does not. With
 * no `allClear`, it may only repeat a reassurance that the facts give.
 */
export const hasUnfoundedClaim = (text: string, { facts, allClear }: NarrationRequest): boolean =>
  Object.entries(ALL_CLEARS).some(
    ([name, words]) =>
      words.test(text) && !(allClear?.includes(name) ?? words.test(facts.toLowerCase()))
  ) || HAZARDS.some((hazard) => misstatesHazard(text, facts, hazard));
