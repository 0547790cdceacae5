import type { PlanId, Store } from '../api/billing';
import type { Instant, TimeSpan } from '../time';

/**
 * One piece of Pro time, from a code or a local purchase. An owner's pieces run one after another,
 * and behind any store subscription, so that no two are spent at once.
 */
export interface Grant {
  id: number;
  plan: PlanId;
  source: 'code' | 'local';
  /** It runs for `lengthMs`, from here or from the end of the piece before it. */
  runsFrom: Instant;
  lengthMs: number;
  campaign: string | null;
  codeKey: string | null;
  /** The code was exchanged for an App Store code: it took a place, and gave no time here. */
  exchanged: boolean;
  newSubscribersOnly: boolean;
}

export interface Subscription {
  until: Instant;
  plan: PlanId;
  store: Store;
  renews: boolean;
}

/** Everything that gives Pro to one owner: an install or an account. */
export interface ProTime {
  grants: Grant[];
  subscriptions: Subscription[];
  /** Has never had Pro. */
  newSubscriber: boolean;
}

export const paidUntil = (subscriptions: Subscription[], now: Instant): Instant =>
  Math.max(now, ...subscriptions.map(({ until }) => until));

/** When each piece runs, in order. */
export function schedule(grants: Grant[]): (TimeSpan & { grant: Grant })[] {
  let to = -Infinity;
  return [...grants]
    .sort((a, b) => a.runsFrom - b.runsFrom || a.id - b.id)
    .map((grant) => {
      const from = Math.max(to, grant.runsFrom);
      to = from + grant.lengthMs;
      return { grant, from, to };
    });
}

/** When time that is added now begins. */
export const nextGrantStart = ({ grants, subscriptions }: ProTime, now: Instant): Instant =>
  Math.max(schedule(grants).at(-1)?.to ?? now, paidUntil(subscriptions, now));

/** The grants with only the time that they have left at `at`, rescheduled from `resumeAt`. */
export function unspent({ grants, subscriptions }: ProTime, at: Instant, resumeAt: Instant) {
  const spentTo = paidUntil(subscriptions, at);
  return schedule(grants).map(({ grant, from, to }): Grant => {
    const lengthMs = Math.max(0, to - Math.max(from, spentTo));
    return { ...grant, lengthMs, runsFrom: lengthMs > 0 ? resumeAt : Math.min(to, at) };
  });
}

/** The grants that `taker` is eligible for: one of each campaign that it has not had. */
export function takeable(grants: Grant[], taker: ProTime): Grant[] {
  const had = new Set(taker.grants.map(({ campaign }) => campaign));
  return grants.filter(({ campaign, newSubscribersOnly }) => {
    if (newSubscribersOnly && !taker.newSubscriber) return false;
    return campaign === null || (!had.has(campaign) && had.add(campaign));
  });
}
