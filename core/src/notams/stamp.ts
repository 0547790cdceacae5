import type { Instant } from '../time';

/** Reads `YYMMDDHHMM` or `YYYYMMDDHHMM`. Undefined for a date that does not exist. */
export function readStamp(digits: string | undefined): Instant | undefined {
  if (digits?.length !== 10 && digits?.length !== 12) return undefined;
  const field = (fromEnd: number) => Math.floor(Number(digits) / 10 ** (fromEnd - 2)) % 100;
  const year = digits.length === 12 ? Number(digits.slice(0, 4)) : 2000 + field(10);
  const [month, day, hour, minute] = [field(8), field(6), field(4), field(2)];
  const exists =
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1) &&
    minute < 60 &&
    hour * 60 + minute <= 24 * 60;
  return exists ? Date.UTC(year, month - 1, day, hour, minute) : undefined;
}
