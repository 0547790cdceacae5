/** The value of a run of digits, or NaN for a part that did not match. */
export const parseDigits = (digits: string | undefined): number => parseInt(digits!, 10);

const ZERO = '0'.charCodeAt(0);

/** The value of the `count` digits at `start`. It is NaN, and so in no range, if one is missing. */
export function digitsAt(text: string, start: number, count: number): number {
  let value = 0;
  for (let i = start, end = start + count; i < end; i++) {
    const digit = text.charCodeAt(i) - ZERO;
    if (digit < 0 || digit > 9) return NaN;
    value = value * 10 + digit;
  }
  return value;
}

/** A pattern for the figures up to `most`, at its width, so that a range is stated only as a number. */
export const upTo = (most: number): string =>
  [...String(most)]
    .flatMap((digit, at, { length }) => {
      const highest = Number(digit) - (at < length - 1 ? 1 : 0);
      const rest = '\\d'.repeat(length - at - 1);
      return highest < 0 ? [] : `${String(most).slice(0, at)}[0-${highest}]${rest}`;
    })
    .join('|');
