/** The value of a run of digits. Several times as fast as `Number` when it starts with a zero. */
export function parseDigits(digits: string | undefined): number {
  if (digits === undefined) return NaN;
  let value = 0;
  for (let i = 0; i < digits.length; i++) value = value * 10 + digits.charCodeAt(i) - 48;
  return value;
}
