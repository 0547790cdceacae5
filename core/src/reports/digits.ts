/** The value of a run of digits, or NaN for a part that did not match. */
export const parseDigits = (digits: string | undefined): number => parseInt(digits!, 10);
