const valued = (words: string, first: number, step = 1) =>
  words
    .split(' ')
    .flatMap((spellings, index) =>
      spellings.split('|').map((word) => [word, first + index * step] as const)
    );

const SMALL = new Map([
  ...valued(
    'zero one two three|third four|fourth five|fife|fifth six|sixth seven|seventh eight|eighth nine|niner|ninth',
    0
  ),
  ...valued(
    'ten|tenth eleven|eleventh twelve|twelfth thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
    10
  ),
  ...valued('twenty|twentieth thirty|thirtieth forty fifty sixty seventy eighty ninety', 20, 10),
]);
const SCALES = new Map([
  ['dozen', 12],
  ['hundred', 100],
  ['thousand', 1000],
  ['million', 1_000_000],
]);

const anyOf = (words: Iterable<string>) => `(?:${[...words].join('|')})\\b`;
const [SMALL_WORD, SCALE_WORD] = [anyOf(SMALL.keys()), anyOf(SCALES.keys())];
const WORD = `(?:${SMALL_WORD}|${SCALE_WORD})`;
const SPELLED = new RegExp(
  `\\b(?:\\d+(?:\\.\\d+)? (?=${SCALE_WORD}))?${WORD}` +
    `(?:(?:[ -]|(?<=${SCALE_WORD}) and | (?:point|decimal) )${WORD})*`,
  'g'
);

/** "two thousand five hundred", and digit by digit as pilots speak: "one eight zero". */
function wholeValue(words: string[]): number {
  let [total, group, afterTens] = [0, '', false];
  for (const word of words) {
    const [small, scale] = [SMALL.get(word), SCALES.get(word)];
    if (scale) {
      const hundreds = total % 1000;
      const count = Number(group || (hundreds ? 0 : 1));
      total = scale >= 1000 ? total - hundreds + (hundreds + count) * scale : total + count * scale;
      group = '';
    } else if (small === undefined) {
      group = word;
    } else {
      group = afterTens && small < 10 ? String(Number(group) + small) : group + small;
    }
    afterTens = small !== undefined && small >= 20;
  }
  return total + Number(group);
}

function spelledValue(phrase: string): string {
  const [whole = [], decimals] = phrase
    .split(/ (?:point|decimal) /)
    .map((part) => part.split(/ and |[ -]/));
  const fraction = decimals ? `.${decimals.map((word) => wholeValue([word])).join('')}` : '';
  return wholeValue(whole) + fraction;
}

/** "One" and "two" where they point at things and measure nothing. */
const POINTING =
  /\bone(?= (?:of|is|has|covers|for|about)\b)|(?<=\b(?:no|only|other|this|that) )one(?=[.,;]| [a-z]+s\b)|(?<=\bthe )two(?= (?:airports|ends|fields|stations)\b)/g;

/** Lower-case text with its number words and fractions written as digits. */
export const inDigits = (text: string): string =>
  text
    .replace(POINTING, 'some')
    .replace(/\b(?:a )?couple(?: of)?\b/g, '2')
    .replace(/\bwithin the hour\b/g, 'within 1 hour')
    .replace(/\bnoon\b|\bmidday\b/g, '12 pm')
    .replace(/\bmidnight\b/g, '12 am')
    .replace(/\b(?:three[ -]quarters|three[ -]fourths)\b/g, '3/4')
    .replace(/\b(?:(?:a|one)[ -])?quarter\b/g, '1/4')
    .replace(/\b(?:(?:a|one)[ -])?half\b/g, '1/2')
    .replace(SPELLED, spelledValue)
    .replace(
      /\b(?:(\d+) (?:and )?)?([1357])\/([248]|16)\b(?:(?: of)? an?\b)?/g,
      (_, whole = 0, top, bottom) => String(Number(whole) + top / bottom)
    )
    .replace(
      /(?<!(?:miles?|met(?:er|re)s?) )\b(?:an?|a single) (?=(?:(?:statute|nautical) )?(?:mile|knot|foot|hour|minute|degree|gallon|kilomet(?:er|re))\b)/g,
      '1 '
    );
