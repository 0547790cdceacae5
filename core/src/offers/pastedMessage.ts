// People paste the whole message that a code came in, such as "Your code is FLY-2027. Enjoy!"

export const SHORTEST_CODE = 4;

/** Words of such messages. One of them shows that a text is a sentence, and not a code in groups. */
const COMMON =
  /^(?:a|an|and|at|by|code|coupon|enjoy|enter|for|free|from|get|here|hello|hi|in|is|it|now|of|offer|on|or|please|preflight|pro|promo|redeem|thanks|the|this|to|today|trial|try|until|use|voucher|with|you|your)$/i;
/** "30-day", "3 months", "1st": numbers that describe the offer. */
const AMOUNTS = /(^|\s)\d+(?:[ -](?:day|week|month|year)s?|st|nd|rd|th)(?![\w-])/gi;
const ADDRESSES = /\S+@\S+/g;
const NAMES_THE_CODE = /\b(?:(?:promo )?code|coupon|promo|voucher)(?: is\b ?:?| ?:| ) */i;
/** A word with its dashes, or a mark that ends a run of words. */
const TOKENS = /[a-z0-9]+(?:-[a-z0-9]+)*|[^a-z0-9 -]/gi;

const isWord = (token: string) => /^[a-z0-9]/i.test(token) && !COMMON.test(token);
const hasLetter = (text: string) => /[a-z]/i.test(text);
const hasDigit = (text: string) => /\d/.test(text);
const inCapitals = (text: string) => text === text.toUpperCase();
const isLongEnough = (text: string) => text.replace(/[ -]/g, '').length >= SHORTEST_CODE;

/** Words side by side that may be one code in groups, such as "K7MD XF3A 9RWC" or "fly 2027". */
function runsOf(tokens: string[]): string[] {
  const marked = tokens.map((token, index) => {
    if (token.includes('-')) return `|${token}|`;
    const isGroup = hasDigit(token) || inCapitals(token) || /^\d+$/.test(tokens[index + 1] ?? '');
    return isWord(token) && isGroup ? token : '|';
  });
  return marked
    .join(' ')
    .split('|')
    .map((run) => run.trim())
    .filter((run) => hasLetter(run) && isLongEnough(run));
}

/** Capitals, digits and dashes each make a run more like a code. */
const likeness = (run: string) =>
  Number(inCapitals(run)) + Number(hasDigit(run)) + Number(run.includes('-'));

/** The ways to read what follows "your code is": its first word, or the words up to a stop. */
function leadingWords(tokens: string[]): string[] {
  const upTo = (stops: (token: string) => boolean) => {
    const end = tokens.findIndex(stops);
    return (end < 0 ? tokens : tokens.slice(0, end)).join(' ');
  };
  const [first = ''] = tokens;
  if (first.includes('-')) return [first];
  const words = upTo((token) => !isWord(token));
  return words ? [words, first, upTo((token) => !/^\w/.test(token))] : [];
}

/**
 * The parts of a text that may be its code, likeliest first. Unless `onlyLikely`, its plain words
 * and the whole text are among them.
 */
export function possibleCodes(text: string, onlyLikely: boolean): string[] {
  const prose = text.replace(ADDRESSES, ',').replace(AMOUNTS, '$1,');
  const tokensOf = (part: string) => part.match(TOKENS) ?? [];
  const tokens = tokensOf(prose);
  const runs = runsOf(tokens).sort((a, b) => likeness(b) - likeness(a));
  if (!onlyLikely && tokens.every(isWord) && !runs.some((run) => run.includes('-'))) {
    // A group of a generated code is no guess of its own.
    const mixed = tokens.filter((word) => word.length > 4 && hasLetter(word) && hasDigit(word));
    return [text, ...runs.filter(hasDigit), ...mixed];
  }

  const named = text
    .split(NAMES_THE_CODE)
    .slice(1)
    .flatMap((rest) => leadingWords(tokensOf(rest)))
    .filter(isLongEnough);
  const namedRuns = runs.filter((run) => named.some((words) => words.startsWith(run)));
  // What follows "promo" may be the offer's name, so it only rules out what is less like a code.
  const bar = Math.max(0, ...namedRuns.map(likeness));
  const likely = [...new Set([...namedRuns, ...runs.filter((run) => likeness(run) >= bar)])];
  if (onlyLikely) return [...likely, ...named];
  const alone = likely.flatMap((run) => run.split(' ')).filter(hasLetter);
  const isClear = namedRuns.some(inCapitals) || likely.some((run) => likeness(run) > 1);
  const rest = isClear ? [] : tokens.filter(isWord).reverse();
  return [...[...likely, ...named, ...alone, ...rest].filter(isLongEnough), text];
}
