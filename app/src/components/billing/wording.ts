import type { Entitlement, RedeemReply } from '@preflight/core/api';
import { calendarDateOf, formatDate } from '@preflight/core/logbook';
import { describeBenefit, STORE_NAMES } from '@preflight/core/offers';
import { fromIso, MINUTE } from '@preflight/core/time';
import { i18n } from '@i18n';
import type { Plan, RedeemResult } from '@network/billing/service';

const t = i18n.getFixedT(null, 'billing');

/** By the phone's own calendar. */
export const dayOf = (iso: string): string => formatDate(calendarDateOf(fromIso(iso)));

/** Until when Pro runs, and what happens then. */
export function whatFollows({ expiresAt = '', renewal }: Entitlement): string {
  if (!renewal) return t('status.ends', { day: dayOf(expiresAt) });
  const renews = t('status.renews', { day: dayOf(renewal.at), store: STORE_NAMES[renewal.store] });
  return renewal.at === expiresAt ? renews : `${renews} ${t('status.timeKept')}`;
}

function grantText({
  message,
  grant,
  repeated,
  entitlement,
}: Extract<RedeemReply, { outcome: 'granted' }>) {
  const queued = !repeated && fromIso(grant.startsAt) > Date.now() + 10 * MINUTE;
  return [message, queued && t('code.added'), whatFollows(entitlement)].filter(Boolean).join(' ');
}

/** What is shown for an attempt, and what a screen reader says. */
export function resultWording(result: RedeemResult): { title: string; text: string } {
  switch (result.outcome) {
    case 'granted':
      return {
        title: t(result.repeated ? 'code.repeated' : 'code.granted'),
        text: grantText(result),
      };
    case 'refused':
      return { title: t(`code.refused.${result.reason}`), text: result.message };
    case 'store':
      return { title: t('code.store'), text: `${result.message} ${t(`code.via.${result.via}`)}` };
    case 'unreachable':
      return {
        title: t('code.pending'),
        text: `${result.message} ${t('code.pendingText')}`.trim(),
      };
  }
}

export function planTerms({ id, price, trial }: Plan): string {
  const free = trial && describeBenefit(trial);
  if (!price || id === 'trial') return t(`plans.local.${id}`, { free });
  const charge = t(`plans.price.${id}`, { price });
  return free ? t('plans.afterTrial', { free, charge }) : charge;
}
