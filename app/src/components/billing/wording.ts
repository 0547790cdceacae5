import type { Entitlement, RedeemReply } from '@preflight/core/api';
import { calendarDateOf, formatDate } from '@preflight/core/logbook';
import { describeBenefit, STORE_NAMES } from '@preflight/core/offers';
import { fromIso } from '@preflight/core/time';
import { i18n } from '@i18n';
import type { Plan } from '@network/billing/service';
import { billingService } from '@platform/billing';
import type { Answer } from '@store/billing';

const t = i18n.getFixedT(null, 'billing');

/** By the phone's own calendar. */
export const dayOf = (iso: string): string => formatDate(calendarDateOf(fromIso(iso)));

/** Until when Pro runs, and what happens then. */
export function renewalText({ expiresAt = '', renewal }: Entitlement): string {
  if (!renewal) return t('status.ends', { day: dayOf(expiresAt) });
  const renews = t('status.renews', { day: dayOf(renewal.at), store: STORE_NAMES[renewal.store] });
  return renewal.at === expiresAt ? renews : `${renews} ${t('status.timeKept')}`;
}

function grantText(reply: Extract<RedeemReply, { outcome: 'granted' }>) {
  const { message, grant, repeated, entitlement } = reply;
  const queued = !repeated && grant.startsAt !== entitlement.asOf;
  return [message, queued && t('code.added'), renewalText(entitlement)].filter(Boolean).join(' ');
}

export function answerWording({ reply, bought }: Answer): { title: string; text: string } {
  if (bought) return { title: t('status.on'), text: renewalText(bought) };
  switch (reply.outcome) {
    case 'granted':
      return {
        title: t(reply.repeated ? 'code.repeated' : 'code.granted'),
        text: grantText(reply),
      };
    case 'refused':
      return { title: t(`code.refused.${reply.reason}`), text: reply.message };
    case 'store':
      return { title: t('code.store'), text: `${reply.message} ${t(`code.via.${reply.via}`)}` };
  }
}

export function planTerms({ id, price, trial }: Plan): string {
  const free = trial && describeBenefit(trial);
  if (!price || id === 'trial') return t(`plans.local.${id}`, { free });
  const charge = t(`plans.price.${id}`, { price });
  if (!billingService().storefront) return t('plans.testPrice', { charge });
  return free ? t('plans.afterTrial', { free, charge }) : charge;
}

/** Whole percent that the annual plan saves on twelve months, never rounded up. */
export function annualSaving(plans: Plan[]): number {
  const amountOf = (id: Plan['id']) => plans.find((plan) => plan.id === id)?.amount;
  const [year, month] = [amountOf('annual'), amountOf('monthly')];
  return year && month ? Math.max(0, Math.floor(100 - (100 * year) / (12 * month))) : 0;
}
