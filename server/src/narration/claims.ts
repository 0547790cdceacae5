const NOT_A_COUNT = '(?! (?:data|information|source|could|can)\\b)';
/** Reassurances with no number in them. Each stands only where the facts give it too. */
const ALL_CLEARS: [said: RegExp, given: RegExp][] = [
  [
    new RegExp(`\\bno (?:[a-z]+ )?(?:tfrs?|flight restrictions?)\\b${NOT_A_COUNT}`),
    /lists no (?:other )?TFRs/,
  ],
  [new RegExp(`\\bno (?:[a-z]+ )?notams?\\b${NOT_A_COUNT}`), /lists no NOTAMs/],
  [
    /\bno (?:runway )?closures\b|\b(?:runways are|airport is|field is)(?: all)? open\b/,
    /^(?![^]*(?:NOTAM source|\b(?:runway|airport)[^.\n]{0,40}\bclosed\b))/i,
  ],
  [
    /(?<!(?:wind|other|current|present) )\b(?:weather|conditions|everything)(?: (?:is|are|all|well|stays?|remains?))* (?:within|above|meets?)\b[^.]{0,25}(?:minimums|limits)|\bnothing\b[^.]{0,20}\b(?:limits|restricts)\b/,
    /^(?![^]*\. (?:Outside|Unknown)\.)/,
  ],
];

const HAZARDS = ['thunder', 'snow', 'fog', 'hail', 'freezing', 'icing', 'turbulen', 'shear'];

function misstatesHazard(text: string, facts: string, hazard: string): boolean {
  const denial = new RegExp(`\\b(?:no|without|free of)\\b[^.,;]{0,25}\\b${hazard}`, 'g');
  const named = new RegExp(`\\b${hazard}`, 'i');
  return named.test(facts) ? denial.test(text) : named.test(text.replace(denial, ''));
}

/** Whether a lower-case text says something with no number in it that the facts do not. */
export const hasUnfoundedClaim = (text: string, facts: string): boolean =>
  ALL_CLEARS.some(([said, given]) => said.test(text) && !given.test(facts)) ||
  HAZARDS.some((hazard) => misstatesHazard(text, facts, hazard));
