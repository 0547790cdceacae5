// People paste the whole message that a code came in, such as "Your code is FLY-2027. Enjoy!"

/** Without one of these, text with spaces is a code that was typed in groups. */
const SENTENCE_MARKERS = /(?:^|\s)(?:code|coupon|voucher|use|enter|redeem)\s|[a-z]\s?:/i;
const INTRODUCTION = /\b(?:code|coupon|voucher)(?: is\b ?:?| ?:)? */i;
const LABELLED_CODE = /(?:\bcode is\b ?:?|:) *([a-z0-9][a-z0-9 -]*)/i;
/** "30-day", "3 months", "1st": numbers that describe the offer. */
const AMOUNTS = /\b\d+(?:[ -](?:day|week|month|year)s?|st|nd|rd|th)\b/gi;
const MIN_CODE_LENGTH = 4;

/** Words that look like a code: capitals and digits, whole or in groups. */
function codeLikeWords(text: string): string[] {
  const isAllCaps = text === text.toUpperCase();
  const looksLikeCode = (word: string) =>
    /\d/.test(word) || (isAllCaps ? /\w-\w/ : /^[A-Z][A-Z-]+$/).test(word);
  const marked = text.replace(AMOUNTS, '|').replace(/[\w-]+/g, (word) => {
    if (!looksLikeCode(word)) return '|';
    return word.includes('-') ? `|${word}|` : word;
  });
  return (marked.match(/[\w-]+(?: [\w-]+)*/g) ?? []).filter(
    (run) => run.length >= MIN_CODE_LENGTH && /[a-z]/i.test(run)
  );
}

/** What may be the code in a text: the text itself, unless it is a sentence that mentions some. */
export function possibleCodes(text: string): string[] {
  if (!SENTENCE_MARKERS.test(text)) return [text];
  const found = [...new Set(codeLikeWords(text))];
  const introduced = text.split(INTRODUCTION).slice(1);
  const named = found.filter((run) => introduced.some((rest) => rest.startsWith(run)));
  if (found.length > 0) return named.length > 0 ? named : found;
  const hyphenated = introduced.at(-1)?.match(/^[a-z]+(?:-[a-z]+)+/i)?.[0];
  return [LABELLED_CODE.exec(text)?.[1] ?? hyphenated ?? text];
}
