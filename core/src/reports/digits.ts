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
