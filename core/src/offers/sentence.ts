// People paste the whole message that a code came in, such as "Your code is FLY-2027. Enjoy!"

/** Without one of these, text with spaces is a code that was typed in groups. */
const SIGNS_OF_PROSE = /(?:^|\s)(?:code|coupon|voucher|use|enter|redeem)\s|[a-z]\s?:/i;
const INTRODUCTION = /\b(?:code|coupon|voucher)(?: is\b ?:?| ?:)? */i;
const NAMED_OUTRIGHT = /(?:\bcode is\b ?:?|:) *([a-z0-9][a-z0-9 -]*)/i;
/** "30-day", "3 months", "1st": numbers that describe the offer. */
const AMOUNTS = /\b\d+(?:[ -](?:day|week|month|year)s?|st|nd|rd|th)\b/gi;
const SHORTEST_MENTION = 4;

/** Capitals and digits, whole or in groups, stand out from a sentence's ordinary words. */
function mentions(text: string): string[] {
  const isShouted = text === text.toUpperCase();
  const standsOut = (word: string) =>
    /\d/.test(word) || (isShouted ? /\w-\w/ : /^[A-Z][A-Z-]+$/).test(word);
  const marked = text.replace(AMOUNTS, '|').replace(/[\w-]+/g, (word) => {
    if (!standsOut(word)) return '|';
    return word.includes('-') ? `|${word}|` : word;
  });
  return (marked.match(/[\w-]+(?: [\w-]+)*/g) ?? []).filter(
    (run) => run.length >= SHORTEST_MENTION && /[a-z]/i.test(run)
  );
}

/** What may be the code in a text: the text itself, unless it is a sentence that mentions some. */
export function possibleCodes(text: string): string[] {
  if (!SIGNS_OF_PROSE.test(text)) return [text];
  const found = [...new Set(mentions(text))];
  const introduced = text.split(INTRODUCTION).slice(1);
  const named = found.filter((run) => introduced.some((rest) => rest.startsWith(run)));
  if (found.length > 0) return named.length > 0 ? named : found;
  const hyphenated = introduced.at(-1)?.match(/^[a-z]+(?:-[a-z]+)+/i)?.[0];
  return [NAMED_OUTRIGHT.exec(text)?.[1] ?? hyphenated ?? text];
}
