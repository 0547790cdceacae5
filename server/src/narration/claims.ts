/** What the app judges, and words itself. */
const JUDGED = [
  /\b(?:tfr|restriction|restricted (?!by|to|in|vis)|prohibited|no-fly|airspace|moas?\b|military|stadium)/,
  /\b(?:notam|notices|clos(?:ed|ure)|(?:re)?opens?\b|sigmet|airmet|advisor)/,
  /\b(?:minimums?|minima|limits?|your personal|terrain|obstacles?|fuel|reserves?|aloft|ground ?speed)\b/,
  /\bclear(?:s the| of (?!cloud))|\b(?:route|course|way|path) (?:\w+ ){1,2}(?:clear|free)\b/,
];

const HAZARDS = '(?:thunder|storm) snow fog hail freezing ic[ei] turbulen shear hazard';
const DENIED = '\\b(?:no|not|nothing|without|free of|outside|avoid\\w*)\\b[^.,;]{0,25}';
const CLAIMS = HAZARDS.split(' ').flatMap((hazard) =>
  ['', DENIED].map((lead) => new RegExp(`${lead}\\b${hazard}`))
);

const sentencesOf = (text: string) => text.split(/(?<=[.!?])\s+|\n/);

/**
 * Whether a lower-case text speaks of what the app judges in a sentence of its own, or names or denies
 * a hazard where the facts do not.
 */
export function hasUnfoundedClaim(text: string, facts: string): boolean {
  const given = new Set(sentencesOf(facts));
  const own = sentencesOf(text).filter((sentence) => !given.has(sentence));
  return (
    JUDGED.some((words) => own.some((sentence) => words.test(sentence))) ||
    CLAIMS.some((claim) => claim.test(text) && !claim.test(facts))
  );
}
