import type { Route } from '../planning';
import { fromIso, HOUR, MINUTE, type Instant } from '../time';

export const CHECK_EVERY = 30 * MINUTE;

/** No TAF reaches further. */
const FORECAST_REACH = 30 * HOUR;

/** A last check in the future means that the clock was set back, and must not stop the checks. */
export const isCheckDue = (lastAt: Instant | undefined, now: Instant, early = 0): boolean =>
  lastAt === undefined || lastAt > now || now - lastAt >= CHECK_EVERY - early;

export function isUpcoming({ departAt }: Route, now: Instant): boolean {
  const wait = fromIso(departAt) - now;
  return wait >= 0 && wait <= FORECAST_REACH;
}
