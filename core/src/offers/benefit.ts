import moment from 'moment-timezone';
import type { Benefit, PlanId } from '../api/billing';
import type { Instant } from '../time';

/** What each plan grants when no store is involved. */
export const PLAN_BENEFITS: Record<PlanId, Benefit> = {
  trial: { unit: 'days', count: 7 },
  monthly: { unit: 'months', count: 1 },
  annual: { unit: 'years', count: 1 },
};

export const planOf = ({ unit }: Benefit): PlanId =>
  (({ days: 'trial', months: 'monthly', years: 'annual' }) as const)[unit];

/**
 * Months go by the pilot's own calendar, or by UTC's if the zone is unknown: a month from
 * 31 January ends on the last day of February. A day is 24 hours.
 */
export function benefitEnd(start: Instant, { count, unit }: Benefit, timeZone = ''): Instant {
  const isLocal = unit !== 'days' && moment.tz.zone(timeZone);
  return (isLocal ? moment.tz(start, timeZone) : moment.utc(start)).add(count, unit).valueOf();
}

/** "7 days" or "1 year". */
export const describeBenefit = ({ count, unit }: Benefit): string =>
  `${count} ${count === 1 ? unit.slice(0, -1) : unit}`;

export const offerName = (benefit: Benefit): string =>
  `${describeBenefit(benefit)} of Preflight Pro`;

/** An offer's conditions, as its page and its cards give them. */
export function offerTerms(offer: { newSubscribersOnly: boolean; endsAt: Instant | null }): string {
  const lastDay = offer.endsAt !== null && moment.utc(offer.endsAt - 1).format('D MMM YYYY, HH:mm');
  return [offer.newSubscribersOnly && 'For new subscribers.', lastDay && `Redeem by ${lastDay}Z.`]
    .filter(Boolean)
    .join(' ');
}
