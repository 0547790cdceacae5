import type { Instant } from '../time';

/** Reads `YYMMDDHHMM` or `YYYYMMDDHHMM`. Undefined for a date that does not exist. */
export function readTimestamp(digits: string | undefined): Instant | undefined {
  if (digits?.length !== 10 && digits?.length !== 12) return undefined;
  const stamp = Number(digits);
  const year = Math.floor(stamp / 1e8) + (digits.length === 10 ? 2000 : 0);
  const month = Math.floor(stamp / 1e6) % 100;
  const day = Math.floor(stamp / 1e4) % 100;
  const hour = Math.floor(stamp / 100) % 100;
  const minute = stamp % 100;
  const exists =
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    (day <= 28 || Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1)) &&
    minute < 60 &&
    hour * 60 + minute <= 24 * 60;
  return exists ? Date.UTC(year, month - 1, day, hour, minute) : undefined;
}
